import type { RecordFilter } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';
import { recordMonth, recordYear, releaseDecade } from './facets';

/** A filter that was left out is skipped as the statement runs, so all combinations share one. */
export const when = (value: unknown, condition: Sql): Sql =>
  sql`(${value === undefined} OR ${condition})`;

/** Of `posts p`. */
export const dateMatches = ({ year, month }: RecordFilter): Sql =>
  sql`${when(year, sql`${recordYear} = ${year}`)} AND ${when(month, sql`${recordMonth} = ${month}`)}`;

export function workMatches(workId: Sql, { type, genre, decade, artistId }: RecordFilter): Sql {
  const credited = sql`${workId} IN (SELECT work_id FROM credits WHERE artist_id = ${artistId})`;
  const described = sql`(
    SELECT ${when(type, sql`w.type = ${type}`)} AND ${when(genre, sql`${genre} = ANY (w.genres)`)}
      AND ${when(decade, sql`${releaseDecade} = ${decade}`)}
    FROM works w WHERE w.id = ${workId})`;
  return sql`${when(artistId, credited)} AND ${when(type ?? genre ?? decade, described)}`;
}
