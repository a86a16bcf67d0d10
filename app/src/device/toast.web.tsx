import type { ReactNode } from 'react';
import { toast, Toaster as Sonner } from 'sonner';
import { WITH_ACTION_MS, type ToastAction, type ToasterProps } from './toast-options';

// Sonner Native advises the original for a browser, which then needs no Reanimated.

/** What React Native for Web takes for the system's font. */
const fontFamily = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, sans-serif';

export function showToast(message: string, action?: ToastAction): void {
  toast(message, {
    id: message,
    duration: action && WITH_ACTION_MS,
    action: action && { label: action.label, onClick: () => action.onPress() },
  });
}

export const clearToasts = (): void => void toast.dismiss();

export function Toaster({ look, offset, ...placing }: ToasterProps): ReactNode {
  return (
    <Sonner
      {...placing}
      dir="ltr"
      expand
      offset={offset}
      mobileOffset={{ top: offset, bottom: offset }}
      toastOptions={{
        style: { ...look.box, ...look.message, fontFamily, border: 0, boxShadow: 'none' },
        actionButtonStyle: { ...look.action, fontFamily, background: 'none' },
      }}
    />
  );
}
