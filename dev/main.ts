import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import { runProgram } from '../server/src/run-program';
import { ensureDevDatabase } from './database';
import { openMailbox } from './mailbox';
import { serveMailboxPage } from './mailbox-page';
import { freePort, lanAddress, untilAnswering } from './network';
import { SAMPLE_ADDRESSES } from './samples';
import type { DevServerSettings } from './server';

const LOOPBACK = '127.0.0.1';

runProgram(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const [host, hostname] = lan ? ['0.0.0.0', lanAddress()] : [LOOPBACK, 'localhost'];
  const appPort = await freePort('APP_PORT', 8081, host);
  const port = await freePort('PORT', 3000, host);
  const mailboxPort = await freePort('MAILBOX_PORT', 8025, LOOPBACK);
  const serverUrl = `http://${hostname}:${port}`;

  const secret = randomBytes(32).toString('hex');
  const databaseUrl = await ensureDevDatabase(
    process.env.DEV_DATABASE || 'taste_archive_dev',
    secret,
  );
  const { mails, smtpUrl } = await openMailbox(({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  serveMailboxPage(mails, mailboxPort);

  const appOrigins = [hostname, 'localhost', LOOPBACK].map((name) => `http://${name}:${appPort}`);
  const settings: DevServerSettings = { databaseUrl, smtpUrl, secret, host, port, appOrigins };
  // execa ends these when this process ends.
  const start = execa({
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    reject: false,
  });
  const children = [
    start({
      env: { DEV_SERVER_SETTINGS: JSON.stringify(settings) },
    })`tsx watch --clear-screen=false dev/server.ts`,
    start({
      cwd: 'app',
      env: {
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: hostname,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    })`expo start --port ${appPort} --host ${lan ? 'lan' : 'localhost'}`,
  ];
  void Promise.race(children).then(({ exitCode }) => process.exit(exitCode));

  await untilAnswering(`http://${LOOPBACK}:${port}/health`);
  await untilAnswering(`http://${LOOPBACK}:${appPort}/status`);
  console.log(
    [
      '',
      `  App      http://localhost:${appPort}`,
      ...(lan ? [`  Phone    exp://${hostname}:${appPort} in Expo Go`] : []),
      `  Mailbox  http://localhost:${mailboxPort}`,
      `  API      ${serverUrl}/api/v1`,
      '',
      '  Sign in with any address; its code shows here and in the mailbox. Or be a sample member:',
      ...Object.entries(SAMPLE_ADDRESSES).map(
        ([address, why]) => `    ${address.padEnd(24)}${why}`,
      ),
      '',
    ].join('\n'),
  );
});
