import { expect, type Locator, type Page } from '@playwright/test';

import type { SimulatedSignal } from '../../dev/location/locationSimulator';
import type { Route } from '../../src/types/domain';
import type { AppDriver } from './AppDriver';
import { dragSliderTo, tapToGenerate } from './planSteps';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Reads the number of the metric whose label matches `label`. */
export async function readMetric(page: Page, label: string): Promise<number> {
  const metric = page
    .getByLabel(new RegExp(`^${label}: `))
    .filter({ visible: true });
  return parseFloat((await metric.getAttribute('aria-label'))!.split(': ')[1]);
}

export async function openRecordingTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Record a walk' }).click();
}

/** Waits for the location updates, so that the simulator covers all of the time skipped next. */
export async function waitForUpdates(page: Page): Promise<void> {
  await page.waitForFunction(() => wendDev.locationSimulator.isUpdating());
}

export async function startRecording(page: Page): Promise<void> {
  await openRecordingTab(page);
  await getButton(page, 'Start').click();
  await waitForUpdates(page);
}

export async function armAutoMode(page: Page): Promise<void> {
  await openRecordingTab(page);
  await page.getByRole('radio', { name: 'Auto' }).click();
  await waitForUpdates(page);
}

/** Generates a route from Home and starts it. */
export async function startNavigation(
  page: Page,
  distanceKm = 3,
): Promise<Route> {
  await dragSliderTo(page, distanceKm);
  const route = await tapToGenerate(page);
  await getButton(page, 'Start').click();
  await waitForUpdates(page);
  return route;
}

/** A straight line, so that 60 m to its side is 60 m from all of it. */
export async function startStraightRoute(page: Page): Promise<void> {
  await page.route('**/routes/generate', async (request) => {
    const response = await request.fetch();
    const route = await response.json();
    const [lat, lon] = route.geometry[0];
    const geometry = [
      [lat, lon],
      [lat + 0.008, lon],
    ];
    await request.fulfill({
      response,
      json: {
        ...route,
        geometry,
        loop: false,
        instructions: [],
        waypoints: [],
      },
    });
  });
  await startNavigation(page);
}

export async function followRoute(
  app: AppDriver,
  seconds: number,
  speedKmh = 5,
): Promise<void> {
  await app.page.evaluate((speed) => {
    const { geometry } = wendDev.store.getState().walk.active!.route!;
    wendDev.locationSimulator.walker.followPath(geometry, speed);
  }, speedKmh);
  await app.advanceClock(seconds * 1000);
}

export async function walkStraight(
  app: AppDriver,
  seconds: number,
  { speedKmh = 5, bearingDegrees = 0 } = {},
): Promise<void> {
  await app.page.evaluate(
    ([speed, bearing]) =>
      wendDev.locationSimulator.walker.walkStraight(speed, bearing),
    [speedKmh, bearingDegrees],
  );
  await app.advanceClock(seconds * 1000);
}

export async function leaveRoute(
  app: AppDriver,
  distanceM: number,
  seconds: number,
): Promise<void> {
  await app.page.evaluate(
    (distance) => wendDev.locationSimulator.walker.leavePath(distance),
    distanceM,
  );
  await app.advanceClock(seconds * 1000);
}

export async function standStill(
  app: AppDriver,
  seconds: number,
): Promise<void> {
  await app.page.evaluate(() => wendDev.locationSimulator.walker.standStill());
  await app.advanceClock(seconds * 1000);
}

export async function setSignal(
  page: Page,
  signal: SimulatedSignal,
): Promise<void> {
  await page.evaluate(
    (value) => wendDev.locationSimulator.setSignal(value),
    signal,
  );
}

/** Taps a slider of the Trim screen at `fraction` of its track. */
export async function moveTrimSlider(
  page: Page,
  side: 'start' | 'end',
  fraction: number,
): Promise<void> {
  const slider = page.getByTestId(`trim-${side}-slider`);
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

export async function addNote(page: Page, text: string): Promise<void> {
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await getButton(page, 'Save note').click();
  await expect(getButton(page, 'Save note')).toBeHidden();
}
