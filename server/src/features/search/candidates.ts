import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { NameRow } from './entries';
import { lookupFor, type Query } from './query';
import { KINDS, tierQueries, type Kind } from './terms';

/** What is searched. */
export interface Source {
  kind: Kind;
  /** FROM and WHERE for the thing with the id `n.id`, if the viewer may be offered it. */
  offered: Sql;
  card: Sql;
  /** From 0 to 100, where it changes too often to be indexed. */
  popularity?: Sql;
}

export type Candidate = Omit<NameRow, 'key' | 'terms'>;

const WAYS = ['whole', 'start', 'words'];
const LAST_CHARACTER = '\u{10ffff}';

/**
 * The most popular names, up to `limit` each, that are the query, that start with it, and that hold
 * its words. What the viewer may not be offered is left out first, so it crowds nothing out.
 */
export async function readCandidates(
  db: Queries,
  { kind, offered, popularity = sql`n.popularity` }: Source,
  query: Query,
  limit: number,
): Promise<{ candidates: Candidate[]; complete: boolean }> {
  const { wholeKeys, keyStart, wordGroups } = lookupFor(query);
  const candidates = await db.all<Candidate & { way: string }>(sql`
    SELECT way, found.* FROM unnest(${WAYS}::text[]) way, LATERAL (
      SELECT n.id, n.is_main, n.name, n.shorthand, n.about, thing.popularity
      FROM (
        (SELECT * FROM search_names
          WHERE way = 'whole' AND kind = ${KINDS[kind]} AND key = ANY (${wholeKeys})
          ORDER BY popularity DESC, id)
        UNION ALL
        SELECT named.* FROM generate_series(20, 0, -1) next_band, LATERAL (
          SELECT * FROM search_names
          WHERE band = next_band AND kind = ${KINDS[kind]}
            AND key BETWEEN ${keyStart} AND ${keyStart + LAST_CHARACTER}
          ORDER BY key LIMIT ${Number.MAX_SAFE_INTEGER}) named
        WHERE way = 'start'
        UNION ALL
        SELECT named.* FROM unnest(${tierQueries(kind, wordGroups)}::tsquery[]) next_tier, LATERAL (
          SELECT * FROM search_names WHERE terms @@ next_tier ORDER BY popularity DESC, id) named
        WHERE way = 'words'
        OFFSET 0
      ) n, LATERAL (SELECT ${popularity} AS popularity FROM ${offered} OFFSET 0) thing
      LIMIT ${limit}) found`);
  const complete = WAYS.every((way) => candidates.filter((row) => row.way === way).length < limit);
  return { candidates, complete };
}
