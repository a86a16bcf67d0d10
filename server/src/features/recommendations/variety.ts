import { maxBy, minBy } from 'es-toolkit';
import { ROW_LENGTH, type Offer } from './row';
import type { Scored } from './score';

/** What is left of a work's score for each earlier work in the row with the same … */
const SAME = { creator: 0.6, signal: 0.85, type: 0.93 };
/** However many films came before, a good one still beats a poor book. */
const LEAST_FOR_TYPE = 0.55;
/** More by a known artist is the safest pick and the dullest, so two seldom stand together. */
const ARTIST_AFTER_ARTIST = 0.4;

function novelty({ work, link }: Scored, row: Scored[], trust: number): number {
  let [byType, byRest] = [1, 1];
  for (const earlier of row) {
    if (work.type === earlier.work.type) byType *= SAME.type;
    if (work.creator && work.creator === earlier.work.creator) byRest *= SAME.creator;
    // The community's score is already a sum over many signals.
    if (link.signal === earlier.link.signal) byRest *= SAME.signal ** ((1 - trust) ** 2);
  }
  if (link.kind === 'artist' && row.at(-1)?.link.kind === 'artist') byRest *= ARTIST_AFTER_ARTIST;
  return Math.max(LEAST_FOR_TYPE, byType) * byRest;
}

/** Takes the best work again and again, marking down what repeats the row, and varies the wording. */
export function pickVaried(scored: Scored[], trust: number): Offer[] {
  const row: (Scored & Offer)[] = [];
  let left = scored;
  while (row.length < ROW_LENGTH) {
    const best = maxBy(left, (entry) => entry.score * novelty(entry, row, trust));
    if (!best) break;
    const reason = minBy(
      best.link.reasons(),
      (words) => row.filter(({ reason }) => reason === words).length,
    );
    row.push({ ...best, id: best.work.id, reason });
    left = left.filter((entry) => entry !== best);
  }
  return row.map(({ id, reason }) => ({ id, reason }));
}
