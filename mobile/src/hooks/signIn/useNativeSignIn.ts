import { useEffect, useState } from 'react';

import { useAppDispatch } from 'hooks/common/useStore';
import { useServices } from 'services/servicesContext';
import { useSignInNativeMutation } from 'api/generatedApi';
import { completeSignIn } from 'store/session/sessionThunks';
import { useSignInTask } from './useSignInTask';

export interface NativeSignInState {
  isAvailable: boolean;
  isSigningIn: boolean;
  errorMessage: string | null;
  signIn: () => void;
}

export function useNativeSignIn(): NativeSignInState {
  const dispatch = useAppDispatch();
  const { nativeSignIn } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);
  const [signInNative] = useSignInNativeMutation();
  const { isRunning, errorMessage, runTask } = useSignInTask();

  useEffect(() => {
    void nativeSignIn.isAvailable().then(setIsAvailable);
  }, [nativeSignIn]);

  function signIn(): void {
    runTask(async () => {
      const credential = await nativeSignIn.requestCredential();
      if (!credential) return;
      const tokens = await signInNative(credential).unwrap();
      await dispatch(completeSignIn(tokens));
    });
  }

  return { isAvailable, isSigningIn: isRunning, errorMessage, signIn };
}
