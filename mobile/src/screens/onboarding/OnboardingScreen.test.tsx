import { screen, userEvent } from '@testing-library/react-native';

import { completeSignIn } from 'store/session/sessionThunks';
import { createTestServices } from 'test/createTestServices';
import { launchStore, serveAccount } from 'test/createTestStore';
import { buildTokens } from 'test/factories';
import { renderWithApp } from 'test/renderWithApp';

async function renderLocationReason() {
  const services = createTestServices();
  services.locationProvider.permission = {
    access: 'undetermined',
    isPrecise: false,
  };
  serveAccount(services);
  const app = await launchStore(services);
  await app.store.dispatch(completeSignIn(buildTokens()));
  await renderWithApp(app);
  await screen.findByText('Start from your door');
}

it("leads from the location reason only to the system's prompt", async () => {
  await renderLocationReason();

  expect(screen.getByRole('button')).toHaveAccessibleName('Continue');
});

it('offers a manual start when the prompt ends without an answer', async () => {
  await renderLocationReason();

  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(
    await screen.findByRole('button', { name: 'Set start point manually' }),
  ).toBeVisible();
});
