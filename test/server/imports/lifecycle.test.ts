import { expect, test, vi } from 'vitest';
import { DAY } from '../../../server/src/clock';
import { createQueries } from '../../../server/src/db/queries';
import { sql } from '../../../server/src/db/sql';
import { JOBS } from '../../../server/src/jobs/all';
import { startJobs } from '../../../server/src/jobs/runner';
import { goodreads, letterboxd } from '../../support/export-files';
import { openWorld, refusal } from '../world';
import { importer, titlesOf } from './importer';

const world = await openWorld();
const stranger = await world.member();

const books = (stem = 'Book') =>
  goodreads(
    { Title: `${stem} A`, 'My Rating': 5, 'Date Read': '2023/01/01', Bookshelves: 'fav' },
    { Title: `${stem} B`, 'My Rating': 4, 'Date Read': '2022/01/01', Bookshelves: 'lent' },
    { Title: `${stem} C`, 'Private Notes': 'A secret', 'Date Read': '2021/01/01' },
    { Title: `${stem} D`, Author: `${stem} Writer`, 'Exclusive Shelf': 'to-read' },
  );
const counts = async (member, viewer?) =>
  (await Promise.all([member.posts(viewer), member.archive(viewer), member.lists(viewer)])).map(
    ({ length }) => length,
  );
const exists = async ({ id }) =>
  (await stranger.attempt('GET /works/:id', { params: { id } })).status === 200;

test('an import is "Only me" until it is published, and a private note stays so', async () => {
  const member = await importer(world);
  const done = await member.bring(books());
  expect([await counts(member), await counts(member, stranger)]).toEqual([
    [3, 2, 2],
    [0, 0, 0],
  ]);

  expect(await member.publish(done)).toMatchObject({ visibility: 'public' });
  expect(await counts(member, stranger)).toEqual([2, 2, 2]);
  expect((await stranger.call('GET /search/lists', { query: { q: 'lent' } })).items).toHaveLength(
    1,
  );
});

test('publishing leaves alone what the member has set to "Only me"', async () => {
  const member = await importer(world);
  const done = await member.bring(books(), 'public');
  const [[post], [{ id }]] = [await member.posts(), await member.lists()];
  await member.edit(post, { visibility: 'private' });
  await member.call('PATCH /lists/:id', { params: { id }, body: { visibility: 'private' } });
  await member.publish(done);
  expect(await counts(member, stranger)).toEqual([1, 2, 1]);
});

test("2,000 public rows reach nobody's feed or activity", async () => {
  const [member, follower] = [await importer(world), await world.member()];
  await follower.follow(member);
  const today = world.clock.now().toISOString().slice(0, 10);
  const rows = Array.from({ length: 2000 }, (_, row) => ({
    Date: today,
    Name: `Reel ${row % 40}`,
    'Letterboxd URI': `entry ${row}`,
    Rating: 5,
  }));
  const done = await member.bring(letterboxd.diary(...rows), 'public');
  expect(done.summary.records.posts).toBe(2000);
  for (const scope of ['following', 'everyone'])
    expect(await follower.readAll('GET /feed', { query: { scope } })).toEqual([]);
  expect(await follower.readAll('GET /activity')).toEqual([]);
});

test('an entry that the member has only gains dates, and Undo takes them back', async () => {
  const member = await importer(world);
  const { id } = await world.work({ title: 'Owned' });
  await member.call('PUT /archive/works/:id', {
    params: { id },
    body: { kind: 'later', seenOn: ['2010-01-01'] },
  });
  const done = await member.bring(
    letterboxd.diary(
      ...['2010-01-01', '2020-02-02'].map((day) => ({ Name: 'Owned', 'Watched Date': day })),
    ),
  );
  expect(await member.shelf()).toEqual(['Owned: later 2010-01-01 2020-02-02']);
  expect(await member.shelf(stranger)).toEqual(['Owned: later']);
  await member.undo(done);
  expect(await member.shelf()).toEqual(['Owned: later 2010-01-01']);
});

test('Undo keeps what was edited, and the works that anyone still records', async () => {
  const member = await importer(world);
  const done = await member.bring(books('Undo'));
  const [[a, b, c], [, d], [fav]] = [
    await member.posts(),
    await member.archive(),
    await member.lists(),
  ];
  const { credits } = await member.call('GET /works/:id', { params: { id: d.work.id } });
  await member.edit(a, { body: 'Mine now' });
  await member.call('PATCH /lists/:id', { params: { id: fav.id }, body: { title: 'Kept' } });
  await member.save(c.work, 'liked');
  await stranger.post(b.work, { visibility: 'private' });

  expect(await member.undo(done)).toMatchObject({ state: 'undone' });
  expect(await member.posts()).toMatchObject([{ body: 'Mine now' }]);
  expect(await member.shelf()).toEqual(['Undo C: liked 2021-01-01']);
  expect((await member.lists()).map(({ items }) => titlesOf(items))).toEqual([['Undo A']]);
  expect(await Promise.all([a, b, c, d].map(({ work }) => exists(work)))).toEqual([
    true,
    true,
    true,
    false,
  ]);
  expect(
    await member.attempt('GET /artists/:id', { params: { id: credits[0].artist.id } }),
  ).toMatchObject(refusal(404, 'not_found'));

  await member.bring(books('Undo'));
  expect(await counts(member)).toEqual([3, 2, 2]);
});

test('Undo goes through when a work that it added was marked "Not for me"', async () => {
  const member = await importer(world);
  const done = await member.bring(books('Dismissed'));
  const [{ work }] = await member.posts();
  await member.call('PUT /dismissals/:workId', { params: { workId: work.id } });
  expect(await member.undo(done)).toMatchObject({ state: 'undone' });
});

