import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { sameNameKey } from '../../text/normalise';
import { indexArtists } from '../search/indexing';
import { newArtist, saveArtists, type ArtistRecord } from './artist-records';
import { idsOf, keysOf } from './keys';
import type { Credit, WorkRecord } from './work-records';

/** A credit whose artist may be known only by name. */
export type NamedCredit = Omit<Credit, 'artistId'> & { artistId?: string };

interface Namesake extends Pick<ArtistRecord, 'id' | 'name' | 'birthYear' | 'source'> {
  /** By a catalog line of their own. Otherwise they are no more than a name. */
  described: boolean;
  roles: string[];
}

async function readNamesakes(tx: Queries, names: string[]): Promise<Map<string, Namesake[]>> {
  const rows = await tx.all<{ key: string; namesakes: Namesake[] }>(sql`
    SELECT key, json_agg(namesake ORDER BY name, id) AS namesakes FROM (
      SELECT k.key, a.id, a.name, a.birth_year AS "birthYear", a.source,
        (SELECT count(*) > 0 FROM artist_line_ids WHERE artist_id = a.id) AS described,
        CASE WHEN count(*) OVER (PARTITION BY k.key) = 1 THEN '{}'
          ELSE ARRAY(SELECT DISTINCT role FROM credits WHERE artist_id = a.id) END AS roles
      FROM unnest(${keysOf(names)}::text[]) key
      JOIN artist_keys k USING (key) JOIN artists a ON a.id = k.artist_id
    ) namesake GROUP BY key`);
  return new Map(rows.map(({ key, namesakes }) => [key, namesakes]));
}

/** Where two described people fit equally, the credit goes to the bare name rather than to a guess. */
function choose(
  namesakes: Namesake[],
  credit: NamedCredit,
  work: WorkRecord,
): Namesake | undefined {
  const byMainNameIfAny = (artists: Namesake[]): Namesake[] => {
    if (artists.length < 2) return artists;
    const named = artists.filter(({ name }) => sameNameKey(name) === sameNameKey(credit.artist));
    return named.length ? named : artists;
  };
  const [credited] = byMainNameIfAny(
    work.credits.flatMap(({ artistId, role }) =>
      namesakes.filter(({ id }) => id === artistId && role === credit.role),
    ),
  );
  if (credited) return credited;
  const likely = byMainNameIfAny(
    namesakes.filter(
      ({ described, birthYear }) =>
        described && (birthYear ?? -Infinity) <= (work.year ?? Infinity),
    ),
  );
  const inRole = likely.filter(({ roles }) => roles.includes(credit.role));
  const only = [likely, inRole].find(({ length }) => length === 1)?.[0];
  return only ?? namesakes.find(({ described }) => !described);
}

/**
 * Finds the artists of the credits that works are about to get, and adds those who are missing.
 * The catalog and moderators also correct the spelling of a name that a member typed.
 */
export async function resolveCredits<Wanted extends { work: WorkRecord; credits: NamedCredit[] }>(
  tx: Queries,
  wanted: Wanted[],
  namedBy: 'catalog' | 'moderator' | 'member',
): Promise<(Omit<Wanted, 'credits'> & { credits: Credit[] })[]> {
  const source = namedBy === 'catalog' ? 'bundled' : 'member';
  const unresolved = wanted.flatMap(({ credits }) => credits.filter(({ artistId }) => !artistId));
  const byKey = await readNamesakes(
    tx,
    unresolved.map(({ artist }) => artist),
  );
  const toSave = new Map<string, ArtistRecord>();

  function resolve(credit: NamedCredit, work: WorkRecord): Omit<Credit, 'role'> {
    if (credit.artistId) return { artist: credit.artist, artistId: credit.artistId };
    const key = sameNameKey(credit.artist);
    const chosen = choose(byKey.get(key) ?? [], credit, work);
    if (chosen && (chosen.source === 'bundled' || namedBy === 'member'))
      return { artist: chosen.name, artistId: chosen.id };
    const artist = toSave.get(key) ?? {
      ...newArtist(credit.artist, source),
      ...(chosen && { id: chosen.id }),
    };
    toSave.set(key, artist);
    return { artist: artist.name, artistId: artist.id };
  }

  const resolved = wanted.map((item) => ({
    ...item,
    credits: item.credits.map((credit) => ({ ...resolve(credit, item.work), role: credit.role })),
  }));
  const artists = [...toSave.values()];
  await saveArtists(tx, artists);
  // A load indexes its artists at the end. A member's have no popular works to wait for.
  if (source === 'member') await indexArtists(tx, idsOf(artists));
  return resolved;
}
