import { PAGE_SIZE, type Page } from '@taste-archive/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../db/cursor';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { readCandidates } from './candidates';
import { parseQuery, type Query } from './query';
import { score } from './score';
import { lookUp, type Source } from './sources';
import { readCorrections } from './spelling';

export interface Search {
  q: string;
  cursor?: string;
}

/** From each index. Most searches end at their first page, which needs far fewer. */
export const MOST_RESULTS = 1000;
const FIRST_PAGE_CANDIDATES = 30;
/** A match with this score is unlikely to be beaten by one that needs correcting. */
const CONVINCING_SCORE = 50;

/** Tries the query as typed, then corrected, then loosely, for as long as it needs to. */
async function rank(
  db: Queries,
  source: Source,
  typed: Query,
  limit: number,
  mayLoosen: boolean,
): Promise<{ ids: string[]; complete: boolean }> {
  const scores = new Map<string, number>();
  let complete = true;

  async function attempt(query: Query): Promise<void> {
    const found = await readCandidates(db, source, query, limit);
    complete &&= found.complete;
    for (const candidate of found.candidates) {
      const points = score(query, candidate);
      if (points > (scores.get(candidate.id) ?? -Infinity)) scores.set(candidate.id, points);
    }
  }

  await attempt(typed);
  if (Math.max(...scores.values()) < CONVINCING_SCORE) {
    const corrected = { ...typed, corrections: await readCorrections(db, typed.words) };
    await attempt(corrected);
    if (mayLoosen && !scores.size) await attempt({ ...corrected, loose: true });
  }
  return { ids: [...scores].sort(([, a], [, b]) => b - a).map(([id]) => id), complete };
}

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
  const best = await rank(db, source, query, FIRST_PAGE_CANDIDATES, mayLoosen);
  if (best.complete || (offset === 0 && best.ids.length > PAGE_SIZE)) return best.ids;
  const all = await rank(db, source, query, MOST_RESULTS, mayLoosen);
  return [...new Set([...best.ids.slice(0, PAGE_SIZE), ...all.ids])];
}

export async function pageOfIds<Item>(
  db: Queries,
  source: Source,
  ids: string[],
  offset: number,
): Promise<Page<Item>> {
  const end = offset + PAGE_SIZE;
  const { items } = await db.one<{ items: Item[] }>(sql`
    SELECT coalesce(json_agg(item ORDER BY place), '[]') AS items
    FROM unnest(${ids.slice(offset, end)}::uuid[]) WITH ORDINALITY n (id, place),
      ${lookUp(source, sql`n.id`, sql`${source.card} AS item`)} thing`);
  return { items, nextCursor: ids.length > end ? encodeCursor(end) : null };
}

export async function find<Item>(
  db: Queries,
  source: Source,
  { q, cursor }: Search,
): Promise<Page<Item>> {
  const offset = offsetOf(cursor);
  return pageOfIds(db, source, await findIds(db, source, q, offset), offset);
}
