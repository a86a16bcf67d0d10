import type { RecordFilter } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';
import { targetIsAmong } from './among';
import { recordMonth, recordYear, releaseDecade } from './facets';

/** A filter that was left out is skipped as the statement runs, so all combinations share one. */
export const when = (value: unknown, condition: Sql): Sql =>
  sql`(${value === undefined} OR ${condition})`;

/** Of `posts p`. */
export const dateMatches = ({ year, month }: RecordFilter): Sql =>
  sql`${when(year, sql`${recordYear} = ${year}`)} AND ${when(month, sql`${recordMonth} = ${month}`)}`;

const isInGenre = (genre: string): Sql =>
  targetIsAmong({
    from: sql`search_genres`,
    id: sql`work_id`,
    where: sql`genre = ${genre}`,
    few: sql`10000`,
  });

/** Of a record `r`. */
export function workMatches({ type, genre, decade, artistId }: RecordFilter): Sql {
  const credited = sql`r.target_id IN (SELECT work_id FROM credits WHERE artist_id = ${artistId})`;
  const described = sql`(
    SELECT true FROM works w WHERE w.id = r.target_id
      AND ${when(type, sql`w.type = ${type}`)} AND ${when(decade, sql`${releaseDecade} = ${decade}`)})`;
  return sql`${when(artistId, credited)} AND ${genre === undefined ? sql`true` : isInGenre(genre)}
    AND ${when(type ?? decade, described)}`;
}
