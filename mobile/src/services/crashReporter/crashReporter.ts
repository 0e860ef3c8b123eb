export interface CrashReporter {
  /** Reports an unhandled render error, which the error boundary keeps from the global handler. */
  reportUnhandledError(error: unknown): void;
}
