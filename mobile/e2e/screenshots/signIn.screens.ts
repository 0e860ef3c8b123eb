import { expect, test } from '../support/fixtures';
import { holdNextRequest, rejectNextRequest } from '../support/networkFaults';

test('e-mail entry', async ({ app, page, capture }) => {
  const field = page.getByLabel('E-mail address', { exact: true });
  const sendButton = page.getByRole('button', { name: 'Send me a code' });
  await app.launch();
  await capture('email');

  await field.fill('aino@example');
  await sendButton.click();
  await capture('invalid-address');

  await field.fill(app.email);
  await app.goOffline();
  await sendButton.click();
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await capture('no-connection');

  await app.goOnline();
  await holdNextRequest(page, '/auth/code');
  await sendButton.click();
  await capture('sending');
});

test('code entry', async ({ app, page, capture }) => {
  const field = page.getByLabel('Six-digit code');
  await app.launch();
  await page.getByLabel('E-mail address', { exact: true }).fill(app.email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(field).toBeVisible();
  await capture('resend-countdown');

  await field.fill('417');
  await capture('code');

  for (const failure of [
    'code_incorrect',
    'code_expired',
    'too_many_attempts',
  ] as const) {
    await rejectNextRequest(page, '/auth/verify', failure);
    await field.clear();
    await field.fill('417205');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(failure.replaceAll('_', '-'));
  }
});

test('onboarding', async ({ app, page, capture }) => {
  await app.launchSignedIn({ skipsOnboarding: false });
  await capture('onboarding-location');

  await app.setPermission('denied');
  await capture('onboarding-denied');

  await app.setPermission('whileUsing');
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await page.getByRole('checkbox', { name: 'Water' }).click();
  await capture('onboarding-preferences');
});
