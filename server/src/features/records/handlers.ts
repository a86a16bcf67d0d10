import type { recordEndpoints } from '@taste-archive/contract';
import { artistById } from '../../cards/artist';
import { postById } from '../../cards/post';
import { workById } from '../../cards/work';
import { sql, type Sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import { findMemberId } from '../lookups';
import { dateMatches } from './filter';
import { readRecords } from './page';
import { latestRatings } from './ratings';
import { postIsFoundBy, targetIsNamed } from './search';

export const recordHandlers: Handlers<typeof recordEndpoints> = {
  async 'GET /users/:handle/posts'({ params, query, db }) {
    const memberId = await findMemberId(db, params.handle);
    const select = sql`
      SELECT id, work_id AS target_id, created_at, rating FROM posts p
      WHERE p.author_id = ${memberId} AND ${dateMatches(query)}`;
    const isFoundBy = (text: string): Sql => postIsFoundBy(text, memberId);
    return readRecords(db, { select, item: postById(sql`r.id`), isFoundBy }, query);
  },

  async 'GET /users/:handle/archive'({ params, query, db }) {
    const memberId = await findMemberId(db, params.handle);
    const ratingOf = (workId: Sql): Sql =>
      sql`(SELECT rating FROM ${latestRatings(memberId, sql`work_id = ${workId}`)} rated)`;
    const select = sql`
      SELECT *, target_id AS id, ${ratingOf(sql`e.work_id`)} AS rating
      FROM archive_entries e WHERE e.user_id = ${memberId} AND e.shelf = ${query.filter}`;
    const target =
      query.filter === 'artists'
        ? sql`'artist', ${artistById(sql`r.id`)}`
        : sql`'work', ${workById(sql`r.id`)}, 'rating', ${ratingOf(sql`r.id`)}`;
    const item = sql`json_build_object(
      'kind', r.kind, 'seenOn', r.seen_on, 'visibility', r.visibility, ${target})`;
    return readRecords(db, { select, item, isFoundBy: targetIsNamed }, query);
  },
};
