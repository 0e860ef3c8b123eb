import type { Page } from '@playwright/test';

import type { RecordingDetail } from '../src/types/domain';
import { splitIntoSegments } from '../src/utils/traceSegments';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openTab } from './support/librarySteps';
import { tapToGenerate } from './support/planSteps';
import {
  addNote,
  armAutoMode,
  followRoute,
  getButton,
  getVisibleText,
  leaveRoute,
  openRecordingTab,
  readMetric,
  standStill,
  startNavigation,
  startRecording,
  waitForUpdates,
  walkStraight,
} from './support/walkSteps';

/** A straight line, so that 60 m to its side is 60 m from all of it. */
async function startStraightRoute(page: Page): Promise<void> {
  await page.route('**/routes/generate', async (request) => {
    const response = await request.fetch();
    const route = await response.json();
    const [lat, lon] = route.geometry[0];
    const geometry = [
      [lat, lon],
      [lat + 0.008, lon],
    ];
    await request.fulfill({
      response,
      json: {
        ...route,
        geometry,
        loop: false,
        instructions: [],
        waypoints: [],
      },
    });
  });
  await startNavigation(page);
}

async function goOffRoute(app: AppDriver): Promise<void> {
  await followRoute(app, 120);
  await leaveRoute(app, 60, 20);
}

