import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

/** Shows `message` at the top of the screen, replacing the current toast. */
export function showToast(message: string, { tone = 'success', action }: ToastOptions = {}): void {
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: action || tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
