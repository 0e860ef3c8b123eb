import { expect, type Page } from '@playwright/test';

import type { Route } from '../../src/types/domain';
import type { ChosenPlace } from '../../src/types/plan';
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
  start: ChosenPlace,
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

/** Adds the first result named `name` as a stop, or as the end. */
export async function addPlace(
  page: Page,
  name: string,
  role: 'stop' | 'end' = 'stop',
): Promise<void> {
  await page.getByRole('button', { name: 'Add a place' }).click();
  if (role === 'end')
    await page.getByRole('radio', { name: 'End there' }).click();
  await page.getByLabel('Place, street or address').fill(name);
  await page.getByRole('button', { name }).first().click();
}

/** A right click on the preview's map stands for a long press. */
export async function longPressMap(
  page: Page,
  position: { x: number; y: number },
): Promise<void> {
  await expect(page.getByTestId('map')).toHaveAttribute('aria-busy', 'false');
  await page.getByTestId('map').click({ button: 'right', position });
}

/** Turns on the walk options with the given labels. */
export async function chooseWalkOptions(
  page: Page,
  names: string[],
): Promise<void> {
  await page.getByRole('button', { name: 'Walk options' }).click();
  for (const name of names)
    await page.getByRole('dialog').getByLabel(name, { exact: true }).click();
  await page.getByRole('button', { name: 'Done' }).click();
}
