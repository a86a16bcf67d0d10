import type { User } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { UserAvatar } from '../person/Avatar';

export function Byline({ author, note }: { author: User; note?: string }): ReactNode {
  return (
    <View style={layout.tightRow}>
      <Tappable href={`/users/${author.handle}`} style={[layout.tightRow, layout.shrink]}>
        <UserAvatar user={author} size={28} />
        <Text variant="label" numberOfLines={1} style={layout.shrink}>
          {author.displayName}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.handle}>
          @{author.handle}
        </Text>
      </Tappable>
      <Text variant="small" tone="muted" style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The handle gives up all its room before the name loses a letter.
  handle: { flexShrink: 1_000_000 },
  note: { flexShrink: 0, marginLeft: 'auto' },
});
