import { readFile } from 'node:fs/promises';
import { latestCode } from '../../dev/mailbox';
import { unzip } from '../support/export-files';
import { uniqueHandle } from '../support/members';
import { canvas, giveAvatar } from '../support/pictures';
import { expect, test } from './fixtures';

test('Edit profile shrinks a photo to 512 px, keeps the old one until it is uploaded, and saves', async ({
  app,
  page,
  network,
  world,
}) => {
  const member = await world.member();
  const oldUrl = await giveAvatar(member);
  const avatar = page.getByRole('main').locator('img');
  // Chromium does not tell a test what a file upload holds.
  await page.addInitScript(() => {
    const { fetch } = window;
    window.fetch = (url, options) => {
      if (options?.body instanceof FormData) window.uploaded = options.body.get('file');
      return fetch(url, options);
    };
  });
  await app.openAs(member, '/profile');
  await app.link('Edit profile').click();

  await app.pickFile('Change photo', 'notes.png', Buffer.from('Only words'));
  await expect(app.text(/not a picture/)).toBeVisible();

  const mend = await network.refuse('POST /avatars');
  await app.pickFile('Change photo', 'wide.png', await canvas(1600, 900).png().toBuffer());
  await expect(app.text('The photo was not uploaded')).toBeVisible();
  await expect(avatar).toHaveAttribute('src', world.url + oldUrl);
  mend();
  const finishUpload = await network.hold('POST /avatars');
  await app.button('Retry').tap();
  expect(
    await page.evaluate(async () => {
      const { width, height } = await createImageBitmap(window.uploaded);
      return [width, height];
    }),
  ).toEqual([512, 512]);

  const handle = uniqueHandle();
  await app.field('Handle').fill(handle);
  await app.field('Bio').fill('Slow films, loud records');
  await app.button('Save').click();
  finishUpload();
  await expect(app.text(`@${handle}`)).toBeVisible();
  await expect(app.text('Slow films, loud records')).toBeVisible();
  const { avatarUrl } = await member.call('GET /me');
  expect(avatarUrl).not.toBe(oldUrl);
  await expect(avatar).toHaveAttribute('src', world.url + avatarUrl);
});

test('Settings changes the e-mail address by a code, and unblocks without bringing follows back', async ({
  app,
  world,
}) => {
  const [member, other] = await world.members(2);
  await other.follow(member);
  await member.block(other);
  const email = `${uniqueHandle()}@example.test`;
  await app.openAs(member, '/profile');
  await app.link('Settings').click();

  await app.link(/^Change e-mail/).click();
  await app.field('New e-mail address').fill(email);
  await app.button('Send code').click();
  await app.field('Code').waitFor();
  await app.field('Code').fill(latestCode(world.mailbox, email));
  await app.button('Change e-mail').click();
  await expect(app.link(`Change e-mail ${email}`)).toBeVisible();

  await app.link('Blocked users').click();
  await app.button(`Unblock ${other.handle}`).click();
  await expect(app.text('You have blocked nobody')).toBeVisible();
  await app.back();
  await app.back();
  await expect(app.link('0 followers')).toBeVisible();
});

test('Delete account takes a typed word; while it is pending, the data can be taken or kept', async ({
  app,
  page,
  world,
}) => {
  const [member, work] = await Promise.all([world.member(), world.work()]);
  await member.post(work, { body: 'For my eyes', visibility: 'private' });
  async function expectDownload() {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      app.button(/^Download my data/).click(),
    ]);
    expect(download.suggestedFilename()).toMatch(/^taste-archive-[\d-]+\.zip$/);
    const files = await unzip(await readFile(await download.path()));
    expect(Object.values(files).join()).toContain('For my eyes');
  }
  await app.openAs(member, '/settings');
  await expectDownload();

  await app.button('Delete account').click();
  await expect(app.button('Delete account', app.sheet)).toBeDisabled();
  await app.field(`Type ${member.handle} to confirm`).fill(member.handle);
  await app.button('Delete account', app.sheet).click();
  await expect(app.text(/^Deletion is pending/)).toBeVisible();

  await app.signIn(member.email);
  await expect(app.text(/will be erased on \d+ \w+ \d{4}/)).toBeVisible();
  await expectDownload();
  await app.button('Keep my account').click();
  await app.goToTab('Profile');
  await expect(app.card('For my eyes')).toBeVisible();
});
