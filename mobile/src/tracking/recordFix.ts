import type { LocationFix } from 'types/location';
import { computeDistanceM } from 'utils/geo';
import { applyTimeouts, startOnMovement } from './autoMode';
import { computeAverageSpeedMps } from './averageSpeed';
import {
  createExclusion,
  isExcludedGap,
  MAX_BRIDGED_GAP_MS,
  MAX_FIX_INTERVAL_MS,
  type Exclusion,
} from './exclusions';
import { filterFix } from './fixFilter';
import { appendSample, type MotionSample } from './motion';
import { classifyMovement, holdUntilMoving } from './movement';
import { observeNoise } from './noise';
import { endSegment, type Recorder } from './recorder';
import { extendTrace } from './trace';
import type { TracePoint } from './traceStep';

/** A shorter hold is noise, and does not interrupt the movement that starts Auto mode. */
const MAX_NOISE_HOLD_MS = 3000;

interface RecorderUpdate {
  points: TracePoint[];
  /** The accepted fixes that arrived while recording. */
  samples: MotionSample[];
}

/** What happens before the start or in the user's own pause is not part of the walk. */
function isWalkInProgress({ mode, state }: Recorder): boolean {
  return state === 'recording' || (mode === 'auto' && state === 'paused');
}

function addExclusion(recorder: Recorder, exclusion: Exclusion): void {
  if (isWalkInProgress(recorder)) {
    recorder.exclusions.push(exclusion);
  }
}

function extendRide(
  recorder: Recorder,
  from: LocationFix,
  to: LocationFix,
): void {
  const ride = recorder.exclusions.at(-1);
  if (isWalkInProgress(recorder) && ride?.endMs === from.timestampMs) {
    ride.endMs = to.timestampMs;
    ride.distanceM += computeDistanceM(from, to);
  }
}

/** Ends the segment before `fix` if the way from the previous fix was not walked. */
function handleDiscontinuity(
  recorder: Recorder,
  fix: LocationFix,
  isJump: boolean,
): TracePoint[] {
  const { history, movement, trace } = recorder;
  const previousFix = history.at(-1)?.fix;
  if (!previousFix) {
    return [];
  }
  const intervalMs = fix.timestampMs - previousFix.timestampMs;
  const speedMps = computeAverageSpeedMps(trace, previousFix.timestampMs);

  // A tunnel is part of a ride.
  if (movement.lastRideFix && intervalMs <= MAX_BRIDGED_GAP_MS) {
    return [];
  }
  if (isExcludedGap(previousFix, fix, speedMps)) {
    addExclusion(recorder, createExclusion('gap', previousFix, fix));
  } else if (!isJump || intervalMs > MAX_FIX_INTERVAL_MS) {
    return [];
  }
  const points = endSegment(recorder);
  recorder.history = [];
  recorder.autoStart.onset = null;
  holdUntilMoving(movement, fix);
  return points;
}

/** Records the samples from `startMs` on, which were on foot. */
function recordWalking(recorder: Recorder, startMs: number): TracePoint[] {
  const { history, mode, state, trace } = recorder;
  let samples: MotionSample[] = [];
  if (state === 'recording') {
    samples = history.filter(({ fix }) => fix.timestampMs >= startMs);
  } else if (mode === 'auto') {
    samples = startOnMovement(recorder);
  }
  return samples.flatMap((sample) => extendTrace(trace, sample, history));
}

function recordAcceptedFix(recorder: Recorder, fix: LocationFix): TracePoint[] {
  const { movement, noise } = recorder;
  if (!movement.lastRideFix) {
    const previousFixes = recorder.history.map((sample) => sample.fix);
    observeNoise(noise, [...previousFixes, fix]);
  }
  recorder.history = appendSample(recorder.history, fix, noise);

  const event = classifyMovement(movement, recorder.history, noise);
  if (
    fix.timestampMs - (movement.heldSinceMs ?? Infinity) >
    MAX_NOISE_HOLD_MS
  ) {
    recorder.autoStart.onset = null;
  }
  switch (event.type) {
    case 'onFoot':
      return recordWalking(recorder, event.startMs);
    case 'resumed':
      recorder.history = event.history;
      recorder.autoStart.onset = event.history[0];
      return recordWalking(recorder, event.history[0].fix.timestampMs);
    case 'rideStarted':
      addExclusion(recorder, createExclusion('ride', event.onset, fix));
      return endSegment(recorder);
    case 'rideContinued':
      extendRide(recorder, event.from, fix);
      return [];
    case 'held':
      return [];
  }
}

/** Expects a usable fix in walk time. */
export function recordFix(
  recorder: Recorder,
  fix: LocationFix,
): RecorderUpdate {
  const points = applyTimeouts(recorder, fix.timestampMs);
  const samples: MotionSample[] = [];
  if (recorder.state === 'finished') {
    return { points, samples };
  }
  const { fixes, isJump } = filterFix(
    recorder.filter,
    fix,
    recorder.movement.lastRideFix !== null,
  );
  for (const [index, acceptedFix] of fixes.entries()) {
    points.push(
      ...handleDiscontinuity(recorder, acceptedFix, isJump && index === 0),
      ...recordAcceptedFix(recorder, acceptedFix),
    );
    if (recorder.state === 'recording') {
      samples.push(recorder.history[recorder.history.length - 1]);
    }
  }
  return { points, samples };
}
