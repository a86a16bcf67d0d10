import type { tasteEndpoints, TasteMatch } from '@taste-archive/contract';
import { sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import { findMemberId } from '../lookups';
import { readComparedWorks } from './compared-works';
import { readTaste } from './figures';
import { tasteMatches } from './match';

export const tasteHandlers: Handlers<typeof tasteEndpoints> = {
  'GET /users/:handle/taste': async ({ params, query, db }) =>
    readTaste(db, await findMemberId(db, params.handle), query.year),

  async 'GET /users/:handle/match'({ params, db }) {
    const memberId = await findMemberId(db, params.handle);
    const [{ match }, bothLove] = await Promise.all([
      db.one<{ match: TasteMatch }>(
        sql`SELECT match FROM ${tasteMatches(sql`ARRAY[${memberId}::uuid]`)} matches`,
      ),
      readComparedWorks(db, memberId, 'both-love', { size: 3 }),
    ]);
    return { ...match, bothLove: bothLove.items.map(({ work }) => work) };
  },

  'GET /users/:handle/match/works': async ({ params, query: { group, cursor }, db }) =>
    readComparedWorks(db, await findMemberId(db, params.handle), group, { cursor }),
};
