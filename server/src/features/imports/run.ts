import type { ImportService, Visibility } from '@taste-archive/contract';
import { takeTurn } from '../../db/locks';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';

/** An import while it is previewed or applied. Its `db` is narrowed to the member. */
export interface Run {
  db: Queries;
  id: string;
  userId: string;
  service: ImportService;
  visibility: Visibility;
  now: Date;
}

/** So many titles share a transaction, which keeps its locks brief. */
export const BATCH_SIZE = 500;

export const OWN_IMPORTS = sql`ARRAY(SELECT id FROM imports WHERE user_id = ${VIEWER})`;

/** A member's imports change their records one transaction at a time. */
export const inTurn = <Result>(
  db: Queries,
  userId: string,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async (tx) => {
    await takeTurn(tx, `imports of ${userId}`);
    return work(tx);
  });

export const visibilityOf = (record: { private?: boolean }, run: Run): Visibility =>
  record.private ? 'private' : run.visibility;

/** A record without a time, or with one in the future, is from now. */
export const timeOf = (time: string | null | undefined, { now }: Run): Date =>
  time && new Date(time) < now ? new Date(time) : now;
