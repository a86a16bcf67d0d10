import { LIMITS, type MergePair } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';

type Move = (pair: MergePair) => Sql[];

/** In a list with both works, the earlier item stays and takes both notes, and the gap closes. */
const moveListItems: Move = ({ duplicateId, keptId }) => [
  sql`
    WITH doubled AS (
      SELECT list_id, min(position) AS earlier, max(position) AS later,
        CASE WHEN count(DISTINCT note) < 2 THEN min(note)
          ELSE left(string_agg(note, ${'\n\n'} ORDER BY position), ${LIMITS.storedText}) END AS note
      FROM list_items WHERE work_id IN (${duplicateId}, ${keptId})
      GROUP BY list_id HAVING count(*) = 2),
    noted AS (
      UPDATE list_items i SET note = d.note
      FROM doubled d WHERE i.list_id = d.list_id AND position = earlier),
    removed AS (DELETE FROM list_items i USING doubled d WHERE i.list_id = d.list_id AND position = later)
    UPDATE list_items i SET position = position - 1
    FROM doubled d WHERE i.list_id = d.list_id AND position > later`,
  sql`UPDATE list_items SET work_id = ${keptId} WHERE work_id = ${duplicateId}`,
];

const strength = (entry: Sql): Sql => sql`(
  ${entry}.visibility = 'public', array_position(ARRAY['later', 'seen', 'liked'], ${entry}.kind),
  ${entry}.created_at, ${entry}.work_id)`;

/**
 * In an archive with both works, the stronger entry stays and takes all dates. Unless one import
 * made both, it then belongs to none, so that no Undo takes the other's share along.
 */
const moveArchiveEntries: Move = ({ duplicateId, keptId }) => {
  const both = sql`(${duplicateId}, ${keptId})`;
  return [
    sql`
      WITH weaker AS (
        DELETE FROM archive_entries e USING archive_entries other
        WHERE e.work_id IN ${both} AND other.work_id IN ${both} AND other.user_id = e.user_id
          AND ${strength(sql`other`)} > ${strength(sql`e`)}
        RETURNING e.*, other.work_id AS stronger_id)
      UPDATE archive_entries e SET
        seen_on = ARRAY(SELECT DISTINCT unnest(e.seen_on || weaker.seen_on) ORDER BY 1),
        import_id = CASE WHEN e.import_id = weaker.import_id THEN e.import_id END,
        edited_at = greatest(e.edited_at, weaker.edited_at)
      FROM weaker WHERE e.user_id = weaker.user_id AND e.target_id = stronger_id`,
    sql`UPDATE archive_entries SET work_id = ${keptId} WHERE work_id = ${duplicateId}`,
  ];
};

const stay: Move = () => [];

/** What a merge does with the rows behind every column that refers to a work, in this order. */
export const MOVES: Record<`${string}.${string}`, Move> = {
  'list_items.work_id': moveListItems,
  'archive_entries.work_id': moveArchiveEntries,
  'posts.work_id': ({ duplicateId, keptId }) => [
    sql`UPDATE posts SET work_id = ${keptId} WHERE work_id = ${duplicateId}`,
  ],
  'dismissals.work_id': ({ duplicateId, keptId }) => [
    sql`
      WITH moved AS (DELETE FROM dismissals WHERE work_id = ${duplicateId} RETURNING user_id)
      INSERT INTO dismissals SELECT user_id, ${keptId} FROM moved ON CONFLICT DO NOTHING`,
  ],
  // The triggers on posts have moved the counts, and left zeros.
  'rating_tallies.work_id': ({ duplicateId }) => [
    sql`DELETE FROM rating_tallies WHERE work_id = ${duplicateId}`,
  ],
  'work_external_ids.work_id': ({ duplicateId, keptId }) => [
    sql`
      WITH moved AS (DELETE FROM work_external_ids WHERE work_id = ${duplicateId} RETURNING *)
      INSERT INTO work_external_ids (scheme, value, work_id)
      SELECT scheme, value, ${keptId} FROM moved ON CONFLICT DO NOTHING`,
  ],
  // Through these a catalog line or a member still finds the duplicate, and so is led to the kept
  // work without overwriting it.
  'credits.work_id': stay,
  'work_keys.work_id': stay,
  'work_line_ids.work_id': stay,
  // A trigger on works keeps this copy in step.
  'spare_works.id': stay,
  'works.merged_into': ({ duplicateId, keptId }) => [
    sql`UPDATE works SET merged_into = ${keptId} WHERE ${duplicateId} IN (id, merged_into)`,
  ],
};
