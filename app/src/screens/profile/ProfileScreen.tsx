import type { User } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { subjectOf } from '@/data/cached-things';
import { useMe } from '@/data/me';
import { useReply } from '@/data/queries';
import { Awaiting } from '@/ui/Awaiting';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { useProfileTabs } from './use-profile-tabs';

export const OwnProfileScreen = (): ReactNode => <Profile kind="tab" handle={useMe().handle} />;

export const ProfileScreen = (): ReactNode => (
  <Profile kind="page" handle={useLocalSearchParams<{ handle: string }>().handle.toLowerCase()} />
);

function Profile({ kind, handle }: { kind: 'tab' | 'page'; handle: string }): ReactNode {
  const params = { handle };
  const own = useMe().handle === handle;
  const profile = useReply('GET /users/:handle', { params });
  const match = useReply('GET /users/:handle/match', { params }, { enabled: !own });
  const { controls, content } = useProfileTabs(handle, own);
  const user = subjectOf<User>(profile, params, 'displayName');
  if (!user)
    return (
      <Screen kind={kind} title="Profile" untitled>
        <Awaiting query={profile} shape="round" />
      </Screen>
    );

  const header = (
    <>
      <ProfileHeader user={user} own={own} profile={profile.data} match={match.data} />
      {profile.data && controls}
    </>
  );
  return (
    <Screen
      kind={kind}
      title={user.displayName}
      untitled
      actions={<ProfileActions user={user} own={own} />}
    >
      <PagedList {...content} header={header} headerQuery={profile} />
    </Screen>
  );
}
