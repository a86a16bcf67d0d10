import { latestCode } from '../../dev/mailbox';
import { rareWord } from '../support/furnish';
import { uniqueHandle } from '../support/members';
import { drive } from './app';
import { expect, test } from './fixtures';

test('a visitor with a link gets past an outage, a wrong code and Onboarding, and lands there', async ({
  app,
  page,
  network,
  world,
}) => {
  const [other, work] = await Promise.all([world.member(), world.work()]);
  const email = `${uniqueHandle()}@example.test`;
  const link = `/works/${work.id}?tab=lists`;
  await page.goto(link);
  await app.link('Privacy').click();
  await expect(app.heading('What we keep')).toBeVisible();
  await app.back();
  await expect(page).toHaveURL(link);

  const mend = await network.refuse('POST /auth/code');
  await app.field('E-mail address').fill(email);
  await app.field('E-mail address').press('Enter');
  await expect(app.text('Sign-in unavailable, try again')).toBeVisible();
  mend();
  await app.button('Retry').click();

  await app.field('Code').fill('0000 0000');
  await app.button('Sign in').click();
  await expect(app.field('Code')).toHaveAccessibleDescription(/code/);
  await app.button('Resend code').click();
  await expect(app.text('We sent a new code')).toBeVisible();
  await app.field('Code').fill(latestCode(world.mailbox, email));
  await app.button('Sign in').click();

  await app.field('Handle').fill(other.handle);
  await app.field('Display name').fill('Newcomer');
  for (const name of ['Drama', 'Noir', 'Jazz']) await page.getByRole('checkbox', { name }).click();
  await page.reload();
  await app.button('Continue').click();
  await expect(app.field('Handle')).toHaveAccessibleDescription('This handle is taken');
  await app.field('Handle').fill(uniqueHandle());
  await app.button('Continue').click();

  await expect(app.text('It is in no public list yet')).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('signing out asks about a draft, and leaves nothing for the next account', async ({
  app,
  page,
  world,
}) => {
  const secret = rareWord();
  const [[first, next], work] = await Promise.all([
    world.members(2),
    world.work({ title: secret }),
  ]);
  await first.post(work, { body: secret, visibility: 'private' });
  await app.openAs(first, `/search?q=${secret}`);
  await app.link(new RegExp(`^${secret}`)).click();
  await app.link('Write post').click();
  await app.field('Your words').fill(secret);
  await app.button('Close').click();
  await app.back();
  await app.goToTab('Profile');
  await expect(app.card('Only me')).toBeVisible();

  await app.link('Settings').click();
  await app.button('Sign out').click();
  await expect(app.sheet).toContainText('unsent drafts');
  await app.button('Sign out', app.sheet).click();
  await expect.poll(app.stored).toBe('{}');
  await expect(page).toHaveURL('/');

  await app.signIn(next.email);
  await expect(app.text('Follow people to see their records')).toBeVisible();
  await app.goToTab('Search');
  await expect(app.heading('For you')).toBeVisible();
  await expect(app.group('Recent searches')).toBeHidden();
  await app.goToTab('Profile');
  await expect(app.text('No posts yet')).toBeVisible();
});

test('a refused token keeps the draft for its member, and Sign out everywhere ends every session', async ({
  app,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await app.openAs(member, `/works/${work.id}/compose`);
  await app.field('Your words').fill('Worth keeping');
  await member.call('DELETE /auth/sessions');
  await app.button('Publish').click();

  await app.signIn(member.email);
  await expect(app.field('Your words')).toHaveValue('Worth keeping');

  const otherDevice = await world.signIn(member.email);
  await app.button('Close').click();
  await app.goToTab('Profile');
  await app.link('Settings').click();
  await app.button('Sign out everywhere').click();
  await app.button('Sign out everywhere', app.sheet).click();
  await expect(app.button('Send code')).toBeVisible();
  expect((await otherDevice.attempt('GET /me')).status).toBe(401);
  await expect.poll(app.stored).toBe('{}');
});

test('two tabs share their drafts, and sign out and in together', async ({
  app,
  context,
  world,
}) => {
  const [[first, next], work] = await Promise.all([world.members(2), world.work()]);
  await app.openAs(first, '/settings');
  await app.button('Sign out').waitFor();
  const otherPage = await context.newPage();
  const otherTab = drive(otherPage, world);
  await otherPage.goto(`/works/${work.id}/compose`);
  await otherTab.field('Your words').fill('Typed in the other tab');
  await expect.poll(app.stored).toContain('Typed in the other tab');

  await app.button('Sign out').click();
  await app.button('Sign out', app.sheet).click();
  await expect(otherTab.button('Send code')).toBeVisible();
  await expect.poll(app.stored).toBe('{}');

  await app.signIn(next.email);
  await otherTab.goToTab('Profile');
  await expect(otherTab.text(`@${next.handle}`)).toBeVisible();
});
