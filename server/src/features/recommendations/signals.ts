import type { WorkType } from '@taste-archive/contract';
import { sumBy } from 'es-toolkit';
import { keptWorkId } from '../../cards/work';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import { VIEWER } from '../../db/visibility';
import { fansOf, type Fans } from './affinity';
import { traitColumns, type Traits } from './likeness';

const LIKES_READ = raw('100');
/** The latest likes tell what a member is after now. More of them tell their taste. */
const LATEST_LIKES = raw('20');
const LIKES_FOR_TASTE = raw('60');
/** So that a month of films does not make the row forget a member's music. */
const LATEST_OF_EACH_TYPE = raw('3');
const LATEST_ARTISTS = raw('6');
const LEADING_CREDITS = raw('4');
/** A like with this many after it weighs a quarter of the latest. */
const LIKES_TO_FADE = 6;
const MOST_TRUST = 0.95;
/** With this many members behind each liked work, the community gets half of the most trust. */
const MEMBERS_FOR_HALF_TRUST = 8;

interface Named {
  id: string;
  name: string;
}

export interface LikedWork extends Traits {
  credits: (Named & { role: string })[];
  /** How many members' records tell what goes with it. */
  members: number;
  /** Higher for a later like. Together they make 1. */
  weight: number;
}

export interface Signals {
  /** Exact for a member with few. */
  count: number;
  works: LikedWork[];
  /** Of these and of earlier liked works. */
  fans: Fans[];
  artists: Named[];
  genres: string[];
  /** From 0 to 1: how far to go by the community's records, against the catalog's facts. */
  trust: number;
}

const likes = sql`
  (SELECT work_id, created_at FROM posts p
   WHERE author_id = ${VIEWER} AND rating >= 4 AND id = (
     SELECT id FROM posts WHERE author_id = ${VIEWER} AND work_id = p.work_id AND rating IS NOT NULL
     ORDER BY created_at DESC, id DESC LIMIT 1)
   ORDER BY created_at DESC LIMIT ${LIKES_READ})
  UNION ALL
  (SELECT target_id, created_at FROM archive_entries WHERE user_id = ${VIEWER} AND shelf = 'works'
   ORDER BY created_at DESC LIMIT ${LIKES_READ})`;

const likedWork = (id: Sql): Sql => sql`(
  SELECT ${traitColumns},
    ARRAY(
      SELECT (SELECT json_build_object('id', id, 'name', name, 'role', role) FROM artists WHERE id = artist_id)
      FROM credits WHERE work_id = w.id AND position < ${LEADING_CREDITS} ORDER BY position
    ) AS credits,
    coalesce((SELECT members FROM work_neighbours WHERE work_id = w.id LIMIT 1), 0) AS members
  FROM works w WHERE w.id = ${id} OFFSET 0)`;

const trustIn = (works: LikedWork[]): number =>
  sumBy(
    works,
    ({ weight, members }) => (weight * MOST_TRUST * members) / (members + MEMBERS_FOR_HALF_TRUST),
  );

/** The taste of someone who likes this one work alone. */
export async function signalsOfWork(db: Queries, id: string): Promise<Signals> {
  const work = await db.one<LikedWork>(
    sql`SELECT *, 1 AS weight FROM ${likedWork(keptWorkId(id))} work`,
  );
  // Related works should resemble it, so what members merely recorded near it counts for less.
  return { count: 1, works: [work], fans: [], artists: [], genres: [], trust: trustIn([work]) / 2 };
}

/** What the viewer likes now, private records included. Likes of `type` count as the latest. */
export async function readSignals(db: Queries, type: WorkType | undefined): Promise<Signals> {
  const signals = await db.one<Omit<Signals, 'trust'>>(sql`
    WITH liked AS MATERIALIZED (${likes}),
    ranked AS (
      SELECT work_id,
        row_number() OVER (ORDER BY type = ${type} DESC, liked_at DESC, work_id) AS place,
        row_number() OVER (PARTITION BY type ORDER BY liked_at DESC, work_id) AS place_in_type
      FROM (
        SELECT work_id, max(created_at) AS liked_at, (SELECT type FROM works WHERE id = work_id)
        FROM liked GROUP BY work_id) once)
    SELECT (SELECT count(*) FROM liked), favourite_genres AS genres,
      to_json(ARRAY(
        SELECT work FROM ranked, LATERAL ${likedWork(sql`ranked.work_id`)} work
        WHERE place <= ${LATEST_LIKES} OR place_in_type <= ${LATEST_OF_EACH_TYPE} ORDER BY place
      )) AS works,
      to_json(array_remove(ARRAY(
        SELECT ${fansOf(sql`ranked.work_id`)} FROM ranked WHERE place <= ${LIKES_FOR_TASTE}
      ), NULL)) AS fans,
      to_json(ARRAY(
        SELECT (SELECT json_build_object('id', id, 'name', name) FROM artists WHERE id = target_id)
        FROM archive_entries WHERE user_id = ${VIEWER} AND shelf = 'artists'
        ORDER BY created_at DESC LIMIT ${LATEST_ARTISTS}
      )) AS artists
    FROM users WHERE id = ${VIEWER}`);

  const recency = (index: number): number => 1 / (LIKES_TO_FADE + index) ** 2;
  const total = signals.works.reduce((sum, _, index) => sum + recency(index), 0);
  const works = signals.works.map((work, index) => ({ ...work, weight: recency(index) / total }));
  return {
    ...signals,
    count: signals.count + signals.artists.length + signals.genres.length,
    works,
    trust: trustIn(works),
  };
}
