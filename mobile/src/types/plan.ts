import type { Place } from './domain';
import type { Coordinate } from './geo';

/** A point that the user chose as the start, a stop or the end. */
export interface ChosenPlace extends Coordinate {
  name: string;
  /** Its kind and area, if it came from a search. */
  detail?: string;
}

export type PlaceRole = 'start' | 'stop' | 'end';

export type RecentPlace = Omit<Place, 'distanceM'>;

/** What the slider and its figure show. */
export type Measure = 'distance' | 'time';

/** What the user accepted in order to repeat a failed generation. */
export interface RequestChanges {
  requestedKm?: number;
  /** Lifts "No steps" for this request only. */
  allowsSteps?: boolean;
}
