import {
  act,
  fireEvent,
  screen,
  userEvent,
} from '@testing-library/react-native';

import { listFavouriteIdsByRoute } from 'database/library/favouriteRepository';
import {
  deleteFavourite,
  markRouteWalked,
  saveFavourite,
} from 'store/library/libraryThunks';
import { userUpdated } from 'store/session/sessionSlice';
import { openUserDatabase } from 'store/session/sessionThunks';
import {
  createSignedInStore,
  type SignInOptions,
  type TestApp,
} from 'test/createTestStore';
import { buildRoute, buildSubscriber, buildUser } from 'test/factories';
import { pullEmptyLibrary } from 'test/libraryServer';
import { renderWithApp } from 'test/renderWithApp';
import { setFontScale } from 'test/setFontScale';

async function renderFavourites(names: string[], options?: SignInOptions) {
  const app = await createSignedInStore(options);
  await pullEmptyLibrary(app);
  for (const name of names) {
    app.services.clock.nowMs += 1000;
    await app.store.dispatch(
      saveFavourite({ route: buildRoute({ id: name }), name }),
    );
  }
  await renderWithApp(app);
  await userEvent.press(await screen.findByRole('tab', { name: 'Favourites' }));
  return app;
}

async function renderAfterLapse() {
  const app = await renderFavourites(['First', 'Second', 'Third', 'Fourth'], {
    user: buildSubscriber(),
  });
  await act(async () => void app.store.dispatch(userUpdated(buildUser())));
}

function findCard(name: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name},`) });
}

async function tapButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function runCardAction(name: string, actionName: string) {
  fireEvent(await findCard(name), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

async function makeWritesFail({ store }: TestApp) {
  const database = await store.dispatch(openUserDatabase());
  await database.executeScript('PRAGMA query_only = ON');
}

it('shows the empty state', async () => {
  await renderFavourites([]);
  expect(
    await screen.findByText(
      'No favourites yet — generate a route and tap the star.',
    ),
  ).toBeOnTheScreen();
});

it('reads a card to a screen reader in the user’s units', async () => {
  await renderFavourites(['Lunch'], { preferences: { units: 'mi' } });
  expect(await findCard('Lunch')).toHaveAccessibleName(
    'Lunch, 1.2 mi · Not walked yet, Parks, Not backed up',
  );
});

it('renames a favourite through its screen-reader action', async () => {
  await renderFavourites(['Lunch']);
  await runCardAction('Lunch', 'Rename');
  fireEvent.changeText(screen.getByDisplayValue('Lunch'), ' Harbour  loop ');
  await tapButton('Save');
  expect(await findCard('Harbour loop')).toBeOnTheScreen();
});

it('keeps the typed name when the rename fails', async () => {
  await makeWritesFail(await renderFavourites(['Lunch']));
  await runCardAction('Lunch', 'Rename');
  fireEvent.changeText(screen.getByDisplayValue('Lunch'), 'Harbour');
  await tapButton('Save');
  await screen.findByText('Couldn’t save that. Please try again.');
  expect(screen.getByDisplayValue('Harbour')).toBeOnTheScreen();
});

it('deletes a favourite after a confirmation', async () => {
  await renderFavourites(['Lunch']);
  await runCardAction('Lunch', 'Delete');
  await tapButton('Delete');
  expect(await screen.findByText(/^No favourites yet/)).toBeOnTheScreen();
});

it('says when a deletion fails', async () => {
  await makeWritesFail(await renderFavourites(['Lunch']));
  await runCardAction('Lunch', 'Delete');
  await tapButton('Delete');
  expect(
    await screen.findByText('Couldn’t delete that. Please try again.'),
  ).toBeOnTheScreen();
});

it('lets the preview save a favourite again under its name after the star removed it', async () => {
  await renderFavourites(['Lunch']);
  await userEvent.press(await findCard('Lunch'));
  await tapButton('Remove from favourites');
  await tapButton('Save to favourites');
  await tapButton('Back');
  expect(await findCard('Lunch')).toBeOnTheScreen();
});

it('does not call a favourite new in its preview', async () => {
  await renderFavourites(['Lunch']);

  await userEvent.press(await findCard('Lunch'));

  expect(await screen.findByText('Distance')).toBeOnTheScreen();
  expect(screen.queryByText('New to you')).toBeNull();
});

it('gives the whole width of a card to its name in large text', async () => {
  setFontScale(2);

  await renderFavourites(['Lunch']);

  expect(await findCard('Lunch')).toHaveStyle({ flexDirection: 'column' });
});

describe('after a lapse', () => {
  it.each([
    ['Third', ['Rename', 'Delete']],
    ['Fourth', ['Delete']],
  ])('offers the %s favourite the actions %j', async (name, expected) => {
    await renderAfterLapse();
    const { accessibilityActions } = (await findCard(name)).props;
    expect(
      accessibilityActions.map((action: { label: string }) => action.label),
    ).toEqual(expected);
  });

  it('asks before the star removes a favourite', async () => {
    await renderAfterLapse();
    await userEvent.press(await findCard('Fourth'));
    await tapButton('Remove from favourites');
    expect(
      await screen.findByText(/won’t be able to save it again/),
    ).toBeOnTheScreen();
  });
});

it('says why a favourite cannot be renamed once it is deleted elsewhere', async () => {
  const { store } = await renderFavourites(['First']);
  await runCardAction('First', 'Rename');
  const database = await store.dispatch(openUserDatabase());
  const [id] = await listFavouriteIdsByRoute(database, 'First');

  await act(() => store.dispatch(deleteFavourite(id)));

  await screen.findByText(/deleted on another phone/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it.each(['Undo', 'Save to favourites'])(
  'restores an unstarred favourite with its name and last walk on %s',
  async (buttonName) => {
    const { store, services } = await renderFavourites(['First']);
    await act(() =>
      store.dispatch(markRouteWalked('First', services.clock.nowMs)),
    );
    await userEvent.press(await findCard('First'));
    await tapButton('Remove from favourites');

    await tapButton(buttonName);

    await screen.findByText('Back in favourites');
    await tapButton('Back');
    expect(await findCard('First')).toHaveAccessibleName(/Walked today/);
  },
);
