import * as Apple from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER, SIZE } from 'theme/scales';
import type { SharedServices } from '../services';
import type { NativeSignIn, NativeSignInButtonProps } from './nativeSignIn';

const CANCELLATION_CODE = 'ERR_REQUEST_CANCELED';

function AppleButton({
  isDark,
  isDisabled,
  onPress,
}: NativeSignInButtonProps): ReactElement {
  const { BLACK, WHITE } = Apple.AppleAuthenticationButtonStyle;
  return (
    <View style={isDisabled && styles.disabled}>
      <Apple.AppleAuthenticationButton
        buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={isDark ? WHITE : BLACK}
        cornerRadius={CORNER.button}
        // The native button has no disabled state.
        onPress={() => !isDisabled && onPress()}
        style={styles.button}
      />
    </View>
  );
}

function ignoreCancellation(error: { code?: string }): null {
  if (error.code === CANCELLATION_CODE) return null;
  throw error;
}

export function createAppleSignIn({
  computeSha256,
  generateId,
}: Pick<SharedServices, 'computeSha256' | 'generateId'>): NativeSignIn {
  return {
    Button: AppleButton,
    isAvailable: Apple.isAvailableAsync,
    async requestCredential() {
      // The token carries the digest, and the server asks for the value behind it,
      // so an intercepted token signs no one in.
      const nonce = generateId();
      const credential = await Apple.signInAsync({
        requestedScopes: [Apple.AppleAuthenticationScope.EMAIL],
        nonce: await computeSha256(nonce),
      }).catch(ignoreCancellation);
      if (credential === null) return null;

      const { identityToken, authorizationCode } = credential;
      if (!identityToken || !authorizationCode) {
        throw new Error(
          'The Apple credential lacks identityToken or authorizationCode.',
        );
      }
      return {
        provider: 'apple',
        idToken: identityToken,
        nonce,
        authorizationCode,
      };
    },
  };
}

const styles = StyleSheet.create({
  button: { height: SIZE.button },
  disabled: { opacity: 0.5 },
});