test.describe('with location allowed', () => {
  test.beforeEach(({ app }) => app.launchSignedIn());

  test('acceptance 6: armed Auto mode records after 30 s at 4 km/h, with a live activity', async ({
    app,
    page,
  }) => {
    await openRecordingTab(page);
    await page.getByRole('radio', { name: 'Auto' }).click();
    await expect(getVisibleText(page, 'Waiting for you to walk')).toBeVisible();
    await waitForUpdates(page);

    await walkStraight(app, 30, { speedKmh: 4 });

    await expect(getVisibleText(page, 'Recording')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => wendDev.liveActivity.content))
      .toMatchObject({
        title: 'Recording',
        subtitle: expect.stringMatching(/^00:\d\d · 0\.0\d km$/),
      });
  });

  test('acceptance 7: a manual recording is listed with its note', async ({
    app,
    page,
  }) => {
    await startRecording(page);
    await walkStraight(app, 300);
    await addNote(page, 'Bench by pond');
    await getButton(page, 'Stop').click();
    await getButton(page, 'Save recording').click();

    await page.getByRole('button', { name: /walk.*0\.4 km/ }).click();

    await expect(getButton(page, 'Edit note: Bench by pond')).toBeVisible();
  });

  test('a note typed while an Auto walk times out is in its summary', async ({
    app,
    page,
  }) => {
    await armAutoMode(page);
    await walkStraight(app, 60);
    await getButton(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Good coffee');

    await standStill(app, 25 * 60);
    await getButton(page, 'Save note').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getButton(page, 'Save recording')).toBeVisible();
    await expect(getVisibleText(page, 'Good coffee')).toBeVisible();
  });

  test('an Auto walk’s summary waits for an open dialog', async ({
    app,
    page,
  }) => {
    await armAutoMode(page);
    await walkStraight(app, 60);
    await openTab(page, 'Settings');
    await getButton(page, 'Sign out').click();

    await standStill(app, 25 * 60);

    await expect(getButton(page, 'Save recording')).toHaveCount(0);
    await getButton(page, 'Cancel').click();
    await expect(getButton(page, 'Save recording')).toBeVisible();
  });

  test('acceptance 8: 60 m off the line for 20 s offers a path back', async ({
    app,
    page,
  }) => {
    await startStraightRoute(page);
    await goOffRoute(app);

    await getButton(page, 'Return to route').click();

    await app.expectLineOnMap('returnPath');
  });

  test('acceptance 9: 6 min at 5 km/h shows speed, distance and remaining time', async ({
    app,
    page,
  }) => {
    const route = await startNavigation(page);
    const initialMinutes = await readMetric(page, 'Time left');

    await followRoute(app, 360);

    await expect.poll(() => readMetric(page, 'Speed')).toBeCloseTo(5, 0);
    expect(await readMetric(page, 'of .* km')).toBe(0.5);
    const minutes = await readMetric(page, 'Time left');
    expect(minutes).toBeLessThan(initialMinutes - 4);
    expect(Math.abs(minutes - (route.actualKm - 0.5) * 12)).toBeLessThan(3);
  });

  test('offline, the way back is a labelled direct line', async ({
    app,
    page,
  }) => {
    await startStraightRoute(page);
    await app.goOffline();
    await goOffRoute(app);

    await getButton(page, 'Return to route').click();

    await app.expectLineOnMap('directReturnPath');
    await expect(
      page.getByText('Straight line back, not a path'),
    ).toBeVisible();
  });

  test('a whole generated loop ends in a spoken arrival', async ({
    app,
    page,
  }) => {
    const route = await startNavigation(page, 1);
    await followRoute(app, route.actualKm * 720 - 25);
    await followRoute(app, 15);
    await followRoute(app, 15);

    await expect(getVisibleText(page, 'You’ve arrived')).toBeVisible();
    expect(await page.evaluate(() => wendDev.speech.spokenTexts)).toContain(
      'You’ve arrived',
    );
  });

  test('Back keeps a walk, which is one tap away on another tab', async ({
    app,
    page,
  }) => {
    await startNavigation(page);
    await followRoute(app, 360);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Settings' }).click();

    await page.getByRole('button', { name: /Following your route/ }).click();

    expect(await readMetric(page, 'of .* km')).toBe(0.5);
  });

  test('starting a route during a recording asks first, and saves that walk', async ({
    app,
    page,
  }) => {
    await startRecording(page);
    await walkStraight(app, 120);
    await page.getByRole('tab', { name: 'Home' }).click();
    await tapToGenerate(page);
    await getButton(page, 'Start').click();

    await getButton(page, 'Save and start this route').click();

    await expect(getButton(page, 'Finish')).toBeVisible();
    expect(
      await page.evaluate(
        () => wendDev.store.getState().library.summary?.recordings.itemCount,
      ),
    ).toBe(1);
  });

  test('a restart between Stop and Save reopens the summary', async ({
    app,
    page,
  }) => {
    await startRecording(page);
    await walkStraight(app, 120);
    await addNote(page, 'Heron');
    await getButton(page, 'Stop').click();
    await expect(getButton(page, 'Save recording')).toBeVisible();

    await app.launch();

    await expect(page.getByText('Walk recovered')).toBeVisible();
    await expect(getVisibleText(page, 'Heron')).toBeVisible();
  });

  test('T5: a paused walk reaches another phone as 1.0 km in two segments', async ({
    app,
    page,
    secondApp,
  }) => {
    await startRecording(page);
    await walkStraight(app, 360);
    await getButton(page, 'Pause').click();
    await walkStraight(app, 240, { speedKmh: 30 });
    await getButton(page, 'Resume').click();
    await walkStraight(app, 360);
    await getButton(page, 'Stop').click();
    await getButton(page, 'Save recording').click();

    const download = secondApp.page.waitForResponse(
      (response) =>
        /\/recordings\/[\w-]+$/.test(response.url()) &&
        response.request().method() === 'GET',
    );
    await secondApp.launchSignedIn();
    await openTab(secondApp.page, 'Recordings');

    await expect(
      secondApp.page.getByRole('button', { name: /walk.*1\.0 km/ }),
    ).toBeVisible();
    const { points }: RecordingDetail = await (await download).json();
    expect(splitIntoSegments(points)).toHaveLength(2);
  });

  test('a walk becomes a favourite route from its summary', async ({
    app,
    page,
  }) => {
    await startRecording(page);
    await walkStraight(app, 300);
    await getButton(page, 'Stop').click();

    await getButton(page, 'Save as favourite route').click();
    await getButton(page, 'Save recording').click();
    await page.getByRole('tab', { name: 'Favourites' }).click();

    await expect(
      page.getByRole('button', { name: /walk.*0\.4 km/ }),
    ).toBeVisible();
  });

  test('a double tap on Stop opens one summary, and Discard ends the walk', async ({
    app,
    page,
  }) => {
    await startRecording(page);
    await standStill(app, 10);
    await getButton(page, 'Stop').dblclick();
    await getButton(page, 'Discard').click();
    await getButton(page, 'Discard walk').click();

    await expect(getVisibleText(page, 'Ready to record')).toBeVisible();
  });
});

test('denied location disables Navigation until it is allowed in settings', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await tapToGenerate(page);
  await app.setPermission('denied');
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Finish')).toBeHidden();

  await app.setPermission('always');

  await expect(getButton(page, 'Finish')).toBeVisible();
});

test('denied location disables Recording', async ({ app, page }) => {
  await app.launchSignedIn({ permission: 'denied' });
  await openRecordingTab(page);

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test('Start asks again after "allow once" has expired', async ({
  app,
  page,
}) => {
  await app.launchSignedIn({ permission: 'undetermined' });

  await startRecording(page);

  await expect(
    page.getByText('Recording stops in the background'),
  ).toBeVisible();
});
