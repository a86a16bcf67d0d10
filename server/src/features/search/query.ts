import { keyOf } from './entries';
import type { Wanted } from './terms';
import { clip, formsOf, isFiller, isUnspaced, wordsOf } from './words';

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
  wholeKeys: string[];
  keyStart: string;
  wordGroups: Wanted[][];
}

/** A shorter start begins too many words. It still finds the names that begin with it. */
const SHORTEST_WORD_START = 3;
/** The longest words narrow a search enough, and ranking checks the others. */
const WORDS_LOOKED_UP = 4;
/** How far from the end a slip in a half-typed word is forgiven. */
const LOOSE_LETTERS = 3;

export function parseQuery(text: string): Query {
  const words = wordsOf(text);
  const symbols = keyOf([], words.length ? text.replace(/[\p{L}\p{N}].*/su, '') : text);
  return { words, key: keyOf(words, text), symbols, corrections: new Map(), loose: false };
}

export function lookupFor({ words, key, symbols, corrections, loose }: Query): Lookup {
  const readings = (word: string): string[] => [...formsOf(word), ...(corrections.get(word) ?? [])];
  const isOpen = (word: string): boolean =>
    isUnspaced(word) || (word === words.at(-1) && word.length >= SHORTEST_WORD_START);

  const wanted = [...new Set(words)]
    .filter((word) => !isFiller(word))
    .sort((a, b) => b.length - a.length)
    .slice(0, WORDS_LOOKED_UP)
    .map((word): Wanted => {
      const start = isOpen(word) ? word : undefined;
      return { start, words: readings(word).filter((reading) => reading !== start) };
    });
  const rewordings = words.flatMap((word, at) =>
    readings(word).map((reading) => keyOf(words.with(at, reading))),
  );
  return {
    wholeKeys: [...new Set([key, symbols, ...rewordings])],
    keyStart: loose ? clip(key, Math.max(key.length - LOOSE_LETTERS, SHORTEST_WORD_START)) : key,
    wordGroups: loose ? wanted.map((_, dropped) => wanted.toSpliced(dropped, 1)) : [wanted],
  };
}
