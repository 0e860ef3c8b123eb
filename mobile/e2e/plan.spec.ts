import type { Page } from '@playwright/test';

import { computeDistanceM, convertToCoordinate } from '../src/utils/geo';
import { expect, test } from './support/fixtures';
import {
  addPlace,
  chooseWalkOptions,
  dragSliderTo,
  longPressMap,
  setManualStart,
  tapToGenerate,
} from './support/planSteps';

async function chooseParkWalk(page: Page): Promise<void> {
  await dragSliderTo(page, 1.5);
  await dragSliderTo(page, 3);
  await expect(page.getByTestId('requested-distance')).toHaveText('3.0');
  await page.getByRole('checkbox', { name: 'Parks' }).click();
}

test('3 km with parks gives a route of 2.7 to 3.3 km past a park', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await chooseParkWalk(page);

  await tapToGenerate(page);

  const shownKm = parseFloat(
    await page.getByTestId('route-distance').innerText(),
  );
  expect(shownKm).toBeGreaterThanOrEqual(2.7);
  expect(shownKm).toBeLessThanOrEqual(3.3);
  await expect(page.getByTestId('waypoints-park')).toBeVisible();
  await app.expectLineOnMap('planned');
});

test('five regenerations have different signatures', async ({ app, page }) => {
  await app.launchSignedIn();
  await chooseParkWalk(page);
  const signatures = new Set([(await tapToGenerate(page)).signature]);

  for (let count = 0; count < 5; count += 1) {
    signatures.add((await tapToGenerate(page, 'Regenerate')).signature);
  }

  expect(signatures.size).toBe(6);
});

test('the app turns dark with the device, without a restart', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const tabBar = page.getByRole('tablist');
  await expect(tabBar).toHaveCSS('background-color', 'rgb(255, 255, 255)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(tabBar).toHaveCSS('background-color', 'rgb(26, 34, 30)');
});

test('after an offline launch, Generate points to the favourites', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await app.goOffline();
  await app.launch();

  await page.getByRole('button', { name: 'Generate' }).click();

  await expect(
    page.getByText('Generation needs internet; open a favourite instead'),
  ).toBeVisible();
});

test("the distance is Home's only slider for a screen reader", async ({
  app,
  page,
}) => {
  await app.launchSignedIn();

  await expect(page.getByRole('slider')).toHaveAccessibleName('Distance');
});

test('outside every region, a covered area can be the start', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await setManualStart(page, { name: 'Lisbon', lat: 38.71, lon: -9.14 });
  await page.getByRole('button', { name: 'Generate' }).click();
  await expect(
    page.getByText('Wend has no walking map here yet'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Helsinki' }).click();

  expect((await tapToGenerate(page)).start.lat).toBeCloseTo(60.17, 1);
});

test('40 minutes gives a walk of about 40 minutes', async ({ app, page }) => {
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'Plan by time' }).click();
  await expect(page.getByTestId('requested-distance')).toHaveText('40');

  const route = await tapToGenerate(page);

  expect(Math.abs(route.estMinutes - 40)).toBeLessThanOrEqual(4);
});

test('"No steps" outlasts a relaunch and gives a route without steps', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await chooseWalkOptions(page, ['No steps']);
  await app.launch();

  const route = await tapToGenerate(page);

  expect(route.options?.stepFree).toBe(true);
  expect(route.sections?.map(({ wayKind }) => wayKind)).not.toContain('steps');
});

test('after dark, Home names lit streets and the route keeps to them', async ({
  app,
  page,
}) => {
  // The sun is over 6 degrees below Helsinki's horizon at this hour, also in June.
  await app.launchSignedIn({ clockHour: 1 });
  await expect(
    page.getByRole('button', { name: 'Walk options: Lit streets' }),
  ).toBeVisible();

  const route = await tapToGenerate(page);

  const unlitM = route
    .sections!.filter(({ isLit }) => isLit === false)
    .reduce((sum, { distanceM }) => sum + distanceM, 0);
  expect(new Date(route.departureTime!).getHours()).toBe(1);
  expect(unlitM / (route.actualKm * 1000)).toBeLessThan(0.1);
});

test('a walk passes a stop from search and finishes at an end from the map', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await longPressMap(page, { x: 130, y: 280 });
  await page.getByRole('button', { name: 'End here' }).click();
  await addPlace(page, 'Senaatintori');

  const { geometry, stops, end } = await tapToGenerate(page);

  const points = geometry.map(convertToCoordinate);
  const stopDistancesM = points.map((point) =>
    computeDistanceM(point, stops![0]),
  );
  expect(Math.min(...stopDistancesM)).toBeLessThan(100);
  expect(computeDistanceM(points.at(-1)!, end!)).toBeLessThan(100);
});
