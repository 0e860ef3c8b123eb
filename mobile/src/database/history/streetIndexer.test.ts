import { buildPoints } from 'test/libraryFactories';
import { createSyncDevice, type SyncDevice } from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';
import { simplifyTrace } from 'utils/history/traceLines';
import { storeMissingLines, storeMissingStreets } from './streetIndexer';
import {
  listWalkLines,
  measureNewStreets,
  readStreetTotals,
} from './streetQueries';

let device: SyncDevice;

beforeEach(async () => {
  device = await createSyncDevice(createSyncServerModel().api);
});

function buildStreet(lengthM: number) {
  return buildPoints([
    [0, 0],
    [0, lengthM],
  ]);
}

/** Every walk goes north from the same point. */
function saveWalk(day: number, lengthM: number) {
  return device.saveRecording({
    id: `day-${day}`,
    startedAt: new Date(Date.UTC(2026, 4, day)).toISOString(),
    points: buildStreet(lengthM),
  });
}

async function runIndexer(beforeMeasuring = async () => {}) {
  await storeMissingLines(device.database, async () => {});
  await storeMissingStreets(device.database, beforeMeasuring);
}

async function readLengthM() {
  await runIndexer();
  return (await readStreetTotals(device.database)).lengthM;
}

function measureWalkOn(day: number, lengthM: number) {
  const lines = simplifyTrace(buildStreet(lengthM));
  return measureNewStreets(device.database, lines, Date.UTC(2026, 4, day));
}

it('counts a street of two walks once', async () => {
  await saveWalk(1, 1000);
  await runIndexer();
  await saveWalk(2, 1500);
  expect(await readLengthM()).toBeCloseTo(1500, -1.5);
});

it('counts a street once when an older walk arrives later', async () => {
  await saveWalk(2, 1500);
  await runIndexer();
  await saveWalk(1, 1000);
  expect(await readLengthM()).toBeCloseTo(1500, -1.5);
});

it('keeps a street when its first walk is deleted and another covers it', async () => {
  await saveWalk(1, 1000);
  await saveWalk(2, 600);
  await runIndexer();
  await device.deleteRecording('day-1');
  expect(await readLengthM()).toBeCloseTo(600, -1.5);
});

it('stores no result that depends on a walk deleted during the run', async () => {
  await saveWalk(1, 1000);
  await runIndexer();
  await saveWalk(2, 600);
  await runIndexer(() => device.deleteRecording('day-1'));
  expect(await readLengthM()).toBeCloseTo(600, -1.5);
});

it('stores no result that depends on a deleted walk of the same batch', async () => {
  await saveWalk(1, 1000);
  await saveWalk(2, 600);
  await runIndexer(() => device.deleteRecording('day-1'));
  expect(await readLengthM()).toBeCloseTo(600, -1.5);
});

it('measures more walks than one batch holds', async () => {
  for (let day = 1; day <= 25; day += 1) await saveWalk(day, day * 100);
  expect(await readLengthM()).toBeCloseTo(2500, -2);
});

it('removes a deleted walk from the map', async () => {
  await saveWalk(1, 1000);
  await runIndexer();
  await device.deleteRecording('day-1');
  expect(await listWalkLines(device.database, -1)).toEqual([]);
});

it('leaves nothing pending after a walk without points', async () => {
  await device.saveRecording({ points: [] });
  await runIndexer();
  expect((await readStreetTotals(device.database)).pendingCount).toBe(0);
});

it('compares a walk with the earlier walks only', async () => {
  await saveWalk(1, 400);
  await saveWalk(3, 1000);
  await runIndexer();
  expect((await measureWalkOn(2, 1000))?.lengthM).toBeCloseTo(600, -1.5);
});

it('reports no new streets while an earlier trace is to be downloaded', async () => {
  await saveWalk(1, 400);
  await device.database.executeScript(
    'DELETE FROM recording_traces; UPDATE recordings SET is_on_server = 1;',
  );
  expect(await measureWalkOn(2, 1000)).toBeNull();
});
