import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { SPACE, usePalette } from 'theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface Props {
  title: string;
  detail?: string;
  /** Shows a spinner in place of the illustration. */
  isLoading?: boolean;
  illustration?: ReactNode;
  action?: { label: string; onPress: () => void };
}

/** At the default text size. In less room, such as above the keyboard, the illustration would push the text out of view. */
const MIN_ILLUSTRATED_HEIGHT = 320;

/** Fills a screen's body while it is loading, empty or in error. */
export function StatusView({
  title,
  detail,
  isLoading = false,
  illustration,
  action,
}: Props): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(Infinity);

  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerStyle={styles.content}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size='large' color={palette.action} />
      ) : (
        height >= MIN_ILLUSTRATED_HEIGHT * fontScale && illustration
      )}
      <AppText
        variant={isLoading ? 'paragraph' : 'button'}
        colour={isLoading ? 'secondaryText' : 'text'}
        style={[styles.text, styles.title]}
      >
        {title}
      </AppText>
      {detail ? (
        <AppText colour='secondaryText' style={styles.text}>
          {detail}
        </AppText>
      ) : null}
      {action && <ActionButton style={styles.action} {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.x2,
    padding: SPACE.x8,
  },
  text: { alignSelf: 'stretch', textAlign: 'center' },
  title: { marginTop: SPACE.x3 },
  action: { marginTop: SPACE.x4, paddingHorizontal: SPACE.x8 },
});
