import {
  createMeasuredLine,
  getCoordinateAt,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type {
  Instruction,
  InstructionType,
  WalkingPath,
  WayKind,
} from 'types/domain';
import type { Coordinate, Geometry } from 'types/geo';
import { convertToLatLon, projectToMetres } from 'utils/geo';
import { getWayName, type SavedMap } from './savedMap';

/** A turn's angle is measured over this length on each side. Junctions within it are one turn. */
const TURN_BASELINE_M = 12;
const MIN_TURN_DEGREES = 30;
const SLIGHT_LIMIT_DEGREES = 55;
const SHARP_LIMIT_DEGREES = 130;
/** The start of such a way has an instruction, even straight on. */
const ANNOUNCED_KINDS: WayKind[] = ['steps', 'crossing'];

/** The walked part of one way. */
export interface Leg {
  way: number;
  /** Null if the leg begins between the way's nodes. */
  fromNode: number | null;
  geometry: Geometry;
}

/** Returns the change of direction at `offsetM`, positive to the left. */
function computeTurnDegrees(line: MeasuredLine, offsetM: number): number {
  const [before, at, after] = [-TURN_BASELINE_M, 0, TURN_BASELINE_M].map(
    (deltaM) => getCoordinateAt(line, offsetM + deltaM),
  );
  const incoming = projectToMetres(at, before);
  const outgoing = projectToMetres(after, at);
  const radians = Math.atan2(
    incoming.x * outgoing.y - incoming.y * outgoing.x,
    incoming.x * outgoing.x + incoming.y * outgoing.y,
  );
  return (radians * 180) / Math.PI;
}

function classifyTurn(degrees: number): InstructionType {
  const side = degrees > 0 ? 'left' : 'right';
  const magnitude = Math.abs(degrees);
  if (magnitude < MIN_TURN_DEGREES) return 'straight';
  if (magnitude < SLIGHT_LIMIT_DEGREES) return `slight_${side}`;
  return magnitude < SHARP_LIMIT_DEGREES ? side : `sharp_${side}`;
}

interface Manoeuvre {
  instruction: Instruction;
  offsetM: number;
  degrees: number;
  entersAnnouncedWay: boolean;
}

function findManoeuvre(
  map: SavedMap,
  line: MeasuredLine,
  [previousLeg, leg]: Leg[],
  pointIndex: number,
): Manoeuvre | null {
  const wayKind = map.ways.kinds[leg.way];
  const entersAnnouncedWay =
    ANNOUNCED_KINDS.includes(wayKind) &&
    wayKind !== map.ways.kinds[previousLeg.way];
  const isJunction = leg.fromNode !== null && map.nodeDegrees[leg.fromNode] > 2;
  const offsetM = line.offsetsM[pointIndex];
  const isNearAnEnd =
    Math.min(offsetM, line.lengthM - offsetM) < TURN_BASELINE_M;
  if (!entersAnnouncedWay && (!isJunction || isNearAnEnd)) return null;

  const degrees = computeTurnDegrees(line, offsetM);
  const type = classifyTurn(degrees);
  if (type === 'straight' && !entersAnnouncedWay) return null;
  const instruction = {
    type,
    pointIndex,
    wayKind,
    streetName: getWayName(map, leg.way),
    previousStreetName: getWayName(map, previousLeg.way),
  };
  return { instruction, offsetM, degrees, entersAnnouncedWay };
}

/** Of neighbouring junctions that show the same turn, keeps the one with the largest angle. */
function mergeManoeuvres(manoeuvres: Manoeuvre[]): Manoeuvre[] {
  const merged: Manoeuvre[] = [];
  for (const manoeuvre of manoeuvres) {
    const last = merged.at(-1);
    const isSameTurn =
      last !== undefined &&
      manoeuvre.offsetM - last.offsetM < TURN_BASELINE_M &&
      manoeuvre.degrees * last.degrees > 0 &&
      !(manoeuvre.entersAnnouncedWay && last.entersAnnouncedWay);
    if (!isSameTurn) {
      merged.push(manoeuvre);
    } else if (
      manoeuvre.entersAnnouncedWay ||
      (!last.entersAnnouncedWay &&
        Math.abs(manoeuvre.degrees) > Math.abs(last.degrees))
    ) {
      merged[merged.length - 1] = manoeuvre;
    }
  }
  return merged;
}

/** Joins `start`, `legs` and `end` into one line, with its turns at junctions, its steps and its crossings. */
export function buildWalkingPath(
  map: SavedMap,
  legs: Leg[],
  start: Coordinate,
  end: Coordinate,
): WalkingPath {
  const geometry = [convertToLatLon(start), legs[0].geometry[0]];
  const firstPointIndices = legs.map((leg) => {
    const pointIndex = geometry.length - 1;
    geometry.push(...leg.geometry.slice(1));
    return pointIndex;
  });
  geometry.push(convertToLatLon(end));
  const line = createMeasuredLine(geometry);
  const manoeuvres = legs
    .slice(1)
    .flatMap(
      (leg, index) =>
        findManoeuvre(
          map,
          line,
          [legs[index], leg],
          firstPointIndices[index + 1],
        ) ?? [],
    );
  return {
    geometry,
    instructions: mergeManoeuvres(manoeuvres).map(
      ({ instruction }) => instruction,
    ),
    distanceKm: line.lengthM / 1000,
  };
}
