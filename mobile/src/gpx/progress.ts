/** Takes a fraction from 0 to 1. Long work awaits it, so that the caller can let the screen draw or cancel. */
export type ReportProgress = (fraction: number) => void | Promise<void>;

/** Returns a reporter for the part of the work from fraction `start` to fraction `end`. */
export function scaleProgress(
  reportProgress: ReportProgress,
  start: number,
  end: number,
): ReportProgress {
  return (fraction) => reportProgress(start + fraction * (end - start));
}
