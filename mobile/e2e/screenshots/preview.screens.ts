import { test } from '../support/fixtures';
import { createRemoteLibrary, getCard, openTab } from '../support/librarySteps';
import { holdNextRequest } from '../support/networkFaults';
import { dragSliderTo, tapToGenerate } from '../support/planSteps';

const GENERATE_PATH = '/routes/generate';

test('route preview', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  for (const name of ['Parks', 'Historic', 'Water']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await tapToGenerate(page);
  await capture('preview');

  await page.getByRole('button', { name: 'Save to favourites' }).click();
  await capture('preview-saved');

  await holdNextRequest(page, GENERATE_PATH);
  await page.getByRole('button', { name: 'Regenerate' }).click();
  await capture('preview-regenerating');
});

test('route preview from a favourite', async ({ app, page, capture }) => {
  const remote = await createRemoteLibrary(app);
  await remote.saveFavourite('Lunch break', {
    route: await remote.generateRoute(3, ['park', 'cafe']),
  });
  await app.launchSignedIn();
  await openTab(page, 'Favourites');
  await getCard(page, 'Lunch break').click();
  await app.expectLineOnMap('planned');
  await capture('preview-favourite');
});

test('route preview without a match or a map', async ({
  app,
  page,
  capture,
}) => {
  await app.launchSignedIn();
  await page.getByRole('checkbox', { name: 'Viewpoints' }).click();
  await dragSliderTo(page, 1);
  await tapToGenerate(page);
  await capture('preview-no-match');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.route(/\/dev\/basemap/, (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Viewpoints' }).click();
  await page.getByRole('radio', { name: 'One-way' }).click();
  await tapToGenerate(page);
  await capture('preview-tiles-unavailable');
});
