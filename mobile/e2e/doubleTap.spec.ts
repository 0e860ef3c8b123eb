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
 * Taps `firstName`, then the position of `secondName` as soon as it is exposed.
 * The second tap runs inside the page, so its timing does not depend on the machine's speed.
 */
async function doubleTap(
  page: Page,
  firstName: string,
  secondName: string,
): Promise<void> {
  await getButton(page, firstName).click({ trial: true });
  await page.evaluate((label) => {
    new MutationObserver((_records, observer) => {
      const button = document.querySelector(`[aria-label="${label}"]`);
      const dialog = document.querySelector('[aria-modal]');
      const isBehindDialog = dialog && !dialog.contains(button);
      if (!button?.checkVisibility() || isBehindDialog) return;
      observer.disconnect();
      const { x, y, width, height } = button.getBoundingClientRect();
      document
        .elementFromPoint(x + width / 2, y + height / 2)!
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    }).observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
  }, secondName);
  await getButton(page, firstName).click();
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

  await doubleTap(page, 'Start', 'Finish');

  await expectWalkInProgress(page);
});

test('a double tap on the recorder’s Start does not press Stop', async ({
  page,
}) => {
  await openRecordingTab(page);

  await doubleTap(page, 'Start', 'Stop');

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
    await doubleTap(page, 'Stop', 'Save recording');

    await getButton(page, 'Discard').click();
    await expect(getButton(page, 'Discard walk')).toBeVisible();
  });

  test('a double tap on Save note does not reach the screen behind it', async ({
    page,
  }) => {
    await getButton(page, 'Add note').click();
    await page.getByRole('textbox', { name: 'Note' }).fill('Heron');

    await doubleTap(page, 'Save note', 'Settings');

    await expectWalkInProgress(page);
  });

  test('a double tap on Discard does not confirm it', async ({ page }) => {
    await getButton(page, 'Stop').click();

    await doubleTap(page, 'Discard', 'Discard walk');

    await getButton(page, 'Keep it').click();
    await expect(getButton(page, 'Save recording')).toBeEnabled();
  });
});
