import { DatabaseFailure } from './failure';
import { createQueries, type Execute, type Queries } from './queries';
import { sql } from './sql';

const DEADLOCK = '40P01';
const DEADLOCK_RETRIES = 3;

/** `execute` must stay on one connection. */
export const transactionOn =
  (execute: Execute): Queries['transaction'] =>
  async (work) => {
    for (let retries = DEADLOCK_RETRIES; ; retries--) {
      await execute(sql`BEGIN`);
      try {
        const result = await work(createQueries(execute));
        await execute(sql`COMMIT`);
        return result;
      } catch (error) {
        await execute(sql`ROLLBACK`);
        if (!(error instanceof DatabaseFailure && error.code === DEADLOCK && retries)) throw error;
      }
    }
  };
