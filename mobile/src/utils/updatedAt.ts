/** Returns an `updatedAt` that exceeds the previous one even when the clock has gone back. */
export function computeUpdatedAt(
  nowMs: number,
  previousUpdatedAt?: string,
): string {
  const earliestMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}
