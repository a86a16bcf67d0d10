import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../server/src/db/sql';
import { stageRace } from '../support/races';
import { openWorld } from './world';

const world = await openWorld();
const [viewer, ...raters] = await world.members(3);
const ratingCount = async ({ id }) =>
  (await viewer.call('GET /works/:id', { params: { id } })).ratingCount;
const toggleHidden = ({ id }) =>
  world.db.run(sql`UPDATE users SET hidden = NOT hidden WHERE id = ${id}`);
const runJob = () => world.runJob('tallies');

const onePost = (rater, work) =>
  sql`id = (SELECT id FROM posts WHERE author_id = ${rater.id} AND work_id = ${work.id} LIMIT 1)`;

const STEPS = {
  toggleHidden,
  runJob,
  rate: (rater, work) => rater.post(work),
  hidePost: (rater, work) =>
    world.db.run(sql`UPDATE posts SET hidden = NOT hidden WHERE ${onePost(rater, work)}`),
  deletePost: (rater, work) => world.db.run(sql`DELETE FROM posts WHERE ${onePost(rater, work)}`),
};

test("a work's count of ratings is exact after every step, whenever the job runs", async () => {
  const anyStep = fc.tuple(fc.constantFrom(...Object.keys(STEPS), 'rate'), fc.nat(1));
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 30 }), async (steps) => {
      const work = await world.work();
      for (const [step, rater] of steps) {
        await STEPS[step](raters[rater], work);
        const counted = await world.db.run(sql`
          SELECT FROM posts JOIN users u ON u.id = author_id
          WHERE work_id = ${work.id} AND published AND NOT concealed`);
        expect(await ratingCount(work)).toBe(counted);
      }
    }),
    { seed: 1, numRuns: 4 },
  );
});

test.each(['the job', 'the rating'])(
  'a rating that races the job, %s first, counts once',
  async (first) => {
    const [work, rater] = await Promise.all([world.work(), world.member()]);
    await rater.post(work);
    await runJob();
    await toggleHidden(rater);
    const racers = [runJob, () => rater.post(work)];
    await stageRace(
      world.db,
      sql`SELECT FROM rating_tallies WHERE work_id = ${work.id} FOR UPDATE`,
      first === 'the job' ? racers : racers.reverse(),
    );
    expect(await ratingCount(work)).toBe(0);

    await toggleHidden(rater);
    await runJob();
    expect(await ratingCount(work)).toBe(2);
  },
);

const LIKE_STEPS = {
  toggleHidden,
  like: (liker, post) => Promise.all([liker.like(post), liker.like(post)]),
  unlike: (liker, params) => liker.call('DELETE /posts/:id/like', { params }),
  block: (liker) =>
    Promise.all([
      liker.block(viewer),
      viewer.attempt('PUT /blocks/:userId', { params: { userId: liker.id } }),
    ]),
  unblock: ({ id }) =>
    world.db.run(sql`DELETE FROM blocks WHERE ${id} IN (blocker_id, blocked_id)`),
};

test('a post counts the likes that its viewer sees, among a few or a crowd', async () => {
  const [work, [author, ...likers]] = await Promise.all([world.work(), world.members(3)]);
  const anyStep = fc.tuple(fc.constantFrom(...Object.keys(LIKE_STEPS), 'like'), fc.nat(1));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(0, 60),
      fc.array(anyStep, { minLength: 20 }),
      async (crowd, steps) => {
        const post = await author.post(work);
        await world.db.run(sql`
        WITH crowd AS (
          INSERT INTO users (email, created_at)
          SELECT gen_random_uuid(), now() FROM generate_series(1, ${crowd}::integer) RETURNING id)
        INSERT INTO likes SELECT ${post.id}, id, now() FROM crowd`);
        for (const [step, liker] of steps) {
          await LIKE_STEPS[step](likers[liker], post);
          const counted = await world.db.run(sql`
          SELECT FROM likes JOIN users u ON u.id = user_id
          WHERE post_id = ${post.id} AND NOT concealed AND u.id NOT IN (SELECT blocker_id FROM blocks)`);
          expect((await viewer.call('GET /posts/:id', { params: post })).likeCount).toBe(counted);
        }
      },
    ),
    { seed: 1, numRuns: 6 },
  );
});
