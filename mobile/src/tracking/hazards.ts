import type { Route, WarningType } from 'types/domain';
import type { Coordinate } from 'types/geo';
import { isDark } from 'utils/daylight';

export const HAZARD_NOTICE_DISTANCE_M = 50;
/** Stretches of one type with a shorter gap are one hazard. */
const MIN_HAZARD_GAP_M = 150;
/** A direction this near the start of steps announces them already. */
const MAX_STEPS_TURN_GAP_M = 25;

const HAZARD_TYPES = [
  'steps',
  'ford',
  'fast_road',
  'steep',
  'unlit',
] as const satisfies WarningType[];

export type HazardType = (typeof HAZARD_TYPES)[number];

/** A stretch of a course that the walker is warned of. */
export interface Hazard {
  type: HazardType;
  offsetM: number;
  endOffsetM: number;
}

/** Includes every unlit section, since the stored `unlit` warnings held for one departure time. */
export function locateHazards(
  { warnings = [], sections = [] }: Pick<Route, 'warnings' | 'sections'>,
  offsetsM: number[],
): Hazard[] {
  return HAZARD_TYPES.flatMap((type) => {
    const ranges =
      type === 'unlit'
        ? sections.filter(({ isLit }) => isLit === false)
        : warnings.filter((warning) => warning.type === type);
    return ranges.map(({ startIndex, endIndex }) => ({
      type,
      offsetM: offsetsM[startIndex],
      endOffsetM: offsetsM[endIndex],
    }));
  });
}

export function reverseHazards(hazards: Hazard[], lengthM: number): Hazard[] {
  return hazards.map(({ type, offsetM, endOffsetM }) => ({
    type,
    offsetM: lengthM - endOffsetM,
    endOffsetM: lengthM - offsetM,
  }));
}

/** Returns the hazards in walking order, merged, and without the steps at `stepsTurnOffsetsM`. */
export function mergeHazards(
  hazards: Hazard[],
  stepsTurnOffsetsM: number[],
): Hazard[] {
  const hasStepsTurn = ({ type, offsetM }: Hazard): boolean =>
    type === 'steps' &&
    stepsTurnOffsetsM.some(
      (turnM) => Math.abs(turnM - offsetM) <= MAX_STEPS_TURN_GAP_M,
    );
  const merged: Hazard[] = [];
  for (const hazard of hazards
    .filter((candidate) => !hasStepsTurn(candidate))
    .sort((left, right) => left.offsetM - right.offsetM)) {
    const previous = merged.findLast(({ type }) => type === hazard.type);
    if (previous && hazard.offsetM - previous.endOffsetM < MIN_HAZARD_GAP_M) {
      previous.endOffsetM = hazard.endOffsetM;
    } else {
      merged.push({ ...hazard });
    }
  }
  return merged;
}

/** Returns the hazards just ahead of `offsetM` or around it. An unlit stretch counts only after dark. */
export function listNearbyHazards(
  hazards: Hazard[],
  offsetM: number,
  position: Coordinate,
  timeMs: number,
): Hazard[] {
  return hazards.filter(
    (hazard) =>
      hazard.offsetM - HAZARD_NOTICE_DISTANCE_M <= offsetM &&
      offsetM <= hazard.endOffsetM &&
      (hazard.type !== 'unlit' || isDark(position, timeMs)),
  );
}
