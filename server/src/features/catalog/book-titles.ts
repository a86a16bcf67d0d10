import { sameNameKey } from '../../text/normalise';

// Sources disagree about how much of a book's cover belongs to its title.

const ARTICLE = /^(the|an?) /i;
const SUBTITLE = /: \D+$/;
const TAILS = [
  / \([^()]+#[\d.]+\)$/, // (Discworld, #4)
  /,? (vol\.?|volume) 0*1(: .*)?$/i, // A first volume stands for its series.
  /[,;:] or,? .+$/i,
  /,? and other .+$/i,
];

export const wholeTitleKey = (title: string): string => sameNameKey(title.replace(ARTICLE, ''));

const withoutTails = (title: string): string =>
  TAILS.reduce((rest, tail) => rest.replace(tail, ''), title);

export const hasSubtitle = (title: string): boolean => SUBTITLE.test(withoutTails(title));

export const shortTitleKey = (title: string): string =>
  wholeTitleKey(withoutTails(title).replace(SUBTITLE, ''));

/** Stored beside a book's own keys, which have no space and so never equal it. */
export const markedShortKey = (title: string): string => `short ${shortTitleKey(title)}`;
