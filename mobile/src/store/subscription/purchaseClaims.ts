import type { KeyValueStorage } from 'services/storage/keyValueStorage';
import { createTaskQueue } from 'utils/taskQueue';

const CLAIMS_KEY = 'purchaseClaims';

interface StoredClaims {
  /** Users who opened the payment sheet and have neither cancelled nor received a purchase. */
  buyerIds: string[];
  claimantIdsByTransactionId: Partial<Record<string, string[]>>;
}

const NO_CLAIMS: StoredClaims = {
  buyerIds: [],
  claimantIdsByTransactionId: {},
};

/**
 * Records which users bought or restored each purchase on this phone. The store reports
 * a purchase to whoever is signed in, and the server binds it to the first who submits it.
 */
export interface PurchaseClaims {
  addBuyer(userId: string): Promise<void>;
  removeBuyer(userId: string): Promise<void>;
  /** Resolves to the previous claimants. */
  replaceClaimantIds(
    transactionId: string,
    userIds: string[],
  ): Promise<string[]>;
  /**
   * Assigns a new `transactionId` to the sole buyer, and otherwise to nobody. The assignment
   * is stored, so a later buyer cannot inherit a purchase that was made on another phone.
   */
  resolveClaimantIds(transactionId: string): Promise<string[]>;
  removeUser(userId: string): Promise<void>;
}

function excludeId(ids: string[] = [], excludedId: string): string[] {
  return ids.filter((id) => id !== excludedId);
}

export function createPurchaseClaims(storage: KeyValueStorage): PurchaseClaims {
  const enqueueTask = createTaskQueue();

  function updateClaims<Result>(
    mutateClaims: (claims: StoredClaims) => Result,
  ): Promise<Result> {
    return enqueueTask(async () => {
      const json =
        (await storage.getItem(CLAIMS_KEY)) ?? JSON.stringify(NO_CLAIMS);
      const claims: StoredClaims = JSON.parse(json);
      const result = mutateClaims(claims);
      const newJson = JSON.stringify(claims);
      if (newJson !== json) await storage.setItem(CLAIMS_KEY, newJson);
      return result;
    });
  }

  return {
    addBuyer: (userId) =>
      updateClaims((claims) => {
        claims.buyerIds = [...excludeId(claims.buyerIds, userId), userId];
      }),
    removeBuyer: (userId) =>
      updateClaims((claims) => {
        claims.buyerIds = excludeId(claims.buyerIds, userId);
      }),
    replaceClaimantIds: (transactionId, userIds) =>
      updateClaims((claims) => {
        const claimantIds = claims.claimantIdsByTransactionId;
        const previousIds = claimantIds[transactionId] ?? [];
        claimantIds[transactionId] = userIds;
        return previousIds;
      }),
    resolveClaimantIds: (transactionId) =>
      updateClaims((claims) => {
        const { buyerIds, claimantIdsByTransactionId: claimantIds } = claims;
        if (!claimantIds[transactionId]) claims.buyerIds = [];
        return (claimantIds[transactionId] ??=
          buyerIds.length === 1 ? buyerIds : []);
      }),
    removeUser: (userId) =>
      updateClaims((claims) => {
        const claimantIds = claims.claimantIdsByTransactionId;
        for (const [transactionId, ids] of Object.entries(claimantIds)) {
          claimantIds[transactionId] = excludeId(ids, userId);
        }
        claims.buyerIds = excludeId(claims.buyerIds, userId);
      }),
  };
}
