import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/librarySteps';
import { dragSliderTo } from '../support/planSteps';
import {
  buyMonthlyPlan,
  confirmDialog,
  subscribeFromSettings,
} from '../support/settingsSteps';

test('Paywall, from the offer to the purchase', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn();
  await dragSliderTo(page, 12);
  await expect(page.getByRole('radio', { name: /^Annual/ })).toBeVisible();
  await capture('offer');

  await tapButton(page, 'Restore purchase');
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await capture('nothing-to-restore');

  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ purchase: 'fail' }),
  );
  await tapButton(page, /^Subscribe/);
  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
  await capture('failed');

  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ purchase: 'succeed' }),
  );
  await buyMonthlyPlan(page);
  await capture('purchased');
});

test('Paywall, while the store or the server does not answer', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn();
  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ getPlans: 'fail' }),
  );
  await tapButton(page, /Up to 30 km/);
  await expect(page.getByText('Plans unavailable')).toBeVisible();
  await capture('plans-unavailable');

  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ getPlans: 'hang' }),
  );
  await tapButton(page, 'Try again');
  await capture('loading');

  await tapButton(page, 'Close');
  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ getPlans: 'succeed', purchase: 'hang' }),
  );
  await tapButton(page, /Up to 30 km/);
  await tapButton(page, /^Subscribe/);
  await capture('purchasing');

  await tapButton(page, 'Close');
  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ purchase: 'succeed' }),
  );
  await page.route('**/me/subscription', (route) => route.abort());
  await tapButton(page, /Up to 30 km/);
  await tapButton(page, /^Subscribe/);
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await capture('unconfirmed');
});

test('Paywall, with a deferred purchase', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await page.evaluate(() =>
    wendDev.billing.setBehaviours({ purchase: 'defer' }),
  );
  await tapButton(page, /Up to 30 km/);
  await tapButton(page, /^Subscribe/);
  await expect(page.getByText('Waiting for your store')).toBeVisible();
  await capture('deferred');
});

test('Paywall, on the store account of another user', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn();
  await subscribeFromSettings(page);
  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
  await app.launchSignedIn({ email: `second-${app.email}` });
  await tapButton(page, /Up to 30 km/);
  await tapButton(page, /^Subscribe/);
  await expect(page.getByText(/already has Wend Plus/)).toBeVisible();
  await capture('store-account-in-use');
});
