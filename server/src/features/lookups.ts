import { keptWorkId } from '../cards/work';
import type { Queries } from '../db/queries';
import { sql, type Sql } from '../db/sql';

// Each turns a path's parameter into an id, or answers 404 when the viewer can see no such thing.

const readId = async (db: Queries, statement: Sql): Promise<string> =>
  (await db.one<{ id: string }>(statement)).id;

export const findMemberId = (db: Queries, handle: string): Promise<string> =>
  readId(db, sql`SELECT id FROM users WHERE handle = ${handle}`);

export const findWorkId = (db: Queries, id: string): Promise<string> =>
  readId(db, sql`SELECT id FROM works WHERE id = ${keptWorkId(id)}`);

export const findArtistId = (db: Queries, id: string): Promise<string> =>
  readId(db, sql`SELECT id FROM artists WHERE id = ${id}`);

export const findListId = (db: Queries, id: string): Promise<string> =>
  readId(db, sql`SELECT id FROM lists WHERE id = ${id}`);

export const findPostAuthorId = (db: Queries, postId: string): Promise<string> =>
  readId(db, sql`SELECT author_id AS id FROM posts WHERE id = ${postId}`);

/** The id that a work's id leads to, which no merge can change until the transaction ends. */
export async function holdWorkId(tx: Queries, id: string): Promise<string> {
  const work = await tx.first<{ keptId: string | null }>(
    sql`SELECT merged_into AS "keptId" FROM works WHERE id = ${id} FOR KEY SHARE`,
  );
  return work?.keptId ? holdWorkId(tx, work.keptId) : id;
}
