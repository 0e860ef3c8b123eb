import { createAppStore, type AppStore } from 'store/createAppStore';
import { onboardingCompleted } from 'store/session/sessionSlice';
import {
  closeSession,
  completeSignIn,
  launchApp,
} from 'store/session/sessionThunks';
import type { Preferences, User } from 'types/domain';
import { createTestServices, type TestServices } from './createTestServices';
import { buildPreferences, buildTokens, buildUser } from './factories';
import { mergePreferences } from './syncServerModel';

export interface TestApp {
  store: AppStore;
  services: TestServices;
}

export interface SignInOptions {
  services?: TestServices;
  user?: User;
  preferences?: Partial<Preferences>;
}

const launchedStores: AppStore[] = [];

// Closing the session cancels the timers and subscriptions that it started.
afterEach(async () => {
  for (const store of launchedStores.splice(0)) {
    await store.dispatch(closeSession('signedOut'));
  }
});

/** Launches a store. Passing the services of an earlier store models a relaunch. */
export async function launchStore(
  services = createTestServices(),
): Promise<TestApp> {
  const store = createAppStore(services);
  launchedStores.push(store);
  await store.dispatch(launchApp());
  return { store, services };
}

export function serveAccount(
  { server }: TestServices,
  user = buildUser(),
  preferences: Partial<Preferences> = {},
): void {
  let storedPreferences = buildPreferences({ userId: user.id, ...preferences });
  server.setHandler('GET /me', () => ({ data: user }));
  server.setHandler('GET /me/preferences', () => ({ data: storedPreferences }));
  server.setHandler('PUT /me/preferences', ({ body }) => {
    storedPreferences = mergePreferences(storedPreferences, body);
    return { data: storedPreferences };
  });
}

export async function createSignedInStore({
  services = createTestServices(),
  user,
  preferences,
}: SignInOptions = {}): Promise<TestApp> {
  serveAccount(services, user, preferences);
  const app = await launchStore(services);
  await app.store.dispatch(completeSignIn(buildTokens()));
  app.store.dispatch(onboardingCompleted());
  return app;
}
