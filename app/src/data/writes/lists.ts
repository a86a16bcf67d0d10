import type { Input, List, ListItem, Route } from '@taste-archive/contract';
import { queryClient, queryKey } from '../cache';
import { dropCached } from '../cached-things';
import { api } from '../client';
import { cachedItems, showItems } from '../list-items';
import { write, type Outcome } from '../write';
import { isFromEarlierTry } from './resent';

export type ListFields = Omit<Input<'POST /lists'>['body'], 'id'>;

const LIST_CARDS: Route[] = [
  'GET /lists/:id',
  'GET /users/:handle/lists',
  'GET /works/:id/lists',
  'GET /works/:id/own-lists',
  'GET /search/lists',
];
const CARDS_AND_ITEMS: Route[] = [...LIST_CARDS, 'GET /lists/:id/items'];

const saveList = (send: () => Promise<List>): Outcome<List> =>
  write({
    send,
    onDone: (list) =>
      queryClient.setQueryData(queryKey('GET /lists/:id', { params: { id: list.id } }), list),
    outdates: LIST_CARDS,
    inForm: true,
  });

const sendEdit = (id: string, body: ListFields): Promise<List> =>
  api('PATCH /lists/:id', { params: { id }, body });

export const createList = (id: string, fields: ListFields, firstWorkId?: string): Outcome<List> =>
  saveList(async () => {
    const list = await api('POST /lists', { body: { id, ...fields } });
    if (firstWorkId && list.itemCount === 0)
      await api('POST /lists/:id/items', { params: { id }, body: { workId: firstWorkId } });
    return isFromEarlierTry(list, fields) ? sendEdit(id, fields) : list;
  });

export const editList = (id: string, body: ListFields): Outcome<List> =>
  saveList(() => sendEdit(id, body));

export const deleteList = (id: string): Outcome =>
  write({
    send: () => api('DELETE /lists/:id', { params: { id } }),
    onDone: () => dropCached(id),
    outdates: LIST_CARDS,
  });

export const addToList = (id: string, workId: string): Outcome =>
  write({
    send: () => api('POST /lists/:id/items', { params: { id }, body: { workId } }),
    outdates: CARDS_AND_ITEMS,
  });

export const saveNote = (id: string, workId: string, note: string | null): Outcome =>
  write({
    send: () => api('PATCH /lists/:id/items/:workId', { params: { id, workId }, body: { note } }),
    outdates: CARDS_AND_ITEMS,
    inForm: true,
  });

/** Shows the item at a position, or with none takes it out, ahead of the server. */
function place(
  id: string,
  item: ListItem,
  position: number | undefined,
  send: () => Promise<unknown>,
): Outcome {
  const before = cachedItems(id);
  const after = before.filter(({ work }) => work.id !== item.work.id);
  if (position !== undefined) after.splice(position, 0, item);
  return write({
    send,
    optimistic: { target: id, show: () => showItems(id, after), undo: () => showItems(id, before) },
    outdates: LIST_CARDS,
  });
}

const sendMove = (id: string, { work }: ListItem, position: number): Promise<unknown> =>
  api('PATCH /lists/:id/items/:workId', { params: { id, workId: work.id }, body: { position } });

export const moveItem = (id: string, item: ListItem, position: number): Outcome =>
  place(id, item, position, () => sendMove(id, item, position));

export const removeItem = (id: string, item: ListItem): Outcome =>
  place(id, item, undefined, () =>
    api('DELETE /lists/:id/items/:workId', { params: { id, workId: item.work.id } }),
  );

export const restoreItem = (id: string, item: ListItem, position: number): Outcome =>
  place(id, item, position, async () => {
    const params = { id, workId: item.work.id };
    await api('POST /lists/:id/items', { params, body: { workId: item.work.id, note: item.note } });
    await sendMove(id, item, position);
  });
