import type { Input, Post, Route } from '@taste-archive/contract';
import { queryClient, queryKey } from '../cache';
import { dropCached, patchCached } from '../cached-things';
import { api } from '../client';
import { write, type Outcome } from '../write';
import { isFromEarlierTry } from './resent';

export type PostFields = Required<Input<'PATCH /posts/:id'>['body']>;

const SHAPED_BY_POSTS: Route[] = [
  'GET /feed',
  'GET /users/:handle/posts',
  'GET /users/:handle/archive',
  'GET /users/:handle/taste',
  'GET /users/:handle/match',
  'GET /users/:handle/match/works',
  'GET /works/:id',
  'GET /works/:id/posts',
  'GET /recommendations',
  'GET /activity',
];

function showPost(post: Post): void {
  patchCached<Post>(post.id, 'author', () => post);
  queryClient.setQueryData(queryKey('GET /posts/:id', { params: { id: post.id } }), post);
}

const savePost = (send: () => Promise<Post>): Outcome<Post> =>
  write({ send, onDone: showPost, outdates: SHAPED_BY_POSTS, inForm: true });

const sendEdit = (id: string, body: PostFields): Promise<Post> =>
  api('PATCH /posts/:id', { params: { id }, body });

export const publishPost = (id: string, workId: string, fields: PostFields): Outcome<Post> =>
  savePost(async () => {
    const post = await api('POST /posts', { body: { id, workId, ...fields } });
    return isFromEarlierTry(post, fields) ? sendEdit(id, fields) : post;
  });

export const editPost = (id: string, fields: PostFields): Outcome<Post> =>
  savePost(() => sendEdit(id, fields));

export const deletePost = (id: string): Outcome =>
  write({
    send: () => api('DELETE /posts/:id', { params: { id } }),
    onDone: () => dropCached(id),
    outdates: [...SHAPED_BY_POSTS, 'GET /posts/:id'],
  });
