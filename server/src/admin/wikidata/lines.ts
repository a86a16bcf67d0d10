import { compact, difference, uniq, upperFirst } from 'es-toolkit';
import type { z } from 'zod';
import { ArtistLine, WorkLine } from '../../privileged/catalog/line';
import type { Item, Property } from './entity';
import { genresFrom } from './genres';
import { kindOf } from './kinds';
import { popularityOf } from './popularity';

const MAX_CAST = 5;

export interface Named {
  id: string;
  name: string;
  countryId?: string;
}

interface Lookups {
  /** The artists, genres, places and countries that items refer to, by the id that they use. */
  named: ReadonlyMap<string, Named>;
  artwork: boolean;
}

export const creditsOf = (work: Item): { role: string; id: string }[] =>
  (kindOf(work)?.roles ?? []).flatMap((role) =>
    (work.facts[role] ?? [])
      .slice(0, role === 'cast' ? MAX_CAST : undefined)
      .map((id) => ({ role, id })),
  );

export const placeIdOf = ({ facts }: Item): string | undefined =>
  (facts.birthplace ?? facts.foundedIn)?.[0];

/** The earliest year under the first of these properties that has one. */
function yearOf({ facts }: Item, ...properties: Property[]): number | undefined {
  const years = properties.map((property) => facts[property]).find(Boolean);
  return years && Math.min(...years.map(Number));
}

function coverOf({ facts }: Item): string | undefined {
  const [album] = (facts.musicbrainz ?? []).map(encodeURIComponent);
  const [book] = (facts.openlibrary ?? []).map(encodeURIComponent);
  if (album) return `https://coverartarchive.org/release-group/${album}/front-500`;
  // An Open Library id ends in W for a work, and in M for one edition.
  const shelf = book?.endsWith('W') ? 'w' : 'b';
  return book && `https://covers.openlibrary.org/${shelf}/olid/${book}-L.jpg?default=false`;
}

function portraitOf({ facts }: Item): string | undefined {
  const [file] = (facts.image ?? []).map(encodeURIComponent);
  return file && `https://commons.wikimedia.org/wiki/Special:FilePath/${file}?width=500`;
}

/** Gives nothing for an item that is no work, or that the loader would refuse. */
export function workLine(work: Item, { named, artwork }: Lookups): WorkLine | undefined {
  const { id, labels, aliases, facts } = work;
  const kind = kindOf(work);
  const [title, ...otherTitles] = uniq([...labels, ...(facts.title ?? []), ...aliases]);
  if (!kind || !title) return undefined;
  const { type } = kind;
  const originalTitle = facts.title?.[0];
  const genres = (facts.genre ?? []).map((genreId) => named.get(genreId)?.name);
  return WorkLine.safeParse({
    type,
    id: `wikidata/${id}`,
    title,
    originalTitle: originalTitle === title ? undefined : originalTitle,
    altTitles: otherTitles.filter((other) => other !== originalTitle),
    year: yearOf(work, kind.date, 'published', 'founded'),
    genres: genresFrom(type, compact([kind.genre, ...genres])),
    credits: creditsOf(work).flatMap(({ role, id }) => {
      const artist = named.get(id);
      return artist ? { role, artist: artist.name, artistId: `wikidata/${artist.id}` } : [];
    }),
    description: upperFirst(work.description ?? ''),
    // On a film, these ids would be those of its soundtrack or its source.
    artwork: artwork && (type === 'music' || type === 'book') ? coverOf(work) : undefined,
    popularity: popularityOf(type, work.sitelinks),
    externalIds: {
      wikidata: id,
      imdb: facts.imdb ?? [],
      musicbrainz: facts.musicbrainz ?? [],
      openlibrary: facts.openlibrary ?? [],
      isbn: (facts.isbn ?? []).map((isbn) => isbn.replaceAll('-', '')),
    },
  } satisfies z.input<typeof WorkLine>).data;
}

export function artistLine(artist: Item, { named, artwork }: Lookups): ArtistLine | undefined {
  const { id, labels, aliases, facts } = artist;
  const [name] = labels;
  if (!name) return undefined;
  const place = named.get(placeIdOf(artist) ?? '');
  const country = named.get(place?.countryId ?? '');
  return ArtistLine.safeParse({
    type: 'artist',
    id: `wikidata/${id}`,
    name,
    altNames: difference([...(facts.nativeName ?? []), ...labels, ...aliases], [name]),
    birthYear: yearOf(artist, 'born', 'founded'),
    birthPlace: uniq(compact([place?.name, country?.name])).join(', '),
    bio: upperFirst(artist.description ?? ''),
    image: artwork ? portraitOf(artist) : undefined,
    externalIds: { wikidata: id, imdb: facts.imdb ?? [] },
  } satisfies z.input<typeof ArtistLine>).data;
}
