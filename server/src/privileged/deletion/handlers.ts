import { ERASURE_DELAY_DAYS, type deletionEndpoints } from '@taste-archive/contract';
import { DAY, shift } from '../../clock';
import { sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { endAllSessions } from '../sign-in/sessions';

export const deletionHandlers = ({ db }: Services): Handlers<typeof deletionEndpoints> => ({
  'POST /me/deletion': ({ viewer, now }) =>
    db.transaction(async (tx) => {
      await tx.run(sql`
        UPDATE users SET status = 'deletion_requested', erase_at = ${shift(now, ERASURE_DELAY_DAYS * DAY)}
        WHERE id = ${viewer.id} AND status = 'active'`);
      await endAllSessions(tx, viewer.id);
    }),

  async 'DELETE /me/deletion'({ viewer }) {
    await db.one(sql`
      UPDATE users SET status = 'active', erase_at = NULL
      WHERE id = ${viewer.id} AND status <> 'deleted' RETURNING id`);
  },
});
