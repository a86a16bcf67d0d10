import type { Comment, Post } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAge } from '@/components/dates';
import { HiddenBanner } from '@/components/HiddenBanner';
import { Byline } from '@/components/post/Byline';
import { Spoiler } from '@/components/post/Spoiler';
import { reportItem } from '@/components/report';
import { useMe } from '@/data/me';
import { deleteComment } from '@/data/writes/conversation';
import { layout } from '@/ui/layout';
import { MenuButton } from '@/ui/MenuButton';
import { deleteItem } from '@/ui/sheets/delete-item';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

export function CommentRow({ comment, post }: { comment: Comment; post: Post }): ReactNode {
  const me = useMe();
  const own = comment.author.id === me.id;
  return (
    <View style={styles.comment}>
      <View style={layout.fill}>
        <Byline author={comment.author} note={formatAge(comment.createdAt)} />
        <View style={styles.body}>
          <HiddenBanner hidden={comment.hidden} />
          <Spoiler post={post}>
            <Text selectable>{comment.body}</Text>
          </Spoiler>
        </View>
      </View>
      <MenuButton
        title="Comment"
        tone="muted"
        items={[
          (own || post.author.id === me.id) && deleteItem('comment', () => deleteComment(comment)),
          !own && reportItem('comment', comment.id),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  comment: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.s,
  },
  body: { marginLeft: 36 },
});
