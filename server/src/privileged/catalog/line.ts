import {
  GENRES,
  isBlank,
  LIMITS,
  ReleaseYear,
  requiredText,
  text,
  WorkType,
} from '@taste-archive/contract';
import { compact, pick, round, uniq } from 'es-toolkit';
import { z } from 'zod';
import { sameNameKey } from '../../text/normalise';

const MAX = { name: 1000, id: 300, label: 100, address: 2000, list: 1000, quoted: 60 };

function isEmpty(value: unknown): boolean {
  if (typeof value === 'string') return isBlank(value);
  if (Array.isArray(value)) return !value.length;
  return typeof value !== 'number' && !Object.keys(value ?? {}).length;
}

type Filled<Fields> = { [Field in keyof Fields]: Exclude<Fields[Field], null> };

/** Null, blank text and an empty list all mean the same as a field that is left out. */
function dropEmpty<Fields extends object>(fields: Fields): Filled<Fields> {
  const filled = {} as Fields;
  for (const field in fields) if (!isEmpty(fields[field])) filled[field] = fields[field];
  return filled as Filled<Fields>;
}

const setOf = (item: z.ZodString): z.ZodArray<z.ZodString> =>
  z
    .array(item)
    .max(MAX.list)
    .overwrite((items) => [...new Set(items)].filter((value) => !isBlank(value)));

const VOCABULARY = new Map(GENRES.map((genre) => [sameNameKey(genre), genre]));
const Genre = text(MAX.label).overwrite(
  (genre) => VOCABULARY.get(genre) ?? VOCABULARY.get(sameNameKey(genre)) ?? genre,
);

const Name = requiredText(MAX.name, 'Enter some text');
const Label = requiredText(MAX.label, 'Enter some text').toLowerCase();
const LineId = text(MAX.id);

const IdList = z
  .union(
    [z.string().transform((id) => [id]), z.array(z.string())],
    'Give a string or a list of strings',
  )
  .pipe(setOf(LineId).overwrite((ids) => ids.toSorted()));

const bareIsbn = (isbn: string): string => isbn.replace(/[\s-]/g, '').toUpperCase();

// Sorted, so that the same content always reads the same.
const ExternalIds = z
  .record(Label, IdList.nullable())
  .overwrite((ids) =>
    ids.isbn ? { ...ids, isbn: compact(uniq(ids.isbn.map(bareIsbn))).sort() } : ids,
  )
  .transform((ids) => dropEmpty(pick(ids, Object.keys(ids).sort())));

export const WorkLine = z
  .object({
    type: WorkType,
    id: LineId.nullish(),
    title: Name,
    originalTitle: text(MAX.name).nullish(),
    altTitles: setOf(text(MAX.name)).nullish(),
    year: ReleaseYear.nullish(),
    genres: setOf(Genre).nullish(),
    credits: z
      .array(
        z.object({ role: Label, artist: Name, artistId: LineId.nullish() }).transform(dropEmpty),
      )
      .max(MAX.list)
      .nullish(),
    description: text(LIMITS.storedText).nullish(),
    artwork: text(MAX.address).nullish(),
    // Rounded to what is stored. 0 is what a work has when nobody knows.
    popularity: z
      .number()
      .min(0)
      .max(100)
      .transform((value) => round(value, 3) || null)
      .nullish(),
    externalIds: ExternalIds.nullish(),
  })
  .transform(dropEmpty);
export type WorkLine = z.output<typeof WorkLine>;

export const ArtistLine = z
  .object({
    type: z.literal('artist'),
    id: LineId.nullish(),
    name: Name,
    altNames: setOf(text(MAX.name)).nullish(),
    birthYear: ReleaseYear.nullish(),
    birthPlace: text(MAX.name).nullish(),
    bio: text(LIMITS.storedText).nullish(),
    image: text(MAX.address).nullish(),
    externalIds: ExternalIds.nullish(),
  })
  .transform(dropEmpty);
export type ArtistLine = z.output<typeof ArtistLine>;

/** One line of a catalog file: see docs/catalog.md. */
export const CatalogLine = z.discriminatedUnion('type', [WorkLine, ArtistLine], {
  error: 'Give an object whose type is film, series, music, book or artist',
});
export type CatalogLine = z.output<typeof CatalogLine>;

/** A line, and where it stands, for messages. */
export interface Entry {
  place: string;
  line: CatalogLine;
}

export function parseEntry(place: string, value: unknown): Entry {
  const { data: line, error } = CatalogLine.safeParse(value, { reportInput: true });
  if (line) return { place, line };
  const [{ path, message, input }] = error.issues as [z.core.$ZodIssue];
  const found = JSON.stringify(input)?.slice(0, MAX.quoted) ?? 'nothing';
  throw new Error(`${compact([place, path.join('.'), message]).join(': ')} (found ${found})`);
}
