import type { Activity } from '@taste-archive/contract';
import { useEffect, type ReactNode } from 'react';
import { usePages } from '@/data/queries';
import { markActivityRead } from '@/data/writes/conversation';
import { BellIcon } from '@/ui/icons';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { ActivityRow } from './ActivityRow';

const ROWS: RowKind<Activity> = {
  shape: 'round',
  keyOf: ({ id }) => id,
  render: (activity) => <ActivityRow activity={activity} />,
};

export function ActivityScreen(): ReactNode {
  const activity = usePages('GET /activity', {});
  const newestUnread = activity.data?.find(({ unread }) => unread)?.id;
  useEffect(() => {
    if (newestUnread) markActivityRead(newestUnread);
  }, [newestUnread]);
  return (
    <Screen title="Activity">
      <PagedList
        query={activity}
        rows={ROWS}
        empty={
          <Notice
            icon={BellIcon}
            title="Nothing yet"
            detail="New followers, likes and comments show here."
            action={{ label: 'Write a post', href: '/upload' }}
          />
        }
      />
    </Screen>
  );
}
