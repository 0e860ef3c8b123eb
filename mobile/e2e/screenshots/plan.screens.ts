import { expect, test } from '../support/fixtures';
import { openTab } from '../support/librarySteps';
import { holdNextRequest, rejectNextRequest } from '../support/networkFaults';
import {
  addPlace,
  chooseWalkOptions,
  dragSliderTo,
  longPressMap,
  setManualStart,
} from '../support/planSteps';

const GENERATE_PATH = '/routes/generate';

test('home', async ({ app, page, capture }) => {
  const generateButton = page.getByRole('button', { name: 'Generate' });
  await app.launchSignedIn({ clockHour: 12 });
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await page.evaluate(() => wendDev.compass.setHeading(320));
  await capture('home');

  await dragSliderTo(page, 12);
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('home-locked-distance');

  await rejectNextRequest(page, GENERATE_PATH, 'region_too_small');
  await generateButton.click();
  await capture('home-no-fit');

  await setManualStart(page, { name: 'Lisbon', lat: 38.71, lon: -9.14 });
  await generateButton.click();
  await capture('home-outside-coverage');

  await page.getByRole('button', { name: 'Helsinki' }).click();
  await capture('home-manual-start');

  await app.goOffline();
  await generateButton.click();
  await capture('home-offline');

  await app.goOnline();
  await holdNextRequest(page, GENERATE_PATH);
  await generateButton.click();
  await capture('home-generating');
});

test('home without a position', async ({ app, page, capture }) => {
  await app.launchSignedIn({ permission: 'denied' });
  await capture('home-no-start');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await capture('home-location-denied');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.evaluate(() => {
    wendDev.locationSimulator.getCurrentFix = () =>
      new Promise(() => undefined);
  });
  await app.setPermission('always');
  await capture('home-locating');
});

test('start search', async ({ app, page, capture }) => {
  const field = page.getByLabel('Place, street or address');
  await app.launchSignedIn();
  await page.getByRole('button', { name: 'Start point' }).click();
  await capture('search-empty');

  const releaseRequest = await holdNextRequest(page, '/geocode');
  await field.fill('kai');
  await capture('search-loading');

  releaseRequest();
  await field.fill('kaisa');
  await expect(page.getByText('Kaisaniemen puisto').first()).toBeVisible();
  await capture('search-results');

  await field.fill('New York');
  await expect(page.getByText('There is no map of')).toBeVisible();
  await capture('search-uncovered-city');

  await field.fill('Llanfairpwllgwyngyll');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await capture('search-no-results');

  await app.goOffline();
  await field.fill('espl');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await capture('search-offline');
});

test('walk options', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 12 });
  await page.getByRole('button', { name: 'Walk options' }).click();
  await capture('options');
});

test('home by time after dark', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 1 });
  await page.getByRole('button', { name: 'Plan by time' }).click();
  await chooseWalkOptions(page, ['No steps']);
  await capture('home-by-time');

  await chooseWalkOptions(page, ['Firm ground', 'Flatter']);
  await rejectNextRequest(page, GENERATE_PATH, 'no_step_free_route');
  await page.getByRole('button', { name: 'Generate' }).click();
  await capture('home-no-step-free-route');

  await page.getByRole('button', { name: 'Walk options' }).click();
  await capture('options-after-dark');
});

test('stops and end', async ({ app, page, capture }) => {
  const generateButton = page.getByRole('button', { name: 'Generate' });
  await app.launchSignedIn({ clockHour: 12 });
  await longPressMap(page, { x: 130, y: 200 });
  await capture('stops-dropped-pin');

  await page.getByRole('button', { name: 'End here' }).click();
  await addPlace(page, 'Senaatintori');
  await addPlace(page, 'Kaisaniemen puisto');
  await capture('stops');

  await page.getByRole('button', { name: 'Stop 1' }).click();
  await capture('stops-menu');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Add a place' }).click();
  await capture('stops-search');
  await page.getByRole('button', { name: 'Back' }).click();

  await dragSliderTo(page, 1);
  await generateButton.click();
  await expect(page.getByText('need a longer walk')).toBeVisible();
  await capture('stops-too-short');

  await rejectNextRequest(page, GENERATE_PATH, 'end_unreachable');
  await generateButton.click();
  await capture('stops-unreachable');
});

test('home with a route that arrived on another tab', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn({ clockHour: 12 });
  await page.evaluate(() => wendDev.compass.setHeading(320));
  const releaseRequest = await holdNextRequest(page, GENERATE_PATH);
  await page.getByRole('button', { name: 'Generate' }).click();
  await openTab(page, 'Settings');
  releaseRequest();
  await expect(page.getByText('Your walk is ready')).toBeAttached();
  await openTab(page, 'Home');
  await capture('home-route-ready');
});

test('the limits of stops', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 12 });
  for (const name of ['Senaatintori', 'Kaisaniemen puisto', 'Esplanadi']) {
    await addPlace(page, name);
  }
  await page.getByRole('button', { name: 'Add a place' }).click();
  await capture('stops-limit');

  await page.getByLabel('Place, street or address').fill('Ateneum');
  await page.getByRole('button', { name: 'Ateneum' }).first().click();
  await rejectNextRequest(page, GENERATE_PATH, 'distance_too_short', {
    minimumKm: 41,
  });
  await page.getByRole('button', { name: 'Generate' }).click();
  await capture('stops-too-far');
});

test('home in miles', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 12 });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await openTab(page, 'Home');
  await capture('home-miles');
});
