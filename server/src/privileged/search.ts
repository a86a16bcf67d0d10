import {
  PAGE_SIZE,
  type Page,
  type Reply,
  type searchEndpoints,
  type Work,
} from '@taste-archive/contract';
import { uniqBy } from 'es-toolkit';
import { SECOND } from '../clock';
import { DatabaseFailure } from '../db/failure';
import { createQueries, type Queries } from '../db/queries';
import { sql } from '../db/sql';
import { withTimeLimit } from '../db/time-limit';
import { narrowTo } from '../db/visibility';
import { find, type Search } from '../features/search/find';
import { findLists } from '../features/search/lists';
import { matchPlainly } from '../features/search/plain';
import { ARTISTS, LISTS, USERS, worksWith, type Source } from '../features/search/sources';
import { findWorks, readPopular } from '../features/search/works';
import type { Handlers, Viewer } from '../http/handler';
import type { Services } from '../services';

// Every statement of a narrowed database names the catalog's tables, and fails or waits when they
// do. So the time limit is set, and the spare works are read, from outside it.

const SEARCH_TIME_LIMIT = 2 * SECOND;
const FALLBACK_TIME_LIMIT = SECOND;

const LIMITED_NOTE = 'Search is limited right now. These are title matches and popular works.';
const NO_CATALOG_NOTE = 'Some sources unavailable';

type Attempt<Result> = (narrowed: Queries, whole: Queries) => Promise<Result>;

const plainly =
  <Item>(source: Source, { q }: Search): Attempt<Page<Item>> =>
  async (db) => ({ items: await matchPlainly<Item>(db, source, q), nextCursor: null });

const notedPage = (note: string, works: Work[]): Reply<'GET /search/works'> => ({
  items: uniqBy(works, ({ id }) => id).slice(0, PAGE_SIZE),
  nextCursor: null,
  note,
});

/** Gives a card its viewer, and narrows nothing. */
const asViewer = (db: Queries, { id }: Viewer): Queries =>
  createQueries((statement) => db.execute(sql`WITH viewer AS (SELECT ${id}::uuid) ${statement}`));

export function searchHandlers({ db, clock, log }: Services): Handlers<typeof searchEndpoints> {
  async function firstToAnswer<Result>(
    call: { viewer: Viewer; query: Search },
    [attempt, fallback, ...later]: [Attempt<Result>, ...Attempt<Result>[]],
    timeLimit = SEARCH_TIME_LIMIT,
  ): Promise<Result> {
    try {
      return await withTimeLimit(db, clock, timeLimit, (tx) =>
        attempt(narrowTo(tx, call.viewer.id), tx),
      );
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
      const { query, viewer } = call;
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
        async (_, whole) =>
          notedPage(
            NO_CATALOG_NOTE,
            await matchPlainly(asViewer(whole, viewer), spareWorks, query.q),
          ),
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
