import { chunk, uniq } from 'es-toolkit';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { describe, type Entry } from './entries';
import { LISTS } from './sources';
import { learnWords } from './spelling';
import { KINDS, type Kind } from './terms';

const BATCH_SIZE = 2000;

const OTHER_NAMES_OF_CREATORS = sql`(
  SELECT string_agg(
    (SELECT array_to_string(alt_names, ' ') FROM artists WHERE id = artist_id), ' ' ORDER BY position)
  FROM credits WHERE work_id = wanted AND role <> 'cast')`;

/** Up to 80 for the best-known work, and a point for each of up to 20 known ones. */
const ARTIST_POPULARITY = sql`(
  SELECT coalesce(max(popularity), 0) * 0.8 + least(count(*), 20)
  FROM credits, LATERAL (SELECT popularity FROM works WHERE id = work_id OFFSET 0) work
  WHERE artist_id = wanted AND popularity > 0)`;

/** Each selects the Entry whose id is `wanted`. */
const ENTRIES: Record<Kind, Sql> = {
  work: sql`
    SELECT id, array_remove(ARRAY[title, original_title], NULL) || alt_titles AS names,
      type, genres, popularity, source = 'bundled' AS "fromCatalog",
      concat_ws(' ', abs(release_year), creator, left(${OTHER_NAMES_OF_CREATORS}, 100)) AS about
    FROM works WHERE id = wanted`,
  artist: sql`
    SELECT id, name || alt_names AS names, '' AS about, source = 'bundled' AS "fromCatalog",
      ${ARTIST_POPULARITY} AS popularity
    FROM artists WHERE id = wanted`,
  list: sql`
    SELECT id, ARRAY[title] AS names, coalesce(criterion, '') AS about,
      ${LISTS.popularity} AS popularity, false AS "fromCatalog"
    FROM lists l WHERE id = wanted`,
  user: sql`
    SELECT id, ARRAY[handle, display_name] AS names, '' AS about,
      popularity, false AS "fromCatalog"
    FROM users WHERE id = wanted AND handle IS NOT NULL`,
};

// OFFSET 0 has each looked up by its id, whatever the statistics say in the middle of a load.
const readEntries = async (tx: Queries, kind: Kind, ids: string[]): Promise<Entry[]> =>
  (
    await tx.one<{ entries: Entry[] }>(sql`
      SELECT coalesce(json_agg(found), '[]') AS entries
      FROM unnest(${ids}::uuid[]) wanted, LATERAL (${ENTRIES[kind]} OFFSET 0) found`)
  ).entries;

async function addEntries(tx: Queries, kind: Kind, entries: Entry[]): Promise<void> {
  const described = entries.map((entry) => ({
    ...describe(kind, entry),
    ownerId: entry.fromCatalog ? null : entry.id,
  }));
  await tx.run(sql`
    INSERT INTO search_names (kind, id, popularity, is_main, key, name, shorthand, about, terms)
    SELECT ${KINDS[kind]}, id, popularity, is_main, key, name, shorthand, about,
      array_to_tsvector(string_to_array(terms, ' '))
    FROM json_to_recordset(${JSON.stringify(described.flatMap(({ rows }) => rows))}) AS given (
      id uuid, popularity real, is_main boolean, key text, name text, shorthand text, about text,
      terms text)`);
  await learnWords(tx, described);
  const genres = entries.flatMap(({ id, popularity, type, genres = [] }) =>
    genres.map((genre) => ({ work_id: id, popularity, genre, type })),
  );
  if (genres.length) {
    await tx.run(sql`
      INSERT INTO search_genres
      SELECT * FROM json_populate_recordset(NULL::search_genres, ${JSON.stringify(genres)})`);
  }
}

const indexer =
  (kind: Kind) =>
  async (tx: Queries, ids: readonly string[], indexTx = tx): Promise<void> => {
    if (!ids.length) return;
    for (const batch of chunk(uniq(ids), BATCH_SIZE)) {
      await indexTx.run(sql`SELECT unindex(${batch})`);
      await addEntries(indexTx, kind, await readEntries(tx, kind, batch));
    }
    // New terms wait in an unsorted list, which every search would have to read through.
    await indexTx.run(sql`
      SELECT gin_clean_pending_list('search_names_by_term'),
        gin_clean_pending_list('search_words_by_deletion')`);
  };

// Call these in the transaction that saved the rows. Deleting, hiding, merging and publishing need
// no call: triggers remove what is deleted, and each search asks what its viewer may be offered.

export const indexWorks = indexer('work');
/** An artist is as popular as their works, so save the credits first. */
export const indexArtists = indexer('artist');
export const indexLists = indexer('list');
export const indexUsers = indexer('user');
