import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { expect, test, vi } from 'vitest';
import { readSettings, StorageSettings } from '../../server/src/settings';
import { openMedia } from '../../server/src/storage';
import { openDrill } from '../server/drills/drill';
import { giveAvatar } from '../support/pictures';

const s3 = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('S3_')),
);
assert(s3.S3_URL, 'Set S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY for a bucket to test on');

const drill = await openDrill();
const [one, other] = await Promise.all([drill.start(s3), drill.start(s3)]);
const openBucket = () =>
  openMedia(readSettings(StorageSettings, { ...s3, DATABASE_URL: drill.db.url }));
const bucket = await openBucket();

test('an avatar goes to the bucket, where another server finds it', async () => {
  const url = await giveAvatar(await one.member());
  const response = await fetch(other.url + url);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(await bucket.get(basename(url)));
  expect(await readdir(drill.mediaDir)).toEqual([]);
  await bucket.remove(basename(url));
});

test('an avatar that is taken down leaves the bucket, and removing it again does no harm', async () => {
  const member = await one.member();
  const name = basename(await giveAvatar(member));
  await other.as(member).call('PATCH /me', { body: { avatarUrl: null } });

  await expect(bucket.get(name)).rejects.toThrow('404');
  await bucket.remove(name);
});

test('servers that start together try the bucket with a file each, and leave none', async () => {
  const requests = vi.spyOn(globalThis, 'fetch');
  await Promise.all([openBucket(), openBucket()]);
  const names = new Set(requests.mock.calls.map(([{ url }]) => basename(url)));
  requests.mockRestore();

  expect(names.size).toBe(2);
  for (const name of names) await expect(bucket.get(name)).rejects.toThrow('404');
});

test('a wrong key stops the start with one line', async () => {
  await expect(drill.start({ ...s3, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow(
    /^S3_URL cannot be used: the store answered 403.*$/,
  );
});
