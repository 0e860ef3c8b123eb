import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import { CORNER, SPACE, usePalette, type ColourRole } from 'theme';
import type { RecorderState } from 'tracking/recorder';

const STATE_COLOURS: Record<RecorderState | 'idle', ColourRole> = {
  idle: 'secondaryText',
  armed: 'action',
  recording: 'destructive',
  paused: 'caution',
  finished: 'caution',
};

interface Props {
  state: keyof typeof STATE_COLOURS;
  text: string;
}

export function StateLabel({ state, text }: Props): ReactElement {
  const palette = usePalette();
  const colour = STATE_COLOURS[state];
  useAnnouncement(text);
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: palette[colour] }]} />
      <AppText variant='detailBold' colour={colour} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x1 + 2 },
  dot: { width: 8, height: 8, borderRadius: CORNER.round },
  text: { flexShrink: 1 },
});
