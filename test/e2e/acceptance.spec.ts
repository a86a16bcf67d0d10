import { uniqueHandle } from '../support/members';
import { expect, test } from './fixtures';

test('Acceptance check 1: Onboarding', async ({ app, page }) => {
  await page.goto('/');
  await app.signIn(`${uniqueHandle()}@example.test`);

  await app.field('Handle').fill('ab');
  await app.button('Continue').click();
  await expect(app.field('Handle')).toHaveAccessibleDescription('Use 3 to 20 characters');
  await expect(app.text('Pick at least 3 genres')).toBeVisible();

  await app.field('Handle').fill('film_owl');
  await app.field('Display name').fill('Film Owl');
  for (const name of ['Drama', 'Noir', 'Jazz']) await page.getByRole('checkbox', { name }).click();
  await app.button('Continue').click();
  await expect(app.heading('Taste Archive')).toBeVisible();
});

test('Acceptance check 2: Empty feed', async ({ app, page, world }) => {
  await app.openAs(await world.member());
  await expect(app.text('Follow people to see their records')).toBeVisible();

  await app.link('Search', page.getByRole('main')).click();
  await expect(app.searchBox).toBeVisible();
});

test('Acceptance check 3: Post validation', async ({ app, page, world }) => {
  const [author, follower] = await world.members(2);
  await follower.follow(author);
  await app.openAs(author, '/profile');
  await app.goToTab('Upload');
  await app.radio('Film').click();
  await app.searchBox.fill('Parasite');
  await app.link(/^Parasite Film · 2019/).click();

  await app.button('Publish').click();
  await expect(app.text('Add a rating or a few words')).toBeVisible();

  await page.getByRole('slider').tap({ position: { x: 165, y: 20 } });
  await expect(app.text('Add a rating or a few words')).toBeHidden();
  await app.button('Publish').click();
  await expect(app.heading('Post')).toBeVisible();
  await expect(app.stars(3.5)).toBeVisible();

  await app.back();
  await app.goToTab('Profile');
  await expect(app.stars(3.5, app.card('Parasite'))).toBeVisible();
  await app.openAs(follower);
  await expect(app.stars(3.5, app.card('Parasite'))).toBeVisible();
});

test('Acceptance check 4: Post from a work', async ({ app, world }) => {
  const book = await world.bundled('The Vegetarian', 'book');
  await app.openAs(await world.member(), `/works/${book.id}`);
  await app.link('Write post').click();

  await expect(app.button('Publish')).toBeVisible();
  await expect(app.heading('The Vegetarian')).toBeVisible();
  await expect(app.text('Read on')).toBeVisible();
});

test('Acceptance check 5: Archive toggle', async ({ app, world }) => {
  const film = await world.bundled('Past Lives');
  await app.openAs(await world.member(), `/works/${film.id}`);
  await app.button('Archive').click();
  await app.radio(/^Later/, app.sheet).click();
  await app.back();
  await app.goToTab('Profile');
  await app.tab('Archive').click();
  await app.radio('Later').click();
  await app.link(/^Past Lives/).click();

  await app.button('Archive: Later').click();
  await app.button('Remove', app.sheet).click();
  await app.back();
  await expect(app.text('Nothing kept for later')).toBeVisible();
});

test('Acceptance check 6: List duplicates', async ({ app, world }) => {
  const member = await world.member();
  const { id } = await member.list([], { title: 'Sunday records' });
  await app.openAs(member, `/works/${(await world.bundled('Blue', 'music')).id}`);

  for (const answer of ['Added to Sunday records', 'Already in this list']) {
    await app.button('Add to list').click();
    await app.button(/^Sunday records/, app.sheet).click();
    await expect(app.text(answer)).toBeVisible();
  }
  await expect(app.button(/^Sunday records 1 work/, app.sheet)).toBeVisible();
  expect((await member.call('GET /lists/:id', { params: { id } })).itemCount).toBe(1);
});

