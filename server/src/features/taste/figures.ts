import { WorkType, type Taste } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { averageOf, histogramOf, total } from '../histogram';
import { recordMonth, recordYear, releaseDecade } from '../records/facets';

const TOP = sql`10`;

interface Counts extends Pick<Taste, 'years' | 'genres' | 'decades' | 'artists'> {
  ratings: Record<number, number> | null;
  calendar: { month: number; type: WorkType; count: number }[];
}

const byType = (cells: Counts['calendar']): Taste['types'] =>
  Object.fromEntries(
    WorkType.options.map((type) => [
      type,
      total(cells.filter((cell) => cell.type === type).map((cell) => cell.count)),
    ]),
  ) as Taste['types'];

export async function readTaste(db: Queries, memberId: string, year?: number): Promise<Taste> {
  const { ratings, calendar, ...counts } = await db.one<Counts>(sql`
    WITH dated AS MATERIALIZED (
      SELECT p.work_id, p.rating, ${recordYear} AS year, ${recordMonth} AS month
      FROM posts p WHERE p.author_id = ${memberId} ORDER BY p.work_id),
    records AS MATERIALIZED (
      SELECT work_id, rating, month, w.type, w.genres, ${releaseDecade} AS decade
      FROM dated JOIN works w ON w.id = work_id
      WHERE year = coalesce(${year}, year))
    SELECT
      ARRAY(SELECT DISTINCT year FROM dated ORDER BY year DESC) AS years,
      (SELECT json_object_agg(rating, count) FROM (
        SELECT rating, count(*) FROM records WHERE rating IS NOT NULL GROUP BY rating) tally
      ) AS ratings,
      ARRAY(
        SELECT json_build_object('month', month, 'type', type, 'count', count(*))
        FROM records GROUP BY month, type
      ) AS calendar,
      ARRAY(
        SELECT json_build_object('genre', genre, 'count', count(*))
        FROM (SELECT unnest(genres) AS genre FROM records) listed
        GROUP BY genre ORDER BY count(*) DESC, genre LIMIT ${TOP}
      ) AS genres,
      ARRAY(
        SELECT json_build_object('decade', decade, 'count', count(*))
        FROM records WHERE decade IS NOT NULL GROUP BY decade ORDER BY decade
      ) AS decades,
      ARRAY(
        SELECT json_build_object(
          'id', artist_id, 'name', (SELECT name FROM artists WHERE id = artist_id), 'count', count(*))
        FROM records, LATERAL (
          SELECT DISTINCT artist_id FROM credits WHERE work_id = records.work_id) credited
        GROUP BY artist_id ORDER BY count(*) DESC, artist_id LIMIT ${TOP}
      ) AS artists`);

  const histogram = histogramOf(ratings);
  return {
    ...counts,
    histogram,
    averageRating: averageOf(histogram),
    types: byType(calendar),
    months: Array.from({ length: 12 }, (_, index) =>
      byType(calendar.filter(({ month }) => month === index + 1)),
    ),
  };
}
