import { createMeasuredLine, matchToLine } from 'tracking/measuredLine';
import { convertToLatLon } from 'utils/geo';
import type { GpxDocument, GpxLine } from './gpxDocument';

/** A planner's via points can lie this far from the track that it computed. */
const MAX_ROUTE_OFFSET_M = 200;
const MAX_COMPARED_POINT_COUNT = 20;

function isAlongTrack(route: GpxLine, track: GpxLine): boolean {
  const geometry = track.segments.flat().map(convertToLatLon);
  if (geometry.length < 2) return false;
  const line = createMeasuredLine(geometry);
  const points = route.segments.flat();
  const stride = Math.ceil(points.length / MAX_COMPARED_POINT_COUNT);
  return points
    .filter((_point, index) => index % stride === 0)
    .every((point) =>
      matchToLine(line, point, { maxDistanceM: MAX_ROUTE_OFFSET_M }),
    );
}

/** Leaves out a route that only repeats one of the file's tracks, as planners write both. */
export function listImportableLines({ lines }: GpxDocument): GpxLine[] {
  const tracksByName = new Map(
    lines.filter((line) => line.isTrack).map((track) => [track.name, track]),
  );
  return lines.filter((line) => {
    if (line.isTrack) return true;
    const track =
      lines.length === 2
        ? lines.find(({ isTrack }) => isTrack)
        : tracksByName.get(line.name);
    return !track || !isAlongTrack(line, track);
  });
}
