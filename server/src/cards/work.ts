import { sql, type Sql } from '../db/sql';
import { archivedKind } from './archived';

/** The fields of a Work, from `works w`. */
export const workFields = sql`
  'id', w.id, 'type', w.type, 'title', w.title, 'releaseYear', w.release_year,
  'creator', w.creator, 'genres', w.genres, 'artworkUrl', w.artwork_url, 'source', w.source,
  'archived', ${archivedKind(sql`w.id`)}`;

export const workCard = sql`json_build_object(${workFields})`;

export const workById = (id: Sql): Sql => sql`(SELECT ${workCard} FROM works w WHERE w.id = ${id})`;

/** The id that a work's id leads to: its own, or after a merge the kept work's. */
export const keptWorkId = (id: string): Sql =>
  sql`(SELECT coalesce(merged_into, id) FROM works WHERE id = ${id})`;
