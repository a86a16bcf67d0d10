import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import {
  namesOf,
  newArtist,
  readArtists,
  saveArtists,
  type ArtistRecord,
} from '../../features/catalog/artist-records';
import { resolveCredits, type NamedCredit } from '../../features/catalog/credits';
import { keysOf, tablesOf, type CatalogRecord, type Kind } from '../../features/catalog/keys';
import {
  newWork,
  readWorks,
  saveWorks,
  type Credit,
  type WorkRecord,
} from '../../features/catalog/work-records';
import { sameNameKey } from '../../text/normalise';
import { BATCH_SIZE, readBatches } from './batches';
import type { ArtistLine, WorkLine } from './line';
import { updatedArtist, updatedWork, writable, type Change, type Origin } from './update';

export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
}

interface Writer<Line, Stored> {
  kind: Kind;
  read(tx: Queries, ids: string[]): Promise<Stored[]>;
  create(line: Line): Stored;
  update(tx: Queries, changes: Change<Line, Stored>[]): Promise<Stored[]> | Stored[];
  save(tx: Queries, records: Stored[], before: Map<string, Stored>): Promise<void>;
}

export const artistWriter: Writer<ArtistLine, ArtistRecord> = {
  kind: 'artist',
  read: readArtists,
  create: ({ name }) => newArtist(name, 'bundled'),
  update: (_, changes) => changes.map(updatedArtist),
  async save(tx, artists, before) {
    await saveArtists(tx, artists);
    const renamed = artists.filter(
      (artist) => !isDeepStrictEqual(namesOf(artist), namesOf(before.get(artist.id) ?? artist)),
    );
    const { ids } = await tx.one<{ ids: string[] }>(sql`
      SELECT ARRAY(
        SELECT DISTINCT work_id FROM credits WHERE artist_id = ANY (${renamed.map(({ id }) => id)})) AS ids`);
    while (ids.length) await saveWorks(tx, await readWorks(tx, ids.splice(0, BATCH_SIZE)));
  },
};

/** Finds the artists that the file itself points to: by `artistId`, or as its one line of that name. */
async function readOwnArtists(
  tx: Queries,
  credits: NamedCredit[],
): Promise<(credit: NamedCredit) => NamedCredit> {
  const lineIds = new Set(credits.flatMap(({ artistId }) => artistId ?? []));
  const names = credits.flatMap(({ artist, artistId }) => (artistId ? [] : artist));
  const rows = await tx.all<{ reference: string } & Omit<Credit, 'role'>>(sql`
    SELECT reference, name AS artist, id AS "artistId" FROM (
      SELECT 'id ' || line_id, artist_id FROM artist_line_ids WHERE line_id = ANY (${[...lineIds]})
      UNION ALL
      SELECT 'name ' || keys[1], (array_agg(artist_id))[1] FROM lines JOIN artist_line_ids ON line_id = id
      WHERE kind = 'artist' AND keys[1] = ANY (${keysOf(names)}) GROUP BY keys[1] HAVING count(*) = 1
    ) own (reference, id) JOIN artists USING (id)`);
  const own = new Map(rows.map(({ reference, ...artist }) => [reference, artist]));
  return ({ role, artist, artistId }) => ({
    role,
    artist,
    ...own.get(artistId ? `id ${artistId}` : `name ${sameNameKey(artist)}`),
  });
}

export const workWriter: Writer<WorkLine, WorkRecord> = {
  kind: 'work',
  read: readWorks,
  create: ({ type, title }) => newWork(type, title, 'bundled'),
  async update(tx, changes) {
    const withOwnArtist = await readOwnArtists(
      tx,
      changes.flatMap(({ line }) => line.credits ?? []),
    );
    const wanted = changes.map((change) => ({
      change,
      work: { ...change.stored, year: change.line.year ?? change.stored.year },
      credits: (writable(change).credits ?? []).map(withOwnArtist),
    }));
    const resolved = await resolveCredits(tx, wanted, 'catalog');
    return resolved.map(({ change, credits }) => updatedWork(change, credits));
  },
  save: saveWorks,
};

/** Writes the staged lines of one kind. Their ids give the order, so the file's order cannot matter. */
export async function writeLines<Line, Stored extends CatalogRecord>(
  tx: Queries,
  writer: Writer<Line, Stored>,
  origin: Origin,
  onWritten: (count: number) => void,
): Promise<Tally> {
  const { lineIds, recordId } = tablesOf(writer.kind);
  const tally = { added: 0, updated: 0, unchanged: 0 };
  const staged = sql`
    SELECT l.id, line, record_id AS "recordId",
      (SELECT count(*) > 0 FROM ${lineIds} WHERE ${recordId} = record_id AND line_id <> l.id) AS shared
    FROM lines l LEFT JOIN matches m ON m.kind = l.kind AND m.line_id = l.id
    WHERE l.kind = ${writer.kind} ORDER BY l.id`;
  type Row = { id: string; line: Line; recordId: string | null; shared: boolean };

  for await (const rows of readBatches<Row>(tx, staged)) {
    const matched = await writer.read(
      tx,
      rows.flatMap((row) => row.recordId ?? []),
    );
    const before = new Map(matched.map((record) => [record.id, record]));
    const after = await writer.update(
      tx,
      rows.map(({ line, recordId, shared }) => ({
        line,
        stored: before.get(recordId ?? '') ?? writer.create(line),
        origin,
        shared,
      })),
    );
    const changed = after.filter((record) => !isDeepStrictEqual(record, before.get(record.id)));
    await writer.save(tx, changed, before);
    await tx.run(sql`
      INSERT INTO ${lineIds} AS known
      SELECT * FROM unnest(${rows.map(({ id }) => id)}::text[], ${after.map(({ id }) => id)}::uuid[])
      ON CONFLICT (line_id) DO UPDATE SET ${recordId} = excluded.${recordId}
      WHERE known.${recordId} <> excluded.${recordId}`);

    const added = rows.length - before.size;
    tally.added += added;
    tally.updated += changed.length - added;
    tally.unchanged += rows.length - changed.length;
    onWritten(rows.length);
  }
  return tally;
}
