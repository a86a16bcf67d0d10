import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PERSON_ROWS } from '@/components/person/PersonRow';
import { usePages } from '@/data/queries';
import { UserIcon } from '@/ui/icons';
import { Notice } from '@/ui/Notice';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';

interface Props {
  route: 'GET /users/:handle/followers' | 'GET /users/:handle/following';
  title: string;
  nobody: string;
}

function Follows({ route, title, nobody }: Props): ReactNode {
  const { handle } = useLocalSearchParams<{ handle: string }>();
  return (
    <Screen title={`${title} · @${handle}`}>
      <PagedList
        query={usePages(route, { params: { handle } })}
        rows={PERSON_ROWS}
        empty={
          <Notice
            icon={UserIcon}
            title={nobody}
            action={{ label: 'Find people', href: '/search' }}
          />
        }
      />
    </Screen>
  );
}

export const FollowersScreen = (): ReactNode => (
  <Follows route="GET /users/:handle/followers" title="Followers" nobody="No followers yet" />
);

export const FollowingScreen = (): ReactNode => (
  <Follows
    route="GET /users/:handle/following"
    title="Following"
    nobody="Not following anyone yet"
  />
);
