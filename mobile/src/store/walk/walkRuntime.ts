import type { FixListener } from 'services/location/locationProvider';
import type { Services } from 'services/services';
import { createTaskQueue, type EnqueueTask } from 'utils/taskQueue';
import {
  createLiveActivityDriver,
  type LiveActivityDriver,
} from './liveActivityDriver';
import type { LiveWalk } from './liveWalk';

/** The walk's state outside Redux. It lives as long as the process. */
export interface WalkRuntime {
  walk: LiveWalk | null;
  /** Orders fixes, ticks and the user's commands. */
  enqueueTask: EnqueueTask;
  /** Orders the starts and stops of location updates. */
  enqueueLocationTask: EnqueueTask;
  liveActivityDriver: LiveActivityDriver;
  tickTimer: ReturnType<typeof setInterval> | undefined;
  /** Fixes that arrive earlier, as in a background launch, wait for this call. */
  attachFixListener: (listener: FixListener) => void;
}

export function createWalkRuntime(services: Services): WalkRuntime {
  let resolveListener: (listener: FixListener) => void;
  const fixListener = new Promise<FixListener>((resolve) => {
    resolveListener = resolve;
  });
  services.locationProvider.onFixes(async (fixes) =>
    (await fixListener)(fixes),
  );

  return {
    walk: null,
    enqueueTask: createTaskQueue(),
    enqueueLocationTask: createTaskQueue(),
    liveActivityDriver: createLiveActivityDriver(services),
    tickTimer: undefined,
    attachFixListener: (listener) => resolveListener(listener),
  };
}
