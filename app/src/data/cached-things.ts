import type { UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './cache';

// A post, work or person can stand in many cached replies. These reach every copy.

type Thing = Record<string, unknown>;

const isNested = (value: unknown): value is Thing => typeof value === 'object' && value !== null;

function find(value: unknown, matches: (thing: Thing) => boolean): Thing | undefined {
  if (!isNested(value)) return undefined;
  if (matches(value)) return value;
  for (const child of Object.values(value)) {
    const found = find(child, matches);
    if (found) return found;
  }
  return undefined;
}

/**
 * What a page is about: its own reply, or until that arrives, the card that opened it. `field` tells
 * that kind of card from others.
 */
export function subjectOf<Card extends object>(
  { data, error }: UseQueryResult<NoInfer<Card>>,
  params: { id: string } | { handle: string },
  field: keyof Card & string,
): Card | undefined {
  if (data || error?.isGone) return data;
  const replies = queryClient
    .getQueryCache()
    .getAll()
    .map(({ state }) => state.data);
  const wanted = Object.entries(params);
  return find(
    replies.reverse(),
    (thing) => field in thing && wanted.every(([key, value]) => thing[key] === value),
  ) as Card | undefined;
}

/** Whatever holds no match keeps its identity, so only the changed card is drawn again. */
function rewrite(value: unknown, change: (thing: Thing) => Thing): unknown {
  if (!isNested(value)) return value;
  let result = change(value);
  for (const key in result) {
    const child = rewrite(result[key], change);
    if (child !== result[key])
      result = Object.assign(Array.isArray(result) ? [] : {}, result, { [key]: child });
  }
  return result;
}

function rewriteCache(change: (thing: Thing) => Thing): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = rewrite(query.state.data, change);
    if (data !== query.state.data) query.setState({ data });
  }
}

/** Changes every copy of a thing that has `field`. */
export function patchCached<Found extends { id: string }>(
  id: string,
  field: keyof Found & string,
  patch: (thing: Found) => Partial<Found>,
): void {
  rewriteCache((thing) =>
    thing.id === id && field in thing ? { ...thing, ...patch(thing as Found) } : thing,
  );
}

/** Takes a thing out of every page that lists it. */
export function dropCached(id: string): void {
  rewriteCache((page) => {
    const items = page.items as Thing[] | undefined;
    return items?.some((item) => item.id === id)
      ? { ...page, items: items.filter((item) => item.id !== id) }
      : page;
  });
}
