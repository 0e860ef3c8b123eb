import type { Services } from 'services/services';
import type { AppStore } from 'store/createAppStore';
import { onboardingCompleted } from 'store/session/sessionSlice';
import { completeSignIn } from 'store/session/sessionThunks';
import type { DevServices, StandIns } from './createDevServices';
import { fetchTokens } from './devInbox';

export interface DevControls extends StandIns {
  services: Services;
  store: AppStore;
  /** Moves the clock forward and delivers the simulated fixes of the skipped time. */
  advanceClock(durationMs: number): Promise<void>;
  completeOnboarding(): void;
  signIn(email: string): Promise<void>;
}

declare global {
  /** For end-to-end tests and the debugger's console. */
  var wendDev: DevControls;
}

export function createDevControls(
  { services, standIns }: DevServices,
  store: AppStore,
): DevControls {
  return {
    ...standIns,
    services,
    store,
    advanceClock(durationMs) {
      standIns.clock.advance(durationMs);
      return standIns.locationSimulator.deliverFixes();
    },
    completeOnboarding() {
      store.dispatch(onboardingCompleted());
    },
    async signIn(email) {
      const tokens = await fetchTokens(services.httpClient, email);
      await store.dispatch(completeSignIn(tokens));
    },
  };
}
