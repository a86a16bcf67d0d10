import { SHARED_WORKS_FOR_MATCH } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { latestRatings } from '../records/ratings';

/** Even the viewer's own private ratings stay out, so that both members see the same match. */
export const publicRatings = (memberId: Sql | string): Sql =>
  latestRatings(memberId, sql`published`);

/**
 * `member_id, similarity, match` for each of an array of members: the cosine between their
 * ratings and the viewer's, measured from 3 stars, and that as a TasteMatch. With too few works in
 * common the similarity is null. People mostly rate what they like, so two strangers score about
 * 0.5: on MovieLens the bands take a fifth, three tenths, three tenths and a fifth of all pairs.
 */
export const tasteMatches = (memberIds: Sql): Sql => sql`(
  SELECT member_id, similarity, json_build_object('sharedCount', shared_count, 'band', CASE
    WHEN similarity >= 0.75 THEN 'kindred'
    WHEN similarity >= 0.55 THEN 'close'
    WHEN similarity >= 0.2 THEN 'mixed'
    WHEN similarity < 0.2 THEN 'apart' END) AS match
  FROM (
    SELECT member_id, count(yours.rating) AS shared_count,
      CASE WHEN count(yours.rating) >= ${SHARED_WORKS_FOR_MATCH} THEN coalesce(
        sum(y * t) / nullif(sqrt(sum(y * y) * sum(t * t) FILTER (WHERE y IS NOT NULL)), 0),
        bool_and(y = t)::integer)
      END AS similarity
    FROM unnest(${memberIds}) member_id
    LEFT JOIN LATERAL ${publicRatings(sql`member_id`)} theirs ON true
    LEFT JOIN ${publicRatings(VIEWER)} yours USING (work_id),
    LATERAL (SELECT yours.rating - 3 AS y, theirs.rating - 3 AS t) centred
    GROUP BY member_id) compared)`;
