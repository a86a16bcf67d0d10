import { z } from 'zod';
import { Post } from '../cards';
import type { EndpointTable } from '../endpoint';
import { pageOf, PageQuery } from '../paging';

export const FeedScope = z.enum(['following', 'everyone']);
export type FeedScope = z.infer<typeof FeedScope>;

export const feedEndpoints = {
  'GET /feed': {
    summary: 'Public posts by the people you follow, or by everyone, newest first.',
    query: PageQuery.extend({ scope: FeedScope.default('following') }),
    reply: pageOf(Post),
  },
} as const satisfies EndpointTable;
