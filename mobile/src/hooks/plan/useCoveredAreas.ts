import { useListRegionsQuery } from 'api/generatedApi';
import { useAppSelector } from 'hooks/common/useStore';
import { selectIsOnline } from 'store/device/deviceSlice';
import { selectStart } from 'store/plan/planSelectors';
import type { Region } from 'types/domain';
import { computeGreatCircleDistanceM } from 'utils/geo';

/** The regions that the server has maps of, nearest to the start first; empty while they are unknown. */
export function useCoveredAreas(): Region[] {
  const isOnline = useAppSelector(selectIsOnline);
  const start = useAppSelector(selectStart);
  const { data } = useListRegionsQuery(undefined, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  const regions = data?.items ?? [];
  if (!start) return regions;
  return [...regions].sort(
    (first, second) =>
      computeGreatCircleDistanceM(start, first.centre) -
      computeGreatCircleDistanceM(start, second.centre),
  );
}
