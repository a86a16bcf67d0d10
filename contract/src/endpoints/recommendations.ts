import { z } from 'zod';
import { List, Person, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { WorkType } from '../fields';
import { TasteMatch } from './taste';

export const Recommendation = z.object({ work: Work, reason: z.string() });
export type Recommendation = z.infer<typeof Recommendation>;

export const SuggestedPerson = Person.extend({ match: TasteMatch });
export type SuggestedPerson = z.infer<typeof SuggestedPerson>;

export const recommendationEndpoints = {
  'GET /recommendations': {
    summary: 'Works, lists and people for you. `type` narrows the works.',
    query: z.object({ type: WorkType.optional() }),
    reply: z.object({
      basis: z.enum(['taste', 'popular']),
      works: z.array(Recommendation),
      lists: z.array(List),
      users: z.array(SuggestedPerson),
    }),
  },
  'GET /works/:id/related': {
    summary: 'Works of any type that go with this one, and that you have not recorded.',
    reply: z.object({ items: z.array(Work) }),
  },
  'PUT /dismissals/:workId': { summary: '"Not for me": never recommend this work again.' },
  'DELETE /dismissals/:workId': { summary: 'Undo "Not for me".' },
} as const satisfies EndpointTable;
