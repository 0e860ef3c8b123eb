import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { tapToGenerate } from './support/planSteps';
import {
  getButton,
  openRecordingTab,
  startRecording,
  walkStraight,
} from './support/walkSteps';

/**
 * Taps `firstName`, then `secondName` as soon as it is exposed, `offset` points from the first tap.
 * Both taps are events with fixed timestamps, so the result does not depend on the machine's speed.
 */
async function tapInSuccession(
  page: Page,
  firstName: string,
  secondName: string,
  offset = 0,
): Promise<void> {
  const startMs = await page.evaluate(() => performance.now());
  const taps = [
    { name: firstName, timeMs: startMs, clientX: 0 },
    { name: secondName, timeMs: startMs + 150, clientX: offset },
  ];
  for (const tap of taps) {
    const control = page.getByLabel(tap.name, { exact: true });
    const visibleControl = control.filter({ visible: true }).last();
    await visibleControl.click({ trial: true });
    await visibleControl.evaluate((element, { timeMs, clientX }) => {
      const event = new MouseEvent('click', { bubbles: true, clientX });
      Object.defineProperty(event, 'timeStamp', { value: timeMs });
      element.dispatchEvent(event);
    }, tap);
  }
}

async function expectWalkInProgress(page: Page): Promise<void> {
  await getButton(page, 'Pause').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
}

test.beforeEach(({ app }) => app.launchSignedIn());

test('a double tap on a route’s Start does not press Finish', async ({
  page,
}) => {
  await tapToGenerate(page);

  await tapInSuccession(page, 'Start', 'Finish');

  await expectWalkInProgress(page);
});

test('a double tap on the recorder’s Start does not press Stop', async ({
  page,
}) => {
  await openRecordingTab(page);

  await tapInSuccession(page, 'Start', 'Stop');

  await expectWalkInProgress(page);
});

test.describe('during a recording', () => {
  test.beforeEach(async ({ app, page }) => {
    await startRecording(page);
    await walkStraight(app, 60);
  });

  test('a double tap on Stop does not press Save recording', async ({
    page,
  }) => {
    await tapInSuccession(page, 'Stop', 'Save recording');

    await getButton(page, 'Discard').click();
    await expect(getButton(page, 'Discard walk')).toBeVisible();
  });

  test('a double tap on Pause leaves the walk paused', async ({ page }) => {
    await tapInSuccession(page, 'Pause', 'Resume');

    await getButton(page, 'Resume').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
  });

  test('a double tap on Save note does not reach the screen behind it', async ({
    page,
  }) => {
    await getButton(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Heron');

    await tapInSuccession(page, 'Save note', 'Settings');

    await expectWalkInProgress(page);
  });

  test('a double tap on Discard does not confirm it', async ({ page }) => {
    await getButton(page, 'Stop').click();

    await tapInSuccession(page, 'Discard', 'Discard walk');

    await getButton(page, 'Keep it').click();
    await expect(getButton(page, 'Save recording')).toBeEnabled();
  });

  test('an immediate tap at another position acts', async ({ page }) => {
    await getButton(page, 'Stop').click();

    await tapInSuccession(page, 'Discard', 'Discard walk', 100);

    await expect(getButton(page, 'Start')).toBeVisible();
  });
});
