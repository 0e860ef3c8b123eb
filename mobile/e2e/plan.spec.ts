import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  dragSliderTo,
  setManualStart,
  tapToGenerate,
} from './support/planSteps';

async function chooseParkWalk(page: Page): Promise<void> {
  await dragSliderTo(page, 1.5);
  await dragSliderTo(page, 3);
  await expect(page.getByTestId('requested-distance')).toHaveText('3.0');
  await page.getByRole('checkbox', { name: 'Parks' }).click();
}

test('acceptance 1: 3 km with parks gives a route of 2.7 to 3.3 km past a park', async ({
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

test('acceptance 2: five regenerations have different signatures', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await chooseParkWalk(page);
  const signatures = new Set([(await tapToGenerate(page)).signature]);

  for (let count = 0; count < 5; count += 1) {
    signatures.add((await tapToGenerate(page, 'Regenerate')).signature);
  }

  expect(signatures.size).toBe(6);
});

test('acceptance 10: the app turns dark with the device, without a restart', async ({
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
