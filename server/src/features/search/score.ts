import type { Candidate } from './candidates';
import type { Query } from './query';
import { oneSlipApart } from './spelling';
import { formsOf, isFiller, isUnspaced, split, withoutAnd, withoutArticle } from './words';

/** What each kind of match is worth, in points of popularity. */
const POINTS = {
  whole: 130,
  wholeBare: 90,
  wholeWithFacts: 70,
  start: 0,
  words: -35,
  /** Times the share of the name that was typed. */
  coverage: 25,
  inOrder: 10,
  bare: -12,
  respaced: -40,
  otherName: -8,
  otherForm: -10,
  halfTypedFact: -20,
  slip: -70,
  /** There is one way to drop a letter, and many to add or change one. */
  letterDropped: -52,
  /** Up to twice this, by the word's share of the query. */
  wordMissing: -50,
};
/** The share of its points that a whole name keeps when it is less sure to be the one. */
const TRUST = { correction: 0.4, otherName: 0.85 };
const NO_MATCH = -Infinity;

const doubt = (points: number, trust: number): number => Math.min(points, points * trust);

interface Name {
  words: string[];
  key: string;
  /** Without the article, and without "and". */
  bareKeys: string[];
  shorthand: string[];
  about: string[];
}

/** Only the last word of a query can be half typed. */
const holds = (words: string[], typed: string, isLast: boolean): boolean =>
  words.some((word) => (isLast ? word.startsWith(typed) : word === typed)) ||
  (isUnspaced(typed) && words.join('').includes(typed));

const isInName = (name: Name, typed: string, isLast: boolean): boolean =>
  holds(name.words, typed, isLast) || holds(name.shorthand, typed, isLast);

/** The query is the name, or its start. */
function matchFromStart(typed: string[], name: Name): number {
  const key = typed.join('');
  const phrase = typed.join(' ');
  const spacing = name.words.join(' ').includes(phrase) ? 0 : POINTS.respaced;
  const start = (of: string): number => POINTS.start + (POINTS.coverage * key.length) / of.length;
  if (name.key === key) return POINTS.whole + spacing;
  if (name.bareKeys.includes(key)) return POINTS.wholeBare + spacing;
  if (name.key.startsWith(key)) return start(name.key) + spacing;
  const bareKey = name.bareKeys.find((bare) => bare.startsWith(key));
  return bareKey ? start(bareKey) + spacing + POINTS.bare : NO_MATCH;
}

/** The query is the name with its year, creator or genre before or after it. */
function matchWithFacts(typed: string[], name: Name): number {
  function matchParts(titleWords: string[], otherWords: string[]): number {
    const key = titleWords.join('');
    if (key !== name.key && !name.bareKeys.includes(key)) return NO_MATCH;
    const facts = otherWords.filter((word) => !isFiller(word));
    if (!facts.every((word) => holds(name.about, word, word === typed.at(-1)))) return NO_MATCH;
    // A few letters begin some fact of almost any work, so one fact must be whole.
    if (!facts.some((word) => word.length > 1 && name.about.includes(word))) return NO_MATCH;
    return POINTS.wholeWithFacts + (key === name.key ? 0 : POINTS.bare);
  }

  let best = NO_MATCH;
  for (let cut = 1; cut < typed.length; cut++) {
    const [head, tail] = [typed.slice(0, cut), typed.slice(cut)];
    best = Math.max(best, matchParts(head, tail), matchParts(tail, head));
  }
  return best;
}

/** The query's words are in the name or its facts, in any order. */
function matchWords(typed: string[], name: Name, mayLack: number): number {
  let named = 0;
  const facts = [];
  const missing = [];
  for (const [at, word] of typed.entries()) {
    const isLast = at === typed.length - 1;
    if (isInName(name, word, isLast)) named += word.length;
    else if (holds(name.about, word, isLast)) facts.push(word);
    else if (!isFiller(word)) missing.push(word);
  }
  if (missing.length > mayLack || !(named + facts.length)) return NO_MATCH;
  const key = typed.join('');
  return (
    POINTS.words +
    POINTS.coverage * Math.min(named / name.key.length, 1) +
    (name.key.includes(key) ? POINTS.inOrder : 0) +
    (facts.every((word) => name.about.includes(word)) ? 0 : POINTS.halfTypedFact) +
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
  const has = (word: string): boolean => isInName(name, word, false) || name.about.includes(word);
  let cost = 0;
  const reworded = query.words.map((word) => {
    if (has(word)) return word;
    const form = formsOf(word).find(has);
    const correction = query.corrections.get(word)?.find(has);
    if (form) cost += POINTS.otherForm;
    else if (correction)
      cost += correction.length > word.length ? POINTS.letterDropped : POINTS.slip;
    return form ?? correction ?? word;
  });
  if (!cost) return NO_MATCH;
  const points = match(reworded, name, query);
  return doubt(points, TRUST.correction) + cost;
}

function matchSlippedStart({ key, loose }: Query, name: Name): number {
  const startsNearly = (whole: string): boolean =>
    [-1, 0, 1].some((more) => oneSlipApart(key, whole.slice(0, key.length + more)));
  return loose && [name.key, ...name.bareKeys].some(startsNearly)
    ? POINTS.start + POINTS.slip
    : NO_MATCH;
}

/** How likely it is that the query means this name. Not finite when it does not match at all. */
export function score(query: Query, candidate: Candidate): number {
  const words = split(candidate.name);
  const name = {
    words,
    key: words.join(''),
    bareKeys: [withoutArticle(words).join(''), withoutAnd(words).join('')],
    shorthand: split(candidate.shorthand),
    about: split(candidate.about),
  };
  const usesSymbols = !query.words.length || name.key === query.symbols;
  const spelt = usesSymbols ? [query.symbols, ...query.words] : query.words;
  const points = Math.max(
    match(spelt, name, query),
    matchCorrected(query, name),
    matchSlippedStart(query, name),
  );
  return (
    candidate.popularity +
    (candidate.is_main ? points : doubt(points, TRUST.otherName) + POINTS.otherName)
  );
}
