import type { Page, Work } from '@taste-archive/contract';
import { workCard } from '../../cards/work';
import { readPage, type Order } from '../../db/paging';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import type { Call } from '../../http/handler';
import { find } from './find';

export type WorkQuery = Call<'GET /search/works'>['query'];

/** The condition on `works w` for a query's type and genre. */
export const passesFilters = ({ type, genre }: WorkQuery): Sql => sql`
  ${type ? sql`w.type = ${type}` : sql`true`} AND ${genre ? sql`${genre} = ANY (w.genres)` : sql`true`}`;

const mostPopularFirst = (popularity: string, id: string): Order => ({
  direction: 'DESC',
  keys: [
    [popularity, 'real'],
    [id, 'uuid'],
  ],
});

export const readPopular = (db: Queries, where: Sql, cursor?: string): Promise<Page<Work>> =>
  readPage(db, {
    item: workCard,
    from: sql`listed_works w`,
    where,
    order: mostPopularFirst('w.popularity', 'w.id'),
    cursor,
  });

const readGenre = (db: Queries, { genre, type, cursor }: WorkQuery): Promise<Page<Work>> =>
  readPage(db, {
    item: workCard,
    from: sql`search_genres g, LATERAL (SELECT * FROM listed_works WHERE id = g.work_id OFFSET 0) w`,
    where: sql`g.genre = ${genre} AND ${type ? sql`g.type = ${type}` : sql`true`}`,
    order: mostPopularFirst('g.popularity', 'g.work_id'),
    cursor,
  });

export function findWorks(db: Queries, query: WorkQuery): Promise<Page<Work>> {
  if (query.q) {
    const offered = sql`listed_works w WHERE w.id = n.id AND ${passesFilters(query)}`;
    return find(db, { kind: 'work', offered, card: workCard }, query);
  }
  return query.genre ? readGenre(db, query) : readPopular(db, passesFilters(query), query.cursor);
}
