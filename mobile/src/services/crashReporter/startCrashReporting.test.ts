import { startCrashReporting } from './startCrashReporting';

it('starts in a build that has no Firebase native module', () => {
  const crashReporter = startCrashReporting(false);

  expect(() => crashReporter.reportUnhandledError(new Error())).not.toThrow();
});
