import { sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';

/** The kind of the viewer's own archive entry for a work or an artist. */
export const archivedKind = (targetId: Sql): Sql =>
  sql`(SELECT kind FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = ${targetId})`;
