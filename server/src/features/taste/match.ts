import { SHARED_WORKS_FOR_MATCH } from '@taste-archive/contract';
import { sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { latestRatings } from '../records/ratings';

/** Even the viewer's own private ratings stay out, so that both members see the same match. */
const publicRatings = (memberId: Sql | string): Sql => latestRatings(memberId, sql`published`);

/**
 * `work_id, theirs, yours` for each work that a member has rated. The viewer's ratings are found by
 * binary search, since a join that is planned for two short histories takes seconds on two long ones.
 */
export const ratingsBesideYours = (memberId: Sql | string): Sql => sql`(
  WITH own AS MATERIALIZED (
    SELECT array_agg(work_id) AS ids, array_agg(rating) AS ratings FROM ${publicRatings(VIEWER)} sorted)
  SELECT work_id, rating AS theirs,
    CASE WHEN (SELECT ids FROM own)[place] = work_id THEN (SELECT ratings FROM own)[place] END AS yours
  FROM (
    SELECT *, width_bucket(work_id, (SELECT ids FROM own)) AS place
    FROM ${publicRatings(memberId)} rated OFFSET 0) placed
  OFFSET 0)`;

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
    SELECT member_id, count(y) AS shared_count,
      CASE WHEN count(y) >= ${SHARED_WORKS_FOR_MATCH} THEN
        coalesce(sum(y * t) / nullif(sqrt(sum(y * y) * sum(t * t)), 0), bool_and(y = t)::integer)
      END AS similarity
    FROM unnest(${memberIds}) member_id LEFT JOIN LATERAL (
      SELECT yours - 3 AS y, theirs - 3 AS t FROM ${ratingsBesideYours(sql`member_id`)} pairs
      WHERE yours IS NOT NULL) centred ON true
    GROUP BY member_id) compared)`;
