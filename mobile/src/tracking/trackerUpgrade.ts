import type { Guidance } from './guidance';
import type { MotionSample } from './motion';
import { createMovement } from './movement';
import type { NoiseEstimate } from './noise';
import type { Recorder } from './recorder';
import type { RouteProgress } from './routeProgress';
import type { Tracker } from './tracker';
import { createWalkClock } from './walkClock';

/** A shorter `coveredM` may be the way to the start along a loop's last leg. */
const MIN_DEPARTED_COVERAGE_M = 150;

type ReleasedSample = Omit<MotionSample, 'wanderVarianceM2'>;

/** The tracker as an unversioned checkpoint holds it. */
export interface ReleasedTracker {
  recorder: Omit<Recorder, 'movement' | 'exclusions' | 'noise' | 'history'> & {
    noise: Omit<NoiseEstimate, 'laggedVarianceM2'>;
    history: ReleasedSample[];
  };
  guidance: Omit<Guidance, 'progress' | 'onRouteOffsetM' | 'passedOffsetM'> & {
    progress: Pick<
      RouteProgress,
      | 'isReversed'
      | 'isDirectionConfirmed'
      | 'hasArrived'
      | 'offsetM'
      | 'coveredM'
      | 'lastMatchedPosition'
      | 'isMatched'
    > & { joinOffsetM: number; maxOffsetM: number };
  };
}

export function upgradeReleasedTracker({
  recorder,
  guidance,
}: ReleasedTracker): Tracker {
  const { joinOffsetM, maxOffsetM, ...progress } = guidance.progress;
  const { offsetM, coveredM, lastMatchedPosition } = progress;
  // On the way to the start, the offset is far beyond the length followed.
  const isFromStart = offsetM < 2 * coveredM + MIN_DEPARTED_COVERAGE_M;
  return {
    clock: createWalkClock(recorder.stateSinceMs),
    recorder: {
      ...recorder,
      noise: { ...recorder.noise, laggedVarianceM2: recorder.noise.varianceM2 },
      history: recorder.history.map((sample) => ({
        ...sample,
        wanderVarianceM2: 0,
      })),
      movement: createMovement(),
      exclusions: [],
    },
    guidance: {
      ...guidance,
      onRouteOffsetM: lastMatchedPosition && offsetM,
      passedOffsetM: offsetM,
      progress: {
        ...progress,
        isWrongWay: false,
        hasTurnedBack: false,
        missedFork: null,
        isRejoining: !progress.isMatched,
        forwardM: maxOffsetM - joinOffsetM,
        backwardM: 0,
        minStartDistanceM: isFromStart && lastMatchedPosition ? 0 : null,
        canArrive: isFromStart && coveredM >= MIN_DEPARTED_COVERAGE_M,
        lastSampleMs: recorder.history.at(-1)?.fix.timestampMs ?? null,
      },
    },
  };
}
