import { setImmediate } from 'node:timers/promises';

import { listNotes } from 'database/library/noteRepository';
import { findTrace } from 'database/library/traceRepository';
import { createTaskQueue } from 'utils/taskQueue';
import {
  createSyncDevice,
  NO_RESPONSE,
  RELIABLE_NETWORK,
  type Network,
  type ServerApi,
  type SyncDevice,
} from '../syncDevice';
import { createEditLog, PREFERENCES_ID } from './editLog';
import type { Scenario, SyncStep } from './scenarios';

const OFFLINE_NETWORK: Network = () => Promise.reject(NO_RESPONSE);

/** Returns each item's fields, by item id, under the names that the edit log uses. */
async function readFields(device: SyncDevice) {
  const { walkOptions, ...settings } = device.preferences.values;
  const fieldsById: Record<string, Record<string, unknown>> = {
    [PREFERENCES_ID]: { ...settings, ...walkOptions },
  };
  for (const item of await device.listFavourites()) {
    const { route } = (await device.findFavourite(item.id))!;
    fieldsById[item.id] = { ...item, isLive: true, routeName: route.name };
  }
  for (const item of await device.listRecordings()) {
    const notes = await listNotes(device.database, item.id);
    fieldsById[item.id] = {
      ...item,
      ...Object.fromEntries(notes.map((note) => [note.id, note.text || null])),
      isLive: true,
      points: await findTrace(device.database, item.id),
    };
  }
  return fieldsById;
}

/** Outside a step the device is offline, so that its own retries change nothing. */
async function syncOver(device: SyncDevice, network: Network) {
  device.network = network;
  await device.sync();
  device.network = OFFLINE_NETWORK;
}

/** Runs `scenario` on two devices of an empty account, and then lets them and a new device sync. */
export async function runScenario(
  api: ServerApi,
  { skewsMs, steps }: Scenario,
) {
  const devices = await Promise.all(skewsMs.map(() => createSyncDevice(api)));
  const { writes, tracesById, applyEdit } = createEditLog(devices);

  function createFaultyNetwork({ requests }: SyncStep): Network {
    const plans = [...requests];
    // One request at a time, once the last response is merged, so that the log is exact.
    const enqueueTask = createTaskQueue();
    return (_request, sendRequest) =>
      enqueueTask(async () => {
        await setImmediate();
        const plan = plans.shift();
        if (!plan || plan.outcome === 'requestLost') throw NO_RESPONSE;
        const response = await sendRequest();
        if (plan.editInFlight) await applyEdit(plan.editInFlight);
        if (plan.outcome === 'responseLost') throw NO_RESPONSE;
        return response;
      });
  }

  // Both devices start with one shared item of each kind, so that conflicts are frequent.
  devices.forEach((device, index) => (device.clockSkewMs = skewsMs[index]));
  for (const type of ['saveFavourite', 'saveRecording', 'addNote'] as const) {
    await applyEdit({ type, deviceIndex: 0, itemIndex: 0, elapsedMs: 0 });
  }
  for (const device of devices) await syncOver(device, RELIABLE_NETWORK);

  for (const step of steps) {
    await (step.type === 'sync'
      ? syncOver(devices[step.deviceIndex], createFaultyNetwork(step))
      : applyEdit(step));
  }
  const newDevice = await createSyncDevice(api);
  newDevice.nowMs = devices[0].nowMs;
  for (const device of [...devices, ...devices, newDevice]) {
    await syncOver(device, RELIABLE_NETWORK);
  }

  const allDevices = [...devices, newDevice];
  const states = await Promise.all(allDevices.map(readFields));
  for (const device of allDevices) {
    device.signOut();
    await device.freeDatabase();
  }
  const reportedErrors = allDevices.flatMap((device) => device.reportedErrors);
  return { states, writes, tracesById, reportedErrors };
}

export type Outcome = Awaited<ReturnType<typeof runScenario>>;
