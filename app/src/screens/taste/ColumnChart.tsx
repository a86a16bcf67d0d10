import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/components/words';
import { SectionTitle } from '@/ui/SectionTitle';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

interface Column {
  name: string;
  /** What fits under it. */
  mark: string;
  href: string;
  parts: { name?: string; count: number; color: string }[];
}

const HEIGHT = 96;

const totalOf = ({ parts }: Column): number => parts.reduce((sum, { count }) => sum + count, 0);

const describe = (column: Column): string =>
  [
    `${column.name}: ${counted(totalOf(column), 'record')}`,
    ...column.parts
      .filter(({ name, count }) => name && count)
      .map(({ name, count }) => `${name} ${count}`),
  ].join(', ');

export function ColumnChart({ title, columns }: { title: string; columns: Column[] }): ReactNode {
  const styles = useStyles();
  const tallest = Math.max(...columns.map(totalOf));
  if (tallest === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <View style={styles.chart}>
        {columns.map((column) => (
          <Tappable key={column.name} href={column.href} style={styles.column}>
            <Text unseen>{describe(column)}</Text>
            <Text
              aria-hidden
              variant="caption"
              tone="muted"
              centred
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {totalOf(column) || ' '}
            </Text>
            <View style={styles.stack}>
              {column.parts.map(({ count, color }) => (
                <View
                  key={color}
                  style={{ height: (HEIGHT * count) / tallest, backgroundColor: color }}
                />
              ))}
            </View>
            <Text aria-hidden variant="caption" centred maxFontSizeMultiplier={1.2}>
              {column.mark}
            </Text>
          </Tappable>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: { flexDirection: 'row', paddingHorizontal: space.l - 2, paddingTop: space.xs },
  // Twelve targets of full width cannot stand side by side on a phone, so these are tall instead.
  column: { flex: 1, minWidth: 24, justifyContent: 'flex-end', gap: space.xs },
  stack: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    minHeight: 2,
    marginHorizontal: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.line,
  },
}));
