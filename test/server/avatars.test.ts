import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { crc32 } from 'node:zlib';
import { LIMITS } from '@taste-archive/contract';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '../../server/src/clock';
import { fileForm } from '../support/client';
import { canvas, giveAvatar, pictureForm, uploadAvatar } from '../support/pictures';
import { openWorld, refusal } from './world';

const world = await openWorld();
const { media } = world.services;
const member = await world.member();
afterEach(() => vi.restoreAllMocks());

const upload = (bytes) => member.attempt('POST /avatars', { body: fileForm(bytes, 'me.jpg') });
const isStored = async (url) => (await readdir(world.mediaDir)).includes(basename(url));
const status = async (url) => (await fetch(world.url + url)).status;

async function served(bytes) {
  const response = await fetch(world.url + (await upload(bytes)).body.url);
  return { headers: response.headers, picture: sharp(await response.arrayBuffer()) };
}

test.each(['jpeg', 'png', 'webp', 'gif'])(
  'a %s becomes a 512 px JPEG, cached for good',
  async (format) => {
    const { headers, picture } = await served(await canvas(60, 40).toFormat(format).toBuffer());
    expect(await picture.metadata()).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toContain('immutable');
  },
);

test('a photo is turned upright, and loses its location', async () => {
  const photo = await canvas(64, 64, 'black')
    .composite([{ input: await canvas(32, 64, 'white').png().toBuffer(), gravity: 'west' }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();

  const { picture } = await served(photo);
  expect((await picture.metadata()).exif).toBeUndefined();
  const pixels = await picture.greyscale().raw().toBuffer();
  const [topRight, bottomLeft] = [pixels[511], pixels.at(-512)];
  expect(topRight - bottomLeft).toBeGreaterThan(200);
});

test.each([
  ['nothing', ''],
  ['text', 'Not a picture'],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><circle r="4"/></svg>'],
  ['a TIFF', await canvas().tiff().toBuffer()],
  ['half a JPEG', (await canvas(600, 600).jpeg().toBuffer()).subarray(0, 1000)],
])('%s is refused', async (_, bytes) => {
  expect(await upload(bytes)).toMatchObject(refusal(400, 'invalid', { file: expect.any(String) }));
});

test('a picture past the limit in bytes or in pixels is refused', async () => {
  const vast = await canvas().png().toBuffer();
  // The width and height in its header, then that header's checksum.
  vast.writeUInt32BE(8000, 16);
  vast.writeUInt32BE(8000, 20);
  vast.writeUInt32BE(crc32(vast.subarray(12, 29)), 29);
  for (const bytes of [vast, Buffer.alloc(LIMITS.avatarBytes + 1)]) {
    expect(await upload(bytes)).toMatchObject(refusal(413, 'too_large'));
  }
});

test('Onboarding can set an avatar', async () => {
  const account = await world.signIn();
  const body = { ...member.me, handle: 'newcomer', avatarUrl: await uploadAvatar(account) };
  expect((await account.call('PATCH /me', { body })).avatarUrl).toBe(body.avatarUrl);
});

test("an avatar can only be the member's own upload", async () => {
  const anothers = await uploadAvatar(await world.member());
  for (const avatarUrl of [anothers, '/media/0.jpg', '//example.test/a.jpg', '../secret', '']) {
    expect(await member.attempt('PATCH /me', { body: { avatarUrl } })).toMatchObject(
      refusal(400, 'invalid', { avatarUrl: 'Upload the picture first' }),
    );
  }
});

test('a replaced or cleared avatar is removed, and other edits keep it', async () => {
  const first = await giveAvatar(member);
  const second = await giveAvatar(member);
  await member.call('PATCH /me', { body: { bio: 'Hello' } });
  await member.call('PATCH /me', { body: { avatarUrl: second } });
  expect([await isStored(first), await status(first)]).toEqual([false, 404]);
  expect(await status(second)).toBe(200);

  await member.call('PATCH /me', { body: { avatarUrl: null } });
  expect(await isStored(second)).toBe(false);
});

test('racing edits leave one avatar, with its file', async () => {
  const urls = await Promise.all([1, 2, 3, 4].map(() => uploadAvatar(member)));
  await Promise.all(urls.map((avatarUrl) => member.call('PATCH /me', { body: { avatarUrl } })));
  const { avatarUrl } = await member.call('GET /me');
  expect(await Promise.all(urls.map(isStored))).toEqual(urls.map((url) => url === avatarUrl));
});

test('a store that takes no more is a 503, and the old avatar stays', async () => {
  const old = await giveAvatar(member);
  vi.spyOn(media, 'put').mockRejectedValue(new Error('ENOSPC'));
  expect(await member.attempt('POST /avatars', { body: await pictureForm() })).toMatchObject(
    refusal(503, 'unavailable'),
  );
  expect((await member.call('GET /me')).avatarUrl).toBe(old);
  expect(await status(old)).toBe(200);
});

test('the job removes what was never used, or left by an upload or a removal that broke off', async () => {
  const before = await readdir(world.mediaDir);
  const { put } = media;
  vi.spyOn(media, 'put').mockImplementationOnce(async (name, bytes) => {
    await put(name, bytes);
    throw new Error('Broke off');
  });
  await member.attempt('POST /avatars', { body: await pictureForm() });
  const replaced = await giveAvatar(member);
  vi.spyOn(media, 'remove').mockRejectedValueOnce(new Error('EROFS'));
  const current = await giveAvatar(member);
  await uploadAvatar(member);
  expect([await isStored(replaced), await status(replaced)]).toEqual([true, 404]);

  world.clock.advance(DAY + 1);
  const aboutToBeUsed = await uploadAvatar(member);
  await world.runJob('avatars');
  const added = (await readdir(world.mediaDir)).filter((name) => !before.includes(name));
  expect(added.sort()).toEqual([basename(current), basename(aboutToBeUsed)].sort());
});

test.each(['0.jpg', '..%2F..%2Fpackage.json', '%00.jpg', ''])(
  '/media/%s is a 404',
  async (name) => {
    expect(await status(`/media/${name}`)).toBe(404);
  },
);
