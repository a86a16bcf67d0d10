import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { staff } from '../support/moderation';
import { stageRace } from '../support/races';
import { ids, openWorld, refusal } from './world';

const world = await openWorld();
const [moderator, work, [author, reporter, bystander]] = await Promise.all([
  staff(world),
  world.work(),
  world.members(3),
]);

const tryReport = (member, targetType, { id }) =>
  member.attempt('POST /reports', { body: { targetType, targetId: id, reason: 'Spam' } });
const tryDecision = ({ id }, action) =>
  moderator.attempt('POST /moderation/reports/:id', { params: { id }, body: { action } });

async function opened(viewer, route, params) {
  const { status, body } = await viewer.attempt(route, { params });
  return status === 404 ? undefined : body;
}

const TARGETS = {
  async post(maker) {
    const target = await maker.post(work, { body: 'Rude words', spoiler: true });
    const see = (viewer) => opened(viewer, 'GET /posts/:id', target);
    return { target, see, content: { work, text: 'Rude words', spoiler: true } };
  },
  async list(maker) {
    const target = await maker.list([], { title: 'Rude title', criterion: 'Rude criterion' });
    const body = { workId: work.id, note: 'Rude note' };
    await maker.call('POST /lists/:id/items', { params: target, body });
    const see = (viewer) => opened(viewer, 'GET /lists/:id', target);
    return { target, see, content: { title: 'Rude title', text: 'Rude criterion\nRude note' } };
  },
  async comment(maker) {
    const post = await bystander.post(work);
    const target = await maker.comment(post, 'Rude reply');
    const see = async (viewer) => (await opened(viewer, 'GET /posts/:id/comments', post)).items[0];
    return { target, see, content: { work, text: 'Rude reply' } };
  },
  async user(maker) {
    await maker.call('PATCH /me', { body: { bio: 'Rude bio' } });
    const see = (viewer) => opened(viewer, 'GET /users/:handle', maker);
    return { target: maker, see, content: { title: maker.handle, text: 'Rude bio' } };
  },
};

test.each(Object.keys(TARGETS))(
  'a %s is reported, hidden from all but its maker, and restored',
  async (targetType) => {
    const maker = await world.member();
    const { target, see, content } = await TARGETS[targetType](maker);
    await reporter.report(targetType, target, 'Abuse');
    const [report] = await moderator.reportsOn(target);
    expect(report).toMatchObject({
      targetType,
      reason: 'Abuse',
      reporter: { id: reporter.id },
      content: { ...content, maker: { id: maker.id } },
    });

    await moderator.decide(report, 'hide');
    expect([await see(bystander), await see(moderator)]).toEqual([undefined, undefined]);
    expect(await see(maker)).toMatchObject({ hidden: true });
    expect(await moderator.reportsOn(target, 'hidden')).toEqual([{ ...report, state: 'hidden' }]);

    await moderator.decide(report, 'undo');
    expect(await see(bystander)).toMatchObject({ hidden: false });
    expect(await moderator.reportsOn(target)).toEqual([report]);
  },
);

const addWork = (title) =>
  author.call('POST /works', { body: { type: 'book', title, year: 1990 } });
const found = async (q) => ids(await bystander.readAll('GET /search/works', { query: { q } }));

test('a hidden work leaves search, and keeps its page and its records', async () => {
  const added = await addWork('Vulgarities');
  const post = await reporter.post(added);
  const report = await moderator.hide('work', added, reporter);
  expect(report.content).toMatchObject({ maker: { id: author.id }, work: added });
  expect(await found('vulgarities')).toEqual([]);
  expect(ids(await bystander.readAll('GET /works/:id/posts', { params: added }))).toEqual([
    post.id,
  ]);

  await moderator.decide(report, 'undo');
  expect(await found('vulgarities')).toEqual([added.id]);
});

test("a member-added work can be corrected, and the catalog's own cannot", async () => {
  const added = await addWork('Qqq');
  const body = { type: 'film', title: 'Marigolds', year: 1991, creator: 'Ana Reis' };
  const correct = (params) => moderator.attempt('PUT /moderation/works/:id', { params, body });

  expect((await correct(added)).body).toMatchObject({
    id: added.id,
    releaseYear: 1991,
    creator: 'Ana Reis',
  });
  expect(await found('marigolds')).toEqual([added.id]);
  expect(await moderator.logOf(added)).toMatchObject([
    { action: 'correct', change: 'Qqq (book, 1990) → Marigolds (film, 1991, Ana Reis)' },
  ]);
  expect(await correct(work)).toMatchObject(refusal(403, 'forbidden'));
});

