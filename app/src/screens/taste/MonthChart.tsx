import { WorkType, type Taste } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { monthName } from '@/components/dates';
import { counted, TYPE_LABELS } from '@/components/words';
import { SectionTitle } from '@/ui/SectionTitle';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { TYPE_COLORS } from './type-colors';

type Counts = Taste['months'][number];

const HEIGHT = 64;

const totalOf = (counts: Counts): number =>
  WorkType.options.reduce((sum, type) => sum + counts[type], 0);

const describe = (month: number, counts: Counts): string =>
  [
    `${monthName(month)}: ${counted(totalOf(counts), 'record')}`,
    ...WorkType.options
      .filter((type) => counts[type])
      .map((type) => `${TYPE_LABELS[type]} ${counts[type]}`),
  ].join(', ');

interface Props {
  months: Counts[];
  hrefOf: (month: number) => string;
}

export function MonthChart({ months, hrefOf }: Props): ReactNode {
  const styles = useStyles();
  const tallest = Math.max(...months.map(totalOf));
  if (tallest === 0) return null;
  return (
    <>
      <SectionTitle>Month by month</SectionTitle>
      <View style={styles.chart}>
        {months.map((counts, index) => (
          <Tappable key={index} href={hrefOf(index + 1)} style={styles.column}>
            <Text unseen>{describe(index + 1, counts)}</Text>
            <Text aria-hidden variant="caption" tone="muted" centred numberOfLines={1}>
              {totalOf(counts) || ' '}
            </Text>
            <View style={styles.stack}>
              {WorkType.options.map((type) => (
                <View
                  key={type}
                  style={{
                    height: (HEIGHT * counts[type]) / tallest,
                    backgroundColor: TYPE_COLORS[type],
                  }}
                />
              ))}
            </View>
            <Text aria-hidden variant="caption" centred numberOfLines={1}>
              {monthName(index + 1).slice(0, 3)}
            </Text>
          </Tappable>
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.m,
    paddingHorizontal: space.l - space.xs,
    paddingTop: space.xs,
  },
  // Half a year to a line, since twelve thumbs do not fit across a phone.
  column: { flexBasis: '15%', flexGrow: 1, justifyContent: 'flex-end', gap: space.xs },
  stack: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    minHeight: 2,
    marginHorizontal: space.xs,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.line,
  },
}));
