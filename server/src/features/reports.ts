import { invalidField, type reportEndpoints, type ReportTarget } from '@taste-archive/contract';
import { takeTurn } from '../db/locks';
import type { Queries } from '../db/queries';
import { sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { holdWorkId } from './lookups';

const REPORTABLE: Record<ReportTarget, Sql> = {
  post: sql`SELECT id, author_id, hidden FROM posts`,
  list: sql`SELECT id, owner_id, hidden FROM lists`,
  comment: sql`SELECT id, author_id, hidden FROM comments`,
  user: sql`SELECT id, id, false FROM known_users`,
  work: sql`SELECT id, NULL::uuid, hidden FROM works`,
};

async function holdMemberWorkId(tx: Queries, workId: string): Promise<string> {
  const id = await holdWorkId(tx, workId);
  const { source } = await tx.one<{ source: string }>(
    sql`SELECT source FROM works WHERE id = ${id}`,
  );
  if (source !== 'member') {
    throw invalidField('targetId', 'Only a member-added work can be reported');
  }
  return id;
}

export const reportHandlers: Handlers<typeof reportEndpoints> = {
  'POST /reports': ({ body: { targetType, targetId, reason }, db, now }) =>
    db.transaction(async (tx) => {
      const id = targetType === 'work' ? await holdMemberWorkId(tx, targetId) : targetId;
      // Moderators take the same turn, so no report is left open on what they have just hidden.
      await takeTurn(tx, id);
      await tx.one(sql`
        INSERT INTO reports (reporter_id, target_type, target_id, owner_id, reason, state, created_at)
        SELECT ${VIEWER}, ${targetType}, id, owner_id, ${reason},
          CASE WHEN hidden THEN 'hidden' ELSE 'open' END, ${now}
        FROM (${REPORTABLE[targetType]}) target (id, owner_id, hidden) WHERE id = ${id}
        ON CONFLICT (target_id, target_type, reporter_id) DO UPDATE
        SET (owner_id, reason, state, created_at) =
          (excluded.owner_id, excluded.reason, excluded.state, excluded.created_at)
        RETURNING id`);
    }),
};
