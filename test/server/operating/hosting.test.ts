import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, expect, test, vi } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { CAPACITY } from '../../../server/src/http/load';
import { createServer } from '../../../server/src/server';
import { uploadAvatar } from '../../support/pictures';
import { openWorld } from '../world';

const PAGE = '<!doctype html><title>Taste Archive</title>';
const SCRIPT = `entry-${'0'.repeat(32)}.js`;

const webAppDir = await mkdtemp(join(tmpdir(), 'taste-web-'));
afterAll(() => rm(webAppDir, { recursive: true }));
await writeFile(join(webAppDir, 'index.html'), PAGE);
await writeFile(join(webAppDir, SCRIPT), 'start()');
await writeFile(join(webAppDir, `${SCRIPT}.gz`), gzipSync('start()'));

const world = await openWorld({ hosting: { publicUrl: 'https://example.test', webAppDir } });
const apiOnly = await createServer(world.services, {
  trustProxy: ['10.0.0.0/8'],
  webAppDir: join(webAppDir, 'unbuilt'),
});
const member = await world.member();
const open = (path, headers = {}) => fetch(world.url + path, { headers, redirect: 'manual' });

test.each(['/', '/health', '/api/v1/about', '/api/v1/me', '/api/v1/nothing'])(
  '%s carries HSTS and a strict content security policy',
  async (path) => {
    const { headers } = await open(path);
    expect(headers.get('strict-transport-security')).toContain('max-age=31536000');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy').split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self'",
        "object-src 'none'",
        "base-uri 'none'",
        "frame-ancestors 'none'",
      ]),
    );
  },
);

test('a request that reached the proxy without TLS is sent to the public address', async () => {
  const { status, headers } = await open('/search?q=1', { 'x-forwarded-proto': 'http' });
  expect([status, headers.get('location')]).toEqual([308, 'https://example.test/search?q=1']);
  expect((await open('/search', { 'x-forwarded-proto': 'https' })).status).toBe(200);
});

test('only the proxy is believed about where a request came from', async () => {
  for (const remoteAddress of ['10.1.2.3', '198.51.100.1']) {
    await apiOnly.inject({
      method: 'POST',
      url: '/api/v1/auth/code',
      body: { email: 'someone@example.test' },
      headers: { 'x-forwarded-for': '192.0.2.1, 203.0.113.1' },
      remoteAddress,
    });
  }
  expect(
    await world.db.all(
      sql`SELECT key FROM rate_windows WHERE key ~ '^code from (?!127)' ORDER BY key`,
    ),
  ).toEqual([{ key: 'code from 198.51.100.1' }, { key: 'code from 203.0.113.1' }]);
});

test("any screen's address opens the web app, which is checked for a newer version", async () => {
  const response = await open('/users/film_owl');
  expect([await response.text(), response.headers.get('cache-control')]).toEqual([
    PAGE,
    'no-cache',
  ]);
  for (const path of ['/api/v1/nothing', '/_expo/gone.js'])
    expect(await (await open(path)).json()).toMatchObject({ error: 'not_found' });
});

test('a script is served compressed, and cached for good', async () => {
  const response = await open(`/${SCRIPT}`);
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('without a built web app, the API is still served', async () => {
  expect((await apiOnly.inject('/api/v1/about')).statusCode).toBe(200);
  expect((await apiOnly.inject('/')).json()).toMatchObject({ error: 'not_found' });
});

test.each([
  ['/api/v1/posts', '{"id":', 400, 'invalid'],
  ['/api/v1/%zz', '{}', 400, 'invalid'],
  ['/api/v1/posts', JSON.stringify('x'.repeat(2 ** 20)), 413, 'too_large'],
  ['/api/v1/auth/code', JSON.stringify('x'.repeat(2 ** 16)), 413, 'too_large'],
])('a malformed or oversized request to %s is refused (%#)', async (url, body, status, error) => {
  const headers = { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' };
  const response = await apiOnly.inject({ method: 'POST', url, headers, body });
  expect([response.statusCode, response.json().error]).toEqual([status, error]);
});

test('uploads that arrive together take turns', async () => {
  let [storing, most] = [0, 0];
  const allArrived = () =>
    world.db.run(
      sql`SELECT FROM rate_windows WHERE key = ${`upload by ${member.id}`} AND hits = 6`,
    );
  vi.spyOn(world.services.media, 'put').mockImplementation(async () => {
    most = Math.max(most, ++storing);
    await vi.waitUntil(() => most > 1 && allArrived(), { timeout: 30_000 });
    storing--;
  });
  await Promise.all(Array.from({ length: 6 }, () => uploadAvatar(member)));
  expect(most).toBe(CAPACITY.filesOpenPerRoute);
});
