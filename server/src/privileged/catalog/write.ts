import { isDeepStrictEqual } from 'node:util';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { idsOf, tablesOf, type CatalogRecord, type Kind } from '../../features/catalog/keys';
import { overlap, readBatches } from './batches';
import type { Change, Origin } from './update';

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

interface Batch<Stored> {
  lineIds: string[];
  /** Each line's record, as it is to be. */
  records: Stored[];
  before: Map<string, Stored>;
}

/** The lines' ids give the order, so the file's order cannot matter. */
async function* prepareBatches<Line, Stored extends CatalogRecord>(
  tx: Queries,
  writer: Writer<Line, Stored>,
  origin: Origin,
): AsyncGenerator<Batch<Stored>> {
  const { lineIds, recordId } = tablesOf(writer.kind);
  type Row = { id: string; line: Line; recordId: string | null; shared: boolean };
  const staged = sql`
    SELECT l.id, line, record_id AS "recordId", record_id IS NOT NULL AND (
      SELECT count(*) > 0 FROM ${lineIds} WHERE ${recordId} = record_id AND line_id <> l.id) AS shared
    FROM lines l LEFT JOIN matches m ON m.kind = l.kind AND m.line_id = l.id
    WHERE l.kind = ${writer.kind} ORDER BY l.id`;

  for await (const rows of readBatches<Row>(tx, staged)) {
    const matchedIds = rows.flatMap((row) => row.recordId ?? []);
    const before = new Map(
      (await writer.read(tx, matchedIds)).map((record) => [record.id, record]),
    );
    const changes = rows.map(({ line, recordId, shared }) => ({
      line,
      stored: before.get(recordId ?? '') ?? writer.create(line),
      origin,
      shared,
    }));
    yield { lineIds: idsOf(rows), records: await writer.update(tx, changes), before };
  }
}

/** Writes the staged lines of one kind. */
export async function writeLines<Line, Stored extends CatalogRecord>(
  tx: Queries,
  writer: Writer<Line, Stored>,
  origin: Origin,
  onWritten: (count: number) => void,
): Promise<Tally> {
  const { lineIds: lineIdTable, recordId } = tablesOf(writer.kind);
  const tally = { added: 0, updated: 0, unchanged: 0 };
  await overlap(prepareBatches(tx, writer, origin), async ({ lineIds, records, before }) => {
    const changed = records.filter((record) => !isDeepStrictEqual(record, before.get(record.id)));
    await writer.save(tx, changed);
    await tx.run(sql`
      INSERT INTO ${lineIdTable} AS known
      SELECT * FROM unnest(${lineIds}::text[], ${idsOf(records)}::uuid[])
      ON CONFLICT (line_id) DO UPDATE SET ${recordId} = excluded.${recordId}
      WHERE known.${recordId} <> excluded.${recordId}`);

    const added = records.length - before.size;
    tally.added += added;
    tally.updated += changed.length - added;
    tally.unchanged += records.length - changed.length;
    onWritten(records.length);
  });
  return tally;
}
