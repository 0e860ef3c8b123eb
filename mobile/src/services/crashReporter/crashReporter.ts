export interface CrashReporter {
  /** Reports, sanitised, an error that the app catches but does not expect, such as one in rendering or sync. */
  reportUnhandledError(error: unknown): void;
}
