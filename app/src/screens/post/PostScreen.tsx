import type { Comment, Post } from '@taste-archive/contract';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { reportItem } from '@/components/report';
import { subjectOf } from '@/data/cached-things';
import { useMe } from '@/data/me';
import { usePages, useReply } from '@/data/queries';
import { deletePost } from '@/data/writes/posts';
import { Awaiting } from '@/ui/Awaiting';
import { PenLineIcon } from '@/ui/icons';
import { MenuButton } from '@/ui/MenuButton';
import { leaveIfDone } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { PagedList, type RowKind } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { ShareButton } from '@/ui/ShareButton';
import { deleteItem } from '@/ui/sheets/delete-item';
import type { MenuItem } from '@/ui/sheets/menu';
import { CommentBox, type CommentBoxHandle } from './CommentBox';
import { CommentRow } from './CommentRow';
import { FullPost } from './FullPost';

const ownerItems = (id: string): MenuItem[] => [
  { label: 'Edit', icon: PenLineIcon, href: `/posts/${id}/edit` },
  deleteItem('post', () => deletePost(id).then(leaveIfDone)),
];

export function PostScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useReply('GET /posts/:id', { params: { id } });
  const comments = usePages('GET /posts/:id/comments', { params: { id } });
  const commentBox = useRef<CommentBoxHandle>(null);
  const [sent, setSent] = useState(0);
  const post = subjectOf<Post>(query, { id }, 'likeCount');
  if (!post)
    return (
      <Screen title="Post">
        <Awaiting query={query} shape="card" count={1} />
      </Screen>
    );

  async function showNewComment(): Promise<void> {
    await comments.refetch({ cancelRefetch: false });
    let loaded = await comments.fetchNextPage();
    while (loaded.hasNextPage && !loaded.isError) loaded = await loaded.fetchNextPage();
    setSent((count) => count + 1);
  }

  const rows: RowKind<Comment> = {
    shape: 'round',
    keyOf: (comment) => comment.id,
    render: (comment) => <CommentRow comment={comment} post={post} />,
  };
  const actions = (
    <>
      {post.visibility === 'public' && (
        <ShareButton title={post.work.title} path={`/posts/${id}`} />
      )}
      <MenuButton
        title="Post"
        items={post.author.id === me.id ? ownerItems(id) : [reportItem('post', id)]}
      />
    </>
  );
  return (
    <Screen title="Post" actions={actions}>
      <PagedList
        query={comments}
        rows={rows}
        appended={sent}
        header={<FullPost post={post} onComment={() => commentBox.current?.focus()} />}
        empty={<Notice title="No comments yet" detail="Start the conversation below." />}
      />
      <CommentBox ref={commentBox} postId={id} onSent={() => void showNewComment()} />
    </Screen>
  );
}
