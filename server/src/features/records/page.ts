import type { Page, RecordFilter } from '@taste-archive/contract';
import {
  afterCursor,
  newestFirst,
  oldestFirst,
  orderBy,
  readPage,
  type Order,
} from '../../db/paging';
import type { Queries } from '../../db/queries';
import { sql, type Sql } from '../../db/sql';
import { when, workMatches } from './filter';

const newest = newestFirst('r.created_at', 'r.id');
const byRank = (rank: string): Order => ({ ...newest, keys: [[rank, 'real'], ...newest.keys] });

/** Equal ratings go newest first, and records with no rating come last either way. */
const RANKS = sql`coalesce(rating, 0) AS praise, coalesce(6 - rating, 0)::real AS blame`;

const ORDERS: Record<NonNullable<RecordFilter['sort']>, Order> = {
  newest,
  oldest: oldestFirst('r.created_at', 'r.id'),
  highest: byRank('praise'),
  lowest: byRank('blame'),
};

interface Records {
  /** Selects `id, target_id, created_at, rating`, and whatever `item` needs of `r`. */
  select: Sql;
  item: Sql;
  /** A condition on `r`. */
  isFoundBy: (text: string) => Sql;
}

/** A page of one member's posts or archive entries. */
export function readRecords<Item>(
  db: Queries,
  { select, item, isFoundBy }: Records,
  { cursor, sort = 'newest', q, rating, ...filter }: RecordFilter & { cursor?: string },
): Promise<Page<Item>> {
  const order = ORDERS[sort];
  return readPage(db, {
    item,
    // OFFSET 0 has the records sorted first, so that works are looked up only until the page is full.
    from: sql`(
      SELECT *, row_number() OVER (${orderBy(order)} ROWS CURRENT ROW) AS place
      FROM (SELECT *, ${RANKS} FROM (${select}) r) r
      WHERE ${when(rating, sql`r.rating = ${rating}`)} AND ${afterCursor(order, cursor)}
      ${orderBy(order)} OFFSET 0) r`,
    where: sql`${workMatches(filter)} AND ${q ? isFoundBy(q) : sql`true`}`,
    order,
  });
}
