import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error';

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** Twice the default, so that there is time to reach the button. */
const ACTION_VISIBILITY_MS = 8000;

export function showToast(
  tone: ToastTone,
  message: string,
  action?: ToastAction,
): void {
  Toast.show({
    type: tone,
    text1: message,
    ...(action && { props: { action }, visibilityTime: ACTION_VISIBILITY_MS }),
  });
}
