import { sql, type Sql } from '../../db/sql';
import { afterMerges, lastChange } from './records/subjects';
import type { Run } from './run';

/** A post or list that the member has edited keeps the visibility that they left it with. */
export async function publish({ db, id }: Run): Promise<void> {
  async function makePublic(table: Sql, idColumn: Sql, select: Sql): Promise<void> {
    const { ids } = await db.one<{ ids: string[] }>(sql`SELECT ARRAY(${select}) AS ids`);
    await db.run(sql`
      UPDATE ${table} SET visibility = 'public'
      WHERE import_id = ${id} AND visibility = 'private' AND ${idColumn} = ANY (${ids})`);
  }

  await db.run(sql`UPDATE imports SET visibility = 'public' WHERE id = ${id}`);
  await makePublic(
    sql`lists`,
    sql`id`,
    sql`
    SELECT list_id FROM list_receipts WHERE import_id = ${id} AND NOT private
      AND stamp = (SELECT updated_at FROM lists WHERE id = list_id)`,
  );
  await makePublic(
    sql`archive_entries`,
    sql`target_id`,
    sql`
    SELECT ${afterMerges(sql`target_id`)} FROM entry_receipts WHERE import_id = ${id}
    GROUP BY 1 HAVING NOT bool_or(private)`,
  );
  // Last, since public ratings lock their tallies until the transaction ends.
  await makePublic(
    sql`posts`,
    sql`id`,
    sql`
    SELECT post_id FROM post_receipts WHERE import_id = ${id} AND NOT private
      AND stamp = (SELECT ${lastChange(sql`p`)} FROM posts p WHERE id = post_id)`,
  );
}
