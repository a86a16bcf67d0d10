import type { WorkType } from '@taste-archive/contract';
import { sql } from '../../db/sql';

/** The values of title_script() in the database. */
export const SCRIPTS = ['hangul', 'han', 'translated', 'plain'] as const;

/** What the catalog alone says of a work. */
export interface Traits {
  id: string;
  type: WorkType;
  title: string;
  genres: string[];
  year: number | null;
  popularity: number;
  script: (typeof SCRIPTS)[number];
  /** Where its first-credited artist was born. */
  country: string | null;
}

/** The columns of Traits, from `works w`. */
export const traitColumns = sql`
  w.id, w.type, w.title, to_json(w.genres) AS genres, w.release_year AS year, w.popularity,
  title_script(w.title, w.original_title) AS script,
  (SELECT split_part(birth_place, ', ', -1) FROM artists
   WHERE id = (SELECT artist_id FROM credits WHERE work_id = w.id AND position = 0)) AS country`;

/** Half of all films are dramas, while animation or horror decides whether one watches at all. */
const TELLING = new Map([
  ['drama', 0.6],
  ['comedy', 0.8],
  ['classics', 0.7],
  ['pop', 0.7],
  ['rock', 0.8],
  ['animation', 1.5],
  ['children', 1.5],
  ['documentary', 1.5],
  ['horror', 1.5],
  ['literary fiction', 1.2],
  ['superhero', 1.5],
  ['young adult', 1.5],
]);

export const isBroad = (genre: string): boolean => (TELLING.get(genre) ?? 1) < 0.8;

/** Each further genre of a work says this much of the one before. */
const NEXT_GENRE = 0.85;

/** Weights by genre, of length 1. */
export type GenreVector = Map<string, number>;

export function genreVector(genres: string[]): GenreVector {
  const weights = genres.map(
    (genre, place) => [genre, (TELLING.get(genre) ?? 1) * NEXT_GENRE ** place] as const,
  );
  const length = Math.hypot(...weights.map(([, weight]) => weight));
  return new Map(weights.map(([genre, weight]) => [genre, weight / length]));
}

export function cosine(one: GenreVector, other: GenreVector): number {
  let sum = 0;
  for (const [genre, weight] of one) sum += weight * (other.get(genre) ?? 0);
  return sum;
}

function sameOrigin(one: Traits, other: Traits): number {
  const sameScript = one.script === other.script;
  if (sameScript && one.script === 'hangul') return 1;
  if (!one.country || !other.country) return sameScript ? 0.9 : 0.5;
  if (one.country === other.country) return 1;
  return sameScript ? 0.8 : 0.5;
}

/** 1 for no gap, falling towards `floor`, and halfway there at `halfway`. */
const closeness = (gap: number, halfway: number, floor: number): number =>
  floor + (1 - floor) / (1 + (gap / halfway) ** 2);

/** Up to 1, for works of one place, time and renown. It tells apart those that share genres. */
export const sameScene = (one: Traits, other: Traits): number =>
  sameOrigin(one, other) *
  // An album is not political or experimental in the way that a story is.
  ((one.type === 'music') === (other.type === 'music') ? 1 : 0.5) *
  closeness(one.year === null || other.year === null ? 20 : one.year - other.year, 20, 0.5) *
  closeness(Math.max(0, other.popularity - one.popularity), 20, 0.5);
