import { DEFAULT_WALKING_SPEED_KMH } from 'constants/walking';
import type { RecordingPoint, Route, Waypoint } from 'types/domain';
import type { Geometry } from 'types/geo';
import {
  computeCumulativeDistancesM,
  computeDistanceM,
  convertToCoordinate,
  convertToLatLon,
} from './geo';
import { computeSignature } from './routeSignature';
import { simplifyLine } from './simplifyLine';
import { splitIntoSegments } from './traceSegments';

const MIN_ROUTE_LENGTH_M = 100;
const WAYPOINT_COUNT = 5;
const SIMPLIFY_TOLERANCE_M = 5;
/** A longer gap at a pause was probably not walked, so a straight line over it is no route. */
const MAX_JOINED_GAP_M = 500;
const MAX_LOOP_GAP_M = 100;
/** A short straight walk also ends near its start. */
const MAX_LOOP_GAP_FRACTION = 0.1;

interface TraceInput {
  recording: {
    id: string;
    userId: string;
    startedAt: string;
    points: RecordingPoint[];
  };
  name: string;
  computeSha256: (text: string) => Promise<string>;
}

function computeLengthM(geometry: Geometry): number {
  return computeCumulativeDistancesM(geometry).at(-1) ?? 0;
}

/** Joins the segments across short gaps, and returns the longest resulting line. */
function buildLongestLine(points: RecordingPoint[]): Geometry {
  const lines: Geometry[] = [];
  splitIntoSegments(points).forEach((segment, index, segments) => {
    const previousPoint = index > 0 ? segments[index - 1].at(-1) : undefined;
    const isJoined =
      previousPoint &&
      computeDistanceM(previousPoint, segment[0]) <= MAX_JOINED_GAP_M;
    const line = simplifyLine(
      segment.map(convertToLatLon),
      SIMPLIFY_TOLERANCE_M,
    );
    lines.push([...((isJoined && lines.pop()) || []), ...line]);
  });
  return lines.reduce(
    (longest, line) =>
      computeLengthM(line) > computeLengthM(longest) ? line : longest,
    [],
  );
}

/** Divides the line into `WAYPOINT_COUNT + 1` parts of equal length. */
function buildWaypoints(geometry: Geometry): Waypoint[] {
  const distancesM = computeCumulativeDistancesM(geometry);
  const spacingM = distancesM[distancesM.length - 1] / (WAYPOINT_COUNT + 1);
  return Array.from({ length: WAYPOINT_COUNT }, (_, waypointIndex) => {
    const targetM = spacingM * (waypointIndex + 1);
    const index = distancesM.findIndex((distanceM) => distanceM >= targetM);
    const fraction =
      (targetM - distancesM[index - 1]) /
      (distancesM[index] - distancesM[index - 1]);
    const [from, to] = [geometry[index - 1], geometry[index]];
    return {
      name: '',
      category: 'neutral',
      lat: from[0] + (to[0] - from[0]) * fraction,
      lon: from[1] + (to[1] - from[1]) * fraction,
    };
  });
}

/**
 * Returns null for a trace shorter than `MIN_ROUTE_LENGTH_M`. The route takes the
 * recording's id, so that saving it twice yields one favourite.
 */
export async function createRouteFromTrace({
  recording,
  name,
  computeSha256,
}: TraceInput): Promise<Route | null> {
  const geometry = buildLongestLine(recording.points);
  const lengthM = computeLengthM(geometry);
  if (lengthM < MIN_ROUTE_LENGTH_M) return null;

  const start = convertToCoordinate(geometry[0]);
  const end = convertToCoordinate(geometry[geometry.length - 1]);
  const actualKm = Math.round(lengthM) / 1000;
  const waypoints = buildWaypoints(geometry);
  return {
    id: recording.id,
    userId: recording.userId,
    name,
    start,
    loop:
      computeDistanceM(start, end) <=
      Math.min(MAX_LOOP_GAP_M, lengthM * MAX_LOOP_GAP_FRACTION),
    requestedKm: actualKm,
    actualKm,
    estMinutes: (actualKm / DEFAULT_WALKING_SPEED_KMH) * 60,
    categories: [],
    geometry,
    waypoints,
    instructions: [],
    hasPreferenceMatch: true,
    greenRatio: null,
    noveltyRatio: null,
    seed: recording.id,
    signature: await computeSignature(waypoints, computeSha256),
    createdAt: recording.startedAt,
  };
}
