import { sameNameKey } from '../../text/normalise';

// Sources disagree about how much of a book's cover belongs to its title.

const ARTICLE = /^(the|an?) /i;
/** It reads as a description. A few bare words, or a number, name a part of the book instead. */
const SUBTITLE = /: (?!.*\b(part|volume|book)\b)(the|an?|\S+ \S+ \S+) \D+$/i;
const ENDINGS = [
  / \([^()]+#[\d.]+\)$/, // (Discworld, #4)
  /,? (vol\.?|volume) 0*1(: .*)?$/i, // A first volume stands for its series.
  /[,;:] or,? .+$/i,
  / board book$/i,
];

const withoutEnding = (title: string): string =>
  ENDINGS.reduce((rest, ending) => rest.replace(ending, ''), title);

export const hasSubtitle = (title: string): boolean => SUBTITLE.test(withoutEnding(title));

export const wholeTitleKey = (title: string): string => sameNameKey(title.replace(ARTICLE, ''));

export const shortTitleKey = (title: string): string =>
  wholeTitleKey(withoutEnding(title).replace(SUBTITLE, ''));

/** Stored beside a book's own keys, which have no space and so never equal it. */
export const markedShortKey = (title: string): string => `short ${shortTitleKey(title)}`;
