import type {
  Instruction,
  InstructionType,
  Route,
  Waypoint,
} from 'types/domain';
import { getReverseInstructions } from 'utils/route/reverseRoute';
import {
  locateHazards,
  mergeHazards,
  reverseHazards,
  type Hazard,
} from './hazards';
import {
  createMeasuredLine,
  matchToLine,
  type MeasuredLine,
} from './measuredLine';

/** Breaks the tie for a waypoint that the route passes twice, in favour of the first pass. */
const WAYPOINT_OFFSET_WEIGHT = 0.001;

export interface Turn extends Omit<Instruction, 'type' | 'pointIndex'> {
  type: Exclude<InstructionType, 'depart' | 'arrive'>;
  offsetM: number;
}

interface CourseWaypoint extends Waypoint {
  offsetM: number;
}

/** A route in one direction of travel. */
export interface Course {
  line: MeasuredLine;
  turns: Turn[];
  /** The POIs and the required stops, in walking order. */
  waypoints: CourseWaypoint[];
  hazards: Hazard[];
}

export interface Courses {
  isLoop: boolean;
  forward: Course;
  reversed: Course;
}

export type GuidedRoute = Pick<
  Route,
  | 'loop'
  | 'geometry'
  | 'instructions'
  | 'reverseInstructions'
  | 'waypoints'
  | 'warnings'
  | 'sections'
>;

function locateWaypoints(
  line: MeasuredLine,
  waypoints: Waypoint[],
): CourseWaypoint[] {
  let offsetM = 0;
  return waypoints.map((waypoint) => {
    const match = matchToLine(line, waypoint, {
      fromOffsetM: offsetM,
      computePenaltyM: (candidateM) => candidateM * WAYPOINT_OFFSET_WEIGHT,
    });
    offsetM = match?.offsetM ?? offsetM;
    return { ...waypoint, offsetM };
  });
}

function createCourse(
  line: MeasuredLine,
  { instructions, waypoints }: Pick<Route, 'instructions' | 'waypoints'>,
  hazards: Hazard[],
): Course {
  const turns = instructions.flatMap(({ type, pointIndex, ...details }) =>
    type === 'depart' || type === 'arrive'
      ? []
      : [{ ...details, type, offsetM: line.offsetsM[pointIndex] }],
  );
  const stepsTurns = turns.filter(({ wayKind }) => wayKind === 'steps');
  return {
    line,
    turns,
    waypoints: locateWaypoints(line, waypoints).filter(
      ({ category, isRequired, name }) =>
        category !== 'neutral' || (isRequired && name),
    ),
    hazards: mergeHazards(
      hazards,
      stepsTurns.map(({ offsetM }) => offsetM),
    ),
  };
}

export function createCourses(route: GuidedRoute): Courses {
  const line = createMeasuredLine(route.geometry);
  const hazards = locateHazards(route, line.offsetsM);
  return {
    isLoop: route.loop,
    forward: createCourse(line, route, hazards),
    reversed: createCourse(
      createMeasuredLine([...route.geometry].reverse()),
      {
        instructions: getReverseInstructions(route),
        waypoints: [...route.waypoints].reverse(),
      },
      reverseHazards(hazards, line.lengthM),
    ),
  };
}

export function selectCourse(courses: Courses, isReversed: boolean): Course {
  return isReversed ? courses.reversed : courses.forward;
}
