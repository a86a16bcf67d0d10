import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect, test, vi } from 'vitest';
import { DAY } from '../../server/src/clock';
import { sql } from '../../server/src/db/sql';
import { ERASURE } from '../../server/src/privileged/deletion/erase';
import { furnishedMember, importFilms, makeRecords } from '../support/furnish';
import { staff } from '../support/moderation';
import { giveAvatar, uploadAvatar } from '../support/pictures';
import { stageRace } from '../support/races';
import { everyRow, referencesTo, rowsMentioning } from '../support/schema';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const moderator = await staff(world);
world.clock.freeze();

/** Sessions would end in this time, so they are kept in use. */
async function wait(milliseconds) {
  world.clock.advance(milliseconds);
  await world.db.run(sql`UPDATE sessions SET last_used_at = ${world.clock.now()}`);
}

async function erase(member) {
  await member.call('POST /me/deletion');
  await wait(30 * DAY);
  await world.runJob('erase');
}

const requestOf = async ({ id }) =>
  (await moderator.readAll('GET /moderation/deletions')).find(({ user }) => user.id === id);

test('a request ends every session, hides the member and their rating, and can be taken back', async () => {
  const [work, raters] = await Promise.all([world.work(), world.members(3)]);
  const [member, viewer] = raters;
  await Promise.all(raters.map((rater) => rater.post(work)));
  const otherDevice = await world.signIn(member.email);
  const seen = async () => [
    (await viewer.attempt('GET /users/:handle', { params: member })).status,
    (await viewer.call('GET /works/:id', { params: work })).averageRating,
  ];

  await member.call('POST /me/deletion');
  const pending = {
    status: 'deletion_requested',
    eraseAt: new Date(+world.clock.now() + 30 * DAY).toISOString(),
  };
  for (const device of [member, otherDevice]) {
    expect(await device.attempt('GET /me')).toMatchObject(refusal(401, 'unauthorized'));
  }
  expect(await requestOf(member)).toMatchObject({ ...pending, user: { handle: member.handle } });

  const returned = await world.signIn(member.email);
  expect(returned.me).toMatchObject(pending);
  expect(await seen()).toEqual([404, null]);

  await returned.call('DELETE /me/deletion');
  await wait(31 * DAY);
  await world.runJob('erase');
  expect(await returned.call('GET /me')).toEqual(member.me);
  expect(await seen()).toEqual([200, 4]);
  expect(await requestOf(member)).toBeUndefined();
});

test('erasure comes 30 days after the first request, and frees the address and the handle', async () => {
  const member = await world.member();
  await member.call('POST /me/deletion');
  await wait(30 * DAY - 1);
  await (await world.signIn(member.email)).call('POST /me/deletion');
  await world.runJob('erase');
  expect((await requestOf(member)).status).toBe('deletion_requested');

  await wait(1);
  await world.runJob('erase');
  expect(await requestOf(member)).toMatchObject({ status: 'deleted', user: { handle: null } });
  const { me } = await world.signIn(member.email);
  expect(me).toMatchObject({
    id: expect.not.stringMatching(member.id),
    handle: null,
    status: 'active',
  });
  expect((await world.member({ handle: member.handle })).me.handle).toBe(member.handle);
});

test('erasure has a rule for every column that refers to a member', async () => {
  expect(Object.keys(ERASURE).sort()).toEqual(await referencesTo(world.db, 'users'));
});

