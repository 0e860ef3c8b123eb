import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CORNER, SPACE, usePalette, type ColourRole } from 'theme';
import type { GlyphName } from 'types/common';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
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
  onDismiss?: () => void;
}

/** An inline message within a sheet or page. */
export function Notice({
  tone,
  title,
  detail,
  icon,
  action,
  onDismiss,
}: Props): ReactElement {
  const { t } = useTranslation();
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
      {onDismiss && (
        <IconButton
          icon='close'
          colour='secondaryText'
          label={t('common.dismiss')}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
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
  dismiss: { margin: -SPACE.x3 },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    marginTop: -SPACE.x1,
    marginBottom: -SPACE.x3,
  },
});
