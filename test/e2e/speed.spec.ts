import { holdRequests, settle } from '../../dev/held-requests';
import { expect, test } from './fixtures';

/** A member whose feed holds three posts, and is saved on this device. */
async function openFeed({ app, page, world }) {
  const [[me, friend], works] = await Promise.all([world.members(2), world.works(3)]);
  await me.follow(friend);
  const posts = await Promise.all(works.map((work) => friend.post(work)));
  await app.openAs(me);
  await expect(app.card()).toHaveCount(3);
  await page.waitForFunction((id) => localStorage.cache?.includes(id), posts[0].id);
  return { me, friend, works, posts };
}

test('a returning member sees their feed before any request answers', async ({
  app,
  page,
  world,
}) => {
  const { works } = await openFeed({ app, page, world });
  await holdRequests(page);
  await page.reload();
  for (const { title } of works) await expect(app.card(title)).toBeInViewport();
});

test('a like changes one card, and nothing else on the page', async ({ app, page, world }) => {
  const { works } = await openFeed({ app, page, world });
  const card = app.card(works[1].title);
  await settle(page);
  const changes = await card.evaluateHandle((liked) => {
    const places = new Set();
    new MutationObserver((records) => {
      for (const { target } of records)
        places.add(liked.contains(target) ? 'the card' : (target.outerHTML ?? target.data));
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
    return places;
  });
  await Promise.all([page.waitForResponse('**/like'), app.button('Like, 0 likes', card).tap()]);
  await app.button('Unlike, 1 like', card).waitFor();
  await settle(page);
  expect(await changes.evaluate((places) => [...places])).toEqual(['the card']);
});

test('each main screen asks for all that it needs at once', async ({ app, page, world }) => {
  const { me, friend, works, posts } = await openFeed({ app, page, world });
  const [list, artist] = await Promise.all([me.list(works), world.artist({}, works)]);
  const releaseInRounds = await holdRequests(page);
  for (const address of [
    '/',
    '/search',
    '/profile',
    `/users/${friend.handle}`,
    `/works/${works[0].id}`,
    `/artists/${artist.id}`,
    `/posts/${posts[0].id}`,
    `/lists/${list.id}`,
  ]) {
    await page.goto(address);
    expect.soft(await releaseInRounds(), address).toHaveLength(1);
  }
});

test('a list goes on past its second page in a window nearly as tall as a page', async ({
  app,
  page,
  world,
}) => {
  const cursors = new Set();
  page.on('requestfinished', (request) => {
    const cursor = new URL(request.url()).searchParams.get('cursor');
    if (cursor) cursors.add(cursor);
  });
  await page.setViewportSize({ width: 390, height: 1400 });
  await app.openAs(await world.member(), '/genres/drama');
  await expect.poll(() => cursors.size).toBe(1);
  await settle(page);
  await page.mouse.move(195, 500);
  for (const distance of [1000, 1000, 1000]) await page.mouse.wheel(0, distance);
  await expect.poll(() => cursors.size).toBeGreaterThan(1);
});

test('the script is small, compressed and cached for good, and the page that names it is not', async ({
  request,
}) => {
  const home = await request.get('/');
  expect(home.headers()['cache-control']).toBe('no-cache');
  const [, script] = /<script src="([^"]+)"/.exec(await home.text());
  for (const encoding of ['br', 'gzip']) {
    const reply = await request.get(script, { headers: { 'accept-encoding': encoding } });
    expect(reply.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
    });
    // One import of Reanimated would break this.
    expect((await reply.body()).length).toBeLessThan(3_000_000);
  }
});

test('Chromium finds the web app installable', async ({ playwright, launchOptions, world }) => {
  // The other tests run in private windows, where nothing can be installed.
  const profile = await playwright.chromium.launchPersistentContext('', launchOptions);
  try {
    const page = await profile.newPage();
    await page.goto(world.url);
    const devtools = await profile.newCDPSession(page);
    expect(await devtools.send('Page.getAppManifest')).toMatchObject({
      errors: [],
      manifest: { name: 'Taste Archive' },
    });
    expect(await devtools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
  } finally {
    await profile.close();
  }
});
