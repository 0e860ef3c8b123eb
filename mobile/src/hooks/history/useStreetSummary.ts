import { useTranslation } from 'react-i18next';

import { useFormat } from 'hooks/common/useFormat';
import { historyApi } from 'store/history/historyApi';
import { joinQuantity } from 'utils/format';

const MIN_WHOLE_NUMBER_KM = 20;

/** `text` is "46 km of different streets", or says that the length is not known yet. */
export function useStreetSummary(): {
  text: string;
  missingTraceCount: number;
} {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const { data: totals } = historyApi.useGetStreetTotalsQuery();
  const missingTraceCount = totals?.missingTraceCount ?? 0;
  if (!totals || totals.pendingCount > 0) {
    return { text: t('everywhere.measuring'), missingTraceCount };
  }

  const lengthKm = totals.lengthM / 1000;
  const distance = joinQuantity(
    formatDistance(lengthKm, lengthKm >= MIN_WHOLE_NUMBER_KM ? 0 : undefined),
  );
  const key = missingTraceCount > 0 ? 'partial' : 'streets';
  return { text: t(`everywhere.${key}`, { distance }), missingTraceCount };
}
