import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import type { AppDriver } from './AppDriver';
import { SMALL_PHONE, STANDARD_PHONE } from './devices';

/** Ordered so that each step changes one setting, and the last restores the default. */
const VARIANTS = [
  { device: STANDARD_PHONE, colorScheme: 'dark' },
  { device: SMALL_PHONE, colorScheme: 'dark' },
  { device: SMALL_PHONE, colorScheme: 'light' },
  { device: STANDARD_PHONE, colorScheme: 'light' },
] as const;

/** `maxFrameCount` ends the wait on a screen that never stops changing. */
const SETTLE_OPTIONS = { quietFrameCount: 12, maxFrameCount: 120 };

/** Writes each variant into the directory `outputPath`, and all side by side to `outputPath`.png. */
export async function captureScreen(
  app: AppDriver,
  outputPath: string,
): Promise<void> {
  const images: Buffer[] = [];
  for (const { device, colorScheme } of VARIANTS) {
    if (app.page.viewportSize()?.width !== device.size.width) {
      // The web reports a new layout for a resize but not for new padding, so the insets go first.
      await app.setSafeAreaInsets(device.safeAreaInsets);
      await waitUntilSettled(app.page);
      await app.page.setViewportSize(device.size);
    }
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
  await page.evaluate(waitForQuietDocument, SETTLE_OPTIONS);
  await expect(
    page.locator('[data-testid="map"][aria-busy="true"]:visible'),
  ).toHaveCount(0);
}

/** Runs in the page. Counts frames rather than time, so that a slow machine waits longer. */
async function waitForQuietDocument({
  quietFrameCount,
  maxFrameCount,
}: typeof SETTLE_OPTIONS): Promise<void> {
  let frameIndex = 0;
  let lastMutationFrameIndex = 0;
  const observer = new MutationObserver(() => {
    lastMutationFrameIndex = frameIndex;
  });
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });

  while (
    frameIndex - lastMutationFrameIndex < quietFrameCount &&
    frameIndex < maxFrameCount
  ) {
    await new Promise(requestAnimationFrame);
    frameIndex += 1;
  }
  observer.disconnect();
}
