import type { ReactElement } from 'react';

import { ActionButton } from 'components/ui/ActionButton';
import type {
  NativeCredential,
  NativeSignIn,
  NativeSignInButtonProps,
} from 'services/nativeSignIn/nativeSignIn';
import type { SharedServices } from 'services/services';
import { TEST_LOGINS } from '../testLogins';

function AppleButton({
  isDisabled,
  onPress,
}: NativeSignInButtonProps): ReactElement {
  return (
    <ActionButton
      variant='secondary'
      icon='logo-apple'
      label='Continue with Apple'
      isDisabled={isDisabled}
      onPress={onPress}
    />
  );
}

/** Signs in with an identity token that the dev backend signs with its own key. */
export class FakeNativeSignIn implements NativeSignIn {
  readonly Button = AppleButton;
  /** The account that the system dialog returns; null cancels the dialog. */
  email: string | null = TEST_LOGINS.walker;

  constructor(private readonly services: SharedServices) {}

  async isAvailable(): Promise<boolean> {
    return true;
  }

  async requestCredential(): Promise<NativeCredential | null> {
    if (this.email === null) return null;

    const provider = 'apple';
    const nonce = this.services.generateId();
    const { data } = await this.services.httpClient.post<{ idToken: string }>(
      '/dev/native-token',
      { provider, email: this.email, nonce },
    );
    return { provider, idToken: data.idToken, nonce };
  }
}
