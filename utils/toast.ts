import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type: 'success' | 'error', message: string, durationMs: number): void {
  Toast.show({ type, text1: message, visibilityTime: durationMs });
  // iOS has no live regions, so `aria-live` would leave VoiceOver silent.
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message, 2_500);
}

export function showErrorToast(message: string): void {
  showToast('error', message, 5_000);
}
