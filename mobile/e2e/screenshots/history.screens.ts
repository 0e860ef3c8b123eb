import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import {
  createRemoteLibrary,
  getCard,
  openTab,
  tapButton,
} from '../support/librarySteps';
import { addNote, followRoute, startNavigation } from '../support/walkSteps';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
/** The latest walk follows a route of its own; the others share the rest. */
const DAYS_AGO = [0, 2, 4, 6, 9, 11, 13, 16, 18, 24, 31, 33, 39, 70, 75, 400];

async function openHistory(app: AppDriver): Promise<void> {
  const remote = await createRemoteLibrary(app);
  const routes = [];
  for (const requestedKm of [5, 2, 3, 4]) {
    routes.push(await remote.generateRoute(requestedKm));
  }
  for (const [index, dayCount] of DAYS_AGO.entries()) {
    const route = routes[index && 1 + (index % 3)];
    await remote.saveRecording(
      route,
      Date.now() - dayCount * DAY_MS - 2 * HOUR_MS,
      index === 0 ? ['Bench by the café'] : [],
      route.name,
    );
  }
  await app.launchSignedIn();
  await openTab(app.page, 'Recordings');
  await expect(app.page.getByText(/different streets$/)).toBeVisible();
  await expect(
    app.page.getByTestId('overview').getByTestId('backdrop-street'),
  ).toBeAttached();
}

async function setGoal(app: AppDriver, text: string): Promise<void> {
  await app.page.getByRole('textbox').fill(text);
  await tapButton(app.page, 'Save');
}

test('progress', async ({ app, page, capture }) => {
  await openHistory(app);
  await capture('progress-no-goal');
  await tapButton(page, 'Set a weekly goal');
  await setGoal(app, '0');
  await capture('progress-goal-invalid');
  await setGoal(app, '20');
  await capture('progress-goal');
  await tapButton(page, /Change your weekly goal/);
  await setGoal(app, '4');
  await capture('progress-goal-reached');
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await tapButton(page, 'Earlier months');
  await capture('progress-earlier-months');
  await page.getByRole('radio', { name: 'Year', exact: true }).click();
  await capture('progress-year');
});

test('highlights and search', async ({ app, page, capture }) => {
  await openHistory(app);
  await tapButton(page, 'Set a weekly goal');
  await setGoal(app, '20');
  await tapButton(page, 'Search walks and notes');
  await page.getByRole('textbox').fill('heron');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await capture('search-no-results');
  await page.getByRole('textbox').fill('BENCH cafe');
  await expect(page.getByText('Bench by the café')).toBeVisible();
  await capture('search');

  await page.getByText('Bench by the café').click();
  await app.expectLineOnMap('newStretches');
  await capture('walk-highlights');
  await tapButton(page, /Pace by/);
  await capture('walk-highlights-unfolded');
});

test('the summary of an unsaved walk', async ({ app, page, capture }) => {
  await openHistory(app);
  await tapButton(page, 'Set a weekly goal');
  await setGoal(app, '20');
  // The dev region has no elevation.
  await page.route('**/routes/generate', async (request) => {
    const response = await request.fetch();
    const json = { ...(await response.json()), ascentM: 38 };
    await request.fulfill({ response, json });
  });
  await openTab(page, 'Home');
  await startNavigation(page);
  await followRoute(app, 1000);
  await addNote(page, 'Bench by pond');
  await followRoute(app, 1500);
  await tapButton(page, 'Finish');
  await expect(page.getByText(/38\sm climb/)).toBeVisible();
  await capture('summary-highlights');
  await tapButton(page, 'Trim');
  await capture('summary-trim-notes');
});

test('traces that are not downloaded', async ({ app, page, capture }) => {
  const remote = await createRemoteLibrary(app);
  const route = await remote.generateRoute(3);
  for (const dayCount of [1, 2, 3]) {
    await remote.saveRecording(route, Date.now() - dayCount * DAY_MS);
  }
  let requestCount = 0;
  await page.route(/\/recordings\/[\da-f-]{36}/, (request) =>
    ++requestCount === 1 ? request.continue() : request.abort(),
  );
  await app.launchSignedIn();
  await openTab(page, 'Recordings');
  await expect(page.getByTestId('overview')).toBeVisible();
  await capture('overview-missing-traces');
  await getCard(page, 'Everywhere').click();
  await app.expectLineOnMap('pastTraces');
  await capture('everywhere-missing-traces');
});

test('the map of all walks', async ({ app, page, capture }) => {
  await openHistory(app);
  await getCard(page, 'Everywhere').click();
  await app.expectLineOnMap('pastTraces');
  await capture('everywhere');
  await page.mouse.click(200, 330, { button: 'right' });
  await capture('everywhere-start');
  await tapButton(page, 'Generate a walk from here');
  await expect(page.getByRole('button', { name: 'Regenerate' })).toBeVisible();
});
