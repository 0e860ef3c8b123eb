import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { CATEGORY_ICONS } from 'constants/categories';
import { useFormat } from 'hooks/common/useFormat';
import { SPACE } from 'theme';
import { computeSplits, type MeasuredTrace } from 'tracking/traceSplits';
import type { RouteFacts } from 'types/history';
import { formatHeight, joinQuantity, KM_PER_UNIT } from 'utils/format';
import { HighlightRow } from './HighlightRow';
import { PaceSplits } from './PaceSplits';

interface Props {
  trace: MeasuredTrace;
  routeFacts: RouteFacts | null;
}

/** One line that counts the places and the climb, and unfolds to the places and the pace splits. */
export function WalkDetails({ trace, routeFacts }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const places = routeFacts?.places ?? [];
  const ascentM = Math.round(routeFacts?.ascentM ?? 0);
  const splitLengthM = KM_PER_UNIT[units] * 1000;
  const splits = computeSplits(trace, splitLengthM);
  // A single split has nothing to compare.
  const hasSplits = splits.length > 1;
  const summary = [
    places.length > 0 && t('highlights.placeCount', { count: places.length }),
    ascentM > 0 &&
      t('highlights.climb', {
        height: joinQuantity(formatHeight(ascentM, units)),
      }),
    hasSplits && t(`walkSummary.splits.${units}`),
  ]
    .filter(Boolean)
    .join(' · ');
  if (!summary) return null;

  const summaryText = (
    <AppText variant='detail' colour='secondaryText' style={styles.summary}>
      {summary}
    </AppText>
  );
  if (places.length === 0 && !hasSplits) return summaryText;

  return (
    <>
      <Touchable
        aria-label={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        {summaryText}
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          colour='secondaryText'
        />
      </Touchable>
      {isExpanded &&
        places.map(({ name, category }, index) => (
          <HighlightRow
            key={index}
            icon={CATEGORY_ICONS[category]}
            colour={category}
            title={name}
          />
        ))}
      {isExpanded && hasSplits && (
        <PaceSplits splits={splits} splitLengthM={splitLengthM} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.x2,
    marginVertical: -SPACE.x1,
  },
  summary: { flexShrink: 1 },
});
