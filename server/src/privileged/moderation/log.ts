import type { LoggedAction, ReportTarget } from '@taste-archive/contract';
import { userById } from '../../cards/user';
import type { Queries } from '../../db/queries';
import { isoTime, sql } from '../../db/sql';

export interface Target {
  targetType: ReportTarget;
  targetId: string;
  ownerId?: string | null;
}

/** Call it in the action's own transaction, so that neither is saved without the other. */
export async function logAction(
  tx: Queries,
  { viewer, now }: { viewer: { id: string }; now: Date },
  entry: Target & { action: LoggedAction['action']; change?: string },
): Promise<void> {
  await tx.run(sql`
    INSERT INTO moderation_log (moderator_id, action, target_type, target_id, owner_id, change, created_at)
    VALUES (${viewer.id}, ${entry.action}, ${entry.targetType}, ${entry.targetId}, ${entry.ownerId},
      ${entry.change}, ${now})`);
}

/** A row of `works` as the log words it. */
export const workInWords = sql`
  format('%s (%s)', title, concat_ws(', ', type, release_year, creator))`;

/** A LoggedAction, from `moderation_log m`. */
export const loggedActionCard = sql`json_build_object(
  'id', m.id, 'moderator', ${userById(sql`m.moderator_id`)}, 'action', m.action,
  'targetType', m.target_type, 'targetId', m.target_id, 'change', m.change,
  'createdAt', ${isoTime('m.created_at')})`;
