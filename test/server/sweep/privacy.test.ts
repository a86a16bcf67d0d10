import { endpoints, ROUTES } from '@taste-archive/contract';
import { difference, mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { unzip } from '../../support/export-files';
import { SEEN_ON } from '../../support/furnish';
import { everyRow } from '../../support/schema';
import { ids, openWorld } from '../world';
import { newIds, NOTHING, requestsTo, ROUTES_IN_ORDER } from './requests';
import { makeScene, signedIn, thingsOf } from './scene';

const world = await openWorld();
world.clock.freeze();
const scene = await makeScene(world);
const { catalog, moderator, host, stranger, blocker, blocked } = scene;
const hostsThings = await thingsOf(host);

/** It holds the viewer's own likes, comments and reports, and so the ids of what they were about. */
const EXPORT = 'GET /me/export';

const isRead = (route) => route.startsWith('GET');
const describeRequest = (route, input) => `${route} ${JSON.stringify(input)}`;

async function answerTo(client, route, input) {
  const { status, body } = await client.attempt(route, input);
  return {
    status,
    body:
      status === 200 && endpoints[route].download
        ? mapValues(await unzip(body), (file) => String(file))
        : body,
  };
}

/** Every answer that a viewer can read about the host and the catalog. */
async function view(viewer) {
  const answers = {};
  for (const route of ROUTES_IN_ORDER.filter((route) => isRead(route) && route !== EXPORT)) {
    for (const input of requestsTo(route, { ...NOTHING, ...catalog, ...hostsThings })) {
      answers[describeRequest(route, input)] = await answerTo(viewer, route, input);
    }
  }
  return answers;
}

async function views() {
  await world.runJob('recommendations');
  return {
    stranger: await view(stranger),
    blocker: await view(blocker),
    blocked: await view(blocked),
  };
}

const atFirst = await views();
const secrets = await scene.addSecrets();
const withSecrets = await views();
const rivalsThings = await scene.addRival();
const withRival = await views();

test('the sweep knows every endpoint of the contract', () => {
  expect(ROUTES_IN_ORDER.toSorted()).toEqual(ROUTES.toSorted());
});

test('what is private, hidden or awaiting erasure changes no answer, not even a count', () => {
  expect(withSecrets).toEqual(atFirst);
});

test('a member changes no answer across a block, except the figures that are the same for everyone', () => {
  const personal = (answers) =>
    Object.entries(answers).filter(
      ([request]) => !/^GET \/(works\/:id(\/related)?|recommendations|blocks) /.test(request),
    );
  expect(personal(withRival.blocker)).toEqual(personal(atFirst.blocker));
  expect(personal(withRival.blocked)).toEqual(personal(atFirst.blocked));
  expect(personal(withRival.stranger)).not.toEqual(personal(atFirst.stranger));
});

const contentOf = ({ word, member }) => (member ? [word, member.avatarUrl] : [word]);
const tracesOf = (things) => [...contentOf(things), ...ids(Object.values(things)).filter(Boolean)];

const worksAcrossBlock = (route, { body }) =>
  ['GET /blocks', 'PUT /blocks/:userId', EXPORT].includes(route) || body?.targetType === 'user';

/** Counts and indexes follow from other rows, and a code for signing in belongs to nobody yet. */
const DERIVED =
  /^(rate_windows|email_codes|(like|rating)_tallies|search_|name_locks|graphile_worker)/;

const ownedRows = async () =>
  (await everyRow(world.db))
    .filter((row) => !DERIVED.test(row))
    .map((row) =>
      row.startsWith('users:') ? row.replace(/"(follower_count|popularity)": [\d.]+/g, '') : row,
    );

const newcomer = await world.signIn();
const leaver = await world.member();
await leaver.call('POST /me/deletion');
const accounts = await world.db.all(sql`SELECT id, email FROM users`);

// Spelt out here, so that a slip in the contract's own `access` is caught.
const FOR_VISITORS = /^(POST \/auth\/|GET \/about$)/;
const FOR_ACCOUNTS = / \/(auth\/.*|about|genres|avatars|me|me\/deletion|me\/export)$/;
const FOR_MEMBERS = / \/(?!moderation)/;

describe.each([
  { who: 'a visitor', viewer: world.visitor, open: FOR_VISITORS, shut: 401 },
  { who: 'an account before Onboarding', viewer: newcomer, open: FOR_ACCOUNTS },
  {
    who: 'an account awaiting erasure',
    viewer: await world.signIn(leaver.email),
    open: FOR_ACCOUNTS,
  },
  { who: 'a stranger', viewer: stranger },
  { who: 'a member who has blocked', viewer: blocker, rival: rivalsThings },
  { who: 'a member who is blocked', viewer: blocked, rival: rivalsThings },
  { who: 'a moderator outside Moderation', viewer: moderator, walked: FOR_MEMBERS },
])('$who', ({ viewer, open = FOR_MEMBERS, shut = 403, rival, walked = /./ }) => {
  const unseen = rival ? [...secrets, rival] : secrets;
  const others = accounts.filter(({ id }) => id !== viewer.id);
  const nothing = { ...NOTHING, ...catalog, newIds: newIds() };
  let client = viewer;

  async function send(route, input) {
    const request = describeRequest(route, input);
    const answer = await answerTo(client, route, input);
    if (open.test(route)) expect([200, 204, 400, 404], request).toContain(answer.status);
    else expect(answer.status, request).toBe(shut);

    const forbidden = [
      ...(worksAcrossBlock(route, input) ? secrets : unseen).flatMap(
        route === EXPORT ? contentOf : tracesOf,
      ),
      ...others.map(({ email }) => email),
      ...(input.params?.handle ? [SEEN_ON] : []),
    ];
    const text = JSON.stringify(answer.body);
    expect(
      forbidden.filter((trace) => text.includes(trace)),
      request,
    ).toEqual([]);
    return answer;
  }

  async function walk(route) {
    for (const [n, aimless] of requestsTo(route, nothing).entries()) {
      const aimedAt = (things) =>
        [requestsTo(route, { ...nothing, ...things })[n]].filter(
          (input) => JSON.stringify(input) !== JSON.stringify(aimless),
        );
      const missing = await send(route, aimless);
      for (const input of (worksAcrossBlock(route, aimless) ? secrets : unseen).flatMap(aimedAt)) {
        expect(await send(route, input), describeRequest(route, input)).toEqual(missing);
      }
      for (const input of aimedAt(hostsThings)) await send(route, input);
    }
  }

  test("finds nothing unseen, cannot tell it from what does not exist, and changes nobody else's rows", async () => {
    let before = await ownedRows();
    for (const route of ROUTES_IN_ORDER.filter((route) => walked.test(route))) {
      await walk(route);
      if (isRead(route)) continue;

      const after = await ownedRows();
      const changed = difference(before, after);
      const planted = difference(after, before).filter((row) =>
        [host.records.list, ...others].some(({ id }) => row.includes(id)),
      );
      expect(
        [...changed, ...planted].filter((row) => !row.includes(viewer.id)),
        route,
      ).toEqual([]);
      before = after;
      if (viewer.email) client = await signedIn(world, client);
    }
  });
});

test("the sweep's requests are sound: sent by a moderator who owns the things, they all find them", async () => {
  const { report } = secrets.find((things) => things.report);
  const { upload } = secrets.find((things) => things.upload);
  await world.db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${host.id}`);
  const things = { ...catalog, ...hostsThings, member: stranger, report, upload, newIds: newIds() };

  const refused = new Set();
  let client = host;
  for (const route of ROUTES_IN_ORDER) {
    client = await signedIn(world, client);
    for (const input of requestsTo(route, things)) {
      const { status } = await client.attempt(route, input);
      if (status >= 300) refused.add(`${status} ${route}`);
    }
  }
  // Two made-up codes, an import that is past its preview, and reports on one's own things.
  expect([...refused]).toEqual([
    '400 POST /auth/session',
    '400 PUT /me/email',
    '409 PUT /imports/:id/titles/:titleId',
    '400 POST /reports',
  ]);
});
