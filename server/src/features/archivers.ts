import type { Archiver, Page } from '@taste-archive/contract';
import { personFields } from '../cards/user';
import { readFollowedFirst } from '../db/followed-first';
import { newestFirst } from '../db/paging';
import type { Queries } from '../db/queries';
import { sql, type Sql } from '../db/sql';

/** The members behind the `archive_entries e` that match `where`. */
export const readArchivers = (
  db: Queries,
  where: Sql,
  cursor: string | undefined,
): Promise<Page<Archiver>> =>
  readFollowedFirst(db, {
    item: sql`(
      SELECT json_build_object(${personFields}, 'kind', e.kind) FROM users u WHERE u.id = e.user_id)`,
    table: 'archive_entries',
    alias: 'e',
    where,
    member: 'e.user_id',
    order: newestFirst('e.created_at', 'e.user_id'),
    cursor,
  });
