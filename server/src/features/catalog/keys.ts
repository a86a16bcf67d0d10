import { randomUUID } from 'node:crypto';
import { uniq } from 'es-toolkit';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import { sameNameKey } from '../../text/normalise';

export type Kind = 'work' | 'artist';

/** Values by scheme, such as `{ imdb: ['tt6751668'] }`. */
export type ExternalIds = Record<string, string[]>;

/** What works and artists have in common. */
export interface CatalogRecord {
  id: string;
  externalIds: ExternalIds;
  source: 'bundled' | 'member';
  operatorFields: string[];
}

/** Works and artists are recognised through tables of the same shapes. */
export const tablesOf = (
  kind: Kind,
): Record<'keys' | 'externalIds' | 'lineIds' | 'recordId', Sql> => ({
  keys: raw(`${kind}_keys`),
  externalIds: raw(`${kind}_external_ids`),
  lineIds: raw(`${kind}_line_ids`),
  recordId: raw(`${kind}_id`),
});

const ID_PREFIX = randomUUID().slice(0, -12);
let idsGiven = 0;

/**
 * The catalog's ids count up, so that a load adds to one end of every index. A member's are random,
 * since a work opens by its id and an imported one must not be guessed.
 */
export const newId = (source: CatalogRecord['source']): string =>
  source === 'member' ? randomUUID() : ID_PREFIX + (idsGiven++).toString(16).padStart(12, '0');

export const idsOf = (records: { id: string }[]): string[] => records.map(({ id }) => id);

export const keysOf = (names: string[]): string[] => uniq(uniq(names).map(sameNameKey));

export function selectExternalIds(kind: Kind, id: Sql): Sql {
  const { externalIds, recordId } = tablesOf(kind);
  return sql`(
    SELECT coalesce(json_object_agg(scheme, ids), '{}') FROM (
      SELECT scheme, array_agg(value ORDER BY value) AS ids FROM ${externalIds}
      WHERE ${recordId} = ${id} GROUP BY scheme) schemes)`;
}

/** Replaces the keys and external ids that records are recognised by. */
export async function saveKeys<Saved extends CatalogRecord>(
  tx: Queries,
  kind: Kind,
  records: Saved[],
  keysOfRecord: (record: Saved) => string[],
): Promise<void> {
  const { keys, externalIds, recordId } = tablesOf(kind);
  const keyRows = records.flatMap((record) =>
    keysOfRecord(record).map((key) => ({ key, id: record.id })),
  );
  const idRows = records.flatMap(({ id, externalIds }) =>
    Object.entries(externalIds).flatMap(([scheme, values]) =>
      values.map((value) => ({ scheme, value, id })),
    ),
  );
  for (const table of [keys, externalIds])
    await tx.run(sql`DELETE FROM ${table} WHERE ${recordId} = ANY (${idsOf(records)})`);
  await tx.run(sql`
    INSERT INTO ${keys} SELECT * FROM json_to_recordset(${JSON.stringify(keyRows)}) AS (key text, id uuid)`);
  await tx.run(sql`
    INSERT INTO ${externalIds}
    SELECT * FROM json_to_recordset(${JSON.stringify(idRows)}) AS (scheme text, value text, id uuid)`);
}