test('a file needs no name', async () => {
  const member = await importer(world);
  expect(await member.preview(books('Nameless'), '')).toMatchObject({ state: 'ready' });
});

test('each step needs its state, and is safe to send again', async () => {
  const member = await importer(world);
  const uploaded = await member.upload(books());
  const status = async (route) =>
    (await member.attempt(route, { params: { id: uploaded.id }, body: {} })).status;
  expect(uploaded).toMatchObject({ state: 'matching', progress: 0, summary: null });
  expect(await status('POST /imports/:id/apply')).toBe(409);

  await member.runJob('preview-import', uploaded);
  expect([
    await status('POST /imports/:id/publish'),
    await status('POST /imports/:id/undo'),
  ]).toEqual([409, 409]);

  await member.apply(uploaded);
  expect(await member.apply(uploaded, 'public')).toMatchObject({
    state: 'done',
    visibility: 'private',
  });
  expect(await status('DELETE /imports/:id')).toBe(409);

  await member.undo(uploaded);
  await member.undo(uploaded);
  expect([await status('POST /imports/:id/apply'), await status('DELETE /imports/:id')]).toEqual([
    409, 204,
  ]);
  expect(await member.readAll('GET /imports')).toEqual([]);
});

test("another member's import does not exist", async () => {
  const member = await importer(world);
  const { id } = await member.preview(books());
  for (const route of [
    'GET /imports/:id',
    'GET /imports/:id/titles',
    'GET /imports/:id/skipped',
    'DELETE /imports/:id',
    'POST /imports/:id/apply',
    'POST /imports/:id/publish',
    'POST /imports/:id/undo',
  ]) {
    expect(
      await stranger.attempt(route, { params: { id }, query: { outcome: 'added' } }),
    ).toMatchObject(refusal(404, 'not_found'));
  }
  expect(await stranger.readAll('GET /imports')).toEqual([]);
});

/** Runs a job on a database whose statements fail where `fails` says so. */
function runFailing(name, payload, fails) {
  const failing = (db) =>
    createQueries(
      (statement) =>
        fails(statement) ? Promise.reject(new Error('cut off')) : db.execute(statement),
      { transaction: (work) => db.transaction((tx) => work(failing(tx))) },
    );
  return JOBS[name].run({ ...world.services, bulkDb: failing(world.db) }, payload).then(
    () => true,
    (error) => (error.message === 'cut off' ? false : Promise.reject(error)),
  );
}

test('jobs that are cut off at every statement, two at a time, end as one that ran through', async () => {
  const member = await importer(world);
  const { id } = await member.upload(books('Cut'));
  async function limpThrough(name) {
    const cutAfter = (left) => runFailing(name, { id, userId: member.id }, () => left-- <= 0);
    let statements = 0;
    while (!(await Promise.all([cutAfter(statements++), cutAfter(statements++)])).includes(true));
    expect(statements).toBeGreaterThan(10);
  }
  await limpThrough('preview-import');
  const { summary } = await member.call('POST /imports/:id/apply', { params: { id }, body: {} });
  await limpThrough('apply-import');
  expect(await member.read({ id })).toMatchObject({ state: 'done', summary });
  expect(await counts(member)).toEqual([3, 2, 2]);
});

test('an import that keeps failing says so, and the same file then adds the rest', async () => {
  const member = await importer(world);
  const { id } = await member.preview(books('Fail'));
  await member.call('POST /imports/:id/apply', { params: { id }, body: {} });
  const fails = ({ text }) => text.includes('INSERT INTO lists');
  while (!(await runFailing('apply-import', { id, userId: member.id }, fails)));
  expect(await member.read({ id })).toMatchObject({
    state: 'failed',
    failure: expect.stringContaining('undo'),
  });
  expect(await counts(member)).toEqual([3, 2, 0]);

  await member.bring(books('Fail'));
  expect(await counts(member)).toEqual([3, 2, 2]);
});

test('an import that was uploaded while no worker ran is taken up by the next', async () => {
  const member = await importer(world);
  const { id } = await member.upload(books());
  const reaches = (state) =>
    vi.waitFor(async () => expect(await member.read({ id })).toMatchObject({ state }), 50_000);
  const jobs = startJobs(world.services);
  try {
    await reaches('ready');
    await member.call('POST /imports/:id/apply', { params: { id }, body: {} });
    await reaches('done');
  } finally {
    await jobs.stop();
  }
});

test("a file's text is kept only until it is applied, or for a week", async () => {
  const member = await importer(world);
  const copies = async () =>
    (await world.db.all(sql`SELECT FROM import_titles WHERE facts::text LIKE '%Fleeting%'`)).length;
  const file = goodreads({ Title: 'Moth', 'My Review': 'Fleeting' });
  const [done] = [await member.bring(file), await member.preview(file)];
  expect(await copies()).toBe(1);

  world.clock.advance(8 * DAY);
  await world.runJob('expire-imports');
  expect(await copies()).toBe(0);
  expect(await member.readAll('GET /imports')).toEqual([done]);
});

test('erasing a member takes their imports along, and a job of theirs then adds nothing', async () => {
  const member = await importer(world);
  await member.bring(books());
  const { id } = await member.preview(books('Late'));
  await member.call('POST /imports/:id/apply', { params: { id }, body: {} });
  await member.call('POST /me/deletion');
  world.clock.advance(31 * DAY);
  await world.runJob('erase');
  await member.runJob('apply-import', { id });
  expect(
    await world.db.all(sql`
      SELECT FROM imports WHERE user_id = ${member.id}
      UNION ALL SELECT FROM posts WHERE author_id = ${member.id}`),
  ).toEqual([]);
});
