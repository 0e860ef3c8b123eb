import { expect, test } from './support/fixtures';
import { createRemoteLibrary } from './support/librarySteps';
import { tapToGenerate } from './support/planSteps';
import {
  buildHills,
  dragProfileTo,
  modifyNextRoute,
} from './support/previewSteps';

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
