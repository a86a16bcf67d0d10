import type { Queries } from '../../db/queries';
import { readCandidates } from './candidates';
import { byFinishedWords, byStart, byWholeName, byWords, type Lookup, type Query } from './query';
import { score } from './score';
import type { Source } from './sources';
import { correctable, readCorrections, type Suspects } from './spelling';
import { split } from './words';

/** The scores that a corrected whole name, and corrected words within a name, rarely beat. */
const CONVINCING = { againstWholeNames: 70, againstWords: 30 };

/** A shorter word has many corrections, which are slow to look up unless as whole names. */
const LONG_WORD = 6;

interface Match {
  id: string;
  name: string;
  points: number;
}

/** Keeps the corrections that lead to one name. */
const correctedTo = (query: Query, { name }: Match): Query => ({
  ...query,
  corrections: new Map(
    Array.from(query.corrections, ([word, others]) => [
      word,
      split(name).filter((used) => others.includes(used)),
    ]),
  ),
});

/** Tries the query as typed, then corrected, then loosely, for as long as it needs to. */
export async function rank(
  db: Queries,
  source: Source,
  typed: Query,
  { limit, mayLoosen }: { limit: number; mayLoosen: boolean },
): Promise<{ ids: string[]; complete: boolean }> {
  const matches: Match[] = [];
  let complete = true;
  const bestPoints = (): number => matches[0]?.points ?? -Infinity;

  async function attempt(query: Query, ...ways: ((query: Query) => Lookup)[]): Promise<void> {
    const lookup = ways.reduce<Lookup>((all, way) => ({ ...all, ...way(query) }), {});
    const found = await readCandidates(db, source, query.words.join(' '), lookup, limit);
    complete &&= found.complete;
    for (const candidate of found.candidates) {
      const points = score(query, candidate);
      if (Number.isFinite(points)) matches.push({ id: candidate.id, name: candidate.name, points });
    }
    matches.sort((a, b) => b.points - a.points);
  }

  const correct = async (suspects: Suspects): Promise<Query> => ({
    ...typed,
    corrections: await readCorrections(db, typed.words, suspects),
  });

  async function attemptCorrected(corrected: Query): Promise<void> {
    const slips = [...corrected.corrections];
    if (!slips.some(([, words]) => words.length)) return;
    const [bestAsTyped] = matches;
    if (!bestAsTyped && slips.every(([slip]) => slip.length >= LONG_WORD))
      return attempt(corrected, byWholeName, byWords);

    await attempt(corrected, byWholeName);
    const [best] = matches;
    if (best && best !== bestAsTyped) {
      await attempt(correctedTo(corrected, best), byFinishedWords);
    } else if (matches.length < limit && bestPoints() < CONVINCING.againstWords) {
      await attempt(corrected, byWords);
    }
  }

  await attempt(typed, byWholeName, byStart, byWords);
  if (bestPoints() < CONVINCING.againstWholeNames) {
    let corrected = await correct('unknown words');
    await attemptCorrected(corrected);
    if (!matches.length && corrected.corrections.size < correctable(typed.words).length) {
      corrected = await correct('all words');
      await attemptCorrected(corrected);
    }
    if (mayLoosen && !matches.length)
      await attempt({ ...corrected, loose: true }, byStart, byWords);
  }
  return { ids: [...new Set(matches.map(({ id }) => id))], complete };
}
