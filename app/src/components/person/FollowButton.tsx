import type { Person } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { useMe } from '@/data/me';
import { setFollowing } from '@/data/writes/people';
import { Button } from '@/ui/Button';

export function FollowButton({
  person: { id, following, displayName },
}: {
  person: Person;
}): ReactNode {
  if (useMe().id === id) return null;
  const label = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      label={label}
      name={`${label} ${displayName}`}
      kind={following ? 'quiet' : 'main'}
      needsNetwork
      onPress={() => void setFollowing(id, !following)}
    />
  );
}
