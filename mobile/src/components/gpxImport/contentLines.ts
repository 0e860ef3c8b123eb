import type { GpxContent } from 'gpx/convertGpx';
import type { Geometry } from 'types/geo';
import { convertToLatLon } from 'utils/geo';
import { splitIntoSegments } from 'utils/traceSegments';

export function listContentLines(content: GpxContent): Geometry[] {
  return content.type === 'route'
    ? [content.route.geometry]
    : splitIntoSegments(content.recording.points).map((points) =>
        points.map(convertToLatLon),
      );
}
