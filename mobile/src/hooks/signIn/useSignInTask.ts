import { useState } from 'react';

import { useExclusiveAction } from 'hooks/common/useExclusiveAction';
import { i18n } from 'i18n';
import { getFailureCode, type FailureCode } from 'api/apiFailure';
import { getFailureMessage } from 'api/failureMessage';

export interface SignInTask {
  isRunning: boolean;
  failureCode: FailureCode | null;
  errorMessage: string | null;
  /** Ignores the call while an earlier task is running. */
  runTask: (task: () => Promise<void>) => void;
  setFailureCode: (code: FailureCode | null) => void;
}

function getSignInMessage(code: FailureCode): string {
  switch (code) {
    case 'invalid_email':
    case 'code_incorrect':
    case 'code_expired':
    case 'too_many_attempts':
    case 'email_unavailable':
    case 'native_token_invalid':
      return i18n.t(`signIn.errors.${code}`);
    default:
      return getFailureMessage(code);
  }
}

/** The busy and error state of one sign-in step. */
export function useSignInTask(): SignInTask {
  const { isRunning, runExclusive } = useExclusiveAction();
  const [failureCode, setFailureCode] = useState<FailureCode | null>(null);

  function runTask(task: () => Promise<void>): void {
    setFailureCode(null);
    void runExclusive(() =>
      task().catch((error: unknown) => setFailureCode(getFailureCode(error))),
    );
  }

  const errorMessage = failureCode && getSignInMessage(failureCode);
  return { isRunning, failureCode, errorMessage, runTask, setFailureCode };
}
