import type { Artist } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { MediaRow } from '@/ui/MediaRow';
import type { RowKind } from '@/ui/PagedList';
import { Avatar } from './Avatar';

export function ArtistRow({ artist: { id, name, imageUrl, bio } }: { artist: Artist }): ReactNode {
  return (
    <MediaRow
      href={`/artists/${id}`}
      picture={<Avatar name={name} url={imageUrl} size={44} />}
      title={name}
      detail={bio ?? undefined}
    />
  );
}

export const ARTIST_ROWS: RowKind<Artist> = {
  shape: 'round',
  keyOf: ({ id }) => id,
  render: (artist) => <ArtistRow artist={artist} />,
};
