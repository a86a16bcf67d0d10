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
}: {
  person: Person;
  detail?: string;
}): ReactNode {
  return (
    <MediaRow
      href={`/users/${person.handle}`}
      picture={<UserAvatar user={person} size={44} />}
      title={person.displayName}
      titleVariant="label"
      detail={detail}
      trailing={<FollowButton person={person} />}
    />
  );
}

export function SuggestedPersonRow({ person }: { person: SuggestedPerson }): ReactNode {
  const { band, sharedCount } = person.match;
  return (
    <PersonRow
      person={person}
      detail={dotted(
        band ? MATCH_LABELS[band] : `@${person.handle}`,
        sharedCount > 0 && `${sharedCount} in common`,
      )}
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
