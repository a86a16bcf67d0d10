import { createHash, randomBytes } from 'node:crypto';
import { ApiError } from '@taste-archive/contract';
import { DAY, MINUTE, shift } from '../../clock';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { Viewer } from '../../http/handler';

const IDLE_LIFETIME = 30 * DAY;
const LIFETIME = 180 * DAY;
/** Use is noted no more often than this, so that reading stays free of writes. */
const USE_PRECISION = 10 * MINUTE;

const hashToken = (token: string): Buffer => createHash('sha256').update(token).digest();

export const sessionIsLive = (now: Date): Sql =>
  sql`(expires_at > ${now} AND last_used_at > ${shift(now, -IDLE_LIFETIME)})`;

export async function openSession(
  db: Queries,
  userId: string,
  now: Date,
): Promise<{ token: string; expiresAt: string }> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = shift(now, LIFETIME);
  await db.run(
    sql`INSERT INTO sessions VALUES (${hashToken(token)}, ${userId}, ${now}, ${expiresAt})`,
  );
  return { token, expiresAt: expiresAt.toISOString() };
}

export async function endAllSessions(db: Queries, userId: string): Promise<void> {
  await db.run(sql`DELETE FROM sessions WHERE user_id = ${userId}`);
}

export async function authenticate(
  db: Queries,
  authorization: string | undefined,
  now: Date,
): Promise<Viewer> {
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const viewer =
    token &&
    (await db.first<Viewer & { lastUsedAt: Date }>(sql`
      SELECT u.id, u.handle IS NOT NULL AND u.status = 'active' AS "isMember",
        u.role = 'moderator' AS "isModerator", token_hash AS "tokenHash", last_used_at AS "lastUsedAt"
      FROM sessions JOIN users u ON u.id = user_id
      WHERE token_hash = ${hashToken(token)} AND ${sessionIsLive(now)}`));
  if (!viewer) throw new ApiError('unauthorized');
  if (viewer.lastUsedAt < shift(now, -USE_PRECISION)) {
    await db.run(
      sql`UPDATE sessions SET last_used_at = ${now} WHERE token_hash = ${viewer.tokenHash}`,
    );
  }
  return viewer;
}
