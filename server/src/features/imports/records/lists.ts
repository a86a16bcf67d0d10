import { randomUUID } from 'node:crypto';
import { LIMITS } from '@taste-archive/contract';
import { sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import { indexLists } from '../../search/indexing';
import type { SourceList } from '../history';
import { timeOf, visibilityOf, type Run } from '../run';
import { layOut, type WaitingList } from './list-parts';
import { afterMerges } from './subjects';

interface Item {
  workId: string;
  note: string | null;
  rows: number[];
}

async function createList(run: Run, list: SourceList, suffix: string): Promise<string> {
  const id = randomUUID();
  await run.db.run(sql`
    INSERT INTO lists (id, owner_id, title, criterion, visibility, import_id, created_at, updated_at)
    VALUES (${id}, ${VIEWER}, left(${list.title + suffix}, ${LIMITS.storedText}), ${list.criterion},
      ${visibilityOf(list, run)}, ${run.id}, ${timeOf(list.createdAt, run)},
      ${timeOf(list.updatedAt ?? list.createdAt, run)})`);
  return id;
}

/** Resolves to the ids of the lists that it made. */
async function placeList(run: Run, waiting: WaitingList): Promise<string[]> {
  const { db } = run;
  const { list } = await db.one<{ list: SourceList }>(sql`
    DELETE FROM import_lists WHERE import_id = ${run.id} AND number = ${waiting.number} RETURNING list`);
  const ofList = sql`import_id = ${run.id} AND list_number = ${waiting.number}`;
  // A work that is in a list twice keeps its first place and both notes.
  const items = await db.all<Item>(sql`
    SELECT ${afterMerges(sql`work_id`)} AS "workId", array_agg(source_row) AS rows,
      left(string_agg(note, ${'\n\n'} ORDER BY source_row), ${LIMITS.storedText}) AS note
    FROM item_receipts WHERE ${ofList} GROUP BY 1 ORDER BY min(source_row)`);

  const placements = layOut(waiting, items.length, run);
  const made: string[] = [];
  for (const { id: earlierId, part, position, count } of placements) {
    const suffix = part > 1 || placements.length > 1 ? ` (part ${part})` : '';
    const id = earlierId ?? (await createList(run, list, suffix));
    if (!earlierId) made.push(id);
    const placed = items.splice(0, count).map((item, at) => ({ position: position + at, ...item }));
    await db.run(sql`
      WITH placed AS (
        INSERT INTO list_items (list_id, work_id, position, note)
        SELECT ${id}, * FROM json_to_recordset(${JSON.stringify(placed)})
          AS ("workId" uuid, position smallint, note text)),
      receipted AS (
        UPDATE item_receipts SET list_id = ${id}, note = NULL
        WHERE ${ofList} AND source_row = ANY (${placed.flatMap(({ rows }) => rows)}))
      INSERT INTO list_receipts
      SELECT ${run.id}, id, ${list.keys}, ${part}, ${!!list.private}, updated_at
      FROM lists WHERE id = ${id}`);
  }
  return made;
}

/** Puts the waiting items into their lists. Resolves to the number of lists that it made. */
export async function placeLists(run: Run, lists: WaitingList[]): Promise<number> {
  const made: string[] = [];
  for (const list of lists) made.push(...(await placeList(run, list)));
  await indexLists(run.db, made);
  return made.length;
}
