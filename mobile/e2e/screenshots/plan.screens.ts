import { expect, test } from '../support/fixtures';
import { holdNextRequest, refuseNextRequest } from '../support/networkFaults';
import { dragSliderTo, setManualStart } from '../support/planSteps';

const GENERATE_PATH = '/routes/generate';

test('home', async ({ app, page, capture }) => {
  const generateButton = page.getByRole('button', { name: 'Generate' });
  await app.launchSignedIn();
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await capture('home');

  await dragSliderTo(page, 12);
  await page.getByRole('button', { name: 'Close' }).click();
  await capture('home-locked-distance');

  await refuseNextRequest(page, GENERATE_PATH, 'region_too_small');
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
  await capture('home-location-refused');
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

  await field.fill('Llanfairpwllgwyngyll');
  await expect(page.getByText('Nothing found')).toBeVisible();
  await capture('search-no-results');

  await app.goOffline();
  await field.fill('espl');
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await capture('search-offline');
});
