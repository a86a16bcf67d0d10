import { createContext, use, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { toast, Toaster as Sonner } from 'sonner-native';
import { WITH_ACTION_MS, type ToastAction, type ToasterProps } from './toast-options';

const ActionStyle = createContext<ToasterProps['look']['action'] | undefined>(undefined);

/** The library's own button has no role. */
function ActionButton({ id, label, onPress }: ToastAction & { id: string }): ReactNode {
  function press(): void {
    toast.dismiss(id);
    onPress();
  }
  return (
    <Pressable role="button" onPress={press}>
      <Text style={use(ActionStyle)}>{label}</Text>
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

export function Toaster({ look, ...placing }: ToasterProps): ReactNode {
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.layer]}>
      <ActionStyle value={look.action}>
        <Sonner
          {...placing}
          icons={{ info: <></> }}
          toastOptions={{
            style: look.box,
            textContainerStyle: styles.line,
            titleStyle: { ...look.message, flex: 1, fontWeight: '400' },
            buttonsStyle: styles.buttons,
          }}
        />
      </ActionStyle>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { maxWidth: 480, marginHorizontal: 'auto', pointerEvents: 'box-none' },
  line: { flexDirection: 'row', alignItems: 'center' },
  buttons: { marginTop: 0 },
});
