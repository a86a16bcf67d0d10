import { sql } from '../../db/sql';
import { findArtists } from './records/artists';
import { readWaitingLists, type WaitingList } from './records/list-parts';
import { placeLists } from './records/lists';
import {
  addTally,
  makePlan,
  readWaitingTitles,
  savePlan,
  subjectsOf,
  tallyOf,
  type Tally,
} from './records/plan';
import type { Subject } from './records/subjects';
import { settleWorks } from './records/works';
import { reusePlans, type Run } from './run';

const LISTS_PER_STEP = 50;

const nextLists = async (run: Run): Promise<WaitingList[]> =>
  [...(await readWaitingLists(run)).values()].slice(0, LISTS_PER_STEP);

async function addRecords(run: Run, subjects: Subject[]): Promise<Partial<Tally>> {
  const plan = await makePlan(run, subjects, await readWaitingLists(run));
  await savePlan(run, plan);
  return tallyOf(plan);
}

async function applyNext(run: Run): Promise<Partial<Tally>> {
  const { db, id } = run;
  const titles = await readWaitingTitles(run);
  if (titles.length) {
    await db.run(
      sql`UPDATE imports SET titles_done = titles_done + ${titles.length} WHERE id = ${id}`,
    );
    return addRecords(run, subjectsOf(await settleWorks(run, titles)));
  }

  const lists = await nextLists(run);
  if (lists.length) {
    // Locks the lists that will get items, and only then asks how long and how public they are.
    const partIds = lists.flatMap(({ parts }) => parts.map((part) => part.id));
    await db.run(sql`UPDATE lists SET updated_at = updated_at WHERE id = ANY (${partIds})`);
    return { lists: await placeLists(run, await nextLists(run)) };
  }

  const artists = await findArtists(run);
  await artists.addMissing();
  await db.run(sql`UPDATE imports SET state = 'done', artists = NULL WHERE id = ${id}`);
  return addRecords(run, artists.subjects);
}

/**
 * Applies the next batch of whatever still waits, in the caller's transaction. A batch stops
 * waiting in the transaction that adds its records, so after a crash nothing is lost or doubled.
 */
export async function applyStep(run: Run, added: Tally): Promise<void> {
  await reusePlans(run.db);
  const tally = addTally(added, await applyNext(run));
  await run.db.run(sql`UPDATE imports SET added = ${tally}, failures = 0 WHERE id = ${run.id}`);
}
