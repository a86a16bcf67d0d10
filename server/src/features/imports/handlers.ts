import { ApiError, type importEndpoints } from '@taste-archive/contract';
import { workById, workCard } from '../../cards/work';
import { newestFirst, readPage, type Order } from '../../db/paging';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { narrowTo, VIEWER } from '../../db/visibility';
import type { Handlers } from '../../http/handler';
import { enqueue } from '../../jobs/enqueue';
import { changeImport, importCard, readImport } from './card';
import { pick } from './preview';
import { publish } from './publish';
import { excerpt } from './readers/cells';
import { readHistory } from './readers/read-history';
import { NOTHING } from './records/plan';
import { stage } from './stage';

const IN_FILE_ORDER: Order = { direction: 'ASC', keys: [['number', 'integer']] };
const PICKABLE_FIRST: Order = {
  direction: 'ASC',
  keys: [["(candidates = '{}')::integer", 'integer'], ...IN_FILE_ORDER.keys],
};

const titleCard = sql`json_build_object(
  'id', t.id, 'type', t.title->'type', 'title', t.title->'title', 'year', t.title->'year',
  'creator', t.title->'creators'->0, 'outcome', t.outcome, 'work', ${workById(sql`t.work_id`)},
  'candidates', ARRAY(
    SELECT ${workCard} FROM works w WHERE w.id = ANY (t.candidates)
    ORDER BY array_position(t.candidates, w.id)))`;

/** What takes longer with a longer history runs on `bulkDb`, which has no time limit. */
export const importHandlers = (bulkDb: Queries): Handlers<typeof importEndpoints> => ({
  async 'POST /imports'({ file, db, viewer, now }) {
    const name = excerpt(file.name || 'The file');
    const history = await readHistory({ ...file, name }, now);
    return db.transaction(async (tx) => {
      const id = await stage(tx, history, name, now);
      await enqueue(tx, 'preview-import', { id, userId: viewer.id });
      return readImport(tx, id);
    });
  },

  'GET /imports': ({ query, db }) =>
    readPage(db, {
      item: importCard,
      from: sql`imports i`,
      where: sql`i.user_id = ${VIEWER}`,
      order: newestFirst('i.created_at', 'i.id'),
      cursor: query.cursor,
    }),

  'GET /imports/:id': ({ params, db }) => readImport(db, params.id),

  'DELETE /imports/:id': (call) =>
    changeImport(call.db, call, ['matching', 'ready', 'done', 'undone', 'failed'], async (run) => {
      const discarded = await run.db.run(sql`
        DELETE FROM imports i WHERE id = ${run.id} AND NOT EXISTS (
          SELECT FROM post_receipts WHERE import_id = i.id
          UNION ALL SELECT FROM entry_receipts WHERE import_id = i.id
          UNION ALL SELECT FROM list_receipts WHERE import_id = i.id)`);
      if (!discarded)
        throw new ApiError('conflict', {
          message: 'This import still has records in your account',
        });
    }),

  'GET /imports/:id/titles': async ({ params, query, db }) =>
    readPage(db, {
      item: titleCard,
      from: sql`import_titles t`,
      where: sql`import_id = ${(await readImport(db, params.id)).id} AND outcome = ${query.outcome}`,
      order: PICKABLE_FIRST,
      cursor: query.cursor,
    }),

  'PUT /imports/:id/titles/:titleId': (call) =>
    changeImport(call.db, call, ['ready'], (run) =>
      pick(run, call.params.titleId, call.body.workId),
    ),

  'GET /imports/:id/skipped': async ({ params, query, db }) =>
    readPage(db, {
      item: sql`skip`,
      from: sql`import_skips`,
      where: sql`import_id = ${(await readImport(db, params.id)).id}`,
      order: IN_FILE_ORDER,
      cursor: query.cursor,
    }),

  async 'POST /imports/:id/apply'(call) {
    // Sending it again changes nothing.
    await changeImport(call.db, call, ['ready', 'applying', 'done'], async ({ db, id, userId }) => {
      const started = await db.run(sql`
        UPDATE imports
        SET state = 'applying', visibility = ${call.body.visibility}, titles_done = 0, added = ${NOTHING}
        WHERE id = ${id} AND state = 'ready'`);
      if (started) await enqueue(db, 'apply-import', { id, userId });
    });
    return readImport(call.db, call.params.id);
  },

  async 'POST /imports/:id/publish'(call) {
    await changeImport(narrowTo(bulkDb, call.viewer.id), call, ['done'], publish);
    return readImport(call.db, call.params.id);
  },
});
