import type { Archiver, Page } from '@taste-archive/contract';
import { personFields } from '../cards/user';
import { readFollowedFirst } from '../db/followed-first';
import type { Queries } from '../db/queries';
import { sql, type Sql } from '../db/sql';

/** The members behind the `archive_entries e` that match `where`. */
export const readArchivers = (
  db: Queries,
  where: Sql,
  cursor: string | undefined,
): Promise<Page<Archiver>> =>
  readFollowedFirst(db, {
    rows: sql`SELECT user_id AS member_id, created_at, user_id AS id, kind FROM archive_entries e WHERE ${where}`,
    item: sql`(SELECT json_build_object(${personFields}, 'kind', r.kind) FROM users u WHERE u.id = r.id)`,
    cursor,
  });
