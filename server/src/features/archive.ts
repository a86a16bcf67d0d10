import type { archiveEndpoints } from '@taste-archive/contract';
import { sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { refuseFutureDate } from './input-rules';
import { findArtistId, holdWorkId } from './lookups';

export const archiveHandlers: Handlers<typeof archiveEndpoints> = {
  async 'PUT /archive/works/:id'({ params, body, db, now }) {
    const seenOn = body.seenOn && [...new Set(body.seenOn)].sort();
    refuseFutureDate('seenOn', seenOn?.at(-1), now);
    await db.one(sql`
      INSERT INTO archive_entries AS e (user_id, work_id, kind, seen_on, created_at)
      VALUES (${VIEWER}, ${params.id}, ${body.kind}, ${seenOn ?? []}, ${now})
      ON CONFLICT (user_id, target_id) DO UPDATE SET
        kind = excluded.kind,
        seen_on = coalesce(${seenOn}, e.seen_on),
        created_at = CASE WHEN e.kind = excluded.kind THEN e.created_at ELSE excluded.created_at END,
        edited_at = excluded.created_at
      WHERE e.shelf <> 'artists' RETURNING work_id`);
  },

  'DELETE /archive/works/:id': ({ params, db }) =>
    db.transaction(async (tx) => {
      const id = await holdWorkId(tx, params.id);
      await tx.run(sql`
        DELETE FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = ${id} AND shelf <> 'artists'`);
    }),

  async 'PUT /archive/artists/:id'({ params, body, db, now }) {
    await db.run(sql`
      INSERT INTO archive_entries (user_id, artist_id, kind, created_at)
      VALUES (${VIEWER}, ${await findArtistId(db, params.id)}, ${body.kind}, ${now})
      ON CONFLICT DO NOTHING`);
  },

  async 'DELETE /archive/artists/:id'({ params, db }) {
    await db.run(sql`
      DELETE FROM archive_entries
      WHERE user_id = ${VIEWER} AND target_id = ${params.id} AND shelf = 'artists'`);
  },
};
