import { Id } from '@taste-archive/contract';
import { z } from 'zod';
import { DAY, shift } from '../../clock';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { narrowTo, VIEWER } from '../../db/visibility';
import type { Job } from '../../jobs/job';
import { applyStep } from './apply';
import { preview } from './preview';
import type { Tally } from './records/plan';
import { inTurn, type Run } from './run';

const MAX_FAILURES = 5;
const PREVIEW_LIFETIME = 7 * DAY;

export const ImportPayload = z.object({ id: Id, userId: Id });

type Stored = Pick<Run, 'id' | 'service' | 'visibility'> & { added: Tally };

const selectStored = (where: Sql): Sql =>
  sql`SELECT id, service, visibility, added FROM imports WHERE user_id = ${VIEWER} AND ${where}`;

/** The queue tries a job again, until its import has failed too often in a row. */
const countingFailure =
  (db: Queries, id: Sql) =>
  async (error: unknown): Promise<never> => {
    await db.run(sql`
      UPDATE imports SET failures = failures + 1,
        state = CASE WHEN failures + 1 < ${MAX_FAILURES} THEN state ELSE 'failed' END
      WHERE id = ${id} AND state IN ('matching', 'applying')`);
    throw error;
  };

export const previewImportJob: Job = {
  async run({ bulkDb, clock }, payload) {
    const { id, userId } = ImportPayload.parse(payload);
    const db = narrowTo(bulkDb, userId);
    const stored = await db.first<Stored>(selectStored(sql`id = ${id} AND state = 'matching'`));
    if (stored)
      await preview({ ...stored, db, userId, now: clock.now() }).catch(
        countingFailure(db, sql`${id}`),
      );
  },
};

/** An import that has begun ends before the member's next one begins. */
const NEXT_TO_APPLY = selectStored(
  sql`state = 'applying' ORDER BY titles_done DESC, created_at LIMIT 1`,
);

export const applyImportJob: Job = {
  async run({ bulkDb, clock }, payload) {
    const { userId } = ImportPayload.parse(payload);
    const db = narrowTo(bulkDb, userId);
    const step = async (tx: Queries): Promise<boolean> => {
      const stored = await tx.first<Stored>(sql`${NEXT_TO_APPLY} FOR NO KEY UPDATE`);
      if (stored) await applyStep({ ...stored, db: tx, userId, now: clock.now() }, stored.added);
      return !!stored;
    };
    const failed = countingFailure(db, sql`(SELECT id FROM (${NEXT_TO_APPLY}) next)`);
    while (await inTurn(db, userId, step).catch(failed));
  },
};

/** Forgets the files that were previewed and never applied. */
export const expireImportsJob: Job = {
  schedule: '25 * * * *',
  async run({ bulkDb, clock }) {
    await bulkDb.run(sql`
      DELETE FROM imports WHERE added IS NULL AND created_at < ${shift(clock.now(), -PREVIEW_LIFETIME)}`);
  },
};
