import type { KeyboardEvent } from 'react';
import { Platform, type View } from 'react-native';

/** Props that make a focused control answer the keys of a browser. */
export function onKeys(actions: Record<string, (() => unknown) | undefined>): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}

/** A browser leaves the focus nowhere when the control that had it is removed. */
export function catchLostFocus(control: View | null): void {
  if (Platform.OS === 'web' && document.activeElement === document.body) control?.focus();
}

/** The style of a covered screen, which a browser's Tab key would otherwise still walk through. */
export const OUT_OF_REACH: object = Platform.OS === 'web' ? { visibility: 'hidden' } : {};