test('Acceptance check 7: Private lists', async ({ app, page, world }) => {
  const [[a, b], work] = await Promise.all([world.members(2), world.work()]);
  const list = await a.list([work], { title: 'Zeppelinesque' });
  expect(await b.readAll('GET /search/lists', { query: { q: list.title } })).toHaveLength(1);

  await app.openAs(a, `/lists/${list.id}/edit`);
  await page.getByRole('switch', { name: 'Private' }).click();
  await app.button('Save').click();
  await expect(app.text('Private · 1 work')).toBeVisible();

  await app.openAs(b, `/works/${work.id}`);
  await app.tab('In lists').click();
  await expect(app.text('It is in no public list yet')).toBeVisible();
  await app.back();
  await app.goToTab('Search');
  await app.searchBox.fill(list.title);
  await app.tab('Lists').click();
  await expect(app.text('No lists found for “Zeppelinesque”')).toBeVisible();
});

test('Acceptance check 8: Rating average', async ({ app, page, world }) => {
  const [[first, second, third], work] = await Promise.all([world.members(3), world.work()]);
  await first.post(work, { rating: 3 });
  await second.post(work, { rating: 4 });
  await app.openAs(third, `/works/${work.id}`);
  const average = page.getByRole('img', { name: 'Average' });
  await expect(app.card()).toHaveCount(2);
  await expect(average).toBeHidden();

  await app.link('Write post').click();
  await page.getByRole('slider').press('End');
  await app.button('Publish').click();
  await app.heading('Post').waitFor();
  await app.back();
  await expect(average).toHaveAccessibleName('Average 4.0 from 3 ratings');
});

test('Acceptance check 9: Artist page', async ({ app, world }) => {
  await app.openAs(
    await world.member(),
    `/works/${(await world.bundled('Vespertine', 'music')).id}`,
  );
  await app.link('Björk').click();
  await expect(app.text(/^1965 · Reykjav/)).toBeVisible();
  await expect(app.link(/^Homogenic/)).toBeVisible();

  await app.button('Archive').click();
  await app.back();
  await app.back();
  await app.goToTab('Profile');
  await app.tab('Archive').click();
  await app.radio('Artists').click();
  await expect(app.link(/^Björk/)).toBeVisible();
});

test('Acceptance check 10: Offline', async ({ app, context, world }) => {
  const [[member, other], film] = await Promise.all([world.members(2), world.bundled('Parasite')]);
  await member.post(film, { body: 'My own words' });
  await other.post(film, { body: `Words of ${other.handle}` });
  await app.openAs(member, '/profile');
  await app.card('My own words').waitFor();
  await app.goToTab('Home');
  await app.tab('Everyone').click();
  const toOther = app.link(new RegExp(`@${other.handle}`));
  await toOther.click();
  await app.tab('Post').waitFor();
  await app.card(`Words of ${other.handle}`).waitFor();
  await app.back();

  await context.setOffline(true);
  await app.goToTab('Profile');
  await expect(app.text('Offline')).toBeVisible();
  await expect(app.card('My own words')).toBeVisible();

  await app.goToTab('Home');
  await toOther.click();
  await expect(app.card(`Words of ${other.handle}`)).toBeVisible();
  await expect(app.button(/^Follow/)).toBeDisabled();
  await app.button(/^Follow/).click({ force: true });
  await expect(app.text(/^You are offline/)).toBeVisible();
});

test('Acceptance check 11: Blocking', async ({ app, world }) => {
  const [[a, b, c], film] = await Promise.all([world.members(3), world.bundled('Parasite')]);
  await c.post(film);
  await b.post(film);
  await app.openAs(a, '/?feed=everyone');
  await app.link(new RegExp(`@${b.handle}`)).click();
  await app.choose('Profile', 'Block', 'Block');

  await expect(app.card(c.handle)).toBeVisible();
  await expect(app.card(b.handle)).toBeHidden();
});

test('Acceptance check 12: Data deletion', async ({ app, world }) => {
  const [member, moderator] = await Promise.all([world.member(), world.moderator()]);
  await app.openAs(member, '/settings');
  await app.button('Request data deletion').click();
  await app.button('Request deletion', app.sheet).click();
  await expect(app.button('Send code')).toBeVisible();

  await app.openAs(moderator, '/settings');
  await app.link('Moderation').click();
  await app.tab('Deletion requests').click();
  await expect(app.text(`@${member.handle} · deletion_requested`)).toBeVisible();
});
