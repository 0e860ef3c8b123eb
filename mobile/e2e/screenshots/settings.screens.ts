import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openTab, tapButton } from '../support/librarySteps';
import { tapToGenerate } from '../support/planSteps';
import { subscribeFromSettings } from '../support/settingsSteps';

function scrollToHeading(page: Page, name: string) {
  return page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('Settings of a free account', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await openTab(page, 'Settings');
  await capture('free');

  await tapButton(page, /^Widget wallpaper/);
  await capture('wallpapers-free');
  await tapButton(page, 'Back');

  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await scrollToHeading(page, 'Routes');
  await capture('routes-and-walking');

  await tapButton(page, 'Delete account');
  await capture('delete-confirmation');
  await tapButton(page, 'Cancel');
  await capture('account');

  await app.setPermission('denied');
  await page.getByRole('switch', { name: 'Auto-record' }).click();
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await scrollToHeading(page, 'Walking');
  await capture('auto-record-without-location');
});

test('About, Privacy and Terms', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await openTab(page, 'Settings');
  await tapButton(page, /^About Wend/);
  await capture('about');

  await tapButton(page, 'Privacy');
  await scrollToHeading(page, 'Your subscription');
  await capture('privacy');
  await tapButton(page, 'Back');

  await tapButton(page, 'Terms');
  await capture('terms');
});

test('Settings of a subscriber', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await subscribeFromSettings(page);
  await tapButton(page, /^Widget wallpaper/);
  await page.getByRole('radio', { name: 'Dusk' }).click();
  await capture('wallpapers-subscriber');
  await tapButton(page, 'Back');
  await capture('subscriber');

  await tapButton(page, /^Wend Plus/);
  await capture('subscription-active');

  await page.evaluate(() => wendDev.billing.cancelRenewal());
  await expect(
    page.getByRole('button', { name: 'Renew in store' }),
  ).toBeVisible();
  await capture('subscription-cancelled');
  await tapButton(page, 'Back');
  await capture('cancelled');

  await tapButton(page, /^Wend Plus/);
  await page.evaluate(() => wendDev.billing.markPastDue());
  await expect(
    page.getByRole('button', { name: 'Update payment method' }),
  ).toBeVisible();
  await capture('subscription-past-due');
  await tapButton(page, 'Back');
  await capture('past-due');

  await tapButton(page, /^Wend Plus/);
  await page.evaluate(() => wendDev.billing.lapseSubscription());
  await expect(page.getByRole('button', { name: 'See plans' })).toBeVisible();
  await capture('subscription-ended');
});

test('Sign-out', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await tapToGenerate(page);
  await app.goOffline();
  await tapButton(page, 'Save to favourites');
  await tapButton(page, 'Back');
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(page.getByText('1 change isn’t backed up')).toBeVisible();
  await capture('sign-out-unsynced');

  await app.goOnline();
  await expect(page.getByText('1 change isn’t backed up')).toBeHidden();
  await capture('sign-out');
});
