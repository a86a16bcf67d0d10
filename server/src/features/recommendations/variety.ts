import { WorkType } from '@taste-archive/contract';
import { maxBy, minBy } from 'es-toolkit';
import { ROW_LENGTH, type Offer } from './row';
import type { Scored } from './score';

/** What is left of a work's score for each earlier work in the row with the same … */
const SAME = { creator: 0.55, signal: 0.8, type: 0.93 };
/** However many films came before, a good one still beats a poor book. */
const LEAST_FOR_TYPE = 0.55;
/** After a run of one type, another gets its best chance. */
const RUN = { length: 5, next: 0.3 };
/** More by a known artist is the safest pick and the dullest, so two seldom stand together. */
const ARTIST_AFTER_ARTIST = 0.4;

/** What is left of a work's score for its type, as the next in the row. */
function forType(type: WorkType, row: Scored[]): number {
  let byType = 1;
  let run = 0;
  for (const earlier of row) {
    run = type === earlier.work.type ? run + 1 : 0;
    if (run) byType *= SAME.type;
  }
  return Math.max(LEAST_FOR_TYPE, byType) * (run >= RUN.length ? RUN.next : 1);
}

/** Takes the best work again and again, marking down what repeats the row, and varies the wording. */
export function pickVaried(scored: Scored[], trust: number): Offer[] {
  // The community's score is already a sum over many signals.
  const sameSignal = SAME.signal ** ((1 - trust) ** 2);
  const left = scored.map((entry) => ({ ...entry }));
  const row: (Scored & { reason: string })[] = [];
  const timesSaid = (words: string): number => row.filter(({ reason }) => reason === words).length;
  while (row.length < ROW_LENGTH) {
    const byType = new Map(WorkType.options.map((type) => [type, forType(type, row)]));
    const byArtist = row.at(-1)?.link.kind === 'artist' ? ARTIST_AFTER_ARTIST : 1;
    const best = maxBy(
      left,
      ({ score, work, link }) =>
        score * (byType.get(work.type) ?? 1) * (link.kind === 'artist' ? byArtist : 1),
    );
    if (!best) break;
    left.splice(left.indexOf(best), 1);
    row.push({ ...best, reason: minBy(best.link.reasons(), timesSaid) });
    for (const other of left) {
      if (other.work.creator && other.work.creator === best.work.creator)
        other.score *= SAME.creator;
      if (other.link.signal === best.link.signal) other.score *= sameSignal;
    }
  }
  return row.map(({ work, reason }) => ({ id: work.id, reason }));
}
