import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountdown } from 'hooks/common/useCountdown';
import { useAppDispatch } from 'hooks/common/useStore';
import {
  useRequestCodeMutation,
  useVerifyCodeMutation,
} from 'api/generatedApi';
import { completeSignIn } from 'store/session/sessionThunks';
import type { SessionTokens } from 'types/domain';
import { CODE_LENGTH, extractCode } from 'utils/signInCode';
import { showToast } from 'utils/toast';
import { useSignInTask } from './useSignInTask';

const RESEND_DELAY_SECONDS = 30;

export interface CodeForm {
  code: string;
  isBusy: boolean;
  errorMessage: string | null;
  /** Zero when a new code can be sent. */
  resendDelaySeconds: number;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeForm(email: string): CodeForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [requestCode] = useRequestCodeMutation();
  const [verifyCode] = useVerifyCodeMutation();
  const task = useSignInTask();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  // A code works once, so a retry after a dropped connection reuses its tokens.
  const issuedTokensRef = useRef<SessionTokens | null>(null);

  function signIn(fullCode: string): void {
    task.runTask(async () => {
      const tokens =
        issuedTokensRef.current ??
        (await verifyCode({ email, code: fullCode }).unwrap());
      issuedTokensRef.current = tokens;
      await dispatch(completeSignIn(tokens));
    });
  }

  function changeCode(text: string): void {
    const newCode = extractCode(text, code);
    setCode(newCode);
    task.setFailureCode(null);
    if (newCode.length === CODE_LENGTH && newCode !== code) signIn(newCode);
  }

  function resendCode(): void {
    task.runTask(async () => {
      await requestCode({ email }).unwrap();
      issuedTokensRef.current = null;
      setCode('');
      countdown.restartCountdown();
      showToast('success', t('signIn.codeResent'));
    });
  }

  const isCodeUnusable =
    task.failureCode === 'code_expired' ||
    task.failureCode === 'too_many_attempts';

  return {
    code,
    isBusy: task.isRunning,
    errorMessage: task.errorMessage,
    resendDelaySeconds: isCodeUnusable ? 0 : countdown.remainingSeconds,
    changeCode,
    submitCode: () => signIn(code),
    resendCode,
  };
}
