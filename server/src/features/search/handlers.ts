import {
  PAGE_SIZE,
  type Page,
  type Reply,
  type searchEndpoints,
  type Work,
} from '@taste-archive/contract';
import { uniqBy } from 'es-toolkit';
import type { Logger } from 'pino';
import { SECOND, type Clock } from '../../clock';
import { DatabaseFailure } from '../../db/failure';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { limitTime } from '../../db/time-limit';
import type { Handlers } from '../../http/handler';
import { find, type Search } from './find';
import { findLists } from './lists';
import { matchPlainly } from './plain';
import { ARTISTS, LISTS, USERS, worksWith, type Source } from './sources';
import { findWorks, readPopular } from './works';

const FALLBACK_TIME_LIMIT = SECOND;

const LIMITED_NOTE = 'Search is limited right now. These are title matches and popular works.';
const NO_CATALOG_NOTE = 'Some sources unavailable';

type Attempt<Result> = (db: Queries) => Promise<Result>;

const plainly =
  <Item>(source: Source, { q }: Search): Attempt<Page<Item>> =>
  async (db) => ({ items: await matchPlainly<Item>(db, source, q), nextCursor: null });

const notedPage = (note: string, works: Work[]): Reply<'GET /search/works'> => ({
  items: uniqBy(works, ({ id }) => id).slice(0, PAGE_SIZE),
  nextCursor: null,
  note,
});

export function searchHandlers(clock: Clock, log: Logger): Handlers<typeof searchEndpoints> {
  async function firstToAnswer<Result>(
    call: { db: Queries; query: Search },
    [attempt, fallback, ...later]: [Attempt<Result>, ...Attempt<Result>[]],
    timeLimit?: number,
  ): Promise<Result> {
    try {
      // On a busy server, queueing for each statement would use up the time, and fallbacks add load.
      return await call.db.session((db) => attempt(limitTime(db, clock, timeLimit)));
    } catch (error) {
      // A database that cannot be reached would only make the member wait again.
      const answered = error instanceof DatabaseFailure && error.code;
      // A fallback has one page, which would repeat what came before a cursor.
      if (!answered || !fallback || call.query.cursor) throw error;
      log.warn({ err: error }, 'A search fell back');
      return firstToAnswer(call, [fallback, ...later], FALLBACK_TIME_LIMIT);
    }
  }

  return {
    'GET /search/works'(call) {
      const { query } = call;
      const works = worksWith(query);
      const spareWorks = { ...works, from: sql`spare_works w` };
      const popular = async (db: Queries): Promise<Work[]> => (await readPopular(db, query)).items;
      return firstToAnswer<Reply<'GET /search/works'>>(call, [
        (db) => findWorks(db, query),
        async (db) =>
          notedPage(LIMITED_NOTE, [
            ...(await matchPlainly<Work>(db, works, query.q)),
            ...(await popular(db)),
          ]),
        async (db) => notedPage(LIMITED_NOTE, await popular(db)),
        async (db) => notedPage(NO_CATALOG_NOTE, await matchPlainly(db, spareWorks, query.q)),
      ]);
    },

    'GET /search/artists': (call) =>
      firstToAnswer(call, [(db) => find(db, ARTISTS, call.query), plainly(ARTISTS, call.query)]),

    'GET /search/lists': (call) =>
      firstToAnswer(call, [(db) => findLists(db, call.query), plainly(LISTS, call.query)]),

    'GET /search/users': (call) =>
      firstToAnswer(call, [(db) => find(db, USERS, call.query), plainly(USERS, call.query)]),
  };
}
