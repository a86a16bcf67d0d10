import type { WorkType } from '@taste-archive/contract';
import { sql } from '../../db/sql';
import { MUSIC_GENRES } from './genres';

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

const ENGLISH_SPEAKING = new Set([
  'Australia',
  'Canada',
  'England',
  'Ireland',
  'New Zealand',
  'Northern Ireland',
  'Scotland',
  'United Kingdom',
  'United States',
  'Wales',
]);

function sameOrigin(one: Traits, other: Traits): number {
  const sameScript = one.script === other.script;
  if (sameScript && one.script === 'hangul') return 1;
  if (!one.country || !other.country) return sameScript ? 0.85 : 0.45;
  if (one.country === other.country) return 1;
  if (ENGLISH_SPEAKING.has(one.country) !== ENGLISH_SPEAKING.has(other.country))
    return sameScript ? 0.6 : 0.4;
  return sameScript ? 0.85 : 0.65;
}

/** 1 for no gap, falling towards `floor`, and halfway there at `halfway`. */
const closeness = (gap: number, halfway: number, floor: number): number =>
  floor + (1 - floor) / (1 + (gap / halfway) ** 2);

function sameTimeAndMedium(one: Traits, other: Traits): number {
  const time = closeness(
    one.year === null || other.year === null ? 20 : one.year - other.year,
    20,
    0.5,
  );
  if ((one.type === 'music') === (other.type === 'music')) return time;
  // A story about a kind of music is often told decades after its albums.
  if (one.genres.some((genre) => MUSIC_GENRES.has(genre) && other.genres.includes(genre))) return 1;
  // An album is not political or experimental in the way that a story is.
  return time / 2;
}

/** 1 for works of one place and time, unless `other` is the better known. Genres cannot tell this. */
export const sameScene = (one: Traits, other: Traits): number =>
  sameOrigin(one, other) *
  sameTimeAndMedium(one, other) *
  closeness(Math.max(0, other.popularity - one.popularity), 20, 0.5);
