import { expect, test } from '../support/fixtures';
import { createRemoteLibrary, getCard, openTab } from '../support/librarySteps';
import { holdNextRequest } from '../support/networkFaults';
import {
  FAVOURITE_NAME,
  getChoice,
  openHeadBack,
  syncOfflineFavourite,
} from '../support/offlineSteps';
import {
  followRoute,
  getButton,
  leaveRoute,
  standStill,
  startRecording,
  waitForUpdates,
  walkStraight,
} from '../support/walkSteps';

test('head back with a saved map', async ({ app, page, capture }) => {
  await syncOfflineFavourite(app);
  await capture('favourite-ready');
  await app.goOffline();
  await getCard(page, FAVOURITE_NAME).click();
  await app.expectLineOnMap('savedBasemap');
  await capture('preview-offline');

  await getButton(page, 'Start').click();
  await waitForUpdates(page);
  await followRoute(app, 900);
  await capture('navigation-offline');

  await openHeadBack(page);
  await capture('choosing-offline');
  await getChoice(page, /^Shortest way/).click();
  await getButton(page, 'Go').click();
  await expect(getButton(page, 'Change route')).toBeVisible();
  await followRoute(app, 120);
  await capture('following-offline');
});

test('return to route with a saved map', async ({ app, page, capture }) => {
  await syncOfflineFavourite(app);
  await app.goOffline();
  await getCard(page, FAVOURITE_NAME).click();
  await getButton(page, 'Start').click();
  await waitForUpdates(page);
  await followRoute(app, 600);
  await leaveRoute(app, 150, 60);
  await getButton(page, 'Return to route').click();
  await app.expectLineOnMap('returnPath');
  await capture('return-path-offline');
});

test('head back outside the saved map', async ({ app, page, capture }) => {
  await syncOfflineFavourite(app);
  await getCard(page, FAVOURITE_NAME).click();
  await getButton(page, 'Start').click();
  await waitForUpdates(page);
  await followRoute(app, 400);
  await page.evaluate(() => {
    const { route, status } = wendDev.store.getState().walk.active!;
    const walked = route!.geometry.slice(0, status.route!.pointIndex + 1);
    wendDev.locationSimulator.walker.followPath(walked.reverse(), 5);
  });
  await app.advanceClock(75_000);
  await capture('turned-around');

  await app.goOffline();
  await leaveRoute(app, 1200, 120);
  await openHeadBack(page);
  await capture('choosing-outside');
  await getButton(page, 'Go').click();
  await app.expectLineOnMap('directReturnPath');
  await capture('following-outside');
});

test('head back on a one-way walk', async ({ app, page, capture }) => {
  const library = await createRemoteLibrary(app);
  const route = await library.generateRoute(1, [], false);
  await library.saveFavourite(FAVOURITE_NAME, { route });
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await getCard(page, FAVOURITE_NAME).click();
  await getButton(page, 'Start').click();
  await waitForUpdates(page);
  await followRoute(app, 120);
  await openHeadBack(page);
  await capture('choosing-one-way');
});

test('head back at the start, and while searching', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn();
  await startRecording(page);
  await walkStraight(app, 60, { bearingDegrees: 250 });
  await walkStraight(app, 55, { bearingDegrees: 70 });
  await standStill(app, 5);
  await getButton(page, 'Head back').click();
  await expect(getChoice(page, /already there$/)).toBeVisible();
  await capture('already-there');

  await getButton(page, 'Go').click();
  await walkStraight(app, 200, { bearingDegrees: 250 });
  await standStill(app, 5);
  const releaseRequest = await holdNextRequest(page, '/routes/direct');
  await getButton(page, 'Head back').click();
  await expect(getChoice(page, /Finding the way…$/)).toBeVisible();
  await capture('searching');
  releaseRequest();
});

test('head back from a recording', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await startRecording(page);
  await walkStraight(app, 400, { bearingDegrees: 250 });
  await capture('recording');
  await openHeadBack(page);
  await capture('choosing-recording');
});
