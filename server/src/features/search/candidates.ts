import { uniqBy } from 'es-toolkit';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { NameRow } from './entries';
import type { Lookup } from './query';
import { lookUp, type Source } from './sources';
import { KINDS, tierQueries, type Wanted } from './terms';

export type Candidate = Omit<NameRow, 'key' | 'terms'>;

const WAYS = ['whole', 'start', 'words'];
/** Bounds a search for a letter or two under a filter that almost nothing passes. */
const STARTS_READ_IN_A_BAND = 2000;
const WELL_KNOWN = 30;
const LAST_CHARACTER = '\u{10ffff}';

/** Of `search_names`. */
export const keyStartsWith = (start: string): Sql =>
  sql`key BETWEEN ${start} AND ${start + LAST_CHARACTER}`;

/**
 * The most popular names, up to `limit` each, that are the query, that start with it, and that hold
 * its words. What the viewer may not be offered does not count towards `limit`.
 */
export async function readCandidates(
  db: Queries,
  source: Source,
  phrase: string,
  { wholeKeys = [], keyStart = '', wordGroups = [], finishedGroups = wordGroups }: Lookup,
  limit: number,
): Promise<{ candidates: Candidate[]; complete: boolean }> {
  const { kind, popularity = sql`n.popularity` } = source;
  const tiersOf = (groups: Wanted[][]): Sql =>
    sql`${tierQueries(kind, groups, source.terms)}::tsquery[]`;
  // Only the catalog's works are so popular, so this tells nothing of what the viewer may not see.
  const tiers = sql`CASE WHEN ${kind === 'work'} AND EXISTS (
    SELECT FROM search_names WHERE key = ANY (${wholeKeys}) AND kind = ${KINDS.work} AND popularity >= ${WELL_KNOWN}
  ) THEN ${tiersOf(finishedGroups)} ELSE ${tiersOf(wordGroups)} END`;
  // Bands and tiers are read from the most popular down, and only until the limit is met.
  const candidates = await db.all<Candidate & { way: string }>(sql`
    SELECT way, found.* FROM unnest(${WAYS}::text[]) way, LATERAL (
      SELECT n.id, n.is_main, n.name, n.shorthand, n.about, thing.popularity
      FROM (
        (SELECT * FROM search_names
          WHERE way = 'whole' AND kind = ${KINDS[kind]} AND key = ANY (${wholeKeys})
          ORDER BY name = ${phrase} DESC, popularity DESC, id)
        UNION ALL
        SELECT named.* FROM generate_series(20, 0, -1) next_band, LATERAL (
          SELECT * FROM search_names
          WHERE band = next_band AND kind = ${KINDS[kind]}
            AND ${keyStartsWith(keyStart)}
          ORDER BY key LIMIT ${STARTS_READ_IN_A_BAND}) named
        WHERE way = 'start' AND ${keyStart !== ''}
        UNION ALL
        SELECT named.* FROM unnest(${tiers}) next_tier, LATERAL (
          SELECT * FROM search_names WHERE terms @@ next_tier ORDER BY popularity DESC, id) named
        WHERE way = 'words'
        OFFSET 0
      ) n, ${lookUp(source, sql`n.id`, sql`${popularity} AS popularity`)} thing
      LIMIT ${limit}) found`);
  const complete = WAYS.every((way) => candidates.filter((row) => row.way === way).length < limit);
  return { candidates: uniqBy(candidates, ({ id, name }) => id + name), complete };
}
