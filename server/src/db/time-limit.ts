import type { Clock } from '../clock';
import { createQueries, type Queries } from './queries';
import { sql } from './sql';

/** PostgreSQL's limit is for one statement. It is lowered as time passes, in steps of this size. */
const PRECISION = 100;

/** Runs `work` in a transaction. PostgreSQL itself cancels the statement that runs past the limit. */
export function withTimeLimit<Result>(
  db: Queries,
  clock: Clock,
  milliseconds: number,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  return db.transaction((tx) => {
    const deadline = clock.now().getTime() + milliseconds;
    let allowed = Infinity;
    return work(
      createQueries(async (statement) => {
        const left = Math.max(deadline - clock.now().getTime(), 1);
        if (allowed - left > PRECISION) {
          allowed = left;
          await tx.run(sql`SELECT set_config('statement_timeout', ${left}, true)`);
        }
        return tx.execute(statement);
      }),
    );
  });
}
