import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  createRemoteLibrary,
  getCard,
  openTab,
  submitText,
  tapButton,
} from './support/librarySteps';
import { tapToGenerate } from './support/planSteps';

test('a favourite opens and navigates after an offline relaunch', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const route = await tapToGenerate(page);
  await tapButton(page, 'Save to favourites');
  await expect(
    page.getByRole('button', { name: 'Remove from favourites' }),
  ).toBeVisible();

  await app.goOffline();
  await app.launch();
  await openTab(page, 'Favourites');
  await getCard(page, route.name).click();
  await expect(page.getByRole('heading', { name: route.name })).toBeVisible();
  await app.expectLineOnMap('planned');

  await tapButton(page, 'Start');
  await expect(page.getByRole('button', { name: 'Finish' })).toBeVisible();
  await page.evaluate(
    (geometry) => wendDev.locationSimulator.walker.followPath(geometry, 5),
    route.geometry,
  );
  await app.advanceClock(6 * 60_000);
  await app.expectLineOnMap('planned');
  await app.expectLineOnMap('trace');

  await tapButton(page, 'Finish');
  await tapButton(page, 'Save recording');
  await openTab(page, 'Favourites');
  await expect(getCard(page, route.name)).toContainText('Walked today');
});

test('a free user’s fourth favourite opens the Paywall, and three remain', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  for (const buttonName of ['Generate', 'Regenerate', 'Regenerate']) {
    await tapToGenerate(page, buttonName);
    await tapButton(page, 'Save to favourites');
    await expect(
      page.getByRole('button', { name: 'Remove from favourites' }),
    ).toBeVisible();
  }
  await tapToGenerate(page, 'Regenerate');
  await tapButton(page, 'Save to favourites');
  await expect(
    page.getByRole('button', { name: 'Restore purchase' }),
  ).toBeVisible();

  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
  await openTab(page, 'Favourites');
  await expect(page.getByText('3 routes, backed up')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(
    3,
  );
});

test('a swipe reveals Rename, which renames the favourite', async ({
  app,
  page,
}) => {
  await (await createRemoteLibrary(app)).saveFavourite('Lunch break');
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  const { x, y, width, height } = (await getCard(
    page,
    'Lunch break',
  ).boundingBox())!;
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await tapButton(page, 'Rename');
  await submitText(page, '  Töölö   公園 ');
  await expect(getCard(page, 'Töölö 公園')).toBeVisible();
});

test('a renamed favourite exports as GPX under its name', async ({
  app,
  page,
}) => {
  await (await createRemoteLibrary(app)).saveFavourite('Fish & chips');
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await getCard(page, 'Fish & chips').click();
  await tapButton(page, 'Export as GPX');

  expect(await page.evaluate(() => wendDev.sharing.sharedFiles)).toMatchObject([
    {
      fileName: 'Wend-Fish-chips.gpx',
      content: expect.stringContaining('<name>Fish &amp; chips</name>'),
    },
  ]);
});

test('a recorded walk becomes a favourite that the server accepts', async ({
  app,
  page,
}) => {
  const remote = await createRemoteLibrary(app);
  await remote.saveRecording(
    await remote.generateRoute(),
    Date.parse('2026-03-01T09:00'),
  );
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await getCard(page, 'Sunday morning walk').click();
  await tapButton(page, 'Save to favourites');
  await tapButton(page, 'Back');

  await openTab(page, 'Favourites');
  await expect(page.getByText('1 route, backed up')).toBeVisible();
});

test('deleting a walk returns to the list', async ({ app, page }) => {
  const remote = await createRemoteLibrary(app);
  await remote.saveRecording(
    await remote.generateRoute(),
    Date.parse('2026-03-01T09:00'),
  );
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await getCard(page, 'Sunday morning walk').click();
  await tapButton(page, 'Delete walk');
  await confirmDeletion(page);

  await expect(page.getByText('No walks recorded.')).toBeVisible();
});

test('scrolling reaches favourites beyond the first page', async ({
  app,
  page,
}) => {
  const remote = await createRemoteLibrary(app);
  await remote.setPeriodEnd(Date.now() + 3_600_000);
  const route = await remote.generateRoute();
  for (let index = 10; index < 75; index += 1)
    await remote.saveFavourite(`Route ${index}`, { route });
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await getCard(page, 'Route 74').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getCard(page, 'Route 10')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
