import { invalidField } from '@taste-archive/contract';
import { sumBy, uniqBy } from 'es-toolkit';
import { sql } from '../../db/sql';
import { matchTitles } from './match/match-titles';
import { findArtists } from './records/artists';
import { layOut, readWaitingLists } from './records/list-parts';
import {
  addTally,
  makePlan,
  NOTHING,
  readTitlesOf,
  readWaitingTitles,
  subjectsOf,
  tallyOf,
  type Tally,
} from './records/plan';
import type { Run } from './run';

async function tallyPlans(run: Run): Promise<Tally> {
  const lists = await readWaitingLists(run);
  const { subjects: artists } = await findArtists(run);
  let tally = addTally(NOTHING, tallyOf(await makePlan(run, artists, lists)));
  const itemCounts: number[] = [];

  let titles = await readWaitingTitles(run);
  while (titles.length) {
    const plan = await makePlan(run, subjectsOf(titles), lists);
    tally = addTally(tally, tallyOf(plan));
    for (const { list } of uniqBy(plan.items, (item) => `${item.list} ${item.workId}`))
      itemCounts[list] = (itemCounts[list] ?? 0) + 1;
    titles = await readWaitingTitles(run, titles.at(-1)?.subject);
  }

  const newLists = sumBy(
    [...lists.values()],
    (list) => layOut(list, itemCounts[list.number] ?? 0, run).filter(({ id }) => !id).length,
  );
  return addTally(tally, { lists: newLists });
}

/** Matches the titles and counts what they would add. It changes none of the member's records. */
export async function preview(run: Run): Promise<void> {
  await matchTitles(run);
  await run.db.run(sql`
    UPDATE imports SET state = 'ready', failures = 0, planned = ${await tallyPlans(run)}, outcomes = (
      SELECT jsonb_build_object(
        'matched', count(*) FILTER (WHERE outcome = 'matched'),
        'added', count(*) FILTER (WHERE outcome = 'added'),
        'unsure', count(*) FILTER (WHERE outcome = 'unsure'))
      FROM import_titles WHERE import_id = ${run.id})
    WHERE id = ${run.id} AND state = 'matching'`);
}

/** The member may already have records of the picked work, so the preview is corrected too. */
export async function pick(run: Run, titleId: string, workId: string | null): Promise<void> {
  const { db } = run;
  const thisTitle = sql`import_id = ${run.id} AND id = ${titleId}`;
  const title = await db.one<{ candidates: string[]; subjects: string[]; planned: Tally }>(sql`
    SELECT candidates, ARRAY[subject, coalesce(${workId}, stand_in)] AS subjects,
      (SELECT planned FROM imports WHERE id = import_id)
    FROM import_titles WHERE ${thisTitle} AND candidates <> '{}'`);
  if (workId && !title.candidates.includes(workId))
    throw invalidField('workId', 'Pick one of the works offered');

  const lists = await readWaitingLists(run);
  const tallyAffected = async (): Promise<Partial<Tally>> =>
    tallyOf(await makePlan(run, subjectsOf(await readTitlesOf(run, title.subjects)), lists));
  const others = addTally(title.planned, await tallyAffected(), -1);
  await db.run(sql`UPDATE import_titles SET work_id = ${workId} WHERE ${thisTitle}`);
  await db.run(
    sql`UPDATE imports SET planned = ${addTally(others, await tallyAffected())} WHERE id = ${run.id}`,
  );
}
