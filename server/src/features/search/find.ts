import { PAGE_SIZE, type Page } from '@taste-archive/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../db/cursor';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { TextPage } from '../../db/text-page';
import { parseQuery } from './query';
import { rank } from './rank';
import { lookUp, type Source } from './sources';

export interface Search {
  q: string;
  cursor?: string;
}

/** From each index. Most searches end at their first page, which needs far fewer. */
export const MOST_RESULTS = 500;
const FIRST_PAGE_CANDIDATES = 30;

export const offsetOf = (cursor: string | undefined): number =>
  cursor ? decodeCursor(z.int().min(0), cursor) : 0;

/** The ids that match, best first: at least as many as tell whether a page follows `offset`'s. */
export async function findIds(
  db: Queries,
  source: Source,
  text: string,
  offset: number,
  { mayLoosen = true } = {},
): Promise<string[]> {
  const query = parseQuery(text);
  if (!query.key) return [];
  const best = await rank(db, source, query, { limit: FIRST_PAGE_CANDIDATES, mayLoosen });
  if (best.complete || (offset === 0 && best.ids.length > PAGE_SIZE)) return best.ids;
  // For so many, the popularity that the index holds is exact enough.
  const all = await rank(db, { ...source, popularity: undefined }, query, {
    limit: MOST_RESULTS,
    mayLoosen,
  });
  return [...new Set([...best.ids.slice(0, PAGE_SIZE), ...all.ids])];
}

export async function pageOfIds<Item>(
  db: Queries,
  source: Source,
  ids: string[],
  offset: number,
): Promise<Page<Item>> {
  const end = offset + PAGE_SIZE;
  const { items } = await db.one<{ items: string }>(sql`
    SELECT coalesce(json_agg(item ORDER BY place), '[]')::text AS items
    FROM unnest(${ids.slice(offset, end)}::uuid[]) WITH ORDINALITY n (id, place),
      ${lookUp(source, sql`n.id`, sql`${source.card} AS item`)} thing`);
  return new TextPage(items, ids.length > end ? encodeCursor(end) : null);
}

export async function find<Item>(
  db: Queries,
  source: Source,
  { q, cursor }: Search,
): Promise<Page<Item>> {
  const offset = offsetOf(cursor);
  return pageOfIds(db, source, await findIds(db, source, q, offset), offset);
}
