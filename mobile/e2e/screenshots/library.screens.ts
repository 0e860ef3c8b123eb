import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import {
  createRemoteLibrary,
  getCard,
  openTab,
  showCardActions,
  submitText,
  tapButton,
} from '../support/librarySteps';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Makes every database read wait for ever, or fail. */
async function breakListQueries(
  page: Page,
  fault: 'hang' | 'fail',
): Promise<void> {
  await page.evaluate(async (faultName) => {
    const { store, services } = wendDev;
    const userId = store.getState().session.user!.id;
    const connection = await services.sqliteDriver.openFile(
      `wend-${userId}.db`,
    );
    const prototype = Object.getPrototypeOf(connection);
    prototype.getAllAsync = () =>
      faultName === 'hang'
        ? new Promise(() => undefined)
        : Promise.reject(new Error('disk I/O error'));
  }, fault);
}

test('empty lists', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await capture('favourites-empty');
  await openTab(page, 'Recordings');
  await capture('recordings-empty');
});

test('a new phone before its first sync', async ({ app, page, capture }) => {
  await page.route(`${app.apiUrl}/recordings*`, (route) => route.abort());
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await capture('recordings-first-sync');
});

test('failed and loading lists', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await breakListQueries(page, 'fail');
  await openTab(page, 'Favourites');
  await capture('favourites-failed');
  await breakListQueries(page, 'hang');
  await openTab(page, 'Recordings');
  await capture('recordings-loading');
});

test('loading favourites', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await breakListQueries(page, 'hang');
  await openTab(page, 'Favourites');
  await capture('favourites-loading');
});

test('favourites', async ({ app, page, capture }) => {
  const remote = await createRemoteLibrary(app);
  await remote.setPeriodEnd(Date.now() + DAY_MS);
  const favourites = [
    ['The long one', 5, ['park', 'viewpoint'], 35],
    ['Canal evening', 3, ['water'], null],
    ['Old town circuit', 4, ['historic', 'cafe'], 8],
    ['Lunch break', 2, ['cafe', 'park'], 2],
    ['Park and pond loop', 5, ['park', 'water'], 0],
  ] as const;
  for (const [name, requestedKm, categories, dayCount] of favourites) {
    await remote.saveFavourite(name, {
      route: await remote.generateRoute(requestedKm, [...categories]),
      lastWalkedAtMs:
        dayCount === null ? undefined : Date.now() - dayCount * DAY_MS,
    });
  }
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await expect(getCard(page, 'Lunch break')).toBeVisible();
  await capture('favourites');

  await showCardActions(page, 'Lunch break');
  await capture('favourites-swiped');
  await tapButton(page, 'Delete');
  await capture('favourites-delete');
  await tapButton(page, 'Cancel');

  await app.goOffline();
  await showCardActions(page, 'Lunch break');
  await tapButton(page, 'Rename');
  await capture('favourites-rename');
  await submitText(
    page,
    'Kaisaniemenpuistokierroslounastauollatyökavereidenkanssa2026',
  );
  await showCardActions(page, 'Park and pond loop');
  await tapButton(page, 'Rename');
  await submitText(page, 'نزهة الحديقة 公園の散歩');
  await capture('favourites-not-backed-up');

  await remote.setPeriodEnd(Date.now() - HOUR_MS);
  await app.goOnline();
  await expect(
    page.getByRole('alert').filter({ hasText: 'Free accounts' }),
  ).toBeVisible();
  await capture('favourites-rejected');
});

test('favourites after a lapse', async ({ app, page, capture }) => {
  const remote = await createRemoteLibrary(app);
  await remote.setPeriodEnd(Date.now() + DAY_MS);
  for (const name of [
    'Canal evening',
    'Old town circuit',
    'Lunch break',
    'Park and pond loop',
  ]) {
    await remote.saveFavourite(name);
  }
  await remote.setPeriodEnd(Date.now() - HOUR_MS);
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await expect(getCard(page, 'Park and pond loop')).toContainText('Read-only');
  await capture('favourites-read-only');

  await getCard(page, 'Park and pond loop').click();
  await tapButton(page, 'Remove from favourites');
  await capture('favourite-final-removal');
});

test('recordings', async ({ app, page, capture }) => {
  const remote = await createRemoteLibrary(app);
  const walks = [
    [0, 5],
    [1, 2],
    [3, 3.5],
    [14, 4],
    [40, 3],
  ];
  for (const [dayCount, requestedKm] of walks) {
    await remote.saveRecording(
      await remote.generateRoute(requestedKm),
      Date.now() - dayCount * DAY_MS - 2 * HOUR_MS,
      dayCount === 0
        ? [
            'Bench by pond',
            'The gate by the old mill is locked after six, so go round by the bridge.',
          ]
        : [],
    );
  }
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await expect(page.getByTestId('outline')).toHaveCount(walks.length);
  await capture('recordings');

  await showCardActions(page, '');
  await capture('recordings-swiped');
  await tapButton(page, 'Delete');
  await capture('recordings-delete');
  await tapButton(page, 'Cancel');

  await page.getByRole('button', { name: /2 notes/ }).click();
  await app.expectLineOnMap('trace');
  await capture('recording-detail');
  await app.goOffline();
  await page
    .getByRole('button', { name: /Bench by pond/ })
    .first()
    .click();
  await capture('recording-note');
  await tapButton(page, 'Delete note');
  await capture('recording-note-delete');
  await submitText(page, 'Bench by the duck pond');

  await tapButton(page, 'Back');
  await page.evaluate(() =>
    wendDev.store.dispatch({
      type: 'preferences/preferencesEdited',
      payload: { changes: { units: 'mi' }, nowMs: Date.now() },
    }),
  );
  await capture('recordings-miles-not-backed-up');
});

test('a recording whose trace has not downloaded', async ({
  app,
  page,
  capture,
}) => {
  const remote = await createRemoteLibrary(app);
  await remote.saveRecording(
    await remote.generateRoute(),
    Date.now() - 20 * DAY_MS,
    ['Bench by pond'],
  );
  await page.route(`${app.apiUrl}/recordings/*`, (route) => route.abort());
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await capture('recordings-trace-missing');
  await page.getByRole('button', { name: /1 note/ }).click();
  await capture('recording-trace-missing');
});
