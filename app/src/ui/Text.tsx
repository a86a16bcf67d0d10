import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { themedStyles } from './theme';
import { TYPE } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: 'ink' | 'muted' | 'accent' | 'background';
  /** Makes it a heading of this level. */
  level?: 1 | 2;
  bold?: boolean;
  centred?: boolean;
  /** For screen readers alone. */
  unseen?: boolean;
}

/** With large text on a phone, these would otherwise break their words in two. */
const MOST_GROWTH: Partial<Record<keyof typeof TYPE, number>> = { display: 1.4, title: 1.6 };

export function Text({
  variant = 'body',
  tone = 'ink',
  level,
  bold,
  centred,
  unseen,
  style,
  ...props
}: Props): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...props}
      // In its box of one point, every letter would otherwise be laid out on a line of its own.
      {...(unseen && { numberOfLines: 1 })}
      style={[
        styles[variant],
        tones[tone],
        bold && styles.bold,
        centred && styles.centred,
        unseen && styles.unseen,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  bold: { fontWeight: '600' },
  centred: { textAlign: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});

const useTones = themedStyles((colors) => ({
  ink: { color: colors.ink },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  background: { color: colors.background },
}));
