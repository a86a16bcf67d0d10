import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { Logger, runOnce } from 'graphile-worker';
import { JOBS } from '../../server/src/jobs/all';
import { fileForm } from './client';
import { giveAvatar } from './pictures';

/** The date on a furnished member's archive entry. */
export const SEEN_ON = '1987-06-05';

/** Letters that no other text comes near, even to a search that forgives slips. */
export const rareWord = () =>
  Array.from({ length: 12 }, () => 'bcdfghjklmnpqrvwxz'[randomInt(18)]).join('');

/** A post, a list and a comment, with `word` in every text. */
export async function makeRecords(
  member,
  { work, word = rareWord(), visibility = 'public', under },
) {
  const post = await member.post(work, {
    rating: 5,
    body: word,
    consumedOn: '2020-02-02',
    visibility,
  });
  const list = await member.list([], { title: word, criterion: word, visibility });
  await member.call('POST /lists/:id/items', {
    params: list,
    body: { workId: work.id, note: word },
  });
  return { word, post, list, comment: await member.comment(under ?? post, word) };
}

/**
 * A member who has used every feature in public, and has exchanged a follow, a like and a comment
 * with each of `circle`. Their handle is a rare word, which is also in every text they wrote.
 */
export async function furnishedMember(world, { works, artist, circle = [] }) {
  const word = rareWord();
  const member = await world.member({ handle: word, bio: word });
  const [work, ...otherWorks] = works;
  const [avatarUrl, records] = await Promise.all([
    giveAvatar(member),
    makeRecords(member, { work, word }),
    member.call('PUT /archive/works/:id', {
      params: work,
      body: { kind: 'liked', seenOn: [SEEN_ON] },
    }),
    member.call('PUT /archive/artists/:id', { params: artist, body: {} }),
    ...otherWorks.map((other) => member.post(other, { rating: 5 })),
  ]);
  await Promise.all(
    circle.flatMap((friend) => [
      member.follow(friend),
      member.like(friend.records.post),
      member.comment(friend.records.post, word),
      friend.follow(member),
      friend.like(records.post),
      friend.comment(records.post),
    ]),
  );
  return { ...member, avatarUrl, records };
}

/** Letterboxd's ratings.csv. */
export const ratingsFile = (titles: string[]) =>
  [
    'Date,Name,Year,Letterboxd URI,Rating',
    ...titles.map((title, n) => `2020-02-02,${title},2000,https://boxd.it/${n},5`),
  ].join('\n');

/** Runs what waits in the job queue, and nothing that is only scheduled. */
const runQueuedJobs = (world) =>
  runOnce({
    pgPool: world.db.pool,
    taskList: mapValues(JOBS, (_, name) => (payload) => world.runJob(name, payload)),
    logger: new Logger(() => () => {}),
    noHandleSignals: true,
  });

/** Imports ratings as "Only me". The first title is one that the catalog lacks. */
export async function importFilms(world, member, titles) {
  const body = fileForm(ratingsFile(titles), `${member.handle}.csv`);
  const { id } = await member.call('POST /imports', { body });
  const params = { id };
  await runQueuedJobs(world);
  const { items } = await member.call('GET /imports/:id/titles', {
    params,
    query: { outcome: 'added' },
  });
  await member.call('POST /imports/:id/apply', { params, body: {} });
  await runQueuedJobs(world);
  assert.equal((await member.call('GET /imports/:id', { params })).state, 'done');
  return { id, titleId: items[0].id };
}
