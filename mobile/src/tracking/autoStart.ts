import { computeDistanceM } from 'utils/geo';
import {
  computeSmoothedSpeedMps,
  getMaxDriftM,
  getReportedSpeedMps,
  type MotionSample,
} from './motion';
import { MIN_STEP_M } from './stepLength';
import { STATIONARY_RADIUS_M } from './stopDetection';

const SUSTAINED_DURATION_MS = 20_000;
/** Covers the first paces, before the mean speed reaches the threshold. */
const LEAD_IN_MS = 5000;

/** A speed derived from positions lags the walker, and drift produces it too. */
const SPEED_SOURCES = {
  reported: { lagMs: 0, minDisplacementM: MIN_STEP_M },
  derived: { lagMs: 10_000, minDisplacementM: STATIONARY_RADIUS_M },
};

export interface AutoStart {
  speedKmh: number;
  /** The sample since which the speed has stayed at `speedKmh` or more. */
  onset: MotionSample | null;
}

/** Returns when the movement began, once it has been sustained; otherwise null. */
export function detectMovementStartMs(
  autoStart: AutoStart,
  history: MotionSample[],
): number | null {
  if (computeSmoothedSpeedMps(history) * 3.6 < autoStart.speedKmh) {
    autoStart.onset = null;
    return null;
  }
  const sample = history[history.length - 1];
  const { timestampMs } = sample.fix;
  const { lagMs, minDisplacementM } =
    SPEED_SOURCES[
      getReportedSpeedMps(sample.fix) === null ? 'derived' : 'reported'
    ];
  autoStart.onset ??=
    history.find(({ fix }) => timestampMs - fix.timestampMs <= lagMs) ?? sample;

  const onsetMs = autoStart.onset.fix.timestampMs;
  const isSustained =
    timestampMs - onsetMs >= SUSTAINED_DURATION_MS &&
    computeDistanceM(autoStart.onset.smoothed, sample.fix) >=
      Math.max(minDisplacementM, getMaxDriftM(sample));
  return isSustained ? onsetMs - LEAD_IN_MS : null;
}
