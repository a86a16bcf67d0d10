import type { FeedScope } from '@taste-archive/contract';
import { useState, type ReactNode } from 'react';
import { POST_ROWS } from '@/components/post/PostCard';
import { refresh } from '@/data/cache';
import { usePages } from '@/data/queries';
import { PenLineIcon } from '@/ui/icons';
import { Notice } from '@/ui/Notice';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { useParamChoice } from '@/ui/use-param-choice';
import { ActivityBell } from './ActivityBell';
import { EmptyFollowing } from './EmptyFollowing';

const EMPTY = {
  following: <></>,
  everyone: (
    <Notice
      icon={PenLineIcon}
      title="Nobody has posted yet"
      detail="Yours can be the first record."
      action={{ label: 'Write a post', href: '/upload' }}
    />
  ),
};

function Feed({ scope }: { scope: FeedScope }): ReactNode {
  const feed = usePages('GET /feed', { query: { scope } });
  // The people offered stay above the first one's posts until a refresh, so that more can be followed.
  const [choosing, setChoosing] = useState(false);
  const offersPeople = scope === 'following' && (choosing || feed.data?.length === 0);

  function refreshHome(): Promise<unknown> {
    setChoosing(false);
    return Promise.all([feed.refresh(), refresh(['GET /activity/unread'])]);
  }

  return (
    <PagedList
      query={{ ...feed, refresh: refreshHome }}
      rows={POST_ROWS}
      header={offersPeople ? <EmptyFollowing onFollow={() => setChoosing(true)} /> : undefined}
      empty={EMPTY[scope]}
    />
  );
}

export function HomeScreen(): ReactNode {
  const scope = useParamChoice('feed', { following: 'Following', everyone: 'Everyone' });
  return (
    <Screen kind="tab" title="Taste Archive" actions={<ActivityBell />}>
      <Segments label="Feed" {...scope} />
      <Feed key={scope.value} scope={scope.value} />
    </Screen>
  );
}
