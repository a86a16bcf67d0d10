import { sql } from '../../server/src/db/sql';
import { rareWord } from '../support/furnish';
import { expect, test } from './fixtures';
import { centreOf, drag, POINTERS } from './pointers';

const ROW_HEIGHT = 82;

const itemsOf = async (member, list) =>
  (await member.call('GET /lists/:id/items', { params: list, query: { limit: 500 } })).items;
const titlesOf = async (member, list) =>
  (await itemsOf(member, list)).map(({ work }) => work.title);
const handleOf = (row) => row.locator('..').getByTestId('drag-handle');

test('a list is made, filled, given a note, has a work removed and brought back, and is deleted', async ({
  app,
  world,
}) => {
  const word = rareWord();
  const [member, [one, two]] = await Promise.all([
    world.member(),
    world.worksFrom([{ title: `${word} one` }, { title: `${word} two` }]),
  ]);
  await app.openAs(member, '/profile?tab=list');
  await app.link('New list').click();
  await app.button('Create').click();
  await expect(app.field('Title')).toHaveAccessibleDescription('Give the list a title');
  await app.field('Title').fill('🎬'.repeat(81));
  await expect(app.field('Title')).toHaveAccessibleDescription('Use at most 80 characters');
  await app.field('Title').fill('Rainy days');
  await app.field('Criterion').fill('It rains in each');
  await app.button('Create').click();

  await app.link('Find the first work').click();
  await app.searchBox.fill(word);
  for (const { title } of [one, two]) {
    await app.button(new RegExp(`^${title}`)).click();
    await expect(app.text(`Added ${title}`)).toBeVisible();
  }
  await app.back();
  await app.link('Edit list').click();

  const first = app.group(`1. ${one.title}`);
  await app.button('Add a note', first).click();
  await app.field('Note').fill('The last scene');
  await app.button('Save note').click();
  await app.button('Note: The last scene', first).waitFor();
  await app.button('Remove', first).click();
  await expect(app.group(`1. ${two.title}`)).toBeVisible();
  await app.button('Undo').click();
  await expect(app.button('Note: The last scene', first)).toBeVisible();
  const [list] = await member.readAll('GET /users/:handle/lists', { params: member });
  await expect
    .poll(() => itemsOf(member, list))
    .toMatchObject([{ work: one, note: 'The last scene' }, { work: two }]);

  await app.field('Title').fill('Wet days');
  await app.button('Save').click();
  await expect(app.text('2 works')).toBeVisible();
  await app.back();
  await app.link(/^Wet days 2 works/).click();
  await app.choose('List', 'Delete', 'Delete');
  await expect(app.text('No lists yet')).toBeVisible();
});

test('works move by keys, mouse and finger, and go back when the server refuses', async ({
  app,
  page,
  network,
  world,
}) => {
  const [member, works] = await Promise.all([world.member(), world.works(4)]);
  const list = await member.list(works);
  const row = (index) => app.group(new RegExp(works[index].title));
  async function expectOrder(...order) {
    const titles = order.map((index) => works[index].title);
    for (const [place, title] of titles.entries())
      await expect(app.group(`${place + 1}. ${title}`)).toBeVisible();
    await expect.poll(() => titlesOf(member, list)).toEqual(titles);
  }
  await app.openAs(member, `/lists/${list.id}`);
  await app.link('Edit list').click();

  await expect(app.button('Move up', row(0))).toBeDisabled();
  await app.button('Move down', row(0)).press('Enter');
  await expectOrder(1, 0, 2, 3);
  await page.keyboard.press('Enter');
  await expectOrder(1, 2, 0, 3);
  await app.button('Move up', row(3)).click();
  await expectOrder(1, 2, 3, 0);

  await drag('mouse', handleOf(row(1)), 0, 2 * ROW_HEIGHT);
  await expectOrder(2, 3, 1, 0);
  await drag('finger', handleOf(row(0)), 0, -3 * ROW_HEIGHT);
  await expectOrder(0, 2, 3, 1);

  await network.refuse('PATCH /lists/:id/items/:workId');
  await app.button('Move down', row(0)).click();
  await expect(app.text(/unavailable right now/)).toBeVisible();
  await expectOrder(0, 2, 3, 1);
});

test('a list of 500 draws few rows, scrolls under a work held at its edge, and takes no more', async ({
  app,
  page,
  world,
}) => {
  const [member, extra] = await Promise.all([world.member(), world.work({ title: rareWord() })]);
  const list = await member.list();
  await world.db.run(sql`
    INSERT INTO list_items (list_id, work_id, position)
    SELECT ${list.id}, id, row_number() OVER () - 1 FROM works
    WHERE source = 'bundled' AND merged_into IS NULL AND id <> ${extra.id} LIMIT 500`);
  const before = await titlesOf(member, list);
  const rows = app.group(/^\d+\. /);
  const drawnPlaces = async () =>
    (await rows.evaluateAll((all) => all.map((row) => row.ariaLabel))).map(parseFloat);
  await app.openAs(member, `/lists/${list.id}/edit`);

  const start = await centreOf(handleOf(app.group(/^1\. /)));
  const finger = await POINTERS.finger(page, start);
  await finger.moveBy(0, 835 - start.y);
  await expect.poll(async () => Math.max(...(await drawnPlaces()))).toBeGreaterThan(40);
  await finger.moveBy(0, -400);
  await finger.lift();
  await expect.poll(async () => (await titlesOf(member, list))[0]).toBe(before[1]);
  const place = (await titlesOf(member, list)).indexOf(before[0]) + 1;
  expect(place).toBeGreaterThan(20);
  expect(await rows.count()).toBeLessThan(40);

  const moved = await centreOf(handleOf(app.group(`${place}. ${before[0]}`)));
  const mouse = await POINTERS.mouse(page, moved);
  await mouse.moveBy(0, 5 - moved.y);
  await expect(app.field('Title')).toBeInViewport({ timeout: 60_000 });
  await mouse.lift();
  await expect.poll(() => titlesOf(member, list)).toEqual(before);

  await app.link(/^Add works/).click();
  await app.searchBox.fill(extra.title);
  await app.button(new RegExp(`^${extra.title}`)).click();
  await expect(app.text(/500|list is full/)).toBeVisible();
});
