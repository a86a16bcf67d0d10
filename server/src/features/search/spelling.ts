import { uniq } from 'es-toolkit';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { longestWords, split } from './words';

const WORDS_CORRECTED = 8;

/** A number that is one digit off is another number, not a typo. */
const isSpelt = (word: string): boolean => word.length >= 3 && !/^\d+$/.test(word);

/** Whether one letter was added, dropped or changed, or two neighbours swapped. */
export function oneSlipApart(a: string, b: string): boolean {
  if (a === b || Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (a[at] === b[at]) at++;
  const agreeAfter = (inA: number, inB: number): boolean => a.slice(at + inA) === b.slice(at + inB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return agreeAfter(1, 0) || agreeAfter(0, 1) || agreeAfter(1, 1) || (swapped && agreeAfter(2, 2));
}

/** A word of the catalog has no owner, and is kept once for everything that uses it. */
export async function learnWords(
  tx: Queries,
  uses: { ownerId: string | null; words: string[] }[],
): Promise<void> {
  const byOwner = new Map<string | null, Set<string>>();
  for (const { ownerId, words } of uses) {
    const known = byOwner.get(ownerId) ?? new Set();
    for (const word of words) known.add(word);
    byOwner.set(ownerId, known);
  }
  const rows = [...byOwner].flatMap(([owner, words]) =>
    [...words].filter(isSpelt).map((word) => ({ owner, word })),
  );
  await tx.run(sql`
    INSERT INTO search_words (owner_id, word)
    SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS used (owner uuid, word text)
    WHERE (SELECT true FROM search_words WHERE word = used.word AND owner_id IS NULL) IS NULL
    ON CONFLICT DO NOTHING`);
}

export const correctable = (typed: string[]): string[] =>
  longestWords(typed.filter(isSpelt), WORDS_CORRECTED);

/** When the catalog knows every word, all are suspects. */
export type Suspects = 'unknown words' | 'all words';

/**
 * Every known word that is one slip from each suspect. None is preferred and none left out, so a
 * word that only something unseen uses finds nothing and changes nothing: it cannot be detected.
 */
export async function readCorrections(
  db: Queries,
  typed: string[],
  suspects: Suspects,
): Promise<Map<string, string[]>> {
  const words = correctable(typed);
  if (!words.length) return new Map();
  const isCleared = sql`${suspects === 'unknown words'}
    AND (SELECT true FROM search_words WHERE word = suspect AND owner_id IS NULL) IS TRUE`;
  const rows = await db.all<{ suspect: string; near: string }>(sql`
    SELECT suspect, array_to_string(ARRAY(
      SELECT word FROM search_words WHERE with_deletions(word) && with_deletions(suspect COLLATE "C")
    ), ' ') AS near
    FROM (
      SELECT * FROM unnest(${words}::text[]) suspect ORDER BY ${isCleared} FETCH FIRST ROW WITH TIES) s`);
  return new Map(
    rows.map(({ suspect, near }) => [
      suspect,
      uniq(split(near)).filter((word) => oneSlipApart(suspect, word)),
    ]),
  );
}
