import { expect, type Page } from '@playwright/test';

import type { ManualStart } from '../../src/store/plan/planSlice';
import type { Route } from '../../src/types/domain';
import { convertToTrackFraction } from '../../src/utils/distanceScale';

export async function dragSliderTo(
  page: Page,
  distanceKm: number,
): Promise<void> {
  const slider = page.getByTestId('distance-slider');
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(
    x + width * convertToTrackFraction(distanceKm),
    y + height / 2,
    { steps: 4 },
  );
  await page.mouse.up();
}

/** Taps Generate or Regenerate, and returns the route once Route Preview shows it. */
export async function tapToGenerate(
  page: Page,
  buttonName = 'Generate',
): Promise<Route> {
  const responsePromise = page.waitForResponse(
    (response) =>
      response.url().endsWith('/routes/generate') &&
      response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const response = await responsePromise;
  expect(response.status(), await response.text()).toBeLessThan(300);
  const route: Route = await response.json();
  await expect(
    page.getByRole('heading', { name: route.name, exact: true }),
  ).toBeVisible();
  return route;
}

export async function setManualStart(
  page: Page,
  start: ManualStart,
): Promise<void> {
  await page.evaluate(
    (manualStart) =>
      wendDev.store.dispatch({
        type: 'plan/planOptionsChanged',
        payload: { manualStart },
      }),
    start,
  );
}
