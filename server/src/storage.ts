import { systemClock } from './clock';
import { connect } from './db/database';
import { migrate } from './db/migrate';
import { sql } from './db/sql';
import type { JobServices } from './jobs/job';
import { createLog } from './log';
import { diskStore } from './media/disk';
import type { StorageSettings } from './settings';

const blame =
  (setting: keyof StorageSettings) =>
  (cause: Error): never => {
    throw new Error(`${setting} cannot be used: ${cause.message}`, { cause });
  };

/** Opens the media store and the database, and brings the database up to date. */
export async function openStorage(settings: StorageSettings): Promise<JobServices> {
  const media = await diskStore(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'));
  const bulkDb = connect(settings.DATABASE_URL, 'bulk');
  await bulkDb.run(sql`SELECT`).catch(blame('DATABASE_URL'));
  await migrate(bulkDb);
  return { bulkDb, media, clock: systemClock, log: createLog(settings.LOG_LEVEL) };
}
