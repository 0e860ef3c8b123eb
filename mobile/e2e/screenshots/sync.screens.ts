import { expect, test } from '../support/fixtures';
import {
  confirmDeletion,
  createRemoteLibrary,
  getCard,
  openTab,
  showCardActions,
  submitText,
  tapButton,
} from '../support/librarySteps';

const DAY_MS = 86_400_000;

test('undoing a removal', async ({ app, page, capture }) => {
  await (await createRemoteLibrary(app)).saveFavourite('Lunch break');
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await getCard(page, 'Lunch break').click();
  await app.expectLineOnMap('planned');
  await tapButton(page, 'Remove from favourites');
  await capture('favourite-undo');
});

test('items deleted on another phone', async ({
  app,
  page,
  secondApp,
  capture,
}) => {
  const remote = await createRemoteLibrary(app);
  await remote.saveFavourite('Lunch break');
  await remote.saveRecording(
    await remote.generateRoute(),
    Date.now() - DAY_MS,
    ['Bench by pond'],
  );
  await app.launchSignedIn();
  await secondApp.launchSignedIn();

  async function deleteOnSecondPhone(tabName: string): Promise<void> {
    await openTab(secondApp.page, tabName);
    await showCardActions(
      secondApp.page,
      tabName === 'Favourites' ? 'Lunch' : '',
    );
    await tapButton(secondApp.page, 'Delete');
    await confirmDeletion(secondApp.page);
    await expect(page.getByText(/deleted on another phone/)).toBeVisible();
  }

  await openTab(page, 'Favourites');
  await showCardActions(page, 'Lunch break');
  await tapButton(page, 'Rename');
  await deleteOnSecondPhone('Favourites');
  await capture('rename-deleted');
  await tapButton(page, 'Cancel');

  await openTab(page, 'Recordings');
  await page.getByRole('button', { name: /1 note/ }).click();
  await tapButton(page, 'Edit note: Bench by pond');
  await deleteOnSecondPhone('Recordings');
  await capture('note-deleted');
});

for (const [status, code] of [
  [403, 'quota_exceeded'],
  [429, 'rate_limited'],
] as const) {
  test(`an upload answered with ${code}`, async ({ app, page, capture }) => {
    await (await createRemoteLibrary(app)).saveFavourite('Lunch break');
    await app.launchSignedIn();
    await page.route(`${app.apiUrl}/favourites/*`, (route) =>
      route.fulfill({ status, json: { code, message: code } }),
    );
    await openTab(page, 'Favourites');
    await showCardActions(page, 'Lunch break');
    await tapButton(page, 'Rename');
    await submitText(page, 'Harbour loop');
    await expect(page.getByText(/safe on this phone/)).toBeVisible();
    await capture(code.replace('_', '-'));
  });
}
