import { namesOf, type ArtistRecord } from '../../features/catalog/artist-records';
import { keysOf, type CatalogRecord } from '../../features/catalog/keys';
import {
  isCreator,
  titlesOf,
  type Credit,
  type WorkRecord,
} from '../../features/catalog/work-records';
import { sameNameKey } from '../../text/normalise';
import type { ArtistLine, CatalogLine, WorkLine } from './line';

// What a record becomes when a line is loaded over it.

export type Origin = 'bundled' | 'operator';

export interface Change<Line, Stored> {
  line: Line;
  stored: Stored;
  origin: Origin;
  /** Whether a line with another id has described the record too. Their knowledge then adds up. */
  shared: boolean;
}

/** The fields of a line that may be written. */
export function writable<Line extends CatalogLine>({
  line,
  stored,
  origin,
}: Change<Line, CatalogRecord>): Partial<Line> {
  const fields: Partial<Line> = {};
  for (const field in line) {
    const ofLineOnly = field === 'id' || (field === 'type' && line.type === 'artist');
    const operators = origin === 'bundled' && stored.operatorFields.includes(field);
    if (!ofLineOnly && !operators) fields[field] = line[field];
  }
  return fields;
}

function overlay<Stored extends CatalogRecord>(
  { stored, origin }: Change<CatalogLine, Stored>,
  fields: Partial<CatalogLine>,
): Stored {
  const claimed = origin === 'operator' ? Object.keys(fields) : [];
  return {
    ...stored,
    ...fields,
    externalIds: { ...stored.externalIds, ...fields.externalIds },
    source: 'bundled',
    operatorFields: [...new Set([...stored.operatorFields, ...claimed])],
  };
}

/** One spelling of each name, without those in `shown`. */
function otherNames(names: string[], shown: string[]): string[] {
  if (!names.length) return [];
  const seen = new Set(keysOf(shown));
  return names.filter((name) => !seen.has(sameNameKey(name)) && seen.add(sameNameKey(name)));
}

const sameCredit =
  (one: Credit) =>
  (other: Credit): boolean =>
    one.artistId === other.artistId && one.role === other.role;

/** Another source replaces creators and cast apart, and neither with a part of what is stored. */
function mergeCredits(stored: Credit[], given: Credit[], shared: boolean): Credit[] {
  const distinct = given.filter((credit, index) => given.findIndex(sameCredit(credit)) === index);
  if (!distinct.length) return stored;
  if (!shared && distinct.some(isCreator)) return distinct;
  return [true, false].flatMap((creators) => {
    const inGroup = (credit: Credit): boolean => isCreator(credit) === creators;
    const hasNews = distinct.some((credit) => inGroup(credit) && !stored.some(sameCredit(credit)));
    return (hasNews ? distinct : stored).filter(inGroup);
  });
}

export function updatedArtist(change: Change<ArtistLine, ArtistRecord>): ArtistRecord {
  const artist = overlay(change, writable(change));
  const names = change.shared ? [change.stored, change.line].flatMap(namesOf) : artist.altNames;
  return { ...artist, altNames: otherNames(names, [artist.name]) };
}

/** `credits` are the line's writable ones, with their artists found. */
export function updatedWork(change: Change<WorkLine, WorkRecord>, credits: Credit[]): WorkRecord {
  const { stored, shared } = change;
  const fields = writable(change);
  // A source that knows only the original title does not take the translated one away.
  if (
    shared &&
    !fields.originalTitle &&
    sameNameKey(change.line.title) === sameNameKey(stored.originalTitle ?? '')
  )
    delete fields.title;
  const work = overlay(change, fields);
  const titles = shared ? [stored, change.line].flatMap(titlesOf) : work.altTitles;
  return {
    ...work,
    altTitles: otherNames(titles, titlesOf({ ...work, altTitles: [] })),
    credits: mergeCredits(stored.credits, credits, shared),
    imported: false,
  };
}
