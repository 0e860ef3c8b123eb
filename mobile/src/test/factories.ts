import type { Preferences, Route, SessionTokens, User } from 'types/domain';

export const USER_ID = '00000000-0000-4000-8000-000000000001';

export function buildTokens(suffix = '1'): SessionTokens {
  return { accessToken: `access-${suffix}`, refreshToken: `refresh-${suffix}` };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'aino@example.org',
    createdAt: '2026-01-01T00:00:00.000Z',
    tier: 'free',
    subscriptionStatus: 'none',
    subscriptionPeriod: null,
    currentPeriodEnd: null,
    ...overrides,
  };
}

export function buildSubscriber(overrides: Partial<User> = {}): User {
  return buildUser({
    tier: 'subscriber',
    subscriptionStatus: 'active',
    subscriptionPeriod: 'monthly',
    currentPeriodEnd: '2026-07-01T09:00:00.000Z',
    ...overrides,
  });
}

export function buildPreferences(
  overrides: Partial<Preferences> = {},
): Preferences {
  return {
    userId: USER_ID,
    categories: [],
    units: 'km',
    theme: 'system',
    autoRecord: false,
    autoStartSpeedKmh: 2.5,
    voiceCuesEnabled: true,
    widgetWallpaperId: 'meadow',
    walkOptions: {
      stepFree: false,
      firmGround: false,
      lighting: 'after_dark',
      hills: 'any',
    },
    weeklyGoalKm: null,
    settingUpdatedAt: {},
    updatedAt: '1970-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** A square loop with sides of 500 m. */
export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: '00000000-0000-4000-8000-0000000000a1',
    userId: USER_ID,
    name: 'Esplanadi loop',
    start: { lat: 60, lon: 25 },
    loop: true,
    requestedKm: 2,
    actualKm: 2,
    estMinutes: 25,
    categories: ['park'],
    geometry: [
      [60, 25],
      [60.0045, 25],
      [60.0045, 25.009],
      [60, 25.009],
      [60, 25],
    ],
    waypoints: [
      { name: 'Esplanadi', category: 'park', lat: 60.0045, lon: 25 },
      { name: 'Waypoint', category: 'neutral', lat: 60, lon: 25.009 },
    ],
    instructions: [],
    hasPreferenceMatch: true,
    greenRatio: 0.4,
    noveltyRatio: 1,
    seed: 'seed',
    signature: 'a'.repeat(64),
    createdAt: '2026-06-01T08:00:00.000Z',
    ...overrides,
  };
}
