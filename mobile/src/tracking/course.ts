import type {
  Instruction,
  InstructionType,
  Route,
  Waypoint,
} from 'types/domain';
import {
  createMeasuredLine,
  matchToLine,
  type MeasuredLine,
} from './measuredLine';

/** Breaks the tie for a waypoint that the route passes twice, in favour of the first pass. */
const WAYPOINT_OFFSET_WEIGHT = 0.001;

const MIRRORED_TYPES: Record<InstructionType, InstructionType> = {
  depart: 'arrive',
  straight: 'straight',
  slight_left: 'slight_right',
  left: 'right',
  sharp_left: 'sharp_right',
  slight_right: 'slight_left',
  right: 'left',
  sharp_right: 'sharp_left',
  turn_around: 'turn_around',
  arrive: 'depart',
};

export interface Turn {
  type: Exclude<InstructionType, 'depart' | 'arrive'>;
  streetName: string | null;
  offsetM: number;
}

interface CourseWaypoint extends Waypoint {
  offsetM: number;
}

/** A route in one direction of travel. */
export interface Course {
  line: MeasuredLine;
  turns: Turn[];
  /** Without the neutral ones, in walking order. */
  waypoints: CourseWaypoint[];
}

export interface Courses {
  isLoop: boolean;
  forward: Course;
  reversed: Course;
}

export type GuidedRoute = Pick<
  Route,
  'loop' | 'geometry' | 'instructions' | 'waypoints'
>;

function reverseRoute(route: GuidedRoute): GuidedRoute {
  const reverseInstruction = (instruction: Instruction): Instruction => ({
    type: MIRRORED_TYPES[instruction.type],
    pointIndex: route.geometry.length - 1 - instruction.pointIndex,
    streetName: instruction.previousStreetName,
    previousStreetName: instruction.streetName,
  });
  return {
    loop: route.loop,
    geometry: [...route.geometry].reverse(),
    instructions: route.instructions.map(reverseInstruction).reverse(),
    waypoints: [...route.waypoints].reverse(),
  };
}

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

function createCourse(route: GuidedRoute): Course {
  const line = createMeasuredLine(route.geometry);
  return {
    line,
    turns: route.instructions.flatMap(({ type, streetName, pointIndex }) =>
      type === 'depart' || type === 'arrive'
        ? []
        : [{ type, streetName, offsetM: line.offsetsM[pointIndex] }],
    ),
    waypoints: locateWaypoints(line, route.waypoints).filter(
      (waypoint) => waypoint.category !== 'neutral',
    ),
  };
}

export function createCourses(route: GuidedRoute): Courses {
  return {
    isLoop: route.loop,
    forward: createCourse(route),
    reversed: createCourse(reverseRoute(route)),
  };
}

export function selectCourse(courses: Courses, isReversed: boolean): Course {
  return isReversed ? courses.reversed : courses.forward;
}
