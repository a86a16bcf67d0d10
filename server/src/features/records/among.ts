import { sql, type Sql } from '../../db/sql';

const FEW_RECORDS = sql`200`;

interface Rows {
  from: Sql;
  id: Sql;
  where: Sql;
  /** So many are quicker to read than a long history is to look up. */
  few: Sql;
}

/**
 * Whether the target of a record `r` has one of the rows. The first records are looked up one by
 * one. Deep in a long history it is less work to read all the rows, unless they are many.
 */
export function targetIsAmong({ from, id, where, few }: Rows): Sql {
  // A list that was cut short ends in a null, which makes IN answer null where it would say false.
  const ids = sql`(
    WITH found AS MATERIALIZED (SELECT ${id} AS id FROM ${from} WHERE ${where})
    (TABLE found LIMIT ${few}) UNION ALL (SELECT NULL::uuid FROM found OFFSET ${few} LIMIT 1))`;
  return sql`coalesce(
    CASE WHEN r.place > ${FEW_RECORDS} THEN r.target_id IN ${ids} END,
    (SELECT bool_or(${where}) FROM ${from} WHERE ${id} = r.target_id))`;
}
