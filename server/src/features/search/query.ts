import { uniq } from 'es-toolkit';
import { keyOf } from './entries';
import type { Wanted } from './terms';
import { clip, formsOf, isUnspaced, longestWords, wordsOf } from './words';

export interface Query {
  words: string[];
  key: string;
  /** What comes before the words, which can be a whole title: "÷ ed sheeran". */
  symbols: string;
  /** For a typed word, the words that it may be a slip for. */
  corrections: Map<string, string[]>;
  /** A name may lack one of the words, or the half-typed word may hold a slip. */
  loose: boolean;
}

/** What to ask of each index. */
export interface Lookup {
  wholeKeys?: string[];
  keyStart?: string;
  wordGroups?: Wanted[][];
  /** Asked for in their place when a whole key is a well-known title: a word's start is slow to look up. */
  finishedGroups?: Wanted[][];
}

/** A shorter start begins too many words. It still finds the names that begin with it. */
const SHORTEST_WORD_START = 3;
/** The longest words narrow a search enough, and ranking checks the others. */
const WORDS_LOOKED_UP = 3;
/** A shorter word is one slip from too many others to look them all up. */
const SHORTEST_CORRECTED = { strict: 4, loose: 6 };
/** How far from the end a slip in a half-typed word is forgiven. */
const LOOSE_LETTERS = 3;

const YEAR = /^\d{4}$/;

/** Beside other words a start must be longer, since a loose search can still go by those. */
const mayBeHalfTyped = (word: string, isAlone: boolean): boolean =>
  word.length >= SHORTEST_WORD_START + (isAlone ? 0 : 1) && !YEAR.test(word);

export function parseQuery(text: string): Query {
  const words = wordsOf(text);
  const symbols = keyOf([], words.length ? text.replace(/[\p{L}\p{N}].*/su, '') : text);
  return { words, key: keyOf(words, text), symbols, corrections: new Map(), loose: false };
}

/** The names that are the query, with at most one word read another way. */
export function byWholeName({ words, key, symbols, corrections }: Query): Lookup {
  const rewordings = words.flatMap((word, at) =>
    formsOf(word)
      .concat(corrections.get(word) ?? [])
      .map((reading) => keyOf(words.with(at, reading))),
  );
  return { wholeKeys: uniq([key, symbols, ...rewordings]) };
}

export const byStart = ({ key, loose }: Query): Lookup => ({
  keyStart: loose ? clip(key, Math.max(key.length - LOOSE_LETTERS, SHORTEST_WORD_START)) : key,
});

function groupsOf({ words, corrections, loose }: Query, { finished = false } = {}): Wanted[][] {
  const telling = longestWords(words, WORDS_LOOKED_UP);
  const isAlone = telling.length === 1;
  const lastWord = finished && !isAlone ? undefined : words.at(-1);
  const wanted = telling.map((word): Wanted => {
    const isOpen = isUnspaced(word) || (word === lastWord && mayBeHalfTyped(word, isAlone));
    const start = isOpen ? word : undefined;
    const isCorrected = word.length >= SHORTEST_CORRECTED[loose ? 'loose' : 'strict'];
    const readings = formsOf(word).concat((isCorrected && corrections.get(word)) || []);
    return { start, words: readings.filter((reading) => reading !== start) };
  });
  return loose ? wanted.map((_, dropped) => wanted.toSpliced(dropped, 1)) : [wanted];
}

export const byFinishedWords = (query: Query): Lookup => ({
  wordGroups: groupsOf(query, { finished: true }),
});

export const byWords = (query: Query): Lookup => ({
  wordGroups: groupsOf(query),
  finishedGroups: groupsOf(query, { finished: true }),
});
