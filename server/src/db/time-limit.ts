import type { Logger } from 'pino';
import { SECOND } from '../clock';
import { DatabaseFailure } from './failure';
import { createQueries, type Queries } from './queries';
import { sql } from './sql';

const TIME_LIMIT = 2 * SECOND;
const SLACK = SECOND / 10;

/** PostgreSQL times each statement alone, so after a slow one the next gets only what is left. */
function limited(tx: Queries): Queries {
  const deadline = performance.now() + TIME_LIMIT;
  let allowed = Infinity;
  return createQueries(async (statement) => {
    const left = Math.max(1, Math.ceil(deadline - performance.now()));
    if (allowed - left > SLACK) {
      await tx.run(sql`SELECT set_config('statement_timeout', ${String(left)}, true)`);
      allowed = left;
    }
    return tx.execute(statement);
  });
}

/**
 * Runs reads that have a fallback. Resolves to undefined if one fails, or if together they pass
 * two seconds, at which PostgreSQL cancels them.
 */
export async function tryInTime<Result>(
  db: Queries,
  log: Pick<Logger, 'warn'>,
  read: (db: Queries) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await db.transaction((tx) => read(limited(tx)));
  } catch (error) {
    if (!(error instanceof DatabaseFailure)) throw error;
    log.warn({ err: error }, 'A query gave way to its fallback');
    return undefined;
  }
}
