import { LIMITS, type List, type listEndpoints } from '@taste-archive/contract';
import { listCard, listFields } from '../cards/list';
import { newestFirst, readPage } from '../db/paging';
import type { Queries } from '../db/queries';
import { assign, sql } from '../db/sql';
import { VIEWER } from '../db/visibility';
import type { Handlers } from '../http/handler';
import { refuseLongEdit } from './input-rules';
import { insertOnce } from './insert-once';
import { findMemberId, findWorkId } from './lookups';
import { indexLists } from './search/indexing';

const lastChangedFirst = newestFirst('l.updated_at', 'l.id');

const readList = async (db: Queries, id: string): Promise<List> =>
  (await db.one<{ list: List }>(sql`SELECT ${listCard} AS list FROM lists l WHERE l.id = ${id}`))
    .list;

export const listHandlers: Handlers<typeof listEndpoints> = {
  async 'POST /lists'({ body: list, db, now }) {
    await db.transaction(async (tx) => {
      await insertOnce(
        tx,
        sql`l.owner_id`,
        sql`
        INSERT INTO lists AS l (id, owner_id, title, criterion, visibility, created_at, updated_at)
        VALUES (${list.id}, ${VIEWER}, ${list.title}, ${list.criterion}, ${list.visibility}, ${now}, ${now})`,
      );
      await indexLists(tx, [list.id]);
    });
    return readList(db, list.id);
  },

  'GET /lists/:id': ({ params, db }) => readList(db, params.id),

  async 'PATCH /lists/:id'({ params, body: edit, db, now }) {
    const own = sql`id = ${params.id} AND owner_id = ${VIEWER}`;
    const stored = await db.one<Pick<List, 'title' | 'criterion'>>(
      sql`SELECT title, criterion FROM lists WHERE ${own}`,
    );
    refuseLongEdit('title', LIMITS.listTitle, edit, stored);
    refuseLongEdit('criterion', LIMITS.listCriterion, edit, stored);
    await db.transaction(async (tx) => {
      await tx.run(sql`
        UPDATE lists SET ${assign('title', edit.title)}, ${assign('criterion', edit.criterion)},
          ${assign('visibility', edit.visibility)}, updated_at = ${now}
        WHERE ${own}`);
      await indexLists(tx, [params.id]);
    });
    return readList(db, params.id);
  },

  async 'DELETE /lists/:id'({ params, db }) {
    await db.one(
      sql`DELETE FROM lists WHERE id = ${params.id} AND owner_id = ${VIEWER} RETURNING id`,
    );
  },

  'GET /users/:handle/lists': async ({ params, query, db }) =>
    readPage(db, {
      item: listCard,
      from: sql`lists l`,
      where: sql`l.owner_id = ${await findMemberId(db, params.handle)}`,
      order: lastChangedFirst,
      cursor: query.cursor,
    }),

  'GET /works/:id/own-lists': async ({ params, query, db }) =>
    readPage(db, {
      item: sql`json_build_object(${listFields}, 'hasWork', (
        SELECT count(*) > 0 FROM list_items
        WHERE list_id = l.id AND work_id = ${await findWorkId(db, params.id)}))`,
      from: sql`lists l`,
      where: sql`l.owner_id = ${VIEWER}`,
      order: lastChangedFirst,
      cursor: query.cursor,
    }),
};
