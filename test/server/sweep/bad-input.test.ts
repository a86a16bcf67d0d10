import { randomUUID } from 'node:crypto';
import { endpoints, ErrorReply, locate } from '@taste-archive/contract';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeCursor } from '../../../server/src/db/cursor';
import { sql } from '../../../server/src/db/sql';
import { RATE_LIMITS } from '../../../server/src/http/rate-limits';
import { fileForm } from '../../support/client';
import { furnishedMember, importFilms } from '../../support/furnish';
import { staff } from '../../support/moderation';
import { ids, openWorld } from '../world';
import { BROKEN_BODIES, fieldsOf, ODD_NUMBERS, ODD_TIMES, oddText, oddValue } from './inputs';
import { newIds, requestsTo, ROUTES_IN_ORDER } from './requests';
import { makeCatalog, signedIn, thingsOf } from './scene';

// For a longer hunt: FUZZ_SEED=7 FUZZ_RUNS=200 npm run test:server -- bad-input
const seed = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS ?? 7);

const world = await openWorld({
  rateLimits: mapValues(RATE_LIMITS, (limits) => mapValues(limits, () => Infinity)),
});
const moderator = await staff(world);
const { works, ...catalog } = await makeCatalog(world, moderator);
const friend = await furnishedMember(world, { ...catalog, works });
const member = await furnishedMember(world, { ...catalog, works, circle: [friend] });
await world.db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${member.id}`);
const things = {
  ...catalog,
  ...(await thingsOf(member)),
  member: friend,
  upload: await importFilms(world, member, ['Unheard Of']),
  report: await moderator.hide('comment', friend.records.comment),
};
const realIds = ids(Object.values(things)).filter(Boolean);

/** Made-up positions that this list takes for its own, found by trying the likely shapes. */
async function positionsTakenBy(client, route, input) {
  const ends = [[], [randomUUID()], ['2024-01-01T00:00:00+00:00', randomUUID()]];
  const shapes = [
    1,
    ...[[], [1], [1, 1]].flatMap((start) => ends.map((end) => [...start, ...end])),
  ];
  for (const position of shapes) {
    const query = { ...input.query, cursor: encodeCursor(position) };
    if ((await client.attempt(route, { ...input, query })).status === 200) return position;
  }
  expect.fail(`${route} has a cursor of a new shape`);
}

function tampered(position) {
  if (typeof position === 'number') return fc.constantFrom(...ODD_NUMBERS);
  if (typeof position === 'string')
    return position.includes(':') ? fc.constantFrom(...ODD_TIMES) : oddValue;
  return fc.oneof(...position.map((key, n) => tampered(key).map((odd) => position.with(n, odd))));
}

async function damagedFiles(form) {
  const file = form.get('file');
  const bytes = Buffer.from(await file.arrayBuffer());
  const spliced = fc
    .tuple(fc.nat(bytes.length), oddText, fc.nat(bytes.length))
    .map(([end, text, skip]) =>
      Buffer.concat([bytes.subarray(0, end), Buffer.from(text), bytes.subarray(end + skip)]),
    );
  return [
    spliced.map((damaged) => fileForm(damaged, file.name)),
    oddText.map((name) => fileForm(bytes, name)),
  ];
}

/** One arbitrary for each place in a well-formed request where something can be put. */
async function mutationsOf(client, route, input) {
  const endpoint = endpoints[route];
  const put = (part, fields) => ({ ...input, [part]: { ...input[part], ...fields } });
  const mutations = Object.keys(input.params ?? {}).map((name) =>
    fc
      .oneof(fc.constantFrom(...realIds), oddText)
      .map((text) => put('params', { [name]: text.toWellFormed() })),
  );
  for (const part of ['query', 'body'].filter((part) => endpoint[part])) {
    const fields = fieldsOf(endpoint[part], realIds).filter(({ name }) => name !== 'cursor');
    const someFitting = fc
      .subarray(fields, { maxLength: Math.min(2, fields.length) })
      .chain((some) =>
        fc.record(Object.fromEntries(some.map(({ name, fitting }) => [name, fitting]))),
      );
    const newId = input[part]?.id ? fc.record({ id: fc.uuid() }) : fc.constant({});
    for (const { name, fitting, odd } of fields) {
      const value = fc.oneof({ weight: 4, arbitrary: odd }, fitting);
      mutations.push(
        fc
          .tuple(newId, someFitting, value)
          .map(([id, others, one]) => put(part, { ...id, ...others, [name]: one })),
      );
    }
  }
  if (endpoint.query?.shape.cursor) {
    const cursors = tampered(await positionsTakenBy(client, route, input)).map(encodeCursor);
    mutations.push(
      fc
        .oneof({ weight: 4, arbitrary: cursors }, oddText)
        .map((cursor) => put('query', { cursor })),
    );
  }
  if (endpoint.upload) {
    for (const forms of await damagedFiles(input.body))
      mutations.push(forms.map((body) => ({ body })));
  }
  return mutations;
}

test.each([
  'POST /auth/code',
  'POST /posts',
  'PATCH /me',
  'POST /avatars',
  'POST /imports',
  'DELETE /me/deletion',
])('%s explains what is wrong with a broken body', async (route) => {
  const { method, path } = locate(route);
  for (const [fault, [type, body]] of Object.entries(BROKEN_BODIES)) {
    const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
    const response = await fetch(world.url + path, { method, headers, body });
    expect(response.status, fault).toBeLessThan(500);
    if (!response.ok) ErrorReply.parse(await response.json());
  }
});

let client = member;

test.each(ROUTES_IN_ORDER)('no input to %s gives a 5xx', async (route) => {
  client = await signedIn(world, client);
  const wellFormed = requestsTo(route, { ...things, newIds: newIds() });
  const mutations = await Promise.all(wellFormed.map((input) => mutationsOf(client, route, input)));
  async function holds(input) {
    const logged = world.logLines.length;
    const { status } = await client.attempt(route, input);
    // A fallback can turn a failure into a 200, but the log still shows it.
    expect(
      world.logLines.slice(logged).filter((line) => /DatabaseFailure|A request failed/.test(line)),
    ).toEqual([]);
    expect(status).toBeLessThan(500);
  }

  if (mutations[0].length) {
    await fc.assert(fc.asyncProperty(fc.noBias(fc.oneof(...mutations.flat())), holds), {
      seed: seed + ROUTES_IN_ORDER.indexOf(route),
      numRuns: RUNS_PER_FIELD * mutations[0].length,
      endOnFailure: true,
    });
  }
  for (const input of wellFormed) await holds(input);
});
