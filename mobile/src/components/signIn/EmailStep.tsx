import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLink } from 'components/settings/LegalLink';
import { ActionButton } from 'components/ui/ActionButton';
import { AppText } from 'components/ui/AppText';
import { FieldError } from 'components/ui/FieldError';
import { Notice } from 'components/ui/Notice';
import { TextField } from 'components/ui/TextField';
import { useAppSelector } from 'hooks/common/useStore';
import type { EmailForm } from 'hooks/signIn/useEmailForm';
import { useNativeSignIn } from 'hooks/signIn/useNativeSignIn';
import { useServices } from 'services/servicesContext';
import { selectHasSessionExpired } from 'store/session/sessionSlice';
import { SPACE, usePalette } from 'theme';

export function EmailStep({ form }: { form: EmailForm }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { Button: NativeButton } = useServices().nativeSignIn;
  const native = useNativeSignIn();
  const hasSessionExpired = useAppSelector(selectHasSessionExpired);

  return (
    <>
      <AppText role='heading' variant='hero'>
        {t('signIn.headline')}
      </AppText>
      {hasSessionExpired ? (
        <Notice tone='info' title={t('signIn.sessionExpired')} />
      ) : (
        <AppText colour='secondaryText' style={styles.tagline}>
          {t('signIn.tagline')}
        </AppText>
      )}
      <TextField
        label={t('signIn.emailLabel')}
        icon='mail-outline'
        value={form.email}
        errorMessage={form.errorMessage}
        inputMode='email'
        autoComplete='email'
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='send'
        onChangeText={form.changeEmail}
        onSubmitEditing={form.sendCode}
      />
      <ActionButton
        label={t(form.isSending ? 'signIn.sending' : 'signIn.sendCode')}
        isBusy={form.isSending}
        isDisabled={native.isSigningIn}
        onPress={form.sendCode}
      />
      {native.isAvailable && (
        <NativeButton
          isDark={palette.isDark}
          isDisabled={native.isSigningIn || form.isSending}
          onPress={native.signIn}
        />
      )}
      {native.errorMessage ? (
        <FieldError message={native.errorMessage} />
      ) : null}
      <View style={styles.legalLinks}>
        <LegalLink screenName='Terms' />
        <LegalLink screenName='Privacy' />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  legalLinks: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACE.x8,
    marginVertical: -SPACE.x2,
  },
  tagline: { marginTop: -SPACE.x1, marginBottom: SPACE.x2 },
});
