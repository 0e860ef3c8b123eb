import { expect, test } from './support/fixtures';

test('signs in with a test login from the dev panel', async ({ app, page }) => {
  await app.launch();

  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: 'walker@example.com' }).click();

  await expect(page.getByText('walker@example.com (free)')).toBeVisible();
});
