import type { Route } from 'types/domain';
import type { Coordinate } from 'types/geo';
import type { RouteFacts } from 'types/history';
import type { RecordingWithPoints } from 'types/library';
import { computeDistanceM } from 'utils/geo';
import { sampleLine } from './lineSamples';
import { addStreets, isSampleCovered, type StreetIndex } from './streetIndex';
import { simplifyTrace } from './traceLines';

/** A place is passed if the walk came this much further from it than the route does, or nearer. */
const PLACE_MARGIN_M = 40;
const MIN_WALKED_FRACTION = 0.9;
const MAX_DISTANCE_RATIO = 1.15;

function computeMinDistanceM(place: Coordinate, points: Coordinate[]): number {
  return points.reduce(
    (minM, point) => Math.min(minM, computeDistanceM(place, point)),
    Infinity,
  );
}

export function findRouteFacts(
  route: Route,
  { points, distanceKm }: Pick<RecordingWithPoints, 'points' | 'distanceKm'>,
): RouteFacts {
  const lines = simplifyTrace(points);
  const traceSamples = lines.flatMap(sampleLine);
  const routeSamples = sampleLine(route.geometry);
  const index: StreetIndex = new Map();
  addStreets(index, lines);
  const walkedCount = routeSamples.filter((sample) =>
    isSampleCovered(index, sample),
  ).length;
  const isWholeRoute =
    walkedCount >= MIN_WALKED_FRACTION * routeSamples.length &&
    distanceKm <= MAX_DISTANCE_RATIO * route.actualKm;

  const isPassed = (place: Coordinate): boolean =>
    computeMinDistanceM(place, traceSamples) <=
    computeMinDistanceM(place, routeSamples) + PLACE_MARGIN_M;

  return {
    places: route.waypoints.flatMap(({ name, category, lat, lon }) =>
      category !== 'neutral' && isPassed({ lat, lon })
        ? [{ name, category }]
        : [],
    ),
    ascentM: isWholeRoute ? (route.ascentM ?? null) : null,
  };
}
