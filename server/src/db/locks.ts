import type { Queries } from './queries';
import { sql } from './sql';

/** Makes the transactions that give the same name take turns, where no row exists to lock. */
export async function takeTurn(tx: Queries, name: string): Promise<void> {
  await tx.run(sql`SELECT pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
