import type { WorkType } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { indexWorks } from '../search/indexing';
import { markedShortKey } from './book-titles';
import { idsOf, keysOf, newId, saveKeys, selectExternalIds, type CatalogRecord } from './keys';

export interface Credit {
  role: string;
  artist: string;
  artistId: string;
}

export interface WorkRecord extends CatalogRecord {
  type: WorkType;
  title: string;
  originalTitle: string | null;
  altTitles: string[];
  year: number | null;
  genres: string[];
  credits: Credit[];
  description: string | null;
  artwork: string | null;
  popularity: number;
  createdBy: string | null;
  imported: boolean;
}

export const newWork = (
  type: WorkType,
  title: string,
  source: WorkRecord['source'],
): WorkRecord => ({
  id: newId(source),
  type,
  title,
  originalTitle: null,
  altTitles: [],
  year: null,
  genres: [],
  credits: [],
  description: null,
  artwork: null,
  popularity: 0,
  externalIds: {},
  source,
  operatorFields: [],
  createdBy: null,
  imported: false,
});

export interface Titled {
  title: string;
  originalTitle?: string | null;
  altTitles?: string[];
}

export const titlesOf = ({ title, originalTitle, altTitles = [] }: Titled): string[] =>
  originalTitle ? [title, originalTitle, ...altTitles] : [title, ...altTitles];

export function workKeysOf(work: Titled & { type: WorkType }): string[] {
  const keys = keysOf(titlesOf(work));
  return work.type === 'book' ? [...keys, markedShortKey(work.title)] : keys;
}

export const isCreator = ({ role }: { role: string }): boolean => role !== 'cast';

export const creatorsOf = ({
  credits = [],
}: {
  credits?: Omit<Credit, 'artistId'>[];
}): string[] => [...new Set(credits.filter(isCreator).map(({ artist }) => artist))];

export const readWorks = (db: Queries, ids: string[]): Promise<WorkRecord[]> =>
  db.all(sql`
    SELECT id, type, title, original_title AS "originalTitle", alt_titles AS "altTitles",
      release_year AS year, genres, description, artwork_url AS artwork, popularity, source,
      operator_fields AS "operatorFields", created_by AS "createdBy", imported,
      ${selectExternalIds('work', sql`w.id`)} AS "externalIds",
      to_json(ARRAY(
        SELECT json_build_object('role', c.role, 'artist', a.name, 'artistId', a.id)
        FROM credits c JOIN artists a ON a.id = c.artist_id
        WHERE c.work_id = w.id ORDER BY c.position)) AS credits
    FROM works w WHERE id = ANY (${ids})`);

/** Adds or replaces works, with everything that is derived from them. A merged or hidden one stays so. */
export async function saveWorks(tx: Queries, works: WorkRecord[], indexTx = tx): Promise<void> {
  if (!works.length) return;
  const ids = idsOf(works);
  const rows = works.map(({ credits, ...work }) => ({
    ...work,
    creatorIds: [...new Set(credits.filter(isCreator).map(({ artistId }) => artistId))],
  }));
  const credits = works.flatMap(({ id, credits }) =>
    credits.map(({ role, artistId }, position) => ({
      work_id: id,
      position,
      artist_id: artistId,
      role,
    })),
  );
  await tx.run(sql`
    INSERT INTO works (
      id, type, title, original_title, alt_titles, release_year, genres, description, artwork_url,
      popularity, source, operator_fields, created_by, imported, creator)
    SELECT id, type, title, "originalTitle", "altTitles", year, genres, description, artwork,
      popularity, source, "operatorFields", "createdBy", imported, (
        SELECT string_agg((SELECT name FROM artists WHERE id = artist_id), ', ')
        FROM unnest("creatorIds") artist_id)
    FROM json_to_recordset(${JSON.stringify(rows)}) AS (
      id uuid, type text, title text, "originalTitle" text, "altTitles" text[], year smallint,
      genres text[], description text, artwork text, popularity real, source text,
      "operatorFields" text[], "createdBy" uuid, imported boolean, "creatorIds" uuid[])
    ON CONFLICT (id) DO UPDATE SET
      type = excluded.type, title = excluded.title, original_title = excluded.original_title,
      alt_titles = excluded.alt_titles, release_year = excluded.release_year,
      creator = excluded.creator, genres = excluded.genres, description = excluded.description,
      artwork_url = excluded.artwork_url, popularity = excluded.popularity,
      source = excluded.source, operator_fields = excluded.operator_fields,
      imported = excluded.imported`);
  await tx.run(sql`DELETE FROM credits WHERE work_id = ANY (${ids})`);
  await tx.run(sql`
    INSERT INTO credits SELECT * FROM json_populate_recordset(NULL::credits, ${JSON.stringify(credits)})`);
  await saveKeys(tx, 'work', works, workKeysOf);
  await indexWorks(tx, ids, indexTx);
}

/** For when one of their artists has been renamed. */
export const refreshWorks = async (tx: Queries, ids: string[], indexTx = tx): Promise<void> =>
  saveWorks(tx, await readWorks(tx, ids), indexTx);
