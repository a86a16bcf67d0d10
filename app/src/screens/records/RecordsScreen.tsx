import { genreLabel, RecordFilter } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { monthName } from '@/components/dates';
import { POST_ROWS } from '@/components/post/PostCard';
import { counted, decadeLabel, dotted, TYPE_LABELS } from '@/components/words';
import { usePages, useReply } from '@/data/queries';
import { goBack } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';

const describe = ({ type, rating, genre, decade, month, year }: RecordFilter): string =>
  dotted(
    type && TYPE_LABELS[type],
    rating !== undefined && counted(rating, 'star'),
    genre && genreLabel(genre),
    decade !== undefined && decadeLabel(decade),
    month !== undefined && monthName(month),
    year?.toString(),
  );

/** The records behind one bar of a taste page. */
export function RecordsScreen(): ReactNode {
  const { handle, ...params } = useLocalSearchParams<{ handle: string }>();
  const filter = RecordFilter.catch({}).parse(params);
  const posts = usePages(
    'GET /users/:handle/posts',
    { params: { handle }, query: filter },
    { fleeting: true },
  );
  const artist = useReply(
    'GET /artists/:id',
    { params: { id: filter.artistId ?? '' } },
    { enabled: Boolean(filter.artistId) },
  );
  return (
    <Screen title={dotted(artist.data?.name, describe(filter), `@${handle}`)}>
      <PagedList
        query={posts}
        rows={POST_ROWS}
        empty={
          <Notice
            title="No such records"
            action={{ label: 'Go back', kind: 'quiet', onPress: goBack }}
          />
        }
      />
    </Screen>
  );
}
