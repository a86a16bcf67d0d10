import { GENRES, LIMITS, type WorkType } from '@taste-archive/contract';
import { sameNameKey } from '../../text/normalise';
import { termsOf, typeTerm, type Kind } from './terms';
import {
  clip,
  compoundsOf,
  isFiller,
  syllableSuffixes,
  withoutAnd,
  withoutArticle,
  wordsOf,
} from './words';

/** Something to be found. */
export interface Entry {
  id: string;
  /** The main name comes first. */
  names: string[];
  about: string;
  type?: WorkType;
  genres?: string[];
  popularity: number;
  fromCatalog: boolean;
}

/** A row of `search_names`. */
export interface NameRow {
  id: string;
  popularity: number;
  is_main: boolean;
  key: string;
  name: string;
  shorthand: string;
  about: string;
  terms: string | null;
}

/** Nobody shortens the title of a work that is less known than this. */
const ABBREVIATED_FROM_POPULARITY = 50;

const GENRE_NICKNAMES: Record<string, string> = {
  animation: 'animated anime',
  'hip hop': 'hiphop rap',
  'r&b': 'rnb',
  'science fiction': 'sci-fi',
  'young adult': 'ya',
};

const factWords = (text: string): string[] =>
  wordsOf(text)
    .concat(compoundsOf(text))
    .filter((word) => !isFiller(word));

const GENRE_WORDS = new Map(
  GENRES.map((genre) => [genre, factWords(`${genre} ${GENRE_NICKNAMES[genre] ?? ''}`)]),
);
export const genreWords = (genre: string): string[] => GENRE_WORDS.get(genre) ?? factWords(genre);

/** These rank the works that the rest of "dune movie" finds. As terms they would find too many. */
const TYPE_WORDS: Record<WorkType, string[]> = {
  film: ['film', 'movie'],
  series: ['series', 'show', 'tv'],
  music: ['album'],
  book: ['book', 'novel'],
};

/** The words of a name without their spaces. A name of symbols alone is its symbols. */
export const keyOf = (words: string[], text = ''): string =>
  clip(words.join('') || sameNameKey(text), LIMITS.workTitle);

/** "lotr" and "tlotr" for "The Lord of the Rings: The Two Towers". */
function initialsOf(name: string): string[] {
  const words = wordsOf(name.replace(/:.*/, ''));
  return [words, withoutArticle(words)]
    .filter(({ length }) => length >= 3 && length <= 8)
    .map((phrase) => phrase.map(([initial]) => initial).join(''));
}

/** The rows that index an entry, and the words that a typo may be corrected to. */
export function describe(kind: Kind, entry: Entry): { rows: NameRow[]; words: string[] } {
  const { id, popularity, type, genres = [] } = entry;
  const about = factWords(clip(entry.about, LIMITS.listCriterion)).concat(
    ...genres.map(genreWords),
  );
  const rows = new Map<string, NameRow>();
  const spelt = [...about];

  for (const [place, fullText] of entry.names.entries()) {
    const text = clip(fullText, LIMITS.workTitle);
    const words = wordsOf(text);
    const key = keyOf(words, text);
    const name = words.join(' ') || key;
    if (!key || rows.has(name)) continue;

    const compounds = compoundsOf(text);
    const initials = kind === 'work' && popularity >= ABBREVIATED_FROM_POPULARITY;
    const shorthand = [...compounds, ...(initials ? initialsOf(text) : [])];
    const findable = words.concat(
      shorthand,
      about,
      syllableSuffixes(key),
      type ? typeTerm(type) : [],
    );
    const row = {
      id,
      popularity,
      is_main: place === 0,
      key,
      name,
      shorthand: shorthand.join(' '),
      about: about.concat(type ? TYPE_WORDS[type] : []).join(' '),
      terms: termsOf(
        kind,
        popularity,
        findable.filter((word) => !isFiller(word)),
      ),
    };
    rows.set(name, row);
    spelt.push(...words, ...compounds);

    for (const bare of [withoutArticle(words), text.includes('&') ? withoutAnd(words) : words]) {
      const bareName = bare.join(' ');
      if (bareName && !rows.has(bareName))
        rows.set(bareName, { ...row, key: keyOf(bare), terms: null });
    }
  }
  return { rows: [...rows.values()], words: spelt };
}
