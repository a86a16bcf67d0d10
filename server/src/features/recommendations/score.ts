import { maxBy, sumBy } from 'es-toolkit';
import { affinities } from './affinity';
import type { Candidate } from './candidates';
import { cosine, genreVector } from './genres';
import { sameScene } from './likeness';
import { CATALOG_LINKERS, COMMUNITY_LINKERS, type Link } from './links';
import type { Signals } from './signals';

const COMMUNITY = 1.5;
/** A larger community gives larger sums. Past this one they are scaled back. */
const STRONG_NEARBY = 0.2;
/** What the community's links count for with no affinity, and how much more with the best. */
const AFFINITY = { least: 0.65, gain: 0.85 };

export interface Scored {
  work: Candidate;
  score: number;
  /** The one that gives its reason. */
  link: Link;
}

export function scoreCandidates(signals: Signals, candidates: Candidate[]): Scored[] {
  const { trust } = signals;
  const mostNearby = Math.max(STRONG_NEARBY, ...candidates.map(({ nearby }) => nearby));
  const likedVectors = signals.works.map((liked) => [liked, genreVector(liked.genres)] as const);
  const known = candidates.filter(({ fans }) => fans);
  const affinity = affinities(
    signals.fans,
    known.flatMap(({ fans }) => fans ?? []),
  );

  return candidates.flatMap((work) => {
    const vector = genreVector(work.genres);
    const likenesses = likedVectors.map(([liked, likedVector]) => {
      const scene = sameScene(liked, work);
      return { liked, scene, likeness: scene * cosine(likedVector, vector) };
    });
    const fit = sumBy(likenesses, ({ liked, likeness }) => liked.weight * likeness);
    const weigh = (linkers: typeof CATALOG_LINKERS, factor: number): Link[] =>
      linkers.flatMap((linker) => {
        const link = linker(signals, { work, vector, likenesses, fit });
        return link && link.strength * factor > 0
          ? { ...link, strength: link.strength * factor }
          : [];
      });
    const renown = 0.3 + (0.7 * work.popularity) / 100;
    const taste = AFFINITY.least + AFFINITY.gain * (affinity[known.indexOf(work)] ?? 0);
    const links = [
      ...weigh(CATALOG_LINKERS, (1 - trust) * renown),
      // Among few members, two works can meet by chance, so there the catalog has to agree.
      ...weigh(COMMUNITY_LINKERS, (COMMUNITY * trust * (trust ** 2 + fit) * taste) / mostNearby),
    ];
    // A known name explains more than a likeness does.
    const link = maxBy(links, ({ kind, strength }) => (kind === 'artist' ? 2 : 1) * strength);
    return link ? { work, score: sumBy(links, ({ strength }) => strength), link } : [];
  });
}
