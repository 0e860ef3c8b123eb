import { useState } from 'react';

import { useAppDispatch, useAppSelector } from 'hooks/common/useStore';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import { selectIsOnline } from 'store/device/deviceSlice';
import {
  getCoordinateAt,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { Coordinate, Geometry } from 'types/geo';
import type { MapReturnPath } from 'types/map';
import { convertToLatLon } from 'utils/geo';

interface PathRequest {
  status: 'finding' | 'settled';
  /** Null when the server gave no path. */
  geometry: Geometry | null;
}

interface ReturnPathState {
  returnPath: MapReturnPath | undefined;
  isFindingPath: boolean;
  findPath: () => Promise<void>;
}

function buildDirectPath(
  line: MeasuredLine,
  position: Coordinate,
): MapReturnPath {
  const offsetM = matchToLine(line, position)?.offsetM ?? 0;
  return {
    geometry: [
      convertToLatLon(position),
      convertToLatLon(getCoordinateAt(line, offsetM)),
    ],
    isDirect: true,
  };
}

/** `offRoutePosition` is null while the walker is on the route, which also clears the path. */
export function useReturnPath(
  line: MeasuredLine,
  offRoutePosition: Coordinate | null,
): ReturnPathState {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [request, setRequest] = useState<PathRequest | null>(null);
  if (request && !offRoutePosition) setRequest(null);

  async function fetchGeometry(position: Coordinate): Promise<Geometry | null> {
    const { data } = await dispatch(
      wendApi.endpoints.findReturnPath.initiate(
        { position, geometry: line.geometry },
        UNTRACKED_MUTATION,
      ),
    );
    return data?.geometry ?? null;
  }

  async function findPath(): Promise<void> {
    if (!offRoutePosition) return;
    setRequest({ status: 'finding', geometry: null });
    const geometry = isOnline ? await fetchGeometry(offRoutePosition) : null;
    setRequest((current) => current && { status: 'settled', geometry });
  }

  function getReturnPath(): MapReturnPath | undefined {
    if (request?.status !== 'settled' || !offRoutePosition) return undefined;
    return request.geometry
      ? { geometry: request.geometry, isDirect: false }
      : buildDirectPath(line, offRoutePosition);
  }

  return {
    returnPath: getReturnPath(),
    isFindingPath: request?.status === 'finding',
    findPath,
  };
}
