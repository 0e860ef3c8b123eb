import type { Coordinate } from 'types/geo';
import type {
  LocationSimulator,
  SimulatedPermission,
} from '../location/locationSimulator';

const LOCATION_KEY = 'dev.simulatedLocation';

interface StoredLocation {
  permission: SimulatedPermission;
  position: Coordinate;
}

/** A phone keeps its permission and position when the app restarts, so a page reload does too. */
export function persistSimulatedLocation(simulator: LocationSimulator): void {
  const json = localStorage.getItem(LOCATION_KEY);
  if (json) {
    const { permission, position }: StoredLocation = JSON.parse(json);
    simulator.setPermission(permission);
    // setPermission also fixes later answers; a user who granted only this much can still grant more.
    if (permission === 'whileUsing') simulator.setPromptAnswer('always');
    simulator.walker.moveTo(position);
  }

  window.addEventListener('pagehide', async () => {
    const { access, isPrecise } = await simulator.getPermission();
    const location: StoredLocation = {
      permission:
        access === 'whileUsing' && !isPrecise ? 'approximate' : access,
      position: simulator.walker.getPosition(),
    };
    localStorage.setItem(LOCATION_KEY, JSON.stringify(location));
  });
}
