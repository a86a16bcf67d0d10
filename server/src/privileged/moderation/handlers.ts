import type { moderationEndpoints } from '@taste-archive/contract';
import { userCard } from '../../cards/user';
import { newestFirst, readPage } from '../../db/paging';
import { isoTime, sql } from '../../db/sql';
import { narrowToModerator } from '../../db/visibility';
import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { DECISIONS, holdReport } from './decisions';
import { logAction, loggedActionCard } from './log';
import { reportCard } from './report-card';

export const moderationHandlers = ({
  db,
  readDb,
}: Services): Handlers<typeof moderationEndpoints> => ({
  'GET /moderation/reports': ({ query, viewer }) =>
    readPage(narrowToModerator(readDb, viewer.id), {
      item: reportCard,
      from: sql`reports r`,
      where: sql`r.state = ${query.state}`,
      order: newestFirst('r.created_at', 'r.id'),
      cursor: query.cursor,
    }),

  'POST /moderation/reports/:id': (call) =>
    db.transaction(async (tx) => {
      const report = await holdReport(tx, call.params.id);
      const action = await DECISIONS[call.body.action](tx, report);
      if (action) await logAction(tx, call, { ...report, action });
    }),

  'GET /moderation/deletions': ({ query, viewer }) =>
    readPage(narrowToModerator(readDb, viewer.id), {
      item: sql`json_build_object(
        'user', ${userCard}, 'status', u.status, 'eraseAt', ${isoTime('u.erase_at')})`,
      from: sql`users u`,
      where: sql`u.erase_at IS NOT NULL`,
      order: newestFirst('u.erase_at', 'u.id'),
      cursor: query.cursor,
    }),

  'GET /moderation/log': ({ query, viewer }) =>
    readPage(narrowToModerator(readDb, viewer.id), {
      item: loggedActionCard,
      from: sql`moderation_log m`,
      order: newestFirst('m.created_at', 'm.id'),
      cursor: query.cursor,
    }),
});
