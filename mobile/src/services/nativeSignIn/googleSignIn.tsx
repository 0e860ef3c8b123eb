import {
  GoogleSignin,
  GoogleSigninButton,
} from '@react-native-google-signin/google-signin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZE } from 'theme/scales';
import type { NativeSignIn, NativeSignInButtonProps } from './nativeSignIn';

function GoogleButton({
  isDark,
  isDisabled,
  onPress,
}: NativeSignInButtonProps): ReactElement {
  return (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={isDark ? 'dark' : 'light'}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    />
  );
}

/** `webClientId` becomes the token's audience. Without it, Google sign-in is unavailable. */
export function createGoogleSignIn(
  webClientId: string | undefined,
): NativeSignIn {
  return {
    Button: GoogleButton,
    async isAvailable() {
      if (webClientId === undefined) return false;
      // The library rejects, and never resolves to false, without Play services.
      return GoogleSignin.hasPlayServices({
        showPlayServicesUpdateDialog: false,
      }).catch(() => false);
    },
    async requestCredential() {
      GoogleSignin.configure({ webClientId });
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') return null;

      // A remaining Google session would skip the account picker at the next sign-in.
      await GoogleSignin.signOut();
      const { idToken } = response.data;
      if (!idToken) throw new Error('The Google credential lacks idToken.');
      return { provider: 'google', idToken };
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: SIZE.button },
});
