import { systemClock } from './clock';
import { connect, type Database } from './db/database';
import { migrate } from './db/migrate';
import { sql } from './db/sql';
import type { JobServices } from './jobs/job';
import { createLog } from './log';
import { diskStore } from './media/disk';
import { s3Store } from './media/s3';
import type { MediaStore } from './media/store';
import { blame, type StorageSettings } from './settings';

const OLDEST_POSTGRES = 15;

export function openMedia(settings: StorageSettings): Promise<MediaStore> {
  const { S3_URL, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '', S3_REGION } = settings;
  if (!S3_URL) return diskStore(settings.MEDIA_DIR).catch(blame('MEDIA_DIR'));
  return s3Store(S3_URL, {
    accessKeyId: S3_ACCESS_KEY_ID,
    secretAccessKey: S3_SECRET_ACCESS_KEY,
    region: S3_REGION,
  }).catch(blame('S3_URL'));
}

async function checkVersion(db: Database): Promise<void> {
  const { major } = await db.one<{ major: number }>(
    sql`SELECT current_setting('server_version_num')::integer / 10000 AS major`,
  );
  if (major < OLDEST_POSTGRES)
    throw new Error(`PostgreSQL ${major} is older than ${OLDEST_POSTGRES}`);
}

/** Opens the media store and the database, and brings the database up to date. */
export async function openStorage(settings: StorageSettings): Promise<JobServices> {
  const media = await openMedia(settings);
  const bulkDb = connect(settings.DATABASE_URL, 'bulk');
  await checkVersion(bulkDb)
    .then(() => migrate(bulkDb))
    .catch(blame('DATABASE_URL'));
  return { bulkDb, media, clock: systemClock, log: createLog(settings.LOG_LEVEL) };
}
