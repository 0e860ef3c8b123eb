import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from 'components/ui/Notice';
import { useFormat } from 'hooks/common/useFormat';
import type { Exclusion } from 'tracking/exclusions';
import type { GlyphName } from 'types/common';
import { formatDurationText, joinQuantity } from 'utils/format';
import type { UnsavedWalk } from 'walk/snapshot';

const EXCLUSION_ICONS: Record<Exclusion['type'], GlyphName> = {
  ride: 'bus',
  gap: 'cellular',
};

/** How a walk ended, and what its recording leaves out. */
export function SummaryNotices({
  walk: { recording, untrimmedRecording, trimRange, exclusions, ending },
}: {
  walk: UnsavedWalk;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();

  function renderExclusions(type: Exclusion['type']): ReactElement | null {
    const items = exclusions.filter((item) => item.type === type);
    if (items.length === 0) return null;
    const distanceM = items.reduce((sum, item) => sum + item.distanceM, 0);
    const durationMs = items.reduce(
      (sum, item) => sum + item.endMs - item.startMs,
      0,
    );
    return (
      <Notice
        tone='info'
        icon={EXCLUSION_ICONS[type]}
        title={t(`walkSummary.${type}.title`, { count: items.length })}
        detail={t(`walkSummary.${type}.detail`, {
          distance: joinQuantity(formatDistance(distanceM / 1000)),
          duration: formatDurationText(durationMs / 60_000),
        })}
      />
    );
  }

  return (
    <>
      {ending !== 'user' && (
        <Notice
          tone='info'
          title={t(`walkSummary.${ending}.title`)}
          detail={t(`walkSummary.${ending}.detail`)}
        />
      )}
      {recording.distanceKm === 0 && exclusions.length === 0 && (
        <Notice
          tone='caution'
          title={t('walkSummary.noMovement.title')}
          detail={t('walkSummary.noMovement.detail')}
        />
      )}
      {renderExclusions('ride')}
      {renderExclusions('gap')}
      {trimRange && (
        <Notice
          tone='info'
          icon='cut'
          title={t('walkSummary.trimmed', {
            distance: joinQuantity(
              formatDistance(
                untrimmedRecording.distanceKm - recording.distanceKm,
              ),
            ),
          })}
        />
      )}
    </>
  );
}
