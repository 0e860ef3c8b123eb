import {
  GoogleSignin,
  type User,
} from '@react-native-google-signin/google-signin';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const library = jest.mocked(GoogleSignin);
const googleSignIn = createGoogleSignIn('web-client');

function setGoogleResponse(idToken: string | null) {
  library.signIn.mockResolvedValue({
    type: 'success',
    data: { idToken } as User,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  library.hasPlayServices.mockResolvedValue(true);
  setGoogleResponse('token');
});

it('is available with a client id and Play services', async () => {
  await expect(googleSignIn.isAvailable()).resolves.toBe(true);
});

it('is unavailable without a client id', async () => {
  await expect(createGoogleSignIn(undefined).isAvailable()).resolves.toBe(
    false,
  );
});

it('is unavailable without Play services', async () => {
  library.hasPlayServices.mockRejectedValue({
    code: 'PLAY_SERVICES_NOT_AVAILABLE',
  });

  await expect(googleSignIn.isAvailable()).resolves.toBe(false);
});

it('returns a token for the web client', async () => {
  const credential = await googleSignIn.requestCredential();

  expect(library.configure).toHaveBeenCalledWith({ webClientId: 'web-client' });
  expect(credential).toEqual({ provider: 'google', idToken: 'token' });
});

it('ends the Google session, so that the next sign-in offers every account', async () => {
  await googleSignIn.requestCredential();

  expect(library.signOut).toHaveBeenCalled();
});

it('resolves to null when the user cancels', async () => {
  library.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  await expect(googleSignIn.requestCredential()).resolves.toBeNull();
});

it('rejects a credential without a token', async () => {
  setGoogleResponse(null);

  await expect(googleSignIn.requestCredential()).rejects.toThrow('idToken');
});
