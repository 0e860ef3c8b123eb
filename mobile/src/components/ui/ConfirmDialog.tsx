import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from 'theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { DialogFrame } from './DialogFrame';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action. Mount it to show it; `children` appear below the message. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy = false,
  isConfirmDisabled = false,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <DialogFrame title={title} onDismiss={() => isBusy || onCancel()}>
      <AppText colour='secondaryText'>{message}</AppText>
      {children}
      <View style={styles.actions}>
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          isDisabled={isConfirmDisabled}
          isThrottled
          onPress={onConfirm}
        />
        <ActionButton
          label={cancelLabel ?? t('common.cancel')}
          variant='secondary'
          isDisabled={isBusy}
          isThrottled
          onPress={onCancel}
        />
      </View>
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACE.x2, marginTop: SPACE.x2 },
});
