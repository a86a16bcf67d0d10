import { chunk } from 'es-toolkit';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { ImportPayload } from '../../features/imports/jobs';
import { BATCH_SIZE, reusePlans } from '../../features/imports/run';
import type { Job } from '../../jobs/job';

/** Asked again under the lock, which a new record waits for, so that nobody's record is orphaned. */
async function removeUnused(tx: Queries, table: Sql, where: Sql, uses: Sql): Promise<void> {
  const unused = sql`${where} AND NOT EXISTS (${uses})`;
  const locked = await tx.all<{ id: string }>(
    sql`SELECT id FROM ${table} WHERE ${unused} ORDER BY id FOR UPDATE`,
  );
  await reusePlans(tx);
  await tx.run(
    sql`DELETE FROM ${table} WHERE id = ANY (${locked.map(({ id }) => id)}) AND NOT EXISTS (${uses})`,
  );
}

const WORK_USES = sql`
  SELECT FROM posts WHERE work_id = w.id
  UNION ALL SELECT FROM archive_entries WHERE work_id = w.id
  UNION ALL SELECT FROM list_items WHERE work_id = w.id
  UNION ALL SELECT FROM item_receipts WHERE list_id IS NULL AND work_id = w.id
  UNION ALL SELECT FROM dismissals WHERE work_id = w.id
  UNION ALL SELECT FROM works WHERE merged_into = w.id`;

const ARTIST_USES = sql`
  SELECT FROM credits WHERE artist_id = a.id
  UNION ALL SELECT FROM archive_entries WHERE artist_id = a.id`;

/** Removes the works of an undone import that only imports know of, and that nobody records. */
export async function removeUnrecordedWorks(db: Queries, importId: string): Promise<void> {
  const titles = await db.all<{ number: number; workId: string }>(
    sql`SELECT number, work_id AS "workId" FROM import_titles WHERE import_id = ${importId} ORDER BY 1`,
  );
  for (const batch of chunk(titles, BATCH_SIZE)) {
    const added = sql`id = ANY (${batch.map(({ workId }) => workId)}) AND imported AND merged_into IS NULL`;
    await db.transaction((tx) => removeUnused(tx, sql`works w`, added, WORK_USES));
  }
  await db.transaction((tx) =>
    removeUnused(tx, sql`artists a`, sql`source = 'member'`, ARTIST_USES),
  );

  // The titles of the records that stay are remembered, for a later import to find them by.
  await db.run(sql`
    DELETE FROM import_titles WHERE import_id = ${importId} AND work_id NOT IN (
      SELECT work_id FROM post_receipts WHERE import_id = ${importId}
      UNION SELECT target_id FROM entry_receipts WHERE import_id = ${importId}
      UNION SELECT work_id FROM item_receipts WHERE import_id = ${importId})`);
}

/** Finishes an Undo whose request was cut short. */
export const undoImportJob: Job = {
  run: ({ bulkDb }, payload) => removeUnrecordedWorks(bulkDb, ImportPayload.parse(payload).id),
};
