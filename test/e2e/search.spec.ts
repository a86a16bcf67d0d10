import { rareWord } from '../support/furnish';
import { expect, test } from './fixtures';

test('results follow the typing with no flicker, ignore a late reply, and leave a recent search', async ({
  app,
  page,
  network,
  world,
}) => {
  const [amelie, parasite] = [app.link(/^Amélie Film/), app.link(/^Parasite Film · 2019/)];
  await app.openAs(await world.member(), '/search');
  await app.searchBox.fill('amelie');
  await expect(amelie).toBeVisible();

  const release = await network.hold('GET /search/works', 'q=alien');
  await Promise.all([page.waitForRequest(/q=alien$/), app.searchBox.fill('alien')]);
  await expect(amelie).toBeVisible();
  await app.searchBox.fill('parasit');
  await expect(parasite).toBeVisible();
  await network.replyTo('GET /search/works', release);
  await expect(app.link(/^Alien Film/)).toBeHidden();

  await parasite.click();
  await app.link('Thriller').click();
  await expect(app.heading('Thriller')).toBeVisible();
  await app.radio('Book').click();
  await expect(app.link(/ Film · /)).toHaveCount(0);
  await expect(app.link(/ Book · /).first()).toBeVisible();

  await page.goto('/search');
  await expect(app.group('Recent searches').getByRole('button')).toHaveText(['parasit', 'Clear']);
  await app.button('parasit').click();
  await expect(parasite).toBeVisible();
  await app.button('Clear the search').click();
  await app.button('Clear recent searches').click();
  await expect(app.group('Recent searches')).toBeHidden();
});

test('a result that has the focus never turns into another work', async ({
  app,
  network,
  world,
}) => {
  await app.openAs(await world.member(), '/search?q=amelie');
  const result = await app.link(/^Amélie Film/).elementHandle();
  const release = await network.hold('GET /search/works', 'q=parasit');
  await app.searchBox.fill('parasit');
  await result.focus();
  release();
  await expect(app.link(/^Parasite Film · 2019/)).toBeVisible();
  expect(await result.textContent()).toContain('Amélie');
});

test('Search pages through works, finds lists and users, and says when sources are missing', async ({
  app,
  context,
  network,
  world,
}) => {
  const word = rareWord();
  const [member, other] = await Promise.all([world.member(), world.member({ handle: word })]);
  await other.list([], { title: `${word} favourites` });
  await world.worksFrom(Array.from({ length: 25 }, (_, n) => ({ title: `${word} part ${n}` })));
  const found = await member.readAll('GET /search/works', { query: { q: word } });
  await app.openAs(member, `/search?q=${word}`);
  await app.link(new RegExp(`^${found[0].title} `)).waitFor();
  await app.scrollTo(app.link(new RegExp(`^${found[24].title} `)));

  await app.tab('Lists').click();
  await expect(app.link(new RegExp(`^${word} favourites`))).toBeVisible();
  await app.tab('Users').click();
  await expect(app.button(`Follow ${word}`)).toBeVisible();

  await network.intercept('GET /search/works', (call) =>
    call.fulfill({
      json: { items: [found[0]], nextCursor: null, note: 'Some sources unavailable' },
    }),
  );
  await app.tab('Works').click();
  await app.searchBox.fill(`${word} part`);
  await expect(app.text('Some sources unavailable')).toBeVisible();

  await context.setOffline(true);
  await app.text('Offline').waitFor();
  await app.searchBox.fill('something else');
  await expect(app.text('Not saved on this device')).toBeVisible();
});

test('a missing work is added from Upload and from Search, after a look at close matches', async ({
  app,
  world,
}) => {
  const [book, album] = [rareWord(), rareWord()];
  await app.openAs(await world.member(), '/upload');
  await app.radio('Book').click();
  await app.searchBox.fill(book);
  await app.text(`Nothing found for “${book}”`).waitFor();
  await app.link('Add a work').click();
  await app.button('Add').click();
  await expect(app.field('Year')).toHaveAccessibleDescription('Enter a year, such as 1999');
  await app.field('Year').fill('1987');
  await app.field('Creator').fill('Ana Reis');
  await app.button('Add').click();
  await expect(app.button('Publish')).toBeVisible();
  await expect(app.text('Book · 1987 · Ana Reis')).toBeVisible();
  await app.button('Close').click();
  await expect(app.link(new RegExp(`^${book}`))).toBeVisible();

  await app.goToTab('Search');
  await app.searchBox.fill(album);
  await app.link('Add a work').click();
  await expect(app.field('Title')).toHaveValue(album);
  await app.radio('Book').click();
  await app.field('Title').fill(book.toUpperCase());
  await expect(app.button(new RegExp(`^${book} Book`))).toBeVisible();
  await app.radio('Music').click();
  await app.field('Title').fill(album);
  await app.field('Year').fill('2003');
  await app.button('Add').click();
  await expect(app.text('Music · 2003 · Member-added')).toBeVisible();
});
