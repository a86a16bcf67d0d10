import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { RateLimits } from './http/rate-limits';
import type { Mailer } from './mail/mailer';
import type { MediaStore } from './media/store';

/** Everything that the server reaches outside itself. An entry point builds these and hands them in. */
export interface Services {
  db: Database;
  /** Serves the requests that only read. */
  readDb: Database;
  bulkDb: Database;
  mailer: Mailer;
  media: MediaStore;
  clock: Clock;
  log: Logger;
  /** Keys the HMAC of e-mailed codes. */
  secret: string;
  rateLimits: RateLimits;
  /** Where anyone can reach the operator. */
  contactEmail: string;
}
