import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { RowGroup } from './RowGroup';
import { SignOutDialog } from './SignOutDialog';

export function AccountGroup(): ReactElement {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState<'signOut' | 'delete' | null>(null);

  return (
    <>
      <RowGroup title={t('settings.account')}>
        <ActionRow
          icon='log-out'
          title={t('account.signOut')}
          destination='dialog'
          onPress={() => setDialog('signOut')}
        />
        <ActionRow
          isDestructive
          icon='trash'
          title={t('account.delete')}
          destination='dialog'
          onPress={() => setDialog('delete')}
        />
      </RowGroup>
      {dialog === 'signOut' && (
        <SignOutDialog onCancel={() => setDialog(null)} />
      )}
      {dialog === 'delete' && (
        <DeleteAccountDialog onCancel={() => setDialog(null)} />
      )}
    </>
  );
}
