import { randomBytes } from 'node:crypto';
import { basename } from 'node:path/posix';
import { ApiError, invalidField } from '@taste-archive/contract';
import { DAY, shift } from '../../clock';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { Job } from '../../jobs/job';
import type { Services } from '../../services';

type Stores = Pick<Services, 'db' | 'media' | 'log'>;

/** How long an upload waits to be saved as an avatar. */
const UNUSED_LIFETIME = DAY;

export const avatarUrl = (fileName: string): string => `/media/${fileName}`;

const storeFailed =
  ({ log }: Stores, message?: string) =>
  (err: Error): never => {
    log.error({ err }, 'The media store failed');
    throw new ApiError('unavailable', { message });
  };

/** Resolves to its URL, which nobody can guess. */
export async function storeAvatar(
  stores: Stores,
  userId: string,
  picture: Buffer,
  now: Date,
): Promise<string> {
  const url = avatarUrl(`${randomBytes(16).toString('hex')}.jpg`);
  await stores.db.run(sql`INSERT INTO avatars VALUES (${url}, ${userId}, ${now})`);
  await stores.media
    .put(basename(url), picture)
    .catch(storeFailed(stores, 'The picture could not be saved. Try again'));
  return url;
}

export async function readAvatar(services: Services, url: string): Promise<Buffer> {
  await services.readDb.one(
    sql`SELECT url FROM avatars WHERE url = ${url} AND user_id IS NOT NULL`,
  );
  return services.media.get(basename(url)).catch(storeFailed(services));
}

export async function requireOwnUpload(tx: Queries, userId: string, url: string): Promise<void> {
  const own = await tx.first(
    sql`SELECT FROM avatars WHERE user_id = ${userId} AND url = ${url} FOR KEY SHARE`,
  );
  if (!own) throw invalidField('avatarUrl', 'Upload the picture first');
}

/** From here on they can be neither fetched nor chosen. */
export async function discardAvatars(db: Queries, where: Sql): Promise<void> {
  await db.run(sql`UPDATE avatars SET user_id = NULL WHERE ${where}`);
}

/** Whatever fails here is left for the next run of the job. */
export async function removeDiscardedAvatar(
  { db, media, log }: Stores,
  url: string,
): Promise<void> {
  try {
    await media.remove(basename(url));
    await db.run(sql`DELETE FROM avatars WHERE url = ${url}`);
  } catch (err) {
    log.error({ err }, 'An avatar was not removed');
  }
}

/** Removes the uploads that were never used, and the files that a crash or a fault left behind. */
export const avatarsJob: Job = {
  schedule: '40 * * * *',
  async run({ bulkDb: db, media, log, clock }) {
    await discardAvatars(
      db,
      sql`created_at < ${shift(clock.now(), -UNUSED_LIFETIME)}
        AND NOT EXISTS (SELECT FROM users WHERE id = user_id AND avatar_url = url)`,
    );
    const discarded = await db.all<{ url: string }>(
      sql`SELECT url FROM avatars WHERE user_id IS NULL`,
    );
    for (const { url } of discarded) await removeDiscardedAvatar({ db, media, log }, url);
  },
};
