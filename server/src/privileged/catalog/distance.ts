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
export type StoredWork = Stored & Titled & { creators: string[] };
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

const sharesOriginalTitle = ({ originalTitle }: Titled, other: Titled): boolean =>
  !!originalTitle && keysOf(titlesOf(other)).includes(sameNameKey(originalTitle));

const idsDisagree = (ids: ExternalIds = {}, others: ExternalIds): boolean =>
  Object.entries(others).some(
    ([scheme, values]) =>
      Object.hasOwn(ids, scheme) && !values.some((id) => ids[scheme]?.includes(id)),
  );

/** The name counts first, and the year decides between equal names. */
const combine = (name: number, year: number): number => name * (YEAR.apart + 1) + year;

export const distanceWithSharedId = (line: WorkLine | ArtistLine, stored: Stored): number =>
  yearDistance(line.type === 'artist' ? line.birthYear : line.year, stored.year);

/** Whether a book is one by the same author that is dated, or titled, a little differently. */
function isSameBook({ title }: Titled, { title: other }: Titled, year: number): boolean {
  // Sources date a book by its writing, its first printing or its translation.
  if (wholeTitleKey(title) === wholeTitleKey(other)) return true;
  const shortened =
    shortTitleKey(title) === wholeTitleKey(other) || shortTitleKey(other) === wholeTitleKey(title);
  // A year later, the same title with a subtitle is as likely to be a sequel.
  const maybeSequel = year !== YEAR.same && [title, other].some(hasSubtitle);
  return shortened && year !== YEAR.apart && !maybeSequel;
}

export function workDistance(line: WorkLine, stored: StoredWork): number {
  const creators = creatorsOf(line);
  if (
    idsDisagree(line.externalIds, stored.externalIds) ||
    creatorsDiffer(creators, stored.creators)
  )
    return UNRELATED;
  const name = nameDistance(titlesOf(line), titlesOf(stored));
  const year = yearDistance(line.year, stored.year);
  if (name <= NAME.other && year <= YEAR.next) return combine(name, year);
  if (!sharePerson(creators, stored.creators)) return UNRELATED;
  const alike =
    name <= NAME.other || sharesOriginalTitle(line, stored) || sharesOriginalTitle(stored, line);
  return (alike && year !== YEAR.apart) || (line.type === 'book' && isSameBook(line, stored, year))
    ? combine(NAME.loose, year)
    : UNRELATED;
}

export function artistDistance(line: ArtistLine, stored: StoredArtist): number {
  const year = yearDistance(line.birthYear, stored.year);
  if (year === YEAR.apart || idsDisagree(line.externalIds, stored.externalIds)) return UNRELATED;
  return combine(nameDistance(namesOf(line), stored.names), year);
}
