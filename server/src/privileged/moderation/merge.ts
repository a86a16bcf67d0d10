import {
  ApiError,
  invalidField,
  type mergeEndpoints,
  type MergePair,
} from '@taste-archive/contract';
import { workById } from '../../cards/work';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { narrowToModerator } from '../../db/visibility';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { waitForOtherLoads } from '../catalog/load';
import { logAction, workInWords } from './log';
import { MOVES } from './merge-moves';

interface Side {
  id: string;
  type: string;
  merged: boolean;
  imported: boolean;
  words: string;
}

/** Reads both works, or refuses a pair that cannot be merged. */
async function readPair(
  db: Queries,
  { duplicateId, keptId }: MergePair,
): Promise<{ duplicate: Side; kept: Side }> {
  const works = await db.all<Side>(sql`
    SELECT id, type, merged_into IS NOT NULL AS merged, imported, ${workInWords} AS words
    FROM works WHERE id IN (${duplicateId}, ${keptId})`);
  const duplicate = works.find(({ id }) => id === duplicateId);
  const kept = works.find(({ id }) => id === keptId);
  if (!duplicate || !kept) throw new ApiError('not_found');
  if (duplicate === kept) throw invalidField('keptId', 'A work cannot be merged into itself');
  if (duplicate.merged || kept.merged) {
    throw invalidField(kept.merged ? 'keptId' : 'duplicateId', 'This work has been merged already');
  }
  if (duplicate.type !== kept.type) {
    throw invalidField('keptId', 'Only works of the same type can be merged');
  }
  return { duplicate, kept };
}

/** Waits for the writes to either work's records that are under way, and holds back new ones. */
async function holdRecords(tx: Queries, { duplicateId, keptId }: MergePair): Promise<void> {
  const holdLists = sql`
    SELECT FROM lists WHERE id IN (SELECT list_id FROM list_items WHERE work_id = ${duplicateId})
    ORDER BY id FOR NO KEY UPDATE`;
  // Waiting for a load later, with the locks below held, would hold members up too.
  await waitForOtherLoads(tx);
  // Members lock a list before a work, so the same order here avoids a deadlock.
  await tx.run(holdLists);
  // FOR UPDATE is the one lock that the follow_merge trigger waits for.
  await tx.run(
    sql`SELECT FROM works WHERE id IN (${duplicateId}, ${keptId}) ORDER BY id FOR UPDATE`,
  );
  // The duplicate may have joined another list in between.
  await tx.run(holdLists);
}

export const mergeHandlers = ({ readDb, bulkDb }: Services): Handlers<typeof mergeEndpoints> => ({
  async 'GET /moderation/merges/preview'({ query: pair, viewer }) {
    await readPair(readDb, pair);
    const ofDuplicate = sql`work_id = ${pair.duplicateId}`;
    return narrowToModerator(readDb, viewer.id).one(sql`
      SELECT ${workById(sql`${pair.duplicateId}`)} AS duplicate, ${workById(sql`${pair.keptId}`)} AS kept,
        json_build_object(
          'posts', (SELECT count(*) FROM posts WHERE ${ofDuplicate}),
          'listItems', (SELECT count(*) FROM list_items WHERE ${ofDuplicate}),
          'archiveEntries', (
            SELECT count(*) FROM archive_entries WHERE ${ofDuplicate} AND visibility = 'public')
        ) AS moves`);
  },

  'POST /moderation/merges': (call) =>
    bulkDb.transaction(async (tx) => {
      const pair = call.body;
      await holdRecords(tx, pair);
      const { duplicate, kept } = await readPair(tx, pair);
      for (const move of Object.values(MOVES)) {
        for (const statement of move(pair)) await tx.run(statement);
      }
      if (kept.imported && !duplicate.imported) {
        await tx.run(sql`UPDATE works SET imported = false WHERE id = ${kept.id}`);
      }
      await tx.run(sql`
        UPDATE reports SET state = 'dismissed'
        WHERE target_id = ${duplicate.id} AND target_type = 'work' AND state = 'open'`);
      await logAction(tx, call, {
        action: 'merge',
        targetType: 'work',
        targetId: duplicate.id,
        change: `${duplicate.words} → ${kept.words}`,
      });
    }),
});
