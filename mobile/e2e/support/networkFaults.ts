import type { Page } from '@playwright/test';

import type { ApiError, ErrorCode } from '../../src/types/domain';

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

export async function rejectNextRequest(
  page: Page,
  path: string,
  code: ErrorCode,
  details?: ApiError['details'],
): Promise<void> {
  await page.route(
    (url) => url.pathname === path,
    (route) =>
      route.fulfill({ status: 422, json: { code, message: code, details } }),
    { times: 1 },
  );
}
