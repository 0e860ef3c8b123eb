import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToastArea } from 'components/feedback/toastArea';
import { CodeStep } from 'components/signIn/CodeStep';
import { EmailStep } from 'components/signIn/EmailStep';
import { Wordmark } from 'components/signIn/Wordmark';
import { ArtworkPage } from 'components/ui/ArtworkPage';
import { IconButton } from 'components/ui/IconButton';
import { useEmailForm } from 'hooks/signIn/useEmailForm';
import { SPACE } from 'theme';

/** Both steps share one page: a page that mounts under an open keyboard does not avoid it. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useEmailForm();
  // The wordmark is wider than a button, so a toast covers all of it rather than a part.
  useToastArea(form.recipient ? {} : { left: SPACE.side, right: SPACE.side });
  const backButton = (
    <IconButton
      variant='floating'
      icon='chevron-back'
      label={t('signIn.changeEmail')}
      onPress={form.clearRecipient}
    />
  );

  return (
    <ArtworkPage
      scene='signIn'
      corner={form.recipient ? backButton : <Wordmark />}
    >
      {form.recipient ? (
        <CodeStep email={form.recipient} onBack={form.clearRecipient} />
      ) : (
        <EmailStep form={form} />
      )}
    </ArtworkPage>
  );
}
