import { namesOf } from '../../features/catalog/artist-records';
import { hasSubtitle, shortTitleKey, wholeTitleKey } from '../../features/catalog/book-titles';
import { keysOf, type ExternalIds } from '../../features/catalog/keys';
import { creatorsDiffer, sharePerson } from '../../features/catalog/same-person';
import { creatorsOf, titlesOf, type Titled } from '../../features/catalog/work-records';
import { sameNameKey } from '../../text/normalise';
import type { ArtistLine, WorkLine } from './line';

// How far a line is from a stored record that it may describe. The nearest is its match.

export const UNRELATED = Infinity;

const YEAR = { same: 0, next: 1, unknown: 2, apart: 3 };
const NAME = { same: 0, other: 1, loose: 2 };

export interface Stored {
  year: number | null;
  externalIds: ExternalIds;
}
export type StoredWork = Stored & Titled & { creators: string[]; onlyBundled: boolean };
export type StoredArtist = Stored & { names: string[] };

function yearDistance(year: number | null = null, other: number | null): number {
  if (year === other) return YEAR.same;
  if (year === null || other === null) return YEAR.unknown;
  return Math.abs(year - other) === 1 ? YEAR.next : YEAR.apart;
}

/** Each list starts with the main name. A name that is secondary on both sides proves nothing. */
function nameDistance(names: string[], others: string[]): number {
  const [[main = '', ...rest], [otherMain = '', ...otherRest]] = [keysOf(names), keysOf(others)];
  if (main === otherMain) return NAME.same;
  return rest.includes(otherMain) || otherRest.includes(main) ? NAME.other : UNRELATED;
}

const idsDisagree = (ids: ExternalIds = {}, others: ExternalIds): boolean =>
  Object.entries(others).some(
    ([scheme, values]) =>
      Object.hasOwn(ids, scheme) && !values.some((id) => ids[scheme]?.includes(id)),
  );

/** The name counts first, and the year decides between equal names. */
const combine = (name: number, year: number): number => name * (YEAR.apart + 1) + year;

export const distanceWithSharedId = (line: WorkLine | ArtistLine, stored: Stored): number =>
  yearDistance(line.type === 'artist' ? line.birthYear : line.year, stored.year);

const eitherWay = (
  holds: (one: Titled, other: Titled) => boolean,
  one: Titled,
  other: Titled,
): boolean => holds(one, other) || holds(other, one);

const goesBy = (work: Titled, title: string): boolean =>
  keysOf(titlesOf(work)).includes(sameNameKey(title));

const sharesOriginalTitle = ({ originalTitle }: Titled, other: Titled): boolean =>
  !!originalTitle && goesBy(other, originalTitle);

const shortensTo = (long: Titled, short: Titled): boolean =>
  shortTitleKey(long.title) === wholeTitleKey(short.title);

/** A part, or a boxed set, often lists the book that it is named after among its own titles. */
const isNamedAfter = (long: Titled, book: Titled): boolean =>
  sameNameKey(long.title).startsWith(sameNameKey(book.title)) &&
  !goesBy(book, long.title) &&
  !shortensTo(long, book);

/** For two books by one author. */
function isSameBook(one: Titled, other: StoredWork, year: number): boolean {
  // Sources date a classic by its writing, its first printing or its translation. Outside the
  // bundled catalog, another year can mean another book, such as a second "Collected Poems".
  if (year === YEAR.apart && !other.onlyBundled) return false;
  if (wholeTitleKey(one.title) === wholeTitleKey(other.title)) return true;
  // A year later, the same title with a subtitle is as likely to be a sequel.
  const maybeSequel = year !== YEAR.same && (hasSubtitle(one.title) || hasSubtitle(other.title));
  return eitherWay(shortensTo, one, other) && year !== YEAR.apart && !maybeSequel;
}

export function workDistance(line: WorkLine, stored: StoredWork): number {
  const [creators, isBook] = [creatorsOf(line), line.type === 'book'];
  if (idsDisagree(line.externalIds, stored.externalIds)) return UNRELATED;
  if (creatorsDiffer(creators, stored.creators)) return UNRELATED;
  if (isBook && eitherWay(isNamedAfter, line, stored)) return UNRELATED;

  const name = nameDistance(titlesOf(line), titlesOf(stored));
  const year = yearDistance(line.year, stored.year);
  if (name <= NAME.other && year <= YEAR.next) return combine(name, year);

  if (!sharePerson(creators, stored.creators)) return UNRELATED;
  const sharesTitle = name <= NAME.other || eitherWay(sharesOriginalTitle, line, stored);
  const same = (sharesTitle && year !== YEAR.apart) || (isBook && isSameBook(line, stored, year));
  return same ? combine(NAME.loose, year) : UNRELATED;
}

export function artistDistance(line: ArtistLine, stored: StoredArtist): number {
  const year = yearDistance(line.birthYear, stored.year);
  if (year === YEAR.apart || idsDisagree(line.externalIds, stored.externalIds)) return UNRELATED;
  return combine(nameDistance(namesOf(line), stored.names), year);
}
