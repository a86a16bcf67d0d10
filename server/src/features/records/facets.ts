import { sql } from '../../db/sql';

// The taste page counts by these and the filters select by them, so a bar and its records agree.

const recordedOn = sql`coalesce(p.consumed_on::timestamp, p.created_at::timestamp)`;

/** Of `posts p`. */
export const recordYear = sql`date_part('year', ${recordedOn})::integer`;

/** Of `posts p`, from 1. */
export const recordMonth = sql`date_part('month', ${recordedOn})::integer`;

/** Of `works w`. It rounds down, before the year 0 too. */
export const releaseDecade = sql`floor(w.release_year / 10::float)::integer * 10`;
