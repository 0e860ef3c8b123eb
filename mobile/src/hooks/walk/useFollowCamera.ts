import { useState } from 'react';

import type { Coordinate } from 'types/geo';
import type { MapCamera } from 'types/map';

const FOLLOW_ZOOM = 16;

interface FollowCamera {
  camera: MapCamera;
  isFollowing: boolean;
  releaseCamera: () => void;
  recentreCamera: () => void;
}

/** Keeps `centre` in view until the user pans the map. */
export function useFollowCamera(centre: Coordinate | null): FollowCamera {
  const [isFollowing, setIsFollowing] = useState(true);
  return {
    camera:
      isFollowing && centre
        ? { mode: 'centre', centre, zoom: FOLLOW_ZOOM }
        : { mode: 'free' },
    isFollowing,
    releaseCamera: () => setIsFollowing(false),
    recentreCamera: () => setIsFollowing(true),
  };
}
