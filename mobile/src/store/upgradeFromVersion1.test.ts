import { readFileSync } from 'node:fs';

import { findFavourite } from 'database/library/favouriteRepository';
import { findRecording } from 'database/library/recordingRepository';
import { findTrace } from 'database/library/traceRepository';
import { createTestServices } from 'test/createTestServices';
import { launchStore, serveAccount } from 'test/createTestStore';
import { buildRoute, USER_ID } from 'test/factories';
import storedSettings from 'test/fixtures/version1/settings.json';
import { buildNote, buildRecording } from 'test/libraryFactories';
import { createSqlJsDriver } from 'test/sqlJsDriver';
import { createSyncDevice } from 'test/syncDevice';
import { createSyncServerModel } from 'test/syncServerModel';
import { selectPreferences } from './preferences/preferencesSlice';
import { syncPreferences } from './preferences/preferencesThunks';

const DATABASE_DUMP = readFileSync(
  require.resolve('test/fixtures/version1/database.sql'),
  'utf8',
);

describe('the database of app version 1.0', () => {
  async function createUpgradedDevice() {
    const driver = createSqlJsDriver();
    const connection = await driver.openFile(`wend-${USER_ID}.db`);
    await connection.execAsync(DATABASE_DUMP);
    return createSyncDevice(createSyncServerModel().api, driver);
  }

  it('keeps each favourite with its backup status', async () => {
    const device = await createUpgradedDevice();

    expect(await device.listFavourites()).toMatchObject([
      { name: 'Töölö bay', backupStatus: 'pending' },
      { name: 'synced loop', backupStatus: 'backedUp' },
      { name: 'Third loop', backupStatus: 'needsSubscription' },
    ]);
  });

  it('keeps a favourite’s route and dates', async () => {
    const { database } = await createUpgradedDevice();

    expect(await findFavourite(database, 'synced')).toMatchObject({
      savedAt: '2026-05-30T08:01:00.000Z',
      lastWalkedAt: '2026-05-30T08:10:00.000Z',
      route: {
        geometry: buildRoute().geometry,
        waypoints: buildRoute().waypoints,
      },
    });
  });

  it('keeps a recording with its notes and trace', async () => {
    const { database } = await createUpgradedDevice();
    const { points, ...fields } = buildRecording({ notes: [buildNote()] });

    expect((await findRecording(database, 'walk-1'))?.recording).toMatchObject(
      fields,
    );
    expect(await findTrace(database, 'walk-1')).toEqual(points);
  });

  it('sends exactly the changes that were queued', async () => {
    const device = await createUpgradedDevice();

    await device.sync();
    device.signOut();

    const writes = device.requests
      .filter(({ method }) => /^(put|delete)/.test(method))
      .map(({ method, args }) => `${method} ${args[0]}`);
    expect(writes.sort()).toEqual([
      'deleteFavourite deleted',
      'putFavourite rejected',
      'putFavourite renamed',
      'putRecording walk-2',
    ]);
  });
});

describe('the settings of app version 1.0', () => {
  const EXPECTED_PREFERENCES = {
    categories: ['park', 'water'],
    units: 'mi',
    theme: 'dark',
    autoRecord: true,
    autoStartSpeedKmh: 3,
    voiceCuesEnabled: false,
    widgetWallpaperId: 'harbour',
    weeklyGoalKm: null,
  };

  async function launchUpgradedStore() {
    const services = createTestServices();
    for (const [key, value] of Object.entries(storedSettings)) {
      await services.settingsStorage.setItem(key, value);
    }
    await services.settingsStorage.setItem('accessToken', 'access-1');
    await services.secureStorage.setItem('refreshToken', 'refresh-1');
    return launchStore(services);
  }

  it('apply without a connection', async () => {
    const { store } = await launchUpgradedStore();

    expect(selectPreferences(store.getState())).toMatchObject(
      EXPECTED_PREFERENCES,
    );
  });

  it('are uploaded if the server lacks them', async () => {
    const { store, services } = await launchUpgradedStore();
    serveAccount(services);

    await store.dispatch(syncPreferences());

    const { data } = await services.httpClient.get('/me/preferences');
    expect(data).toMatchObject(EXPECTED_PREFERENCES);
  });
});
