import { Logger, runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

/** Servers that start together take turns, so each migration runs once. */
export async function migrate({ pool }: Database): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('migrate'))`);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
    await migrateJobQueue({ pgPool: pool, logger: new Logger(() => () => {}) });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
