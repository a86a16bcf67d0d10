import { expect, test } from './fixtures';

async function readerOfOnePost(world) {
  const [[reader, author], work] = await Promise.all([world.members(2), world.work()]);
  await reader.follow(author);
  const post = await author.post(work, { body: 'Loaded earlier' });
  return { reader, author, work, post };
}

test.describe('with its service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app opens with no network, keeps a draft, and publishes it once connected', async ({
    app,
    page,
    context,
    world,
  }) => {
    const { reader, work } = await readerOfOnePost(world);
    await app.openAs(reader);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await expect.poll(app.stored).toContain('Loaded earlier');

    await context.setOffline(true);
    await page.reload();
    await expect(app.text('Offline')).toBeVisible();
    await app.button('Like, 0 likes').click();
    await expect(app.text(/^You are offline/)).toBeVisible();
    await expect(app.button('Like, 0 likes')).toBeVisible();

    await app.link(new RegExp(`^${work.title}`)).click();
    await expect(app.text('Not saved on this device')).toBeVisible();
    await expect(app.button('Archive')).toBeDisabled();
    await app.link('Write post').click();
    await app.field('Your words').fill('Written on the train');
    await page.reload();
    await expect(app.field('Your words')).toHaveValue('Written on the train');
    await expect(app.button('Publish')).toBeDisabled();

    await context.setOffline(false);
    await app.button('Publish').click();
    await expect(app.card('Written on the train')).toBeVisible();
    await expect(app.text('Offline')).toBeHidden();
  });
});

test('a 503 leaves saved data on screen, and a write that is refused leaves the screen true', async ({
  app,
  page,
  network,
  world,
}) => {
  const { reader, author, work, post } = await readerOfOnePost(world);
  await app.openAs(reader);
  await expect.poll(app.stored).toContain('Loaded earlier');
  for (const route of ['GET /me', 'GET /feed']) await network.refuse(route);
  await page.reload();
  await expect(app.text(/unavailable right now/)).toBeVisible();
  await expect(app.card('Loaded earlier')).toBeVisible();

  async function expectRollback(route, before, after, choose) {
    await network.refuse(route);
    const release = await network.hold(route);
    await app.button(before).click();
    await choose?.click();
    await expect(app.button(after)).toBeVisible();
    release();
    await expect(app.button(before)).toBeVisible();
  }
  await expectRollback('PUT /posts/:id/like', 'Like, 0 likes', 'Unlike, 1 like');
  const archive = `Archive ${work.title}`;
  await expectRollback('PUT /archive/works/:id', archive, `${archive}: Seen`, app.radio(/^Seen/));

  const mend = await network.refuse('GET /users/:handle');
  await app.link(new RegExp(`@${author.handle}`)).click();
  await expect(app.text('This did not load')).toBeVisible();
  mend();
  await app.button('Retry').click();
  await expectRollback('DELETE /follows/:userId', /^Unfollow/, /^Follow/);
  await expect(app.link('1 follower')).toBeVisible();

  await network.replyTo('GET /posts/:id', () => app.text('Loaded earlier').click());
  await app.field('Comment').fill('Too late');
  await author.call('DELETE /posts/:id', { params: post });
  await app.button('Send').click();
  await expect(app.text('This is not available')).toBeVisible();
});

test('a reply that crashes a screen leads to a way out, in the dark too', async ({
  app,
  page,
  network,
  world,
}) => {
  const mend = await network.intercept('GET /feed', (call) =>
    call.fulfill({ json: { items: [{ id: 'broken' }], nextCursor: null } }),
  );
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openAs(await world.member());
  await expect(app.text('Something went wrong')).toHaveCSS('color', 'rgb(242, 237, 228)');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(20, 19, 17)');

  mend();
  await app.button('Start again').click();
  await expect(app.text('Follow people to see their records')).toBeVisible();
  expect(app.takeFaults()).toContainEqual(expect.stringMatching(/^TypeError/));
});
