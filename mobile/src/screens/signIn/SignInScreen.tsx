import type { ReactElement } from 'react';

import { CodeStep } from 'components/signIn/CodeStep';
import { EmailStep } from 'components/signIn/EmailStep';
import { useEmailForm } from 'hooks/signIn/useEmailForm';

export function SignInScreen(): ReactElement {
  const form = useEmailForm();
  return form.recipient ? (
    <CodeStep email={form.recipient} onBack={form.clearRecipient} />
  ) : (
    <EmailStep form={form} />
  );
}
