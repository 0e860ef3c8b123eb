import type { Page } from '@playwright/test';

import type { ErrorCode } from '../../src/types/domain';

/** Leaves the next request to `path` unanswered until the returned function is called. */
export async function holdNextRequest(
  page: Page,
  path: string,
): Promise<() => void> {
  let releaseRequest = (): void => undefined;
  const release = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(
    (url) => url.pathname === path,
    (route) => release.then(() => route.continue()),
    { times: 1 },
  );
  return releaseRequest;
}

export async function refuseNextRequest(
  page: Page,
  path: string,
  code: ErrorCode,
): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    (route) => route.fulfill({ status: 422, json: { code, message: code } }),
    { times: 1 },
  );
}
