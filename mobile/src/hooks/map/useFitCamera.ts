import { useState } from 'react';

import type { Geometry } from 'types/geo';
import type { MapViewProps } from 'types/map';
import { computeBounds } from 'utils/geo';

/** Fits `geometry` until the user pans the map, and again when `contentId` changes. */
export function useFitCamera(
  contentId: string,
  geometry: Geometry,
): Pick<MapViewProps, 'camera' | 'onUserPan'> {
  const [pannedContentId, setPannedContentId] = useState<string>();
  const isFree = pannedContentId === contentId || geometry.length === 0;
  return {
    camera: isFree
      ? { mode: 'free' }
      : { mode: 'fit', bounds: computeBounds(geometry) },
    onUserPan: () => setPannedContentId(contentId),
  };
}
