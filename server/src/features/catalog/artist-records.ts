import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { keysOf, newId, saveKeys, selectExternalIds, type CatalogRecord } from './keys';

export interface ArtistRecord extends CatalogRecord {
  name: string;
  altNames: string[];
  image: string | null;
  birthYear: number | null;
  birthPlace: string | null;
  bio: string | null;
}

export const newArtist = (name: string, source: ArtistRecord['source']): ArtistRecord => ({
  id: newId(source),
  name,
  altNames: [],
  image: null,
  birthYear: null,
  birthPlace: null,
  bio: null,
  externalIds: {},
  source,
  operatorFields: [],
});

export const namesOf = ({
  name,
  altNames = [],
}: {
  name: string;
  altNames?: string[];
}): string[] => [name, ...altNames];

export const readArtists = (db: Queries, ids: string[]): Promise<ArtistRecord[]> =>
  db.all(sql`
    SELECT id, name, alt_names AS "altNames", image_url AS image, birth_year AS "birthYear",
      birth_place AS "birthPlace", bio, source, operator_fields AS "operatorFields",
      ${selectExternalIds('artist', sql`a.id`)} AS "externalIds"
    FROM artists a WHERE id = ANY (${ids})`);

/** Adds or replaces artists. Once their works are saved, index them, and refresh a renamed one's works. */
export async function saveArtists(tx: Queries, artists: ArtistRecord[]): Promise<void> {
  if (!artists.length) return;
  await tx.run(sql`
    INSERT INTO artists (
      id, name, alt_names, image_url, birth_year, birth_place, bio, source, operator_fields)
    SELECT * FROM json_to_recordset(${JSON.stringify(artists)}) AS (
      id uuid, name text, "altNames" text[], image text, "birthYear" smallint, "birthPlace" text,
      bio text, source text, "operatorFields" text[])
    ON CONFLICT (id) DO UPDATE SET
      name = excluded.name, alt_names = excluded.alt_names, image_url = excluded.image_url,
      birth_year = excluded.birth_year, birth_place = excluded.birth_place, bio = excluded.bio,
      source = excluded.source, operator_fields = excluded.operator_fields`);
  await saveKeys(tx, 'artist', artists, (artist) => keysOf(namesOf(artist)));
}
