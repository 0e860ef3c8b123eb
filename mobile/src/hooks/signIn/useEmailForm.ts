import { useState } from 'react';

import { useRequestCodeMutation } from 'api/generatedApi';
import { useSignInTask } from './useSignInTask';

// Catches typing slips without a request; the server validates the address in full.
const EMAIL_SHAPE = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export interface EmailForm {
  email: string;
  /** The address that a code went to, which moves the screen to code entry. */
  recipient: string | null;
  isSending: boolean;
  errorMessage: string | null;
  changeEmail: (email: string) => void;
  sendCode: () => void;
  clearRecipient: () => void;
}

export function useEmailForm(): EmailForm {
  const [email, setEmail] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const [requestCode] = useRequestCodeMutation();
  const { isRunning, errorMessage, runTask, setFailureCode } = useSignInTask();

  function sendCode(): void {
    const address = email.trim().toLowerCase();
    if (!EMAIL_SHAPE.test(address)) {
      setFailureCode('invalid_email');
      return;
    }
    runTask(async () => {
      await requestCode({ email: address }).unwrap();
      setRecipient(address);
    });
  }

  return {
    email,
    recipient,
    isSending: isRunning,
    errorMessage,
    changeEmail(newEmail) {
      setEmail(newEmail);
      setFailureCode(null);
    },
    sendCode,
    clearRecipient: () => setRecipient(null),
  };
}
