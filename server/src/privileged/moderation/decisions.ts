import {
  ApiError,
  type LoggedAction,
  type ReportAction,
  type ReportState,
  type ReportTarget,
} from '@taste-archive/contract';
import { takeTurn } from '../../db/locks';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { Target } from './log';

const TABLES: Record<ReportTarget, Sql> = {
  post: sql`posts`,
  list: sql`lists`,
  user: sql`users`,
  comment: sql`comments`,
  work: sql`works`,
};

interface HeldReport extends Target {
  id: string;
  state: ReportState;
}

/** Reads a report once no other decision or new report on its target is under way. */
export async function holdReport(tx: Queries, id: string): Promise<HeldReport> {
  const report = sql`
    SELECT id, state, target_type AS "targetType", target_id AS "targetId", owner_id AS "ownerId"
    FROM reports WHERE id = ${id}`;
  await takeTurn(tx, (await tx.one<HeldReport>(report)).targetId);
  return tx.one(report);
}

/** A target's reports move with it, except those that were dismissed. True if anything changed. */
async function setHidden(tx: Queries, report: HeldReport, hidden: boolean): Promise<boolean> {
  const { id, targetType, targetId } = report;
  const state: ReportState = hidden ? 'hidden' : 'open';
  const targets = await tx.run(sql`
    UPDATE ${TABLES[targetType]} SET hidden = ${hidden} WHERE id = ${targetId} AND hidden <> ${hidden}`);
  const reports = await tx.run(sql`
    UPDATE reports SET state = ${state}
    WHERE target_id = ${targetId} AND target_type = ${targetType} AND state <> ${state}
      AND (state <> 'dismissed' OR id = ${id})`);
  return targets + reports > 0;
}

/** Resolves to what was done, or to null when it had been done already. */
type Decision = (tx: Queries, report: HeldReport) => Promise<LoggedAction['action'] | null>;

export const DECISIONS: Record<ReportAction, Decision> = {
  hide: async (tx, report) => ((await setHidden(tx, report, true)) ? 'hide' : null),

  async dismiss(tx, { id, state }) {
    if (state === 'dismissed') return null;
    if (state === 'hidden') {
      throw new ApiError('conflict', { message: 'This has been hidden. Undo that first' });
    }
    await tx.run(sql`UPDATE reports SET state = 'dismissed' WHERE id = ${id}`);
    return 'dismiss';
  },

  async undo(tx, report) {
    if (report.state === 'open') return null;
    if (report.state === 'hidden') {
      await setHidden(tx, report, false);
      return 'unhide';
    }
    await tx.run(sql`
      UPDATE reports r SET state = CASE
        WHEN (SELECT hidden FROM ${TABLES[report.targetType]} WHERE id = r.target_id) THEN 'hidden'
        ELSE 'open' END
      WHERE id = ${report.id}`);
    return 'reopen';
  },
};
