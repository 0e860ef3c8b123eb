import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { interpolateCoordinate } from './coordinates';

const ASSUMED_ACCURACY_M = 10;
const MAX_ACCURACY_M = 50;
const MAX_WALKING_SPEED_MPS = 3;
const MAX_VEHICLE_SPEED_MPS = 100;
const NOISE_ALLOWANCE_M = 20;
/** After a longer gap almost any position is reachable, so a distant one needs confirmation. */
const MAX_UNCONFIRMED_GAP_MS = 30_000;
const CONFIRMATION_FIX_COUNT = 3;
/** A vehicle's speed changes by up to this factor between fixes. */
const VEHICLE_SPEED_MARGIN = 1.5;
/** How far a vehicle deviates from uniform motion, as a fraction of the distance that it covers. */
const MAX_VEHICLE_DEVIATION_RATIO = 0.25;

export interface FixFilter {
  /** Fixes up to this time are stale or already processed. */
  lastTimestampMs: number;
  lastAcceptedFix: LocationFix | null;
  /** The latest consecutive outliers. */
  outliers: LocationFix[];
}

interface FilterResult {
  fixes: LocationFix[];
  /** True when the position changed faster than these fixes' own motion explains. */
  isJump: boolean;
}

const NO_FIXES: FilterResult = { fixes: [], isJump: false };

export function createFixFilter(startMs: number): FixFilter {
  return { lastTimestampMs: startMs - 1, lastAcceptedFix: null, outliers: [] };
}

/** Some receivers report (0, 0) before their first lock, and iOS marks an invalid fix with a negative accuracy. */
function isUsable({ lat, lon, accuracyM }: LocationFix): boolean {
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
): LocationFix[] {
  return fixes
    .filter(isUsable)
    .sort((left, right) => left.timestampMs - right.timestampMs);
}

export function isReachable(
  from: LocationFix,
  to: LocationFix,
  speedMps: number,
  maxGapMs = Infinity,
): boolean {
  const gapMs = Math.min(to.timestampMs - from.timestampMs, maxGapMs);
  const maxDistanceM =
    (speedMps * gapMs) / 1000 +
    NOISE_ALLOWANCE_M +
    (from.accuracyM ?? ASSUMED_ACCURACY_M) +
    (to.accuracyM ?? ASSUMED_ACCURACY_M);
  return computeDistanceM(from, to) <= maxDistanceM;
}

function getMaxSpeedMps(observedSpeedMps: number | null): number {
  return Math.max(
    MAX_WALKING_SPEED_MPS,
    VEHICLE_SPEED_MARGIN * (observedSpeedMps ?? 0),
  );
}

/** Returns the speed that three outliers agree on, on foot or in a vehicle; null if they disagree. */
function findConsistentSpeedMps([first, middle, last]: LocationFix[]):
  number | null {
  const isOnFoot =
    isReachable(first, middle, MAX_WALKING_SPEED_MPS) &&
    isReachable(middle, last, MAX_WALKING_SPEED_MPS);
  const durationMs = last.timestampMs - first.timestampMs;
  const distanceM = computeDistanceM(first, last);
  const fraction = (middle.timestampMs - first.timestampMs) / durationMs;
  const deviationM = computeDistanceM(
    middle,
    interpolateCoordinate(first, last, fraction),
  );
  return isOnFoot || deviationM <= MAX_VEHICLE_DEVIATION_RATIO * distanceM
    ? (distanceM * 1000) / durationMs
    : null;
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
export function filterFix(
  filter: FixFilter,
  fix: LocationFix,
  isRiding: boolean,
): FilterResult {
  if (fix.timestampMs <= filter.lastTimestampMs) {
    return NO_FIXES;
  }
  filter.lastTimestampMs = fix.timestampMs;

  const previousFix = filter.lastAcceptedFix;
  if (
    !previousFix ||
    isReachable(
      previousFix,
      fix,
      isRiding ? MAX_VEHICLE_SPEED_MPS : getMaxSpeedMps(fix.speedMps),
      MAX_UNCONFIRMED_GAP_MS,
    )
  ) {
    return acceptFixes(filter, [fix], false);
  }

  const outliers = [...filter.outliers, fix].slice(-CONFIRMATION_FIX_COUNT);
  filter.outliers = outliers;
  const speedMps =
    outliers.length === CONFIRMATION_FIX_COUNT
      ? findConsistentSpeedMps(outliers)
      : null;
  if (speedMps === null) {
    return NO_FIXES;
  }
  const isJump = !isReachable(
    previousFix,
    outliers[0],
    getMaxSpeedMps(speedMps),
  );
  return acceptFixes(filter, outliers, isJump);
}
