import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type {
  Category,
  Favourite,
  RecordingPoint,
  Route,
} from '../../src/types/domain';
import { computeCumulativeDistancesM } from '../../src/utils/geo';
import type { AppDriver } from './AppDriver';
import { getFixedDepartureTime } from './departureTime';

const WALKING_SPEED_MPS = 1.35;

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The card whose title starts with `title`. */
export function getCard(page: Page, title: string): Locator {
  return page.locator(`[role="button"][aria-label^="${title}"]:visible`);
}

export async function showCardActions(
  page: Page,
  title: string,
): Promise<void> {
  await page
    .getByRole('button', { name: `Options for ${title}` })
    .first()
    .click();
}

export async function tapButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function submitText(page: Page, text: string): Promise<void> {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('textbox').fill(text);
  await dialog.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(dialog).toBeHidden();
}

export async function confirmDeletion(page: Page): Promise<void> {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete', exact: true })
    .click();
}

/** Calls the backend as another phone of the same user would. */
export async function createRemoteLibrary(app: AppDriver) {
  const { request } = app.page;
  await request.post(`${app.apiUrl}/auth/code`, { data: { email: app.email } });
  const verification = await request.post(`${app.apiUrl}/auth/verify`, {
    data: { email: app.email, code: await app.readInboxCode() },
  });
  const { accessToken } = await verification.json();

  async function callApi(method: string, path: string, data?: unknown) {
    const response = await request.fetch(`${app.apiUrl}${path}`, {
      method,
      data,
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    await expect(response).toBeOK();
    return response.json();
  }

  const [region] = (await callApi('GET', '/regions')).items;
  const transactionId = randomUUID();

  function generateRoute(
    requestedKm = 2,
    categories: Category[] = [],
    loop = true,
  ): Promise<Route> {
    return callApi('POST', '/routes/generate', {
      start: region.centre,
      requestedKm,
      loop,
      categories,
      departureTime: getFixedDepartureTime(),
    });
  }

  async function saveTrace(
    points: RecordingPoint[],
    distanceKm: number,
    noteTexts: string[],
    name?: string,
  ): Promise<void> {
    const id = randomUUID();
    const notes = noteTexts.map((text, index) => {
      const { lat, lon, t } =
        points[
          Math.floor((points.length * (index + 1)) / (noteTexts.length + 1))
        ];
      return {
        id: randomUUID(),
        recordingId: id,
        text,
        lat,
        lon,
        createdAt: t,
        updatedAt: t,
        deletedAt: null,
      };
    });
    await callApi('PUT', `/recordings/${id}`, {
      name,
      nameUpdatedAt: name && new Date().toISOString(),
      routeId: null,
      mode: 'manual',
      startedAt: points[0].t,
      endedAt: points.at(-1)!.t,
      distanceKm,
      movingSeconds: Math.round((distanceKm * 1000) / WALKING_SPEED_MPS),
      updatedAt: new Date().toISOString(),
      notes,
      points,
    });
  }

  return {
    generateRoute,
    saveTrace,

    async listFavourites(): Promise<Favourite[]> {
      return (await callApi('GET', '/favourites')).items;
    },

    setPeriodEnd(timeMs: number) {
      const currentPeriodEnd = new Date(timeMs).toISOString();
      const receipt = {
        transactionId,
        period: 'monthly',
        status: 'canceled',
        currentPeriodEnd,
      };
      return callApi('POST', '/me/subscription', {
        receipt: `fake:${JSON.stringify(receipt)}`,
      });
    },

    async saveFavourite(
      name: string,
      {
        route,
        lastWalkedAtMs,
      }: { route?: Route; lastWalkedAtMs?: number } = {},
    ) {
      const now = new Date().toISOString();
      await callApi('PUT', `/favourites/${randomUUID()}`, {
        name,
        route: route ?? (await generateRoute()),
        savedAt: now,
        updatedAt: now,
        lastWalkedAt: lastWalkedAtMs
          ? new Date(lastWalkedAtMs).toISOString()
          : null,
      });
    },

    /** Saves a walk along the whole of `route`. */
    async saveRecording(
      route: Route,
      startMs: number,
      noteTexts: string[] = [],
      name?: string,
    ) {
      const distancesM = computeCumulativeDistancesM(route.geometry);
      const points = route.geometry.map(([lat, lon], index) => ({
        lat,
        lon,
        t: new Date(
          startMs + (distancesM[index] / WALKING_SPEED_MPS) * 1000,
        ).toISOString(),
        speed: WALKING_SPEED_MPS,
        accuracyM: 5,
        segmentIndex: 0,
      }));
      await saveTrace(points, route.actualKm, noteTexts, name);
    },
  };
}
