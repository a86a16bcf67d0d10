import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openMailbox } from '../../dev/mailbox';
import { connect, connectForRequests } from '../../server/src/db/database';
import { sql } from '../../server/src/db/sql';
import { RATE_LIMITS } from '../../server/src/http/rate-limits';
import { JOBS } from '../../server/src/jobs/all';
import { startJobs } from '../../server/src/jobs/runner';
import { createLog } from '../../server/src/log';
import { smtpMailer } from '../../server/src/mail/mailer';
import { diskStore } from '../../server/src/media/disk';
import { createServer } from '../../server/src/server';
import { cloneTemplate } from './databases';
import { accounts } from './members';
import { catalogOf } from './works';

/** Runs with real time, but can be moved or stopped. */
function movableClock() {
  let offset = 0;
  let frozenAt;
  return {
    now: () => new Date((frozenAt ?? Date.now()) + offset),
    advance: (milliseconds) => (offset += milliseconds),
    freeze: () => (frozenAt = Date.now()),
    thaw: () => (frozenAt = undefined),
    set: (date) => (frozenAt = date && date.getTime() - offset),
  };
}

/** The real server, on a database, a mailbox and a media folder of its own. */
export async function startWorld({
  hosting = {},
  rateLimits = {},
  runJobs = false,
  database: given = undefined,
} = {}) {
  const [database, mailbox, mediaDir] = await Promise.all([
    given ?? cloneTemplate(),
    openMailbox(),
    mkdtemp(join(tmpdir(), 'taste-media-')),
  ]);
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    },
  });
  const services = {
    ...connectForRequests(database.url),
    bulkDb: connect(database.url, 'bulk'),
    mailer: smtpMailer(mailbox.smtpUrl, 'hello@example.test', log),
    media: await diskStore(mediaDir),
    clock: movableClock(),
    log,
    secret: randomBytes(32).toString('hex'),
    rateLimits: { ...RATE_LIMITS, ...rateLimits },
    contactEmail: 'hello@example.test',
  };
  const db = services.bulkDb;
  const server = await createServer(services, { trustProxy: ['127.0.0.1'], ...hosting });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const jobs = runJobs ? startJobs(services) : undefined;
  const people = accounts(url, mailbox);

  return {
    ...people,
    ...catalogOf(db),
    url,
    db,
    databaseUrl: database.url,
    clock: services.clock,
    services,
    mailbox,
    mediaDir,
    logLines,
    runJob: (name, payload = {}) => JOBS[name].run(services, payload),
    async moderator() {
      const member = await people.member();
      await db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${member.id}`);
      return member;
    },
    async close() {
      const closed = server.close();
      server.server.closeAllConnections();
      await Promise.all([closed, jobs?.stop()]);
      await Promise.all([
        services.db.close(),
        services.readDb.close(),
        db.close(),
        mailbox.close(),
      ]);
      // Its database goes with all the others at the end of the run, since each drop forces a checkpoint.
      await rm(mediaDir, { recursive: true });
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
