import { findTrace } from 'database/library/traceRepository';
import {
  createSyncDevice,
  NO_RESPONSE,
  RELIABLE_NETWORK,
  type SyncDevice,
} from 'test/syncDevice';
import {
  createSyncServerModel,
  type SyncServerModel,
} from 'test/syncServerModel';

let server: SyncServerModel;
let phone: SyncDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createSyncServerModel();
  phone = await createSyncDevice(server.api);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('uploads a recording that the backup lacks, with its trace', async () => {
  const restoreBackup = server.createBackup();
  const { id, points } = await phone.saveRecording();
  await phone.sync();

  restoreBackup();
  await phone.sync();

  expect(server.tracesById.get(id)).toEqual(points);
});

it('uploads an edit that is newer than the backup', async () => {
  await phone.saveFavourite('a', 'Old name');
  await phone.sync();
  const restoreBackup = server.createBackup();
  await phone.renameFavourite('a', 'New name');
  await phone.sync();

  restoreBackup();
  await phone.sync();

  expect(server.findVersion('favourites', 'a')).toMatchObject({
    name: 'New name',
  });
});

it('marks the favourite that the free limit rejects after a restore', async () => {
  const restoreBackup = server.createBackup();
  for (const id of ['renamed', 'a', 'b', 'c']) {
    await phone.saveFavourite(id);
    phone.nowMs += 1000;
  }
  await phone.renameFavourite('renamed', 'Uploaded last');
  await phone.sync();

  restoreBackup();
  server.settings.maxFavouriteCount = 3;
  await phone.sync();

  const favourites = await phone.listFavourites();
  expect(favourites.filter((item) => !item.isWithinFreeLimit)).toMatchObject([
    { id: 'renamed', backupStatus: 'needsSubscription' },
  ]);
});

it('uploads nothing that the backup holds', async () => {
  await phone.saveFavourite('a');
  await phone.saveRecording();
  await phone.sync();
  phone.requests.length = 0;

  server.createBackup()();
  await phone.sync();

  expect(
    phone.requests.filter(({ method }) => method.startsWith('put')),
  ).toEqual([]);
});

it('downloads the remaining traces when the server has lost newer ones', async () => {
  const startedAt = '2026-01-01T07:00:00.000Z';
  const { id, points } = await phone.saveRecording({ id: 'old', startedAt });
  await phone.sync();
  const restoreBackup = server.createBackup();
  for (const lostId of ['a', 'b', 'c'])
    await phone.saveRecording({ id: lostId });
  await phone.sync();
  const tablet = await createSyncDevice(server.api);
  tablet.network = ({ method }, sendRequest) =>
    method === 'getRecording' ? Promise.reject(NO_RESPONSE) : sendRequest();
  await tablet.sync();

  restoreBackup();
  tablet.network = RELIABLE_NETWORK;
  await tablet.sync();

  expect(await findTrace(tablet.database, id)).toEqual(points);
});

it('uploads a setting that is newer than the backup', async () => {
  const restoreBackup = server.createBackup();
  phone.editPreferences({ units: 'mi' });
  await phone.sync();

  restoreBackup();
  await phone.sync();

  expect(await server.api.getPreferences()).toMatchObject({ units: 'mi' });
});