test("erasure leaves no trace in any table or in the media folder, and takes nothing of anyone else's", async () => {
  const scene = { works: await world.works(6), artist: await world.artist() };
  const [work] = scene.works;
  const [friend, foe] = await Promise.all([furnishedMember(world, scene), world.member()]);
  const contentOf = (rows) =>
    rows.filter((row) => !/^(sessions|rate_windows|email_codes):/.test(row));
  const [rowsBefore, filesBefore] = [
    contentOf(await everyRow(world.db)),
    await readdir(world.mediaDir),
  ];

  const member = await furnishedMember(world, { ...scene, circle: [friend] });
  const { word } = member.records;
  const secret = await makeRecords(member, { work, word, visibility: 'private' });
  const added = await member.call('POST /works', {
    body: { type: 'book', title: 'Left Behind', year: 1995 },
  });
  await Promise.all([member.block(foe), foe.block(member), member.report('user', foe, word)]);
  const upload = await importFilms(world, member, ['Brought Along', work.title]);
  await member.call('PUT /dismissals/:workId', { params: { workId: work.id } });
  await friend.report('user', member, `${word} is rude`);
  await moderator.hide('list', member.records.list, friend);
  await world.db.run(sql`UPDATE users SET role = 'moderator' WHERE id = ${member.id}`);
  const [report] = await moderator.reportsOn(foe);
  await member.call('POST /moderation/reports/:id', {
    params: report,
    body: { action: 'dismiss' },
  });
  await member.call('POST /me/email/code', { body: { email: `${word}@example.test` } });
  await world.runJob('recommendations');
  await member.call('POST /me/deletion');

  await wait(30 * DAY);
  const unusedUpload = await uploadAvatar(await world.signIn(member.email));
  await world.visitor.call('POST /auth/code', { body: { email: member.email } });
  const theirRows = await rowsMentioning(world.db, [member.id]);
  for (const [table, column] of Object.keys(ERASURE).map((reference) => reference.split('.'))) {
    expect(theirRows, 'The member should have a row for every rule').toContainEqual(
      expect.stringMatching(`^${table}: .*"${column}": "${member.id}"`),
    );
  }
  await world.runJob('erase');

  const made = [member.records, secret].flatMap(({ post, list, comment }) =>
    ids([post, list, comment]),
  );
  const files = [member.avatarUrl, unusedUpload].map((url) => basename(url));
  expect(
    await rowsMentioning(world.db, [word, member.email, upload.id, ...made, ...files]),
  ).toEqual([]);
  const [tombstone, ...others] = await rowsMentioning(world.db, [member.id]);
  expect(others).toEqual([]);
  const filled = Object.entries(JSON.parse(tombstone.replace('users: ', ''))).filter(
    ([, value]) => value?.length ?? value,
  );
  expect(Object.fromEntries(filled)).toEqual({
    id: member.id,
    status: 'deleted',
    role: 'member',
    created_at: expect.any(String),
    erase_at: expect.any(String),
  });
  expect(await readdir(world.mediaDir)).toEqual(filesBefore);

  const rowsAfter = new Set(await everyRow(world.db));
  expect(rowsBefore.filter((row) => !rowsAfter.has(row))).toEqual([]);
  expect(ids(await foe.readAll('GET /works/:id/posts', { params: work }))).toEqual([
    friend.records.post.id,
  ]);
  expect(await foe.call('GET /works/:id', { params: added })).toMatchObject(added);
});

test('a Hide can still be undone after its reporter is erased', async () => {
  const [author, reporter] = await world.members(2);
  const post = await author.post(await world.work());
  const report = await moderator.hide('post', post, reporter);
  await erase(reporter);

  expect(await moderator.reportsOn(post, 'hidden')).toMatchObject([{ reporter: null, reason: '' }]);
  await moderator.decide(report, 'undo');
  expect((await moderator.call('GET /posts/:id', { params: post })).hidden).toBe(false);
});

test('an avatar that could not be removed goes with the next run', async () => {
  const member = await world.member();
  const file = basename(await giveAvatar(member));
  vi.spyOn(world.services.media, 'remove').mockRejectedValueOnce(new Error('EROFS'));
  await erase(member);
  expect(await readdir(world.mediaDir)).toContain(file);
  await world.runJob('erase');
  expect(await readdir(world.mediaDir)).not.toContain(file);
});

test.each([
  ['just before', 204, 'active'],
  ['just after', 404, 'deleted'],
])(
  '"Keep my account" %s erasure starts answers %i, and the account is %s',
  async (when, status, outcome) => {
    const member = await world.member();
    await member.call('POST /me/deletion');
    await wait(30 * DAY);
    const returned = await world.signIn(member.email);
    const racers = [() => returned.attempt('DELETE /me/deletion'), () => world.runJob('erase')];

    const replies = await stageRace(
      world.db,
      sql`SELECT FROM users WHERE id = ${member.id} FOR UPDATE`,
      when === 'just before' ? racers : racers.reverse(),
    );
    expect(replies.find(Boolean).status).toBe(status);
    expect(await world.db.one(sql`SELECT status FROM users WHERE id = ${member.id}`)).toEqual({
      status: outcome,
    });
  },
);
