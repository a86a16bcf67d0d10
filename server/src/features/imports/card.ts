import { ApiError, type Import } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { isoTime, sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { inTurn, type Run } from './run';

/** An Import, from `imports i`. */
export const importCard = sql`json_build_object(
  'id', i.id, 'state', i.state, 'service', i.service, 'fileName', i.file_name,
  'visibility', i.visibility, 'createdAt', ${isoTime('i.created_at')},
  'progress', CASE WHEN i.state IN ('matching', 'applying')
    THEN 0.95 * i.titles_done / greatest(i.title_count, 1) ELSE 1 END::real,
  'failure', CASE WHEN i.state = 'failed' THEN 'Something went wrong on our side. ' || CASE
    WHEN i.added IS NULL THEN 'Nothing was added. Try the file again later'
    ELSE 'Import the file again to add the rest, or undo what was added' END END,
  'summary', (
    SELECT json_build_object(
      'records', tally - 'usedRows', 'works', i.outcomes,
      'rows', json_build_object(
        'total', i.row_count, 'used', tally->'usedRows', 'skipped', i.skipped_count,
        'alreadyHere', i.row_count - i.skipped_count - (tally->'usedRows')::integer))
    FROM coalesce(CASE WHEN i.state <> 'applying' THEN i.added END, i.planned) tally
    WHERE tally IS NOT NULL))`;

export const readImport = async (db: Queries, id: string): Promise<Import> =>
  (
    await db.one<{ card: Import }>(
      sql`SELECT ${importCard} AS card FROM imports i WHERE id = ${id} AND user_id = ${VIEWER}`,
    )
  ).card;

const IN_STATE: Record<Import['state'], string> = {
  matching: 'is still being matched',
  ready: 'has not been applied',
  applying: 'is being applied',
  done: 'has been applied',
  undone: 'has been undone',
  failed: 'has failed',
};

/** Changes an import of the viewer's in one transaction, if it is in one of these states. */
export const changeImport = (
  db: Queries,
  { params, viewer, now }: { params: { id: string }; viewer: { id: string }; now: Date },
  states: Import['state'][],
  change: (run: Run) => Promise<void>,
): Promise<void> =>
  inTurn(db, viewer.id, async (tx) => {
    const { state, ...stored } = await tx.one<
      Pick<Import, 'id' | 'state' | 'service' | 'visibility'>
    >(sql`
      SELECT id, state, service, visibility FROM imports
      WHERE id = ${params.id} AND user_id = ${viewer.id} FOR NO KEY UPDATE`);
    if (!states.includes(state))
      throw new ApiError('conflict', { message: `This import ${IN_STATE[state]}` });
    await change({ ...stored, db: tx, userId: viewer.id, now });
  });
