import { connectivityChanged } from 'store/lifecycle';
import { selectRequestedKm } from 'store/plan/planSelectors';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import {
  completeSignIn,
  eraseLocalAccount,
  signOut,
} from 'store/session/sessionThunks';
import { createTestServices, START_TIME_MS } from 'test/createTestServices';
import {
  createSignedInStore,
  launchStore,
  serveAccount,
  type TestApp,
} from 'test/createTestStore';
import {
  buildSubscriber,
  buildTokens,
  buildUser,
  USER_ID,
} from 'test/factories';
import { createBillingMock, PURCHASE } from 'test/fakeBilling';
import {
  acceptReceipts,
  listSubmittedReceipts,
  RECEIPT_ENDPOINT,
  serveEndedPurchase,
} from 'test/subscriptionServer';
import type { User } from 'types/domain';
import { purchasePlan } from './purchaseThunks';

const HOUR_MS = 3_600_000;
const OTHER_USER = buildUser({ id: 'other-user' });
const LAPSED_USER = buildSubscriber({
  tier: 'free',
  subscriptionStatus: 'canceled',
});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function switchAccount({ store, services }: TestApp, user: User) {
  await store.dispatch(signOut());
  serveAccount(services, user);
  await store.dispatch(completeSignIn(buildTokens(user.id)));
  await flushPromises();
}

/** Counts the submissions that would bind a purchase to `user`. */
function countSubmissionsBy({ services }: TestApp, user: User) {
  return services.server
    .getRequests(RECEIPT_ENDPOINT)
    .filter(
      ({ accessToken, body }) =>
        accessToken === buildTokens(user.id).accessToken && !body.isRenewal,
    ).length;
}

describe('an unconfirmed purchase', () => {
  it('is confirmed when the connection returns', async () => {
    const { store, services } = await createSignedInStore();
    await store.dispatch(purchasePlan('monthly'));
    acceptReceipts(services);

    store.dispatch(connectivityChanged({ isOnline: true }));
    await flushPromises();

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });

  it('is retried with backoff', async () => {
    const { store, services } = await createSignedInStore();
    await store.dispatch(purchasePlan('monthly'));
    acceptReceipts(services);

    await jest.advanceTimersByTimeAsync(2_000);

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });

  it('is confirmed after the process ended with the payment sheet open', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.purchase.mockReturnValue(new Promise(() => undefined));
    void store.dispatch(purchasePlan('monthly'));
    await flushPromises();
    const billing = createBillingMock();
    billing.emitStatusChange(PURCHASE);
    acceptReceipts(services);

    const relaunchedApp = await launchStore({ ...services, billing });
    await flushPromises();

    expect(selectIsSubscriber(relaunchedApp.store.getState())).toBe(true);
  });

  it('is not submitted for the next account on the phone', async () => {
    const app = await createSignedInStore();
    await app.store.dispatch(purchasePlan('monthly'));

    await switchAccount(app, OTHER_USER);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countSubmissionsBy(app, OTHER_USER)).toBe(0);
  });

  it('is confirmed when its buyer signs in again', async () => {
    const app = await createSignedInStore();
    await app.store.dispatch(purchasePlan('monthly'));
    await switchAccount(app, OTHER_USER);
    acceptReceipts(app.services);

    await switchAccount(app, buildUser());

    expect(selectIsSubscriber(app.store.getState())).toBe(true);
  });
});

describe('a status change', () => {
  it('applies a lapse', async () => {
    const { store, services } = await createSignedInStore();
    acceptReceipts(services);
    await store.dispatch(purchasePlan('monthly'));
    acceptReceipts(services, LAPSED_USER);

    services.billing.emitStatusChange({ ...PURCHASE, receipt: 'lapsed' });
    await flushPromises();

    expect(selectIsSubscriber(store.getState())).toBe(false);
  });

  it('gives a deferred purchase to its buyer and not to the signed-in account', async () => {
    const app = await createSignedInStore();
    app.services.billing.purchase.mockResolvedValue({ status: 'deferred' });
    await app.store.dispatch(purchasePlan('monthly'));
    await switchAccount(app, OTHER_USER);

    app.services.billing.emitStatusChange(PURCHASE);
    await switchAccount(app, buildUser());

    expect(countSubmissionsBy(app, OTHER_USER)).toBe(0);
    expect(countSubmissionsBy(app, buildUser())).toBe(1);
  });

  it('gives a purchase to nobody when two accounts could have made it', async () => {
    const app = await createSignedInStore();
    app.services.billing.purchase.mockResolvedValue({ status: 'deferred' });
    await app.store.dispatch(purchasePlan('monthly'));
    await switchAccount(app, OTHER_USER);
    await app.store.dispatch(purchasePlan('monthly'));

    app.services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(listSubmittedReceipts(app.services)).toEqual([]);
  });

  it('gives no purchase to an account that cancelled the payment sheet', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
    await store.dispatch(purchasePlan('monthly'));

    services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(listSubmittedReceipts(services)).toEqual([]);
  });

  it('renews a subscription that was bought on another phone', async () => {
    const { store, services } = await createSignedInStore({
      user: LAPSED_USER,
    });
    acceptReceipts(services);

    services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });

  it('does not bind a purchase from another phone to a former subscriber', async () => {
    const app = await createSignedInStore({ user: LAPSED_USER });

    app.services.billing.emitStatusChange(PURCHASE);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(countSubmissionsBy(app, LAPSED_USER)).toBe(0);
  });

  it('does not give a purchase from another phone to a later buyer', async () => {
    const { store, services } = await createSignedInStore();
    services.billing.emitStatusChange(PURCHASE);
    await flushPromises();
    services.billing.purchase.mockRejectedValue(new Error('Already owned'));
    await store.dispatch(purchasePlan('monthly'));

    services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(listSubmittedReceipts(services)).toEqual([]);
  });

  it('does not pass the purchase of a deleted account to a former subscriber', async () => {
    const app = await createSignedInStore();
    const formerSubscriber = { ...LAPSED_USER, id: OTHER_USER.id };
    await app.store.dispatch(purchasePlan('monthly'));
    await app.store.dispatch(eraseLocalAccount(USER_ID));

    await switchAccount(app, formerSubscriber);

    expect(countSubmissionsBy(app, formerSubscriber)).toBe(0);
  });
});

