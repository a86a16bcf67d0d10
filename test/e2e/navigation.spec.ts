import { expect, test } from './fixtures';
import { drag } from './pointers';

test('the feed pages, keeps its place behind a post, and goes to the top and refreshes on demand', async ({
  app,
  page,
  network,
  world,
}) => {
  const [[author, reader], work] = await Promise.all([world.members(2), world.work()]);
  await reader.follow(author);
  for (let n = 45; n >= 1; n--) await author.post(work, { body: `Record ${n}` });
  await app.openAs(reader);
  await app.text('Record 1').waitFor();

  await author.post(work, { body: 'Between pages' });
  const mend = await network.refuse('GET /feed');
  await app.scrollTo(app.button('Retry'));
  mend();
  await app.button('Retry').press('Enter');
  const record = app.text('Record 30');
  await app.scrollTo(record);
  await record.hover();
  const place = await record.boundingBox();
  for (const goBack of [app.back, () => page.goBack()]) {
    await record.click();
    await app.heading('Post').waitFor();
    await goBack();
    await app.tab('Following').waitFor();
    await expect.poll(() => record.boundingBox()).toEqual(place);
  }
  await app.goToTab('Search');
  await app.goToTab('Home');
  await expect.poll(() => record.boundingBox()).toEqual(place);
  await app.scrollTo(app.text('Record 45'));

  await app.goToTab('Home');
  await expect(app.text('Record 1')).toBeInViewport();
  await drag('finger', app.text('Record 1'), 0, 200);
  await expect(app.text('Between pages')).toBeInViewport();
});

test('the tabs of a profile each page, and Settings keeps its place behind a page', async ({
  app,
  page,
  world,
}) => {
  const [member, works] = await Promise.all([world.member(), world.works(22)]);
  for (const work of works)
    await Promise.all([member.archive(work), member.list([], { title: work.title })]);
  await page.setViewportSize({ width: 390, height: 600 });
  await app.openAs(member, '/profile');
  for (const tab of ['Archive', 'List']) {
    await app.tab(tab).click();
    await app.link(new RegExp(works.at(-1).title)).waitFor();
    await app.scrollTo(app.link(new RegExp(works[0].title)));
    await app.goToTab('Profile');
    await expect(app.link('Edit profile')).toBeInViewport({ ratio: 1 });
  }

  await app.link('Settings').click();
  await app.link('Contact').click();
  await expect(app.link('hello@example.test')).toBeVisible();
  await app.back();
  await expect(app.link('Contact')).toBeInViewport();
});

test('Back, Forward, other tabs and a reload all keep the query and the segment', async ({
  app,
  page,
  world,
}) => {
  async function expectSearchAsLeft() {
    await expect(app.searchBox).toHaveValue('bjork');
    await expect(app.tab('Artists')).toHaveAttribute('aria-selected', 'true');
    await expect(page).toHaveURL((url) => url.searchParams.get('q') === 'bjork');
  }
  await app.openAs(await world.member());
  await app.tab('Everyone').click();
  await app.goToTab('Search');
  await app.searchBox.fill('bjork');
  await app.tab('Artists').click();
  await app.link(/^Björk/).click();
  await app.tab('Archived by').click();
  await expect(page).toHaveURL(/tab=archivers/);

  await page.goBack();
  await expectSearchAsLeft();
  await page.goForward();
  await expect(app.tab('Archived by')).toHaveAttribute('aria-selected', 'true');
  await app.back();
  await expectSearchAsLeft();
  await app.goToTab('Home');
  await expect(app.tab('Everyone')).toHaveAttribute('aria-selected', 'true');
  await app.goToTab('Search');
  await expectSearchAsLeft();
  await page.goBack();
  await app.tab('Everyone').waitFor();
  await page.goBack();
  await expectSearchAsLeft();
  await page.goto(`${page.url()}&q=twice`);
  await expectSearchAsLeft();
});

test('a page shows its card at once, opens once on a double tap, and can be shared', async ({
  app,
  page,
  context,
  network,
  world,
}) => {
  const [member, work] = await Promise.all([
    world.member(),
    world.work({ description: 'A lighthouse keeper waits.' }),
  ]);
  await member.post(work, { body: 'On and on. '.repeat(100) });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAs(member, '/profile');

  await expect(app.text(/^On and on/)).toHaveCSS('-webkit-line-clamp', '4');

  const release = await network.hold('GET /works/:id');
  // Both taps land before the page has covered the link, as during a phone's transition.
  await app.link(new RegExp(`^${work.title}`)).evaluate((link) => [link.click(), link.click()]);
  await expect(page).toHaveTitle(work.title);
  await expect(app.link('Write post')).toBeVisible();
  release();
  await expect(app.text('A lighthouse keeper waits.')).toBeVisible();

  await app.button('Share').click();
  await expect(app.text('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${world.url}/works/${work.id}`,
  );
  await app.back();
  await expect(app.link('Edit profile')).toBeVisible();
});

test('a sheet holds the focus, gives it back on Escape, outlasts a double tap, and closes on a tap outside', async ({
  app,
  page,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await app.openAs(member, `/posts/${(await member.post(work)).id}`);
  const opener = app.button('Post options');
  const sheetWithFocus = app.sheet.and(page.locator(':focus-within'));

  await opener.press('Enter');
  await expect(sheetWithFocus).toBeVisible();
  for (const key of [...Array(5).fill('Tab'), ...Array(5).fill('Shift+Tab')]) {
    await page.keyboard.press(key);
    await expect(sheetWithFocus).toBeVisible();
  }
  await app.button('Delete', app.sheet).press('Enter');
  await expect(sheetWithFocus).toContainText('Delete this post?');
  await page.keyboard.press('Escape');
  await expect(app.sheet).toBeHidden();
  await expect(opener).toBeFocused();

  await opener.dblclick();
  await app.button('Close', app.sheet).hover();
  await page.touchscreen.tap(26, 28);
  await expect(app.sheet).toBeHidden();
  await expect(app.heading('Post')).toBeVisible();
});

test('an address that is unknown, or not for this member, says so and leads Home', async ({
  app,
  page,
  world,
}) => {
  await app.openAs(await world.member(), '/moderation');
  for (const address of ['/works/no-such-id', '/users/%E0%A4%A', '/no/such/page']) {
    await expect(app.text('This is not available')).toBeVisible();
    await page.goto(address);
  }
  await app.button('Go back').click();
  await expect(app.tab('Following')).toBeVisible();
});
