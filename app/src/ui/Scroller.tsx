import { useScrollToTop } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { layout } from './layout';
import { space } from './tokens';

/** The body of a screen that is not a list. */
export function Scroller({ padded, ...props }: ScrollViewProps & { padded?: boolean }): ReactNode {
  const view = useRef<ScrollView>(null);
  useScrollToTop(view);
  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[padded && layout.section, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: space.xl } });
