import { z } from 'zod';
import { Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Id, Rating, WorkType } from '../fields';
import { pageOf, PageQuery } from '../paging';
import { YearInQuery } from './records';

export const SHARED_WORKS_FOR_MATCH = 10;

const count = z.int();
const CountsByType = z.record(WorkType, count);

/** Every count is of posts, and equals the number that the matching RecordFilter gives. */
export const Taste = z.object({
  /** The years that have records, newest first, whichever year was asked for. */
  years: z.array(z.int()),
  types: CountsByType,
  averageRating: z.number().nullable(),
  /** Ten counts, from half a star to five. */
  histogram: z.array(count),
  /** Twelve, from January. For all time, each sums that month of every year. */
  months: z.array(CountsByType),
  genres: z.array(z.object({ genre: z.string(), count })),
  decades: z.array(z.object({ decade: z.int(), count })),
  artists: z.array(z.object({ id: Id, name: z.string(), count })),
});
export type Taste = z.infer<typeof Taste>;

export const TasteMatch = z.object({
  /** Null until both have rated enough of the same works. */
  band: z.enum(['kindred', 'close', 'mixed', 'apart']).nullable(),
  sharedCount: count,
});
export type TasteMatch = z.infer<typeof TasteMatch>;

export const MatchGroup = z.enum(['both-love', 'disagree', 'they-love']);
export type MatchGroup = z.infer<typeof MatchGroup>;

export const ComparedWork = z.object({
  work: Work,
  yours: Rating.nullable(),
  theirs: Rating.nullable(),
});
export type ComparedWork = z.infer<typeof ComparedWork>;

export const tasteEndpoints = {
  'GET /users/:handle/taste': {
    summary: "A member's records in figures, for all time or one year.",
    query: z.object({ year: YearInQuery.optional() }),
    reply: Taste,
  },
  'GET /users/:handle/match': {
    summary: "How close a member's taste is to yours, with up to three works that you both love.",
    reply: TasteMatch.extend({ bothLove: z.array(Work) }),
  },
  'GET /users/:handle/match/works': {
    summary:
      'What you both love, where you disagree, or what they love that you have not recorded.',
    query: PageQuery.extend({ group: MatchGroup }),
    reply: pageOf(ComparedWork),
  },
} as const satisfies EndpointTable;
