import type { Artist } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/person/Avatar';
import { dotted, formatYear } from '@/components/words';
import { archiveArtist } from '@/data/writes/archive';
import { Button } from '@/ui/Button';
import { Headline } from '@/ui/Headline';
import { BookmarkIcon, CheckIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';

const ARCHIVE = { label: 'Archive', icon: BookmarkIcon, kind: 'main' } as const;
const ARCHIVED = { label: 'Archived', icon: CheckIcon, kind: 'quiet' } as const;

export function ArtistHeader({ artist }: { artist: Artist }): ReactNode {
  const { name, imageUrl, birthYear, birthPlace, bio, archived } = artist;
  return (
    <View style={layout.head}>
      <View style={layout.row}>
        <Avatar name={name} url={imageUrl} size={88} />
        <View style={[layout.fill, layout.tightStack]}>
          <Headline>{name}</Headline>
          <Text variant="small" tone="muted">
            {dotted(birthYear !== null && formatYear(birthYear), birthPlace)}
          </Text>
        </View>
      </View>
      {bio && <Text selectable>{bio}</Text>}
      <Button
        {...(archived ? ARCHIVED : ARCHIVE)}
        needsNetwork
        onPress={() => void archiveArtist(artist, archived ? null : 'liked')}
      />
    </View>
  );
}
