import { PAGE_SIZE } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import type { Source } from './sources';

/** A page of the things whose name holds `text` as it was typed. Reads no search table. */
export async function matchPlainly<Item>(
  db: Queries,
  { card, from, where, id, name, popularity = sql`0::real` }: Source,
  text: string,
): Promise<Item[]> {
  const rows = await db.all<{ item: Item }>(sql`
    SELECT ${card} AS item FROM ${from}
    WHERE ${where} AND strpos(lower(${name} COLLATE "C"), lower(${text}::text COLLATE "C")) > 0
    ORDER BY char_length(${name}) > char_length(${text}), ${popularity} DESC, ${id}
    LIMIT ${PAGE_SIZE}`);
  return rows.map(({ item }) => item);
}
