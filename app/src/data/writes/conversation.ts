import type { Comment, Input, Post } from '@taste-archive/contract';
import { refresh } from '../cache';
import { dropCached, patchCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';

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

const countComments = (postId: string, change: number): void =>
  patchCached<Post>(postId, 'commentCount', (post) => ({
    commentCount: post.commentCount + change,
  }));

export const addComment = (
  postId: string,
  body: Input<'POST /posts/:id/comments'>['body'],
): Outcome =>
  write({
    send: () => api('POST /posts/:id/comments', { params: { id: postId }, body }),
    onDone: () => countComments(postId, 1),
    outdates: ['GET /posts/:id/comments'],
    inForm: true,
  });

export const deleteComment = ({ id, postId }: Comment): Outcome =>
  write({
    send: () => api('DELETE /comments/:id', { params: { id } }),
    onDone() {
      dropCached(id);
      countComments(postId, -1);
    },
  });

/** The member did not ask for this, so a failure only leaves the unread mark on. */
export function markActivityRead(id: string): void {
  api('PUT /activity/:id/read', { params: { id } }).then(
    () => refresh(['GET /activity/unread']),
    () => {},
  );
}
