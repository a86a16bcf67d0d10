import {
  SHARED_WORKS_FOR_MATCH,
  type ComparedWork,
  type MatchGroup,
} from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stars } from '@/components/stars/Stars';
import { counted, MATCH_LABELS } from '@/components/words';
import { WorkRow } from '@/components/work/WorkRow';
import { usePages, useReply } from '@/data/queries';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useParamChoice } from '@/ui/use-param-choice';

const EMPTY_GROUPS: Record<MatchGroup, string> = {
  'both-love': 'No shared favourites yet',
  disagree: 'Nothing to argue about yet',
  'they-love': 'Nothing they love is new to you',
};

const Verdict = ({ whose, rating }: { whose: string; rating: number | null }): ReactNode =>
  rating !== null && (
    <View style={layout.tightRow}>
      <Text variant="small" tone="muted">
        {whose}
      </Text>
      <Stars rating={rating} size={12} />
    </View>
  );

const ROWS: RowKind<ComparedWork> = {
  shape: 'row',
  keyOf: ({ work }) => work.id,
  render: ({ work, yours, theirs }) => (
    <WorkRow work={work}>
      <View style={[layout.wrap, { columnGap: space.l }]}>
        <Verdict whose="They" rating={theirs} />
        <Verdict whose="You" rating={yours} />
      </View>
    </WorkRow>
  ),
};

export function MatchScreen(): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  const params = { handle };
  const group = useParamChoice('group', {
    'both-love': 'Both love',
    disagree: 'Disagree',
    'they-love': 'New to you',
  });
  const match = useReply('GET /users/:handle/match', { params });
  const works = usePages('GET /users/:handle/match/works', {
    params,
    query: { group: group.value },
  });
  const header = match.data && (
    <>
      <View style={layout.head}>
        <Text variant="display" tone={match.data.band ? 'accent' : 'ink'}>
          {match.data.band ? MATCH_LABELS[match.data.band] : 'Too early to say'}
        </Text>
        <Text tone="muted">
          You have both rated {counted(match.data.sharedCount, 'work')} in public.
          {!match.data.band && ` A match takes ${SHARED_WORKS_FOR_MATCH}.`}
        </Text>
      </View>
      <Segments label="Works" {...group} />
    </>
  );
  return (
    <Screen title={`You and @${handle}`}>
      <PagedList
        query={works}
        rows={ROWS}
        header={header}
        headerQuery={match}
        empty={
          <Notice
            title={EMPTY_GROUPS[group.value]}
            action={{ label: 'Rate more works', kind: 'quiet', href: '/upload' }}
          />
        }
      />
    </Screen>
  );
}
