import type { ArchiveKind } from '@taste-archive/contract';
import { sortBy, uniq } from 'es-toolkit';
import { sql, type Sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import type { Mark, Sourced } from '../history';
import { fromOtherImport, timeOf, visibilityOf, type Run } from '../run';
import { lastChange, readBySubject, type Subject } from './subjects';

/** A new entry, or the dates to add to one. */
export type PlannedEntry = Sourced<Mark> & { id: string; isArtist?: boolean; isNew: boolean };

/** The member's entry, an import's receipt for one, or a post from before this import. */
interface Known {
  what: 'entry' | 'receipt' | 'post';
  kind: ArchiveKind;
  days: (string | null)[];
  time: Date;
}

const STRENGTH: Record<ArchiveKind, number> = { later: 0, seen: 1, liked: 2 };

const IS_PRIVATE_NOTE = sql`(private AND rating IS NULL AND consumed_on IS NULL)`;

const selectKnown = (ids: string[], importId: string): Sql => sql`
  SELECT target_id AS "subjectId", 'entry' AS what, kind, seen_on AS days, created_at AS time
  FROM archive_entries WHERE user_id = ${VIEWER} AND target_id = ANY (${ids})
  UNION ALL
  SELECT target_id, 'receipt', kind, seen_on, stamp
  FROM entry_receipts WHERE ${fromOtherImport(importId)} AND target_id = ANY (${ids})
  UNION ALL
  SELECT work_id, 'post', NULL, ARRAY[consumed_on], created_at FROM posts
  WHERE author_id = ${VIEWER} AND work_id = ANY (${ids}) AND import_id IS NULL
  UNION ALL
  SELECT work_id, 'post', NULL, ARRAY[consumed_on], stamp FROM post_receipts
  WHERE ${fromOtherImport(importId)} AND work_id = ANY (${ids}) AND NOT ${IS_PRIVATE_NOTE}`;

/** An older file knows nothing of the member's posts. What they say already is left out of it. */
function beyondPosts({ marks, verdicts }: Subject, posts: Known[]): Subject['marks'] {
  if (!posts.length) return marks;
  const postedDays = posts.flatMap(({ days }) => days);
  return marks.flatMap((mark) => {
    const seenOn = mark.seenOn.filter((day) => !postedDays.includes(day));
    const wantedAgain =
      verdicts.length > 0 && posts.every(({ time }) => time < new Date(mark.addedAt ?? 0));
    if (mark.kind === 'liked' || (mark.kind === 'later' && wantedAgain)) return { ...mark, seenOn };
    return seenOn.length ? { ...mark, kind: 'seen' as const, seenOn } : [];
  });
}

function planEntry(subject: Subject, known: Known[], run: Run): PlannedEntry | undefined {
  const posts = known.filter(({ what }) => what === 'post');
  const archived = known.filter(({ what }) => what !== 'post');
  const marks = run.service === 'taste-archive' ? subject.marks : beyondPosts(subject, posts);
  const strongest = sortBy(marks, [({ kind }) => STRENGTH[kind], 'addedAt']).at(-1);
  if (!strongest) return undefined;

  const knownDays = new Set(archived.flatMap(({ days }) => days));
  const newDays = (mark: Mark): string[] => mark.seenOn.filter((day) => !knownDays.has(day));
  const isNew = !archived.some(({ what }) => what === 'entry');
  // An entry that the member removed comes back only for a new viewing or a stronger kind.
  const used = marks.filter(
    (mark) =>
      newDays(mark).length ||
      (isNew && archived.every(({ kind }) => STRENGTH[kind] < STRENGTH[mark.kind])),
  );
  if (!used.length) return undefined;
  return {
    kind: strongest.kind,
    addedAt: strongest.addedAt,
    private: strongest.private,
    id: subject.id,
    isArtist: subject.isArtist,
    isNew,
    seenOn: uniq(marks.flatMap(newDays)).sort(),
    rows: used.flatMap(({ rows }) => rows),
  };
}

export async function planEntries(run: Run, all: Subject[]): Promise<PlannedEntry[]> {
  const subjects = all.filter(({ marks }) => marks.length);
  const known = await readBySubject<Known>(run.db, subjects, (ids) => selectKnown(ids, run.id));
  return subjects.flatMap((subject) => planEntry(subject, known[subject.id] ?? [], run) ?? []);
}

export async function saveEntries(run: Run, entries: PlannedEntry[]): Promise<void> {
  if (!entries.length) return;
  const rows = entries.map((entry) => ({
    id: entry.id,
    kind: entry.kind,
    seenOn: entry.seenOn,
    [entry.isArtist ? 'artistId' : 'workId']: entry.id,
    private: !!entry.private,
    visibility: visibilityOf(entry, run),
    addedAt: timeOf(entry.addedAt, run),
  }));
  await run.db.run(sql`
    WITH planned AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (
        id uuid, "workId" uuid, "artistId" uuid, kind text, "seenOn" date[], private boolean,
        visibility text, "addedAt" timestamptz)),
    saved AS (
      INSERT INTO archive_entries AS e (
        user_id, work_id, artist_id, kind, seen_on, visibility, import_id, created_at)
      SELECT ${VIEWER}, "workId", "artistId", kind, "seenOn", visibility, ${run.id}, "addedAt"
      FROM planned
      ON CONFLICT (user_id, target_id) DO UPDATE
        SET seen_on = ARRAY(SELECT DISTINCT unnest(e.seen_on || excluded.seen_on) ORDER BY 1)
      RETURNING target_id AS id, ${lastChange(sql`e`)} AS stamp)
    INSERT INTO entry_receipts
    SELECT ${run.id}, id, kind, "seenOn", private, stamp FROM planned JOIN saved USING (id)`);
}
