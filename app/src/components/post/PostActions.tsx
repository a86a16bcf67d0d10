import type { Post } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setLiked } from '@/data/writes/conversation';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { BookmarkIcon, HeartIcon, MessageCircleIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Tappable, type Action } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { counted, KIND_LABELS } from '../words';
import { openArchiveSheet } from '../work/archive-sheet';

export function PostActions({ post, toComments }: { post: Post; toComments: Action }): ReactNode {
  const { id, work, liked, likeCount, commentCount } = post;
  return (
    <View style={layout.row}>
      <Tappable
        aria-label={`${liked ? 'Unlike' : 'Like'}, ${counted(likeCount, 'like')}`}
        onPress={() => setLiked(id, !liked)}
        style={styles.count}
      >
        <Icon glyph={HeartIcon} size={18} tone={liked ? 'accent' : 'muted'} filled={liked} />
        <Text variant="small" tone="muted">
          {likeCount}
        </Text>
      </Tappable>
      <Tappable aria-label={counted(commentCount, 'comment')} {...toComments} style={styles.count}>
        <Icon glyph={MessageCircleIcon} size={18} tone="muted" />
        <Text variant="small" tone="muted">
          {commentCount}
        </Text>
      </Tappable>
      <IconButton
        label={`Archive ${work.title}${work.archived ? `: ${KIND_LABELS[work.archived]}` : ''}`}
        glyph={BookmarkIcon}
        size={18}
        tone={work.archived ? 'ink' : 'muted'}
        filled={work.archived !== null}
        onPress={() => openArchiveSheet(work)}
        style={styles.bookmark}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 6 },
  bookmark: { alignItems: 'flex-end', marginLeft: 'auto' },
});
