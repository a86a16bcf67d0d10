import type { WorkType } from '@taste-archive/contract';
import type { Queries } from '../../db/queries';
import { raw, sql, type Sql } from '../../db/sql';
import { fansOf, type Fans } from './affinity';
import { artistIdsFor, shelvesFor } from './leads';
import { traitColumns, type Traits } from './likeness';
import { firstNew } from './row';
import type { Signals } from './signals';

const NEARBY_WORKS = raw('40');
const MOST_LIKED_WORKS = raw('10');
const WORKS_OF_AN_ARTIST = raw('4');
/** How far to look for works that are new to the viewer. */
const DEPTH = { credits: raw('50'), shelf: raw('200') };
/** The exponent of a power mean. Under 1, fair ties to several likes beat a strong tie to one. */
const AGREEMENT = raw('0.7::float');

export interface Candidate extends Traits {
  creator: string | null;
  /** How often members recorded it around the viewer's liked works. */
  nearby: number;
  /** The index of the liked work that gave most to `nearby`. */
  nearest: number | null;
  /** Its likes, as a share of the most liked work's. */
  acclaim: number;
  /** Null unless the community's records led to it. */
  fans: Fans | null;
  /** Those of the artists that led to it. */
  credits: { id: string; role: string }[];
}

const nearby = ({ works }: Signals, types: WorkType[]): Sql => sql`
  SELECT id, sum(weight) ^ (1 / ${AGREEMENT}) AS nearby, (max(ARRAY[weight, place - 1]))[2] AS nearest
  FROM (
    SELECT unnest(neighbour_ids) AS id, unnest(weights) ^ ${AGREEMENT} * liked.weight AS weight, place
    FROM unnest(${works.map(({ id }) => id)}::uuid[], ${works.map(({ weight }) => weight)}::real[])
      WITH ORDINALITY liked (id, weight, place),
    LATERAL (SELECT * FROM work_neighbours WHERE work_id = liked.id OFFSET 0) n
    WHERE type = ANY (${types})) pairs
  GROUP BY id ORDER BY nearby DESC, id`;

function byArtists(signals: Signals, types: WorkType[]): Sql {
  const credited = sql`
    SELECT id, artist_id, role
    FROM (SELECT * FROM credits WHERE artist_id = artist LIMIT ${DEPTH.credits}) c,
      LATERAL (SELECT id, type, popularity FROM works WHERE id = work_id OFFSET 0) w
    WHERE type = ANY (${types}) ORDER BY popularity DESC, id`;
  return sql`
    SELECT credited.* FROM unnest(${artistIdsFor(signals)}::uuid[]) artist,
      LATERAL ${firstNew(WORKS_OF_AN_ARTIST, credited)} credited`;
}

function fromShelves(signals: Signals, types: WorkType[]): Sql {
  const shelved = sql`
    SELECT id, popularity FROM shelved_works
    WHERE genre = shelf.genre AND type = shelf.type AND script = wanted
    ORDER BY popularity DESC, id DESC LIMIT ${DEPTH.shelf}`;
  return sql`
    SELECT id FROM json_to_recordset(${JSON.stringify(shelvesFor(signals, types))})
      shelf (genre text, type text, scripts text[], take integer),
    LATERAL (
      SELECT id FROM unnest(scripts) wanted, LATERAL ${firstNew(sql`take`, shelved)} fresh
      ORDER BY popularity DESC, id DESC LIMIT take) taken`;
}

/** About 150 works that are new to the viewer, from the community and from the catalog. */
export const readCandidates = (
  db: Queries,
  signals: Signals,
  types: WorkType[],
): Promise<Candidate[]> =>
  db.all(sql`
    WITH most_liked AS MATERIALIZED (
      SELECT work_id AS id, members::real / max(members) OVER () AS acclaim
      FROM popular_works WHERE chart = 'most liked' AND type = ANY (${types})),
    found AS (
      SELECT id, nearby, nearest, NULL::uuid AS artist_id, NULL AS role
      FROM ${firstNew(NEARBY_WORKS, nearby(signals, types))} n
      UNION ALL SELECT id, 0, NULL, NULL, NULL
      FROM ${firstNew(MOST_LIKED_WORKS, sql`SELECT id FROM most_liked ORDER BY acclaim DESC, id`)} m
      UNION ALL SELECT id, 0, NULL, artist_id, role FROM (${byArtists(signals, types)}) a
      UNION ALL SELECT id, 0, NULL, NULL, NULL FROM (${fromShelves(signals, types)}) s)
    SELECT work.*, nearby, nearest, coalesce(acclaim, 0) AS acclaim, coalesce(credits, '[]') AS credits,
      CASE WHEN nearby > 0 OR acclaim > 0 THEN ${fansOf(sql`once.id`)} END AS fans
    FROM (
      SELECT id, max(nearby) AS nearby, max(nearest) AS nearest,
        json_agg(json_build_object('id', artist_id, 'role', role)) FILTER (WHERE role IS NOT NULL) AS credits
      FROM found GROUP BY id) once
    LEFT JOIN most_liked USING (id),
    LATERAL (SELECT ${traitColumns}, w.creator FROM listed_works w WHERE w.id = once.id OFFSET 0) work`);
