import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import type { AppDriver } from './AppDriver';
import { SMALL_PHONE, STANDARD_PHONE } from './devices';

/** Ordered so that each step changes one thing, and the last restores the default. */
const VARIANTS = [
  { device: STANDARD_PHONE, colorScheme: 'dark' },
  { device: SMALL_PHONE, colorScheme: 'dark' },
  { device: SMALL_PHONE, colorScheme: 'light' },
  { device: STANDARD_PHONE, colorScheme: 'light' },
] as const;

const QUIET_PERIOD_MS = 300;
const SETTLE_TIMEOUT_MS = 3000;

/** Writes each variant into the directory `outputPath`, and all side by side to `outputPath`.png. */
export async function captureScreen(
  app: AppDriver,
  outputPath: string,
): Promise<void> {
  const images: Buffer[] = [];
  for (const { device, colorScheme } of VARIANTS) {
    await app.setDevice(device);
    await app.page.emulateMedia({ colorScheme });
    await waitUntilSettled(app.page);
    const { width, height } = device.size;
    images.unshift(
      await app.page.screenshot({
        path: path.join(outputPath, `${colorScheme}-${width}x${height}.png`),
        style: '[data-testid="dev-panel-handle"] { display: none; }',
      }),
    );
  }

  await sharp(images, {
    join: { across: images.length, shim: 12, background: '#808080' },
  }).toFile(`${outputPath}.png`);
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(waitForQuietDocument, {
    quietPeriodMs: QUIET_PERIOD_MS,
    timeoutMs: SETTLE_TIMEOUT_MS,
  });
  await expect(
    page.locator('[data-testid="map"][aria-busy="true"]:visible'),
  ).toHaveCount(0);
}

/** Runs in the page. Resolves when the DOM stops changing, or at the timeout if it never does. */
function waitForQuietDocument(options: {
  quietPeriodMs: number;
  timeoutMs: number;
}): Promise<void> {
  return new Promise((resolve) => {
    let quietTimer: ReturnType<typeof setTimeout>;
    const observer = new MutationObserver(restartQuietTimer);

    function finishWaiting(): void {
      observer.disconnect();
      resolve();
    }

    function restartQuietTimer(): void {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(finishWaiting, options.quietPeriodMs);
    }

    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    // A resize reaches the page with its next frame.
    requestAnimationFrame(restartQuietTimer);
    setTimeout(finishWaiting, options.timeoutMs);
  });
}
