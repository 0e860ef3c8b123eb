import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { NavigationContainer } from '@react-navigation/native';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  STORE_TIMEOUT_MS,
  type PurchaseResult,
} from 'services/billing/billing';
import { noVendorBilling } from 'services/billing/noVendorBilling';
import { selectLibrarySummary } from 'store/library/librarySlice';
import { selectRequestedKm } from 'store/plan/planSelectors';
import { selectActiveWallpaperId } from 'store/widget/widgetSelectors';
import { createSignedInStore, type TestApp } from 'test/createTestStore';
import { buildRoute } from 'test/factories';
import { PURCHASE } from 'test/fakeBilling';
import { createErrorResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';
import { acceptReceipts, PREPARE_ENDPOINT } from 'test/subscriptionServer';
import type { LockedAction, StackParams } from 'types/navigation';
import { PaywallScreen } from './PaywallScreen';

const Stack = createNativeStackNavigator<StackParams>();
const DISTANCE_ACTION: LockedAction = { type: 'distance', requestedKm: 8 };
const FAVOURITE_ACTION: LockedAction = {
  type: 'favourite',
  route: buildRoute(),
};
const WALLPAPER_ACTION: LockedAction = {
  type: 'wallpaper',
  wallpaperId: 'dusk',
};

function renderPaywall(app: TestApp, lockedAction?: LockedAction) {
  return renderWithApp(
    app,
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen
          name='Paywall'
          component={PaywallScreen}
          initialParams={{ lockedAction }}
        />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function purchaseFrom(lockedAction: LockedAction) {
  const app = await createSignedInStore();
  acceptReceipts(app.services);
  await renderPaywall(app, lockedAction);
  await pressButton(/^Subscribe/);
  await screen.findByText('Welcome to Plus');
  return app.store;
}

it.each([
  ['8.0 km routes need Wend Plus.', DISTANCE_ACTION],
  ['You’ve used your 3 free favourites.', FAVOURITE_ACTION],
  ['Dusk is a Wend Plus wallpaper.', WALLPAPER_ACTION],
])('explains the lock with "%s"', async (reason, lockedAction) => {
  await renderPaywall(await createSignedInStore(), lockedAction);

  expect(screen.getByText(reason)).toBeOnTheScreen();
});

it('states the limits in miles as Home’s slider reaches them', async () => {
  await renderPaywall(
    await createSignedInStore({ preferences: { units: 'mi' } }),
  );

  expect(screen.getByText('Routes up to 18.5 mi')).toBeOnTheScreen();
  expect(screen.getByText('Free routes go up to 3 mi')).toBeOnTheScreen();
});

it('purchases the plan that the user selected', async () => {
  const app = await createSignedInStore();
  await renderPaywall(app);

  await userEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
  await pressButton('Subscribe for $4.00 a month');

  expect(app.services.billing.purchase).toHaveBeenCalledWith('monthly');
});

it('opens one payment sheet for a double tap', async () => {
  const app = await createSignedInStore();
  let closeSheet!: (result: PurchaseResult) => void;
  app.services.billing.purchase.mockReturnValue(
    new Promise((resolve) => (closeSheet = resolve)),
  );
  await renderPaywall(app);
  const button = await screen.findByRole('button', { name: /^Subscribe/ });

  await userEvent.press(button);
  await userEvent.press(button);
  await act(async () => closeSheet({ status: 'cancelled' }));

  expect(app.services.billing.purchase).toHaveBeenCalledTimes(1);
});

it('sets the locked distance after a purchase', async () => {
  const store = await purchaseFrom(DISTANCE_ACTION);

  expect(selectRequestedKm(store.getState())).toBe(8);
});

it('saves the locked favourite after a purchase', async () => {
  const store = await purchaseFrom(FAVOURITE_ACTION);

  await waitFor(() =>
    expect(selectLibrarySummary(store.getState())?.favourites.itemCount).toBe(
      1,
    ),
  );
});

it('applies the locked wallpaper after a purchase', async () => {
  const store = await purchaseFrom(WALLPAPER_ACTION);

  expect(selectActiveWallpaperId(store.getState())).toBe('dusk');
});

it('offers the plans again, with no error, after a cancelled purchase', async () => {
  const app = await createSignedInStore();
  app.services.billing.purchase.mockResolvedValue({ status: 'cancelled' });
  await renderPaywall(app);

  await pressButton(/^Subscribe/);

  expect(
    await screen.findByRole('button', { name: /^Subscribe/ }),
  ).toBeEnabled();
  expect(screen.queryByText('The purchase didn’t go through')).toBeNull();
});

it('says that a payment failed', async () => {
  const app = await createSignedInStore();
  app.services.billing.purchase.mockRejectedValue(new Error('declined'));
  await renderPaywall(app);

  await pressButton(/^Subscribe/);

  expect(
    await screen.findByText('The purchase didn’t go through'),
  ).toBeOnTheScreen();
});

it('retries an unconfirmed purchase without a second payment', async () => {
  const app = await createSignedInStore();
  await renderPaywall(app);
  await pressButton(/^Subscribe/);
  await screen.findByText('Your purchase is safe');
  acceptReceipts(app.services);

  await pressButton('Try again');

  expect(await screen.findByText('Welcome to Plus')).toBeOnTheScreen();
  expect(app.services.billing.purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['Your purchase is safe', { status: 'purchased', purchase: PURCHASE }],
  ['Waiting for your store', { status: 'deferred' }],
] as const)('reopens with "%s" and no Subscribe', async (notice, result) => {
  const app = await createSignedInStore();
  app.services.billing.purchase.mockResolvedValue(result);
  await renderPaywall(app);
  await pressButton(/^Subscribe/);
  await screen.findByText(notice);
  await screen.unmountAsync();

  await renderPaywall(app);

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
});

it('offers the plans again after a deferred purchase is dismissed', async () => {
  const app = await createSignedInStore();
  app.services.billing.purchase.mockResolvedValue({ status: 'deferred' });
  await renderPaywall(app);
  await pressButton(/^Subscribe/);

  await pressButton('Choose a plan again');

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeEnabled();
});

it('says that the store account subscribes for another Wend account', async () => {
  const app = await createSignedInStore();
  app.services.billing.restore.mockResolvedValue(PURCHASE);
  app.services.server.setHandler(PREPARE_ENDPOINT, () =>
    createErrorResponse(409, 'receipt_in_use'),
  );
  await renderPaywall(app);

  await pressButton(/^Subscribe/);

  expect(
    await screen.findByText('This store account already has Wend Plus'),
  ).toBeOnTheScreen();
});

describe('with a store that does not answer', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('offers a retry after STORE_TIMEOUT_MS', async () => {
    const app = await createSignedInStore();
    app.services.billing.getPlans.mockReturnValue(new Promise(() => undefined));
    await renderPaywall(app);

    await act(() => jest.advanceTimersByTimeAsync(STORE_TIMEOUT_MS));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

it('says that there is nothing to restore', async () => {
  await renderPaywall(await createSignedInStore());

  await pressButton('Restore purchase');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('shows "Plans unavailable" with no store attached', async () => {
  const app = await createSignedInStore();
  app.services.billing.getPlans.mockImplementation(noVendorBilling.getPlans);

  await renderPaywall(app);

  expect(await screen.findByText('Plans unavailable')).toBeOnTheScreen();
});

it('loads the plans again after a store failure', async () => {
  const app = await createSignedInStore();
  app.services.billing.getPlans.mockRejectedValueOnce(
    new Error('store unreachable'),
  );
  await renderPaywall(app);

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: /^Annual/ })).toBeChecked();
});
