import { genreLabel, WorkType, type Taste } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthName } from '@/components/dates';
import { counted, decadeLabel, formatNumber, TYPE_LABELS } from '@/components/words';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { ColumnChart } from './ColumnChart';
import { RankChart } from './RankChart';

/** Each keeps a contrast of 3 on both backgrounds. */
const TYPE_COLORS: Record<WorkType, string> = {
  film: '#C8502B',
  series: '#2F8088',
  music: '#6479D6',
  book: '#8F8A2E',
};

export function TasteCharts({
  taste,
  recordsHref,
}: {
  taste: Taste;
  recordsHref: (filter: Record<string, string | number>) => string;
}): ReactNode {
  const { accent } = useColors();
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
      <ColumnChart
        title={
          taste.averageRating ? `Ratings · ${taste.averageRating.toFixed(1)} on average` : 'Ratings'
        }
        columns={taste.histogram.map((count, step) => {
          const rating = (step + 1) / 2;
          return {
            name: counted(rating, 'star'),
            mark: String(rating),
            href: recordsHref({ rating }),
            parts: [{ count, color: accent }],
          };
        })}
      />
      <ColumnChart
        title="Month by month"
        columns={taste.months.map((counts, index) => ({
          name: monthName(index + 1),
          mark: monthName(index + 1).charAt(0),
          href: recordsHref({ month: index + 1 }),
          parts: WorkType.options.map((type) => ({
            name: TYPE_LABELS[type],
            count: counts[type],
            color: TYPE_COLORS[type],
          })),
        }))}
      />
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
