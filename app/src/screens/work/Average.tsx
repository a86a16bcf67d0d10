import { RATINGS_FOR_AVERAGE, type WorkDetail } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { counted } from '@/components/words';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const HEIGHT = 26;

export function Average({ ratings }: { ratings: WorkDetail | undefined }): ReactNode {
  const styles = useStyles();
  if (!ratings) return <View style={styles.line} />;
  const { averageRating, histogram, ratingCount } = ratings;
  const count = counted(ratingCount, 'rating');
  if (averageRating === null || !histogram) {
    return (
      <View style={styles.line}>
        <Text variant="small" tone="muted">
          {ratingCount ? `${count} · an average takes ${RATINGS_FOR_AVERAGE}` : 'No ratings yet'}
        </Text>
      </View>
    );
  }
  const average = averageRating.toFixed(1);
  const tallest = Math.max(...histogram);
  return (
    <View accessible role="img" aria-label={`Average ${average} from ${count}`} style={styles.line}>
      <Text variant="display" style={styles.figure}>
        {average}
      </Text>
      <View style={styles.bars}>
        {histogram.map((votes, step) => (
          <View
            key={step}
            style={[styles.bar, { height: Math.max(1, (HEIGHT * votes) / tallest) }]}
          />
        ))}
      </View>
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    columnGap: space.s,
    minHeight: 30,
  },
  figure: { lineHeight: 28 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginBottom: space.xs },
  bar: {
    width: 6,
    borderTopLeftRadius: 2,
    borderTopRightRadius: 2,
    backgroundColor: colors.accent,
  },
}));
