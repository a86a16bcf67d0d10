import { genreLabel, WorkType, type Taste } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { decadeLabel, formatNumber, TYPE_LABELS } from '@/components/words';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { MonthChart } from './MonthChart';
import { RankChart } from './RankChart';
import { RatingChart } from './RatingChart';
import { TYPE_COLORS } from './type-colors';

export function TasteCharts({
  taste,
  recordsHref,
}: {
  taste: Taste;
  recordsHref: (filter: Record<string, string | number>) => string;
}): ReactNode {
  return (
    <>
      <View style={[layout.buttons, layout.gutter]}>
        {WorkType.options.map((type) => (
          <Tappable
            key={type}
            href={recordsHref({ type })}
            style={[styles.total, { borderColor: TYPE_COLORS[type] }]}
          >
            <Text variant="title">{formatNumber(taste.types[type])}</Text>
            <Text variant="small" tone="muted">
              {TYPE_LABELS[type]}
            </Text>
          </Tappable>
        ))}
      </View>
      <RatingChart taste={taste} hrefOf={(rating) => recordsHref({ rating })} />
      <MonthChart months={taste.months} hrefOf={(month) => recordsHref({ month })} />
      <RankChart
        title="Top genres"
        bars={taste.genres.map(({ genre, count }) => ({
          name: genreLabel(genre),
          count,
          href: recordsHref({ genre }),
        }))}
      />
      <RankChart
        title="Decades"
        bars={taste.decades.map(({ decade, count }) => ({
          name: decadeLabel(decade),
          count,
          href: recordsHref({ decade }),
        }))}
      />
      <RankChart
        title="Top artists"
        bars={taste.artists.map(({ id, name, count }) => ({
          name,
          count,
          href: recordsHref({ artistId: id }),
        }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, flexBasis: 60, paddingVertical: space.s, borderBottomWidth: 4 },
});
