import { rareWord } from '../support/furnish';
import { drive } from './app';
import { expect, test } from './fixtures';
import { drag } from './pointers';

const postsOf = (member) => member.readAll('GET /users/:handle/posts', { params: member });

test.describe('at UTC−8', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a post is rated by finger, mouse and keys, and its date reads the same at UTC+13', async ({
    app,
    page,
    browser,
    world,
  }) => {
    const [member, album] = await Promise.all([world.member(), world.work({ type: 'music' })]);
    const earlier = await member.post(album, { body: 'First listen', consumedOn: '2020-01-01' });
    await app.openAs(member, `/works/${album.id}/compose`);

    const slider = page.getByRole('slider');
    await drag('finger', slider, 90, 10);
    await expect(slider).toHaveAttribute('aria-valuetext', '4.5 of 5 stars');
    await drag('mouse', slider, -170, 60);
    await expect(slider).toHaveAttribute('aria-valuetext', '0.5 of 5 stars');
    await slider.press('ArrowLeft');
    await expect(slider).toHaveAttribute('aria-valuetext', 'No rating');
    for (const key of ['End', 'ArrowRight', 'ArrowDown']) await slider.press(key);

    await app.button('Add date').click();
    await page.getByLabel('Listened on').fill('2999-01-01');
    await app.button('Publish').click();
    await expect(app.text('This date is in the future')).toBeVisible();
    await page.getByLabel('Listened on').fill('2024-03-01');
    await app.button('Publish').dblclick();
    await expect(app.text('Listened on 1 March 2024')).toBeVisible();
    expect(await postsOf(member)).toMatchObject([{ rating: 4.5 }, earlier]);

    const farEast = await browser.newPage({ timezoneId: 'Pacific/Tongatapu' });
    await drive(farEast, world).openAs(member, page.url());
    await expect(farEast.getByText('Listened on 1 March 2024')).toBeVisible();
    await farEast.close();
  });
});

test('when replies are lost, a post, a comment and a list are each made once, with their last words', async ({
  app,
  page,
  network,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);

  async function sendTwice(route, field, verb) {
    const mend = await network.loseReplies(route);
    await app.field(field).fill('First words');
    await app.button(verb).click();
    await expect(app.text(/unavailable right now/)).toBeVisible();
    mend();
    await page.reload();
    await expect(app.field(field)).toHaveValue('First words');
    await app.field(field).fill('Last words');
    await app.button(verb).click();
  }

  await app.openAs(member, `/works/${work.id}/compose`);
  await sendTwice('POST /posts', 'Your words', 'Publish');
  await expect(app.card('Last words')).toBeVisible();

  await sendTwice('POST /posts/:id/comments', 'Comment', 'Send');
  await expect(app.field('Comment')).toBeEmpty();
  await expect(app.text('Last words')).toHaveCount(2);
  await expect(app.button('1 comment')).toBeVisible();
  expect(await postsOf(member)).toMatchObject([{ body: 'Last words', commentCount: 1 }]);

  await app.link(new RegExp(`^${work.title}`)).click();
  await app.button('Add to list').click();
  await app.link('New list').click();
  await sendTwice('POST /lists', 'Title', 'Create');
  await expect(app.text('1 work')).toBeVisible();
  expect(await member.readAll('GET /users/:handle/lists', { params: member })).toMatchObject([
    { title: 'Last words' },
  ]);
});

test('an edit outlasts the app closing, shows everywhere once saved, and Delete asks first', async ({
  app,
  page,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await member.post(work, { body: 'As first written' });
  const startEditing = async () => {
    await app.text('As first written').click();
    await app.choose('Post', 'Edit');
  };
  await app.openAs(member, '/profile');
  await startEditing();
  await app.field('Your words').fill('A false start');
  await app.button('Draft saved · Discard').click();
  await app.button('Discard', app.sheet).click();
  await expect(app.field('Your words')).toHaveValue('As first written');
  await app.field('Your words').fill('On second thought');
  await app.toggle('Only me').click();

  await page.goto('/profile');
  await startEditing();
  await expect(app.field('Your words')).toHaveValue('On second thought');
  await app.button('Save').click();
  await expect(app.card('On second thought')).toContainText('Edited');
  await app.back();
  await expect(app.card('On second thought')).toContainText('Only me');

  await app.text('On second thought').click();
  await app.choose('Post', 'Delete', 'Cancel');
  await app.choose('Post', 'Delete', 'Delete');
  await expect(app.text('No posts yet')).toBeVisible();
  await expect(page).toHaveURL('/profile');
  await page.goForward();
  await expect(app.text('This is not available')).toBeVisible();
});

test('a spoiler is covered in a card, a record search, activity and its comments, until tapped', async ({
  app,
  page,
  world,
}) => {
  const twist = rareWord();
  const [[author, reader], work] = await Promise.all([world.members(2), world.work()]);
  const post = await author.post(work, { body: `It was ${twist} all along`, spoiler: true });
  await author.post(work, { body: 'Nothing given away' });
  await reader.comment(post, 'I knew it all along');
  const covers = app.button('Spoiler · tap to show');
  async function expectCovered(count) {
    await expect(covers).toHaveCount(count);
    await expect(page.locator('body')).not.toContainText('all along');
  }

  await app.openAs(author, '/profile');
  await expectCovered(1);
  await app.button('Search and filter').click();
  await app.searchBox.pressSequentially(twist);
  await expect(app.card()).toHaveCount(1);
  await expectCovered(1);

  await app.goToTab('Home');
  await app.link('Activity, unread').click();
  await expectCovered(1);
  await app.link(/Commented on your post/).click();
  await expectCovered(2);
  await covers.first().click();
  await expect(app.text(/all along/)).toHaveCount(2);
});

test('a slow Publish does not pull back a member who has moved on', async ({
  app,
  page,
  network,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await app.openAs(member, `/works/${work.id}/compose`);
  const release = await network.hold('POST /posts');
  await app.field('Your words').fill('Sent from a tunnel');
  await app.button('Publish').click();
  await app.button('Close').click();
  await app.goToTab('Profile');
  await expect(app.text('No posts yet')).toBeVisible();

  release();
  await expect(app.card('Sent from a tunnel')).toBeVisible();
  await expect(page).toHaveURL('/profile');
  expect(await app.stored()).not.toContain('draft/');
});
