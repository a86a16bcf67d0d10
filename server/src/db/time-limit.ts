import type { Clock } from '../clock';
import { READ_TIME_LIMIT } from './database';
import { createQueries, type Queries } from './queries';
import { sql } from './sql';

/** While the time left is this close to the connection's own limit, that serves, and costs nothing. */
const PRECISION = 100;

/** Gives all its statements one limit together. PostgreSQL itself cancels the one that runs past it. */
export function limitTime(readDb: Queries, clock: Clock, milliseconds = READ_TIME_LIMIT): Queries {
  const deadline = clock.now().getTime() + milliseconds;
  return createQueries((statement) => {
    const left = Math.max(deadline - clock.now().getTime(), 1);
    if (READ_TIME_LIMIT - left <= PRECISION) return readDb.execute(statement);
    return readDb.transaction(async (tx) => {
      await tx.run(sql`SELECT set_config('statement_timeout', ${left}, true)`);
      return tx.execute(statement);
    });
  });
}
