import { useState, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { explainOffline, useOnline } from '@/device/online';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Tappable, type Action } from './Tappable';
import { Text } from './Text';
import { themedStyles, useColors } from './theme';
import { radius, space } from './tokens';

export interface ButtonProps extends Action {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label. */
  name?: string;
  kind?: 'main' | 'quiet' | 'danger';
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** Offline it is disabled, and a tap says why. */
  needsNetwork?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** It is busy for as long as the promise that `onPress` returns. */
export function Button({
  label,
  name,
  kind = 'main',
  icon,
  href,
  onPress,
  needsNetwork,
  style,
  ...state
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const offline = !useOnline() && needsNetwork;
  const [waiting, setWaiting] = useState(false);
  const busy = waiting || state.busy;
  const tone = kind === 'quiet' ? 'ink' : 'background';

  function press(): void {
    const result = busy ? undefined : onPress?.();
    if (!(result instanceof Promise)) return;
    setWaiting(true);
    void result.finally(() => setWaiting(false));
  }

  return (
    <View style={style}>
      <Tappable
        aria-label={name ?? label}
        aria-busy={busy}
        href={href}
        onPress={onPress && press}
        disabled={offline || state.disabled}
        style={[styles.button, styles[kind], icon && styles.withIcon]}
      >
        <View style={[styles.content, busy && styles.unseen]}>
          {icon && <Icon glyph={icon} size={17} tone={tone} />}
          <Text variant="label" tone={tone} centred style={styles.label}>
            {label}
          </Text>
        </View>
        {busy && (
          <ActivityIndicator aria-hidden color={colors[tone]} style={StyleSheet.absoluteFill} />
        )}
      </Tappable>
      {offline && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={explainOffline}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { borderRadius: radius.control, paddingHorizontal: 20, paddingVertical: space.xs },
  withIcon: { paddingHorizontal: space.m },
  main: { backgroundColor: colors.ink },
  quiet: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.accent },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, fontSize: 14 },
  unseen: { opacity: 0 },
}));
