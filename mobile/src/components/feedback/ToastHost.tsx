import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from 'components/ui/AppText';
import { Icon } from 'components/ui/Icon';
import { Touchable } from 'components/ui/Touchable';
import { useAnnouncement } from 'components/ui/useAnnouncement';
import {
  CORNER,
  FLOATING_SHADOW,
  MAX_COMPACT_FONT_SCALE,
  SIZE,
  SPACE,
  useStyles,
  type Palette,
} from 'theme';
import type { ToastAction, ToastTone } from 'utils/toast';
import { SetToastAreaContext, type ToastArea } from './toastArea';

/** Clears a floating button at either side of the screen. */
const DEFAULT_SIDE_INSET = SPACE.x4 + SIZE.touchTarget + SPACE.x2;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible, props }) =>
    isVisible &&
    text1 && <ToastCard tone='success' message={text1} action={props.action} />,
  error: ({ text1, isVisible, props }) =>
    isVisible &&
    text1 && <ToastCard tone='error' message={text1} action={props.action} />,
};

/**
 * Shows toasts over `children`, by default between the buttons in the top corners. A screen
 * with other content there calls `useToastArea`. Touches pass through a toast without an action.
 */
export function ToastHost({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [area, setArea] = useState<ToastArea | null>(null);
  const {
    top = insets.top + SPACE.x2,
    left = DEFAULT_SIDE_INSET,
    right = DEFAULT_SIDE_INSET,
  } = area ?? {};

  return (
    <SetToastAreaContext value={setArea}>
      {children}
      <View style={[styles.area, { top, left, right }]}>
        <Toast
          config={TOAST_CONFIG}
          topOffset={0}
          swipeable={false}
          animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        />
      </View>
    </SetToastAreaContext>
  );
}

interface ToastCardProps {
  tone: ToastTone;
  message: string;
  action?: ToastAction;
}

function ToastCard({ tone, message, action }: ToastCardProps): ReactElement {
  const styles = useStyles(buildStyles);
  useAnnouncement(message);

  return (
    <View role='status' style={[styles.card, action && styles.actionCard]}>
      <Icon
        name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        colour={tone === 'success' ? 'action' : 'destructive'}
      />
      <AppText
        variant='detailBold'
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText
            variant='detailBold'
            colour='action'
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    area: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
    card: {
      ...FLOATING_SHADOW,
      alignSelf: 'stretch',
      justifyContent: 'center',
      pointerEvents: 'none',
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.x2,
      minHeight: SIZE.touchTarget,
      paddingHorizontal: SPACE.x3,
      paddingVertical: SPACE.x2,
      borderRadius: CORNER.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.card,
    },
    actionCard: { pointerEvents: 'auto', paddingVertical: 0, paddingRight: 0 },
    message: { flexShrink: 1 },
    action: {
      justifyContent: 'center',
      minHeight: SIZE.touchTarget,
      marginLeft: 'auto',
      paddingHorizontal: SPACE.x3,
    },
  });
