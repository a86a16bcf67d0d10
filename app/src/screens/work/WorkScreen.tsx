import type { Post, Work } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_ROWS } from '@/components/list/ListRow';
import { ARCHIVER_ROWS } from '@/components/person/PersonRow';
import { POST_ROWS, PostCard } from '@/components/post/PostCard';
import { openArchiveSheet } from '@/components/work/archive-sheet';
import { subjectOf } from '@/data/cached-things';
import { usePages, useReply } from '@/data/queries';
import { Awaiting } from '@/ui/Awaiting';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { listContent, PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { useParamChoice } from '@/ui/use-param-choice';
import { openListSheet } from './list-sheet';
import { RelatedWorks } from './RelatedWorks';
import { WorkActions, WorkMenu } from './WorkActions';
import { WorkFacts } from './WorkFacts';
import { tintOf, WorkHero } from './WorkHero';

const RECORD_ROWS: RowKind<Post> = {
  ...POST_ROWS,
  shape: 'round',
  render: (post) => <PostCard post={post} withoutWork />,
};

export function WorkScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const params = { id };
  const tab = useParamChoice('tab', {
    records: 'Records',
    archivers: 'Archived by',
    lists: 'In lists',
  });
  const detail = useReply('GET /works/:id', { params });
  const posts = usePages('GET /works/:id/posts', { params }, { enabled: tab.value === 'records' });
  const archivers = usePages(
    'GET /works/:id/archivers',
    { params },
    { enabled: tab.value === 'archivers' },
  );
  const lists = usePages('GET /works/:id/lists', { params }, { enabled: tab.value === 'lists' });
  const related = useReply('GET /works/:id/related', { params }, { fleeting: true });
  const work = subjectOf<Work>(detail, params, 'releaseYear');
  if (!work)
    return (
      <Screen title="Work" untitled>
        <Awaiting query={detail} shape="card" count={1} />
      </Screen>
    );

  const content = {
    records: listContent({
      query: posts,
      rows: RECORD_ROWS,
      empty: (
        <Notice
          title="No records yet"
          action={{ label: 'Write the first', kind: 'quiet', href: `/works/${work.id}/compose` }}
        />
      ),
    }),
    archivers: listContent({
      query: archivers,
      rows: ARCHIVER_ROWS,
      empty: (
        <Notice
          title="Nobody has archived it yet"
          action={{
            label: 'Keep it in yours',
            kind: 'quiet',
            onPress: () => openArchiveSheet(work),
          }}
        />
      ),
    }),
    lists: listContent({
      query: lists,
      rows: LIST_ROWS,
      empty: (
        <Notice
          title="It is in no public list yet"
          action={{ label: 'Put it in one', kind: 'quiet', onPress: () => openListSheet(work) }}
        />
      ),
    }),
  };
  const header = (
    <>
      <WorkHero work={work} ratings={detail.data} />
      <View style={layout.section}>
        <WorkActions work={work} />
        {detail.data && <WorkFacts work={detail.data} />}
      </View>
      {detail.data && <Segments label="About this work" {...tab} />}
    </>
  );
  return (
    <Screen title={work.title} untitled tint={tintOf(work)} actions={<WorkMenu work={work} />}>
      <PagedList
        {...content[tab.value]}
        header={header}
        headerQuery={detail}
        ending={<RelatedWorks related={related.data?.items ?? []} />}
      />
    </Screen>
  );
}
