import { z } from 'zod';
import { Artist, List, Person, Post, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { ArchiveKind, CalendarDate, Id, WorkType } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { nullableText, requiredText } from '../text';

/** The credit that a work of each type is known by. */
export const CREATOR_ROLES: Record<WorkType, string> = {
  film: 'director',
  series: 'creator',
  music: 'performer',
  book: 'author',
};

export const WorkDetail = Work.extend({
  originalTitle: z.string().nullable(),
  description: z.string().nullable(),
  credits: z.array(z.object({ role: z.string(), artist: z.object({ id: Id, name: z.string() }) })),
  ratingCount: z.int(),
  averageRating: z.number().nullable(),
  /** Ten counts, from half a star to five. Like the average, null under three ratings. */
  histogram: z.array(z.int()).nullable(),
  /** The dates on the viewer's own archive entry. */
  seenOn: z.array(CalendarDate),
});
export type WorkDetail = z.infer<typeof WorkDetail>;

export const Archiver = Person.extend({ kind: ArchiveKind });
export type Archiver = z.infer<typeof Archiver>;

const YEAR_MESSAGE = 'Enter a year, such as 1999';
export const ReleaseYear = z.int(YEAR_MESSAGE).min(-4000, YEAR_MESSAGE).max(2200, YEAR_MESSAGE);

export const NewWork = z.object({
  type: WorkType,
  title: requiredText(LIMITS.workTitle, 'Enter the title'),
  year: ReleaseYear,
  creator: nullableText(LIMITS.creatorName).optional(),
});

export const workEndpoints = {
  'GET /works/:id': {
    summary: "A work. A merged work's id leads to the kept one.",
    reply: WorkDetail,
  },
  'GET /works/:id/posts': {
    summary: 'Posts about a work: yours, then those of people you follow, then the rest.',
    query: PageQuery,
    reply: pageOf(Post),
  },
  'GET /works/:id/archivers': {
    summary: 'Who archived a work, people you follow first.',
    query: PageQuery,
    reply: pageOf(Archiver),
  },
  'GET /works/:id/lists': {
    summary: 'The public lists that hold a work, those of people you follow first.',
    query: PageQuery,
    reply: pageOf(List),
  },
} as const satisfies EndpointTable;

export const memberWorkEndpoints = {
  'POST /works': {
    summary:
      'Add a missing work. The same title, type and year give the existing one, unless the creators differ.',
    body: NewWork,
    reply: Work,
  },
} as const satisfies EndpointTable;

export const artistEndpoints = {
  'GET /artists/:id': { summary: 'An artist.', reply: Artist },
  'GET /artists/:id/works': {
    summary: "An artist's works, newest first.",
    query: PageQuery,
    reply: pageOf(Work.extend({ roles: z.array(z.string()) })),
  },
  'GET /artists/:id/archivers': {
    summary: 'Who archived an artist, people you follow first.',
    query: PageQuery,
    reply: pageOf(Archiver),
  },
} as const satisfies EndpointTable;
