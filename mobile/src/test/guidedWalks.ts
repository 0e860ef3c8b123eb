import type { Instruction } from 'types/domain';
import { createGuidedRoute, toGridCoordinate } from './simulatedWalks';
import { createTrackerDriver, parsePath } from './trackerDriver';

export const SQUARE = '0,0 750,0 750,750 0,750 0,0';
export const SHARED_ACCESS = '0,0 300,0 600,200 600,-200 300,0 0,0';

const SQUARE_INSTRUCTIONS: Instruction[] = [
  {
    type: 'depart',
    pointIndex: 0,
    streetName: 'South',
    previousStreetName: null,
  },
  {
    type: 'left',
    pointIndex: 1,
    streetName: 'East',
    previousStreetName: 'South',
  },
  {
    type: 'left',
    pointIndex: 2,
    streetName: 'North',
    previousStreetName: 'East',
  },
  {
    type: 'left',
    pointIndex: 3,
    streetName: 'West',
    previousStreetName: 'North',
  },
  {
    type: 'arrive',
    pointIndex: 4,
    streetName: null,
    previousStreetName: 'West',
  },
];

export function navigatePath(path: string) {
  return createTrackerDriver('manual', createGuidedRoute(parsePath(path)));
}

export function navigateSquare(path = SQUARE) {
  return createTrackerDriver(
    'manual',
    createGuidedRoute(parsePath(path), {
      instructions: SQUARE_INSTRUCTIONS,
      waypoints: [
        { name: 'Pond', category: 'water', ...toGridCoordinate([400, 0]) },
        { name: '', category: 'neutral', ...toGridCoordinate([750, 400]) },
        { name: 'Tower', category: 'historic', ...toGridCoordinate([0, 400]) },
      ],
    }),
  );
}

export function describeCues(driver: ReturnType<typeof createTrackerDriver>) {
  return driver.cues.map((cue) => {
    if (cue.type === 'turn') {
      return `${cue.turn.type} ${cue.turn.streetName}`;
    }
    return cue.type === 'waypoint' ? cue.name : cue.type;
  });
}
