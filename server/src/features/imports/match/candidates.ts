import type { WorkType } from '@taste-archive/contract';
import { compact, uniq } from 'es-toolkit';
import type { Queries } from '../../../db/queries';
import { sql, type Sql } from '../../../db/sql';
import { keysOf } from '../../catalog/keys';
import { creatorNames } from '../../catalog/same-person';
import { KINDS } from '../../search/terms';
import type { Title } from '../history';
import { creatorSpellings, nearSpellings, spellings } from './spellings';

export interface Candidate {
  id: string;
  type: WorkType;
  title: string;
  year: number | null;
  creators: string[];
  imdbIds: string[];
  source: 'bundled' | 'member';
  popularity: number;
}

/** A way to find works: the terms of a title, and the work ids for one `term`. */
interface Lookup {
  terms: (title: Title) => string[];
  workIds: Sql;
}

const IDS_PER_TITLE = 50;

export const BY_EXTERNAL_ID: Lookup = {
  terms: ({ externalIds = {} }) =>
    Object.entries(externalIds)
      .flatMap(([scheme, ids]) => ids.map((id) => `${scheme} ${id}`))
      .slice(0, IDS_PER_TITLE),
  workIds: sql`
    SELECT work_id FROM work_external_ids
    WHERE scheme = split_part(term, ' ', 1) AND value = split_part(term, ' ', 2)`,
};

export const BY_TITLE: Lookup = {
  terms: (title) => keysOf(spellings(title)),
  workIds: sql`SELECT work_id FROM work_keys WHERE key = term`,
};

export const BY_NEAR_TITLE: Lookup = {
  terms: (title) => keysOf(nearSpellings(title)),
  workIds: BY_TITLE.workIds,
};

export const BY_START_OF_TITLE: Lookup = {
  terms: BY_TITLE.terms,
  workIds: sql`
    SELECT id FROM search_names
    WHERE key > term AND key < term || chr(1114111) AND kind = ${KINDS.work} ORDER BY key LIMIT 5`,
};

export const BY_CREATOR: Lookup = {
  terms: ({ creators }) => keysOf(creatorSpellings(creators.slice(0, 2))),
  workIds: sql`
    SELECT work_id FROM credits
    WHERE artist_id = ANY (ARRAY(SELECT artist_id FROM artist_keys WHERE key = term))
      AND role <> 'cast' LIMIT 200`,
};

/** Looks up many titles at once, among the works that the member may be offered. */
export async function lookUp(
  db: Queries,
  lookup: Lookup,
  titles: Title[],
): Promise<(title: Title) => Candidate[]> {
  const terms = new Map(titles.map((title) => [title, lookup.terms(title)]));
  // OFFSET 0 keeps each step an index lookup. A merged work's names lead to the kept one.
  const rows = await db.all<{ term: string; works: Candidate[] }>(sql`
    SELECT term, json_agg(work) AS works
    FROM unnest(${uniq([...terms.values()].flat())}::text[]) term,
      LATERAL (${lookup.workIds} OFFSET 0) found (work_id),
      LATERAL (
        SELECT coalesce(w.merged_into, w.id) AS id, w.type, w.title, w.release_year AS year,
          w.source, w.popularity, ${creatorNames} AS creators,
          ARRAY(
            SELECT value FROM work_external_ids WHERE work_id = w.id AND scheme = 'imdb') AS "imdbIds"
        FROM works w
        WHERE w.id = found.work_id
          AND (SELECT true FROM listed_works WHERE id = coalesce(w.merged_into, w.id))
        OFFSET 0) work
    GROUP BY term`);
  const byTerm = new Map(rows.map(({ term, works }) => [term, works]));
  return (title) => compact((terms.get(title) ?? []).map((term) => byTerm.get(term))).flat();
}

/** Where each id leads now. The id of a work that is gone leads nowhere. */
export async function keptIds(db: Queries, ids: string[]): Promise<Map<unknown, string>> {
  const rows = await db.all<{ id: string; kept: string }>(
    sql`SELECT id, coalesce(merged_into, id) AS kept FROM works WHERE id = ANY (${ids})`,
  );
  return new Map(rows.map(({ id, kept }) => [id, kept]));
}
