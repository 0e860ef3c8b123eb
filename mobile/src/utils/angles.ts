/** Returns the same direction, from 0 up to 360. */
export function normaliseDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the smaller angle between two directions, from 0 to 180. */
export function computeAngleBetween(
  firstDegrees: number,
  secondDegrees: number,
): number {
  return Math.abs(normaliseDegrees(firstDegrees - secondDegrees + 180) - 180);
}

/** Returns the direction of `x` metres east and `y` metres north, in degrees clockwise from north. */
export function computeBearing({ x, y }: { x: number; y: number }): number {
  return normaliseDegrees((Math.atan2(x, y) * 180) / Math.PI);
}
