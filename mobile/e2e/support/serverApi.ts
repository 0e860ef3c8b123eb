import type { AxiosInstance } from 'axios';

import { createHttpSyncApi } from 'test/httpSyncApi';
import type { ServerApi } from 'test/syncDevice';
import { fetchTokens } from '../../dev/devInbox';

export async function signInClient(
  client: AxiosInstance,
  email: string,
): Promise<void> {
  const { accessToken } = await fetchTokens(client, email);
  client.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
}

/** The real backend, for a device of `createSyncDevice`. */
export function createServerApi(client: AxiosInstance): ServerApi {
  return {
    ...createHttpSyncApi(client),
    getPreferences: async () => (await client.get('/me/preferences')).data,
    putPreferences: async (input) =>
      (await client.put('/me/preferences', input)).data,
  };
}
