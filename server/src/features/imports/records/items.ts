import { sql } from '../../../db/sql';
import type { Facts } from '../history';
import type { Run } from '../run';
import { wasDeleted, type WaitingList } from './list-parts';
import { readBySubject, type Subject } from './subjects';

export type PlannedItem = Facts['items'][number] & { workId: string };

/** The items that are neither in their list already, nor were taken out of it. */
export async function planItems(
  run: Run,
  all: Subject[],
  lists: Map<number, WaitingList>,
): Promise<PlannedItem[]> {
  const subjects = all.filter(({ items }) => items.length);
  const partIds = [...lists.values()].flatMap(({ parts }) => parts.map(({ id }) => id));
  const listed = await readBySubject<{ listId: string }>(run.db, subjects, (workIds) => {
    const inParts = sql`list_id = ANY (${partIds}) AND work_id = ANY (${workIds})`;
    return sql`
      SELECT work_id AS "subjectId", list_id AS "listId" FROM list_items WHERE ${inParts}
      UNION ALL SELECT work_id, list_id FROM item_receipts WHERE ${inParts}`;
  });
  return subjects.flatMap(({ id: workId, items }) => {
    const holders = new Set(listed[workId]?.map(({ listId }) => listId));
    return items.flatMap((item) => {
      const list = lists.get(item.list);
      const isNew = list && !wasDeleted(list) && !list.parts.some(({ id }) => holders.has(id));
      return isNew ? { workId, ...item } : [];
    });
  });
}

/** They wait for placeLists, since a list's order spans every batch. */
export async function saveItems({ db, id }: Run, items: PlannedItem[]): Promise<void> {
  if (!items.length) return;
  await db.run(sql`
    INSERT INTO item_receipts (import_id, list_number, source_row, work_id, note)
    SELECT ${id}, * FROM json_to_recordset(${JSON.stringify(items)})
      AS (list integer, "row" integer, "workId" uuid, note text)`);
}
