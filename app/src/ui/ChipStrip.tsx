import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';

interface Props {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One line of chips, which scrolls sideways. */
export function ChipStrip({ label, style, children }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, style]}
      contentContainerStyle={[layout.tightRow, layout.gutter]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { flexGrow: 0 } });
