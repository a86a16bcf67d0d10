import type { Queries } from '../db/queries';
import { sql } from '../db/sql';

/** The job runs once the transaction commits, and never if it does not. */
export async function enqueue(tx: Queries, name: string, payload: object): Promise<void> {
  await tx.run(sql`SELECT FROM graphile_worker.add_job(${name}, ${JSON.stringify(payload)})`);
}
