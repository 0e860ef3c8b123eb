import type { Tracker } from 'tracking/tracker';
import { upgradeReleasedTracker } from 'tracking/trackerUpgrade';
import type { DistanceRange } from 'tracking/trimRecording';
import type { ReturnPath } from './returnPath';

const CHECKPOINT_VERSION = 2;

/** `recovered`: the process ended before the user saved or discarded the walk. */
export type WalkEnding = 'user' | 'timeout' | 'signOut' | 'recovered';

/** The state of a walk that each write replaces. Its size does not depend on the walk's length. */
export interface Checkpoint {
  tracker: Tracker;
  returnPath: ReturnPath | null;
  /** Null while the walk is in progress. */
  ending: WalkEnding | null;
  /** The part of an ended walk that Save keeps; null keeps all of it. */
  trimRange: DistanceRange | null;
  /** The user's name for an ended walk, which replaces its route's. */
  name?: string;
}

export function serialiseCheckpoint({
  tracker,
  returnPath,
  ending,
  trimRange,
  name,
}: Checkpoint): string {
  return JSON.stringify({
    version: CHECKPOINT_VERSION,
    tracker,
    returnPath,
    ending,
    trimRange,
    name,
  });
}

/** Reads every version. Version 1 is a bare tracker with no `version` field. */
export function parseCheckpoint(json: string): Checkpoint {
  const { version = 1, ...fields } = JSON.parse(json);
  switch (version) {
    case 1:
      return {
        tracker: upgradeReleasedTracker(fields),
        returnPath: null,
        ending: null,
        trimRange: null,
      };
    case CHECKPOINT_VERSION:
      return fields;
    default:
      throw new Error(
        `Checkpoint version ${version} exceeds the supported version ${CHECKPOINT_VERSION}`,
      );
  }
}
