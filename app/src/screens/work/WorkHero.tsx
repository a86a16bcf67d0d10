import { genreLabel, type Work, type WorkDetail } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { coverSeed, paletteFor } from '@/components/cover/palette';
import { describeWork, dotted } from '@/components/words';
import { Chip } from '@/ui/Chip';
import { Headline } from '@/ui/Headline';
import { layout, useContentWidth } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Average } from './Average';

export function tintOf(work: Work): string {
  const { motif, wash = motif } = paletteFor(coverSeed(work));
  return `${wash}22`;
}

export function WorkHero({
  work,
  ratings,
}: {
  work: Work;
  ratings: WorkDetail | undefined;
}): ReactNode {
  const width = useContentWidth();
  return (
    <View style={[styles.hero, { backgroundColor: tintOf(work) }]}>
      <Cover work={work} width={Math.min(160, width * 0.32)} />
      <View style={[layout.fill, styles.words]}>
        <Text variant="small" tone="muted">
          {dotted(
            describeWork({ ...work, creator: null }),
            work.source === 'member' && 'Member-added',
          )}
        </Text>
        <Headline>{work.title}</Headline>
        <View style={layout.wrap}>
          {work.genres.map((genre) => (
            <Chip
              key={genre}
              label={genreLabel(genre)}
              href={`/genres/${encodeURIComponent(genre)}`}
            />
          ))}
        </View>
        <Average ratings={ratings} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  words: { justifyContent: 'flex-end', gap: 2 },
});
