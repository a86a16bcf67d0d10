import { RATINGS_FOR_AVERAGE, type WorkDetail, type workEndpoints } from '@taste-archive/contract';
import { listCard } from '../cards/list';
import { postById } from '../cards/post';
import { keptWorkId, workFields } from '../cards/work';
import { readFollowedFirst } from '../db/followed-first';
import { sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { readArchivers } from './archivers';
import { averageOf, histogramOf, total } from './histogram';
import { findWorkId } from './lookups';

type RatingSummary = Pick<WorkDetail, 'ratingCount' | 'averageRating' | 'histogram'>;

function summarise(countsByRating: Record<number, number> | null): RatingSummary {
  const histogram = histogramOf(countsByRating);
  const ratingCount = total(histogram);
  return ratingCount < RATINGS_FOR_AVERAGE
    ? { ratingCount, averageRating: null, histogram: null }
    : { ratingCount, averageRating: averageOf(histogram), histogram };
}

export const workHandlers: Handlers<typeof workEndpoints> = {
  async 'GET /works/:id'({ params, db }) {
    const { work, ratings } = await db.one<{
      work: Omit<WorkDetail, keyof RatingSummary>;
      ratings: Record<number, number> | null;
    }>(sql`
      SELECT
        json_build_object(${workFields},
          'originalTitle', w.original_title, 'description', w.description,
          'credits', ARRAY(
            SELECT json_build_object(
              'role', c.role, 'artist', json_build_object('id', a.id, 'name', a.name))
            FROM credits c JOIN artists a ON a.id = c.artist_id
            WHERE c.work_id = w.id ORDER BY c.position),
          'seenOn', ARRAY(
            SELECT unnest(seen_on) FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = w.id)
        ) AS work,
        (SELECT json_object_agg(rating, count) FROM (
          SELECT rating, sum(count) AS count FROM counted_ratings WHERE work_id = w.id GROUP BY rating
        ) tally) AS ratings
      FROM works w WHERE w.id = ${keptWorkId(params.id)}`);
    return { ...work, ...summarise(ratings) };
  },

  'GET /works/:id/posts': async ({ params, query, db }) =>
    readFollowedFirst(db, {
      rows: sql`
        SELECT author_id AS member_id, created_at, id FROM posts
        WHERE work_id = ${await findWorkId(db, params.id)}`,
      item: postById(sql`r.id`),
      cursor: query.cursor,
    }),

  async 'GET /works/:id/archivers'({ params, query, db }) {
    const id = await findWorkId(db, params.id);
    return readArchivers(db, sql`e.work_id = ${id}`, query.cursor);
  },

  'GET /works/:id/lists': async ({ params, query, db }) =>
    readFollowedFirst(db, {
      rows: sql`
        SELECT owner_id AS member_id, added_at AS created_at, list_id AS id FROM list_items
        WHERE work_id = ${await findWorkId(db, params.id)}
          AND (SELECT published FROM lists WHERE id = list_id)`,
      item: sql`(SELECT ${listCard} FROM lists l WHERE l.id = r.id)`,
      cursor: query.cursor,
    }),
};
