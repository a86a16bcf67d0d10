import { WorkType, type RecordFilter } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';
import { targetIsAmong } from './among';
import { recordMonth, recordYear, releaseDecade } from './facets';

/** A filter that was left out is skipped as the statement runs, so all combinations share one. */
export const when = (value: unknown, condition: Sql): Sql =>
  sql`(${value === undefined} OR ${condition})`;

/** Of `posts p`. */
export const dateMatches = ({ year, month }: RecordFilter): Sql =>
  sql`${when(year, sql`${recordYear} = ${year}`)} AND ${when(month, sql`${recordMonth} = ${month}`)}`;

const FEW_WORKS = sql`30000`;

const isInGenre = (genre: string): Sql =>
  targetIsAmong({
    from: sql`search_genres`,
    id: sql`work_id`,
    where: sql`genre = ${genre}`,
    few: FEW_WORKS,
  });

function isOf({ type, decade }: RecordFilter): Sql {
  const ofType = sql`type = ANY (${type ? [type] : WorkType.options})`;
  const where =
    decade === undefined
      ? ofType
      : sql`${ofType} AND release_year BETWEEN ${decade} AND ${decade + 9} AND ${releaseDecade} = ${decade}`;
  return targetIsAmong({ from: sql`works w`, id: sql`id`, where, few: FEW_WORKS });
}

/** Of a record `r`. */
export function workMatches(filter: RecordFilter): Sql {
  const { type, genre, decade, artistId } = filter;
  const credited = sql`r.target_id IN (SELECT work_id FROM credits WHERE artist_id = ${artistId})`;
  return sql`${when(artistId, credited)}
    AND ${genre === undefined ? sql`true` : isInGenre(genre)}
    AND ${(type ?? decade) === undefined ? sql`true` : isOf(filter)}`;
}
