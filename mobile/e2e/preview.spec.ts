import { expect, test } from './support/fixtures';
import { createRemoteLibrary, getCard, openTab } from './support/librarySteps';
import { tapToGenerate } from './support/planSteps';
import {
  buildHills,
  dragProfileTo,
  modifyNextRoute,
} from './support/previewSteps';
import {
  followRoute,
  getButton,
  getVisibleText,
  waitForUpdates,
} from './support/walkSteps';

test('a drag on the profile moves a marker along the line', async ({
  app,
  page,
}) => {
  const cursor = page.getByRole('img', { name: 'Position on the profile' });
  await app.launchSignedIn();
  await modifyNextRoute(page, buildHills);
  await tapToGenerate(page);
  await dragProfileTo(page, 0.3);
  const firstBox = await cursor.boundingBox();

  await dragProfileTo(page, 0.7);

  await expect.poll(() => cursor.boundingBox()).not.toEqual(firstBox);
});

test('a tap on a marker selects its row in the list', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await tapToGenerate(page);

  await page.getByTestId('map').getByRole('button', { name: /^1\. / }).click();

  await expect(
    page.getByTestId('waypoints-park').getByRole('button', { name: /^1\. / }),
  ).toHaveAttribute('aria-selected', 'true');
});

test('a loop that is saved reversed reaches the server reversed', async ({
  app,
  page,
}) => {
  const remote = await createRemoteLibrary(app);
  await app.launchSignedIn();
  await modifyNextRoute(page, () => ({ isReversible: true }));
  const route = await tapToGenerate(page);

  await page.getByRole('button', { name: 'Reverse direction' }).click();
  await page.getByRole('button', { name: 'Save to favourites' }).click();

  await expect
    .poll(async () => (await remote.listFavourites())[0]?.route)
    .toMatchObject({
      geometry: route.geometry.toReversed(),
      instructions: route.reverseInstructions,
    });
});

test('a favourite that is walked reversed keeps its offline map and is dated', async ({
  app,
  page,
}) => {
  const remote = await createRemoteLibrary(app);
  const route = await remote.generateRoute(3);
  await remote.saveFavourite('Lunch break', { route });
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  const card = getCard(page, 'Lunch break');
  await expect(card).toContainText('Ready offline');
  await app.goOffline();
  await card.click();

  await getButton(page, 'Reverse direction').click();
  await expect(getVisibleText(page, 'Ready offline')).toBeVisible();
  await getButton(page, 'Start').click();
  await waitForUpdates(page);

  expect(
    await page.evaluate(
      () => wendDev.store.getState().walk.active?.route?.geometry,
    ),
  ).toEqual(route.geometry.toReversed());
  await followRoute(app, 6 * 60);
  await app.expectLineOnMap('savedBasemap');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Save recording').click();
  await openTab(page, 'Favourites');
  await expect(card).toContainText('Walked today');
  await expect(card).toContainText('Ready offline');
});
