import { createContext, use, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, Text, type TextStyle } from 'react-native';
import { toast } from 'sonner-native';

const WITH_ACTION_MS = 8000;

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export const ToastActionStyle = createContext<TextStyle>({});

/** The library's own button has no role. */
function ActionButton({ id, label, onPress }: ToastAction & { id: string }): ReactNode {
  function press(): void {
    toast.dismiss(id);
    onPress();
  }
  return (
    <Pressable role="button" onPress={press}>
      <Text style={use(ToastActionStyle)}>{label}</Text>
    </Pressable>
  );
}

export function showToast(message: string, action?: ToastAction): void {
  toast(message, {
    // The same message again replaces the first.
    id: message,
    duration: action && WITH_ACTION_MS,
    action: action && <ActionButton id={message} {...action} />,
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export const clearToasts = (): void => void toast.dismiss();
