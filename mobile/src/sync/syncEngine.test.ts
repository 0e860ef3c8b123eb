import type { ApiFailure } from 'api/apiFailure';
import { listNotes } from 'database/library/noteRepository';
import { findTrace } from 'database/library/traceRepository';
import { buildPoints } from 'test/libraryFactories';
import {
  createSyncDevice,
  failRequests,
  listRequests,
  NO_RESPONSE,
  RELIABLE_NETWORK,
  type SyncDevice,
  type SyncRequest,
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

/** Runs `action` once, after the server has handled a `method` call and before the response arrives. */
function runDuringRequest(
  device: SyncDevice,
  method: SyncRequest['method'],
  action: () => unknown,
) {
  device.network = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request.method === method) {
      device.network = RELIABLE_NETWORK;
      await action();
    }
    return response;
  };
}

async function shareRecording() {
  const recording = await phone.saveRecording();
  await phone.sync();
  await tablet.sync();
  return recording;
}

describe('pull', () => {
  it('makes one request per collection, and one for the preferences, when nothing changed', async () => {
    await shareRecording();
    tablet.requests.length = 0;
    await tablet.sync();
    expect(tablet.requests.map(({ method }) => method).sort()).toEqual([
      'getPreferences',
      'listFavourites',
      'listRecordings',
    ]);
  });

  it('follows every page', async () => {
    for (const id of 'abcde') await phone.saveFavourite(id);
    await phone.sync();
    await tablet.sync();
    expect(await tablet.listFavourites()).toHaveLength(5);
  });

  it('downloads a missing trace with its segments', async () => {
    const points = [
      ...buildPoints([[0, 0]], 0),
      ...buildPoints([[0, 2000]], 1),
    ];
    await phone.saveRecording({ points });
    await phone.sync();
    await tablet.sync();
    expect(await findTrace(tablet.database, 'walk-1')).toEqual(points);
  });

  it('stores no trace for a recording deleted during its download', async () => {
    await phone.saveRecording();
    await phone.sync();
    runDuringRequest(tablet, 'getRecording', () =>
      tablet.deleteRecording('walk-1'),
    );
    await tablet.sync();
    expect(await findTrace(tablet.database, 'walk-1')).toBeNull();
  });

  it('uploads a new write before the remaining traces download', async () => {
    for (const id of 'abc') await phone.saveRecording({ id });
    await phone.sync();
    runDuringRequest(tablet, 'getRecording', async () => {
      await tablet.saveFavourite('new');
      void tablet.sync();
    });
    await tablet.sync();
    await tablet.sync();
    const methods = tablet.requests
      .map((request) => request.method)
      .filter((method) => ['getRecording', 'putFavourite'].includes(method));
    expect(methods).toEqual([
      'getRecording',
      'putFavourite',
      'getRecording',
      'getRecording',
    ]);
  });
});

describe('push', () => {
  it('keeps a rename made during the upload queued', async () => {
    await phone.saveFavourite('a');
    runDuringRequest(phone, 'putFavourite', () =>
      phone.renameFavourite('a', 'New'),
    );
    await phone.sync();
    expect(await phone.listFavourites()).toMatchObject([
      { name: 'New', backupStatus: 'pending' },
    ]);
  });

  it('keeps a deletion made during the upload', async () => {
    await phone.saveRecording();
    runDuringRequest(phone, 'putRecording', () =>
      phone.deleteRecording('walk-1'),
    );
    await phone.sync();
    await phone.sync();
    expect(server.listLiveIds('recordings')).toEqual([]);
  });

  it('deletes an item whose upload response was lost', async () => {
    await phone.saveFavourite('a');
    runDuringRequest(phone, 'putFavourite', () => Promise.reject(NO_RESPONSE));
    await phone.sync();
    await phone.deleteFavourite('a');
    await phone.sync();
    expect(server.listLiveIds('favourites')).toEqual([]);
  });

  it('sends a note edit without the trace', async () => {
    await shareRecording();
    await tablet.changeNote('walk-1', 'note-1', 'Heron');
    await tablet.sync();
    const [{ args }] = listRequests(tablet, 'putRecording');
    expect(args[1]).not.toHaveProperty('points');
  });

  it('keeps the notes that two devices added offline', async () => {
    await shareRecording();
    await phone.changeNote('walk-1', 'note-1', 'Heron');
    await tablet.changeNote('walk-1', 'note-2', 'Bench');
    for (const device of [phone, tablet, phone]) await device.sync();
    expect(await listNotes(phone.database, 'walk-1')).toMatchObject([
      { text: 'Heron' },
      { text: 'Bench' },
    ]);
  });

  it('uploads the trace again when an edit supersedes a deletion', async () => {
    const { points } = await shareRecording();
    await phone.deleteRecording('walk-1');
    await phone.sync();
    tablet.nowMs += 1000;
    await tablet.changeNote('walk-1', 'note-1', 'Heron');
    await tablet.sync();
    expect(server.tracesById.get('walk-1')).toEqual(points);
  });

  it('starts no request after sign-out', async () => {
    for (const id of 'abc') await phone.saveFavourite(id);
    runDuringRequest(phone, 'putFavourite', phone.signOut);
    await phone.sync();
    expect(listRequests(phone, 'putFavourite')).toHaveLength(1);
  });
});

describe('failures', () => {
  it.each<[string, ApiFailure]>([
    ['is rejected', { status: 422, code: 'validation_failed' }],
    ['fails on the server', { status: 503, code: 'storage_unavailable' }],
    ['times out', NO_RESPONSE],
  ])('uploads the other items when one %s', async (_case, error) => {
    for (const id of 'abc') await phone.saveRecording({ id });
    failRequests(phone, ({ args }) => args[0] === 'a', error);
    await phone.sync();
    expect(server.listLiveIds('recordings')).toEqual(['b', 'c']);
  });

  it('syncs recordings when the favourites cannot be listed', async () => {
    await phone.saveRecording();
    failRequests(phone, ({ method }) => method === 'listFavourites', {
      status: 500,
      code: 'internal_error',
    });
    await phone.sync();
    expect(server.listLiveIds('recordings')).toEqual(['walk-1']);
  });

  it('stops uploading after three requests without a response', async () => {
    for (const id of 'abcde') await phone.saveFavourite(id);
    failRequests(phone, ({ method }) => method === 'putFavourite', NO_RESPONSE);
    await phone.sync();
    expect(listRequests(phone, 'putFavourite')).toHaveLength(3);
  });

  it('reports a programming error once', async () => {
    const error = new TypeError('items is not iterable');
    failRequests(phone, ({ method }) => method === 'listRecordings', error);
    await phone.sync();
    await phone.sync();
    expect(phone.reportedErrors).toEqual([error]);
  });

  it('reports a programming error in the upload of one item', async () => {
    const error = new TypeError('route is undefined');
    await phone.saveFavourite('a');
    failRequests(phone, ({ method }) => method === 'putFavourite', error);
    await phone.sync();
    expect(phone.reportedErrors).toEqual([error]);
  });

  it('reports no failed request', async () => {
    failRequests(phone, () => true, NO_RESPONSE);
    await phone.sync();
    expect(phone.reportedErrors).toEqual([]);
  });

  it('uploads a trace again that the server has lost', async () => {
    const { points } = await phone.saveRecording();
    await phone.sync();
    server.tracesById.clear();
    for (const device of [tablet, phone, tablet]) await device.sync();
    expect(await findTrace(tablet.database, 'walk-1')).toEqual(points);
  });
});
