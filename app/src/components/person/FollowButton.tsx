import type { Person } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { useMe } from '@/data/me';
import { setFollowing } from '@/data/writes/people';
import { Button } from '@/ui/Button';

export function FollowButton({
  person: { id, following, displayName },
  prominent,
  onFollow,
}: {
  person: Person;
  /** It is the main action of its screen, and not one of a column. */
  prominent?: boolean;
  onFollow?: () => void;
}): ReactNode {
  if (useMe().id === id) return null;
  const label = following ? 'Unfollow' : 'Follow';
  return (
    <Button
      label={label}
      name={`${label} ${displayName}`}
      kind={prominent && !following ? 'main' : 'quiet'}
      needsNetwork
      onPress={() => {
        if (!following) onFollow?.();
        void setFollowing(id, !following);
      }}
    />
  );
}
