import { sql } from '../../db/sql';
import { sameNameKey } from '../../text/normalise';

/** Every name of the creators of `works w`. */
export const creatorNames = sql`ARRAY(
  SELECT unnest(a.name || a.alt_names) FROM credits c JOIN artists a ON a.id = c.artist_id
  WHERE c.work_id = w.id AND c.role <> 'cast')`;

const GENERATION = /^(jr|sr|ii|iii)$/;

const wordsOf = (name: string): string[] => (name.match(/[^\s.,]+/g) ?? []).map(sameNameKey);

function isShortFor(short: string[], full: string[]): boolean {
  const extra = full.filter((word) => !short.includes(word));
  return (
    short.length > 1 &&
    short.every((word) => full.includes(word)) &&
    !extra.some((word) => GENERATION.test(word))
  );
}

/**
 * Whether two credits of one work can name the same person: "Cixin Liu" and "Liu Cixin", "Steven
 * Levitt" and "Steven D. Levitt", "John Coltrane" and "John Coltrane Quartet". Between credits of
 * different works that would prove too little.
 */
export function samePerson(one: string, other: string): boolean {
  if (sameNameKey(one) === sameNameKey(other)) return true;
  const [words, otherWords] = [wordsOf(one), wordsOf(other)];
  return isShortFor(words, otherWords) || isShortFor(otherWords, words);
}

export const sharePerson = (names: string[], others: string[]): boolean =>
  names.some((name) => others.some((other) => samePerson(name, other)));

export const creatorsDiffer = (names: string[], others: string[]): boolean =>
  names.length > 0 && others.length > 0 && !sharePerson(names, others);
