import type { Clock } from 'services/clock/clock';
import type {
  FixListener,
  LocationProvider,
} from 'services/location/locationProvider';
import type { LocationFix, LocationPermission } from 'types/location';
import { createSimulatedWalker, type SimulatedWalker } from './simulatedWalker';

const FIX_INTERVAL_MS = 1000;

const PERMISSIONS = {
  undetermined: { access: 'undetermined', isPrecise: false },
  denied: { access: 'denied', isPrecise: false },
  approximate: { access: 'whileUsing', isPrecise: false },
  whileUsing: { access: 'whileUsing', isPrecise: true },
  always: { access: 'always', isPrecise: true },
} satisfies Record<string, LocationPermission>;

const SIGNAL_ACCURACIES_M = { good: 5, weak: 120, none: null };

export type SimulatedPermission = keyof typeof PERMISSIONS;
export type SimulatedSignal = keyof typeof SIGNAL_ACCURACIES_M;

export const SIMULATED_PERMISSIONS = Object.keys(
  PERMISSIONS,
) as SimulatedPermission[];
export const SIMULATED_SIGNALS = Object.keys(
  SIGNAL_ACCURACIES_M,
) as SimulatedSignal[];

export interface LocationSimulator extends LocationProvider {
  walker: SimulatedWalker;
  /** Changes the permission as system settings would. Later prompts keep it, unless it is `undetermined`. */
  setPermission(permission: SimulatedPermission): void;
  /** Sets the most that the user grants when prompted. The default is `always`. */
  setPromptAnswer(permission: SimulatedPermission): void;
  setSignal(signal: SimulatedSignal): void;
  isUpdating(): boolean;
  /** Delivers one fix for each second since the last delivery. Await it after advancing the clock. */
  deliverFixes(): Promise<void>;
}

export function createLocationSimulator(clock: Clock): LocationSimulator {
  const walker = createSimulatedWalker();
  const listeners = new Set<FixListener>();
  let permission: SimulatedPermission = 'undetermined';
  let promptAnswer: SimulatedPermission = 'always';
  let signal: SimulatedSignal = 'good';
  let deliveryTimer: ReturnType<typeof setInterval> | undefined;
  let lastFixMs = 0;

  function isPermitted(): boolean {
    return permission !== 'undetermined' && permission !== 'denied';
  }

  function readFix(timestampMs: number): LocationFix | null {
    const accuracyM = SIGNAL_ACCURACIES_M[signal];
    if (accuracyM === null || !isPermitted()) {
      return null;
    }
    const speedMps = walker.getSpeedMps();
    return { ...walker.getPosition(), timestampMs, accuracyM, speedMps };
  }

  async function deliverFixes(): Promise<void> {
    const fixes: LocationFix[] = [];
    while (deliveryTimer && lastFixMs + FIX_INTERVAL_MS <= clock.getNowMs()) {
      lastFixMs += FIX_INTERVAL_MS;
      walker.advanceSeconds(FIX_INTERVAL_MS / 1000);
      const fix = readFix(lastFixMs);
      if (fix) {
        fixes.push(fix);
      }
    }
    await Promise.all([...listeners].map((listener) => listener(fixes)));
  }

  return {
    walker,
    deliverFixes,
    setPermission(newPermission) {
      permission = newPermission;
      promptAnswer = permission === 'undetermined' ? 'always' : permission;
    },
    setPromptAnswer(newAnswer) {
      promptAnswer = newAnswer;
    },
    setSignal(newSignal) {
      signal = newSignal;
    },
    isUpdating: () => deliveryTimer !== undefined,

    getPermission: async () => PERMISSIONS[permission],
    async requestForegroundPermission() {
      if (permission === 'undetermined') {
        permission = promptAnswer === 'always' ? 'whileUsing' : promptAnswer;
      }
      return PERMISSIONS[permission];
    },
    async requestBackgroundPermission() {
      if (permission === 'whileUsing' && promptAnswer === 'always') {
        permission = 'always';
      }
      return PERMISSIONS[permission];
    },
    async openSystemSettings() {
      console.info('Simulated location: set the permission in the dev panel.');
    },
    async getCurrentFix() {
      const fix = readFix(clock.getNowMs());
      if (!fix) {
        throw new Error(`No fix: permission=${permission}, signal=${signal}`);
      }
      return fix;
    },
    async startUpdates() {
      if (!isPermitted()) {
        throw new Error(`Cannot start updates: permission=${permission}`);
      }
      if (!deliveryTimer) {
        lastFixMs = clock.getNowMs();
        deliveryTimer = setInterval(deliverFixes, FIX_INTERVAL_MS);
      }
    },
    async stopUpdates() {
      clearInterval(deliveryTimer);
      deliveryTimer = undefined;
    },
    onFixes(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
