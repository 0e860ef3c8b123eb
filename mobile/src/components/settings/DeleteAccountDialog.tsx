import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from 'components/ui/AppText';
import { ConfirmDialog } from 'components/ui/ConfirmDialog';
import { Icon } from 'components/ui/Icon';
import { Notice } from 'components/ui/Notice';
import { Touchable } from 'components/ui/Touchable';
import { STORE_SUBSCRIPTIONS_URL } from 'constants/links';
import { useAppSelector } from 'hooks/common/useStore';
import { useAccountDeletion } from 'hooks/settings/useAccountDeletion';
import { selectUser } from 'store/session/sessionSlice';
import { SPACE } from 'theme';
import { openLink } from 'utils/openLink';

export function DeleteAccountDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  const { isDeleting, errorMessage, startDeletion } = useAccountDeletion();
  // The confirm button opens under the row's position, where a double tap would press it.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <ConfirmDialog
      isDestructive
      title={t('account.deleteTitle')}
      message={t('account.deleteMessage', { email: user?.email ?? '' })}
      confirmLabel={t('account.deleteConfirm')}
      isBusy={isDeleting}
      isConfirmDisabled={!isAcknowledged}
      onConfirm={startDeletion}
      onCancel={onCancel}
    >
      {/* Shown to free users too: the store may bill a purchase that the server has not seen. */}
      <Notice
        tone='caution'
        title={t('account.billingTitle')}
        detail={t('account.billingDetail')}
        action={{
          label: t('subscription.action.active'),
          onPress: () => openLink(STORE_SUBSCRIPTIONS_URL),
        }}
      />
      <Touchable
        role='checkbox'
        aria-label={t('account.deleteAcknowledgement')}
        aria-checked={isAcknowledged}
        disabled={isDeleting}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
        style={styles.acknowledgement}
      >
        <Icon
          name={isAcknowledged ? 'checkbox' : 'square-outline'}
          size={24}
          colour={isAcknowledged ? 'destructive' : 'secondaryText'}
        />
        <AppText variant='rowTitle' style={styles.label}>
          {t('account.deleteAcknowledgement')}
        </AppText>
      </Touchable>
      {errorMessage && <Notice tone='error' title={errorMessage} />}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  acknowledgement: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.x2,
    marginVertical: -SPACE.x1,
  },
  label: { flex: 1 },
});
