import type { Post } from '@taste-archive/contract';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { layout } from '@/ui/layout';
import type { RowKind } from '@/ui/PagedList';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { Cover } from '../cover/Cover';
import { formatAge } from '../dates';
import { HiddenBanner } from '../HiddenBanner';
import { describeWork, dotted } from '../words';
import { Byline } from './Byline';
import { PostActions } from './PostActions';
import { Spoiler } from './Spoiler';
import { Stars } from '../stars/Stars';

// For a shortcut that only a finger or a mouse needs: a link nearby leads to the same place.
const POINTER_ONLY = { accessible: false, tabIndex: -1 } as const;

export const PostCard = memo(function PostCard({
  post,
  withoutWork,
}: {
  post: Post;
  withoutWork?: boolean;
}): ReactNode {
  const styles = useStyles();
  const { work } = post;
  const [postHref, workHref] = [`/posts/${post.id}`, `/works/${work.id}`];
  return (
    <Pressable
      role="article"
      {...POINTER_ONLY}
      onPress={() => router.push(postHref)}
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    >
      <Byline
        author={post.author}
        note={dotted(post.visibility === 'private' && 'Only me', formatAge(post.createdAt))}
      />
      <HiddenBanner hidden={post.hidden} />
      <View style={styles.body}>
        {!withoutWork && (
          <Pressable {...POINTER_ONLY} onPress={() => router.push(workHref)} style={styles.cover}>
            <Cover work={work} width={76} />
          </Pressable>
        )}
        <View style={[layout.fill, withoutWork && styles.underName]}>
          <View style={layout.tightStack}>
            {!withoutWork && (
              <Tappable href={workHref}>
                <Text variant="heading" numberOfLines={2}>
                  {work.title}
                </Text>
                <Text variant="small" tone="muted" numberOfLines={1}>
                  {describeWork(work)}
                </Text>
              </Tappable>
            )}
            {post.rating !== null && <Stars rating={post.rating} />}
            {post.body !== null && (
              <Spoiler post={post}>
                <Text numberOfLines={4}>{post.body}</Text>
              </Spoiler>
            )}
          </View>
          <PostActions post={post} toComments={{ href: postHref }} />
        </View>
      </View>
    </Pressable>
  );
});

export const POST_ROWS: RowKind<Post> = {
  shape: 'card',
  keyOf: ({ id }) => id,
  render: (post) => <PostCard post={post} />,
};

const useStyles = themedStyles((colors) => ({
  card: {
    paddingHorizontal: space.l,
    paddingTop: 6,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  pressed: { backgroundColor: colors.raised },
  body: { flexDirection: 'row', alignItems: 'flex-start', gap: space.m },
  cover: { marginTop: space.xs, marginBottom: space.l },
  underName: { marginLeft: 36 },
}));
