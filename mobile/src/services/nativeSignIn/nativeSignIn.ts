import type { ComponentType } from 'react';

export interface NativeCredential {
  provider: 'apple' | 'google';
  idToken: string;
  nonce?: string;
  authorizationCode?: string;
}

export interface NativeSignInButtonProps {
  isDark: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export interface NativeSignIn {
  /** The platform's official sign-in button. */
  Button: ComponentType<NativeSignInButtonProps>;
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<NativeCredential | null>;
}
