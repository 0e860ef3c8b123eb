import { readFileSync } from 'node:fs';

import type { ApiFailure } from 'api/apiFailure';
import {
  insertFavourite,
  markFavouriteDeleted,
  updateFavouriteRoute,
} from 'database/library/favouriteRepository';
import { createUserDatabases } from 'database/userDatabases';
import { deleteDraft, writeDraft } from 'database/walk/draftRepository';
import { systemClock } from 'services/clock/clock';
import { USER_ID } from 'test/factories';
import {
  buildGridGeometry,
  buildOfflineMap,
  MAPPED_LOOP,
} from 'test/offlineMaps';
import { createSqlJsDriver } from 'test/sqlJsDriver';
import type { Route, WalkOptions } from 'types/domain';
import { createOfflineMaps } from './offlineMaps';

const DAY_MS = 24 * 60 * 60_000;
const OTHER_ROUTE = {
  ...MAPPED_LOOP,
  id: 'other',
  actualKm: 3,
  geometry: buildGridGeometry('0,0 3000,0'),
};

let controller: AbortController;

beforeEach(() => {
  jest.useFakeTimers();
  controller = new AbortController();
});

afterEach(() => {
  controller.abort();
  jest.useRealTimers();
});

async function openMaps(driver = createSqlJsDriver()) {
  const database = await createUserDatabases(driver).openDatabase(USER_ID);
  const options = {
    clock: systemClock,
    database,
    signal: controller.signal,
    fetchMap: jest.fn().mockResolvedValue(buildOfflineMap()),
    getDefaultOptions: jest.fn((): WalkOptions => ({ stepFree: false })),
    isOnline: jest.fn(() => true),
    onChange: jest.fn(),
  };
  const maps = createOfflineMaps(options);
  return {
    ...options,
    ...maps,
    async update(durationMs = 10_000) {
      void maps.requestUpdate();
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    getStoredMaps: () => options.onChange.mock.lastCall[0],
    addFavourite: (id: string, route: Route = MAPPED_LOOP) =>
      insertFavourite(database, { id, route, name: id, nowMs: 1 }, null),
    addWalk: (route: Route = MAPPED_LOOP) =>
      writeDraft(database, {
        id: 'walk',
        route,
        headBack: null,
        checkpointJson: '{}',
        points: [],
        notes: [],
      }),
  };
}

function buildFailure(code: ApiFailure['code']): ApiFailure {
  return { code, status: null };
}

describe('downloads', () => {
  it('serve a favourite and its walk with one map', async () => {
    const maps = await openMaps();
    await maps.addFavourite('loop');
    await maps.addWalk();
    await maps.update();
    expect(maps.fetchMap).toHaveBeenCalledTimes(1);
    expect(maps.getStoredMaps().favouriteIds).toEqual(['loop']);
  });

  it('begin with the walk’s map', async () => {
    const maps = await openMaps();
    await maps.addFavourite('loop');
    await maps.addWalk(OTHER_ROUTE);
    await maps.update();
    expect(maps.fetchMap.mock.calls[0][0].geometry).toEqual(
      OTHER_ROUTE.geometry,
    );
  });

  it('cover the favourites of app version 1.0', async () => {
    const driver = createSqlJsDriver();
    const connection = await driver.openFile(`wend-${USER_ID}.db`);
    await connection.execAsync(
      readFileSync(
        require.resolve('test/fixtures/version1/database.sql'),
        'utf8',
      ),
    );
    const maps = await openMaps(driver);
    await maps.update();
    expect(maps.getStoredMaps().favouriteIds).toHaveLength(3);
  });

  it('number at most 30 a minute', async () => {
    const maps = await openMaps();
    for (let index = 1; index <= 40; index += 1) {
      const geometry = buildGridGeometry(`0,0 ${index}00,0`);
      const id = String(index);
      await maps.addFavourite(id, { ...MAPPED_LOOP, id, geometry });
    }
    await maps.update(59_000);
    expect(maps.fetchMap).toHaveBeenCalledTimes(30);
  });

  it('do not start offline', async () => {
    const maps = await openMaps();
    maps.isOnline.mockReturnValue(false);
    await maps.addFavourite('loop');
    await maps.update();
    expect(maps.fetchMap).not.toHaveBeenCalled();
  });

  it('send the route’s own options', async () => {
    const maps = await openMaps();
    const options = { stepFree: true };
    await maps.addFavourite('loop', { ...MAPPED_LOOP, options });
    await maps.update();
    expect(maps.fetchMap.mock.calls).toMatchObject([[{ options }]]);
  });

  it('repeat for a route without options when the user’s options change', async () => {
    const maps = await openMaps();
    await maps.addFavourite('loop');
    await maps.update();
    maps.getDefaultOptions.mockReturnValue({ stepFree: true });
    await maps.update();
    expect(maps.fetchMap.mock.lastCall[0].options).toEqual({ stepFree: true });
  });
});

describe('a failed download', () => {
  it.each(['no_connection', 'rate_limited'] as const)(
    'is retried after %s',
    async (code) => {
      const maps = await openMaps();
      maps.fetchMap.mockRejectedValueOnce(buildFailure(code));
      await maps.addFavourite('loop');
      await maps.update();
      expect(maps.getStoredMaps().favouriteIds).toEqual(['loop']);
    },
  );

  it('outside coverage is retried once a week', async () => {
    const maps = await openMaps();
    maps.fetchMap.mockRejectedValue(buildFailure('outside_coverage'));
    await maps.addFavourite('loop');
    for (let day = 0; day < 10; day += 1) await maps.update(DAY_MS);
    expect(maps.fetchMap).toHaveBeenCalledTimes(2);
  });

  it('keeps the map that it was to replace', async () => {
    const maps = await openMaps();
    await maps.addFavourite('loop');
    await maps.update();
    maps.getDefaultOptions.mockReturnValue({ stepFree: true });
    maps.fetchMap.mockRejectedValue(buildFailure('internal_error'));
    await maps.update();
    expect(maps.getStoredMaps().favouriteIds).toEqual(['loop']);
    expect(await maps.loadMap(MAPPED_LOOP)).not.toBeNull();
  });

  it('does not block the other routes', async () => {
    const maps = await openMaps();
    maps.fetchMap.mockRejectedValueOnce(buildFailure('internal_error'));
    await maps.addFavourite('loop');
    await maps.addFavourite('other', OTHER_ROUTE);
    await maps.update();
    expect(maps.getStoredMaps().favouriteIds).toEqual(['other']);
  });
});

describe('a stored map', () => {
  async function storeFavouriteMap() {
    const maps = await openMaps();
    await maps.addFavourite('loop');
    await maps.update();
    return maps;
  }

  it('is deleted with its favourite', async () => {
    const maps = await storeFavouriteMap();
    await markFavouriteDeleted(maps.database, 'loop', 2);
    await maps.update();
    expect(maps.getStoredMaps().keys).toEqual([]);
  });

  it('outlasts its favourite during a walk', async () => {
    const maps = await storeFavouriteMap();
    await maps.addWalk();
    await markFavouriteDeleted(maps.database, 'loop', 2);
    await maps.update();
    expect(await maps.loadMap(MAPPED_LOOP)).not.toBeNull();
  });

  it('is deleted with its walk', async () => {
    const maps = await openMaps();
    await maps.addWalk();
    await maps.update();
    await deleteDraft(maps.database, 'walk');
    await maps.update();
    expect(maps.getStoredMaps().keys).toEqual([]);
  });

  it('is replaced with its favourite’s route', async () => {
    const maps = await storeFavouriteMap();
    const route = { ...OTHER_ROUTE, id: MAPPED_LOOP.id };
    await updateFavouriteRoute(maps.database, { id: 'loop', route, nowMs: 2 });
    await maps.update();
    expect(await maps.loadMap(MAPPED_LOOP)).toBeNull();
    expect(await maps.loadMap(route)).not.toBeNull();
  });

  it('serves the reversed route', async () => {
    const maps = await storeFavouriteMap();
    const geometry = [...MAPPED_LOOP.geometry].reverse();
    expect(await maps.loadMap({ geometry })).not.toBeNull();
  });

  it.each([
    ['truncated JSON', 'substr(map_json, 1, 200)'],
    ['a missing column', `json_remove(map_json, '$.ways.endNodes')`],
    ['an index out of range', `json_set(map_json, '$.nextWaysToEnd[0]', 99)`],
  ])('with %s is dropped and downloaded again', async (_, expression) => {
    const maps = await storeFavouriteMap();
    await maps.database.runStatement(
      `UPDATE offline_maps SET map_json = ${expression}`,
    );
    expect(await maps.loadMap(MAPPED_LOOP)).toBeNull();
    await jest.advanceTimersByTimeAsync(1000);
    expect(await maps.loadMap(MAPPED_LOOP)).not.toBeNull();
  });
});
