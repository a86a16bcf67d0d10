import { rareWord } from '../support/furnish';
import { expect, test } from './fixtures';

test('For you follows new signals, narrows by type, and takes Later and Not for me', async ({
  app,
  page,
  world,
}) => {
  const [member, other] = await world.members(2);
  const albums = await Promise.all(
    ['Blue', 'Kind of Blue', 'Homogenic'].map((title) => world.bundled(title, 'music')),
  );
  await Promise.all([member.archive(albums[0]), other.list(albums)]);
  await app.openAs(member, '/search');
  const tiles = page.getByRole('group').filter({ has: app.button('Not for me') });
  const popularHint = app.text(/^Like or rate a few works/);
  await expect(popularHint).toBeVisible();

  await tiles.first().getByRole('link').click();
  await app.button('Archive').click();
  await app.radio(/^Liked/).click();
  await app.back();
  await expect(app.link(/Because you liked/).first()).toBeVisible();
  await expect(popularHint).toBeHidden();
  await expect(app.heading('Lists for you')).toBeVisible();

  await app.radio('Book').click();
  const { works } = await member.call('GET /recommendations', { query: { type: 'book' } });
  const books = works.map(({ work }) => work.title);
  await expect
    .poll(() => tiles.evaluateAll((all) => all.map((tile) => tile.ariaLabel)))
    .toEqual(books);
  await app.searchBox.fill('amelie');
  await expect(app.heading('For you')).toBeHidden();
  await app.button('Clear the search').click();
  await expect(app.radio('Book')).toBeChecked();

  const [unwanted, wanted] = books;
  await app.button('Not for me', app.group(unwanted)).click();
  await expect(app.group(unwanted)).toBeHidden();
  await app.button('Undo').click();
  await expect(app.group(unwanted)).toBeVisible();

  await app.button('Later', app.group(wanted)).click();
  await expect(app.group(wanted)).toBeHidden();
  await app.goToTab('Profile');
  await app.tab('Archive').click();
  await app.radio('Later').click();
  await expect(page.getByRole('link', { name: wanted })).toBeVisible();
});

test('a taste match opens onto shared loves, disagreements and what is new', async ({
  app,
  world,
}) => {
  const [[me, them], [loved, disputed, unseen, ...middling]] = await Promise.all([
    world.members(2),
    world.works(12),
  ]);
  await Promise.all([
    ...[me, them].flatMap((member) => [
      member.post(loved, { rating: 5 }),
      ...middling.map((work) => member.post(work, { rating: 3 })),
    ]),
    me.post(disputed, { rating: 1 }),
    them.post(disputed, { rating: 5 }),
    them.post(unseen, { rating: 5 }),
    them.archive(unseen),
    them.list([unseen], { title: 'Overlooked' }),
  ]);
  const row = ({ title }) => app.link(new RegExp(`^${title}`));
  await app.openAs(me, `/users/${them.handle}`);
  await app.link(/ taste 11 works in common/).click();

  for (const [tab, work] of [
    ['Both love', loved],
    ['Disagree', disputed],
    ['New to you', unseen],
  ]) {
    await app.tab(tab).click();
    await expect(app.link(/^Work /)).toHaveText([new RegExp(work.title)]);
  }
  await row(unseen).click();
  await app.tab('Archived by').click();
  await expect(app.text(`@${them.handle} · Liked`)).toBeVisible();
  await app.tab('In lists').click();
  await expect(app.link(/^Overlooked/)).toBeVisible();
});

test("a member's records are filtered and sorted, and each bar of their taste opens its own", async ({
  app,
  world,
}) => {
  const [[owner, viewer], [film, book]] = await Promise.all([
    world.members(2),
    world.worksFrom([
      { year: 1974, genres: ['noir'] },
      { type: 'book', year: 2011, genres: ['poetry'] },
    ]),
  ]);
  const artist = await world.artist({ name: rareWord() }, [film]);
  await owner.post(film, { rating: 5, consumedOn: '2021-03-09' });
  await owner.post(book, { rating: 2, consumedOn: '2022-07-01' });
  await owner.post(film, { rating: 5, consumedOn: '2021-03-10', visibility: 'private' });
  await Promise.all([owner.archive(film), owner.archive(book)]);
  const expectOnly = ({ title }) => expect(app.card()).toHaveText([new RegExp(title)]);
  const top = async ({ title }) => (await app.card(title).boundingBox()).y;
  async function pick(filter, option) {
    await app.button(new RegExp(`^${filter}: `)).click();
    await app.radio(option, app.sheet).click();
  }

  await app.openAs(viewer, `/users/${owner.handle}`);
  await app.button('Search and filter').click();
  await pick('Sort', 'Highest rated');
  await expect.poll(async () => (await top(book)) - (await top(film))).toBeGreaterThan(0);
  await pick('Type', 'Book');
  await expectOnly(book);
  await app.tab('Archive').click();
  await expect(app.link(/^Work /)).toHaveAccessibleName(new RegExp(`^${book.title} · Book`));
  await pick('Rating', '5 stars');
  await app.button('Clear the filters').click();
  await expect(app.link(/^Work /)).toHaveCount(2);

  await app.button('Search and filter').click();
  await app.searchBox.fill(film.title);
  await pick('Sort', 'Oldest');
  await app.tab('List').click();
  await app.tab('Post').click();
  await expect(app.searchBox).toHaveValue(film.title);
  await expectOnly(film);

  await app.link('Taste').click();
  for (const bar of ['5 stars', 'March', 'Noir', '1970s', artist.name]) {
    await app.link(new RegExp(`^${bar}: 1 record`)).click();
    await expectOnly(film);
    await app.back();
  }
  await pick('Period', '2022');
  await expect(app.link('0 Film')).toBeVisible();
  await app.link('1 Book').click();
  await expectOnly(book);
});
