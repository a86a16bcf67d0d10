import type { ImportService } from '@taste-archive/contract';

/** What a post says now, what it said when it was imported, or what a file wants it to say. */
export interface Content {
  rating: number | null;
  bodyHash: string | null;
  consumedOn: string | null;
  postedAt: string | null;
  private?: boolean;
  /** Null for the post as it is now. */
  service: ImportService | null;
}

type Rule = (wanted: Content, known: Content) => boolean;

const FIELDS = ['rating', 'bodyHash', 'consumedOn'] as const;

const identical: Rule = (wanted, known) => FIELDS.every((field) => wanted[field] === known[field]);

const sameMoment: Rule = (wanted, known) => wanted.postedAt === known.postedAt;

const saysNothingNew: Rule = (wanted, known) =>
  FIELDS.every((field) => wanted[field] === null || wanted[field] === known[field]);

const sameWords: Rule = (wanted, known) => !!wanted.bodyHash && wanted.bodyHash === known.bodyHash;

const otherWords: Rule = (wanted, known) =>
  !!wanted.bodyHash && !!known.bodyHash && !sameWords(wanted, known);

/** Private notes, and posts that the member wrote here, are recognised only by what they say. */
const betweenImports =
  (rule: Rule): Rule =>
  (wanted, known) =>
    !!known.service && !known.private && !wanted.private && rule(wanted, known);

const sameViewing = betweenImports(
  (wanted, known) =>
    !!wanted.consumedOn &&
    wanted.consumedOn === known.consumedOn &&
    (wanted.service === known.service || !otherWords(wanted, known)),
);

const sameRatingNowDated = betweenImports(
  (wanted, known) =>
    !known.consumedOn && wanted.rating === known.rating && !otherWords(wanted, known),
);

/** An undated verdict is a new one only if it was given later. */
const noLaterVerdict = betweenImports(
  (wanted, known) =>
    !wanted.consumedOn &&
    !known.consumedOn &&
    wanted.service === known.service &&
    (wanted.postedAt ?? '') <= (known.postedAt ?? ''),
);

const OWN_EXPORT_RULES = [identical, sameMoment];
const RULES = [
  identical,
  sameViewing,
  sameWords,
  saysNothingNew,
  sameRatingNowDated,
  noLaterVerdict,
];

/**
 * Pairs the verdicts on one work with the posts that they already are, surest first. No post is
 * taken twice, so two rewatches that read alike stay two.
 */
export function pairWithPosts(
  verdicts: Content[],
  known: (Content & { postId: string })[],
): Map<Content, string> {
  const pairs = new Map<Content, string>();
  let free = known;
  for (const rule of verdicts[0]?.service === 'taste-archive' ? OWN_EXPORT_RULES : RULES) {
    for (const verdict of verdicts) {
      const same = pairs.has(verdict) ? undefined : free.find((post) => rule(verdict, post));
      if (!same) continue;
      pairs.set(verdict, same.postId);
      free = free.filter(({ postId }) => postId !== same.postId);
    }
  }
  return pairs;
}
