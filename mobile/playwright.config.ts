import { defineConfig } from '@playwright/test';
import which from 'which';

import { STANDARD_PHONE } from './e2e/support/devices';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const TIME_ZONE = 'Europe/Helsinki';

// The tests parse local times in Node and expect them in the browser.
process.env.TZ = TIME_ZONE;

function findChromium(): string {
  const executablePath =
    process.env.WEND_CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true }),
    ).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH. Install Chromium or set WEND_CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    colorScheme: 'light',
    contextOptions: { reducedMotion: 'reduce' },
    // Without a GPU, software compositing costs less than an emulated one.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
    locale: 'en-GB',
    screenshot: 'only-on-failure',
    timezoneId: TIME_ZONE,
    viewport: STANDARD_PHONE.size,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: {
        deviceScaleFactor: Number(process.env.WEND_SCREENSHOT_SCALE ?? 1),
      },
    },
  ],
});
