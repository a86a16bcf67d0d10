import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { startProductionServer } from '../../../dev/production-server';

import { readSettings, StorageSettings } from '../../../server/src/settings';
import { openStorage } from '../../../server/src/storage';
import { skipBundledCatalog } from '../drills/drill';
import { openWorld } from '../world';

const world = await openWorld();
const storage = { DATABASE_URL: world.databaseUrl, MEDIA_DIR: world.mediaDir };

const pems = await generate([{ name: 'commonName', value: 'localhost' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const tls = {
  TLS_CERT_FILE: join(world.mediaDir, 'cert.pem'),
  TLS_KEY_FILE: join(world.mediaDir, 'key.pem'),
};
await writeFile(tls.TLS_CERT_FILE, pems.cert);
await writeFile(tls.TLS_KEY_FILE, pems.private);

const start = (settings, launcher?) =>
  startProductionServer(
    {
      ...storage,
      SMTP_URL: world.mailbox.smtpUrl,
      HOST: '127.0.0.1',
      TRUST_PROXY: '',
      ...settings,
    },
    launcher,
  );

test('with a certificate, `npm start` speaks TLS alone, and passes SIGTERM on', async ({
  onTestFinished,
}) => {
  await skipBundledCatalog(world.db);
  const server = await start(
    { ...tls, CONTACT_EMAIL: 'help@example.test', PATH: process.env.PATH },
    ['npm', 'start', '--no-update-notifier', '--'],
  );
  onTestFinished(() => server.stop());

  const [response] = await once(get(`${server.url}/api/v1/about`, { ca: pems.cert }), 'response');
  expect(await json(response)).toEqual({ contactEmail: 'help@example.test' });
  expect(response.headers['strict-transport-security']).toContain('max-age=31536000');
  await expect(fetch(`${server.url.replace('https', 'http')}/health`)).rejects.toThrow();

  await server.stop();
  expect(server.process.exitCode).toBe(0);
});

test('a file that is not a key stops the start with one line', async () => {
  await expect(start({ ...tls, TLS_KEY_FILE: tls.TLS_CERT_FILE })).rejects.toThrow(
    /^TLS_CERT_FILE and TLS_KEY_FILE cannot be used: .*$/,
  );
});

test.each([
  ['DATABASE_URL', world.databaseUrl.replace('taste_test', 'taste_missing')],
  ['MEDIA_DIR', join(tls.TLS_CERT_FILE, 'media')],
])('a %s that cannot be opened is named', async (name, value) => {
  const settings = readSettings(StorageSettings, { ...storage, [name]: value });
  await expect(openStorage(settings)).rejects.toThrow(new RegExp(`^${name} cannot be used: .*$`));
});

test('the built server holds only its own source, and imports only its own dependencies', async () => {
  const { sources } = JSON.parse(await readFile('server/dist/main.js.map', 'utf8'));
  expect(sources).toContain('../src/main.ts');
  expect(sources.filter((path) => !/^\.\.\/(\.\.\/contract\/)?src\//.test(path))).toEqual([]);

  const { dependencies } = JSON.parse(await readFile('server/package.json', 'utf8'));
  const bundle = await readFile('server/dist/main.js', 'utf8');
  const imported = bundle.match(/(?<=(?:from |import\(|import )")(?!node:)(@[^/]+\/)?[^/"]+/g);
  expect(imported).toContain('fastify');
  expect(imported.filter((name) => !(name in dependencies))).toEqual([]);
});
