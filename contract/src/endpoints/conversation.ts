import { z } from 'zod';
import { Person, Post, User } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Id, Timestamp } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { requiredText } from '../text';

export const Comment = z.object({
  id: Id,
  postId: Id,
  author: User,
  body: z.string(),
  hidden: z.boolean(),
  createdAt: Timestamp,
});
export type Comment = z.infer<typeof Comment>;

export const NewComment = z.object({
  id: Id,
  body: requiredText(LIMITS.comment, 'Write a comment'),
});

export const Activity = z.object({
  id: Id,
  kind: z.enum(['follow', 'like', 'comment']),
  actor: Person,
  post: Post.pick({ id: true, work: true, spoiler: true }).nullable(),
  comment: Comment.pick({ id: true, body: true }).nullable(),
  unread: z.boolean(),
  createdAt: Timestamp,
});
export type Activity = z.infer<typeof Activity>;

export const conversationEndpoints = {
  'PUT /posts/:id/like': { summary: 'Like a post.' },
  'DELETE /posts/:id/like': { summary: 'Take a like back.' },
  'GET /posts/:id/comments': {
    summary: "A post's comments, oldest first.",
    query: PageQuery,
    reply: pageOf(Comment),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post. The caller makes the id, so sending it again is safe.',
    body: NewComment,
    reply: Comment,
  },
  'DELETE /comments/:id': { summary: 'Delete a comment that you wrote, or one under your post.' },
} as const satisfies EndpointTable;

export const activityEndpoints = {
  'GET /activity': {
    summary: 'Your new followers, likes and comments, newest first.',
    query: PageQuery,
    reply: pageOf(Activity),
  },
  'GET /activity/unread': {
    summary: 'Whether any activity is unread.',
    reply: z.object({ unread: z.boolean() }),
  },
  'PUT /activity/:id/read': { summary: 'Mark this row, and all before it, as read.' },
} as const satisfies EndpointTable;
