import { Id, PAGE_SIZE, type Page } from '@taste-archive/contract';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from './cursor';
import type { Queries } from './queries';
import { join, raw, sql, type Sql } from './sql';
import { TextPage } from './text-page';

const KEY_TYPES = {
  uuid: Id,
  integer: z.int32(),
  real: z.float32().transform(Math.fround),
  timestamptz: z.iso.datetime({ offset: true }).regex(/^(?!0000).{19,23}\+00:00$/),
};

/** Keys are never null, and together they are unique. */
export interface Order {
  direction: 'ASC' | 'DESC';
  keys: readonly (readonly [expression: string, type: keyof typeof KEY_TYPES])[];
}

const byTime =
  (direction: Order['direction']) =>
  (time: string, id: string): Order => ({
    direction,
    keys: [
      [time, 'timestamptz'],
      [id, 'uuid'],
    ],
  });

export const newestFirst = byTime('DESC');
export const oldestFirst = byTime('ASC');

const keyList = ({ keys }: Order, suffix = ''): Sql =>
  raw(keys.map(([expression]) => expression + suffix).join(', '));

export const orderBy = (order: Order): Sql =>
  sql`ORDER BY ${keyList(order, ` ${order.direction}`)}`;

/** The values of the keys at the last row of the page before. */
export function readPosition({ keys }: Order, cursor: string): unknown[] {
  const schemas: z.ZodType[] = keys.map(([, type]) => KEY_TYPES[type]);
  return decodeCursor(z.tuple(schemas as [z.ZodType]), cursor);
}

/** The condition for the rows that come after a position. */
export function afterPosition(order: Order, position: unknown[]): Sql {
  const values = order.keys.map(([, type], index) => sql`${position[index]}::${raw(type)}`);
  return sql`(${keyList(order)}) ${raw(order.direction === 'ASC' ? '>' : '<')} (${join(values)})`;
}

export const afterCursor = (order: Order, cursor: string | undefined): Sql =>
  cursor ? afterPosition(order, readPosition(order, cursor)) : sql`true`;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_LIMIT = raw(`LIMIT ${PAGE_SIZE + 1}`);
export const FILLS_PAGE = raw(`count(*) > ${PAGE_SIZE}`);

export interface PageSource {
  /** Builds an item as JSON. PostgreSQL does so only for the rows that make the page. */
  item: Sql;
  from: Sql;
  where?: Sql;
  order: Order;
  cursor?: string;
  size?: number;
}

/** A row is its position, as a JSON array, and then its item. */
const startOfItem = (row: string): number => row.indexOf(']') + 1;

export async function readPage<Item>(
  db: Queries,
  { item, from, where = sql`true`, order, cursor, size = PAGE_SIZE }: PageSource,
): Promise<Page<Item>> {
  // In a column of its own, the position would be built for every row that is sorted.
  const rows = await db.all<{ row: string }>(sql`
    SELECT json_build_array(${keyList(order)}) || coalesce((${item})::text, 'null') AS row
    FROM ${from} WHERE (${where}) AND ${afterCursor(order, cursor)}
    ${orderBy(order)} ${size === PAGE_SIZE ? PAGE_LIMIT : sql`LIMIT ${size + 1}`}`);
  const items = rows.slice(0, size).map(({ row }) => row.slice(startOfItem(row)));
  const last = rows.length > size && rows[size - 1]?.row;
  const nextCursor = last ? encodeCursor(JSON.parse(last.slice(0, startOfItem(last)))) : null;
  return new TextPage(`[${items.join()}]`, nextCursor);
}
