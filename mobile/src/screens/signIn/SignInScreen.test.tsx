import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { launchStore, serveAccount } from 'test/createTestStore';
import { buildTokens } from 'test/factories';
import { createErrorResponse } from 'test/fakeServer';
import { renderWithApp } from 'test/renderWithApp';

async function submitAddress(address = 'aino@example.org') {
  const app = await launchStore();
  const { server } = app.services;
  server.setHandler('POST /auth/code', () => ({ status: 204 }));
  server.setHandler('POST /auth/verify', () => ({ data: buildTokens() }));
  await renderWithApp(app);
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), address);
  await userEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  return { ...app, server };
}

async function enterCode() {
  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    '123456',
  );
}

it('names an incomplete address without a request', async () => {
  const { server } = await submitAddress('aino@example');

  expect(
    screen.getByText('That doesn’t look like an e-mail address'),
  ).toBeVisible();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

it('offers a new code after the countdown', async () => {
  const { services } = await submitAddress();
  await screen.findByText('Send a new code in 30 s');

  services.clock.nowMs += 30_000;

  expect(
    await screen.findByRole(
      'button',
      { name: 'Send a new code' },
      { timeout: 5000 },
    ),
  ).toBeVisible();
});

it('offers a new code at once after too many tries', async () => {
  const { server } = await submitAddress();
  server.setHandler('POST /auth/verify', () =>
    createErrorResponse(429, 'too_many_attempts'),
  );

  await enterCode();

  expect(
    await screen.findByRole('button', { name: 'Send a new code' }),
  ).toBeVisible();
});

it('does not spend the code again when the connection drops after it was accepted', async () => {
  const { server, services } = await submitAddress();
  await enterCode();
  await screen.findByText('No connection, try again');
  serveAccount(services);

  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  await screen.findByText('Step 2 of 2');
  expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
});

it('keeps the view that avoids the keyboard from one step to the next', async () => {
  await submitAddress();
  await screen.findByLabelText('Six-digit code');
  const codeStepView = screen.UNSAFE_getByType(KeyboardAvoidingView).instance;

  await userEvent.press(
    screen.getByRole('button', { name: 'Use another e-mail address' }),
  );

  const emailStepView = screen.UNSAFE_getByType(KeyboardAvoidingView).instance;
  expect(emailStepView === codeStepView).toBe(true);
});

it("keeps the code field's caret, which carries the Paste menu", async () => {
  await submitAddress();

  expect(await screen.findByLabelText('Six-digit code')).not.toHaveProp(
    'caretHidden',
  );
});
