import type { CrashReporter } from './crashReporter';

const NO_CRASH_REPORTER: CrashReporter = {
  reportUnhandledError: () => undefined,
};

export function startCrashReporting(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return NO_CRASH_REPORTER;

  // Firebase throws on import in a build without its native module, and import()
  // would leave the errors of the launch unsanitised.
  const { startCrashlytics }: typeof import('./crashlyticsReporter') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./crashlyticsReporter');
  return startCrashlytics();
}
