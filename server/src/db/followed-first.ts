import type { Page } from '@taste-archive/contract';
import {
  afterPosition,
  newestFirst,
  orderBy,
  PAGE_LIMIT,
  readPage,
  readPosition,
  type Order,
} from './paging';
import type { Queries } from './queries';
import { join, raw, sql, type Sql } from './sql';
import { VIEWER } from './visibility';

export const FOLLOWEES = sql`SELECT followee_id FROM follows WHERE follower_id = ${VIEWER}`;

interface MemberRows {
  /** Selects `member_id, created_at, id`, and whatever `item` needs of `r`. */
  select: Sql;
  item: Sql;
  cursor: string | undefined;
}

const newest = newestFirst('r.created_at', 'r.id');
const tiered: Order = { ...newest, keys: [['tier', 'integer'], ...newest.keys] };

/** Pages the viewer's own rows, then those of the people they follow, then everyone else's. */
export function readFollowedFirst<Item>(
  db: Queries,
  { select, item, cursor }: MemberRows,
): Promise<Page<Item>> {
  // OFFSET 0 has each member's few rows looked up, and not sought among all the others.
  const rowsOf = (memberId: Sql): Sql =>
    sql`(SELECT * FROM (${select}) r WHERE member_id = ${memberId} OFFSET 0) r`;
  const sources = [
    sql`(SELECT * FROM (${select}) r WHERE member_id <> ${VIEWER} AND member_id NOT IN (${FOLLOWEES})) r`,
    sql`(${FOLLOWEES}) followees, LATERAL ${rowsOf(sql`followee_id`)}`,
    rowsOf(VIEWER),
  ];
  const [cursorTier, ...position] = cursor ? readPosition(tiered, cursor) : [];
  // Each tier is read to one page by itself, since no index holds the order of all three.
  const tiers = sources.map((source, tier) => {
    const passed = tier > Number(cursorTier);
    const after = tier === cursorTier ? afterPosition(newest, position) : raw(String(!passed));
    return sql`(
      SELECT r.*, ${raw(String(tier))} AS tier FROM ${source}
      WHERE ${after} ${orderBy(newest)} ${PAGE_LIMIT})`;
  });
  return readPage(db, { item, from: sql`(${join(tiers, ' UNION ALL ')}) r`, order: tiered });
}
