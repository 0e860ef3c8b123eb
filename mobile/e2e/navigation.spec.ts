import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { tapToGenerate } from './support/planSteps';
import {
  followRoute,
  getButton,
  getVisibleText,
  leaveRoute,
  readMetric,
  startNavigation,
  startRecording,
  startStraightRoute,
  walkStraight,
} from './support/walkSteps';

async function goOffRoute(app: AppDriver): Promise<void> {
  await followRoute(app, 120);
  await leaveRoute(app, 60, 20);
}

test.beforeEach(({ app }) => app.launchSignedIn());

test('60 m off the line for 20 s offers a path back', async ({ app, page }) => {
  await startStraightRoute(page);
  await goOffRoute(app);

  await getButton(page, 'Return to route').click();

  await app.expectLineOnMap('returnPath');
});

test('6 min at 5 km/h shows speed, distance and remaining time', async ({
  app,
  page,
}) => {
  const route = await startNavigation(page);
  const initialMinutes = await readMetric(page, 'Time left');

  await followRoute(app, 360);

  await expect.poll(() => readMetric(page, 'Speed')).toBeCloseTo(5, 0);
  expect(await readMetric(page, 'of .* km')).toBe(0.5);
  const minutes = await readMetric(page, 'Time left');
  expect(minutes).toBeLessThan(initialMinutes - 4);
  expect(Math.abs(minutes - (route.actualKm - 0.5) * 12)).toBeLessThan(3);
});

test('offline without a saved map, the way back is a labelled direct line', async ({
  app,
  page,
}) => {
  await page.route('**/routes/offline-map', (request) => request.abort());
  await startStraightRoute(page);
  await app.goOffline();
  await goOffRoute(app);

  await getButton(page, 'Return to route').click();

  await app.expectLineOnMap('directReturnPath');
  await expect(page.getByText('Straight line back, not a path')).toBeVisible();
});

test('a whole generated loop ends in a spoken arrival', async ({
  app,
  page,
}) => {
  const route = await startNavigation(page, 1);
  await followRoute(app, route.actualKm * 720 - 25);
  await followRoute(app, 15);
  await followRoute(app, 15);

  await expect(getVisibleText(page, 'You’ve arrived')).toBeVisible();
  expect(await page.evaluate(() => wendDev.speech.spokenTexts)).toContain(
    'You’ve arrived',
  );
});

test('Back keeps a walk, which is one tap away on another tab', async ({
  app,
  page,
}) => {
  await startNavigation(page);
  await followRoute(app, 360);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: /Following your route/ }).click();

  expect(await readMetric(page, 'of .* km')).toBe(0.5);
});

test('starting a route during a recording asks first, and saves that walk', async ({
  app,
  page,
}) => {
  await startRecording(page);
  await walkStraight(app, 120);
  await page.getByRole('tab', { name: 'Home' }).click();
  await tapToGenerate(page);
  await getButton(page, 'Start').click();

  await getButton(page, 'Save and start this route').click();

  await expect(getButton(page, 'Finish')).toBeVisible();
  expect(
    await page.evaluate(
      () => wendDev.store.getState().library.summary?.recordings.itemCount,
    ),
  ).toBe(1);
});

test('a favourite made from a walk gets directions', async ({ app, page }) => {
  await startNavigation(page);
  await followRoute(app, 900);
  await getButton(page, 'Finish').click();
  const matchedUpload = page.waitForResponse(
    (response) =>
      response.url().includes('/favourites/') &&
      response.request().postDataJSON()?.route.instructions.length > 0,
  );

  await getButton(page, 'Save as favourite route').click();

  const { route } = await (await matchedUpload).json();
  expect(Math.abs(route.actualKm - 1.25)).toBeLessThan(0.2);
  expect(route.instructions.length).toBeGreaterThan(2);
});
