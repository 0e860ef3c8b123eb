import { useState, type ReactElement } from 'react';

import { FLOATING_BUTTON_INSET } from 'components/map/mapAppearance';
import { RouteMap } from 'components/offline/RouteMap';
import { useCompassHeading } from 'hooks/map/useCompassHeading';
import { useFitCamera } from 'hooks/map/useFitCamera';
import type { Geometry } from 'types/geo';
import { convertToLatLon } from 'utils/geo';
import { buildDestinationMarker } from 'utils/walk/destination';
import type { HeadBackPath } from 'walk/headBack';
import type { ActiveWalk } from 'walk/snapshot';

interface Props {
  walk: ActiveWalk;
  shortest: HeadBackPath | null;
  plannedGeometry: Geometry | undefined;
  isShortestChosen: boolean;
  controlsTop: number;
  sheetHeight: number;
}

/** Shows the walk so far and both ways to finish it, with the chosen one in colour. */
export function HeadBackMap({
  walk: { destination, plannedRoute, status, traceChunks },
  shortest,
  plannedGeometry,
  isShortestChosen,
  controlsTop,
  sheetHeight,
}: Props): ReactElement {
  // The camera would otherwise move with each fix.
  const [walkedPoints] = useState(() => [
    ...traceChunks.flatMap((chunk) => chunk.geometry),
    ...(status.position ? [convertToLatLon(status.position)] : []),
  ]);
  const heading = useCompassHeading();
  const shortestGeometry = shortest?.path.geometry;
  const cameraProps = useFitCamera(
    'headBack',
    walkedPoints.concat(plannedGeometry ?? [], shortestGeometry ?? []),
  );
  const otherGeometry = isShortestChosen ? plannedGeometry : shortestGeometry;

  return (
    <RouteMap
      {...cameraProps}
      offlineRoute={plannedRoute}
      labelTop={controlsTop}
      insets={{ top: controlsTop + FLOATING_BUTTON_INSET, bottom: sheetHeight }}
      position={status.position ?? undefined}
      heading={heading}
      traceChunks={traceChunks}
      plannedLine={isShortestChosen ? undefined : plannedGeometry}
      returnPath={
        isShortestChosen && shortest
          ? { geometry: shortest.path.geometry, isDirect: shortest.isDirect }
          : undefined
      }
      otherRoutes={otherGeometry && [otherGeometry]}
      markers={
        destination ? [buildDestinationMarker(plannedRoute, destination)] : []
      }
    />
  );
}
