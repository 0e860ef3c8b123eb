import { expect, test } from './support/fixtures';

test('restores the map background when the connection returns after an offline launch', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await app.goOffline();
  await app.launch();
  await expect(page.getByText('No map background')).toBeVisible();

  await app.goOnline();

  await expect(page.getByText('No map background')).toBeHidden();
});
