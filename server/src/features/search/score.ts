import type { Candidate } from './candidates';
import type { Query } from './query';
import { oneSlipApart } from './spelling';
import { formsOf, isFiller, isUnspaced, split, withoutArticle } from './words';

/** What each kind of match is worth, in points of popularity. */
const POINTS = {
  whole: 130,
  wholeWithoutArticle: 90,
  wholeWithFacts: 70,
  start: 0,
  words: -35,
  /** Times the share of the name that was typed. */
  coverage: 25,
  inOrder: 10,
  articleSkipped: -12,
  respaced: -20,
  otherName: -8,
  otherForm: -10,
  slip: -50,
  /** Times one and the share of the query that the word is. */
  wordMissing: -50,
};
/** A whole name that had to be corrected is no longer sure to be the one. */
const TRUST_IN_CORRECTION = 0.25;
const NO_MATCH = -Infinity;

interface Name {
  words: string[];
  key: string;
  bareKey: string;
  shorthand: string[];
  about: string[];
}

/** Only the last word of a query can be half typed. */
const holds = (words: string[], typed: string, isLast: boolean): boolean =>
  words.some((word) => (isLast ? word.startsWith(typed) : word === typed)) ||
  (isUnspaced(typed) && words.join('').includes(typed));

const names = (name: Name, typed: string, isLast: boolean): boolean =>
  holds(name.words, typed, isLast) || holds(name.shorthand, typed, isLast);

/** The query is the name, or its start. */
function matchFromStart(typed: string[], name: Name): number {
  const key = typed.join('');
  const phrase = typed.join(' ');
  const spacing = name.words.join(' ').includes(phrase) ? 0 : POINTS.respaced;
  const start = (of: string): number => POINTS.start + (POINTS.coverage * key.length) / of.length;
  if (name.key === key) return POINTS.whole + spacing;
  if (name.bareKey === key) return POINTS.wholeWithoutArticle + spacing;
  if (name.key.startsWith(key)) return start(name.key) + spacing;
  if (name.bareKey.startsWith(key)) return start(name.bareKey) + spacing + POINTS.articleSkipped;
  return NO_MATCH;
}

/** The query is the name with its year, creator or genre before or after it. */
function matchWithFacts(typed: string[], name: Name): number {
  const isFact = typed.map(
    (word, at) => isFiller(word) || holds(name.about, word, at === typed.length - 1),
  );
  const match = (from: number, to: number): number => {
    const facts = typed.toSpliced(from, to - from);
    if (isFact.toSpliced(from, to - from).includes(false) || facts.every(isFiller)) return NO_MATCH;
    // A few letters begin some fact of almost any work.
    const points = facts.some(
      (word) => !isFiller(word) && word.length > 1 && name.about.includes(word),
    )
      ? POINTS.wholeWithFacts
      : POINTS.words + POINTS.coverage;
    const key = typed.slice(from, to).join('');
    if (key === name.key) return points;
    return key === name.bareKey ? points + POINTS.articleSkipped : NO_MATCH;
  };
  let best = NO_MATCH;
  for (let cut = 1; cut < typed.length; cut++) {
    best = Math.max(best, match(0, cut), match(cut, typed.length));
  }
  return best;
}

/** The query's words are in the name or its facts, in any order. */
function matchWords(typed: string[], name: Name, mayLack: number): number {
  let [named, facts] = [0, 0];
  const missing = [];
  for (const [at, word] of typed.entries()) {
    const isLast = at === typed.length - 1;
    if (names(name, word, isLast)) named += word.length;
    else if (holds(name.about, word, isLast)) facts++;
    else if (!isFiller(word)) missing.push(word);
  }
  if (missing.length > mayLack || !(named + facts)) return NO_MATCH;
  const key = typed.join('');
  return (
    POINTS.words +
    POINTS.coverage * Math.min(named / name.key.length, 1) +
    (name.key.includes(key) ? POINTS.inOrder : 0) +
    POINTS.wordMissing * (missing.length + missing.join('').length / key.length)
  );
}

const match = (typed: string[], name: Name, { loose }: Query): number =>
  Math.max(
    matchFromStart(typed, name),
    matchWithFacts(typed, name),
    matchWords(typed, name, loose ? 1 : 0),
  );

/** The match once each word that the name lacks is read as one that it has. */
function matchCorrected(query: Query, name: Name): number {
  const has = (word: string): boolean => names(name, word, false) || name.about.includes(word);
  let cost = 0;
  const reworded = query.words.map((word) => {
    if (has(word)) return word;
    const form = formsOf(word).find(has);
    const correction = query.corrections.get(word)?.find(has);
    if (form ?? correction) cost += form ? POINTS.otherForm : POINTS.slip;
    return form ?? correction ?? word;
  });
  if (!cost) return NO_MATCH;
  const points = match(reworded, name, query);
  return Math.min(points, points * TRUST_IN_CORRECTION) + cost;
}

function matchSlippedStart({ key, loose }: Query, name: Name): number {
  const startsNearly = (whole: string): boolean =>
    [-1, 0, 1].some((more) => oneSlipApart(key, whole.slice(0, key.length + more)));
  return loose && [name.key, name.bareKey].some(startsNearly)
    ? POINTS.start + POINTS.slip
    : NO_MATCH;
}

/** How likely it is that the query means this name. Not finite when it does not match at all. */
export function score(query: Query, candidate: Candidate): number {
  const words = split(candidate.name);
  const name = {
    words,
    key: words.join(''),
    bareKey: withoutArticle(words).join(''),
    shorthand: split(candidate.shorthand),
    about: split(candidate.about),
  };
  const points = Math.max(
    match(query.words.length ? query.words : [query.key], name, query),
    matchCorrected(query, name),
    matchSlippedStart(query, name),
  );
  return points + candidate.popularity + (candidate.is_main ? 0 : POINTS.otherName);
}
