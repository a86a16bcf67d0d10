import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { selectExternalIds, tablesOf, type Kind } from '../../features/catalog/keys';
import { creatorNames } from '../../features/catalog/same-person';
import { readBatches } from './batches';
import { artistDistance, distanceWithSharedId, UNRELATED, workDistance } from './distance';

/** Records as distance.ts sees them. A work and those merged into it are one candidate. */
const STORED: Record<Kind, Sql> = {
  work: sql`
    SELECT id, coalesce(merged_into, id) AS kept_id, json_build_object(
      'title', title, 'originalTitle', original_title, 'altTitles', alt_titles, 'year', release_year,
      'creators', ${creatorNames}, 'onlyBundled', source = 'bundled' AND operator_fields = '{}',
      'externalIds', ${selectExternalIds('work', sql`w.id`)}) AS stored
    FROM works w`,
  artist: sql`
    SELECT id, id AS kept_id, json_build_object(
      'names', name || alt_names, 'year', birth_year,
      'externalIds', ${selectExternalIds('artist', sql`a.id`)}) AS stored
    FROM artists a`,
};

const unmatched = (kind: Kind): Sql => sql`(
  SELECT * FROM lines l WHERE kind = ${kind}
    AND NOT EXISTS (SELECT FROM matches m WHERE m.kind = l.kind AND m.line_id = l.id))`;

interface Rule {
  /** Selects the ids of the lines and records that are worth measuring. */
  pairs: Sql;
  distanceOf: (line: never, stored: never) => number;
}

const BY_NAME: Record<Kind, Rule> = {
  work: {
    pairs: sql`
      SELECT l.id, w.id
      FROM ${unmatched('work')} l,
        unnest(keys) key JOIN work_keys USING (key) JOIN works w ON w.id = work_id
      WHERE w.type = l.type AND (w.type = 'book' OR (abs(w.release_year - l.year) > 1) IS NOT TRUE)`,
    distanceOf: workDistance,
  },
  artist: {
    pairs: sql`
      SELECT l.id, artist_id
      FROM ${unmatched('artist')} l, unnest(keys) key JOIN artist_keys USING (key)`,
    distanceOf: artistDistance,
  },
};

/** Matches each line and record that are each other's one nearest, until only ties are left. */
async function settle(tx: Queries, kind: Kind): Promise<void> {
  await tx.run(sql`ANALYZE candidates`);
  let matched: number;
  do {
    matched = await tx.run(sql`
      INSERT INTO matches SELECT ${kind}, line_id, record_id FROM (
        SELECT line_id, record_id,
          count(*) OVER (PARTITION BY line_id ORDER BY distance) AS records_as_near,
          count(*) OVER (PARTITION BY record_id ORDER BY distance) AS lines_as_near
        FROM (
          SELECT DISTINCT ON (line_id, kept_id) * FROM candidates c
          WHERE NOT EXISTS (SELECT FROM matches WHERE kind = ${kind} AND line_id = c.line_id)
            AND NOT EXISTS (SELECT FROM matches WHERE record_id = c.record_id)
          ORDER BY line_id, kept_id, distance, record_id <> kept_id, record_id) open
      ) ranked WHERE records_as_near = 1 AND lines_as_near = 1`);
    await tx.run(sql`ANALYZE matches`);
  } while (matched);
  await tx.run(sql`TRUNCATE candidates`);
}

async function matchNearest(tx: Queries, kind: Kind, { pairs, distanceOf }: Rule): Promise<void> {
  const described = sql`
    SELECT line_id, record_id, kept_id, line, stored
    FROM (SELECT DISTINCT * FROM (${pairs}) pair (line_id, record_id)) pair
    JOIN lines l ON l.kind = ${kind} AND l.id = line_id JOIN (${STORED[kind]}) r ON r.id = record_id`;
  let found = 0;
  for await (const batch of readBatches<{ line: never; stored: never }>(tx, described)) {
    const candidates = batch
      .map(({ line, stored, ...pair }) => ({ ...pair, distance: distanceOf(line, stored) }))
      .filter(({ distance }) => distance !== UNRELATED);
    found += await tx.run(sql`
      INSERT INTO candidates
      SELECT * FROM json_populate_recordset(NULL::candidates, ${JSON.stringify(candidates)})`);
  }
  if (found) await settle(tx, kind);
}

/** Fills `matches` with the stored record of every line of one kind that has one. */
export async function matchLines(tx: Queries, kind: Kind): Promise<void> {
  const { lineIds, externalIds, recordId } = tablesOf(kind);
  await tx.run(sql`
    INSERT INTO matches SELECT DISTINCT ON (${recordId}) kind, line_id, ${recordId}
    FROM lines JOIN ${lineIds} ON line_id = id WHERE kind = ${kind} ORDER BY ${recordId}, line_id`);
  await tx.run(sql`ANALYZE matches`);

  const sharingAnId = sql`
    SELECT l.id, ${recordId}
    FROM ${unmatched(kind)} l, json_each(external_ids) given,
      json_array_elements_text(given.value) given_id, ${externalIds} e
    WHERE e.scheme = given.key AND e.value = given_id`;
  await matchNearest(tx, kind, { pairs: sharingAnId, distanceOf: distanceWithSharedId });
  await matchNearest(tx, kind, BY_NAME[kind]);
}
