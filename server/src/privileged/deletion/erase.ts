import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import type { Job } from '../../jobs/job';
import { avatarsJob } from '../avatars/files';

type Step = (table: Sql, column: Sql, userId: string) => Sql;

const remove: Step = (table, column, id) => sql`DELETE FROM ${table} WHERE ${column} = ${id}`;

const disown: Step = (table, column, id) =>
  sql`UPDATE ${table} SET ${column} = NULL WHERE ${column} = ${id}`;

/** What becomes of the rows behind every column that refers to a member, in this order. */
export const ERASURE: Record<`${string}.${string}`, Step> = {
  'sessions.user_id': remove,
  'email_codes.user_id': remove,
  'activity.actor_id': remove,
  'activity.recipient_id': remove,
  'likes.user_id': remove,
  'comments.author_id': remove,
  'lists.owner_id': remove,
  'archive_entries.user_id': remove,
  'dismissals.user_id': remove,
  'posts.author_id': remove,
  'imports.user_id': remove,
  'blocks.blocker_id': remove,
  'blocks.blocked_id': remove,
  'follows.follower_id': remove,
  'follows.followee_id': remove,
  'works.created_by': disown,
  'avatars.user_id': disown,
  'reports.owner_id': remove,
  // A Hide is undone through its report, so that one stays, with neither name nor words.
  'reports.reporter_id': (table, column, id) => sql`
    WITH removed AS (${remove(table, column, id)} AND state <> 'hidden')
    UPDATE ${table} SET ${column} = NULL, reason = '' WHERE ${column} = ${id} AND state = 'hidden'`,
  'moderation_log.moderator_id': disown,
  'moderation_log.owner_id': (table, column, id) =>
    sql`UPDATE ${table} SET ${column} = NULL, target_id = NULL WHERE ${column} = ${id}`,
};

const isDue = (now: Date): Sql => sql`status = 'deletion_requested' AND erase_at <= ${now}`;

async function erase(tx: Queries, id: string, now: Date): Promise<void> {
  // Asked again under the lock, since the member may have just chosen to keep the account.
  const member = await tx.first<{ email: string }>(
    sql`SELECT email FROM users WHERE id = ${id} AND ${isDue(now)} FOR UPDATE`,
  );
  if (!member) return;
  await tx.run(sql`
    UPDATE users SET status = 'deleted', email = NULL, handle = NULL, display_name = DEFAULT,
      bio = DEFAULT, avatar_url = NULL, favourite_genres = DEFAULT, role = DEFAULT, hidden = DEFAULT
    WHERE id = ${id}`);
  for (const [reference, step] of Object.entries(ERASURE)) {
    const [table, column] = reference.split('.').map(raw) as [Sql, Sql];
    await tx.run(step(table, column, id));
  }
  await tx.run(sql`DELETE FROM email_codes WHERE email = ${member.email}`);
  await tx.run(sql`DELETE FROM rate_windows WHERE strpos(key, ${id}) > 0`);
}

/** Erases each member whose 30 days have passed, in a transaction of their own. */
export const eraseJob: Job = {
  schedule: '10 * * * *',
  async run(services) {
    const { bulkDb, clock } = services;
    const now = clock.now();
    const due = await bulkDb.all<{ id: string }>(sql`SELECT id FROM users WHERE ${isDue(now)}`);
    for (const { id } of due) await bulkDb.transaction((tx) => erase(tx, id, now));
    await avatarsJob.run(services, {});
  },
};
