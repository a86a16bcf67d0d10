import {
  ApiError,
  CREATOR_ROLES,
  type memberWorkEndpoints,
  type Work,
  type WorkType,
} from '@taste-archive/contract';
import { workById } from '../../cards/work';
import type { Queries } from '../../db/queries';
import { sql } from '../../db/sql';
import type { Handlers } from '../../http/handler';
import { sameNameKey } from '../../text/normalise';
import { resolveCredits } from './credits';
import { idsOf, keysOf } from './keys';
import { creatorNames, creatorsDiffer, sharePerson } from './same-person';
import { newWork, readWorks, refreshWorks, saveWorks, type WorkRecord } from './work-records';

export interface WantedWork {
  type: WorkType;
  title: string;
  year: number | null;
  creator?: string | null;
  /** Works that the member was shown, and said that it is not. */
  otherThan?: string[];
}

interface Existing {
  id: string;
  creators: string[];
}

const identityOf = ({ type, title, year }: WantedWork): string =>
  JSON.stringify({ type, key: sameNameKey(title), year });

/** Nobody else can add these works, or their missing creators, until the transaction ends. */
async function lockNames(tx: Queries, wanted: WantedWork[]): Promise<void> {
  await tx.run(sql`
    INSERT INTO name_locks
    SELECT DISTINCT hashtextextended(name, 0) FROM (
      SELECT unnest(${wanted.map(identityOf)}::text[]) AS name
      UNION ALL
      SELECT name FROM unnest(${keysOf(wanted.flatMap(({ creator }) => creator ?? []))}::text[]) name
      WHERE NOT EXISTS (SELECT FROM artist_keys WHERE key = name)
    ) names ORDER BY 1
    ON CONFLICT (hash) DO UPDATE SET hash = excluded.hash WHERE false`);
}

/** The works of each identity, best first. */
async function readExisting(tx: Queries, identities: string[]): Promise<Map<string, Existing[]>> {
  const rows = await tx.all<{ identity: string; works: Existing[] }>(sql`
    SELECT identity, to_json(ARRAY(
      SELECT json_build_object('id', coalesce(w.merged_into, w.id), 'creators', ${creatorNames})
      FROM works w
      WHERE w.id = ANY (ARRAY(SELECT work_id FROM work_keys WHERE key = wanted.key))
        AND (w.type, w.release_year) IS NOT DISTINCT FROM (wanted.type, wanted.year)
      ORDER BY w.hidden, w.imported, w.popularity DESC, w.id)) AS works
    FROM unnest(${identities}::text[]) identity,
      json_to_record(identity::json) AS wanted (type text, key text, year integer)`);
  return new Map(rows.map(({ identity, works }) => [identity, works]));
}

async function saveAsWanted(
  tx: Queries,
  changes: [WorkRecord, WantedWork][],
  namedBy: 'moderator' | 'member',
): Promise<void> {
  const wanted = changes.map(([work, { type, title, year, creator }]) => ({
    work: { ...work, type, title, year },
    credits: creator ? [{ role: CREATOR_ROLES[type], artist: creator }] : [],
  }));
  const resolved = await resolveCredits(tx, wanted, namedBy);
  await saveWorks(
    tx,
    resolved.map(({ work, credits }) => ({ ...work, credits })),
  );
}

/**
 * The id of each wanted work, in order: the work of the same title, type and year, unless their
 * creators differ, or else a new one. An import never changes a work that exists.
 */
export const findOrAddWorks = (
  db: Queries,
  wanted: WantedWork[],
  origin: { createdBy: string; imported: boolean },
): Promise<string[]> =>
  db.transaction(async (tx) => {
    await lockNames(tx, wanted);
    const existing = await readExisting(tx, wanted.map(identityOf));
    const added: [WorkRecord, WantedWork][] = [];
    const ids = wanted.map((work) => {
      const creators = work.creator ? [work.creator] : [];
      const namesakes = existing.get(identityOf(work)) ?? [];
      const candidates = namesakes.filter(({ id }) => !work.otherThan?.includes(id));
      const found =
        candidates.find((candidate) => sharePerson(creators, candidate.creators)) ??
        candidates.find((candidate) => !creatorsDiffer(creators, candidate.creators));
      if (found) return found.id;
      const record = { ...newWork(work.type, work.title, 'member'), ...origin };
      added.push([record, work]);
      namesakes.push({ id: record.id, creators });
      return record.id;
    });
    if (!origin.imported) {
      // A catalog load that holds the row clears the mark itself.
      await tx.run(sql`
        UPDATE works SET imported = false, created_by = ${origin.createdBy} WHERE id IN (
          SELECT id FROM works WHERE id = ANY (${ids}) AND imported FOR NO KEY UPDATE SKIP LOCKED)`);
    }
    await saveAsWanted(tx, added, 'member');
    return ids;
  });

/** A moderator's correction. The catalog's own works answer 403. */
export const correctMemberWork = (db: Queries, id: string, correction: WantedWork): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.one(sql`SELECT id FROM works WHERE id = ${id} FOR NO KEY UPDATE`);
    const [work] = await readWorks(tx, [id]);
    if (work?.source !== 'member')
      throw new ApiError('forbidden', { message: 'Only a member-added work can be corrected' });
    await saveAsWanted(tx, [[work, correction]], 'moderator');
    // The correction may have respelt a creator whom other works name too.
    const others = await tx.all<{ id: string }>(sql`
      SELECT other.work_id AS id
      FROM credits own JOIN credits other USING (artist_id) JOIN artists a ON a.id = artist_id
      WHERE own.work_id = ${id} AND other.work_id <> ${id} AND a.source = 'member'`);
    await refreshWorks(tx, idsOf(others));
  });

export const memberWorkHandlers: Handlers<typeof memberWorkEndpoints> = {
  async 'POST /works'({ body, db, viewer }) {
    const [id] = await findOrAddWorks(db, [body], { createdBy: viewer.id, imported: false });
    const { work } = await db.one<{ work: Work }>(sql`SELECT ${workById(sql`${id}`)} AS work`);
    return work;
  },
};
