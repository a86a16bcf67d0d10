import { sql, type Sql } from '../db/sql';
import { VIEWER } from '../db/visibility';

/** The fields of a User, from `users u`. */
export const userFields = sql`
  'id', u.id, 'handle', u.handle, 'displayName', u.display_name, 'avatarUrl', u.avatar_url`;

/** The fields of a Person, from `users u`. */
export const personFields = sql`${userFields},
  'following', (SELECT count(*) > 0 FROM follows WHERE follower_id = ${VIEWER} AND followee_id = u.id)`;

export const userCard = sql`json_build_object(${userFields})`;
export const personCard = sql`json_build_object(${personFields})`;

export const userById = (id: Sql): Sql => sql`(SELECT ${userCard} FROM users u WHERE u.id = ${id})`;

export const personById = (id: Sql): Sql =>
  sql`(SELECT ${personCard} FROM users u WHERE u.id = ${id})`;
