import { createHash } from 'node:crypto';
import type { MatchOutcome } from '@taste-archive/contract';
import { compact } from 'es-toolkit';
import type { Queries } from '../../../db/queries';
import { sql } from '../../../db/sql';
import { sameNameKey } from '../../../text/normalise';
import type { Title } from '../history';
import { BATCH_SIZE, type Run } from '../run';
import * as find from './candidates';
import { chooseCandidates, chooseWork, type Wanted } from './choose';
import { recall } from './recall';

type Numbered = Wanted & { number: number };

interface Match {
  outcome: MatchOutcome;
  workId?: string;
  candidates: string[];
}

async function readBatch({ db, id, service }: Run, start: number): Promise<Numbered[]> {
  const rows = await db.all<{ number: number; title: Title }>(sql`
    SELECT number, title FROM import_titles
    WHERE import_id = ${id} AND number >= ${start} AND number < ${start + BATCH_SIZE} ORDER BY number`);
  const mayBeSeries = service === 'letterboxd';
  return rows.map(({ number, title }) => Object.assign(title, { number, mayBeSeries }));
}

async function matchBatch(
  db: Queries,
  titles: Numbered[],
  recalled: Map<number, string>,
): Promise<(title: Wanted) => Match> {
  const knownIds = (title: Numbered): string[] =>
    compact([recalled.get(title.number), title.workId]);
  const kept = await find.keptIds(db, titles.flatMap(knownIds));
  const matched = new Map<Wanted, ReturnType<typeof chooseWork>>();
  for (const title of titles) {
    const id = kept.get(knownIds(title).find((known) => kept.has(known)));
    if (id) matched.set(title, { id });
  }

  const unknown = titles.filter((title) => !matched.get(title));
  const byExternalId = await find.lookUp(db, find.BY_EXTERNAL_ID, unknown);
  const byTitle = await find.lookUp(db, find.BY_TITLE, unknown);
  for (const title of unknown)
    matched.set(title, chooseWork(title, byExternalId(title), byTitle(title)));

  const unmatched = unknown.filter((title) => !matched.get(title));
  const byNearTitle = await find.lookUp(db, find.BY_NEAR_TITLE, unmatched);
  const byStart = await find.lookUp(db, find.BY_START_OF_TITLE, unmatched);
  const byCreator = await find.lookUp(db, find.BY_CREATOR, unmatched);

  return (title) => {
    const work = matched.get(title);
    if (work)
      return { outcome: 'matched', workId: work.id, candidates: work.arguable ? [work.id] : [] };
    const candidates = chooseCandidates(title, {
      byExternalId: byExternalId(title),
      byTitle: byTitle(title),
      byNearTitle: byNearTitle(title),
      byStart: byStart(title),
      byCreator: byCreator(title),
    });
    return { outcome: candidates.length ? 'unsure' : 'added', candidates };
  };
}

/** Equal for the titles that would be added as one work, such as two editions of a book. */
const standIn = ({ type, title, year, creators: [creator = ''] }: Title): string =>
  createHash('sha256')
    .update([type, sameNameKey(title), year, sameNameKey(creator)].join())
    .digest('hex')
    .slice(0, 32);

export async function matchTitles(run: Run): Promise<void> {
  const { db, id } = run;
  const recalled = await recall(run);
  for (let start = 0; ; start += BATCH_SIZE) {
    const batch = await readBatch(run, start);
    if (!batch.length) return;
    const matchOf = await matchBatch(db, batch, recalled);
    const matches = batch.map((title) => [
      title.number,
      { standIn: standIn(title), ...matchOf(title) },
    ]);
    await db.run(sql`
      WITH matched AS (
        UPDATE import_titles SET (outcome, work_id, candidates, stand_in) = (
          SELECT * FROM jsonb_to_record(${Object.fromEntries(matches)}::jsonb -> number::text)
            AS (outcome text, "workId" uuid, candidates uuid[], "standIn" uuid))
        WHERE import_id = ${id} AND number BETWEEN ${batch[0]?.number} AND ${batch.at(-1)?.number}
          AND outcome IS NULL
        RETURNING number)
      UPDATE imports SET titles_done = titles_done + (SELECT count(*) FROM matched) WHERE id = ${id}`);
  }
}
