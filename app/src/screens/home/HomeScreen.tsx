import type { ReactNode } from 'react';
import { POST_ROWS } from '@/components/post/PostCard';
import { usePages } from '@/data/queries';
import { Notice } from '@/ui/Notice';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { useParamChoice } from '@/ui/use-param-choice';
import { ActivityBell } from './ActivityBell';
import { EmptyFollowing } from './EmptyFollowing';

const EMPTY = {
  following: <EmptyFollowing />,
  everyone: (
    <Notice
      title="Nobody has posted yet"
      detail="Yours can be the first record."
      action={{ label: 'Write a post', href: '/upload' }}
    />
  ),
};

export function HomeScreen(): ReactNode {
  const scope = useParamChoice('feed', { following: 'Following', everyone: 'Everyone' });
  const feed = usePages('GET /feed', { query: { scope: scope.value } });
  return (
    <Screen kind="tab" title="Taste Archive" actions={<ActivityBell />}>
      <Segments label="Feed" {...scope} />
      <PagedList key={scope.value} query={feed} rows={POST_ROWS} empty={EMPTY[scope.value]} />
    </Screen>
  );
}
