import { sql } from '../../db/sql';
import type { Job } from '../../jobs/job';
import { sessionIsLive } from './sessions';

/** Forgets the codes, sessions and request counts that have run out. */
export const tidyJob: Job = {
  schedule: '*/15 * * * *',
  async run({ bulkDb, clock }) {
    const now = clock.now();
    await bulkDb.run(sql`DELETE FROM email_codes WHERE expires_at <= ${now}`);
    await bulkDb.run(sql`DELETE FROM rate_windows WHERE ends_at <= ${now}`);
    await bulkDb.run(sql`DELETE FROM sessions WHERE NOT ${sessionIsLive(now)}`);
  },
};
