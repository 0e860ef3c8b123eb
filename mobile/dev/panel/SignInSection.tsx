import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from 'components/ui/TextField';
import { useAppSelector } from 'hooks/common/useStore';
import { selectUser } from 'store/session/sessionSlice';
import type { DevControls } from '../devControls';
import { fetchInboxCode } from '../devInbox';
import { TEST_LOGINS } from '../testLogins';
import { PanelButton, PanelSection, PanelText } from './PanelSection';

export function SignInSection({
  controls,
}: {
  controls: DevControls;
}): ReactElement {
  const user = useAppSelector(selectUser);
  const [email, setEmail] = useState<string>(TEST_LOGINS.walker);
  const [status, setStatus] = useState('');

  const signIn = (testEmail: string): Promise<void> =>
    controls
      .signIn(testEmail)
      .catch((error: Error) => setStatus(`Sign-in failed: ${error.message}`));

  const readCode = (): Promise<void> =>
    fetchInboxCode(controls.services.httpClient, email).then(
      (code) => setStatus(`Code: ${code}`),
      (error: Error) => setStatus(`No code for ${email}: ${error.message}`),
    );

  if (user) {
    return (
      <PanelSection title='Account'>
        <PanelText>{`${user.email} (${user.tier})`}</PanelText>
      </PanelSection>
    );
  }

  return (
    <PanelSection title='Test logins'>
      {Object.values(TEST_LOGINS).map((testEmail) => (
        <PanelButton
          key={testEmail}
          label={testEmail}
          onPress={() => signIn(testEmail)}
        />
      ))}
      <View style={styles.field}>
        <TextField
          label='Inbox address'
          autoCapitalize='none'
          inputMode='email'
          value={email}
          onChangeText={setEmail}
        />
      </View>
      <PanelButton label='Read inbox code' onPress={readCode} />
      {status !== '' && <PanelText>{status}</PanelText>}
    </PanelSection>
  );
}

const styles = StyleSheet.create({ field: { width: '100%' } });
