import type { Coordinate } from 'types/geo';

const UNITS_PER_DEGREE = 10_000;

// The server evaluates the same expression; see test-vectors/route-signatures.json.
function roundToUnits(degrees: number): number {
  return Math.floor(degrees * UNITS_PER_DEGREE + 0.5);
}

/** Hashes the rounded coordinates in sorted order, so a reversed loop has the same signature. */
export function computeSignature(
  waypoints: readonly Coordinate[],
  computeSha256: (text: string) => Promise<string>,
): Promise<string> {
  const pairs = waypoints
    .map(({ lat, lon }) => [roundToUnits(lat), roundToUnits(lon)])
    .sort(([latA, lonA], [latB, lonB]) => latA - latB || lonA - lonB);
  return computeSha256(pairs.map((pair) => pair.join(',')).join(';'));
}
