import type { archiveEndpoints } from '@taste-archive/contract';
import { keptWorkId } from '../cards/work';
import { sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { refuseFutureDate } from './input-rules';

export const archiveHandlers: Handlers<typeof archiveEndpoints> = {
  async 'PUT /archive/works/:id'({ params, body, db, now }) {
    const seenOn = body.seenOn && [...new Set(body.seenOn)].sort();
    refuseFutureDate('seenOn', seenOn?.at(-1), now);
    await db.run(sql`
      INSERT INTO archive_entries AS e (user_id, work_id, kind, seen_on, created_at)
      VALUES (${VIEWER}, ${params.id}, ${body.kind}, ${seenOn ?? []}, ${now})
      ON CONFLICT (user_id, target_id) DO UPDATE SET
        kind = excluded.kind,
        seen_on = coalesce(${seenOn}, e.seen_on),
        created_at = CASE WHEN e.kind = excluded.kind THEN e.created_at ELSE excluded.created_at END,
        edited_at = excluded.created_at`);
  },

  async 'DELETE /archive/works/:id'({ params, db }) {
    await db.run(sql`
      DELETE FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = ${keptWorkId(params.id)}`);
  },

  async 'PUT /archive/artists/:id'({ params, body, db, now }) {
    await db.run(sql`
      INSERT INTO archive_entries (user_id, artist_id, kind, created_at)
      VALUES (${VIEWER}, ${params.id}, ${body.kind}, ${now}) ON CONFLICT DO NOTHING`);
  },

  async 'DELETE /archive/artists/:id'({ params, db }) {
    await db.run(sql`
      DELETE FROM archive_entries
      WHERE user_id = ${VIEWER} AND target_id = ${params.id} AND shelf = 'artists'`);
  },
};
