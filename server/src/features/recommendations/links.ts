import { maxBy, sumBy } from 'es-toolkit';
import type { Candidate } from './candidates';
import { roleWeight } from './leads';
import { genreVector } from './likeness';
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
const SHARED_CREDIT = 0.6;
const FAVOURITE_GENRE = 0.4;
const ACCLAIM = 0.03;

/** One way in which a member's signals lead to a work. */
export interface Link {
  kind: 'work' | 'artist' | 'genre' | 'acclaim';
  /** The liked work, artist or genre behind it. */
  signal: string;
  strength: number;
  reasons: () => Wordings;
}

/** A candidate beside the member's liked works. */
export interface Compared {
  work: Candidate;
  likenesses: { liked: LikedWork; likeness: number }[];
  /** The weighted mean of the likenesses. */
  fit: number;
}

type Linker = (signals: Signals, compared: Compared) => Link | undefined;

const byLikeness: Linker = (_, { work, likenesses, fit }) => {
  const closest = maxBy(likenesses, ({ likeness }) => likeness);
  return (
    closest && {
      kind: 'work',
      signal: closest.liked.id,
      strength: (closest.likeness ** 2 + fit) / 2,
      reasons: () => becauseOfWork(closest.liked, work),
    }
  );
};

const byLikedArtist: Linker = ({ artists }, { work }) => {
  const artist = artists.find(({ id }) => work.roles[id]);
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
  const links: Link[] = [];
  for (const { liked, likeness } of likenesses) {
    for (const { id, name, role: likedRole } of liked.credits) {
      const role = work.roles[id];
      if (!role) continue;
      const strength =
        SHARED_CREDIT * Math.min(roleWeight(role), roleWeight(likedRole)) * (0.5 + likeness);
      links.push({
        kind: 'artist',
        signal: id,
        strength,
        reasons: () => becauseOfCredit(name, role),
      });
    }
  }
  return maxBy(links, ({ strength }) => strength);
};

/** Genres picked on the first day give way to what the member has liked since. */
const byFavouriteGenre: Linker = ({ genres, works }, { work }) => {
  const shared = work.genres.filter((genre) => genres.includes(genre));
  if (!shared[0]) return undefined;
  const vector = genreVector(work.genres);
  const share = sumBy(shared, (genre) => (vector.get(genre) ?? 0) ** 2);
  return {
    kind: 'genre',
    signal: shared[0],
    strength: (FAVOURITE_GENRE * share) / Math.min(1 + works.length, 6),
    reasons: () => becauseOfGenres(shared, work),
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
