import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WendLogo } from 'components/artwork/WendLogo';
import { AppText } from 'components/ui/AppText';
import { SPACE } from 'theme';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <WendLogo size={34} />
      <AppText variant='sheetTitle'>{t('signIn.appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: SPACE.x2 },
});
