import { z } from 'zod';
import { Artist, Post, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { ArchiveKind, CalendarDate, Visibility } from '../fields';
import { pageOf, PageQuery } from '../paging';

export const ArchiveFilter = z.enum(['works', 'artists', 'later', 'seen']);
export type ArchiveFilter = z.infer<typeof ArchiveFilter>;

export const ArchiveEntry = z.object({
  kind: ArchiveKind,
  /** Empty for anyone but the owner. */
  seenOn: z.array(CalendarDate),
  visibility: Visibility,
  work: Work.optional(),
  artist: Artist.optional(),
});
export type ArchiveEntry = z.infer<typeof ArchiveEntry>;

export const recordEndpoints = {
  'GET /users/:handle/posts': {
    summary: "A member's posts, newest first.",
    query: PageQuery,
    reply: pageOf(Post),
  },
  'GET /users/:handle/archive': {
    summary: "A member's archive, latest first. `works` are the liked ones.",
    query: PageQuery.extend({ filter: ArchiveFilter.default('works') }),
    reply: pageOf(ArchiveEntry),
  },
} as const satisfies EndpointTable;
