import { maxBy, sumBy } from 'es-toolkit';
import type { Candidate } from './candidates';
import type { GenreVector } from './genres';
import { roleWeight } from './leads';
import {
  becauseOfArtist,
  becauseOfCredit,
  becauseOfGenres,
  becauseOfWork,
  LIKED_BY_MEMBERS,
  type Wordings,
} from './reasons';
import type { LikedWork, Signals } from './signals';

const LIKED_ARTIST = 0.7;
const SHARED_CREDIT = 0.5;
const FAVOURITE_GENRE = 0.4;
const ACCLAIM = 0.05;

/** One way in which a member's signals lead to a work. */
export interface Link {
  kind: 'work' | 'artist' | 'genre' | 'acclaim';
  /** The liked work, artist or genre behind it. */
  signal: string;
  strength: number;
  reasons: () => Wordings;
}

/** A candidate beside the member's liked works. */
interface Compared {
  work: Candidate;
  vector: GenreVector;
  likenesses: { liked: LikedWork; scene: number; likeness: number }[];
  /** The weighted mean of the likenesses. */
  fit: number;
}

type Linker = (signals: Signals, compared: Compared) => Link | undefined;

const byLikeness: Linker = (_, { work, likenesses, fit }) => {
  const closest = maxBy(likenesses, ({ likeness }) => likeness);
  // One war film among a member's art-house likes is no call for every war film.
  const atHome = sumBy(likenesses, ({ liked, scene }) => liked.weight * scene);
  return (
    closest && {
      kind: 'work',
      signal: closest.liked.id,
      strength: closest.likeness ** 2 * atHome + fit / 2,
      reasons: () => becauseOfWork(closest.liked, work),
    }
  );
};

const byLikedArtist: Linker = ({ artists }, { work }) => {
  const artist = artists.find(({ id }) => work.credits.some((credit) => credit.id === id));
  return (
    artist && {
      kind: 'artist',
      signal: artist.id,
      strength: LIKED_ARTIST,
      reasons: () => becauseOfArtist(artist.name),
    }
  );
};

const bySharedCredit: Linker = (_, { work, likenesses }) => {
  const links = work.credits.flatMap(({ id, role }) =>
    likenesses.flatMap(({ liked, likeness }): Link | [] => {
      const shared = liked.credits.find((credit) => credit.id === id);
      if (!shared) return [];
      const strength =
        SHARED_CREDIT * Math.min(roleWeight(role), roleWeight(shared.role)) * (0.5 + likeness);
      return {
        kind: 'artist',
        signal: id,
        strength,
        reasons: () => becauseOfCredit(shared.name, role),
      };
    }),
  );
  return maxBy(links, ({ strength }) => strength);
};

/** Genres picked on the first day give way to what the member has liked since. */
const byFavouriteGenre: Linker = ({ genres, works }, { work, vector }) => {
  const shared = work.genres.filter((genre) => genres.includes(genre));
  if (!shared[0]) return undefined;
  const share = sumBy(shared, (genre) => (vector.get(genre) ?? 0) ** 2);
  return {
    kind: 'genre',
    signal: shared[0],
    strength: (FAVOURITE_GENRE * share) / Math.min(1 + works.length, 6),
    reasons: () => becauseOfGenres(shared),
  };
};

const byNearby: Linker = ({ works }, { work }) => {
  const liked = works[work.nearest ?? -1];
  return (
    liked && {
      kind: 'work',
      signal: liked.id,
      strength: work.nearby,
      reasons: () => becauseOfWork(liked, work),
    }
  );
};

const byAcclaim: Linker = (_, { work }) => ({
  kind: 'acclaim',
  signal: 'members',
  strength: ACCLAIM * work.acclaim,
  reasons: () => [LIKED_BY_MEMBERS],
});

export const CATALOG_LINKERS = [byLikeness, byLikedArtist, bySharedCredit, byFavouriteGenre];
export const COMMUNITY_LINKERS = [byNearby, byAcclaim];
