import { z } from 'zod';
import { Artist, List, Person, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { WorkType } from '../fields';
import { LIMITS } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { text } from '../text';

const SearchQuery = PageQuery.extend({ q: text(LIMITS.searchQuery).default('') });

export const searchEndpoints = {
  'GET /search/works': {
    summary: 'Find works, best match first. With no query, the most popular.',
    rate: 'search',
    query: SearchQuery.extend({ type: WorkType.optional(), genre: text(100).optional() }),
    reply: pageOf(Work).extend({
      /** Shown above results that come from a fallback. */
      note: z.string().optional(),
    }),
  },
  'GET /search/artists': {
    summary: 'Find artists.',
    rate: 'search',
    query: SearchQuery,
    reply: pageOf(Artist),
  },
  'GET /search/lists': {
    summary: 'Find public lists.',
    rate: 'search',
    query: SearchQuery,
    reply: pageOf(List),
  },
  'GET /search/users': {
    summary: 'Find members.',
    rate: 'search',
    query: SearchQuery,
    reply: pageOf(Person),
  },
} as const satisfies EndpointTable;
