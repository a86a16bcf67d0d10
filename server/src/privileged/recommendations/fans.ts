import { raw, sql, type Sql } from '../../db/sql';
import { FEWEST_MEMBERS } from './neighbours';

/** The members with the most likes. They tell enough, and keep a work's fans to 256 bytes. */
const PANEL = raw('2048');

/** Brings work_fans in line with `public_records`. */
export const REBUILD_FANS: Sql[] = [
  sql`DELETE FROM work_fans`,
  sql`
    WITH likes AS (SELECT member_id, work_id FROM public_records WHERE rating >= 4),
    panel AS (
      SELECT member_id, (row_number() OVER (ORDER BY count(*) DESC, member_id))::integer - 1 AS seat
      FROM likes GROUP BY member_id ORDER BY seat LIMIT ${PANEL})
    INSERT INTO work_fans
    -- The bytes of a bit string come after four that give its length.
    SELECT work_id, substr(bit_send(bit_or(set_bit(0::bit(${PANEL}), seat, 1))), 5)
    FROM likes JOIN panel USING (member_id) GROUP BY work_id HAVING count(*) >= ${FEWEST_MEMBERS}`,
];
