import { useMemo, useState } from 'react';

import { historyApi } from 'store/history/historyApi';
import type { MapViewProps } from 'types/map';
import { computeWalkBounds, selectMainAreaWalks } from 'utils/history/mainArea';
import { unpackLine } from 'utils/packedLine';

interface AllWalksMap {
  mapProps: Pick<MapViewProps, 'camera' | 'pastTraces' | 'onUserPan'>;
  /** What `fitNextArea` fits, or null if the camera shows every walk already. */
  nextArea: 'main' | 'all' | null;
  fitNextArea(): void;
  hasFailed: boolean;
  reloadWalks(): void;
}

/** The camera starts on the main area, since one walk abroad would make all others invisible. */
export function useAllWalksMap(): AllWalksMap {
  const query = historyApi.useListWalkLinesQuery({});
  const walks = query.data;
  const [area, setArea] = useState<'main' | 'all' | 'free'>('main');
  const { pastTraces, walksByArea } = useMemo(
    () => ({
      pastTraces: walks?.flatMap(({ lines }) => lines.map(unpackLine)),
      walksByArea: {
        main: selectMainAreaWalks(walks ?? []),
        all: walks ?? [],
        free: [],
      },
    }),
    [walks],
  );
  const hasOtherAreas = walksByArea.main.length < walksByArea.all.length;
  const areaAfterMain = hasOtherAreas ? 'all' : null;
  const nextArea = area === 'main' ? areaAfterMain : 'main';

  return {
    mapProps: {
      pastTraces,
      camera:
        walksByArea[area].length > 0
          ? { mode: 'fit', bounds: computeWalkBounds(walksByArea[area]) }
          : { mode: 'free' },
      onUserPan: () => setArea('free'),
    },
    nextArea,
    fitNextArea: () => setArea(nextArea ?? 'main'),
    hasFailed: query.isError,
    reloadWalks: () => void query.refetch(),
  };
}
