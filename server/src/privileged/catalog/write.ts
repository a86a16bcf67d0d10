import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { tablesOf, type CatalogRecord, type Kind } from '../../features/catalog/keys';
import { readBatches } from './batches';
import type { Change, Origin } from './update';
import { allowScans } from './workspace';

export interface Tally {
  added: number;
  updated: number;
  unchanged: number;
}

export interface Writer<Line, Stored> {
  kind: Kind;
  read(tx: Queries, ids: string[]): Promise<Stored[]>;
  create(line: Line): Stored;
  update(tx: Queries, changes: Change<Line, Stored>[]): Promise<Stored[]> | Stored[];
  save(tx: Queries, records: Stored[]): Promise<void>;
}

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

  await allowScans(tx, false);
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
    await writer.save(tx, changed);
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
  await allowScans(tx, true);
  return tally;
}
