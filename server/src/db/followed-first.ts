import type { Page } from '@taste-archive/contract';
import { afterPosition, orderBy, PAGE_LIMIT, readPage, readPosition, type Order } from './paging';
import type { Queries } from './queries';
import { join, raw, sql, type Sql } from './sql';
import { VIEWER } from './visibility';

export const FOLLOWEES = sql`SELECT followee_id FROM follows WHERE follower_id = ${VIEWER}`;

interface MemberRows {
  item: Sql;
  table: string;
  alias: string;
  where: Sql;
  /** The column that says whose row it is. */
  member: string;
  /** Descending; it holds within each tier. */
  order: Order;
  cursor: string | undefined;
}

/** Pages the viewer's own rows, then those of the people they follow, then everyone else's. */
export function readFollowedFirst<Item>(db: Queries, rows: MemberRows): Promise<Page<Item>> {
  const { item, where, order, cursor } = rows;
  const [table, alias, member] = [raw(rows.table), raw(rows.alias), raw(rows.member)];
  const tiered: Order = { direction: 'DESC', keys: [['tier', 'integer'], ...order.keys] };
  const [cursorTier, ...position] = cursor ? readPosition(tiered, cursor) : [];
  // Each tier is read to one page by itself, since no index holds the order of all three.
  const tiers = [
    sql`${member} <> ${VIEWER} AND ${member} NOT IN (${FOLLOWEES})`,
    sql`${member} = ANY (ARRAY(${FOLLOWEES}))`,
    sql`${member} = ${VIEWER}`,
  ].map((inTier, tier) => {
    const after = tier === cursorTier ? afterPosition(order, position) : sql`true`;
    // OFFSET 0 has the few rows of known members looked up first, not sought along the order.
    const fence = raw(tier === 0 ? '' : 'OFFSET 0');
    return sql`(
      SELECT *, ${raw(String(tier))} AS tier
      FROM (SELECT * FROM ${table} ${alias} WHERE ${where} AND ${inTier} ${fence}) ${alias}
      WHERE ${after} ${orderBy(order)} ${PAGE_LIMIT})`;
  });
  return readPage(db, {
    item,
    from: sql`(${join(tiers, ' UNION ALL ')}) ${alias}`,
    order: tiered,
    cursor,
  });
}
