import type { ArchiveEntry } from '@taste-archive/contract';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { ArtistRow } from '@/components/person/ArtistRow';
import { Stars } from '@/components/stars/Stars';
import { describeRating, describeWork, dotted } from '@/components/words';
import { Icon } from '@/ui/Icon';
import { LockIcon } from '@/ui/icons';
import { useContentWidth } from '@/ui/layout';
import type { RowKind } from '@/ui/PagedList';
import { Tappable } from '@/ui/Tappable';
import { space } from '@/ui/tokens';

const keyOf = ({ work, artist }: ArchiveEntry): string => (work ?? artist)?.id ?? '';

export const ARCHIVED_ARTIST_ROWS: RowKind<ArchiveEntry> = {
  shape: 'round',
  keyOf,
  render: ({ artist }) => artist && <ArtistRow artist={artist} />,
};

const Tile = memo(function Tile({
  entry: { work, rating, visibility },
  width,
}: {
  entry: ArchiveEntry;
  width: number;
}): ReactNode {
  if (!work) return null;
  const onlyMe = visibility === 'private';
  const name = dotted(
    work.title,
    describeWork(work),
    rating ? describeRating(rating) : null,
    onlyMe && 'Only me',
  );
  return (
    <Tappable href={`/works/${work.id}`} aria-label={name}>
      <Cover work={work} width={width} />
      <View aria-hidden style={styles.marks}>
        {rating ? <Stars rating={rating} size={11} /> : null}
        {onlyMe && <Icon glyph={LockIcon} size={11} tone="muted" />}
      </View>
    </Tappable>
  );
});

export function useArchiveGrid(): RowKind<ArchiveEntry> {
  const room = useContentWidth() - 2 * space.l;
  return useMemo(() => {
    const columns = room > 500 ? 5 : 3;
    const width = (room - (columns - 1) * space.m) / columns;
    return {
      shape: 'grid',
      columns,
      keyOf,
      isShort: ({ work }) => work?.type === 'music',
      render: (entry) => <Tile entry={entry} width={width} />,
    };
  }, [room]);
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    height: 15,
    marginBottom: -space.xs,
  },
});
