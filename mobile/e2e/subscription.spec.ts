import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import {
  createRemoteLibrary,
  getCard,
  openTab,
  tapButton,
} from './support/librarySteps';
import { dragSliderTo, tapToGenerate } from './support/planSteps';
import {
  buyMonthlyPlan,
  confirmDialog,
  subscribeFromSettings,
} from './support/settingsSteps';

function expectDistance(page: Page, distance: string) {
  return expect(page.getByRole('slider', { name: 'Distance' })).toHaveAttribute(
    'aria-valuetext',
    distance,
  );
}

function expectTier(page: Page, tier: string) {
  return expect
    .poll(() =>
      page.evaluate(() => wendDev.store.getState().session.user?.tier),
    )
    .toBe(tier);
}

function expectWidgetWallpaper(page: Page, wallpaperId: string) {
  return expect
    .poll(() => page.evaluate(() => wendDev.homeWidget.content?.wallpaperId))
    .toBe(wallpaperId);
}

async function pickWallpaper(page: Page, name: string) {
  await tapButton(page, /^Widget wallpaper/);
  await page.getByRole('radio', { name }).click();
}

test('dragging past 5 km opens the Paywall and the slider stays at 5', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();

  await dragSliderTo(page, 12);

  await expect(page.getByText(/km routes need Wend Plus/)).toBeVisible();
  await tapButton(page, 'Close');
  await expectDistance(page, '5.0 km');
});

test('buying monthly makes a subscriber and unlocks 30 km', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await tapButton(page, /Up to 30 km/);

  await buyMonthlyPlan(page);

  await expectTier(page, 'subscriber');
  await tapButton(page, 'Continue');
  await dragSliderTo(page, 30);
  await expectDistance(page, '30.0 km');
});

test('the widget shows the premium wallpaper that a subscriber picks', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await subscribeFromSettings(page);

  await pickWallpaper(page, 'Summit');

  await expect(page.getByRole('radio', { name: 'Summit' })).toBeChecked();
  await expectWidgetWallpaper(page, 'summit');
  await app.launch();
  await expectWidgetWallpaper(page, 'summit');
});

test('a purchase resumes the distance that opened the Paywall', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await dragSliderTo(page, 30);

  await buyMonthlyPlan(page);
  await tapButton(page, 'Continue');

  await expectDistance(page, '30.0 km');
});

test('a purchase saves the favourite that opened the Paywall', async ({
  app,
  page,
}) => {
  const library = await createRemoteLibrary(app);
  for (const name of ['First', 'Second', 'Third'])
    await library.saveFavourite(name);
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await expect(getCard(page, 'Third')).toBeVisible();
  await openTab(page, 'Home');
  await tapToGenerate(page);
  await tapButton(page, 'Save to favourites');

  await buyMonthlyPlan(page);
  await tapButton(page, 'Continue');

  await expect(
    page.getByRole('button', { name: 'Remove from favourites' }),
  ).toBeVisible();
});

test('a lapse reaches another open phone and reverts its wallpaper', async ({
  app,
  page,
  secondApp,
}) => {
  await app.launchSignedIn();
  await subscribeFromSettings(page);
  await pickWallpaper(page, 'Dusk');
  await secondApp.launchSignedIn();
  await openTab(secondApp.page, 'Settings');
  await expectWidgetWallpaper(secondApp.page, 'dusk');

  await page.evaluate(() => wendDev.billing.lapseSubscription());

  await expect(
    secondApp.page.getByRole('button', { name: /^Free plan, Plus ended on/ }),
  ).toBeVisible();
  await expectWidgetWallpaper(secondApp.page, 'meadow');
  await expectWidgetWallpaper(page, 'meadow');
});

test('a purchase whose confirmation was lost is recovered after a relaunch', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await page.route('**/me/subscription', (route) => route.abort());
  await tapButton(page, /Up to 30 km/);
  await tapButton(page, /^Subscribe/);
  await expect(page.getByText('Your purchase is safe')).toBeVisible();
  await page.goto('about:blank');
  await page.unroute('**/me/subscription');

  await app.launch();

  await expectTier(page, 'subscriber');
});

test.describe('a second account on one store account', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchSignedIn();
    await subscribeFromSettings(page);
    await tapButton(page, 'Sign out');
    await confirmDialog(page, 'Sign out');
    await expect(
      page.getByRole('button', { name: 'Send me a code' }),
    ).toBeVisible();
    await app.launchSignedIn({ email: `second-${app.email}` });
    await tapButton(page, /Up to 30 km/);
  });

  test('cannot restore the purchase of the first', async ({ page }) => {
    await tapButton(page, 'Restore purchase');

    await expect(
      page.getByText('This purchase belongs to another Wend account'),
    ).toBeVisible();
    await expectTier(page, 'free');
  });

  test('can subscribe only after the purchase of the first has ended', async ({
    page,
  }) => {
    await tapButton(page, /^Subscribe/);
    await expect(
      page.getByText('This store account already has Wend Plus'),
    ).toBeVisible();

    await page.evaluate(() => wendDev.billing.lapseSubscription());
    await buyMonthlyPlan(page);

    await expectTier(page, 'subscriber');
  });
});
