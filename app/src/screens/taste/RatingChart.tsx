import type { Taste } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stars } from '@/components/stars/Stars';
import { counted, dotted, formatNumber } from '@/components/words';
import { layout } from '@/ui/layout';
import { SectionTitle } from '@/ui/SectionTitle';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { TARGET } from '@/ui/tokens';

interface Props {
  taste: Taste;
  hrefOf: (rating: number) => string;
}

/** A bar for each rating that was given, the highest first. */
export function RatingChart({ taste: { histogram, averageRating }, hrefOf }: Props): ReactNode {
  const styles = useStyles();
  const longest = Math.max(...histogram);
  if (longest === 0) return null;
  const bars = histogram.flatMap((count, step) => (count ? { rating: (step + 1) / 2, count } : []));
  return (
    <>
      <SectionTitle>
        {dotted('Ratings', averageRating !== null && `${averageRating.toFixed(1)} on average`)}
      </SectionTitle>
      {bars.reverse().map(({ rating, count }) => (
        <Tappable
          key={rating}
          href={hrefOf(rating)}
          aria-label={`${counted(rating, 'star')}: ${counted(count, 'record')}`}
          style={[layout.gutter, layout.row]}
        >
          <Stars rating={rating} />
          <View style={layout.fill}>
            <View style={[styles.bar, { width: `${(100 * count) / longest}%` }]} />
          </View>
          <Text variant="small" tone="muted" style={styles.count}>
            {formatNumber(count)}
          </Text>
        </Tappable>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { minWidth: 2, height: 14, borderRadius: 3, backgroundColor: colors.accent },
  count: { minWidth: TARGET, textAlign: 'right' },
}));
