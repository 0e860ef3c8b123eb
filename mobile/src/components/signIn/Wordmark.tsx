import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WendLogo } from 'components/artwork/WendLogo';
import { AppText } from 'components/ui/AppText';
import { CORNER, FLOATING_SHADOW, SPACE, useStyles, type Palette } from 'theme';

/** Has its own ground, since a short page or the keyboard puts any part of the landscape behind it. */
export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.wordmark}>
      <WendLogo size={32} />
      <AppText variant='button' maxFontSizeMultiplier={1.3}>
        {t('signIn.appName')}
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    wordmark: {
      ...FLOATING_SHADOW,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      padding: 6,
      paddingRight: SPACE.x3,
      borderRadius: CORNER.button,
      backgroundColor: palette.card,
    },
  });
