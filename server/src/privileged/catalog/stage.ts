import { createHash } from 'node:crypto';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { namesOf } from '../../features/catalog/artist-records';
import { keysOf } from '../../features/catalog/keys';
import { workKeysOf } from '../../features/catalog/work-records';
import { inBatches, overlap, readBatches } from './batches';
import type { Entry } from './line';

function stagedRow({ place, line }: Entry): object {
  // A line without an id is known by its content, so that loading it again finds the same record.
  const id = line.id ?? createHash('sha256').update(JSON.stringify(line)).digest('base64url');
  const external_ids = line.externalIds;
  if (line.type === 'artist')
    return { kind: 'artist', id, keys: keysOf(namesOf(line)), external_ids, place, line };
  return {
    kind: 'work',
    id,
    type: line.type,
    year: line.year,
    keys: workKeysOf(line),
    external_ids,
    has_artist_ids: line.credits?.some(({ artistId }) => artistId),
    place,
    line,
  };
}

async function stage(tx: Queries, entries: Entry[]): Promise<void> {
  await tx.run(sql`
    INSERT INTO lines SELECT * FROM json_populate_recordset(NULL::lines, ${JSON.stringify(entries.map(stagedRow))})`);
}

async function makeIdsUnique(tx: Queries): Promise<void> {
  const repeat = await tx.first<{ place: string; id: string; firstPlace: string }>(sql`
    WITH repeats AS (
      UPDATE lines l SET id = l.id || '/' || nth
      FROM (
        SELECT ctid, row_number() OVER same_id AS nth, first_value(place) OVER same_id AS first_place
        FROM lines WHERE id IN (SELECT id FROM lines GROUP BY id HAVING count(*) > 1)
        WINDOW same_id AS (PARTITION BY kind, id ORDER BY length(place), place)) copy
      WHERE l.ctid = copy.ctid AND nth > 1
      RETURNING place, line ->> 'id' AS id, first_place AS "firstPlace")
    SELECT * FROM repeats WHERE id IS NOT NULL ORDER BY length(place), place LIMIT 1`);
  if (repeat)
    throw new Error(
      `${repeat.place}: id: "${repeat.id}" is already the id of ${repeat.firstPlace}`,
    );
}

/** An `artistId` that is neither in the file nor stored gets a line, without a place, from its credit. */
async function stageCreditedArtists(tx: Queries): Promise<void> {
  const missing = sql`
    SELECT json_build_object('type', 'artist', 'id', "artistId", 'name', min(artist)) AS line
    FROM lines, json_to_recordset(line -> 'credits') AS (artist text, "artistId" text)
    WHERE has_artist_ids AND "artistId" IS NOT NULL
      AND NOT EXISTS (SELECT FROM lines WHERE kind = 'artist' AND id = "artistId")
      AND NOT EXISTS (SELECT FROM artist_line_ids WHERE line_id = "artistId")
    GROUP BY "artistId"`;
  for await (const entries of readBatches<Entry>(tx, missing)) await stage(tx, entries);
}

/**
 * Copies the entries to the temporary table `lines`, where they can be matched as a whole, whatever
 * their number and order. Resolves to how many there are.
 */
export async function stageLines(
  tx: Queries,
  entries: AsyncIterable<Entry> | Iterable<Entry>,
  onRead: (count: number) => void,
): Promise<number> {
  let read = 0;
  await overlap(inBatches(entries), async (batch) => {
    await stage(tx, batch);
    onRead((read += batch.length));
  });
  await tx.run(sql`CREATE INDEX ON lines (id)`);
  await tx.run(sql`CREATE INDEX ON lines USING hash ((keys[1])) WHERE kind = 'artist'`);
  await tx.run(sql`ANALYZE lines (kind, id, type, year, has_artist_ids)`);
  await makeIdsUnique(tx);
  await stageCreditedArtists(tx);
  return (await tx.one<{ count: number }>(sql`SELECT count(*) FROM lines`)).count;
}
