import { sql } from '../../db/sql';
import { sameNameKey } from '../../text/normalise';

/** Every name of the creators of `works w`. */
export const creatorNames = sql`ARRAY(
  SELECT unnest(a.name || a.alt_names) FROM credits c JOIN artists a ON a.id = c.artist_id
  WHERE c.work_id = w.id AND c.role <> 'cast')`;

export const samePerson = (one: string, other: string): boolean =>
  sameNameKey(one) === sameNameKey(other);

export const sharePerson = (names: string[], others: string[]): boolean =>
  names.some((name) => others.some((other) => samePerson(name, other)));

export const creatorsDiffer = (names: string[], others: string[]): boolean =>
  names.length > 0 && others.length > 0 && !sharePerson(names, others);