test('the queue shows nothing that has since been made private or deleted', async () => {
  const [post, list, deleted] = [
    await author.post(work),
    await author.list(),
    await author.post(work),
  ];
  const comment = await bystander.comment(post);
  for (const [type, target] of Object.entries({ post, list, comment }))
    await reporter.report(type, target);
  await reporter.report('post', deleted);

  const body = { visibility: 'private' };
  await author.call('PATCH /posts/:id', { params: post, body });
  await author.call('PATCH /lists/:id', { params: list, body });
  await author.call('DELETE /posts/:id', { params: deleted });
  for (const target of [post, list, comment, deleted]) {
    expect(await moderator.reportsOn(target)).toMatchObject([{ content: null }]);
  }
});

test('neither going private for a while nor blocking the moderator escapes a Hide', async () => {
  const evader = await world.member();
  const post = await evader.post(work, { body: 'Rude words' });
  await reporter.report('post', post);
  await evader.block(moderator);
  const [report] = await moderator.reportsOn(post);
  expect(report.content.text).toBe('Rude words');

  await evader.call('PATCH /posts/:id', { params: post, body: { visibility: 'private' } });
  await moderator.decide(report, 'hide');
  await evader.call('PATCH /posts/:id', {
    params: post,
    body: { visibility: 'public', hidden: false },
  });
  expect(await opened(bystander, 'GET /posts/:id', post)).toBeUndefined();
});

test('either side of a block can report the other', async () => {
  const [a, b] = await world.members(2);
  await a.block(b);
  await Promise.all([a.report('user', b), b.report('user', a)]);
  expect([...(await moderator.reportsOn(a)), ...(await moderator.reportsOn(b))]).toHaveLength(2);
});

test("one's own things and the catalog's works cannot be reported", async () => {
  for (const [type, target] of Object.entries({
    user: author,
    post: await author.post(work),
    work,
  })) {
    expect(await tryReport(author, type, target)).toMatchObject(
      refusal(400, 'invalid', { targetId: expect.any(String) }),
    );
  }
});

test('a report sent twice is one report', async () => {
  const post = await author.post(work);
  await Promise.all([reporter.report('post', post), reporter.report('post', post)]);
  expect(await moderator.reportsOn(post)).toHaveLength(1);
});

test('a report that races a Hide is not left open', async () => {
  const post = await author.post(work);
  await reporter.report('post', post);
  const [report] = await moderator.reportsOn(post);
  await stageRace(world.db, sql`LOCK moderation_log`, [
    () => moderator.decide(report, 'hide'),
    () => tryReport(bystander, 'post', post),
  ]);
  expect(await moderator.reportsOn(post)).toEqual([]);
});

test('every action is logged once, however often it is sent', async () => {
  const post = await author.post(work);
  await reporter.report('post', post);
  const [report] = await moderator.reportsOn(post);
  for (const action of ['dismiss', 'undo', 'hide', 'undo']) {
    world.clock.advance(1);
    await Promise.all([moderator.decide(report, action), moderator.decide(report, action)]);
  }
  expect(await moderator.logOf(post)).toMatchObject(
    ['dismiss', 'reopen', 'hide', 'unhide'].map((action) => ({
      action,
      moderator: { id: moderator.id },
    })),
  );
});

test('after any racing decisions, a target is hidden exactly when its reports say so', async () => {
  const decision = fc.tuple(fc.nat(2), fc.constantFrom('hide', 'dismiss', 'undo'));
  const rounds = fc.array(fc.array(decision, { minLength: 1, maxLength: 3 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(rounds, async (decisions) => {
      const post = await author.post(work);
      await Promise.all(
        [reporter, bystander, moderator].map((member) => member.report('post', post)),
      );
      const stored = () =>
        world.db.all(sql`SELECT id, state FROM reports WHERE target_id = ${post.id} ORDER BY id`);
      const reports = await stored();
      for (const round of decisions) {
        const replies = await Promise.all(
          round.map(([n, action]) => tryDecision(reports[n], action)),
        );
        for (const { status } of replies) expect([204, 409]).toContain(status);
        const { hidden } = await author.call('GET /posts/:id', { params: post });
        const states = (await stored()).map(({ state }) => state);
        expect(states.includes('hidden')).toBe(hidden);
        expect(hidden && states.includes('open')).toBe(false);
      }
      expect(ids(await stored())).toEqual(ids(reports));
    }),
    { seed: 5, numRuns: 15 },
  );
});
