import { readFileSync } from 'node:fs';
import { connect } from './db/database';
import { RATE_LIMITS } from './http/rate-limits';
import { startJobs } from './jobs/runner';
import { smtpMailer } from './mail/mailer';
import { WEB_APP_DIR } from './paths';
import { loadBundledCatalog } from './privileged/catalog/bundled';
import { runProgram } from './run-program';
import { createServer } from './server';
import { readSettings, Settings } from './settings';
import { openStorage } from './storage';

runProgram(async () => {
  const settings = readSettings(Settings);
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const tls = cert && key ? { cert: readFileSync(cert), key: readFileSync(key) } : undefined;

  const storage = await openStorage(settings);
  await loadBundledCatalog(storage.bulkDb);
  const db = connect(settings.DATABASE_URL, 'requests');
  const server = await createServer(
    {
      ...storage,
      db,
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, storage.log),
      secret: settings.SECRET,
      rateLimits: RATE_LIMITS,
    },
    {
      tls,
      trustProxy: settings.TRUST_PROXY,
      publicUrl: settings.PUBLIC_URL,
      webAppDir: WEB_APP_DIR,
    },
  );
  const jobs = await startJobs(storage);
  await server.listen({
    host: settings.HOST ?? (tls ? '0.0.0.0' : '127.0.0.1'),
    port: settings.PORT,
  });

  await new Promise((stop) => process.once('SIGTERM', stop).once('SIGINT', stop));
  await Promise.all([server.close(), jobs.stop()]);
  await Promise.all([db.close(), storage.bulkDb.close()]);
});
