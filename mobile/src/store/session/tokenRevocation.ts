import type { KeyValueStorage } from 'services/storage/keyValueStorage';
import { UNTRACKED_MUTATION } from 'api/baseApi';
import { wendApi } from 'api/generatedApi';
import type { AppThunk } from 'store/types';

const PENDING_TOKENS_KEY = 'tokensToRevoke';

async function readPendingTokens(storage: KeyValueStorage): Promise<string[]> {
  return JSON.parse((await storage.getItem(PENDING_TOKENS_KEY)) ?? '[]');
}

function writePendingTokens(
  storage: KeyValueStorage,
  tokens: string[],
): Promise<void> {
  return tokens.length === 0
    ? storage.removeItem(PENDING_TOKENS_KEY)
    : storage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

export function queueRevocation(refreshToken: string): AppThunk {
  return async (_dispatch, _getState, { services: { secureStorage } }) => {
    const tokens = await readPendingTokens(secureStorage);
    await writePendingTokens(secureStorage, [...tokens, refreshToken]);
  };
}

/** A token stays queued until the server has confirmed its revocation. */
export function revokePendingTokens(): AppThunk {
  return async (dispatch, _getState, { services: { secureStorage } }) => {
    for (const refreshToken of await readPendingTokens(secureStorage)) {
      const { error } = await dispatch(
        wendApi.endpoints.signOut.initiate(
          { refreshToken },
          UNTRACKED_MUTATION,
        ),
      );
      if (error) return;
      const tokens = await readPendingTokens(secureStorage);
      await writePendingTokens(
        secureStorage,
        tokens.filter((token) => token !== refreshToken),
      );
    }
  };
}
