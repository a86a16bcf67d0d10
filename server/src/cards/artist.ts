import { sql, type Sql } from '../db/sql';
import { archivedKind } from './archived';

/** An Artist, from `artists a`. */
export const artistCard = sql`json_build_object(
  'id', a.id, 'name', a.name, 'imageUrl', a.image_url, 'birthYear', a.birth_year,
  'birthPlace', a.birth_place, 'bio', a.bio, 'archived', ${archivedKind(sql`a.id`)})`;

export const artistById = (id: Sql): Sql =>
  sql`(SELECT ${artistCard} FROM artists a WHERE a.id = ${id})`;
