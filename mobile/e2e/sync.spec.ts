import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  confirmDeletion,
  createRemoteLibrary,
  getCard,
  openTab,
  showCardActions,
  submitText,
  tapButton,
} from './support/librarySteps';
import { holdNextRequest } from './support/networkFaults';

const SOCKET_CONNECT_PACKET = /^40/;

async function launchOnTab(phones: AppDriver[], tabName: string) {
  for (const phone of phones) {
    await phone.launchSignedIn();
    await openTab(phone.page, tabName);
  }
}

async function renameFavourite(
  { page }: AppDriver,
  name: string,
  newName: string,
) {
  await showCardActions(page, name);
  await tapButton(page, 'Rename');
  await submitText(page, newName);
}

test('a rename and a deletion reach the other phone over the socket', async ({
  app,
  secondApp,
}) => {
  await (await createRemoteLibrary(app)).saveFavourite('Lunch break');
  await launchOnTab([app, secondApp], 'Favourites');
  await expect(getCard(secondApp.page, 'Lunch break')).toBeVisible();

  await renameFavourite(app, 'Lunch break', 'Harbour loop');
  await expect(getCard(secondApp.page, 'Harbour loop')).toBeVisible();

  await showCardActions(secondApp.page, 'Harbour loop');
  await tapButton(secondApp.page, 'Delete');
  await confirmDeletion(secondApp.page);
  await expect(app.page.getByText('No favourites yet')).toBeVisible();
});

test('a rename from a clock two days ahead is backed up, and loses to a later offline rename', async ({
  app,
  secondApp,
}) => {
  await (await createRemoteLibrary(app)).saveFavourite('Lunch break');
  await launchOnTab([app, secondApp], 'Favourites');
  await expect(getCard(secondApp.page, 'Lunch break')).toBeVisible();
  await secondApp.goOffline();
  await app.advanceClock(2 * 86_400_000);

  const upload = app.page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' &&
      response.url().includes('/favourites/'),
  );
  await renameFavourite(app, 'Lunch break', 'Earlier name');
  expect((await upload).status()).toBe(200);
  await renameFavourite(secondApp, 'Lunch break', 'Later name');
  await secondApp.goOnline();

  await expect(getCard(app.page, 'Later name')).toBeVisible();
});

test('the socket connects with a renewed token after the server rejects the stored one', async ({
  app,
  page,
}) => {
  await app.launchSignedIn();
  await page.evaluate(() =>
    wendDev.services.settingsStorage.setItem('accessToken', 'expired'),
  );
  const releaseRefresh = await holdNextRequest(page, '/auth/refresh');
  const frames: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
  );
  await app.launch();
  await expect.poll(() => frames.join()).toContain('unauthorized');
  releaseRefresh();

  await expect
    .poll(() => frames)
    .toContainEqual(expect.stringMatching(SOCKET_CONNECT_PACKET));
});

test.describe('a recording on two offline phones', () => {
  test.beforeEach(async ({ app, secondApp }) => {
    const remote = await createRemoteLibrary(app);
    await remote.saveRecording(
      await remote.generateRoute(),
      Date.parse('2026-03-01T09:00'),
    );
    await launchOnTab([app, secondApp], 'Recordings');
    for (const phone of [app, secondApp]) {
      await getCard(phone.page, 'Sunday morning walk').click();
      await phone.expectLineOnMap('trace');
      await phone.goOffline();
    }
  });

  test('keeps the notes that both added', async ({ app, secondApp }) => {
    await tapButton(app.page, 'Add note');
    await submitText(app.page, 'Bench by pond');
    await tapButton(secondApp.page, 'Add note');
    await submitText(secondApp.page, 'Heron');
    await app.goOnline();
    await secondApp.goOnline();

    for (const { page } of [app, secondApp]) {
      await expect(page.getByText('Bench by pond')).toBeVisible();
      await expect(page.getByText('Heron')).toBeVisible();
    }
  });

  test('returns with its trace when an edit is newer than the deletion', async ({
    app,
    secondApp,
  }) => {
    await tapButton(app.page, 'Delete walk');
    await confirmDeletion(app.page);
    const deletion = app.page.waitForResponse(
      (response) => response.request().method() === 'DELETE',
    );
    await app.goOnline();
    await deletion;
    await tapButton(secondApp.page, 'Add note');
    await submitText(secondApp.page, 'Heron');
    await secondApp.goOnline();

    await getCard(app.page, 'Sunday morning walk').click();
    await expect(app.page.getByText('Heron')).toBeVisible();
    await app.expectLineOnMap('trace');
  });
});
