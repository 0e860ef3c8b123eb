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
/** A shorter gap or dropped part is within the position error. */
const MIN_REPORTED_LENGTH_M = 30;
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

type LinePoint = Pick<RecordingPoint, 'lat' | 'lon' | 'segmentIndex'>;

type LineInput = Pick<
  Route,
  'id' | 'userId' | 'name' | 'seed' | 'createdAt' | 'geometry'
> &
  Pick<TraceInput, 'computeSha256'>;

function computeLengthM(geometry: Geometry): number {
  return computeCumulativeDistancesM(geometry).at(-1) ?? 0;
}

interface JoinedLine {
  geometry: Geometry;
  /** The length of the straight lines that cross gaps of at least `MIN_REPORTED_LENGTH_M`. */
  straightLengthM: number;
}

/** The line that a route takes from a trace, and how it differs from the trace. */
export interface TraceLine extends JoinedLine {
  /** The parts of the trace that a long gap separates from `geometry`. */
  droppedLines: Geometry[];
  droppedLengthM: number;
}

function joinSegments(points: LinePoint[]): JoinedLine[] {
  const lines: JoinedLine[] = [];
  for (const segment of splitIntoSegments(points)) {
    const geometry = simplifyLine(
      segment.map(convertToLatLon),
      SIMPLIFY_TOLERANCE_M,
    );
    const line = lines.at(-1);
    const gapM = line
      ? computeLengthM([...line.geometry.slice(-1), geometry[0]])
      : Infinity;
    if (line && gapM <= MAX_JOINED_GAP_M) {
      line.geometry = [...line.geometry, ...geometry];
      if (gapM >= MIN_REPORTED_LENGTH_M) line.straightLengthM += gapM;
    } else {
      lines.push({ geometry, straightLengthM: 0 });
    }
  }
  return lines;
}

/** Joins the segments across short gaps, and takes the longest resulting line. */
export function buildTraceLine(points: LinePoint[]): TraceLine {
  const [longestLine = { geometry: [], straightLengthM: 0 }, ...otherLines] =
    joinSegments(points).sort(
      (a, b) => computeLengthM(b.geometry) - computeLengthM(a.geometry),
    );
  const droppedLines = otherLines
    .map(({ geometry }) => geometry)
    .filter((geometry) => computeLengthM(geometry) >= MIN_REPORTED_LENGTH_M);
  return {
    ...longestLine,
    droppedLines,
    droppedLengthM: droppedLines.reduce(
      (sumM, geometry) => sumM + computeLengthM(geometry),
      0,
    ),
  };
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
export function createRouteFromTrace({
  recording,
  name,
  computeSha256,
}: TraceInput): Promise<Route | null> {
  return createRouteFromLine({
    id: recording.id,
    userId: recording.userId,
    name,
    seed: recording.id,
    createdAt: recording.startedAt,
    geometry: buildTraceLine(recording.points).geometry,
    computeSha256,
  });
}

/** Returns a route without directions, or null for a line shorter than `MIN_ROUTE_LENGTH_M`. */
export async function createRouteFromLine({
  geometry,
  computeSha256,
  ...identity
}: LineInput): Promise<Route | null> {
  const lengthM = computeLengthM(geometry);
  if (lengthM < MIN_ROUTE_LENGTH_M) return null;

  const start = convertToCoordinate(geometry[0]);
  const end = convertToCoordinate(geometry[geometry.length - 1]);
  const actualKm = Math.round(lengthM) / 1000;
  const waypoints = buildWaypoints(geometry);
  return {
    ...identity,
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
    signature: await computeSignature(waypoints, computeSha256),
  };
}

/** When the walk that `route` was made from began. Null for a generated route. */
export function getTraceWalkedAtMs({
  id,
  seed,
  createdAt,
}: Route): number | null {
  return seed === id ? Date.parse(createdAt) : null;
}
