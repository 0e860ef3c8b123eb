import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LandscapeArtwork } from 'components/artwork/LandscapeArtwork';
import { PaywallConfirmation } from 'components/subscription/PaywallConfirmation';
import { PaywallOffer } from 'components/subscription/PaywallOffer';
import { IconButton } from 'components/ui/IconButton';
import { useGoBack } from 'hooks/common/useGoBack';
import { useAppSelector } from 'hooks/common/useStore';
import { usePaywallAction } from 'hooks/subscription/usePaywallAction';
import { selectIsSubscriber } from 'store/session/sessionSlice';
import { CORNER, SIZE, SPACE, useStyles, type Palette } from 'theme';
import type { StackParams } from 'types/navigation';

/** Keeps the close button over the artwork on a short screen. */
const MIN_ARTWORK_HEIGHT = SIZE.touchTarget + 2 * SPACE.x3 + CORNER.sheet;

export function PaywallScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isSubscriber = useAppSelector(selectIsSubscriber);
  const lockedAction = route.params?.lockedAction;
  const closePaywall = useGoBack();
  usePaywallAction(lockedAction);

  return (
    <View style={styles.page} onAccessibilityEscape={closePaywall}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <LandscapeArtwork
          scene='paywall'
          style={[
            styles.artwork,
            { minHeight: insets.top + MIN_ARTWORK_HEIGHT },
          ]}
        />
        <View
          style={[
            styles.sheet,
            { paddingBottom: Math.max(insets.bottom, SPACE.x4) },
          ]}
        >
          {isSubscriber ? (
            <PaywallConfirmation
              lockedAction={lockedAction}
              onContinue={closePaywall}
            />
          ) : (
            <PaywallOffer lockedAction={lockedAction} />
          )}
        </View>
      </ScrollView>
      <IconButton
        variant='floating'
        icon='close'
        label={t('common.close')}
        onPress={closePaywall}
        style={[styles.closeButton, { top: insets.top + SPACE.x3 }]}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: palette.card },
    content: { flexGrow: 1 },
    artwork: { flexGrow: 1 },
    sheet: {
      gap: SPACE.side,
      marginTop: -CORNER.sheet,
      paddingTop: SPACE.side,
      paddingHorizontal: SPACE.side,
      borderTopLeftRadius: CORNER.sheet,
      borderTopRightRadius: CORNER.sheet,
      backgroundColor: palette.card,
    },
    closeButton: { position: 'absolute', right: SPACE.x4 },
  });
