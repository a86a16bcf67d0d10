import { Readable } from 'node:stream';
import { createQueries, type Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';

export const BATCH_SIZE = 2000;
const BATCHES_AT_ONCE = 3;

export async function* inBatches<Item>(
  items: AsyncIterable<Item> | Iterable<Item>,
): AsyncGenerator<Item[]> {
  const batch: Item[] = [];
  for await (const item of items) if (batch.push(item) === BATCH_SIZE) yield batch.splice(0);
  if (batch.length) yield batch;
}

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

/** Node prepares one batch while PostgreSQL writes another. Their transaction must be queued. */
export const overlap = <Batch>(
  batches: AsyncIterable<Batch>,
  handle: (batch: Batch) => Promise<void>,
): Promise<void> => Readable.from(batches).forEach(handle, { concurrency: BATCHES_AT_ONCE });

/**
 * Lets several tasks use one transaction, a statement at a time. Once `work` has failed, a task
 * that is still running gets no further, so nothing is written after the rollback.
 */
export const inQueuedTransaction = <Result>(
  db: Queries,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    const end = new AbortController();
    let last: Promise<unknown> = Promise.resolve();
    const queue = createQueries((statement) => {
      const result = last.then(() => {
        end.signal.throwIfAborted();
        return tx.execute(statement);
      });
      return (last = result);
    });
    try {
      return await work(queue);
    } finally {
      end.abort();
      await Promise.allSettled([last]);
    }
  });
