import {
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppDispatch } from 'hooks/common/useStore';
import { dialogClosed, dialogOpened } from 'store/dialogs/dialogsSlice';
import {
  CORNER,
  MAX_FONT_SCALE,
  MaxFontScaleContext,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  /** A `sheet` reaches the sides and the bottom of the screen. */
  variant?: 'card' | 'sheet';
  /** Called for a tap outside, Android back and the screen reader's escape gesture. */
  onDismiss: () => void;
}

/** A modal card within thumb reach that stays above the keyboard. Mount it to show it. */
export function DialogFrame({
  title,
  variant = 'card',
  onDismiss,
  children,
}: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const dispatch = useAppDispatch();
  const id = useId();
  const bottomInset = Math.max(insets.bottom, SPACE.x3);

  useEffect(() => {
    dispatch(dialogOpened(id));
    return () => void dispatch(dialogClosed(id));
  }, [dispatch, id]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView behavior='padding' style={styles.scrim}>
        <Touchable
          isThrottled
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.frame,
            { marginTop: insets.top },
            variant === 'card'
              ? [styles.card, { marginBottom: bottomInset }]
              : { paddingBottom: bottomInset - SPACE.x3 },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {/* A dialog scrolls, so it drops the limit of the footer that opens it. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <AppText role='heading' variant='sheetTitle'>
                {title}
              </AppText>
              {children}
            </MaxFontScaleContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      backgroundColor: palette.scrim,
    },
    frame: {
      flexShrink: 1,
      overflow: 'hidden',
      borderTopLeftRadius: CORNER.sheet,
      borderTopRightRadius: CORNER.sheet,
      backgroundColor: palette.card,
    },
    card: { marginHorizontal: SPACE.x3, borderRadius: CORNER.sheet },
    content: { gap: SPACE.x3, padding: SPACE.side, paddingTop: SPACE.x6 },
  });
