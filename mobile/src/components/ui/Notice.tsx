import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { fill: 'selected', accent: 'action', icon: 'information-circle' },
  caution: { fill: 'cautionFill', accent: 'caution', icon: 'warning' },
  error: {
    fill: 'destructiveFill',
    accent: 'destructive',
    icon: 'alert-circle',
  },
} satisfies Record<
  string,
  { fill: ColourRole; accent: ColourRole; icon: GlyphName }
>;

interface Props {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  icon?: GlyphName;
  action?: { label: string; onPress: () => void };
}

/** An inline message within a sheet or page. */
export function Notice({
  tone,
  title,
  detail,
  icon,
  action,
}: Props): ReactElement {
  const palette = usePalette();
  const { fill, accent, icon: toneIcon } = TONES[tone];
  useAnnouncement(title);

  return (
    <View
      role='alert'
      style={[styles.notice, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon ?? toneIcon} size={18} colour={accent} />
      <View style={styles.body}>
        <AppText variant='detailBold'>{title}</AppText>
        {detail ? (
          <AppText variant='detail' colour='secondaryText'>
            {detail}
          </AppText>
        ) : null}
        {action && (
          <ActionButton variant='link' style={styles.action} {...action} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.x2,
    padding: SPACE.x3,
    borderRadius: CORNER.button,
  },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.x1,
    marginBottom: -SPACE.x3,
  },
});
