import { uniqBy, zip } from 'es-toolkit';
import { sql } from '../../../db/sql';
import { findOrAddWorks } from '../../catalog/member-works';
import { keptIds } from '../match/candidates';
import { fromOtherImport, type Run } from '../run';
import type { WaitingTitle } from './plan';

/** Resolves to a work for each subject. It is never a candidate that the member did not pick. */
async function addWorks({ db, userId }: Run, all: WaitingTitle[]): Promise<[string, string][]> {
  const titles = uniqBy(all, ({ subject }) => subject);
  const wanted = titles.map(({ title, candidates }) => ({
    ...title,
    creator: title.creators[0],
    otherThan: candidates,
  }));
  const ids = await findOrAddWorks(db, wanted, { createdBy: userId, imported: true });
  return zip(
    titles.map(({ subject }) => subject),
    ids,
  );
}

/** Another import may have settled the same unsure titles since this one's preview. */
async function settledSince({ db, id }: Run, titles: WaitingTitle[]): Promise<[string, string][]> {
  const unsure = titles.filter(({ candidates }) => candidates.length).map(({ subject }) => subject);
  if (!unsure.length) return [];
  const rows = await db.all<{ pair: [string, string] }>(sql`
    SELECT ARRAY[stand_in, coalesce(merged_into, work_id)] AS pair
    FROM import_titles JOIN works w ON w.id = work_id
    WHERE ${fromOtherImport(id)} AND facts IS NULL AND candidates <> '{}' AND stand_in = ANY (${unsure})`);
  return rows.map(({ pair }) => pair);
}

/** Gives each title of a batch a real work as its subject, adding those that are missing. */
export async function settleWorks(run: Run, titles: WaitingTitle[]): Promise<WaitingTitle[]> {
  const { db } = run;
  const kept = await keptIds(
    db,
    titles.map(({ subject }) => subject),
  );
  for (const settle of [settledSince, addWorks]) {
    const missing = titles.filter(({ subject }) => !kept.has(subject));
    for (const [subject, id] of await settle(run, missing)) kept.set(subject, id);
  }

  await db.run(sql`
    UPDATE import_titles
    SET facts = NULL, work_id = (${Object.fromEntries(kept)}::jsonb ->> subject::text)::uuid
    WHERE import_id = ${run.id} AND facts IS NOT NULL
      AND subject BETWEEN ${titles[0]?.subject} AND ${titles.at(-1)?.subject}`);
  return titles.map((title) => ({ ...title, subject: kept.get(title.subject) ?? title.subject }));
}
