import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

const WITH_ACTION_MS = 8000;

export function showToast(
  message: string,
  action?: { label: string; onPress: () => unknown },
): void {
  toast(message, {
    // The same message again replaces the first.
    id: message,
    duration: action && WITH_ACTION_MS,
    action: action && {
      label: action.label,
      onClick() {
        toast.dismiss(message);
        action.onPress();
      },
    },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const clearToasts = (): void => void toast.dismiss();
