import { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { Services } from 'services/services';
import type { SessionTokens } from 'types/domain';
import { createApiFailure } from './apiFailure';

const ACCESS_TOKEN_KEY = 'accessToken';
const REFRESH_TOKEN_KEY = 'refreshToken';

/** The tokens of one sign-in. A request keeps to the credentials that it started with. */
interface Credentials {
  tokens: SessionTokens;
  pendingRefresh: Promise<void> | null;
}

/** The server refused the current credentials, and refused to renew them. */
export class SessionExpiredError extends Error {
  constructor(readonly isAccountDeleted: boolean) {
    super('The server refused the refresh token');
  }
}

export interface ApiClient {
  /** Sends the access token. A refused token triggers one refresh, shared by concurrent calls. */
  sendRequest(config: AxiosRequestConfig): Promise<unknown>;
  getTokens(): SessionTokens | null;
  /** Resolves to false when no tokens are stored. */
  restoreTokens(): Promise<boolean>;
  storeTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

function isTokenRefusal(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

export function createApiClient({
  httpClient,
  secureStorage,
  settingsStorage,
}: Services): ApiClient {
  let currentCredentials: Credentials | null = null;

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

  async function sendWithToken(
    config: AxiosRequestConfig,
    { accessToken }: SessionTokens,
  ): Promise<unknown> {
    const headers = { Authorization: `Bearer ${accessToken}` };
    return (await httpClient.request({ ...config, headers })).data;
  }

  async function sendWithRefresh(
    config: AxiosRequestConfig,
    credentials: Credentials,
  ): Promise<unknown> {
    const sentTokens = credentials.tokens;
    try {
      return await sendWithToken(config, sentTokens);
    } catch (error) {
      if (!isTokenRefusal(error)) throw error;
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
      if (!credentials) return (await httpClient.request(config)).data;
      try {
        return await sendWithRefresh(config, credentials);
      } catch (error) {
        if (isTokenRefusal(error) && credentials === currentCredentials) {
          const { code } = createApiFailure(error);
          throw new SessionExpiredError(code === 'account_deleted');
        }
        throw error;
      }
    },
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
