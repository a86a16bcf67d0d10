import { z } from 'zod';
import { Artist, Post, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { ArchiveKind, CalendarDate, Id, Rating, Visibility, WorkType } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { text } from '../text';

export const ArchiveFilter = z.enum(['works', 'artists', 'later', 'seen']);
export type ArchiveFilter = z.infer<typeof ArchiveFilter>;

export const ArchiveEntry = z.object({
  kind: ArchiveKind,
  /** Empty for anyone but the owner. */
  seenOn: z.array(CalendarDate),
  visibility: Visibility,
  /** The owner's latest rating of the work that the viewer may see. */
  rating: Rating.nullish(),
  work: Work.optional(),
  artist: Artist.optional(),
});
export type ArchiveEntry = z.infer<typeof ArchiveEntry>;

const numberInQuery = z.coerce.number<number | string>();
export const YearInQuery = numberInQuery.int().min(1).max(9999);

/** Narrows a member's records. Each bar of the taste page is one of these. */
export const RecordFilter = z
  .object({
    q: text(LIMITS.searchQuery),
    type: WorkType,
    rating: numberInQuery.pipe(Rating),
    sort: z.enum(['newest', 'oldest', 'highest', 'lowest']),
    /** When it was watched, listened to or read; without such a date, when it was posted. */
    year: YearInQuery,
    month: numberInQuery.int().min(1).max(12),
    genre: text(100),
    /** The first year of a decade of release. */
    decade: numberInQuery.int().min(-9990).max(9990),
    artistId: Id,
  })
  .partial();
export type RecordFilter = z.infer<typeof RecordFilter>;

export const recordEndpoints = {
  'GET /users/:handle/posts': {
    summary: "A member's posts, newest first.",
    query: PageQuery.extend(RecordFilter.shape),
    reply: pageOf(Post),
  },
  'GET /users/:handle/archive': {
    summary: "A member's archive, latest first. `works` are the liked ones.",
    query: PageQuery.extend({
      ...RecordFilter.pick({ q: true, type: true, rating: true, sort: true }).shape,
      filter: ArchiveFilter.default('works'),
    }),
    reply: pageOf(ArchiveEntry),
  },
} as const satisfies EndpointTable;
