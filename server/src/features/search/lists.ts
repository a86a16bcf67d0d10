import { GENRES, type List, type Page } from '@taste-archive/contract';
import { uniq } from 'es-toolkit';
import { listSize } from '../../cards/list';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { sameNameKey } from '../../text/normalise';
import { findIds, MOST_RESULTS, offsetOf, pageOfIds, type Search } from './find';
import { LISTS, lookUp, type Source } from './sources';
import { oneSlipApart } from './spelling';
import { wordsOf } from './words';

const GENRES_BY_KEY = new Map(GENRES.map((genre) => [sameNameKey(genre), genre]));
const MOST_GENRE_WORDS = 3;
const SHORTEST_INEXACT_GENRE = 4;
/** A genre's lists are ranked by this many items, those of its most popular works first. */
const ITEMS_COUNTED = 3000;

/** The genres that a run of the words names: whole, or else half typed or with a slip. */
function genresIn(words: string[]): { genres: string[]; otherWords: string[] } | undefined {
  const runs = [];
  for (let length = MOST_GENRE_WORDS; length > 0; length--) {
    for (let at = 0; at + length <= words.length; at++) {
      runs.push({
        key: words.slice(at, at + length).join(''),
        isLast: at + length === words.length,
        otherWords: words.toSpliced(at, length),
      });
    }
  }
  for (const { key, otherWords } of runs) {
    const genre = GENRES_BY_KEY.get(key);
    if (genre) return { genres: [genre], otherWords };
  }
  for (const { key, isLast, otherWords } of runs) {
    if (key.length < SHORTEST_INEXACT_GENRE) continue;
    const genres = [...GENRES_BY_KEY]
      .filter(([known]) => (isLast && known.startsWith(key)) || oneSlipApart(key, known))
      .map(([, genre]) => genre);
    if (genres.length) return { genres, otherWords };
  }
}

// Genres are read from the items as they are now, so no change to a list or a work leaves them stale.

const someItemsOf = (genres: string[]): Sql => sql`(
  SELECT list_id FROM unnest(${genres}::text[]) wanted,
    LATERAL (SELECT work_id FROM search_genres WHERE genre = wanted ORDER BY popularity DESC) work,
    LATERAL (SELECT list_id FROM list_items WHERE work_id = work.work_id OFFSET 0) item
  LIMIT ${ITEMS_COUNTED})`;

const listsHolding = (genres: string[]): Source => ({
  ...LISTS,
  where: sql`${LISTS.where} AND (
    SELECT true FROM list_items i, LATERAL (SELECT genre FROM search_genres WHERE work_id = i.work_id OFFSET 0) g
    WHERE list_id = l.id AND genre = ANY (${genres}) LIMIT 1)`,
});

/** A list leads when many of its works, and a large share of them, have the genre. */
async function findByGenre(db: Queries, genres: string[]): Promise<string[]> {
  const lists = await db.all<{ id: string }>(sql`
    SELECT held.id FROM (
      SELECT list_id AS id, count(*) FROM ${someItemsOf(genres)} item GROUP BY list_id
    ) held, ${lookUp(LISTS, sql`held.id`, sql`${listSize(sql`l.id`)} AS size`)} list
    ORDER BY count ^ 2 / size DESC, id LIMIT ${MOST_RESULTS}`);
  return lists.map(({ id }) => id);
}

/** Lists by their title and criterion, and after those by their works' genres. */
export async function findLists(db: Queries, { q, cursor }: Search): Promise<Page<List>> {
  const offset = offsetOf(cursor);
  // A catalog may bring genres from outside the vocabulary.
  const { genres, otherWords } = genresIn(wordsOf(q)) ?? {
    genres: uniq([q, q.toLowerCase()]),
    otherWords: [],
  };
  const byGenre = otherWords.length
    ? await findIds(db, listsHolding(genres), otherWords.join(' '), offset)
    : await findByGenre(db, genres);
  const byName = await findIds(db, LISTS, q, offset, { mayLoosen: !byGenre.length });
  return pageOfIds(db, LISTS, [...new Set([...byName, ...byGenre])], offset);
}
