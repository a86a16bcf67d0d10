import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import type { History } from './history';

const BATCH_LENGTH = 50_000;

function* numberedJsonBatches(rows: Iterable<object>): Generator<string> {
  let [batch, number] = ['', 0];
  for (const row of rows) {
    batch += `,${JSON.stringify({ number: number++, ...row })}`;
    if (batch.length < BATCH_LENGTH) continue;
    yield `[${batch.slice(1)}]`;
    batch = '';
  }
  if (batch) yield `[${batch.slice(1)}]`;
}

/** Stores what a file says as a new import, and resolves to its id. */
export async function stage(
  tx: Queries,
  { service, rowCount, titles, lists, artists, skipped }: History,
  fileName: string,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(sql`
    INSERT INTO imports (
      user_id, service, file_name, row_count, skipped_count, artists, created_at)
    VALUES (${VIEWER}, ${service}, ${fileName}, ${rowCount}, ${skipped.length},
      ${JSON.stringify(artists)}, ${now})
    RETURNING id`);
  for (const batch of numberedJsonBatches(titles())) {
    await tx.run(sql`
      INSERT INTO import_titles (import_id, number, title, facts)
      SELECT ${id}, * FROM json_to_recordset(${batch}) AS (number integer, title json, facts json)`);
  }
  for (const batch of numberedJsonBatches(lists.map((list) => ({ keys: list.keys, list })))) {
    await tx.run(sql`
      INSERT INTO import_lists
      SELECT ${id}, * FROM json_to_recordset(${batch}) AS (number integer, keys text[], list json)`);
  }
  for (const batch of numberedJsonBatches(skipped.map((skip) => ({ skip })))) {
    await tx.run(sql`
      INSERT INTO import_skips
      SELECT ${id}, * FROM json_to_recordset(${batch}) AS (number integer, skip json)`);
  }
  await tx.run(sql`
    UPDATE imports SET title_count = (SELECT count(*) FROM import_titles WHERE import_id = ${id})
    WHERE id = ${id}`);
  return id;
}
