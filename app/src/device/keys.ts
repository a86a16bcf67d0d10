import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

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

/** The style of a covered screen, which a browser's Tab key would otherwise still walk through. */
export const OUT_OF_REACH: object = Platform.OS === 'web' ? { visibility: 'hidden' } : {};
