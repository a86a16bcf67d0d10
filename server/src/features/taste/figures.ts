import { WorkType, type Taste } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { averageOf, histogramOf, total } from '../histogram';
import { recordMonth, recordYear, releaseDecade } from '../records/facets';
import { dateMatches } from '../records/filter';

const TOP = sql`10`;

interface RecordCounts extends Pick<Taste, 'years'> {
  ratings: Record<number, number> | null;
}

interface WorkCounts extends Pick<Taste, 'genres' | 'decades'> {
  calendar: { month: number; type: WorkType; count: number }[];
}

const byType = (cells: WorkCounts['calendar']): Taste['types'] =>
  Object.fromEntries(
    WorkType.options.map((type) => [
      type,
      total(cells.filter((cell) => cell.type === type).map((cell) => cell.count)),
    ]),
  ) as Taste['types'];

const countByRecord = (posts: Sql, inPeriod: Sql): Sql => sql`
  WITH tally AS (
    SELECT ${recordYear} AS year, rating, count(*) FILTER (WHERE ${inPeriod}) FROM ${posts} p GROUP BY 1, 2)
  SELECT ARRAY(SELECT DISTINCT year FROM tally ORDER BY year DESC) AS years, (
    SELECT json_object_agg(rating, sum) FROM (
      SELECT rating, sum(count) FROM tally WHERE rating IS NOT NULL GROUP BY rating) bars) AS ratings`;

const countByWork = (posts: Sql, inPeriod: Sql): Sql => sql`
  WITH tally AS (
    SELECT month, type, release_year, genres, count(*) FROM (
      SELECT ${recordMonth} AS month, w.type, w.release_year, w.genres
      FROM ${posts} p JOIN works w ON w.id = p.work_id WHERE ${inPeriod}) records
    GROUP BY GROUPING SETS ((month, type), release_year, genres))
  SELECT
    ARRAY(
      SELECT json_build_object('month', month, 'type', type, 'count', count)
      FROM tally WHERE month IS NOT NULL) AS calendar,
    ARRAY(
      SELECT json_build_object('decade', decade, 'count', sum(count))
      FROM (SELECT ${releaseDecade} AS decade, count FROM tally w) dated
      WHERE decade IS NOT NULL GROUP BY decade ORDER BY decade) AS decades,
    ARRAY(
      SELECT json_build_object('genre', genre, 'count', sum(count))
      FROM (SELECT unnest(genres) AS genre, count FROM tally) listed
      GROUP BY genre ORDER BY sum(count) DESC, genre LIMIT ${TOP}) AS genres`;

const countByArtist = (posts: Sql, inPeriod: Sql): Sql => sql`
  SELECT artist_id AS id, (SELECT name FROM artists WHERE id = artist_id), count(*)
  FROM ${posts} p, LATERAL (SELECT DISTINCT artist_id FROM credits WHERE work_id = p.work_id) credited
  WHERE ${inPeriod} GROUP BY artist_id ORDER BY count(*) DESC, artist_id LIMIT ${TOP}`;

export async function readTaste(db: Queries, memberId: string, year?: number): Promise<Taste> {
  // In this order, each lookup in the catalog lands beside the one before.
  const posts = sql`(SELECT * FROM posts WHERE author_id = ${memberId} ORDER BY work_id)`;
  const inPeriod = dateMatches({ year });
  // Three statements, so that a long history is counted on three cores.
  const [{ years, ratings }, { calendar, decades, genres }, artists] = await Promise.all([
    db.one<RecordCounts>(countByRecord(posts, inPeriod)),
    db.one<WorkCounts>(countByWork(posts, inPeriod)),
    db.all<Taste['artists'][number]>(countByArtist(posts, inPeriod)),
  ]);

  const histogram = histogramOf(ratings);
  return {
    years,
    types: byType(calendar),
    averageRating: averageOf(histogram),
    histogram,
    months: Array.from({ length: 12 }, (_, index) =>
      byType(calendar.filter(({ month }) => month === index + 1)),
    ),
    genres,
    decades,
    artists,
  };
}
