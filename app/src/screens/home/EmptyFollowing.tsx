import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SuggestedPersonRow } from '@/components/person/PersonRow';
import { useReply } from '@/data/queries';
import { Notice } from '@/ui/Notice';
import { SectionTitle } from '@/ui/SectionTitle';

export function EmptyFollowing({ onFollow }: { onFollow: () => void }): ReactNode {
  const people = useReply('GET /recommendations', { query: {} }).data?.users ?? [];
  return (
    <View>
      <Notice
        title="Follow people to see their records"
        action={{ label: 'Search', href: '/search' }}
      />
      {people.length > 0 && <SectionTitle>People to follow</SectionTitle>}
      {people.map((person) => (
        <SuggestedPersonRow key={person.id} person={person} onFollow={onFollow} />
      ))}
    </View>
  );
}
