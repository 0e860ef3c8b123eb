import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import path from 'node:path';

import { AppDriver } from './AppDriver';
import { captureScreen } from './captureScreen';
import { spaceOutClicks } from './spaceOutClicks';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface Fixtures {
  /** A phone with a new account's address. An error in its page fails the test. */
  app: AppDriver;
  /** Another phone with the same address and its own storage. */
  secondApp: AppDriver;
  /** Saves the current screen as screenshots/<scenario file>/<name>, in every variant. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  app: async ({ page }, provide) => {
    await page.addInitScript(spaceOutClicks);
    const app = new AppDriver(
      page,
      `walker-${randomUUID().slice(0, 8)}@example.com`,
    );
    await provide(app);
    await finishTest(app);
  },

  secondApp: async ({ app, browser }, provide) => {
    const context = await browser.newContext();
    await context.addInitScript(spaceOutClicks);
    const secondApp = new AppDriver(await context.newPage(), app.email);
    await provide(secondApp);
    await finishTest(secondApp);
    await context.close();
  },

  capture: async ({ app }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.screens.ts');
    await provide((name) =>
      captureScreen(app, path.join(SCREENSHOT_DIRECTORY, area, name)),
    );
  },
});

async function finishTest(app: AppDriver): Promise<void> {
  await app.page.context().unrouteAll({ behavior: 'ignoreErrors' });
  expect(app.errors, 'errors in the page').toEqual([]);
}

export { expect };
