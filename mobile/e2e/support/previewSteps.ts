import type { Page } from '@playwright/test';

import type { Route } from '../../src/types/domain';

const PROFILE_POINT_COUNT = 60;

/** Changes the fields that `getChanges` returns in the next generated route. */
export async function modifyNextRoute(
  page: Page,
  getChanges: (route: Route) => Partial<Route>,
): Promise<void> {
  await page.route(
    (url) => url.pathname === '/routes/generate',
    async (request) => {
      const response = await request.fetch();
      const route: Route = await response.json();
      await request.fulfill({
        response,
        json: { ...route, ...getChanges(route) },
      });
    },
    { times: 1 },
  );
}

/** Two made-up hills, since the dev region has no elevation data. */
export function buildHills({ actualKm }: Route): Partial<Route> {
  const computeHill = (fraction: number, peakFraction: number): number =>
    Math.exp(-(((fraction - peakFraction) / 0.1) ** 2));
  return {
    ascentM: 58,
    descentM: 58,
    maxGradePercent: 9,
    elevationProfile: Array.from(
      { length: PROFILE_POINT_COUNT + 1 },
      (_, index) => {
        const fraction = index / PROFILE_POINT_COUNT;
        return [
          Math.round(fraction * actualKm * 1000),
          8 + 38 * computeHill(fraction, 0.4) + 20 * computeHill(fraction, 0.7),
        ];
      },
    ),
  };
}

/** Presses the profile at a tenth of its width and releases it at `fraction`. */
export async function dragProfileTo(
  page: Page,
  fraction: number,
): Promise<void> {
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  await profile.hover();
  const { x, y, width, height } = (await profile.boundingBox())!;
  await page.mouse.move(x + width / 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * fraction, y + height / 2, { steps: 5 });
  await page.mouse.up();
}