describe('an ended purchase of the first account', () => {
  async function startSecondPurchase(status: 'deferred' | 'cancelled') {
    const app = await createSignedInStore();
    acceptReceipts(app.services);
    await app.store.dispatch(purchasePlan('monthly'));
    await switchAccount(app, OTHER_USER);
    serveEndedPurchase(app.services);
    app.services.billing.purchase.mockResolvedValue({ status });
    await app.store.dispatch(purchasePlan('monthly'));
    return app;
  }

  it('goes to the second account when its deferred payment is approved', async () => {
    const app = await startSecondPurchase('deferred');

    app.services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(countSubmissionsBy(app, OTHER_USER)).toBe(1);
  });

  it('does not go to a second account that cancelled the payment sheet', async () => {
    const app = await startSecondPurchase('cancelled');

    app.services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(countSubmissionsBy(app, OTHER_USER)).toBe(0);
  });
});

describe('the locked action of a deferred purchase', () => {
  async function deferPurchase() {
    const app = await createSignedInStore();
    acceptReceipts(app.services);
    app.services.billing.purchase.mockResolvedValue({ status: 'deferred' });
    await app.store.dispatch(
      purchasePlan('monthly', { type: 'distance', requestedKm: 8 }),
    );
    return app;
  }

  it('is performed at the approval', async () => {
    const { store, services } = await deferPurchase();

    services.billing.emitStatusChange(PURCHASE);
    await flushPromises();

    expect(selectRequestedKm(store.getState())).toBe(8);
  });

  it('is performed after a relaunch', async () => {
    const { services } = await deferPurchase();
    const billing = createBillingMock();
    billing.emitStatusChange(PURCHASE);

    const { store } = await launchStore({ ...services, billing });
    await flushPromises();

    expect(selectRequestedKm(store.getState())).toBe(8);
  });

  it('is not performed for another account', async () => {
    const app = await deferPurchase();

    await switchAccount(app, buildSubscriber({ id: OTHER_USER.id }));

    expect(selectRequestedKm(app.store.getState())).not.toBe(8);
  });
});

describe('the end of the period', () => {
  async function createSubscriberStore(remainingMs: number) {
    const services = createTestServices();
    jest.setSystemTime(START_TIME_MS);
    services.clock.getNowMs = () => Date.now();
    const currentPeriodEnd = new Date(
      START_TIME_MS + remainingMs,
    ).toISOString();
    return createSignedInStore({
      services,
      user: buildSubscriber({ currentPeriodEnd }),
    });
  }

  it('makes an open app re-read the user', async () => {
    const { store, services } = await createSubscriberStore(HOUR_MS);
    serveAccount(services, LAPSED_USER);

    await jest.advanceTimersByTimeAsync(HOUR_MS - 1);
    expect(selectIsSubscriber(store.getState())).toBe(true);
    await jest.advanceTimersByTimeAsync(1);
    expect(selectIsSubscriber(store.getState())).toBe(false);
  });

  it('is checked again while the clock of the phone runs ahead of the server', async () => {
    const { store, services } = await createSubscriberStore(1_000);
    await jest.advanceTimersByTimeAsync(1_000);
    serveAccount(services, LAPSED_USER);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(selectIsSubscriber(store.getState())).toBe(false);
  });

  it('keeps the last known tier while the server is unreachable', async () => {
    const { store, services } = await createSubscriberStore(1_000);
    services.server.isReachable = false;

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(selectIsSubscriber(store.getState())).toBe(true);
  });

  it('causes no early request when it is a year away', async () => {
    const { services } = await createSubscriberStore(365 * 24 * HOUR_MS);
    const requestCount = services.server.getRequests('GET /me').length;

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(services.server.getRequests('GET /me')).toHaveLength(requestCount);
  });
});
