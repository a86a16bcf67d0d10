import { maxBy, sumBy } from 'es-toolkit';
import type { Candidate } from './candidates';
import { cosine, genreVector, sameScene } from './likeness';
import { CATALOG_LINKERS, COMMUNITY_LINKERS, type Link } from './links';
import type { Signals } from './signals';

/** With this many members behind a liked work, the community gets half of the most trust. */
const MEMBERS_FOR_HALF_TRUST = 8;
const MOST_TRUST = 0.9;
/** A larger community gives larger sums. Past this one they are scaled back. */
const STRONG_NEARBY = 0.2;

export interface Scored {
  work: Candidate;
  score: number;
  /** The one that gave most. */
  link: Link;
}

/** How far to go by the community's records, against the catalog's facts. */
export const trustOf = ({ works }: Signals): number =>
  MOST_TRUST *
  sumBy(works, ({ weight, members }) => (weight * members) / (members + MEMBERS_FOR_HALF_TRUST));

export function scoreCandidates(signals: Signals, candidates: Candidate[]): Scored[] {
  const trust = trustOf(signals);
  const mostNearby = Math.max(STRONG_NEARBY, ...candidates.map(({ nearby }) => nearby));
  const likedVectors = signals.works.map((liked) => ({ liked, vector: genreVector(liked.genres) }));

  return candidates.flatMap((work) => {
    const genres = genreVector(work.genres);
    const likenesses = likedVectors.map(({ liked, vector }) => ({
      liked,
      likeness: cosine(vector, genres) * sameScene(liked, work),
    }));
    const fit = sumBy(likenesses, ({ liked, likeness }) => liked.weight * likeness);
    const weigh = (linkers: typeof CATALOG_LINKERS, factor: number): Link[] =>
      linkers.flatMap((linker) => {
        const link = linker(signals, { work, likenesses, fit });
        return link && link.strength * factor > 0
          ? { ...link, strength: link.strength * factor }
          : [];
      });
    const renown = 0.3 + (0.7 * work.popularity) / 100;
    const links = [
      ...weigh(CATALOG_LINKERS, (1 - trust) * renown),
      ...weigh(COMMUNITY_LINKERS, (trust * (1 + fit)) / mostNearby),
    ];
    const strengthOf = ({ strength }: Link): number => strength;
    const link = maxBy(links, strengthOf);
    return link ? { work, score: sumBy(links, strengthOf), link } : [];
  });
}
