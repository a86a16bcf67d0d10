import type { Comment, Input, Post } from '@taste-archive/contract';
import { refresh } from '../cache';
import { dropCached, patchCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';
import { isFromEarlierTry } from './resent';

const showLiked = (id: string, liked: boolean): void =>
  patchCached<Post>(id, 'liked', (post) => ({
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
  }));

export const setLiked = (id: string, liked: boolean): Outcome =>
  write({
    send: () => api(liked ? 'PUT /posts/:id/like' : 'DELETE /posts/:id/like', { params: { id } }),
    optimistic: { target: id, show: () => showLiked(id, liked), undo: () => showLiked(id, !liked) },
  });

/** The server counts, since a comment whose reply was lost may be counted already. */
function recountComments(postId: string): void {
  api('GET /posts/:id', { params: { id: postId } }).then(
    ({ commentCount }) => patchCached<Post>(postId, 'commentCount', () => ({ commentCount })),
    () => {},
  );
}

const sendDeletion = (id: string): Promise<unknown> =>
  api('DELETE /comments/:id', { params: { id } });

export function addComment(
  postId: string,
  body: Input<'POST /posts/:id/comments'>['body'],
): Outcome {
  const sendComment = (): Promise<Comment> =>
    api('POST /posts/:id/comments', { params: { id: postId }, body });
  return write({
    async send() {
      // A comment cannot be edited, so it is replaced.
      if (isFromEarlierTry(await sendComment(), body))
        await sendDeletion(body.id).then(sendComment);
    },
    onDone: () => recountComments(postId),
    outdates: ['GET /posts/:id/comments'],
    inForm: true,
  });
}

export const deleteComment = ({ id, postId }: Comment): Outcome =>
  write({
    send: () => sendDeletion(id),
    onDone() {
      dropCached(id);
      recountComments(postId);
    },
    outdates: ['GET /activity'],
  });

/** The member did not ask for this, so a failure only leaves the unread mark on. */
export function markActivityRead(id: string): void {
  api('PUT /activity/:id/read', { params: { id } }).then(
    () => refresh(['GET /activity/unread']),
    () => {},
  );
}
