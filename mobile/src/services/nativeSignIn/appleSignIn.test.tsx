import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Apple from 'expo-apple-authentication';
import { createHash, randomUUID } from 'node:crypto';

import { createAppleSignIn } from './appleSignIn';

jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  AppleAuthenticationButton: jest.requireActual('react-native').Text,
  signInAsync: jest.fn(),
}));

const signInAsync = jest.mocked(Apple.signInAsync);

async function computeSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

function setAppleResponse(identityToken: string | null) {
  signInAsync.mockResolvedValue({
    identityToken,
    authorizationCode: 'code',
  } as Apple.AppleAuthenticationCredential);
}

const appleSignIn = createAppleSignIn({
  computeSha256,
  generateId: randomUUID,
});

beforeEach(() => setAppleResponse('token'));

it('returns the token and the authorization code', async () => {
  await expect(appleSignIn.requestCredential()).resolves.toMatchObject({
    provider: 'apple',
    idToken: 'token',
    authorizationCode: 'code',
  });
});

it('gives Apple the digest of the nonce that it returns', async () => {
  const credential = await appleSignIn.requestCredential();

  expect(signInAsync.mock.lastCall?.[0]?.nonce).toBe(
    await computeSha256(credential!.nonce!),
  );
});

it('uses a new nonce for each request', async () => {
  const first = await appleSignIn.requestCredential();
  const second = await appleSignIn.requestCredential();

  expect(first?.nonce).not.toBe(second?.nonce);
});

it('resolves to null when the user cancels', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  await expect(appleSignIn.requestCredential()).resolves.toBeNull();
});

it('rejects when the request fails', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(appleSignIn.requestCredential()).rejects.toEqual({
    code: 'ERR_REQUEST_FAILED',
  });
});

it('rejects a credential without a token', async () => {
  setAppleResponse(null);

  await expect(appleSignIn.requestCredential()).rejects.toThrow(
    'identityToken',
  );
});

it.each([
  { isDisabled: false, pressCount: 1 },
  { isDisabled: true, pressCount: 0 },
])(
  'reports $pressCount presses when isDisabled is $isDisabled',
  ({ isDisabled, pressCount }) => {
    const onPress = jest.fn();
    render(
      <appleSignIn.Button
        isDark={false}
        isDisabled={isDisabled}
        onPress={onPress}
      />,
    );

    fireEvent.press(screen.getByRole('text'));

    expect(onPress).toHaveBeenCalledTimes(pressCount);
  },
);
