import { connectForRequests } from '../server/src/db/database';
import { RATE_LIMITS } from '../server/src/http/rate-limits';
import { smtpMailer } from '../server/src/mail/mailer';
import { loadBundledCatalog } from '../server/src/privileged/catalog/bundled';
import type { Services } from '../server/src/services';
import { readSettings, StorageSettings } from '../server/src/settings';
import { openStorage } from '../server/src/storage';

const SENDER = 'hello@example.test';

export interface DevSettings {
  databaseUrl: string;
  smtpUrl: string;
  secret: string;
}

/** The real parts, pointed at the development database and the local mailbox. */
export async function openDevServices({
  databaseUrl,
  smtpUrl,
  secret,
}: DevSettings): Promise<Services> {
  const settings = readSettings(StorageSettings, { DATABASE_URL: databaseUrl, LOG_LEVEL: 'warn' });
  const storage = await openStorage(settings);
  await loadBundledCatalog(storage.bulkDb);
  return {
    ...storage,
    ...connectForRequests(settings.DATABASE_URL),
    mailer: smtpMailer(smtpUrl, SENDER, storage.log),
    secret,
    rateLimits: RATE_LIMITS,
    contactEmail: SENDER,
  };
}
