import { GENRES, Onboarding, parseInput, type Me, type meEndpoints } from '@taste-archive/contract';
import { userFields } from '../cards/user';
import type { Queries } from '../db/queries';
import { assign, isoTime, sql } from '../db/sql';
import { indexUsers } from '../features/search/indexing';
import type { Handlers } from '../http/handler';
import type { Services } from '../services';
import { discardAvatars, removeDiscardedAvatar, requireOwnUpload } from './avatars/files';

/** Me, from `users u`. */
export const meCard = sql`json_build_object(${userFields},
  'email', u.email, 'bio', u.bio, 'favouriteGenres', u.favourite_genres, 'role', u.role,
  'status', u.status, 'hidden', u.hidden, 'eraseAt', ${isoTime('u.erase_at')})`;

export const readMe = async (db: Queries, id: string): Promise<Me> =>
  (await db.one<{ me: Me }>(sql`SELECT ${meCard} AS me FROM users u WHERE id = ${id}`)).me;

export const meHandlers = (services: Services): Handlers<typeof meEndpoints> => ({
  'GET /me': ({ viewer }) => readMe(services.readDb, viewer.id),

  async 'PATCH /me'({ body: edit, viewer }) {
    const { me, replacedUrl } = await services.db.transaction(async (tx) => {
      const before = await tx.one<Pick<Me, 'handle' | 'avatarUrl'>>(sql`
        SELECT handle, avatar_url AS "avatarUrl" FROM users
        WHERE id = ${viewer.id} AND status <> 'deleted' FOR NO KEY UPDATE`);
      if (!before.handle) parseInput(Onboarding, edit);
      if (edit.avatarUrl) await requireOwnUpload(tx, viewer.id, edit.avatarUrl);
      const { me } = await tx.one<{ me: Me }>(sql`
        UPDATE users u SET ${assign('handle', edit.handle)}, ${assign('bio', edit.bio)},
          ${assign('display_name', edit.displayName)}, ${assign('avatar_url', edit.avatarUrl)},
          ${assign('favourite_genres', edit.favouriteGenres)}
        WHERE id = ${viewer.id} RETURNING ${meCard} AS me`);
      await indexUsers(tx, [viewer.id]);
      const replacedUrl = me.avatarUrl === before.avatarUrl ? null : before.avatarUrl;
      if (replacedUrl) await discardAvatars(tx, sql`url = ${replacedUrl}`);
      return { me, replacedUrl };
    });
    if (replacedUrl) await removeDiscardedAvatar(services, replacedUrl);
    return me;
  },

  'GET /genres': () => ({ items: GENRES }),
});
