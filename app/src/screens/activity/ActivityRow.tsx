import type { Activity } from '@taste-archive/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/cover/Cover';
import { formatAge } from '@/components/dates';
import { UserAvatar } from '@/components/person/Avatar';
import { FollowButton } from '@/components/person/FollowButton';
import { Spoiler } from '@/components/post/Spoiler';
import { dotted } from '@/components/words';
import { MediaRow } from '@/ui/MediaRow';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

const AVATAR = 44;

export function ActivityRow({
  activity: { kind, actor, post, comment, unread, createdAt },
}: {
  activity: Activity;
}): ReactNode {
  const styles = useStyles();
  const deed = post
    ? `${kind === 'like' ? 'Liked' : 'Commented on'} your post about ${post.work.title}`
    : 'Started following you';
  return (
    <View>
      {unread && <View accessible role="img" aria-label="New" style={styles.unread} />}
      <MediaRow
        href={post ? `/posts/${post.id}` : `/users/${actor.handle}`}
        picture={<UserAvatar user={actor} size={AVATAR} />}
        title={actor.displayName}
        titleVariant="label"
        detail={dotted(deed, formatAge(createdAt))}
        trailing={post ? <Cover work={post.work} width={32} /> : <FollowButton person={actor} />}
      />
      {post && comment && (
        <View style={styles.comment}>
          <Spoiler post={post}>
            <Text numberOfLines={3}>{comment.body}</Text>
          </Spoiler>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  unread: {
    position: 'absolute',
    top: 28,
    left: 5,
    width: 7,
    height: 7,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  comment: { marginLeft: space.l + AVATAR + space.m, marginRight: space.l, marginBottom: space.m },
}));
