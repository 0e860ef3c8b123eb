import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import {
  CORNER,
  FLOATING_SHADOW,
  SIZE,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { ToastTone } from 'utils/toast';

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => text1 && <ToastCard tone='success' message={text1} />,
  error: ({ text1 }) => text1 && <ToastCard tone='error' message={text1} />,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACE.x2} />;
}

interface ToastCardProps {
  tone: ToastTone;
  message: string;
}

function ToastCard({ tone, message }: ToastCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  useAnnouncement(message);

  return (
    <View role='status' style={styles.card}>
      <Icon
        name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        colour={tone === 'success' ? 'action' : 'destructive'}
      />
      <AppText variant='detailBold' style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      ...FLOATING_SHADOW,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      minHeight: SIZE.touchTarget,
      marginHorizontal: SPACE.side,
      paddingHorizontal: SPACE.x4,
      paddingVertical: SPACE.x2,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    message: { flexShrink: 1 },
  });
