export function toIsoTime(timeMs: number): string;
export function toIsoTime(timeMs: number | null): string | null;
export function toIsoTime(timeMs: number | null): string | null {
  return timeMs === null ? null : new Date(timeMs).toISOString();
}

export function toTimeMs(isoTime: string): number;
export function toTimeMs(isoTime: string | null): number | null;
export function toTimeMs(isoTime: string | null): number | null {
  return isoTime === null ? null : Date.parse(isoTime);
}

/** Null precedes every time. */
export function isLater(
  timeMs: number | null,
  otherTimeMs: number | null,
): boolean {
  return (timeMs ?? -1) > (otherTimeMs ?? -1);
}
