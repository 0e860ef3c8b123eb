import { expect, test } from './support/fixtures';
import { getCard, openTab } from './support/librarySteps';
import {
  FAVOURITE_NAME,
  followReturnPath,
  getChoice,
  openHeadBack,
  syncOfflineFavourite,
} from './support/offlineSteps';
import {
  followRoute,
  getButton,
  getVisibleText,
  leaveRoute,
  waitForUpdates,
} from './support/walkSteps';

test('a favourite is walked, left and cut short offline, across relaunches', async ({
  app,
  page,
}) => {
  await syncOfflineFavourite(app);
  await app.goOffline();
  await app.launch();

  await test.step('the favourite draws over its streets', async () => {
    await openTab(page, 'Favourites');
    await getCard(page, FAVOURITE_NAME).click();
    await app.expectLineOnMap('savedBasemap');
    await expect(getVisibleText(page, 'Offline · saved map')).toBeVisible();
  });

  await test.step('Return to route follows paths', async () => {
    await getButton(page, 'Start').click();
    await waitForUpdates(page);
    await followRoute(app, 600);
    await leaveRoute(app, 120, 60);
    await getButton(page, 'Return to route').click();
    await app.expectLineOnMap('returnPath');
    await app.expectLineOnMap('savedBasemap');
    await followReturnPath(app);
    await expect(getButton(page, 'Return to route')).toBeHidden();
  });

  await test.step('Head back survives a relaunch', async () => {
    await openHeadBack(page);
    await getChoice(page, /^Shortest way to the start/).click();
    await getButton(page, 'Go').click();
    await expect(getButton(page, 'Change route')).toBeVisible();
    await app.launch();
    await page.getByRole('button', { name: /^Heading back/ }).click();
    await waitForUpdates(page);
  });

  await test.step('it leads to the arrival and a saved recording', async () => {
    await followRoute(app, 20 * 60);
    await expect(getVisibleText(page, 'You’ve arrived')).toBeVisible();
    await getButton(page, 'Finish').click();
    await getButton(page, 'Save recording').click();
    await expect(page.getByText('Walk saved')).toBeVisible();
  });
});
