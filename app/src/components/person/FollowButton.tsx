import type { Person } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { useMe } from '@/data/me';
import { setFollowing } from '@/data/writes/people';
import { Button } from '@/ui/Button';

export function FollowButton({
  person: { id, following, displayName },
  onFollow,
}: {
  person: Person;
  onFollow?: () => void;
}): ReactNode {
  if (useMe().id === id) return null;
  const label = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      label={label}
      name={`${label} ${displayName}`}
      kind={following ? 'quiet' : 'main'}
      needsNetwork
      onPress={() => {
        if (!following) onFollow?.();
        void setFollowing(id, !following);
      }}
    />
  );
}
