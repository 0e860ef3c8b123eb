import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { FieldError } from 'components/ui/FieldError';
import { useHardwareBack } from 'hooks/common/useHardwareBack';
import { useCodeForm } from 'hooks/signIn/useCodeForm';
import { SPACE } from 'theme';
import { CODE_LENGTH } from 'utils/signInCode';
import { CodeField } from './CodeField';

interface Props {
  email: string;
  onBack: () => void;
}

export function CodeStep({ email, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useCodeForm(email);
  const isResendDelayed = form.resendDelaySeconds > 0;
  useHardwareBack(onBack);

  return (
    <>
      <AppText role='heading' variant='pageTitle'>
        {t('signIn.codeTitle')}
      </AppText>
      <AppText colour='secondaryText' style={styles.detail}>
        {t('signIn.codeDetail', { email })}
      </AppText>
      <CodeField
        label={t('signIn.codeLabel')}
        code={form.code}
        isInvalid={form.errorMessage !== null}
        onChangeText={form.changeCode}
      />
      {form.errorMessage ? <FieldError message={form.errorMessage} /> : null}
      <ActionButton
        label={t('signIn.submitCode')}
        isBusy={form.isBusy}
        isDisabled={form.code.length < CODE_LENGTH}
        onPress={form.submitCode}
      />
      {isResendDelayed ? (
        <AppText colour='secondaryText' style={styles.countdown}>
          {t('signIn.resendCountdown', { seconds: form.resendDelaySeconds })}
        </AppText>
      ) : (
        <ActionButton
          variant='link'
          label={t('signIn.resend')}
          isDisabled={form.isBusy}
          onPress={form.resendCode}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -SPACE.x2, marginBottom: SPACE.x1 },
  countdown: {
    paddingVertical: 11,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
