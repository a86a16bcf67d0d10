import { expect, test } from './fixtures';
import { drag } from './pointers';

test('a like, a comment and a follow reach the author as unread activity', async ({
  app,
  world,
}) => {
  const [[author, fan], work] = await Promise.all([world.members(2), world.work()]);
  const post = await author.post(work, { body: 'Talk to me' });
  await app.openAs(fan, `/users/${author.handle}`);
  await app.button(/^Follow/).click();
  await app.link('1 follower').click();
  await app.link(new RegExp(`@${fan.handle}`)).click();
  await app.link('1 following').click();
  await expect(app.button(`Unfollow ${author.handle}`)).toBeVisible();
  await app.link(new RegExp(`@${author.handle}`)).click();

  await app.button('Like, 0 likes').click({ clickCount: 3 });
  await app.link('0 comments').click();
  await app.field('Comment').fill('Gladly');
  await app.button('Send').dblclick();
  await expect(app.field('Comment')).toBeEmpty();
  await expect(app.text('Gladly')).toBeVisible();
  await app.back();
  await expect(app.button('Unlike, 1 like')).toBeVisible();
  await expect(app.link('1 comment')).toBeVisible();
  await expect
    .poll(() => author.call('GET /posts/:id', { params: post }))
    .toMatchObject({ likeCount: 1, commentCount: 1 });

  await app.openAs(author);
  await app.link('Activity, unread').click();
  for (const deed of [/Started following you/, /Liked your post/])
    await expect(app.link(deed)).toBeVisible();
  await app.link(/Commented on your post/).click();
  await app.choose('Comment', 'Delete', 'Delete');
  await expect(app.button('0 comments')).toBeVisible();
  await app.back();
  await expect(app.link(/Liked your post/)).toBeVisible();
  await expect(app.link(/Commented on your post/)).toBeHidden();
  await app.back();
  await expect(app.link('Activity')).toBeVisible();

  await fan.comment(post, 'Once more');
  await app.goToTab('Home');
  await app.link('Activity, unread').click();
  await expect(app.text('Once more')).toBeVisible();
});

test('a comment at the end of a long thread comes into view, and what is typed meanwhile stays', async ({
  app,
  network,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  const post = await member.post(work);
  await Promise.all(Array.from({ length: 25 }, () => member.comment(post)));
  await app.openAs(member, `/posts/${post.id}`);

  const release = await network.hold('POST /posts/:id/comments');
  await app.field('Comment').fill('The last word');
  await app.button('Send').click();
  await app.field('Comment').fill('And another thing');
  release();
  await expect(app.text('The last word')).toBeInViewport();
  await expect(app.field('Comment')).toHaveValue('And another thing');
  await app.button('Send').click();
  await expect(app.field('Comment')).toBeEmpty();
  expect((await member.call('GET /posts/:id', { params: post })).commentCount).toBe(27);
});

test('the people offered on an empty feed stay in place while some are followed', async ({
  app,
  network,
  world,
}) => {
  const [[newcomer, ...others], work] = await Promise.all([world.members(3), world.work()]);
  await Promise.all(others.map((other) => other.post(work, { rating: 5 })));
  await world.runJob('recommendations');
  await app.openAs(newcomer);
  const buttons = app.button(/^(Follow|Unfollow) /);
  await buttons.nth(1).waitFor();
  const places = () =>
    buttons.evaluateAll((all) => all.map((button) => button.getBoundingClientRect().y));
  const before = await places();

  // Whoever is offered first, the feed is sure to fill.
  await newcomer.follow(others[0]);
  await network.replyTo('GET /feed', () => buttons.first().tap());
  await buttons.nth(1).tap();
  await expect(app.button(/^Unfollow/)).toHaveCount(2);
  expect(await places()).toEqual(before);

  await drag('finger', app.heading('People to follow'), 0, 200);
  await expect(buttons).toHaveCount(0);
  await expect(app.card().first()).toBeVisible();
});
