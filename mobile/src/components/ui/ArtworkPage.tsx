import {
  useEffect,
  useRef,
  type ComponentProps,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LandscapeArtwork } from 'components/artwork/LandscapeArtwork';
import { SIZE, SPACE } from 'theme';

interface Props extends PropsWithChildren {
  scene: ComponentProps<typeof LandscapeArtwork>['scene'];
  /** Floats over the artwork's top left corner. */
  corner?: ReactNode;
}

/** A landscape over a form. The landscape gives up its height to the keyboard and to large text. */
export function ArtworkPage({ scene, corner, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const cornerTop = insets.top + SPACE.x2;
  const scrollViewRef = useRef<ScrollView>(null);

  // The field and its button are at the end of the page.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <KeyboardAvoidingView behavior='padding' style={styles.page}>
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={styles.scrollContent}
      >
        <LandscapeArtwork
          scene={scene}
          style={[styles.artwork, { minHeight: cornerTop + SIZE.button }]}
        />
        <View style={[styles.corner, { top: cornerTop }]}>{corner}</View>
        <View
          style={[
            styles.body,
            { paddingBottom: Math.max(insets.bottom, SPACE.x4) },
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  artwork: { flexGrow: 1 },
  corner: { position: 'absolute', left: SPACE.side },
  body: { gap: SPACE.x3, paddingHorizontal: SPACE.side, paddingTop: SPACE.x2 },
});
