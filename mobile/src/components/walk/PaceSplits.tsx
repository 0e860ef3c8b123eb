import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { useFormat } from 'hooks/common/useFormat';
import { CORNER, SPACE, useStyles, type Palette } from 'theme';
import { computePaceSecondsPerKm, type TraceTotals } from 'tracking/traceStep';
import { joinQuantity } from 'utils/format';

interface Props {
  splits: TraceTotals[];
  splitLengthM: number;
}

/** A bar's length is its speed relative to the fastest split. */
export function PaceSplits({ splits, splitLengthM }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const { formatDistance, formatPace } = useFormat();
  const paces = splits.map(computePaceSecondsPerKm);
  const fastestPace = Math.min(...paces);

  return (
    <View style={styles.splits}>
      {splits.map((split, index) => {
        const endKm = (index * splitLengthM + split.distanceM) / 1000;
        const end = formatDistance(
          endKm,
          split.distanceM < splitLengthM ? 1 : 0,
        );
        const pace = formatPace(paces[index]);
        return (
          <View
            key={index}
            accessible
            aria-label={t('walkSummary.split', {
              distance: joinQuantity(end),
              pace: joinQuantity(pace),
            })}
            style={styles.row}
          >
            <AppText variant='detail' colour='secondaryText' style={styles.end}>
              {end.value}
            </AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * fastestPace) / paces[index]}%` },
                  index !== paces.indexOf(fastestPace) && styles.slowerBar,
                ]}
              />
            </View>
            <AppText variant='detailBold' style={styles.pace}>
              {pace.value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    splits: { gap: SPACE.x1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
    end: { minWidth: 26 },
    track: { flex: 1 },
    bar: {
      height: 10,
      borderRadius: CORNER.round,
      backgroundColor: palette.trace,
    },
    slowerBar: { opacity: 0.45 },
    pace: { minWidth: 44, textAlign: 'right', fontVariant: ['tabular-nums'] },
  });
