import { invalidField } from '@taste-archive/contract';
import type { Queries } from '../db/queries';
import { sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';

/** Inserts a row whose id the app made. Its owner can send it again, which changes nothing. */
export async function insertOnce(db: Queries, ownerColumn: Sql, insert: Sql): Promise<void> {
  const owned = await db.run(
    sql`${insert} ON CONFLICT (id) DO UPDATE SET id = excluded.id WHERE ${ownerColumn} = ${VIEWER}`,
  );
  if (!owned) throw invalidField('id', 'This id is in use');
}
