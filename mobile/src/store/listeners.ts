import { addLibraryListeners } from './library/libraryListeners';
import { addLocationListeners } from './location/locationListeners';
import { addPlanListeners } from './plan/planListeners';
import { addSessionListeners } from './session/sessionListeners';
import type { StartListening } from './types';

export function addListeners(startListening: StartListening): void {
  addLibraryListeners(startListening);
  addLocationListeners(startListening);
  addPlanListeners(startListening);
  addSessionListeners(startListening);
}
