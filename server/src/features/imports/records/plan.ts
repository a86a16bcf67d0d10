import type { Import } from '@taste-archive/contract';
import { mapValues } from 'es-toolkit';
import { sql, type Sql } from '../../../db/sql';
import type { Facts, Title } from '../history';
import { BATCH_BYTES, BATCH_SIZE, type Run } from '../run';
import { planEntries, saveEntries, type PlannedEntry } from './entries';
import { planItems, saveItems, type PlannedItem } from './items';
import type { WaitingList } from './list-parts';
import { planPosts, savePosts, type PlannedPost } from './posts';
import type { Subject } from './subjects';

// The preview and the import itself make the same plans. Only the import saves them.

export interface Plan {
  posts: PlannedPost[];
  entries: PlannedEntry[];
  items: PlannedItem[];
}

export type Tally = NonNullable<Import['summary']>['records'] & { usedRows: number };

export const NOTHING: Tally = { posts: 0, archiveEntries: 0, lists: 0, usedRows: 0 };

export const addTally = (tally: Tally, other: Partial<Tally>, times = 1): Tally =>
  mapValues(tally, (count, key) => count + times * (other[key] ?? 0));

export const tallyOf = ({ posts, entries, items }: Plan): Partial<Tally> => ({
  posts: posts.filter(({ filled }) => !filled.length).length,
  archiveEntries: entries.filter(({ isNew }) => isNew).length,
  usedRows: new Set([
    ...[...posts, ...entries].flatMap(({ rows }) => rows),
    ...items.map(({ row }) => row),
  ]).size,
});

export interface WaitingTitle {
  title: Title;
  facts: Facts;
  candidates: string[];
  /** Its work, or the stand-in for one that is yet to be added. */
  subject: string;
}

const BEFORE_ALL = '00000000-0000-0000-0000-000000000000';

const selectWaiting = ({ id }: Run, where: Sql): Sql => sql`
  SELECT number, title, facts, candidates, subject FROM import_titles
  WHERE import_id = ${id} AND facts IS NOT NULL AND ${where} ORDER BY subject, number`;

export const readTitlesOf = (run: Run, subjects: string[]): Promise<WaitingTitle[]> =>
  run.db.all(selectWaiting(run, sql`subject = ANY (${subjects})`));

/** The next batch. It never parts two titles of one subject. */
export function readWaitingTitles(run: Run, after = BEFORE_ALL): Promise<WaitingTitle[]> {
  const last = sql`
    SELECT subject FROM (
      SELECT subject, sum(bytes) OVER (ORDER BY subject, number) - bytes AS bytes_before
      FROM (${selectWaiting(run, sql`subject > ${after}`)} LIMIT ${BATCH_SIZE}) next,
        octet_length(facts::text) bytes) measured
    WHERE bytes_before < ${BATCH_BYTES} ORDER BY subject DESC LIMIT 1`;
  return run.db.all(selectWaiting(run, sql`subject > ${after} AND subject <= (${last})`));
}

export function subjectsOf(titles: WaitingTitle[]): Subject[] {
  const subjects = new Map<string, Subject>();
  for (const { subject: id, facts } of titles) {
    const known = subjects.get(id);
    subjects.set(id, {
      id,
      verdicts: known?.verdicts.concat(facts.verdicts) ?? facts.verdicts,
      marks: known?.marks.concat(facts.marks) ?? facts.marks,
      items: known?.items.concat(facts.items) ?? facts.items,
    });
  }
  return [...subjects.values()];
}

export const makePlan = async (
  run: Run,
  subjects: Subject[],
  lists: Map<number, WaitingList>,
): Promise<Plan> => ({
  posts: await planPosts(run, subjects),
  entries: await planEntries(run, subjects),
  items: await planItems(run, subjects, lists),
});

export async function savePlan(run: Run, { posts, entries, items }: Plan): Promise<void> {
  await saveItems(run, items);
  await saveEntries(run, entries);
  // Last, since public ratings lock their tallies until the transaction ends.
  await savePosts(run, posts);
}
