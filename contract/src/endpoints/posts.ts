import { z } from 'zod';
import { Post } from '../cards';
import type { EndpointTable } from '../endpoint';
import { CalendarDate, Id, Rating, Visibility } from '../fields';
import { LIMITS } from '../limits';
import { isBlank, nullableText } from '../text';

export const EMPTY_POST_MESSAGE = 'Add a rating or a few words';

export const hasVerdict = (post: { rating?: number | null; body?: string | null }): boolean =>
  typeof post.rating === 'number' || !isBlank(post.body ?? '');

export const PostEdit = z.object({
  rating: Rating.nullish(),
  body: nullableText(LIMITS.storedText).optional(),
  consumedOn: CalendarDate.nullish(),
  spoiler: z.boolean().optional(),
  visibility: Visibility.optional(),
});

export const NewPost = PostEdit.extend({
  id: Id,
  workId: Id,
  body: nullableText(LIMITS.postBody).optional(),
}).refine(hasVerdict, { path: ['body'], error: EMPTY_POST_MESSAGE });

export const postEndpoints = {
  'POST /posts': {
    summary: 'Publish a post. The caller makes its id, so sending it again never posts twice.',
    body: NewPost,
    reply: Post,
  },
  'GET /posts/:id': { summary: 'One post.', reply: Post },
  'PATCH /posts/:id': {
    summary: 'Edit your post. Null clears a field.',
    body: PostEdit,
    reply: Post,
  },
  'DELETE /posts/:id': { summary: 'Delete your post.' },
} as const satisfies EndpointTable;
