import type { CrashReporter } from 'services/crashReporter/crashReporter';

export const UNHANDLED_ERROR_PREFIX = 'Unhandled error:';

export const consoleCrashReporter: CrashReporter = {
  reportUnhandledError: (error) => console.error(UNHANDLED_ERROR_PREFIX, error),
};
