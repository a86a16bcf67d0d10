import { groupBy } from 'es-toolkit';
import { empty, sql, type Sql } from '../../db/sql';
import { afterMerges, lastChange } from '../../features/imports/records/subjects';
import type { Run } from '../../features/imports/run';

interface Kind {
  table: Sql;
  owner: Sql;
  id: Sql;
  /** When `record` last changed. */
  stamp: Sql;
  receipts: Sql;
  /** The id of a receipt's record. */
  recordId: Sql;
  /** What a record takes from the `heir` that it passes to, beside the import. */
  inherited?: Sql;
  /** Takes what the import added out of records that stay. */
  strip(importId: string, ids: string[]): Sql;
}

const POSTS: Kind = {
  table: sql`posts`,
  owner: sql`author_id`,
  id: sql`id`,
  stamp: lastChange(sql`record`),
  receipts: sql`post_receipts`,
  recordId: sql`post_id`,
  strip: (importId, ids) => sql`
    UPDATE posts p SET (rating, body, spoiler, consumed_on) = (
      SELECT CASE WHEN 'rating' <> ALL (filled) THEN p.rating END,
        CASE WHEN 'bodyHash' <> ALL (filled) THEN p.body END, p.spoiler AND 'bodyHash' <> ALL (filled),
        CASE WHEN 'consumedOn' <> ALL (filled) THEN p.consumed_on END
      FROM post_receipts WHERE post_id = p.id AND import_id = ${importId})
    WHERE id = ANY (${ids}) AND import_id <> ${importId}`,
};

const ENTRIES: Kind = {
  table: sql`archive_entries`,
  owner: sql`user_id`,
  id: sql`target_id`,
  stamp: lastChange(sql`record`),
  receipts: sql`entry_receipts`,
  recordId: afterMerges(sql`target_id`),
  inherited: sql`, kind`,
  strip: (importId, ids) => sql`
    WITH added AS MATERIALIZED (
      SELECT jsonb_object_agg(${afterMerges(sql`target_id`)} || day::text, true) AS days
      FROM entry_receipts, unnest(seen_on) day WHERE import_id = ${importId})
    UPDATE archive_entries e SET seen_on = ARRAY(
      SELECT day FROM unnest(seen_on) day WHERE ((TABLE added) ? (e.target_id || day::text)) IS NOT TRUE)
    WHERE user_id = (SELECT user_id FROM imports WHERE id = ${importId}) AND target_id = ANY (${ids})`,
};

const LISTS: Kind = {
  table: sql`lists`,
  owner: sql`owner_id`,
  id: sql`id`,
  stamp: sql`updated_at`,
  receipts: sql`list_receipts`,
  recordId: sql`list_id`,
  strip: (importId, ids) => sql`
    WITH items AS MATERIALIZED (
      SELECT list_id, work_id, position, (list_id, work_id) IN (
        SELECT list_id, ${afterMerges(sql`work_id`)} FROM item_receipts
        WHERE import_id = ${importId} AND list_id = ANY (${ids})) AS added
      FROM list_items WHERE list_id = ANY (${ids})),
    removed AS (
      DELETE FROM list_items WHERE (list_id, work_id) IN (SELECT list_id, work_id FROM items WHERE added))
    UPDATE list_items i SET position = rest.position
    FROM (
      SELECT list_id, work_id, rank() OVER (PARTITION BY list_id ORDER BY position) - 1 AS position
      FROM items WHERE NOT added) rest
    WHERE (i.list_id, i.work_id) = (rest.list_id, rest.work_id)`,
};

interface Stamped {
  id: string;
  importId: string | null;
  stamp: string;
}

/**
 * A record that the member has since edited stays, with its receipt. Any other that this import
 * made is deleted, unless a later import added to it: then it passes to that one, and is no more
 * public than that one is.
 */
async function undoKind({ db, id: importId, userId }: Run, kind: Kind): Promise<void> {
  const { table, receipts, recordId, inherited = empty } = kind;
  const among = (ids: string[]): Sql =>
    sql`${kind.owner} = ${userId} AND ${kind.id} = ANY (${ids})`;

  const all = await db.all<Stamped>(sql`
    SELECT ${recordId} AS id, import_id AS "importId", stamp::text ${inherited},
      private OR (SELECT visibility = 'private' FROM imports WHERE id = import_id) AS private
    FROM ${receipts} WHERE import_id = ANY (ARRAY(SELECT id FROM imports WHERE user_id = ${userId}))`);
  const receiptsOf = groupBy(all, ({ id }) => id);
  const isOurs = (row: Stamped): boolean => row.importId === importId;
  const records = await db.all<Stamped>(sql`
    SELECT ${kind.id} AS id, import_id AS "importId", ${kind.stamp}::text AS stamp
    FROM ${table} record WHERE ${among(all.filter(isOurs).map(({ id }) => id))} FOR NO KEY UPDATE`);

  const [edited, deleted, stripped]: [string[], string[], string[]] = [[], [], []];
  const heirs: Record<string, Stamped> = {};
  for (const record of records) {
    const { id } = record;
    const heir = receiptsOf[id]?.find((receipt) => !isOurs(receipt));
    if (receiptsOf[id]?.every((r) => !isOurs(r) || r.stamp !== record.stamp)) edited.push(id);
    else if (isOurs(record) && !heir) deleted.push(id);
    else {
      stripped.push(id);
      if (isOurs(record) && heir) heirs[id] = heir;
    }
  }

  await db.run(kind.strip(importId, stripped));
  await db.run(sql`
    UPDATE ${table} record SET (import_id, visibility ${inherited}) = (
      SELECT "importId", CASE WHEN private THEN 'private' ELSE record.visibility END ${inherited}
      FROM jsonb_to_record(${heirs}::jsonb -> ${kind.id}::text)
        AS heir ("importId" uuid, private boolean, kind text))
    WHERE ${among(Object.keys(heirs))}`);
  await db.run(
    sql`DELETE FROM ${receipts} WHERE import_id = ${importId} AND ${recordId} <> ALL (${edited})`,
  );
  await db.run(sql`DELETE FROM ${table} WHERE ${among(deleted)}`);
}

export async function undoRecords(run: Run): Promise<void> {
  const { db, id } = run;
  await db.run(sql`UPDATE imports SET state = 'undone', artists = NULL WHERE id = ${id}`);
  await db.run(sql`DELETE FROM import_titles WHERE import_id = ${id} AND facts IS NOT NULL`);
  await db.run(sql`DELETE FROM import_lists WHERE import_id = ${id}`);
  await undoKind(run, LISTS);
  await db.run(sql`
    DELETE FROM item_receipts WHERE import_id = ${id}
      AND (list_id IN (SELECT list_id FROM list_receipts WHERE import_id = ${id})) IS NOT TRUE`);
  await undoKind(run, ENTRIES);
  // Last, since public ratings lock their tallies until the transaction ends.
  await undoKind(run, POSTS);
}
