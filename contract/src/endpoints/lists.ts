import { z } from 'zod';
import { List, Work } from '../cards';
import type { EndpointTable } from '../endpoint';
import { Id, Visibility } from '../fields';
import { LIMITS, PAGE_SIZE } from '../limits';
import { pageOf, PageQuery } from '../paging';
import { nullableText, requiredText } from '../text';

export const NO_TITLE_MESSAGE = 'Give the list a title';

export const NewList = z.object({
  id: Id,
  title: requiredText(LIMITS.listTitle, NO_TITLE_MESSAGE),
  criterion: nullableText(LIMITS.listCriterion).optional(),
  visibility: Visibility,
});

export const ListEdit = z.object({
  title: requiredText(LIMITS.storedText, NO_TITLE_MESSAGE).optional(),
  criterion: nullableText(LIMITS.storedText).optional(),
  visibility: Visibility.optional(),
});

export const ListItem = z.object({ work: Work, note: z.string().nullable() });
export type ListItem = z.infer<typeof ListItem>;

export const listEndpoints = {
  'POST /lists': {
    summary: 'Make a list. The caller makes its id, so sending it again is safe.',
    body: NewList,
    reply: List,
  },
  'GET /lists/:id': { summary: 'One list.', reply: List },
  'PATCH /lists/:id': { summary: 'Edit your list.', body: ListEdit, reply: List },
  'DELETE /lists/:id': { summary: 'Delete your list.' },
  'GET /users/:handle/lists': {
    summary: "A member's lists, last changed first.",
    query: PageQuery,
    reply: pageOf(List),
  },
  'GET /works/:id/own-lists': {
    summary: 'All your lists, each with whether it holds this work.',
    query: PageQuery,
    reply: pageOf(List.extend({ hasWork: z.boolean() })),
  },
} as const satisfies EndpointTable;

export const listItemEndpoints = {
  'GET /lists/:id/items': {
    summary: "A list's works, in its order.",
    query: PageQuery.extend({
      limit: z.coerce.number<number>().int().min(1).max(LIMITS.listItems).default(PAGE_SIZE),
    }),
    reply: pageOf(ListItem),
  },
  'POST /lists/:id/items': {
    summary: 'Add a work to the end of your list.',
    body: z.object({ workId: Id, note: nullableText(LIMITS.listNote).optional() }),
    reply: ListItem,
  },
  'PATCH /lists/:id/items/:workId': {
    summary: 'Change a note, or move a work. Positions start at 0; one past the end means last.',
    body: z.object({
      note: nullableText(LIMITS.storedText).optional(),
      position: z.int32().min(0).optional(),
    }),
    reply: ListItem,
  },
  'DELETE /lists/:id/items/:workId': { summary: 'Take a work out of your list.' },
} as const satisfies EndpointTable;
