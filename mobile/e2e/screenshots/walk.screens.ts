import type { Page } from '@playwright/test';

import type { SimulatedSignal } from '../../dev/location/locationSimulator';
import { expect, test } from '../support/fixtures';
import { tapToGenerate } from '../support/planSteps';
import {
  addNote,
  armAutoMode,
  followRoute,
  getButton,
  leaveRoute,
  openRecordingTab,
  standStill,
  startNavigation,
  startRecording,
  walkStraight,
} from '../support/walkSteps';

async function setSignal(page: Page, signal: SimulatedSignal): Promise<void> {
  await page.evaluate(
    (value) => wendDev.locationSimulator.setSignal(value),
    signal,
  );
}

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
