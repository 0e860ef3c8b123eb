import { useState } from 'react';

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

/** Keeps `centre`, and all of `path`, in view until the user pans the map. A new path ends the pan. */
export function useFollowCamera(
  centre: Coordinate | null,
  path?: Geometry,
): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  const [hadPath, setHadPath] = useState(false);
  if (hadPath !== Boolean(path)) {
    setHadPath(Boolean(path));
    if (path) setIsFollowing(true);
  }

  function getCamera(): MapCamera {
    if (!isFollowing || !centre) return { mode: 'free' };
    return path
      ? {
          mode: 'fit',
          bounds: computeBounds([...path, convertToLatLon(centre)]),
        }
      : { mode: 'centre', centre, zoom: FOLLOW_ZOOM };
  }

  return {
    camera: getCamera(),
    isFollowing,
    releaseCamera: () => setIsFollowing(false),
    recentreCamera: () => setIsFollowing(true),
  };
}
