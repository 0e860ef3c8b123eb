import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './crashReporter';
import { sanitiseError } from './sanitiseError';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (rejectionId: number, reason: unknown) => void;
  }): void;
};

export function startCrashlytics(): CrashReporter {
  // This installs a global handler that reports an error as it is, then passes it to
  // React Native, whose native crash Crashlytics reports too. Ours runs before both.
  const crashlytics = getCrashlytics();
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(sanitiseError(error), isFatal),
  );

  function reportUnhandledError(error: unknown): void {
    recordError(crashlytics, sanitiseError(error));
  }

  // The library's rejection handler watches the `promise` package, which the app
  // does not use: Hermes has its own promises.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => reportUnhandledError(reason),
  });

  return { reportUnhandledError };
}
