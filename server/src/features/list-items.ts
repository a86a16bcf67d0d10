import { ApiError, LIMITS, type ListItem, type listItemEndpoints } from '@taste-archive/contract';
import { keptWorkId, workById } from '../cards/work';
import { readPage } from '../db/paging';
import type { Queries } from '../db/queries';
import { assign, sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { refuseLongEdit } from './input-rules';
import { findListId } from './lookups';

const itemCard = sql`json_build_object('work', ${workById(sql`i.work_id`)}, 'note', i.note)`;

const isItem = (listId: string, workId: string): Sql =>
  sql`i.list_id = ${listId} AND i.work_id = ${keptWorkId(workId)}`;

/** Marking the list as changed also locks it, so changes to its positions take turns. */
const changeOwnList = <Result>(
  { params, db, now }: { params: { id: string }; db: Queries; now: Date },
  change: (tx: Queries) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    await tx.one(sql`
      UPDATE lists SET updated_at = ${now} WHERE id = ${params.id} AND owner_id = ${VIEWER} RETURNING id`);
    return change(tx);
  });

async function move(tx: Queries, listId: string, from: number, wanted: number): Promise<void> {
  await tx.run(sql`
    WITH move AS (
      SELECT ${from}::integer AS source, least(${wanted}::integer, max(position)) AS target
      FROM list_items WHERE list_id = ${listId})
    UPDATE list_items
    SET position = CASE position WHEN source THEN target ELSE position + sign(source - target) END
    FROM move WHERE list_id = ${listId} AND position BETWEEN SYMMETRIC source AND target`);
}

export const listItemHandlers: Handlers<typeof listItemEndpoints> = {
  'GET /lists/:id/items': async ({ params, query, db }) =>
    readPage(db, {
      item: itemCard,
      from: sql`list_items i`,
      where: sql`i.list_id = ${await findListId(db, params.id)}`,
      order: { direction: 'ASC', keys: [['i.position', 'integer']] },
      cursor: query.cursor,
      size: query.limit,
    }),

  'POST /lists/:id/items': (call) =>
    changeOwnList(call, async (tx) => {
      const { params, body } = call;
      // Asked first, so that a duplicate in a full list is called a duplicate.
      if (await tx.first(sql`SELECT FROM list_items i WHERE ${isItem(params.id, body.workId)}`)) {
        throw new ApiError('already_in_list');
      }
      const { item } = await tx.one<{ item: ListItem }>(sql`
        INSERT INTO list_items AS i (list_id, work_id, note, position)
        SELECT ${params.id}, ${body.workId}, ${body.note}, count(*)
        FROM list_items WHERE list_id = ${params.id}
        RETURNING ${itemCard} AS item`);
      return item;
    }),

  'PATCH /lists/:id/items/:workId': (call) =>
    changeOwnList(call, async (tx) => {
      const { params, body: edit } = call;
      const thisItem = isItem(params.id, params.workId);
      const stored = await tx.one<{ position: number; note: string | null }>(
        sql`SELECT position, note FROM list_items i WHERE ${thisItem}`,
      );
      refuseLongEdit('note', LIMITS.listNote, edit, stored);
      if (edit.position !== undefined) await move(tx, params.id, stored.position, edit.position);
      const { item } = await tx.one<{ item: ListItem }>(sql`
        UPDATE list_items i SET ${assign('note', edit.note)} WHERE ${thisItem}
        RETURNING ${itemCard} AS item`);
      return item;
    }),

  'DELETE /lists/:id/items/:workId': (call) =>
    changeOwnList(call, async (tx) => {
      const { id, workId } = call.params;
      await tx.run(sql`
        WITH removed AS (DELETE FROM list_items i WHERE ${isItem(id, workId)} RETURNING position)
        UPDATE list_items SET position = position - 1
        WHERE list_id = ${id} AND position > (TABLE removed)`);
    }),
};
