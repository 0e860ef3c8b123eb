import type { Route, WarningType } from '../../src/types/domain';
import { expect, test } from '../support/fixtures';
import { createRemoteLibrary, getCard, openTab } from '../support/librarySteps';
import { holdNextRequest, rejectNextRequest } from '../support/networkFaults';
import { dragSliderTo, tapToGenerate } from '../support/planSteps';
import {
  buildHills,
  dragProfileTo,
  modifyNextRoute,
} from '../support/previewSteps';

const GENERATE_PATH = '/routes/generate';
const HAZARDS: WarningType[] = [
  'fast_road',
  'ford',
  'steep',
  'steps',
  'soft_ground',
  'unknown_hours',
];

/** One warning of each type. The first listed place closes at 23:30, and the last part is unlit. */
function buildWarnings({
  geometry,
  sections = [],
  waypoints,
}: Route): Partial<Route> {
  const pointCount = Math.floor(geometry.length / 10);
  const openMinutes = Array.from({ length: 7 }, (_, day): [number, number] => [
    day * 1440 + 540,
    day * 1440 + 1410,
  ]);
  const schedule = {
    text: '09:00-23:30',
    timeZone: 'Europe/Helsinki',
    seasons: [{ firstDay: '01-01', openMinutes }],
  };
  const firstPlace = waypoints.find(({ category }) => category !== 'neutral');
  return {
    options: { lighting: 'always' },
    warnings: HAZARDS.map((type, index) => ({
      type,
      startIndex: (index + 1) * pointCount,
      endIndex: (index + 2) * pointCount,
      distanceM: 120,
    })),
    sections: sections.map((section) => ({
      ...section,
      isLit: section.startIndex < 8 * pointCount,
    })),
    waypoints: waypoints.map((waypoint) =>
      waypoint === firstPlace ? { ...waypoint, schedule } : waypoint,
    ),
  };
}

test('route preview', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 12 });
  for (const name of ['Parks', 'Historic', 'Water']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await tapToGenerate(page);
  await capture('preview-no-elevation');

  await modifyNextRoute(page, buildHills);
  await tapToGenerate(page, 'Regenerate');
  await capture('preview-earlier-routes');

  await page.getByRole('button', { name: 'Reverse direction' }).click();
  await dragProfileTo(page, 0.6);
  await capture('preview-reversed');

  await page.getByRole('button', { name: 'Save to favourites' }).click();
  await capture('preview-saved');

  await rejectNextRequest(page, GENERATE_PATH, 'no_step_free_route');
  await page.getByRole('button', { name: 'Regenerate' }).click();
  await capture('preview-no-step-free-route');

  await holdNextRequest(page, GENERATE_PATH);
  await page.getByRole('button', { name: 'Regenerate' }).click();
  await capture('preview-regenerating');
});

test('route preview with places', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 12 });
  for (const name of ['Parks', 'Cafés']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await modifyNextRoute(page, () => ({ missingCategories: ['viewpoint'] }));
  await tapToGenerate(page);
  await page
    .getByTestId('waypoints-cafe')
    .getByRole('button')
    .first()
    .dispatchEvent('click');
  await capture('preview-selected-place');

  await page.getByRole('button', { name: 'Show more or less' }).last().click();
  await capture('preview-expanded');

  await page
    .getByText('Based on OpenStreetMap')
    .last()
    .scrollIntoViewIfNeeded();
  await capture('preview-underfoot');
});

test('route preview with warnings', async ({ app, page, capture }) => {
  await app.launchSignedIn({ clockHour: 23 });
  await page.getByRole('checkbox', { name: 'Parks' }).click();
  await modifyNextRoute(page, buildWarnings);
  await tapToGenerate(page);
  await capture('preview-warnings');

  await page.getByRole('button', { name: 'Show more or less' }).last().click();
  await page.getByRole('button', { name: 'is unlit' }).click();
  await capture('preview-warning-stretch');

  await page
    .getByRole('button', { name: /close[sd] .*Show on the map/ })
    .first()
    .click();
  await capture('preview-warning-place');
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
  await expect(page.getByText('Ready offline').last()).toBeVisible();
  await app.goOffline();
  await page.getByRole('button', { name: 'Reverse direction' }).click();
  await app.expectLineOnMap('savedBasemap');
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
