import { expect, test } from '../support/fixtures';
import { tapToGenerate } from '../support/planSteps';
import {
  addNote,
  armAutoMode,
  followRoute,
  getButton,
  leaveRoute,
  moveTrimSlider,
  openRecordingTab,
  setSignal,
  standStill,
  startNavigation,
  startRecording,
  startStraightRoute,
  walkStraight,
} from '../support/walkSteps';

test('navigation', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await setSignal(page, 'none');
  await startNavigation(page);
  await capture('navigation-waiting');

  await setSignal(page, 'good');
  await followRoute(app, 700);
  await capture('navigation');

  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Bench by pond');
  await capture('navigation-note');
  await getButton(page, 'Save note').click();
  await capture('navigation-note-added');

  await getButton(page, 'Pause').click();
  await capture('navigation-paused');
  await getButton(page, 'Resume').click();

  await app.setPermission('whileUsing');
  await capture('navigation-background-warning');
  await app.setPermission('always');

  await followRoute(app, 700, 4.4);
  await followRoute(app, 900, 5.4);
  await capture('navigation-arrived');

  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Save recording')).toBeVisible();
  await app.expectLineOnMap('trace');
  await capture('summary');

  await getButton(page, 'Discard').click();
  await capture('summary-discard');

  await app.launch();
  await expect(page.getByText('Walk recovered')).toBeVisible();
  await capture('summary-recovered');

  await getButton(page, 'Back').click();
  await capture('bar-unsaved');

  await page.getByRole('button', { name: /Review/ }).click();
  await getButton(page, 'Save recording').click();
  await expect(page.getByText('Walk saved')).toBeVisible();
  await capture('summary-saved');
});

test('navigation off route', async ({ app, page, capture }) => {
  await page.route('**/routes/offline-map', (request) => request.abort());
  await app.launchSignedIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Miles' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await startNavigation(page);
  await followRoute(app, 900);
  await app.getMap().dragTo(app.getMap(), {
    sourcePosition: { x: 200, y: 300 },
    targetPosition: { x: 240, y: 340 },
  });
  await capture('navigation-miles-panned');

  await getButton(page, 'Recentre the map').click();
  await leaveRoute(app, 70, 20);
  await capture('navigation-off-route');

  await getButton(page, 'Return to route').click();
  await app.expectLineOnMap('returnPath');
  await capture('navigation-return-path');

  await app.setPermission('whileUsing');
  await capture('navigation-return-path-warning');
  await getButton(page, 'Dismiss').click();

  await app.goOffline();
  await getButton(page, 'Return to route').click();
  await capture('navigation-return-direct');

  await followRoute(app, 900);
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Save recording')).toBeVisible();
  await capture('summary-miles');
});

test('location unavailable', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await tapToGenerate(page);
  await app.setPermission('denied');
  await getButton(page, 'Start').click();
  await capture('navigation-denied');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openRecordingTab(page);
  await capture('recording-denied');

  await app.setPermission('approximate');
  await capture('recording-approximate');
});

test('manual recording', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await openRecordingTab(page);
  await capture('recording-idle');

  await startRecording(page);
  await standStill(app, 20);
  await getButton(page, 'Stop').click();
  await capture('summary-no-movement');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Discard walk').click();

  await startRecording(page);
  await walkStraight(app, 240, { bearingDegrees: 87 });
  await addNote(page, 'Bench by pond');
  await walkStraight(app, 50, { bearingDegrees: 357 });
  await capture('recording');

  await app.setPermission('whileUsing');
  await capture('recording-background-warning');
  await app.setPermission('always');

  await setSignal(page, 'weak');
  await app.advanceClock(30_000);
  await capture('recording-weak-signal');

  await setSignal(page, 'good');
  await getButton(page, 'Pause').click();
  await capture('recording-paused');

  await page.getByRole('tab', { name: 'Home' }).click();
  await capture('bar-in-progress');

  await tapToGenerate(page);
  await getButton(page, 'Start').click();
  await capture('replace-walk');
});

test('turning back and riding', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await startStraightRoute(page);
  await followRoute(app, 300);
  await walkStraight(app, 70, { bearingDegrees: 180 });
  await capture('navigation-wrong-way');

  await walkStraight(app, 60, { bearingDegrees: 90 });
  await walkStraight(app, 300);
  await capture('navigation-rejoin-skips');

  await walkStraight(app, 60, { speedKmh: 35 });
  await capture('navigation-riding');
});

test('rides, gaps and trimming', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await startRecording(page);
  await standStill(app, 5);
  await addNote(page, 'Front door');
  await walkStraight(app, 400, { bearingDegrees: 90 });
  await getButton(page, 'Pause').click();
  await walkStraight(app, 100, { bearingDegrees: 150 });
  await getButton(page, 'Resume').click();
  await walkStraight(app, 300, { bearingDegrees: 90 });
  await walkStraight(app, 90, { speedKmh: 30, bearingDegrees: 180 });
  await capture('recording-riding');

  await walkStraight(app, 240, { bearingDegrees: 270 });
  await setSignal(page, 'none');
  await app.advanceClock(11 * 60_000);
  await setSignal(page, 'good');
  await app.advanceClock(120_000);
  await getButton(page, 'Stop').click();
  await app.expectLineOnMap('trace');
  await capture('summary-left-out');

  await getButton(page, 'Save as favourite route').click();
  await capture('favourite-line');
  await getButton(page, 'Back').click();

  await getButton(page, 'Trim').click();
  await moveTrimSlider(page, 'start', 0.15);
  await moveTrimSlider(page, 'end', 0.6);
  await capture('trim');
  await getButton(page, 'Done').click();
  await capture('summary-trimmed');
});

test('a short walk and a sign-out', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await startRecording(page);
  await walkStraight(app, 25);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Sign out/ })
    .click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.evaluate((email) => wendDev.signIn(email), app.email);
  await expect(page.getByText('Walk kept for you')).toBeVisible();
  await capture('summary-signed-out');
});

test('auto recording', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await armAutoMode(page);
  await capture('recording-armed');

  await walkStraight(app, 400);
  await standStill(app, 200);
  await capture('recording-auto-paused');

  await standStill(app, 1260);
  await capture('summary-timeout');
});
