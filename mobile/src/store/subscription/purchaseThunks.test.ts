import { PAYMENT_TIMEOUT_MS, STORE_TIMEOUT_MS } from 'services/billing/billing';
import { connectivityChanged } from 'store/lifecycle';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { refreshUser } from 'store/session/sessionThunks';
import { createSignedInStore } from 'test/createTestStore';
import { buildUser } from 'test/factories';
import { PURCHASE } from 'test/fakeBilling';
import { createErrorResponse, type FakeResponse } from 'test/fakeServer';
import {
  acceptReceipts,
  listSubmittedReceipts,
  PREPARE_ENDPOINT,
  RECEIPT_ENDPOINT,
  serveEndedPurchase,
} from 'test/subscriptionServer';
import { selectUnconfirmedReceipt } from './subscriptionSlice';
import { purchasePlan, restorePurchase } from './purchaseThunks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('purchasePlan', () => {
  it('makes a subscriber once the server accepts the receipt', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services);

    expect(await store.dispatch(purchasePlan('monthly'))).toBe('subscribed');

    expect(listSubmittedReceipts(services)).toEqual([PURCHASE.receipt]);
    expect(selectIsSubscriber(store.getState())).toBe(true);
  });

  it.each(['cancelled', 'deferred'] as const)(
    'submits nothing when the purchase is %s',
    async (status) => {
      const { store, services } = await createSignedInStore();
      services.billing.purchase.mockResolvedValue({ status });

      expect(await store.dispatch(purchasePlan('monthly'))).toBe(status);

      expect(listSubmittedReceipts(services)).toEqual([]);
    },
  );

  it('reports a failed payment', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.purchase.mockRejectedValue(new Error('declined'));

    expect(await store.dispatch(purchasePlan('monthly'))).toBe(
      'purchaseFailed',
    );
  });

  it('does not open the payment sheet while offline', async () => {
    const { store, services } = await createSignedInStore();
    store.dispatch(connectivityChanged({ isOnline: false }));

    expect(await store.dispatch(purchasePlan('monthly'))).toBe('offline');

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it.each([
    [409, 'receipt_in_use', 'receiptInUse'],
    [400, 'receipt_invalid', 'receiptInvalid'],
  ] as const)(
    'drops a receipt rejected with %i %s',
    async (status, code, outcome) => {
      const { store, services } = await createSignedInStore();
      services.server.setHandler(RECEIPT_ENDPOINT, () =>
        createErrorResponse(status, code),
      );

      expect(await store.dispatch(purchasePlan('monthly'))).toBe(outcome);

      expect(selectUnconfirmedReceipt(store.getState())).toBeNull();
    },
  );

  it('keeps the free tier until the server has confirmed the receipt', async () => {
    const { store } = await createSignedInStore();

    expect(await store.dispatch(purchasePlan('monthly'))).toBe('unconfirmed');

    expect(selectIsSubscriber(store.getState())).toBe(false);
  });

  it('keeps the new tier when an earlier read of the user answers late', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services);
    services.server.setHandler(
      'GET /me',
      () =>
        new Promise<FakeResponse>((resolve) =>
          setTimeout(resolve, 500, { data: buildUser() }),
        ),
    );

    void store.dispatch(refreshUser());
    void store.dispatch(purchasePlan('monthly'));
    await jest.advanceTimersByTimeAsync(500);

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });
});

describe('purchasePlan on a store account with an earlier purchase', () => {
  async function createStore(response?: FakeResponse) {
    const app = await createSignedInStore();
    acceptReceipts(app.services);
    app.services.billing.restore.mockResolvedValue(PURCHASE);
    if (response)
      app.services.server.setHandler(PREPARE_ENDPOINT, () => response);
    return app;
  }

  it.each([
    [
      'is active for another account',
      createErrorResponse(409, 'receipt_in_use'),
      'storeAccountInUse',
    ],
    [
      'is active and unbound',
      { data: { isPaymentRequired: false } },
      'subscribed',
    ],
    ['cannot be checked', undefined, 'offline'],
  ])('takes no payment when it %s', async (_description, response, outcome) => {
    const { store, services } = await createStore(response);

    expect(await store.dispatch(purchasePlan('monthly'))).toBe(outcome);

    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('takes the payment when it has ended', async () => {
    const { store, services } = await createStore();
    serveEndedPurchase(services);

    await store.dispatch(purchasePlan('monthly'));

    expect(listSubmittedReceipts(services)).toEqual([PURCHASE.receipt]);
  });

  it('takes the payment when its receipt no longer verifies', async () => {
    const { store, services } = await createStore(
      createErrorResponse(400, 'receipt_invalid'),
    );

    await store.dispatch(purchasePlan('monthly'));

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });
});

describe('a store that does not answer', () => {
  it.each([
    ['restorePurchase', restorePurchase()],
    ['purchasePlan', purchasePlan('monthly')],
  ])('ends %s after STORE_TIMEOUT_MS', async (_name, thunk) => {
    const { store, services } = await createSignedInStore();
    services.billing.restore.mockReturnValue(new Promise(() => undefined));

    const outcome = store.dispatch(thunk);
    await jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS);

    expect(await outcome).toBe('storeUnreachable');
  });

  it('ends a payment after PAYMENT_TIMEOUT_MS', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.purchase.mockReturnValue(new Promise(() => undefined));

    const outcome = store.dispatch(purchasePlan('monthly'));
    await jest.advanceTimersByTimeAsync(PAYMENT_TIMEOUT_MS);

    expect(await outcome).toBe('purchaseTimedOut');
  });

  it('submits a payment that completes after the timeout', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services);
    services.billing.purchase.mockReturnValue(
      new Promise((resolve) =>
        setTimeout(resolve, 2 * PAYMENT_TIMEOUT_MS, {
          status: 'purchased',
          purchase: PURCHASE,
        }),
      ),
    );

    void store.dispatch(purchasePlan('monthly'));
    await jest.advanceTimersByTimeAsync(2 * PAYMENT_TIMEOUT_MS);

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });
});

describe('restorePurchase', () => {
  it('submits the purchase of the store account', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services);
    services.billing.restore.mockResolvedValue(PURCHASE);

    expect(await store.dispatch(restorePurchase())).toBe('subscribed');
  });

  it('reports a store account with no purchase', async () => {
    const { store } = await createSignedInStore();

    expect(await store.dispatch(restorePurchase())).toBe('nothingToRestore');
  });

  it('reports a purchase whose period has ended', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services, buildUser({ subscriptionStatus: 'canceled' }));
    services.billing.restore.mockResolvedValue(PURCHASE);

    expect(await store.dispatch(restorePurchase())).toBe('expired');
  });

  it('reports a store failure', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.restore.mockRejectedValue(new Error('store unreachable'));

    expect(await store.dispatch(restorePurchase())).toBe('storeUnreachable');
  });
});
