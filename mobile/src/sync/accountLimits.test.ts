import {
  createSyncDevice,
  failRequests,
  listRequests,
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
let tablet: SyncDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  server = createSyncServerModel();
  phone = await createSyncDevice(server.api);
  tablet = await createSyncDevice(server.api);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('recordings over the write rate', () => {
  beforeEach(async () => {
    for (const id of 'abcde') await phone.saveRecording({ id });
    failRequests(phone, ({ method }) => method === 'putRecording', {
      status: 429,
      code: 'rate_limited',
    });
    await phone.sync();
  });

  it('are all marked with the cause', async () => {
    const statuses = (await phone.listRecordings()).map(
      (item) => item.backupStatus,
    );
    expect(statuses).toEqual(Array(5).fill('rateLimited'));
  });

  it('are uploaded by the next retry', async () => {
    phone.network = RELIABLE_NETWORK;
    await phone.sync();
    expect(server.listLiveIds('recordings')).toHaveLength(5);
  });
});

describe('a recording over the quota', () => {
  beforeEach(async () => {
    await phone.saveFavourite('a');
    await phone.saveRecording();
    failRequests(phone, ({ method }) => method === 'putRecording', {
      status: 403,
      code: 'quota_exceeded',
    });
    await phone.sync();
    phone.network = RELIABLE_NETWORK;
  });

  it('stays marked with the cause while a retry finds no connection', async () => {
    failRequests(phone, () => true, NO_RESPONSE);
    await phone.sync({ shouldRetryRejected: true });
    expect(await phone.listRecordings()).toMatchObject([
      { backupStatus: 'overQuota' },
    ]);
  });

  it('is uploaded after a favourite is deleted', async () => {
    await phone.deleteFavourite('a');
    await phone.sync();
    await phone.sync();
    expect(server.listLiveIds('recordings')).toEqual(['walk-1']);
  });
});

it('treats the rejected favourite as the one beyond the free limit, even if it is older', async () => {
  server.settings.maxFavouriteCount = 3;
  await phone.saveFavourite('rejected');
  phone.nowMs = tablet.nowMs += 1000;
  for (const id of 'abc') await tablet.saveFavourite(id);
  await tablet.sync();
  await phone.sync();
  const favourites = await phone.listFavourites();
  expect(favourites.filter((item) => !item.isWithinFreeLimit)).toMatchObject([
    { id: 'rejected', backupStatus: 'needsSubscription' },
  ]);
});

describe('a favourite over the free limit', () => {
  beforeEach(async () => {
    server.settings.maxFavouriteCount = 1;
    await tablet.saveFavourite('first');
    await tablet.sync();
    await phone.saveFavourite('second');
    await phone.sync();
  });

  it('stays on the phone, marked', async () => {
    expect(await phone.listFavourites()).toMatchObject([
      { id: 'second', backupStatus: 'needsSubscription' },
      { id: 'first', backupStatus: 'backedUp' },
    ]);
  });

  it('is not resent by an ordinary sync', async () => {
    await phone.sync();
    expect(listRequests(phone, 'putFavourite')).toHaveLength(1);
  });

  it('is uploaded once this device deletes another', async () => {
    await phone.deleteFavourite('first');
    await phone.sync();
    expect(server.listLiveIds('favourites')).toEqual(['second']);
  });

  it('is uploaded once the other device deletes another', async () => {
    await tablet.deleteFavourite('first');
    await tablet.sync();
    await phone.sync();
    expect(server.listLiveIds('favourites')).toEqual(['second']);
  });
});
