import { act, screen, userEvent } from '@testing-library/react-native';

import { createSignedInStore } from 'test/createTestStore';
import { buildRoute } from 'test/factories';
import { PURCHASE } from 'test/fakeBilling';
import { createErrorResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';
import { acceptReceipts } from 'test/subscriptionServer';

const ENDPOINT = 'POST /routes/generate';
const NEW_ROUTE = buildRoute({ id: 'new-route', name: 'New route' });

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Previews an 8 km route, as after a lapse, and follows Regenerate's "See plans". */
async function openPaywallFromRegenerate() {
  const app = await createSignedInStore();
  const { server } = app.services;
  acceptReceipts(app.services);
  server.setHandler(ENDPOINT, () => ({ data: buildRoute({ requestedKm: 8 }) }));
  await renderWithApp(app);
  await screen.findByText('Current location');
  await pressButton('Generate');
  server.setHandler(ENDPOINT, () =>
    createErrorResponse(403, 'distance_limit_exceeded'),
  );
  await pressButton('Regenerate');
  await pressButton('See plans');
  server.setHandler(ENDPOINT, () => ({ data: NEW_ROUTE }));
  return app;
}

it('names the locked distance on the Paywall', async () => {
  await openPaywallFromRegenerate();

  expect(screen.getByText('8.0 km routes need Wend Plus.')).toBeOnTheScreen();
});

it('regenerates the route after the purchase', async () => {
  await openPaywallFromRegenerate();

  await pressButton(/^Subscribe/);
  await pressButton('Continue');

  expect(await screen.findByText(NEW_ROUTE.name)).toBeOnTheScreen();
});

it('regenerates the route when a deferred purchase is approved', async () => {
  const { services } = await openPaywallFromRegenerate();
  services.billing.purchase.mockResolvedValue({ status: 'deferred' });
  await pressButton(/^Subscribe/);
  await pressButton('Close');

  await act(async () => services.billing.emitStatusChange(PURCHASE));

  expect(await screen.findByText(NEW_ROUTE.name)).toBeOnTheScreen();
});
