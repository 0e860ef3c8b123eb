import { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Services } from 'services/services';
import type { SessionTokens } from 'types/domain';
import type { ClockSample } from 'utils/serverClock';
import { createApiFailure } from './apiFailure';

const ACCESS_TOKEN_KEY = 'accessToken';
const REFRESH_TOKEN_KEY = 'refreshToken';
const SERVER_TIME_HEADER = 'server-time';

/** The tokens of one sign-in. A request keeps to the credentials that it started with. */
interface Credentials {
  tokens: SessionTokens;
  pendingRefresh: Promise<void> | null;
}

/** The server rejected the access token and the refresh token. */
export class SessionExpiredError extends Error {
  constructor(readonly isAccountDeleted: boolean) {
    super('The server rejected the refresh token');
  }
}

export interface ApiClient {
  /** Sends the access token. A rejected token triggers one refresh, shared by concurrent calls. */
  sendRequest(config: AxiosRequestConfig): Promise<unknown>;
  /** Returns the clock readings of the latest response, or null before the first. */
  getClockSample(): ClockSample | null;
  getTokens(): SessionTokens | null;
  /** Resolves to false when no tokens are stored. */
  restoreTokens(): Promise<boolean>;
  storeTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

export function createApiClient({
  clock,
  httpClient,
  secureStorage,
  settingsStorage,
}: Services): ApiClient {
  let currentCredentials: Credentials | null = null;
  let clockSample: ClockSample | null = null;

  async function fetchData(config: AxiosRequestConfig): Promise<unknown> {
    const sentAtMs = clock.getNowMs();
    const { data, headers } = await httpClient.request(config);
    const serverTime = headers[SERVER_TIME_HEADER];
    if (serverTime) {
      const serverTimeMs = Date.parse(serverTime);
      clockSample = { sentAtMs, serverTimeMs, receivedAtMs: clock.getNowMs() };
    }
    return data;
  }

  async function writeTokens(tokens: SessionTokens): Promise<void> {
    await Promise.all([
      secureStorage.setItem(REFRESH_TOKEN_KEY, tokens.refreshToken),
      settingsStorage.setItem(ACCESS_TOKEN_KEY, tokens.accessToken),
    ]);
  }

  async function refreshTokens(credentials: Credentials): Promise<void> {
    const { data } = await httpClient.post<SessionTokens>('/auth/refresh', {
      refreshToken: credentials.tokens.refreshToken,
    });
    credentials.tokens = data;
    if (credentials === currentCredentials) await writeTokens(data);
  }

  function sendWithToken(
    config: AxiosRequestConfig,
    { accessToken }: SessionTokens,
  ): Promise<unknown> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return fetchData({ ...config, headers });
  }

  async function sendWithRefresh(
    config: AxiosRequestConfig,
    credentials: Credentials,
  ): Promise<unknown> {
    const sentTokens = credentials.tokens;
    try {
      return await sendWithToken(config, sentTokens);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }
    if (credentials.tokens === sentTokens) {
      credentials.pendingRefresh ??= refreshTokens(credentials).finally(() => {
        credentials.pendingRefresh = null;
      });
      await credentials.pendingRefresh;
    }
    return sendWithToken(config, credentials.tokens);
  }

  return {
    async sendRequest(config) {
      const credentials = currentCredentials;
      if (!credentials) return fetchData(config);
      try {
        return await sendWithRefresh(config, credentials);
      } catch (error) {
        if (isUnauthorized(error) && credentials === currentCredentials) {
          const { code } = createApiFailure(error);
          throw new SessionExpiredError(code === 'account_deleted');
        }
        throw error;
      }
    },
    getClockSample: () => clockSample,
    getTokens: () => currentCredentials?.tokens ?? null,
    async restoreTokens() {
      const accessToken = await settingsStorage.getItem(ACCESS_TOKEN_KEY);
      const refreshToken = await secureStorage.getItem(REFRESH_TOKEN_KEY);
      if (!accessToken || !refreshToken) return false;
      currentCredentials = {
        tokens: { accessToken, refreshToken },
        pendingRefresh: null,
      };
      return true;
    },
    async storeTokens(tokens) {
      currentCredentials = { tokens, pendingRefresh: null };
      await writeTokens(tokens);
    },
    async clearTokens() {
      currentCredentials = null;
      await Promise.all([
        secureStorage.removeItem(REFRESH_TOKEN_KEY),
        settingsStorage.removeItem(ACCESS_TOKEN_KEY),
      ]);
    },
  };
}
