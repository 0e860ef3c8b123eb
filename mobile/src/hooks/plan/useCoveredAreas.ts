import { useAppSelector } from 'hooks/common/useStore';
import { useListRegionsQuery } from 'api/generatedApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import type { Region } from 'types/domain';

const NO_REGIONS: Region[] = [];

/** The regions that the server has maps of; empty while they are unknown. */
export function useCoveredAreas(): Region[] {
  const isOnline = useAppSelector(selectIsOnline);
  const { data } = useListRegionsQuery(undefined, {
    skip: !isOnline,
    refetchOnMountOrArgChange: true,
  });
  return data?.items ?? NO_REGIONS;
}
