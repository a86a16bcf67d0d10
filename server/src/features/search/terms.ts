import type { WorkType } from '@taste-archive/contract';

export const KINDS = { work: 'w', artist: 'a', list: 'l', user: 'u' } as const;
export type Kind = keyof typeof KINDS;

/**
 * A text index has no order, so each term starts with its kind and its tier of popularity. A search
 * reads the tiers from the top, and stops when it has enough. These are their lowest popularities.
 */
const TIERS = [70, 50, 30, 10, 0];

const scope = (kind: Kind, tier: number): string => KINDS[kind] + tier;

/** No typed word can match it. */
export const typeTerm = (type: WorkType): string => `#${type}`;

export function termsOf(kind: Kind, popularity: number, words: string[]): string {
  const tier = TIERS.findIndex((lowest) => popularity >= lowest);
  return words.map((word) => scope(kind, tier) + word).join(' ');
}

/** Met by any of `words`, or by a word that begins with `start`. */
export interface Wanted {
  words: string[];
  start: string | undefined;
}

/** A tsquery for each tier, most popular first, for names that meet all of any one group. */
export function tierQueries(kind: Kind, groups: Wanted[][], required: string[] = []): string[] {
  const asked = groups.filter((group) => group.length);
  if (!asked.length) return [];
  return TIERS.map((_, tier) => {
    // A normalised word holds no quote or backslash.
    const term = (word: string): string => `'${scope(kind, tier)}${word}'`;
    const anyOf = ({ words, start }: Wanted): string =>
      `(${[...words.map(term), ...(start ? [`${term(start)}:*`] : [])].join('|')})`;
    return asked.map((group) => [...group.map(anyOf), ...required.map(term)].join('&')).join('|');
  });
}
