import { GENRES, Onboarding, parseInput, type Me, type meEndpoints } from '@taste-archive/contract';
import { userFields } from '../cards/user';
import type { Queries } from '../db/queries';
import { assign, isoTime, sql } from '../db/sql';
import type { Handlers } from '../http/handler';
import type { Services } from '../services';

/** Me, from `users u`. */
export const meCard = sql`json_build_object(${userFields},
  'email', u.email, 'bio', u.bio, 'favouriteGenres', u.favourite_genres, 'role', u.role,
  'status', u.status, 'hidden', u.hidden, 'eraseAt', ${isoTime('u.erase_at')})`;

export const readMe = async (db: Queries, id: string): Promise<Me> =>
  (await db.one<{ me: Me }>(sql`SELECT ${meCard} AS me FROM users u WHERE id = ${id}`)).me;

export const meHandlers = ({ db }: Services): Handlers<typeof meEndpoints> => ({
  'GET /me': ({ viewer }) => readMe(db, viewer.id),

  async 'PATCH /me'({ body: edit, viewer }) {
    const before = await readMe(db, viewer.id);
    if (!before.handle) parseInput(Onboarding, edit);
    await db.run(sql`
      UPDATE users SET ${assign('handle', edit.handle)}, ${assign('display_name', edit.displayName)},
        ${assign('bio', edit.bio)}, ${assign('favourite_genres', edit.favouriteGenres)}
      WHERE id = ${viewer.id}`);
    return readMe(db, viewer.id);
  },

  'GET /genres': () => ({ items: GENRES }),
});
