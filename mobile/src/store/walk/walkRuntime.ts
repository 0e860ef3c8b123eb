import type { Services } from 'services/services';
import type { LocationFix } from 'types/location';
import { createTaskQueue, type EnqueueTask } from 'utils/taskQueue';
import type { WalkSession } from 'walk/walkSession';
import {
  createLiveActivityDriver,
  type LiveActivityDriver,
} from './liveActivityDriver';

/** Connects the walk session to the device. It lives as long as the process. */
export interface WalkRuntime {
  /** Null while no user is signed in. */
  session: WalkSession | null;
  /** Orders the starts and stops of location updates. */
  enqueueLocationTask: EnqueueTask;
  liveActivityDriver: LiveActivityDriver;
  /** Fixes that arrive earlier, as in a background launch, wait for this call. */
  startFixDelivery: () => void;
}

export function createWalkRuntime(services: Services): WalkRuntime {
  let resolveDeliveryStart: () => void;
  const deliveryStart = new Promise<void>((resolve) => {
    resolveDeliveryStart = resolve;
  });
  const runtime: WalkRuntime = {
    session: null,
    enqueueLocationTask: createTaskQueue(),
    liveActivityDriver: createLiveActivityDriver(services),
    startFixDelivery: () => resolveDeliveryStart(),
  };
  // Batches that waited become one, since the session evaluates its timeouts after each.
  const pendingBatches: LocationFix[][] = [];
  services.locationProvider.onFixes(async (fixes) => {
    pendingBatches.push(fixes);
    await deliveryStart;
    await runtime.session?.receiveFixes(pendingBatches.splice(0).flat());
  });
  return runtime;
}
