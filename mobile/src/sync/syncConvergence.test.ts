import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';

import { listNotes } from 'database/library/noteRepository';
import { findSyncColumns, type Collection } from 'database/library/syncRows';
import { findTrace } from 'database/library/traceRepository';
import { buildPoints } from 'test/libraryFactories';
import {
  createSyncDevice,
  NO_RESPONSE,
  RELIABLE_NETWORK,
  type SyncDevice,
} from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';
import type { RecordingPoint } from 'types/domain';
import { createTaskQueue } from 'utils/taskQueue';

const SEED = 20_260_601;
const RUN_COUNT = 100;
const MAX_CLOCK_SKEW_MS = 20;

const editArbitrary = fc.record({
  type: fc.constantFrom(
    ...(['saveFavourite', 'renameFavourite', 'deleteFavourite'] as const),
    ...(['saveRecording', 'deleteRecording'] as const),
    ...(['addNote', 'addNote', 'editNote', 'deleteNote'] as const),
  ),
  deviceIndex: fc.nat(1),
  itemIndex: fc.nat(2),
  // Small steps, so that equal timestamps occur.
  elapsedMs: fc.nat(4),
});
type Edit = typeof editArbitrary extends fc.Arbitrary<infer T> ? T : never;

const syncArbitrary = fc.record({
  type: fc.constant('sync' as const),
  deviceIndex: fc.nat(1),
  // One entry for each request of the run. Past the end the device is offline.
  requests: fc.array(
    fc.record({
      outcome: fc.constantFrom('ok', 'ok', 'ok', 'requestLost', 'responseLost'),
      editInFlight: fc.option(editArbitrary, { freq: 2 }),
    }),
    { maxLength: 12, size: 'max' },
  ),
});
type Sync = typeof syncArbitrary extends fc.Arbitrary<infer T> ? T : never;

const scenarioArbitrary = fc.record({
  clockSkewMs: fc.integer({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS }),
  steps: fc.array(fc.oneof(editArbitrary, syncArbitrary), {
    maxLength: 30,
    size: 'max',
  }),
});

/** `value` is null for a deletion. */
interface Write {
  updatedAtMs: number;
  value: string | null;
}

/** Several writes can share the newest time, and then any of them may win. */
function listNewestValues(writes: Write[]): (string | null)[] {
  const newestMs = Math.max(...writes.map((write) => write.updatedAtMs));
  return writes
    .filter((write) => write.updatedAtMs === newestMs)
    .map((write) => write.value);
}

async function readState(device: SyncDevice) {
  const recordings = await Promise.all(
    (await device.listRecordings()).map(async (item) => ({
      ...item,
      notes: await listNotes(device.database, item.id),
      points: await findTrace(device.database, item.id),
    })),
  );
  return { favourites: await device.listFavourites(), recordings };
}

