import { orderBy, uniq } from 'es-toolkit';
import { normalise, sameNameKey } from '../../../text/normalise';
import { keysOf } from '../../catalog/keys';
import { creatorsDiffer, sharePerson } from '../../catalog/same-person';
import type { Title } from '../history';
import type { Candidate } from './candidates';
import { creatorSpellings, spellings, withoutSubtitle } from './spellings';

const MAX_CANDIDATES = 5;
/** Between a festival and a wide release. Further apart, one title means two works. */
const DOUBTFUL_YEARS = 3;

export interface Wanted extends Title {
  /** Letterboxd lists some series as films. */
  mayBeSeries: boolean;
}

interface Likeness {
  sameType: boolean;
  /** Null where only one of the two has a year. */
  yearsApart: number | null;
  sameCreator: boolean;
  otherCreator: boolean;
  otherId: boolean;
}

function compare(title: Wanted, work: Candidate): Likeness {
  const creators = creatorSpellings(title.creators);
  const [imdbId] = title.externalIds?.imdb ?? [];
  const bothDated = title.year !== null && work.year !== null;
  return {
    sameType: work.type === title.type || (title.mayBeSeries && work.type === 'series'),
    yearsApart:
      bothDated || title.year === work.year ? Math.abs((title.year ?? 0) - (work.year ?? 0)) : null,
    sameCreator: sharePerson(creators, work.creators),
    otherCreator: creatorsDiffer(creators, work.creators),
    otherId: !!imdbId && work.imdbIds.length > 0 && !work.imdbIds.includes(imdbId),
  };
}

/** What else agrees, beside the title. The least doubt wins. */
const DOUBT = { creatorAndYear: 0, creator: 1, year: 2, yearOfSeries: 3, yearOneOff: 4 };

function doubt(title: Wanted, work: Candidate): number | undefined {
  const { sameType, yearsApart, sameCreator, otherCreator, otherId } = compare(title, work);
  if (!sameType || otherCreator || otherId) return undefined;
  if (work.type !== title.type) return yearsApart === 0 ? DOUBT.yearOfSeries : undefined;
  if (yearsApart === 0) return sameCreator ? DOUBT.creatorAndYear : DOUBT.year;
  // A book's year may be that of any edition.
  if (sameCreator && title.type === 'book') return DOUBT.creator;
  if (title.otherYears?.includes(work.year)) return undefined;
  if (sameCreator) return (yearsApart ?? 0) <= 1 ? DOUBT.creator : undefined;
  return yearsApart === 1 ? DOUBT.yearOneOff : undefined;
}

const only = (works: Candidate[]): Candidate | undefined =>
  works.every(({ id }) => id === works[0]?.id) ? works[0] : undefined;

/** The one work that a title is. It is `arguable` when only a year that is one off speaks for it. */
export function chooseWork(
  title: Wanted,
  byExternalId: Candidate[],
  byTitle: Candidate[],
): { id: string; arguable?: boolean } | undefined {
  const identified = only(byExternalId);
  if (identified) return identified;
  const doubts = byTitle.map((work) => doubt(title, work));
  const least = Math.min(...doubts.filter((level) => level !== undefined));
  const best = byTitle.filter((_, index) => doubts[index] === least);
  const bundled = best.filter(({ source }) => source === 'bundled');
  const byMainTitle = bundled.filter(
    (work) => sameNameKey(work.title) === sameNameKey(title.title),
  );
  const work = only(best) ?? only(bundled) ?? only(byMainTitle);
  return work && { id: work.id, arguable: least === DOUBT.yearOneOff };
}

const surnames = (names: string[]): string[] => names.map((name) => name.replace(/^.* /, ''));

function beginsAlike(title: Wanted, work: Candidate): boolean {
  const theirs = `${normalise(work.title)} `;
  return spellings(title)
    .map((name) => `${normalise(name)} `)
    .some((ours) => ours.startsWith(theirs) || theirs.startsWith(ours));
}

/** The works that a title may well be, likeliest first, for the member to pick from. */
export function chooseCandidates(
  title: Wanted,
  found: Record<'byExternalId' | 'byTitle' | 'byNearTitle' | 'byStart' | 'byCreator', Candidate[]>,
): string[] {
  const among = (works: Candidate[], fits: (like: Likeness, work: Candidate) => boolean) =>
    orderBy(works, ['popularity'], ['desc']).filter((work) => {
      const like = compare(title, work);
      return like.sameType && fits(like, work);
    });
  const isClose = ({ yearsApart, sameCreator, otherCreator, otherId }: Likeness): boolean =>
    !otherCreator && !otherId && (yearsApart === null ? sameCreator : yearsApart <= 1);

  const keys = keysOf(spellings(title));
  const candidates = [
    ...found.byExternalId,
    ...among(found.byTitle, ({ yearsApart, sameCreator, otherCreator, otherId }, work) => {
      if (yearsApart === 0) return true;
      if (otherId || work.type !== title.type || title.otherYears?.includes(work.year))
        return false;
      if (otherCreator) return sharePerson(surnames(title.creators), surnames(work.creators));
      return sameCreator || (yearsApart ?? 0) <= DOUBTFUL_YEARS;
    }),
    ...among(found.byNearTitle, isClose),
    ...among(
      found.byStart.filter((work) => keys.includes(sameNameKey(withoutSubtitle(work.title)))),
      isClose,
    ),
    ...among(
      found.byCreator.filter((work) => beginsAlike(title, work)),
      isClose,
    ),
    // A translated title. Musicians release too much in one year for this to mean anything.
    ...among(
      found.byCreator.filter(({ year, type }) => year && year === title.year && type !== 'music'),
      isClose,
    ),
  ];
  return uniq(candidates.map(({ id }) => id)).slice(0, MAX_CANDIDATES);
}
