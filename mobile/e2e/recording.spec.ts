import type { RecordingDetail } from '../src/types/domain';
import { splitIntoSegments } from '../src/utils/traceSegments';
import { expect, test } from './support/fixtures';
import { openTab } from './support/librarySteps';
import {
  addNote,
  armAutoMode,
  getButton,
  getVisibleText,
  moveTrimSlider,
  openRecordingTab,
  standStill,
  startRecording,
  waitForUpdates,
  walkStraight,
} from './support/walkSteps';

test.beforeEach(({ app }) => app.launchSignedIn());

test('armed Auto mode records after 30 s at 4 km/h, with a live activity', async ({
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

test('a manual recording is listed with its note', async ({ app, page }) => {
  await startRecording(page);
  await walkStraight(app, 300);
  await addNote(page, 'Bench by pond');
  await getButton(page, 'Stop').click();
  await getButton(page, 'Save recording').click();

  await page.getByRole('button', { name: / · 0\.4 km/ }).click();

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

test('a paused walk reaches another phone as 1.0 km in two segments', async ({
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
    secondApp.page.getByRole('button', { name: / · 1\.0 km/ }),
  ).toBeVisible();
  const { points }: RecordingDetail = await (await download).json();
  expect(splitIntoSegments(points)).toHaveLength(2);
});

test('a walk trimmed at both ends is saved as the part between them', async ({
  app,
  page,
}) => {
  await startRecording(page);
  await walkStraight(app, 720);
  await getButton(page, 'Stop').click();

  await getButton(page, 'Trim').click();
  await moveTrimSlider(page, 'start', 0.3);
  await moveTrimSlider(page, 'end', 0.7);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save recording').click();

  await expect(page.getByRole('button', { name: / · 0\.4 km/ })).toBeVisible();
});

test('offline, a walk becomes a favourite route from its summary', async ({
  app,
  page,
}) => {
  await startRecording(page);
  await walkStraight(app, 300);
  await getButton(page, 'Stop').click();
  await app.goOffline();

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
