import type { Archiver, Person, SuggestedPerson } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { MediaRow } from '@/ui/MediaRow';
import type { RowKind } from '@/ui/PagedList';
import { dotted, KIND_LABELS, MATCH_LABELS } from '../words';
import { UserAvatar } from './Avatar';
import { FollowButton } from './FollowButton';

function PersonRow({
  person,
  detail = `@${person.handle}`,
  onFollow,
}: {
  person: Person;
  detail?: string;
  onFollow?: () => void;
}): ReactNode {
  return (
    <MediaRow
      href={`/users/${person.handle}`}
      picture={<UserAvatar user={person} size={44} />}
      title={person.displayName}
      titleVariant="label"
      detail={detail}
      trailing={<FollowButton person={person} onFollow={onFollow} />}
    />
  );
}

export function SuggestedPersonRow({
  person,
  onFollow,
}: {
  person: SuggestedPerson;
  onFollow?: () => void;
}): ReactNode {
  const { band, sharedCount } = person.match;
  return (
    <PersonRow
      person={person}
      detail={dotted(
        band ? MATCH_LABELS[band] : `@${person.handle}`,
        sharedCount > 0 && `${sharedCount} in common`,
      )}
      onFollow={onFollow}
    />
  );
}

export const PERSON_ROWS: RowKind<Person> = {
  shape: 'round',
  keyOf: ({ id }) => id,
  render: (person) => <PersonRow person={person} />,
};

export const ARCHIVER_ROWS: RowKind<Archiver> = {
  ...PERSON_ROWS,
  render: (person) => (
    <PersonRow person={person} detail={dotted(`@${person.handle}`, KIND_LABELS[person.kind])} />
  ),
};
