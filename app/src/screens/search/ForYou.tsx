import type { WorkType } from '@taste-archive/contract';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/list/ListRow';
import { SuggestedPersonRow } from '@/components/person/PersonRow';
import { TYPE_FILTERS } from '@/components/words';
import { WorkShelf } from '@/components/work/WorkShelf';
import { useReply } from '@/data/queries';
import { Awaiting } from '@/ui/Awaiting';
import { ChipChoice } from '@/ui/ChipChoice';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { SectionTitle } from '@/ui/SectionTitle';
import { Text } from '@/ui/Text';
import { RecommendedWork } from './RecommendedWork';

// Few enough that the people below them are found.
const LISTS_SHOWN = 3;

export const ForYou = memo(function ForYou(): ReactNode {
  const [type, setType] = useState<WorkType>();
  const query = useReply('GET /recommendations', { query: { type } }, { steady: true });
  const { basis, works, lists = [], users = [] } = query.data ?? {};
  return (
    <>
      <SectionTitle>For you</SectionTitle>
      <View style={layout.gutter}>
        <ChipChoice label="Type" options={TYPE_FILTERS} value={type} onChange={setType} />
      </View>
      {!works && <Awaiting query={query} shape="grid" count={1} />}
      {works?.length === 0 && (
        <Notice
          title="Nothing more to suggest here"
          action={{ label: 'Add a work', kind: 'quiet', href: '/works/new' }}
        />
      )}
      <WorkShelf key={type}>
        {works?.map((recommendation) => (
          <RecommendedWork key={recommendation.work.id} {...recommendation} />
        ))}
      </WorkShelf>
      {basis === 'popular' && (
        <Text variant="small" tone="muted" style={layout.gutter}>
          Like or rate a few works, and this row will follow your taste.
        </Text>
      )}

      {lists.length > 0 && <SectionTitle>Lists for you</SectionTitle>}
      {lists.slice(0, LISTS_SHOWN).map((list) => (
        <ListRow key={list.id} list={list} />
      ))}

      {users.length > 0 && <SectionTitle>People with your taste</SectionTitle>}
      {users.map((person) => (
        <SuggestedPersonRow key={person.id} person={person} />
      ))}
    </>
  );
});
