import { waitFor } from '@testing-library/react-native';

import { selectLibrarySummary } from 'store/library/librarySlice';
import { requestSync } from 'store/library/syncThunks';
import type { TestApp } from './createTestStore';

export function buildPageResponse(items: unknown[] = []) {
  return {
    data: { items, nextCursor: String(items.length), hasMore: false, epoch: 0 },
  };
}

/** Completes the first sync against a server that has no items. Uploads still fail. */
export async function pullEmptyLibrary({ store, services }: TestApp) {
  services.server.setHandler('GET /favourites', () => buildPageResponse());
  services.server.setHandler('GET /recordings', () => buildPageResponse());
  await waitFor(() =>
    expect(selectLibrarySummary(store.getState())).not.toBeNull(),
  );
  await store.dispatch(requestSync());
}
