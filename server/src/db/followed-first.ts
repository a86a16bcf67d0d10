import type { Page } from '@taste-archive/contract';
import {
  afterPosition,
  FILLS_PAGE,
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

// Throughout, `rows` selects `member_id, created_at, id` and perhaps more, and is read as `r`.

export const FOLLOWEES = sql`SELECT followee_id FROM follows WHERE follower_id = ${VIEWER}`;

export const newestRows = newestFirst('r.created_at', 'r.id');

const RECENT_ROWS = sql`2000`;

const newest = orderBy(newestRows);

/**
 * Some of the `rows` of the people whom the viewer follows, among them a page of the newest. Someone
 * with `manyFollows` may find that page among the recent rows. Failing that, `oneByOne` goes through
 * the `followees`.
 */
export const followedRows = (rows: Sql, manyFollows: Sql, oneByOne: Sql): Sql => sql`
  WITH followees AS MATERIALIZED (${FOLLOWEES}),
  from_recent AS MATERIALIZED (
    SELECT * FROM (SELECT * FROM (${rows}) r ${newest} LIMIT ${RECENT_ROWS}) r
    WHERE (member_id IN (TABLE followees)) IS TRUE ${newest} ${PAGE_LIMIT}),
  recent_suffice AS (
    SELECT (SELECT count(*) FROM followees) >= ${manyFollows} AND (
      (SELECT ${FILLS_PAGE} FROM from_recent)
      OR (SELECT id FROM (${rows}) r ${newest} OFFSET ${RECENT_ROWS} LIMIT 1) IS NULL))
  SELECT * FROM from_recent WHERE (TABLE recent_suffice)
  UNION ALL
  SELECT * FROM (${oneByOne}) r WHERE NOT (TABLE recent_suffice)`;

// OFFSET 0 has a member's few rows looked up, and not sought along the order of all the others.
// BETWEEN has that done in the work's part of an index, and not on another page for each member.
const rowsOf = (memberId: Sql, rows: Sql): Sql =>
  sql`SELECT * FROM (${rows}) r WHERE member_id BETWEEN ${memberId} AND ${memberId} OFFSET 0`;

const MANY_FOLLOWS = sql`400`;

const TIERS: ((rows: Sql) => Sql)[] = [
  (rows) =>
    sql`SELECT * FROM (${rows}) r WHERE member_id <> ${VIEWER} AND member_id NOT IN (${FOLLOWEES})`,
  (rows) =>
    followedRows(
      rows,
      MANY_FOLLOWS,
      sql`SELECT r.* FROM followees, LATERAL (${rowsOf(sql`followee_id`, rows)}) r`,
    ),
  (rows) => rowsOf(VIEWER, rows),
];

const tiered: Order = { ...newestRows, keys: [['tier', 'integer'], ...newestRows.keys] };

/** Pages the viewer's own rows, then those of the people they follow, then everyone else's. */
export function readFollowedFirst<Item>(
  db: Queries,
  { rows, item, cursor }: { rows: Sql; item: Sql; cursor: string | undefined },
): Promise<Page<Item>> {
  const [cursorTier = TIERS.length, ...position] = cursor ? readPosition(tiered, cursor) : [];
  // Each tier is read to one page by itself, since no index holds the order of all three.
  const pages = TIERS.map((narrow, tier) => {
    const unread =
      tier === cursorTier
        ? afterPosition(newestRows, position)
        : raw(String(tier < Number(cursorTier)));
    return sql`(
      SELECT *, ${raw(String(tier))} AS tier
      FROM (${narrow(sql`SELECT * FROM (${rows}) r WHERE ${unread}`)}) r ${newest} ${PAGE_LIMIT})`;
  });
  return readPage(db, { item, from: sql`(${join(pages, ' UNION ALL ')}) r`, order: tiered });
}
