import { listNotes } from 'database/library/noteRepository';
import { createSyncDevice, type SyncDevice } from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

let phone: SyncDevice;
let tablet: SyncDevice;

async function syncDevices(order = [phone, tablet]) {
  for (const device of [...order, ...order]) await device.sync();
}

function advanceTime() {
  phone.nowMs = tablet.nowMs += 5 * MINUTE_MS;
}

beforeEach(async () => {
  jest.useFakeTimers();
  const { api } = createSyncServerModel();
  phone = await createSyncDevice(api);
  tablet = await createSyncDevice(api);
  await phone.saveFavourite('a', 'Old name');
  await phone.saveRecording();
  await syncDevices();
  advanceTime();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe.each([
  ['the earlier change', () => [phone, tablet]],
  ['the later change', () => [tablet, phone]],
])('when %s syncs first', (_case, getOrder) => {
  it('a rename and a later walk both hold', async () => {
    await phone.renameFavourite('a', 'New name');
    advanceTime();
    await tablet.walkFavourite('a');
    await syncDevices(getOrder());
    expect(await phone.listFavourites()).toMatchObject([
      { name: 'New name', lastWalkedAtMs: tablet.nowMs },
    ]);
  });

  it('a walk and a later rename both hold', async () => {
    const walkedAtMs = phone.nowMs;
    await phone.walkFavourite('a');
    advanceTime();
    await tablet.renameFavourite('a', 'New name');
    await syncDevices(getOrder());
    expect(await tablet.listFavourites()).toMatchObject([
      { name: 'New name', lastWalkedAtMs: walkedAtMs },
    ]);
  });

  it('a rename and a later route replacement both hold', async () => {
    await phone.renameFavourite('a', 'New name');
    advanceTime();
    await tablet.replaceRoute('a', 'Matched');
    await syncDevices(getOrder());
    expect(await phone.findFavourite('a')).toMatchObject({
      name: 'New name',
      route: { name: 'Matched' },
    });
  });

  it.each([
    ['walk', () => tablet.walkFavourite('a')],
    ['route replacement', () => tablet.replaceRoute('a', 'Matched')],
  ])(
    'a later %s does not revive a deleted favourite',
    async (_change, applyChange) => {
      await phone.deleteFavourite('a');
      advanceTime();
      await applyChange();
      await syncDevices(getOrder());
      expect(await tablet.listFavourites()).toEqual([]);
    },
  );

  it('a recording’s name and a later note both hold', async () => {
    await phone.renameRecording('walk-1', 'Harbour');
    advanceTime();
    await tablet.changeNote('walk-1', 'note-1', 'Heron');
    await syncDevices(getOrder());
    expect(await tablet.listRecordings()).toMatchObject([
      { name: 'Harbour', noteCount: 1 },
    ]);
  });

  it('changes to different settings all hold', async () => {
    phone.editPreferences({
      units: 'mi',
      theme: 'dark',
      walkOptions: { stepFree: true },
    });
    advanceTime();
    tablet.editPreferences({
      categories: ['park'],
      walkOptions: { hills: 'flatter' },
    });
    await syncDevices(getOrder());
    expect(phone.preferences.values).toMatchObject({
      units: 'mi',
      theme: 'dark',
      categories: ['park'],
      walkOptions: { stepFree: true, hills: 'flatter' },
    });
  });
});

describe.each([12, 48, 24 * 365, -12, -48])(
  'with a clock that is off by %d hours',
  (hours) => {
    /** The phone edits offline with a wrong clock. */
    async function editWithSkew(value: string) {
      phone.clockSkewMs = hours * HOUR_MS;
      await applyEdits(phone, value);
    }

    async function applyEdits(device: SyncDevice, value: string) {
      await device.renameFavourite('a', value);
      await device.renameRecording('walk-1', value);
      await device.changeNote('walk-1', 'note-1', value);
      device.editPreferences({ widgetWallpaperId: value });
      advanceTime();
    }

    async function expectValues(value: string) {
      await syncDevices();
      for (const device of [phone, tablet]) {
        expect(await device.listFavourites()).toMatchObject([{ name: value }]);
        expect(await device.listRecordings()).toMatchObject([{ name: value }]);
        expect(await listNotes(device.database, 'walk-1')).toMatchObject([
          { text: value },
        ]);
        expect(device.preferences.values.widgetWallpaperId).toBe(value);
      }
    }

    it('an edit wins over an earlier one', async () => {
      await applyEdits(tablet, 'Earlier');
      await editWithSkew('Skewed');
      await expectValues('Skewed');
    });

    it('an edit is uploaded after the clock is set right', async () => {
      await editWithSkew('Skewed');
      phone.clockSkewMs = 0;
      await expectValues('Skewed');
    });

    it('an edit loses to a later one after the clock is set right', async () => {
      await editWithSkew('Skewed');
      phone.clockSkewMs = 0;
      await applyEdits(tablet, 'Later');
      await expectValues('Later');
    });

    it('an uploaded edit loses to a later offline deletion', async () => {
      await editWithSkew('Skewed');
      await phone.sync();
      advanceTime();
      await tablet.deleteFavourite('a');
      await syncDevices();
      expect(await phone.listFavourites()).toEqual([]);
    });
  },
);

it('dates a walk from a clock that is ahead no later than its upload', async () => {
  phone.clockSkewMs = 48 * HOUR_MS;
  await phone.walkFavourite('a');
  await syncDevices();
  expect(await tablet.listFavourites()).toMatchObject([
    { lastWalkedAtMs: phone.nowMs },
  ]);
});

it.each([
  ['before', async () => undefined],
  ['after', () => syncDevices()],
])(
  'restores a favourite whole %s the server has its deletion',
  async (_case, syncDeletion) => {
    await phone.walkFavourite('a');
    const { updatedAt: _updatedAt, ...original } =
      (await phone.findFavourite('a'))!;
    const deleted = await phone.deleteFavourite('a');
    await syncDeletion();
    await phone.restoreFavourite(deleted!);
    await syncDevices();
    expect(await tablet.findFavourite('a')).toMatchObject(original);
  },
);
