import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import type { GlyphName } from 'types/common';
import type { WarningType } from 'types/domain';
import type { WarningGroup } from 'utils/route/warningGroups';

const ICONS: Record<WarningType, GlyphName> = {
  fast_road: 'car',
  ford: 'water',
  unlit: 'moon',
  closing: 'time',
  steep: 'trending-up',
  steps: 'cellular',
  soft_ground: 'footsteps',
  unknown_hours: 'help-circle',
};

interface Props {
  warnings: WarningGroup[];
  shownId: string | undefined;
  onToggle: (id: string) => void;
}

export function WarningList({
  warnings,
  shownId,
  onToggle,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  if (warnings.length === 0) return null;

  return (
    <View style={styles.list}>
      {warnings.map(({ id, type, text }) => {
        const isShown = id === shownId;
        return (
          <Touchable
            key={id}
            aria-label={t(
              isShown ? 'routeWarnings.hideLabel' : 'routeWarnings.showLabel',
              { warning: text },
            )}
            onPress={() => onToggle(id)}
            style={[styles.row, isShown && styles.shown]}
          >
            <Icon name={ICONS[type]} size={16} colour='caution' />
            <AppText variant='detail' colour='caution' style={styles.text}>
              {text}
            </AppText>
            <AppText variant='detailBold' colour='caution'>
              {t(isShown ? 'routeWarnings.hide' : 'routeWarnings.show')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    list: { gap: SPACE.x1 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      paddingHorizontal: SPACE.x3,
      paddingVertical: SPACE.x1,
      borderRadius: CORNER.button,
      borderWidth: 1,
      borderColor: palette.cautionFill,
      backgroundColor: palette.cautionFill,
    },
    shown: { borderColor: palette.caution },
    text: { flex: 1 },
  });
