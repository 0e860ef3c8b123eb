import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  followRoute,
  getButton,
  openRecordingTab,
  standStill,
  startNavigation,
} from '../support/walkSteps';

const STEP_SECONDS = 10;
const MAX_STEP_COUNT = 200;

async function walkUntilText(app: AppDriver, text: RegExp): Promise<void> {
  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    await followRoute(app, STEP_SECONDS);
    if (await app.page.getByText(text).first().isVisible()) return;
  }
  throw new Error(`The banner never showed ${text}`);
}

function setCompass({ page }: AppDriver, degrees: number): Promise<void> {
  return page.evaluate((value) => wendDev.compass.setHeading(value), degrees);
}

test('directions', async ({ app, page, capture }) => {
  await page.route('**/routes/generate', async (request) => {
    const response = await request.fetch();
    const route = await response.json();
    const startIndex = Math.round(route.geometry.length / 3);
    const slope = { type: 'steep', startIndex, endIndex: startIndex + 1 };
    await request.fulfill({
      response,
      json: { ...route, warnings: [{ ...slope, distanceM: 20 }] },
    });
  });
  await app.launchSignedIn();
  await startNavigation(page);
  await followRoute(app, 200);
  await walkUntilText(app, /^Then /);
  await capture('directions-following-turn');

  await walkUntilText(app, /^Take care/);
  await standStill(app, 10);
  await setCompass(app, 135);
  await getButton(page, 'Turn the map to my direction').click();
  await expect(page.getByTestId('heading-cone').last()).toBeVisible();
  await capture('directions-hazard-direction-up');
});

test('compass without a route', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await setCompass(app, 60);
  await openRecordingTab(page);
  await expect(page.getByTestId('heading-cone').last()).toBeVisible();
  await capture('recording-compass');
});
