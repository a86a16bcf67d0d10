import type { Me, signInEndpoints } from '@taste-archive/contract';
import { sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { meCard } from '../me';
import { sendCode, spendCode } from './codes';
import { endAllSessions, openSession } from './sessions';

export const signInHandlers = (services: Services): Handlers<typeof signInEndpoints> => ({
  'POST /auth/code': ({ body, networkAddress, now }) =>
    sendCode(services, { email: body.email, networkAddress, now }),

  async 'POST /auth/session'({ body, now }) {
    const email = await spendCode(services, { ...body, now });
    return services.db.transaction(async (tx) => {
      const { me } = await tx.one<{ me: Me }>(sql`
        INSERT INTO users AS u (email, created_at) VALUES (${email}, ${now})
        ON CONFLICT (email) DO UPDATE SET created_at = u.created_at RETURNING ${meCard} AS me`);
      return { ...(await openSession(tx, me.id, now)), me };
    });
  },

  async 'DELETE /auth/session'({ viewer }) {
    await services.db.run(sql`DELETE FROM sessions WHERE token_hash = ${viewer.tokenHash}`);
  },

  'DELETE /auth/sessions': ({ viewer }) => endAllSessions(services.db, viewer.id),
});
