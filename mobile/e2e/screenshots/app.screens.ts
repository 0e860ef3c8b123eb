import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SPLASH_OPTIONS } from '../../config/splashOptions';
import { test } from '../support/fixtures';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function buildSplashRule({
  image,
  backgroundColor,
}: typeof SPLASH_OPTIONS.dark): string {
  const data = readFileSync(path.join(PROJECT_DIRECTORY, image), 'base64');
  return `html {
    height: 100%;
    background: ${backgroundColor} url(data:image/png;base64,${data})
      center / ${SPLASH_OPTIONS.imageWidth}px no-repeat;
  }`;
}

// The operating system draws the splash, so the preview has none.
test('splash, rendered from its config', async ({ page, capture }) => {
  await page.setContent(`<!doctype html><style>
    ${buildSplashRule(SPLASH_OPTIONS)}
    @media (prefers-color-scheme: dark) { ${buildSplashRule(SPLASH_OPTIONS.dark)} }
  </style>`);
  await capture('splash');
});

test('unexpected error', async ({ app, page, capture }) => {
  await app.launchSignedIn();
  await page.evaluate(() =>
    wendDev.store.dispatch({ type: 'session/launchFailed' }),
  );
  await capture('unexpected-error');
});
