import type { Artist, Work } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ARCHIVER_ROWS } from '@/components/person/PersonRow';
import { capitalised, describeWork } from '@/components/words';
import { WORK_ROWS, WorkRow } from '@/components/work/WorkRow';
import { subjectOf } from '@/data/cached-things';
import { usePages, useReply } from '@/data/queries';
import { archiveArtist } from '@/data/writes/archive';
import { Awaiting } from '@/ui/Awaiting';
import { Notice } from '@/ui/Notice';
import { listContent, PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { ShareButton } from '@/ui/ShareButton';
import { useParamChoice } from '@/ui/use-param-choice';
import { ArtistHeader } from './ArtistHeader';

const CREDIT_ROWS: RowKind<Work & { roles: string[] }> = {
  ...WORK_ROWS,
  render: (work) => (
    <WorkRow
      work={work}
      detail={describeWork({ ...work, creator: capitalised(work.roles.join(', ')) })}
    />
  ),
};

export function ArtistScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  const tab = useParamChoice('tab', { works: 'Works', archivers: 'Archived by' });
  const query = useReply('GET /artists/:id', { params });
  const works = usePages('GET /artists/:id/works', { params }, { enabled: tab.value === 'works' });
  const archivers = usePages(
    'GET /artists/:id/archivers',
    { params },
    { enabled: tab.value === 'archivers' },
  );
  const artist = subjectOf<Artist>(query, params, 'birthYear');
  if (!artist)
    return (
      <Screen title="Artist" untitled>
        <Awaiting query={query} shape="round" />
      </Screen>
    );

  const content = {
    works: listContent({
      query: works,
      rows: CREDIT_ROWS,
      empty: (
        <Notice
          title="No works here yet"
          action={{ label: 'Add a work', kind: 'quiet', href: '/works/new' }}
        />
      ),
    }),
    archivers: listContent({
      query: archivers,
      rows: ARCHIVER_ROWS,
      empty: (
        <Notice
          title="Nobody has archived them yet"
          action={{
            label: 'Be the first',
            kind: 'quiet',
            onPress: () => archiveArtist(artist, 'liked'),
          }}
        />
      ),
    }),
  };
  return (
    <Screen
      title={artist.name}
      untitled
      actions={<ShareButton title={artist.name} path={`/artists/${id}`} />}
    >
      <PagedList
        {...content[tab.value]}
        header={
          <>
            <ArtistHeader artist={artist} />
            <Segments label="About this artist" {...tab} />
          </>
        }
      />
    </Screen>
  );
}
