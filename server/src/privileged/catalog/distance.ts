import type { ExternalIds } from '../../features/catalog/keys';
import { creatorsDiffer, sharePerson } from '../../features/catalog/same-person';
import { creatorsOf, titlesOf, type Titled } from '../../features/catalog/work-records';
import { namesOf } from '../../features/catalog/artist-records';
import { keysOf } from '../../features/catalog/keys';
import type { ArtistLine, WorkLine } from './line';

// How far a line is from a stored record that it may describe. The nearest is its match.

export const UNRELATED = Infinity;

const YEAR = { same: 0, next: 1, unknown: 2, apart: 3 };
const NAME = { same: 0, other: 1 };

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

const idsDisagree = (ids: ExternalIds = {}, others: ExternalIds): boolean =>
  Object.entries(others).some(
    ([scheme, values]) =>
      Object.hasOwn(ids, scheme) && !values.some((id) => ids[scheme]?.includes(id)),
  );

/** The name counts first, and the year decides between equal names. */
const combine = (name: number, year: number): number => name * (YEAR.apart + 1) + year;

export const distanceWithSharedId = (line: WorkLine | ArtistLine, stored: Stored): number =>
  yearDistance(line.type === 'artist' ? line.birthYear : line.year, stored.year);

export function workDistance(line: WorkLine, stored: StoredWork): number {
  const creators = creatorsOf(line);
  if (
    idsDisagree(line.externalIds, stored.externalIds) ||
    creatorsDiffer(creators, stored.creators)
  )
    return UNRELATED;
  const year = yearDistance(line.year, stored.year);
  if (year > (sharePerson(creators, stored.creators) ? YEAR.unknown : YEAR.next)) return UNRELATED;
  return combine(nameDistance(titlesOf(line), titlesOf(stored)), year);
}

export function artistDistance(line: ArtistLine, stored: StoredArtist): number {
  const year = yearDistance(line.birthYear, stored.year);
  if (year === YEAR.apart || idsDisagree(line.externalIds, stored.externalIds)) return UNRELATED;
  return combine(nameDistance(namesOf(line), stored.names), year);
}
