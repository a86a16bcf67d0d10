import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { space } from './tokens';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" level={2} style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: space.l,
    paddingTop: space.xl,
    paddingBottom: space.xs,
    fontSize: 19,
  },
});
