import type { recordEndpoints } from '@taste-archive/contract';
import { artistById } from '../cards/artist';
import { postCard } from '../cards/post';
import { workById } from '../cards/work';
import { newestFirst, readPage } from '../db/paging';
import { sql } from '../db/sql';
import type { Handlers } from '../http/handler';
import { findMemberId } from './lookups';

export const recordHandlers: Handlers<typeof recordEndpoints> = {
  'GET /users/:handle/posts': async ({ params, query, db }) =>
    readPage(db, {
      item: postCard,
      from: sql`posts p`,
      where: sql`p.author_id = ${await findMemberId(db, params.handle)}`,
      order: newestFirst('p.created_at', 'p.id'),
      cursor: query.cursor,
    }),

  async 'GET /users/:handle/archive'({ params, query, db }) {
    const target =
      query.filter === 'artists'
        ? sql`'artist', ${artistById(sql`e.artist_id`)}`
        : sql`'work', ${workById(sql`e.work_id`)}`;
    return readPage(db, {
      item: sql`json_build_object(
        'kind', e.kind, 'seenOn', e.seen_on, 'visibility', e.visibility, ${target})`,
      from: sql`archive_entries e`,
      where: sql`e.user_id = ${await findMemberId(db, params.handle)} AND e.shelf = ${query.filter}`,
      order: newestFirst('e.created_at', 'e.target_id'),
      cursor: query.cursor,
    });
  },
};
