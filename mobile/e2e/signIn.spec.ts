import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

async function requestCode(
  { page }: AppDriver,
  address: string,
): Promise<void> {
  await page.getByLabel('E-mail address', { exact: true }).fill(address);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

async function enterCode(
  { page }: AppDriver,
  getCode: () => Promise<string>,
): Promise<void> {
  const field = page.getByLabel('Six-digit code');
  await expect(field).toBeVisible();
  await field.fill(await getCode());
}

test('a new user goes from sign-in through onboarding to Home', async ({
  app,
  page,
}) => {
  await app.launch();

  await requestCode(app, ` ${app.email.toUpperCase()} `);
  await enterCode(app, () => app.readInboxCode());
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await page.getByRole('button', { name: 'Plan a walk' }).click();

  await expect(page.getByText('Current location')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Parks' })).toBeChecked();
});

test('a wrong code shows "Code incorrect"', async ({ app, page }) => {
  await app.launch();
  await requestCode(app, app.email);

  await enterCode(app, async () =>
    (await app.readInboxCode()) === '000000' ? '111111' : '000000',
  );

  await expect(page.getByText('Code incorrect')).toBeVisible();
});

test('requesting a code offline shows "No connection, try again"', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.goOffline();

  await requestCode(app, app.email);

  await expect(page.getByText('No connection, try again')).toBeVisible();
});

test('the native account signs in', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: /Continue with/ }).click();

  await expect(
    page.getByRole('heading', { name: 'Start from your door' }),
  ).toBeVisible();
});

test('a user who denies location sets the start by search', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({ skipsOnboarding: false, permission: 'denied' });

  await page.getByRole('button', { name: 'Set start point manually' }).click();
  await page.getByLabel('Place, street or address').fill('KAISANIEMEN puis');
  await page.getByRole('button', { name: /^Kaisaniemen puisto Park/ }).click();
  await page.getByRole('button', { name: 'Plan a walk' }).click();

  await expect(
    page.getByRole('button', { name: 'Start point: Kaisaniemen puisto' }),
  ).toBeVisible();
});
