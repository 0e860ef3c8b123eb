import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openTab, tapButton } from './support/librarySteps';
import { confirmDialog } from './support/settingsSteps';
import { startRecording, walkStraight } from './support/walkSteps';

function expectSignInScreen(page: Page) {
  return expect(
    page.getByRole('button', { name: 'Send me a code' }),
  ).toBeVisible();
}

function readUserId(page: Page) {
  return page.evaluate(() => wendDev.store.getState().session.user!.id);
}

function expectNoStoredTrace(page: Page, userId: string) {
  return expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(userId);
}

async function deleteAccount(page: Page) {
  await openTab(page, 'Settings');
  await tapButton(page, 'Delete account');
  await page.getByRole('checkbox', { name: /can’t be undone/ }).click();
  await confirmDialog(page, 'Delete for good');
}

test('signing out clears the widget and lasts across a relaunch', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await openTab(page, 'Settings');
  await expect
    .poll(() => page.evaluate(() => wendDev.homeWidget.content))
    .not.toBeNull();

  await tapButton(page, 'Sign out');
  await confirmDialog(page, 'Sign out');

  await expectSignInScreen(page);
  expect(await page.evaluate(() => wendDev.homeWidget.content)).toBeNull();
  await app.launch();
  await expectSignInScreen(page);
});

test('a deleted account is gone from the phone and the server', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const userId = await readUserId(page);

  await deleteAccount(page);

  await expectSignInScreen(page);
  await expectNoStoredTrace(page, userId);
  await app.launchSignedIn();
  expect(await readUserId(page)).not.toBe(userId);
});

test('deleting the account erases it from another open phone', async ({
  app,
  page,
  secondApp,
}) => {
  await secondApp.launchSignedIn();
  await app.launchSignedIn();
  const userId = await readUserId(page);

  await deleteAccount(page);

  await expectSignInScreen(secondApp.page);
  await expectNoStoredTrace(secondApp.page, userId);
});

test('a deletion whose response was lost still erases the phone', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const userId = await readUserId(page);
  await page.route(`${app.apiUrl}/me`, async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
    await route.abort();
  });

  await deleteAccount(page);

  await expectSignInScreen(page);
  await expectNoStoredTrace(page, userId);
});

test('a setting reaches another phone', async ({ app, page, secondApp }) => {
  await app.launchSignedIn();
  await secondApp.launchSignedIn();
  await openTab(page, 'Settings');
  await openTab(secondApp.page, 'Settings');

  await page.getByRole('radio', { name: 'Miles' }).click();

  await expect(
    secondApp.page.getByRole('radio', { name: 'Miles' }),
  ).toBeChecked();
});

test('deleting the account during a walk stops the location updates', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  const userId = await readUserId(page);
  await startRecording(page);
  await walkStraight(app, 60);

  await deleteAccount(page);

  await expectSignInScreen(page);
  await expectNoStoredTrace(page, userId);
  await expect
    .poll(() => page.evaluate(() => wendDev.locationSimulator.isUpdating()))
    .toBe(false);
});

test('a walk that was open at sign-out is there at the next sign-in', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await startRecording(page);
  await walkStraight(app, 300);
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
  await expect(
    page.getByText('You have a walk that isn’t saved'),
  ).toBeVisible();
  await confirmDialog(page, 'Sign out anyway');
  await expectSignInScreen(page);

  await page.evaluate((email) => wendDev.signIn(email), app.email);

  await expect(page.getByText('Walk kept for you')).toBeVisible();
  await expect(page.getByLabel(/^Distance: 0\.4\d km/)).toBeVisible();
});
