import { GENRE_GROUPS } from '@taste-archive/contract';

/** Half of all films are dramas, while animation or horror decides whether one watches at all. */
const TELLING = new Map([
  ['drama', 0.6],
  ['classics', 0.7],
  ['pop', 0.7],
  ['comedy', 0.8],
  ['rock', 0.8],
  ['literary fiction', 1.2],
  ['animation', 1.5],
  ['children', 1.5],
  ['documentary', 1.5],
  ['horror', 1.5],
  ['superhero', 1.5],
  ['young adult', 1.5],
]);

/** A genre that only one type has counts a little as its nearest in the others. */
const KIN = new Map([
  ['comics', 'animation'],
  ['history', 'historical'],
  ['literary fiction', 'drama'],
  ['memoir', 'biography'],
  ['science', 'documentary'],
  ['soundtrack', 'musical'],
  ['young adult', 'coming of age'],
]);
const KINSHIP = 0.4;

/** Each further genre of a work says this much of the one before. */
const NEXT_GENRE = 0.85;

export const isBroad = (genre: string): boolean => (TELLING.get(genre) ?? 1) < 0.8;

export const MUSIC_GENRES = new Set(
  GENRE_GROUPS.flatMap(({ genres }) =>
    genres.includes('rock') || genres.includes('jazz') ? genres : [],
  ),
);

/** Weights by genre, of length 1. */
export type GenreVector = Map<string, number>;

export function genreVector(genres: string[]): GenreVector {
  const vector: GenreVector = new Map();
  for (const [place, genre] of genres.entries()) {
    const weight = (TELLING.get(genre) ?? 1) * NEXT_GENRE ** place;
    const kin = KIN.get(genre);
    vector.set(genre, weight);
    if (kin && !vector.has(kin)) vector.set(kin, weight * KINSHIP);
  }
  const length = Math.hypot(...vector.values());
  for (const [genre, weight] of vector) vector.set(genre, weight / length);
  return vector;
}

export function cosine(one: GenreVector, other: GenreVector): number {
  let sum = 0;
  for (const [genre, weight] of one) sum += weight * (other.get(genre) ?? 0);
  return sum;
}
