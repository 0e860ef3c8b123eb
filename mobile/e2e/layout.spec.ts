import type { Locator, Page } from '@playwright/test';

import { SMALL_PHONE } from './support/devices';
import { expect, test } from './support/fixtures';
import { tapButton } from './support/librarySteps';
import { tapToGenerate } from './support/planSteps';
import {
  addNote,
  followRoute,
  getButton,
  openRecordingTab,
  standStill,
  startNavigation,
  startRecording,
  walkStraight,
} from './support/walkSteps';

/** Less height than the sheet and the header need together, as with large text. */
const SHORT_VIEWPORT = { width: 360, height: 480 };

function getToast(page: Page): Locator {
  return page.getByRole('status');
}

/** The box around the text and the mute button. */
function getTurnBanner(page: Page): Locator {
  return page.getByRole('button', { name: /^Mute/ }).locator('..');
}

async function expectAbove(upper: Locator, lower: Locator): Promise<void> {
  await expect(async () => {
    const [upperBox, lowerBox] = await Promise.all([
      upper.boundingBox(),
      lower.boundingBox(),
    ]);
    expect(upperBox!.y + upperBox!.height).toBeLessThanOrEqual(lowerBox!.y);
  }).toPass({ intervals: [100], timeout: 10_000 });
}

/** Taps each button, and expects that it shares no column of the screen with the one before it. */
async function expectNoOverlapInSequence(
  page: Page,
  names: string[],
): Promise<void> {
  let previous = { left: 0, right: 0 };
  for (const name of names) {
    const button = getButton(page, name);
    await button.click({ trial: true });
    const { x, width } = (await button.boundingBox())!;
    expect(x >= previous.right || x + width <= previous.left, name).toBe(true);
    previous = { left: x, right: x + width };
    await button.click();
  }
}

test.use({ viewport: SMALL_PHONE.size });
test.beforeEach(({ app }) => app.launchSignedIn());

test.describe('a toast', () => {
  test('appears below the turn banner', async ({ app, page }) => {
    await startNavigation(page);
    await followRoute(app, 30);

    await addNote(page, 'Bench by pond');

    await expectAbove(getTurnBanner(page), getToast(page));
  });

  test('appears below the recording mode switch', async ({ app, page }) => {
    await startRecording(page);
    await walkStraight(app, 30);

    await addNote(page, 'Bench by pond');

    await expectAbove(page.getByRole('radiogroup'), getToast(page));
  });

  test('moves below the start bar after a return to Home', async ({ page }) => {
    await tapToGenerate(page);
    await tapButton(page, 'Save to favourites');
    await expect(getToast(page)).toBeVisible();

    await tapButton(page, 'Back');

    await expectAbove(
      page.getByRole('button', { name: 'Start point' }),
      getToast(page),
    );
  });
});

test('the sheet leaves Back uncovered on a short Navigation screen', async ({
  app,
  page,
}) => {
  await startNavigation(page);
  await app.setPermission('whileUsing');

  await page.setViewportSize(SHORT_VIEWPORT);

  await expectAbove(getButton(page, 'Back'), page.getByRole('alert'));
});

test('Finish is clear of Start and of Save recording', async ({ page }) => {
  await tapToGenerate(page);
  await expectNoOverlapInSequence(page, ['Start', 'Finish', 'Save recording']);
});

test('Stop is clear of Start and of Save recording', async ({ page }) => {
  await openRecordingTab(page);
  await expectNoOverlapInSequence(page, ['Start', 'Stop', 'Save recording']);
});

test('a note at the top left of a walk is below Back', async ({
  app,
  page,
}) => {
  await startRecording(page);
  await standStill(app, 5);
  await addNote(page, 'Heron');
  await walkStraight(app, 600, { bearingDegrees: 110 });

  await getButton(page, 'Stop').click();

  await expectAbove(
    getButton(page, 'Back'),
    app.getMap().getByLabel('Heron', { exact: true }),
  );
});

test('Close stays in view while the Paywall scrolls', async ({ page }) => {
  await tapButton(page, /Up to 30 km/);
  await page.setViewportSize(SHORT_VIEWPORT);

  await getButton(page, 'Restore purchase').scrollIntoViewIfNeeded();

  await expect(getButton(page, 'Close')).toBeInViewport();
});
