import type { User } from '@taste-archive/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { pictureUrl } from '@/data/client';
import { radius } from '@/ui/tokens';
import { paletteFor } from '../cover/palette';

const initialsOf = (name: string): string =>
  name
    .split(/\s+/)
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? [])
    .filter((_, index, all) => index === 0 || index === all.length - 1)
    .join('')
    .toUpperCase();

/** A member's or an artist's picture, or else their initials. */
export function Avatar({
  name,
  url,
  size,
}: {
  name: string;
  url: string | null;
  size: number;
}): ReactNode {
  const { ground, text } = paletteFor(name).styles;
  return (
    <View aria-hidden style={[styles.disc, ground, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={[styles.initials, text, { fontSize: size * 0.38 }]}>
        {initialsOf(name)}
      </Text>
      {url && (
        <Image source={pictureUrl(url)} recyclingKey={url} alt="" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

export const UserAvatar = ({
  user,
  size,
}: {
  user: Pick<User, 'displayName' | 'avatarUrl'>;
  size: number;
}): ReactNode => <Avatar name={user.displayName} url={user.avatarUrl} size={size} />;

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
  },
  initials: { fontWeight: '600' },
});