async function runScenario(clockSkewMs: number, steps: (Edit | Sync)[]) {
  const server = createSyncServerModel();
  const devices = [
    await createSyncDevice(server.api),
    await createSyncDevice(server.api),
  ];
  devices[1].nowMs += clockSkewMs;
  const writes = {
    favourites: new Map<string, Write[]>(),
    recordings: new Map<string, Write[]>(),
    notes: new Map<string, Write[]>(),
  };
  const recordingIdsByNoteId = new Map<string, string>();
  const tracesById = new Map<string, RecordingPoint[]>();
  let editCount = 0;

  function logWrite(log: Map<string, Write[]>, id: string, write: Write) {
    log.set(id, [...(log.get(id) ?? []), write]);
  }

  async function applyEdit({ type, deviceIndex, itemIndex, elapsedMs }: Edit) {
    const device = devices[deviceIndex];
    devices.forEach((each) => (each.nowMs += elapsedMs));
    editCount += 1;
    const uniqueText = `edit-${editCount}`;
    const pickItem = <Item>(items: Item[]): Item | undefined =>
      items[itemIndex % items.length];
    const logItemWrite = async (
      collection: Collection,
      id: string,
      value: string | null,
    ) => {
      const row = await findSyncColumns(device.database, collection, id);
      logWrite(writes[collection], id, {
        updatedAtMs: row!.updated_at_ms,
        value,
      });
    };
    const favourite = pickItem(await device.listFavourites());
    const recording = pickItem(await device.listRecordings());

    if (type === 'saveFavourite') {
      await device.saveFavourite(uniqueText);
      await logItemWrite('favourites', uniqueText, uniqueText);
    } else if (type === 'renameFavourite' && favourite) {
      await device.renameFavourite(favourite.id, uniqueText);
      await logItemWrite('favourites', favourite.id, uniqueText);
    } else if (type === 'deleteFavourite' && favourite) {
      await device.deleteFavourite(favourite.id);
      await logItemWrite('favourites', favourite.id, null);
    } else if (type === 'saveRecording') {
      const points = buildPoints([[editCount, 0]]);
      await device.saveRecording({ id: uniqueText, points });
      tracesById.set(uniqueText, points);
      await logItemWrite('recordings', uniqueText, 'live');
    } else if (type === 'deleteRecording' && recording) {
      await device.deleteRecording(recording.id);
      await logItemWrite('recordings', recording.id, null);
    } else if (type.endsWith('Note') && recording?.outline) {
      const existing = pickItem(await listNotes(device.database, recording.id));
      const noteId = type === 'addNote' ? uniqueText : existing?.id;
      if (!noteId) return;
      const text = type === 'deleteNote' ? null : uniqueText;
      await device.changeNote(recording.id, noteId, text);
      await logItemWrite('recordings', recording.id, 'live');
      const notes = await listNotes(device.database, recording.id);
      const { updatedAt } = notes.find((note) => note.id === noteId)!;
      const updatedAtMs = Date.parse(updatedAt);
      logWrite(writes.notes, noteId, { updatedAtMs, value: text });
      recordingIdsByNoteId.set(noteId, recording.id);
    }
  }

  async function syncDevice({ deviceIndex, requests }: Sync) {
    const device = devices[deviceIndex];
    const plans = [...requests];
    // One request at a time, once the last response is merged, so that the log is exact.
    const enqueueTask = createTaskQueue();
    device.network = (_request, sendRequest) =>
      enqueueTask(async () => {
        await setImmediate();
        const plan = plans.shift();
        if (!plan || plan.outcome === 'requestLost') throw NO_RESPONSE;
        const response = await sendRequest();
        if (plan.editInFlight) await applyEdit(plan.editInFlight);
        if (plan.outcome === 'responseLost') throw NO_RESPONSE;
        return response;
      });
    await device.sync();
    device.network = RELIABLE_NETWORK;
  }

  // Both devices start with one shared item of each kind, so that conflicts are frequent.
  for (const type of ['saveFavourite', 'saveRecording', 'addNote'] as const) {
    await applyEdit({ type, deviceIndex: 0, itemIndex: 0, elapsedMs: 1 });
  }
  for (const device of devices) await device.sync();

  for (const step of steps) {
    await (step.type === 'sync' ? syncDevice(step) : applyEdit(step));
  }
  for (const device of [...devices, ...devices]) await device.sync();

  const states = await Promise.all(devices.map(readState));
  for (const device of devices) {
    device.signOut();
    await device.freeDatabase();
  }
  return { server, states, writes, recordingIdsByNoteId, tracesById };
}

function assertForAllScenarios(
  checkOutcome: (outcome: Awaited<ReturnType<typeof runScenario>>) => void,
) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async ({ clockSkewMs, steps }) =>
      checkOutcome(await runScenario(clockSkewMs, steps)),
    ),
    { seed: SEED, numRuns: RUN_COUNT },
  );
}

jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('two devices that edit, delete, go offline and lose responses', () => {
  it('end with the same items as the server, all backed up', () =>
    assertForAllScenarios(({ server, states }) => {
      expect(states[1]).toEqual(states[0]);
      for (const collection of ['favourites', 'recordings'] as const) {
        const syncedIds = states[0][collection]
          .filter((item) => item.backupStatus === 'backedUp')
          .map((item) => item.id);
        expect(syncedIds.sort()).toEqual(server.listLiveIds(collection));
        expect(states[0][collection]).toHaveLength(syncedIds.length);
      }
    }));

  it('keep the newest write or deletion of each item', () =>
    assertForAllScenarios(({ states: [state], writes }) => {
      for (const [id, itemWrites] of writes.favourites) {
        const favourite = state.favourites.find((item) => item.id === id);
        expect(listNewestValues(itemWrites)).toContain(favourite?.name ?? null);
      }
      for (const [id, itemWrites] of writes.recordings) {
        const isLive = state.recordings.some((item) => item.id === id);
        expect(listNewestValues(itemWrites)).toContain(isLive ? 'live' : null);
      }
    }));

  it('keep the newest version of every note on a recording that neither deleted', () =>
    assertForAllScenarios(
      ({ states: [state], writes, recordingIdsByNoteId }) => {
        const notes = state.recordings.flatMap((recording) => recording.notes);
        for (const [noteId, recordingId] of recordingIdsByNoteId) {
          const recordingWrites = writes.recordings.get(recordingId)!;
          if (recordingWrites.some((write) => write.value === null)) continue;
          const note = notes.find(({ id }) => id === noteId)!;
          expect(listNewestValues(writes.notes.get(noteId)!)).toContain(
            note.deletedAt ? null : note.text,
          );
        }
      },
    ));

  it('lose no trace', () =>
    assertForAllScenarios(({ server, states, tracesById }) => {
      for (const { id, points } of states.flatMap(
        (state) => state.recordings,
      )) {
        expect(points).toEqual(tracesById.get(id));
        expect(server.tracesById.get(id)).toEqual(tracesById.get(id));
      }
    }));
});
