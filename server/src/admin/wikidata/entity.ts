import { ReleaseYear } from '@taste-archive/contract';
import { compact, mapValues, pickBy, uniq } from 'es-toolkit';
import { z } from 'zod';

export const PROPERTIES = {
  instanceOf: 'P31',
  title: 'P1476',
  published: 'P577',
  started: 'P580',
  genre: 'P136',
  director: 'P57',
  creator: 'P170',
  performer: 'P175',
  author: 'P50',
  cast: 'P161',
  nativeName: 'P1559',
  born: 'P569',
  birthplace: 'P19',
  founded: 'P571',
  foundedIn: 'P740',
  country: 'P17',
  image: 'P18',
  imdb: 'P345',
  musicbrainz: 'P436',
  openlibrary: 'P648',
  isbn: 'P212',
};
export type Property = keyof typeof PROPERTIES;

/** In order of preference. `mul` holds a name that is the same in many languages. */
export const LANGUAGES = ['en', 'mul', 'ko', 'ja'];
const YEAR_PRECISION = 9;

/** The little that a catalog needs of a Wikidata entity. */
export interface Item {
  /** For a redirect, the id that it leads to. */
  id: string;
  labels: string[];
  aliases: string[];
  description?: string;
  sitelinks: number;
  /** Each value is a text, a year or the id of another item. */
  facts: Partial<Record<Property, string[]>>;
}

const Year = z
  .object({ time: z.string(), precision: z.int().min(YEAR_PRECISION) })
  .transform(({ time }) => parseInt(time))
  .pipe(ReleaseYear);

/** Does not match an unknown value, an absent one, or a time vaguer than a year. */
const Value = z.union([
  z.string(),
  z.object({ 'numeric-id': z.int() }).transform((item) => `Q${item['numeric-id']}`),
  z.object({ text: z.string() }).transform(({ text }) => text),
  Year.transform(String),
]);

const Statement = z.object({
  rank: z.enum(['preferred', 'normal', 'deprecated']),
  mainsnak: z.object({ datavalue: z.object({ value: z.unknown() }).optional() }),
});

/** Wikidata leaves an empty map out, or writes it as `[]`. */
const mapOf = <Entry>(entry: z.ZodType<Entry>): z.ZodType<Record<string, Entry>> =>
  z.union([z.record(z.string(), entry), z.tuple([]).transform(() => ({}))]).default({});

const Term = z.object({ value: z.string() }).transform(({ value }) => value);

const Entity = z.object({
  id: z.string(),
  missing: z.unknown().optional(),
  labels: mapOf(Term),
  aliases: mapOf(z.array(Term)),
  descriptions: mapOf(Term),
  sitelinks: mapOf(z.unknown()),
  claims: mapOf(z.array(Statement)),
});

function bestValues(statements: z.infer<typeof Statement>[] = []): string[] {
  const best = statements.some(({ rank }) => rank === 'preferred') ? 'preferred' : 'normal';
  return uniq(
    statements
      .filter(({ rank }) => rank === best)
      .flatMap(({ mainsnak }) => Value.safeParse(mainsnak.datavalue?.value).data ?? []),
  );
}

/** Reads an entity as `wbgetentities` and the JSON dumps write it. A missing one gives nothing. */
export function readEntity(json: unknown): Item | undefined {
  const { id, missing, labels, aliases, descriptions, sitelinks, claims } = Entity.parse(json);
  if (missing !== undefined) return undefined;
  const facts = mapValues(PROPERTIES, (property) => bestValues(claims[property]));
  return {
    id,
    labels: uniq(compact(LANGUAGES.map((language) => labels[language]))),
    aliases: [...(aliases.en ?? []), ...(aliases.mul ?? [])],
    description: descriptions.en,
    sitelinks: Object.keys(sitelinks).length,
    facts: pickBy(facts, (values) => values.length > 0),
  };
}
