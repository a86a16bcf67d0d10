import { rareWord } from '../support/furnish';
import { staff } from '../support/moderation';
import { expect, test } from './fixtures';

test('a reported post is hidden, shows its author a banner, and comes back on undo', async ({
  app,
  world,
}) => {
  const word = rareWord();
  const [author, moderator, work] = await Promise.all([world.member(), staff(world), world.work()]);
  const post = await author.post(work, { body: word });
  const statusForOthers = async () =>
    (await moderator.attempt('GET /posts/:id', { params: post })).status;
  await app.openAs(moderator, `/posts/${post.id}`);
  await app.choose('Post', 'Report', 'Send report');
  await expect(app.text('Say what is wrong')).toBeVisible();
  await app.button('Spam').click();
  await app.button('Send report').click();
  await expect(app.text(/^Thank you/)).toBeVisible();

  await app.back();
  await app.goToTab('Profile');
  await app.link('Settings').click();
  await app.link('Moderation').click();
  await app.button('Dismiss', app.card(word)).click();
  await expect(app.card(word)).toBeHidden();
  await app.button('Undo').click();
  await app.button('Hide', app.card(word)).click();
  await expect(app.card(word)).toBeHidden();
  expect(await statusForOthers()).toBe(404);

  await app.openAs(author, '/profile');
  await expect(app.card(word)).toContainText('Hidden by moderation');

  await app.openAs(moderator, '/moderation?show=hidden');
  await app.button('Undo Hide', app.card(word)).click();
  await expect(app.card(word)).toBeHidden();
  expect(await statusForOthers()).toBe(200);
});

test('a profile, a list, a comment and a member-added work can each be reported', async ({
  app,
  world,
}) => {
  const [maker, moderator] = await Promise.all([world.member(), staff(world)]);
  const work = await maker.call('POST /works', {
    body: { type: 'book', title: rareWord(), year: 2001 },
  });
  const list = await maker.list([work]);
  const comment = await maker.comment(await maker.post(work));
  async function report(menu, reason, target) {
    await app.choose(menu, 'Report', reason, 'Send report');
    await expect(app.sheet).toBeHidden();
    const reports = await moderator.reportsOn(target);
    expect(reports).toMatchObject([{ reason: `${reason}.` }]);
    await moderator.decide(reports[0], 'dismiss');
  }

  await app.openAs(await world.member(), `/users/${maker.handle}?tab=list`);
  await report('Profile', 'Spam', maker);
  await app.link(/^A list/).click();
  await report('List', 'Spam', list);
  await app.link(new RegExp(`^${work.title}`)).click();
  await report('Work', 'Duplicate', work);
  await app.link('1 comment').click();
  await report('Comment', 'Unmarked spoiler', comment);
});

test('a reported work is corrected, then merged, and its old link and draft reach the kept work', async ({
  app,
  page,
  world,
}) => {
  const [wrong, corrected] = [rareWord(), rareWord()];
  const [moderator, kept] = await Promise.all([staff(world), world.work({ title: rareWord() })]);
  const duplicate = await moderator.call('POST /works', {
    body: { type: 'film', title: wrong, year: 1990 },
  });
  await moderator.post(duplicate, { body: 'Posted before' });
  await moderator.report('work', duplicate);
  await app.openAs(moderator, '/moderation');
  await app.link(new RegExp(`^${wrong}`)).click();
  await app.link('Write post').click();
  await app.field('Your words').fill('Drafted before');
  await app.button('Close').click();
  await app.back();

  await app.link('Correct', app.card(wrong)).click();
  await app.field('Title').fill(corrected);
  await app.button('Save').click();
  await app.link('Merge', app.card(corrected)).click();
  await app.searchBox.fill(corrected);
  await app.link(new RegExp(`^${corrected}`)).click();
  await expect(app.text(/itself/)).toBeVisible();
  await app.back();
  await app.searchBox.fill(kept.title);
  await app.link(new RegExp(`^${kept.title}`)).click();
  await expect(app.text(/^1 post, 0 list items and 0 archive entries will move/)).toBeVisible();
  await app.button('Merge').click();
  await app.button('Merge', app.sheet).click();
  await expect(app.text(`Merged into ${kept.title}`)).toBeVisible();
  await expect(app.heading('Moderation')).toBeVisible();

  await page.goto(`/works/${duplicate.id}`);
  await expect(page).toHaveTitle(kept.title);
  await expect(app.card('Posted before')).toBeVisible();
  await app.back();
  await app.goToTab('Upload');
  await app.link(new RegExp(`^${kept.title}`), app.group('Drafts')).click();
  await app.button('Publish').click();
  await expect(app.card('Drafted before')).toContainText(kept.title);
});
