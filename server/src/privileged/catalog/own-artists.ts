import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import type { NamedCredit } from '../../features/catalog/credits';
import { keysOf } from '../../features/catalog/keys';
import { samePerson } from '../../features/catalog/same-person';
import type { Credit, WorkRecord } from '../../features/catalog/work-records';
import { sameNameKey } from '../../text/normalise';
import type { WorkLine } from './line';
import { writable, type Change } from './update';

type WorkChange = Change<WorkLine, WorkRecord>;

/** By `id ID` and by `name KEY`. */
type OwnArtists = Map<string, Omit<Credit, 'role'>>;

/** The artists that the file itself points to: by `artistId`, or as its one line of that name. */
export async function readOwnArtists(tx: Queries, changes: WorkChange[]): Promise<OwnArtists> {
  const credits = changes.flatMap(({ line }) => line.credits ?? []);
  const lineIds = new Set(credits.flatMap(({ artistId }) => artistId ?? []));
  const names = credits.flatMap(({ artist, artistId }) => (artistId ? [] : artist));
  const rows = await tx.all<{ reference: string } & Omit<Credit, 'role'>>(sql`
    SELECT reference, a.name AS artist, a.id AS "artistId" FROM (
      SELECT 'id ' || id, id FROM unnest(${[...lineIds]}::text[]) id
      UNION ALL
      SELECT 'name ' || keys[1], min(id) FROM lines
      WHERE kind = 'artist' AND place IS NOT NULL AND keys[1] = ANY (${keysOf(names)})
      GROUP BY keys[1] HAVING count(*) = 1
    ) own (reference, line_id)
    JOIN artist_line_ids USING (line_id) JOIN artists a ON a.id = artist_id`);
  return new Map(rows.map(({ reference, ...artist }) => [reference, artist]));
}

/** The stored credit that another source writes differently, such as with a middle name. */
function findVariant(
  credit: NamedCredit,
  given: NamedCredit[],
  stored: Credit[],
): Credit | undefined {
  const isAlike = ({ role, artist }: NamedCredit): boolean =>
    role === credit.role && samePerson(artist, credit.artist);
  const variants = stored.filter(isAlike);
  return variants.length === 1 && given.filter(isAlike).length === 1 ? variants[0] : undefined;
}

/** A line's credits, with every artist that the file or the stored work settles. */
export function creditsOf(change: WorkChange, own: OwnArtists): NamedCredit[] {
  const stored = change.shared ? change.stored.credits : [];
  const given = writable(change).credits ?? [];
  return given.map((credit) => {
    const { role, artist, artistId } = credit;
    const settled =
      own.get(artistId ? `id ${artistId}` : `name ${sameNameKey(artist)}`) ??
      findVariant(credit, given, stored);
    return settled ? { ...settled, role } : { artist, role };
  });
}
