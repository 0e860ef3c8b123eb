import { buildNote } from 'test/libraryFactories';
import { createSyncDevice, type SyncDevice } from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';
import {
  listFavouritePage,
  PAGE_SIZE,
  readLibrarySummary,
} from './listQueries';

let device: SyncDevice;

beforeEach(async () => {
  device = await createSyncDevice(createSyncServerModel().api);
});

it('lists both collections without reading a route or a trace', async () => {
  await device.saveFavourite('a');
  await device.saveRecording();
  await device.database.executeScript(
    'PRAGMA foreign_keys = OFF; DROP TABLE favourite_routes; DROP TABLE recording_traces;',
  );
  const items = [
    ...(await device.listFavourites()),
    ...(await device.listRecordings()),
  ];
  expect(items.map((item) => item.outline?.[0].length)).toEqual([5, 3]);
});

it('pages through items with equal times without a gap or a repeat', async () => {
  for (let index = 0; index < PAGE_SIZE + 5; index += 1)
    await device.saveFavourite(`id-${index}`);
  const firstPage = await device.listFavourites();
  const secondPage = await listFavouritePage(
    device.database,
    firstPage[PAGE_SIZE - 1],
  );
  expect(secondPage).toHaveLength(5);
  expect(
    new Set([...firstPage, ...secondPage].map((item) => item.id)).size,
  ).toBe(PAGE_SIZE + 5);
});

it('puts the three oldest live favourites within the free limit', async () => {
  for (const id of 'edcba') {
    device.nowMs += 1000;
    await device.saveFavourite(id);
  }
  await device.deleteFavourite('d');
  const favourites = await device.listFavourites();
  expect(
    favourites.map(({ id, isWithinFreeLimit }) => [id, isWithinFreeLimit]),
  ).toEqual([
    ['a', false],
    ['b', true],
    ['c', true],
    ['e', true],
  ]);
});

it('does not count a deleted note', async () => {
  await device.saveRecording({
    notes: [buildNote(), buildNote({ id: 'note-2' })],
  });
  await device.changeNote('walk-1', 'note-1', null);
  expect(await device.listRecordings()).toMatchObject([{ noteCount: 1 }]);
});

it('takes the last walk from the recordings that are not deleted', async () => {
  await device.saveRecording({
    id: 'older',
    distanceKm: 3,
    startedAt: '2026-05-01T07:00:00.000Z',
  });
  await device.saveRecording({ id: 'newer', distanceKm: 5 });
  await device.deleteRecording('newer');
  expect((await readLibrarySummary(device.database)).lastWalkDistanceKm).toBe(
    3,
  );
});

describe('median speed', () => {
  /** Saves one walk of an hour per day, oldest first, so each distance is also a speed. */
  async function readMedianOfWalks(distancesKm: number[]) {
    for (const [index, distanceKm] of distancesKm.entries()) {
      await device.saveRecording({
        id: `walk-${index}`,
        distanceKm,
        movingSeconds: 3600,
        startedAt: new Date(Date.UTC(2026, 4, 1 + index)).toISOString(),
      });
    }
    return (await readLibrarySummary(device.database)).medianSpeedKmh;
  }

  it('is null without a walk of over 1 km', async () => {
    expect(await readMedianOfWalks([0.5, 1])).toBeNull();
  });

  it('is not moved by one outlier', async () => {
    expect(await readMedianOfWalks([4, 12, 5])).toBe(5);
  });

  it('covers the last ten walks only', async () => {
    const distancesKm = [2, 2, 4, 4, 4, 4, 4, 5, 5, 5, 5, 5];

    expect(await readMedianOfWalks(distancesKm)).toBe(4.5);
  });
});
