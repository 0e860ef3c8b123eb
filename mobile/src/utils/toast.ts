import Toast from 'react-native-toast-message';

export type ToastTone = 'success' | 'error';

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message });
}
