import { offsetCoordinate } from 'tracking/coordinates';
import {
  createMeasuredLine,
  getCoordinateAt,
  matchToLine,
  type MeasuredLine,
} from 'tracking/measuredLine';
import type { Coordinate, Geometry } from 'types/geo';
import { convertToLatLon } from 'utils/geo';

const CENTRAL_HELSINKI: Coordinate = { lat: 60.1699, lon: 24.944 };
const STRAIGHT_PATH_LENGTH_M = 50_000;
const DEPARTURE_BEARING_COUNT = 24;

/** Where the simulated person is, and how they move. */
export interface SimulatedWalker {
  getPosition(): Coordinate;
  getSpeedMps(): number;
  advanceSeconds(seconds: number): void;
  moveTo(position: Coordinate): void;
  /** Starts at the first point, or continues where the walker left the same `geometry`. */
  followPath(geometry: Geometry, speedKmh: number): void;
  walkStraight(speedKmh: number, bearingDegrees?: number): void;
  /** Stands `distanceM` from the current path, on the side farthest from all of it. */
  leavePath(distanceM: number): void;
  standStill(): void;
}

function moveAlongBearing(
  origin: Coordinate,
  bearingDegrees: number,
  distanceM: number,
): Coordinate {
  const radians = (bearingDegrees * Math.PI) / 180;
  return offsetCoordinate(origin, {
    x: distanceM * Math.sin(radians),
    y: distanceM * Math.cos(radians),
  });
}

function findFarthestPosition(
  line: MeasuredLine,
  origin: Coordinate,
  distanceM: number,
): Coordinate {
  const candidates = Array.from(
    { length: DEPARTURE_BEARING_COUNT },
    (_, index) => {
      const bearingDegrees = (index * 360) / DEPARTURE_BEARING_COUNT;
      const position = moveAlongBearing(origin, bearingDegrees, distanceM);
      return { position, gapM: matchToLine(line, position)?.distanceM ?? 0 };
    },
  );
  return candidates.sort((left, right) => right.gapM - left.gapM)[0].position;
}

export function createSimulatedWalker(): SimulatedWalker {
  let position = CENTRAL_HELSINKI;
  let line: MeasuredLine | null = null;
  let offsetM = 0;
  let speedMps = 0;

  function followPath(geometry: Geometry, speedKmh: number): void {
    if (line?.geometry !== geometry) {
      line = createMeasuredLine(geometry);
      offsetM = 0;
    }
    position = getCoordinateAt(line, offsetM);
    speedMps = speedKmh / 3.6;
  }

  function moveTo(newPosition: Coordinate): void {
    position = newPosition;
    speedMps = 0;
  }

  return {
    getPosition: () => position,
    getSpeedMps: () => speedMps,
    advanceSeconds(seconds) {
      if (line && speedMps > 0) {
        offsetM += speedMps * seconds;
        position = getCoordinateAt(line, offsetM);
        speedMps = offsetM < line.lengthM ? speedMps : 0;
      }
    },
    moveTo,
    followPath,
    walkStraight(speedKmh, bearingDegrees = 0) {
      const end = moveAlongBearing(
        position,
        bearingDegrees,
        STRAIGHT_PATH_LENGTH_M,
      );
      followPath([convertToLatLon(position), convertToLatLon(end)], speedKmh);
    },
    leavePath(distanceM) {
      moveTo(
        line
          ? findFarthestPosition(
              line,
              getCoordinateAt(line, offsetM),
              distanceM,
            )
          : moveAlongBearing(position, 90, distanceM),
      );
    },
    standStill: () => moveTo(position),
  };
}
