import { ROUTES, rulesOf } from '@taste-archive/contract';
import { expect, test } from 'vitest';
import { traceStatements } from '../../../bench/support/statements';
import { HOUR, MINUTE } from '../../../server/src/clock';
import { limitMembers, RATE_LIMITS } from '../../../server/src/http/rate-limits';
import { apiClient } from '../../support/client';
import { openWorld, refusal } from '../world';

const CLASSES = ['write', 'search', 'upload', 'report'];

const world = await openWorld();
world.clock.freeze();

const from = (address, { token }) =>
  apiClient(world.url, { authorization: `Bearer ${token}`, 'x-forwarded-for': address });

test.for(CLASSES)('%s is limited by member and by address', async (rate, { onTestFinished }) => {
  const [eager, neighbour, third] = await world.members(3);
  world.clock.advance(HOUR);
  world.services.rateLimits[rate] = { member: 2, network: 3 };
  onTestFinished(() => void (world.services.rateLimits[rate] = RATE_LIMITS[rate]));

  // A request counts even when its input is then refused.
  const route = ROUTES.find((route) => rulesOf(route).rate === rate);
  const send = (address, member) => from(address, member).attempt(route);
  const limited = async (address, member) => (await send(address, member)).status === 429;

  expect([await limited('192.0.2.1', eager), await limited('192.0.2.1', eager)]).toEqual([
    false,
    false,
  ]);
  world.clock.advance(20 * MINUTE);
  const refused = await send('192.0.2.1', eager);
  expect(refused).toMatchObject(refusal(429, 'rate_limited'));
  expect(refused.headers.get('retry-after')).toBe(String(40 * 60));
  expect(await limited('192.0.2.2', eager)).toBe(true);
  await eager.call('GET /feed');

  // What was refused took nothing from the others at that address.
  expect(await limited('192.0.2.1', neighbour)).toBe(false);
  expect(await limited('192.0.2.1', third)).toBe(true);
  expect(await limited('192.0.2.2', third)).toBe(false);

  world.clock.advance(40 * MINUTE);
  expect(await limited('192.0.2.1', eager)).toBe(false);
});

test('a high limit is counted in parts, and still holds exactly across two servers', async () => {
  const limits = { ...RATE_LIMITS, search: { member: 3000, network: 9000 } };
  const servers = [limitMembers(limits), limitMembers(limits)];
  const caller = { memberId: 'eager', network: '192.0.2.9' };
  const search = (n) => servers[n % 2](world.db, world.clock.now(), 'search', caller);
  const statements = await traceStatements(world.db.pool)(async () => {
    for (let n = 0; n < 3000; n++) await search(n);
  });
  expect(statements).toHaveLength(1000);
  for (const n of [0, 1]) await expect(search(n)).rejects.toThrow('Too many requests');
});

test('rating 300 works in one sitting is fine', async () => {
  const [member, works] = await Promise.all([world.member(), world.works(300)]);
  for (const work of works) await member.post(work);
  const params = { handle: member.handle };
  expect(await member.readAll('GET /users/:handle/posts', { params })).toHaveLength(300);
});
