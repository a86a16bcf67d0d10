import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';

/** How many lines a load holds in memory at a time. */
export const BATCH_SIZE = 2000;

/** Reads a result of any size through a cursor. A transaction can read one at a time. */
export async function* readBatches<Row>(tx: Queries, select: Sql): AsyncGenerator<Row[]> {
  await tx.run(
    sql`DECLARE batches NO SCROLL CURSOR FOR SELECT to_json(item) AS item FROM (${select}) item`,
  );
  let rows: { item: Row }[];
  do {
    rows = await tx.all(raw(`FETCH ${BATCH_SIZE} FROM batches`));
    if (rows.length) yield rows.map(({ item }) => item);
  } while (rows.length === BATCH_SIZE);
  await tx.run(sql`CLOSE batches`);
}
