import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { createRemoteLibrary, getCard, openTab } from './librarySteps';
import { getButton } from './walkSteps';

export const FAVOURITE_NAME = 'Rainy day loop';

/** Syncs a favourite from another phone, and waits for its offline map. Ends on Favourites. */
export async function syncOfflineFavourite(app: AppDriver): Promise<void> {
  const library = await createRemoteLibrary(app);
  const route = await library.generateRoute(3, ['park']);
  await library.saveFavourite(FAVOURITE_NAME, { route });
  await app.launchSignedIn();
  await openTab(app.page, 'Favourites');
  await expect(getCard(app.page, FAVOURITE_NAME)).toContainText(
    'Ready offline',
  );
}

export function getChoice(page: Page, name: RegExp): Locator {
  return page.getByRole('radio', { name });
}

/** Opens Head back, and waits until its first choice has a length. */
export async function openHeadBack(
  page: Page,
  buttonName = 'Head back',
): Promise<void> {
  await getButton(page, buttonName).click();
  await expect(getChoice(page, /to the (start|end), \d/)).toBeVisible();
}

/** Moves the walker along the return path to its end. */
export async function followReturnPath(app: AppDriver): Promise<void> {
  await app.page.evaluate(() => {
    const { geometry } = wendDev.store.getState().walk.active!.returnPath!;
    wendDev.locationSimulator.walker.followPath(geometry, 5);
  });
  await app.advanceClock(10 * 60_000);
}
