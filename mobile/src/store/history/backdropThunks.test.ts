import {
  FIRST_PAGE_KEY,
  listFavouritePage,
} from 'database/library/listQueries';
import {
  deleteFavourite,
  deleteRecording,
  renameFavourite,
  replaceFavouriteRoute,
  saveFavourite,
  saveRecording,
} from 'store/library/libraryThunks';
import { connectivityChanged } from 'store/lifecycle';
import { openUserDatabase } from 'store/session/sessionThunks';
import { createSignedInStore } from 'test/createTestStore';
import { buildRoute } from 'test/factories';
import { buildRecording } from 'test/libraryFactories';
import { convertToLatLon } from 'utils/geo';
import { packLine } from 'utils/packedLine';
import { loadThumbnailBackdrop } from './backdropThunks';

const WALK = { type: 'recording', id: 'walk-1' } as const;

/** The server answers with one street, along the saved walk. */
async function createApp() {
  const { store, services } = await createSignedInStore();
  const recording = buildRecording();
  const parts = [packLine(recording.points.map(convertToLatLon))];
  const handler = jest.fn(() => ({
    data: { shapes: [{ kind: 'street', parts }] },
  }));
  services.server.setHandler('POST /routes/backdrop', handler);
  await store.dispatch(saveRecording(recording));
  const database = await store.dispatch(openUserDatabase());
  return {
    dispatch: store.dispatch,
    handler,
    listBackdrops: () => database.selectRows('SELECT id FROM backdrops'),
    listFavourites: () => listFavouritePage(database, FIRST_PAGE_KEY),
  };
}

async function createAppWithFavourite() {
  const app = await createApp();
  await app.dispatch(saveFavourite({ route: buildRoute(), name: 'Loop' }));
  const [{ id }] = await app.listFavourites();
  await app.dispatch(loadThumbnailBackdrop({ type: 'favourite', id }));
  return { ...app, id };
}

it('aligns the backdrop with the outline', async () => {
  const { dispatch } = await createApp();
  const [{ path }] = (await dispatch(loadThumbnailBackdrop(WALK)))!;
  expect(path.match(/[\d.]+/g)!.map((value) => Math.round(+value))).toEqual([
    0, 100, 0, 0, 100, 0,
  ]);
});

it('fetches a backdrop once', async () => {
  const { dispatch, handler } = await createApp();
  await dispatch(loadThumbnailBackdrop(WALK));
  await dispatch(loadThumbnailBackdrop(WALK));
  expect(handler).toHaveBeenCalledTimes(1);
});

it('has no backdrop offline', async () => {
  const { dispatch } = await createApp();
  dispatch(connectivityChanged({ isOnline: false }));
  expect(await dispatch(loadThumbnailBackdrop(WALK))).toBeNull();
});

it('deletes a backdrop with its walk', async () => {
  const { dispatch, listBackdrops } = await createApp();
  await dispatch(loadThumbnailBackdrop(WALK));
  await dispatch(deleteRecording(WALK.id));
  expect(await listBackdrops()).toEqual([]);
});

it('deletes a backdrop with its favourite', async () => {
  const { dispatch, id, listBackdrops } = await createAppWithFavourite();
  await dispatch(deleteFavourite(id));
  expect(await listBackdrops()).toEqual([]);
});

it('lists a favourite with its backdrop after a rename', async () => {
  const { dispatch, id, listFavourites } = await createAppWithFavourite();
  await dispatch(renameFavourite(id, 'Other'));
  expect(await listFavourites()).toMatchObject([
    { backdrop: [{ layer: 'street' }] },
  ]);
});

it('deletes the backdrop of a replaced route', async () => {
  const { dispatch, id, listBackdrops } = await createAppWithFavourite();
  const geometry = buildRecording().points.map(convertToLatLon);
  await dispatch(replaceFavouriteRoute(id, buildRoute({ geometry })));
  expect(await listBackdrops()).toEqual([]);
});
