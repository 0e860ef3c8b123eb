import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';

const ASSUMED_ACCURACY_M = 10;
const MAX_ACCURACY_M = 50;
const MAX_CLOCK_SKEW_MS = 10 * 60_000;
const MAX_WALKING_SPEED_MPS = 3;
const NOISE_ALLOWANCE_M = 20;
/** After a longer gap almost any position is reachable, so a distant one needs confirmation. */
const MAX_UNCONFIRMED_GAP_MS = 30_000;
const CONFIRMATION_FIX_COUNT = 3;

export interface FixFilter {
  /** Fixes up to this time are stale or already processed. */
  lastTimestampMs: number;
  lastAcceptedFix: LocationFix | null;
  /** Consecutive outliers that agree with each other. */
  outliers: LocationFix[];
}

interface FilterResult {
  fixes: LocationFix[];
  /** True when nobody could have walked from the previous accepted fix to these. */
  isJump: boolean;
}

const NO_FIXES: FilterResult = { fixes: [], isJump: false };

export function createFixFilter(startMs: number): FixFilter {
  return { lastTimestampMs: startMs - 1, lastAcceptedFix: null, outliers: [] };
}

/** Some receivers report (0, 0) before their first lock, and iOS marks an invalid fix with a negative accuracy. */
function checkIsUsable({ lat, lon, accuracyM }: LocationFix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    (accuracyM === null || (accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M))
  );
}

/** Returns the usable fixes of a batch, oldest first. */
export function selectUsableFixes(
  fixes: readonly LocationFix[],
  nowMs: number,
): LocationFix[] {
  return fixes
    .filter(
      (fix) =>
        checkIsUsable(fix) && fix.timestampMs <= nowMs + MAX_CLOCK_SKEW_MS,
    )
    .sort((left, right) => left.timestampMs - right.timestampMs);
}

function checkIsReachable(
  from: LocationFix,
  to: LocationFix,
  maxGapMs = Infinity,
): boolean {
  const gapMs = Math.min(to.timestampMs - from.timestampMs, maxGapMs);
  const maxDistanceM =
    (MAX_WALKING_SPEED_MPS * gapMs) / 1000 +
    NOISE_ALLOWANCE_M +
    (from.accuracyM ?? ASSUMED_ACCURACY_M) +
    (to.accuracyM ?? ASSUMED_ACCURACY_M);
  return computeDistanceM(from, to) <= maxDistanceM;
}

function acceptFixes(
  filter: FixFilter,
  fixes: LocationFix[],
  isJump: boolean,
): FilterResult {
  filter.lastAcceptedFix = fixes[fixes.length - 1];
  filter.outliers = [];
  return { fixes, isJump };
}

/** Drops stale and repeated fixes, and holds back an outlier until later fixes confirm it. */
export function filterFix(filter: FixFilter, fix: LocationFix): FilterResult {
  if (fix.timestampMs <= filter.lastTimestampMs) {
    return NO_FIXES;
  }
  filter.lastTimestampMs = fix.timestampMs;

  const previousFix = filter.lastAcceptedFix;
  if (
    !previousFix ||
    checkIsReachable(previousFix, fix, MAX_UNCONFIRMED_GAP_MS)
  ) {
    return acceptFixes(filter, [fix], false);
  }

  const lastOutlier = filter.outliers.at(-1);
  const isConsistent = lastOutlier && checkIsReachable(lastOutlier, fix);
  filter.outliers = isConsistent ? [...filter.outliers, fix] : [fix];
  if (filter.outliers.length < CONFIRMATION_FIX_COUNT) {
    return NO_FIXES;
  }
  const isJump = !checkIsReachable(previousFix, filter.outliers[0]);
  return acceptFixes(filter, filter.outliers, isJump);
}
