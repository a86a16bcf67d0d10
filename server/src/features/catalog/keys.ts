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
  const ids = records.map(({ id }) => id);
  const rows = records.map((record) => ({
    id: record.id,
    keys: keysOfRecord(record),
    schemes: record.externalIds,
  }));
  for (const table of [keys, externalIds])
    await tx.run(sql`DELETE FROM ${table} WHERE ${recordId} = ANY (${ids})`);
  await tx.run(sql`
    WITH saved AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (id uuid, keys text[], schemes json)),
    saved_keys AS (INSERT INTO ${keys} SELECT unnest(keys), id FROM saved)
    INSERT INTO ${externalIds}
    SELECT scheme.key, json_array_elements_text(scheme.value), id FROM saved, json_each(schemes) scheme`);
}
