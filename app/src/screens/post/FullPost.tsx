import type { Post } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { formatDay } from '@/components/dates';
import { HiddenBanner } from '@/components/HiddenBanner';
import { Byline } from '@/components/post/Byline';
import { PostActions } from '@/components/post/PostActions';
import { Spoiler } from '@/components/post/Spoiler';
import { Stars } from '@/components/stars/Stars';
import { CONSUMED_ON, describeWork, dotted } from '@/components/words';
import { Divider } from '@/ui/Divider';
import { layout } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';

export function FullPost({ post, onComment }: { post: Post; onComment: () => void }): ReactNode {
  const { work } = post;
  return (
    <View role="article">
      <View style={[layout.gutter, layout.stack]}>
        <HiddenBanner hidden={post.hidden} />
        <Byline author={post.author} note={post.visibility === 'private' ? 'Only me' : undefined} />
        <Tappable href={`/works/${work.id}`} style={layout.row}>
          <Cover work={work} width={88} />
          <View style={[layout.fill, layout.tightStack]}>
            <Text variant="title">{work.title}</Text>
            <Text variant="small" tone="muted">
              {describeWork(work)}
            </Text>
          </View>
        </Tappable>
        {post.rating !== null && <Stars rating={post.rating} size={24} />}
        {post.body !== null && (
          <Spoiler post={post}>
            <Text variant="prose" selectable>
              {post.body}
            </Text>
          </Spoiler>
        )}
        <View>
          {post.consumedOn && (
            <Text variant="small" tone="muted">
              {CONSUMED_ON[work.type]} {formatDay(post.consumedOn)}
            </Text>
          )}
          <Text variant="small" tone="muted">
            {dotted(`Posted on ${formatDay(post.createdAt)}`, post.editedAt && 'Edited')}
          </Text>
          <PostActions post={post} toComments={{ onPress: onComment }} />
        </View>
      </View>
      <Divider />
    </View>
  );
}
