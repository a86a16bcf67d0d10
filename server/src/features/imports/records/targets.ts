import { CREATOR_ROLES } from '@taste-archive/contract';
import { uniqBy } from 'es-toolkit';
import { sql } from '../../../db/sql';
import { sameNameKey } from '../../../text/normalise';
import { newArtist, saveArtists, type ArtistRecord } from '../../catalog/artist-records';
import { resolveCredits } from '../../catalog/credits';
import { findOrAddWorks } from '../../catalog/member-works';
import { newWork, saveWorks } from '../../catalog/work-records';
import type { History } from '../history';
import { keptIds } from '../match/candidates';
import type { Run } from '../run';
import type { WaitingTitle } from './plan';
import type { Subject } from './subjects';

/** Resolves to a work for each subject. It is never a candidate that the member did not pick. */
async function addWorks({ db, userId }: Run, all: WaitingTitle[]): Promise<Map<string, string>> {
  const titles = uniqBy(all, ({ subject }) => subject);
  const origin = { createdBy: userId, imported: true };
  const wanted = titles.map(({ title }) => ({ ...title, creator: title.creators[0] }));
  const ids = await findOrAddWorks(db, wanted, origin);

  const works = new Map<string, string>();
  const namesakes = [];
  for (const [index, { subject, candidates, title }] of titles.entries()) {
    let id = ids[index];
    if (!id || candidates.includes(id)) {
      const work = { ...newWork(title.type, title.title, 'member'), year: title.year, ...origin };
      const role = CREATOR_ROLES[title.type];
      namesakes.push({
        work,
        credits: title.creators.slice(0, 1).map((artist) => ({ role, artist })),
      });
      id = work.id;
    }
    works.set(subject, id);
  }
  const credited = await resolveCredits(db, namesakes, 'member');
  await saveWorks(
    db,
    credited.map(({ work, credits }) => ({ ...work, credits })),
  );
  return works;
}

/** Gives each title of a batch a real work as its subject, adding those that are missing. */
export async function settleWorks(run: Run, titles: WaitingTitle[]): Promise<WaitingTitle[]> {
  const { db } = run;
  const kept = await keptIds(
    db,
    titles.map(({ subject }) => subject),
  );
  const missing = titles.filter(({ subject }) => !kept.has(subject));
  for (const [subject, id] of await addWorks(run, missing)) kept.set(subject, id);

  await db.run(sql`
    UPDATE import_titles
    SET facts = NULL, work_id = (${Object.fromEntries(kept)}::jsonb ->> subject::text)::uuid
    WHERE import_id = ${run.id} AND facts IS NOT NULL
      AND subject BETWEEN ${titles[0]?.subject} AND ${titles.at(-1)?.subject}`);
  return titles.map((title) => ({ ...title, subject: kept.get(title.subject) ?? title.subject }));
}

/** The liked artists of our own export, found by id or else by name, and those that are missing. */
export async function findArtists({
  db,
  id,
}: Run): Promise<{ subjects: Subject[]; addMissing(): Promise<void> }> {
  const { artists } = await db.one<Pick<History, 'artists'>>(
    sql`SELECT coalesce(artists, '[]') AS artists FROM imports WHERE id = ${id}`,
  );
  const wanted = artists.map((artist) => ({ ...artist, key: sameNameKey(artist.name) }));
  const found = await db.all<{ id: string | null }>(sql`
    SELECT coalesce((SELECT id FROM artists WHERE id = wanted.id), (
      SELECT id FROM artists
      WHERE id = ANY (ARRAY(SELECT artist_id FROM artist_keys WHERE key = wanted.key))
        AND (birth_year = "birthYear") IS NOT FALSE
      ORDER BY birth_year NULLS LAST, id LIMIT 1)) AS id
    FROM json_to_recordset(${JSON.stringify(wanted)}) AS wanted (id uuid, key text, "birthYear" bigint)`);

  const missing = new Map<string, ArtistRecord>();
  const subjects = new Map<string, Subject>();
  for (const [index, { name, key, mark, rows }] of wanted.entries()) {
    const added = missing.get(key) ?? newArtist(name, 'member');
    const artistId = found[index]?.id ?? added.id;
    if (artistId === added.id) missing.set(key, added);
    const marks = [{ ...mark, rows }];
    subjects.set(artistId, { id: artistId, isArtist: true, marks, verdicts: [], items: [] });
  }
  return {
    subjects: [...subjects.values()],
    addMissing: () => saveArtists(db, [...missing.values()]),
  };
}
