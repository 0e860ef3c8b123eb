import { useState } from 'react';

import { useAppSelector } from 'hooks/common/useStore';
import { selectMapOrientation } from 'store/mapOrientation/mapOrientationSlice';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapCamera } from 'types/map';
import { computeBounds, convertToLatLon } from 'utils/geo';

const FOLLOW_ZOOM = 16;

interface FollowCamera {
  camera: MapCamera;
  isFollowing: boolean;
  releaseCamera: () => void;
  recentreCamera: () => void;
}

/**
 * Keeps `centre`, and all of `path`, in view until the user pans the map. A new path ends
 * the pan. With direction up and no path, the map turns to the last known `heading`.
 */
export function useFollowCamera(
  centre: Coordinate | null,
  heading: number | undefined,
  path?: Geometry,
): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  const [hadPath, setHadPath] = useState(false);
  if (hadPath !== Boolean(path)) {
    setHadPath(Boolean(path));
    if (path) setIsFollowing(true);
  }
  const [lastHeading, setLastHeading] = useState(0);
  if (heading !== undefined && heading !== lastHeading) setLastHeading(heading);
  const isNorthUp = useAppSelector(selectMapOrientation) === 'northUp';
  const bearing = isNorthUp ? 0 : lastHeading;

  function getCamera(): MapCamera {
    if (!isFollowing || !centre) return { mode: 'free' };
    return path
      ? {
          mode: 'fit',
          bounds: computeBounds([...path, convertToLatLon(centre)]),
        }
      : { mode: 'centre', centre, zoom: FOLLOW_ZOOM, bearing };
  }

  return {
    camera: getCamera(),
    isFollowing,
    releaseCamera: () => setIsFollowing(false),
    recentreCamera: () => setIsFollowing(true),
  };
}
