import type { Page, Work } from '@taste-archive/contract';
import { readPage, type Order } from '../../db/paging';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import { find, type Search } from './find';
import { lookUp, worksWith, type WorkFilters } from './sources';

const mostPopularFirst = (popularity: string, id: string): Order => ({
  direction: 'DESC',
  keys: [
    [popularity, 'real'],
    [id, 'uuid'],
  ],
});

/** Reads no search table, so it works when they do not. */
export function readPopular(
  db: Queries,
  filters: WorkFilters,
  cursor?: string,
): Promise<Page<Work>> {
  const { card, from, where } = worksWith(filters);
  const order = mostPopularFirst('w.popularity', 'w.id');
  return readPage(db, { item: card, from, where, order, cursor });
}

function readGenre(
  db: Queries,
  { genre, type }: WorkFilters,
  cursor?: string,
): Promise<Page<Work>> {
  const works = worksWith({});
  return readPage(db, {
    item: works.card,
    from: sql`search_genres g, ${lookUp(works, sql`g.work_id`, sql`*`)} w`,
    where: sql`g.genre = ${genre} AND ${type ? sql`g.type = ${type}` : sql`true`}`,
    order: mostPopularFirst('g.popularity', 'g.work_id'),
    cursor,
  });
}

export function findWorks(db: Queries, search: Search & WorkFilters): Promise<Page<Work>> {
  if (search.q) return find(db, worksWith(search), search);
  return (search.genre ? readGenre : readPopular)(db, search, search.cursor);
}
