import { readFile } from 'node:fs/promises';
import { createSecureContext } from 'node:tls';
import { connectForRequests } from './db/database';
import { closeGently } from './http/closing';
import { CAPACITY } from './http/load';
import { RATE_LIMITS } from './http/rate-limits';
import { startJobs } from './jobs/runner';
import { smtpMailer } from './mail/mailer';
import { WEB_APP_DIR } from './paths';
import { loadBundledCatalog } from './privileged/catalog/bundled';
import { runProgram } from './run-program';
import { createServer, type Hosting } from './server';
import { blame, readSettings, Settings } from './settings';
import { openStorage } from './storage';

async function readTls({ TLS_CERT_FILE, TLS_KEY_FILE }: Settings): Promise<Hosting['tls']> {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return undefined;
  const tls = { cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) };
  // Throws unless they are a certificate and its key.
  createSecureContext(tls);
  return tls;
}

runProgram(async () => {
  const settings = readSettings(Settings);
  const tls = await readTls(settings).catch(blame('TLS_CERT_FILE', 'TLS_KEY_FILE'));

  const storage = await openStorage(settings);
  await loadBundledCatalog(storage.bulkDb);
  const server = await createServer(
    {
      ...storage,
      ...connectForRequests(settings.DATABASE_URL),
      mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM, storage.log),
      secret: settings.SECRET,
      rateLimits: RATE_LIMITS,
      contactEmail: settings.CONTACT_EMAIL,
    },
    {
      tls,
      trustProxy: settings.TRUST_PROXY,
      publicUrl: settings.PUBLIC_URL,
      webAppDir: WEB_APP_DIR,
    },
  );
  // The listeners stay, since a process manager and npm may each pass the signal on.
  const signalled = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  await server
    .listen({ host: settings.HOST, port: settings.PORT, backlog: CAPACITY.waitingConnections })
    .catch(blame('HOST', 'PORT'));
  const jobs = startJobs(storage);

  await signalled;
  storage.log.info('Stopping');
  await Promise.all([closeGently(server), jobs.stop()]);
  // A connection to a database or mail server that hangs would keep the process alive.
  process.exit();
});
