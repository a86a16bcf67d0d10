import type { Profile, Reply, User } from '@taste-archive/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HiddenBanner } from '@/components/HiddenBanner';
import { UserAvatar } from '@/components/person/Avatar';
import { FollowButton } from '@/components/person/FollowButton';
import { formatNumber } from '@/components/words';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { ChartColumnIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { MatchCard } from './MatchCard';

interface Props {
  user: User;
  own: boolean;
  profile: Profile | undefined;
  match: Reply<'GET /users/:handle/match'> | undefined;
}

function Count({ count, noun, href }: { count: number; noun: string; href: string }): ReactNode {
  return (
    <Tappable href={href}>
      <Text variant="small" tone="muted">
        <Text variant="small" bold>
          {formatNumber(count)}
        </Text>{' '}
        {noun}
      </Text>
    </Tappable>
  );
}

export const ProfileHeader = memo(function ProfileHeader({
  user,
  own,
  profile,
  match,
}: Props): ReactNode {
  const path = `/users/${user.handle}`;
  return (
    <View style={layout.gutter}>
      <View style={styles.identity}>
        <View style={[layout.row, styles.person]}>
          <UserAvatar user={user} size={64} />
          <View style={layout.shrink}>
            <Text aria-hidden variant="title">
              {user.displayName}
            </Text>
            <Text variant="small" tone="muted">
              @{user.handle}
            </Text>
          </View>
        </View>
        {own ? (
          <Button label="Edit profile" kind="quiet" href="/settings/profile" />
        ) : (
          profile && <FollowButton person={profile} prominent />
        )}
      </View>
      {profile && (
        <>
          <HiddenBanner hidden={profile.hidden} />
          {profile.bio !== '' && <Text selectable>{profile.bio}</Text>}
          <View style={[layout.wrap, styles.counts]}>
            <Count
              count={profile.followerCount}
              noun={profile.followerCount === 1 ? 'follower' : 'followers'}
              href={`${path}/followers`}
            />
            <Count count={profile.followingCount} noun="following" href={`${path}/following`} />
            <Chip
              label="Taste"
              icon={ChartColumnIcon}
              href={`${path}/taste`}
              style={styles.taste}
            />
          </View>
          {!own && <MatchCard href={`${path}/match`} match={match} />}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.m,
    marginBottom: space.m,
  },
  person: { flexGrow: 1, maxWidth: '100%' },
  counts: { columnGap: space.m },
  taste: { marginLeft: 'auto' },
});
