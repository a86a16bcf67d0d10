import { normalise } from '../../text/normalise';

/** Longer words are cut, in the index and in queries alike. */
const WORD_LENGTH = 40;

const ARTICLES = new Set('the a an le la les l el los las il der die das'.split(' '));
const FILLERS = new Set('the a an of and in to by'.split(' '));

/** Where a syllable starts, in the scripts that join words without spaces. */
const SYLLABLE = /[\u1100-\u1112][\u1161-\u1175]|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}]/gu;

/** Initials, or a word with punctuation inside it. */
const PUNCTUATED = /(?<!\S)((\S\. ?){2,}|\S+[-‐–.·/*_]\S+)/g;

const SAME_WORDS = [
  '1 i one',
  '2 ii two',
  '3 iii three',
  '4 iv four',
  '5 v five',
  '6 vi six',
  '7 vii seven',
  '8 viii eight',
  '9 ix nine',
  '10 x ten',
  '11 xi eleven',
  '12 xii twelve',
  '13 xiii thirteen',
  'dr doctor',
  'mr mister',
  'pt part',
  'st saint',
  'vol volume',
  'vs versus',
].map((forms) => forms.split(' '));

export const clip = (text: string, length: number): string =>
  text.length > length ? Array.from(text).slice(0, length).join('') : text;

export const split = (words: string): string[] => (words ? words.split(' ') : []);

export const wordsOf = (text: string): string[] =>
  split(normalise(text)).map((word) => clip(word, WORD_LENGTH));

/** The words that punctuation splits, each as one: "spiderman", "jrr". */
export const compoundsOf = (text: string): string[] =>
  (text.match(PUNCTUATED) ?? [])
    .map(wordsOf)
    .filter((parts) => parts.length > 1)
    .map((parts) => clip(parts.join(''), WORD_LENGTH));

export const withoutArticle = (words: string[]): string[] =>
  words.length > 1 && ARTICLES.has(words[0] ?? '') ? words.slice(1) : words;

/** For those who take "&" for punctuation: "xy" for "X&Y". */
export const withoutAnd = (words: string[]): string[] => words.filter((word) => word !== 'and');

/** Too common to find anything by, and often misremembered. */
export const isFiller = (word: string): boolean => FILLERS.has(word);

/** Those that say the most about what is sought. */
export const longestWords = (words: string[], count: number): string[] =>
  [...new Set(words)]
    .filter((word) => !isFiller(word))
    .sort((a, b) => b.length - a.length)
    .slice(0, count);

export const isUnspaced = (word: string): boolean => word.search(SYLLABLE) >= 0;

/** Any part of a Korean, Japanese or Chinese name is the start of one of these. */
export const syllableSuffixes = (key: string): string[] =>
  isUnspaced(key)
    ? Array.from(key.matchAll(SYLLABLE), ({ index }) => clip(key.slice(index), WORD_LENGTH))
    : [];

/** The word itself, and the other ways to write it. */
export const formsOf = (word: string): string[] =>
  SAME_WORDS.find((forms) => forms.includes(word)) ?? [word];
