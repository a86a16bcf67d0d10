import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { onKeys } from '@/device/keys';
import { linkProps } from '@/device/link';
import { open } from './navigation';
import { TARGET } from './tokens';

/** What a tap does. With both, `onPress` does the navigating. */
export interface Action {
  href?: string;
  onPress?: () => unknown;
}

export interface TappableProps extends Action, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: it has a role, is big enough for a thumb, and shows a press. */
export function Tappable({ href, onPress, role, style, ...props }: TappableProps): ReactNode {
  return (
    <Pressable
      role={role ?? (href ? 'link' : 'button')}
      {...(href ? linkProps(href, onPress ?? (() => open(href))) : { onPress: () => onPress?.() })}
      // A browser gives the space bar only to buttons.
      {...(role && onKeys({ ' ': onPress }))}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
