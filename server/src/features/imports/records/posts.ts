import { createHash, randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { hasVerdict, type Visibility } from '@taste-archive/contract';
import { groupBy } from 'es-toolkit';
import { isoTime, sql, type Sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import type { Sourced, Verdict } from '../history';
import { fromOtherImport, timeOf, visibilityOf, type Run } from '../run';
import { pairWithPosts, type Content } from './same-post';
import { lastChange, readBySubject, type Subject } from './subjects';

const MANY_VERDICTS = 20;

/** A post as it is now, or as one import's receipt has it. */
interface Version extends Content {
  postId: string;
  stamp: Date;
  visibility: Visibility | null;
}

type Wanted = Sourced<Omit<Verdict, 'body'>> & Content;

/** A new post, or with `filled` the fields to fill in on an earlier import's. */
export type PlannedPost = Wanted & {
  id: string;
  workId: string;
  filled: string[];
  /** What the post will say. Its receipt has the whole verdict, to know it again by. */
  says: Pick<Verdict, 'rating' | 'body'>;
};

const selectVersions = (workIds: string[], importId: string): Sql => sql`
  SELECT work_id AS "subjectId", id AS "postId", rating, consumed_on AS "consumedOn",
    encode(sha256(convert_to(body, 'UTF8')), 'base64') AS "bodyHash",
    ${isoTime('created_at')} AS "postedAt", ${lastChange(sql`p`)} AS stamp,
    visibility, false AS private, NULL AS service
  FROM posts p
  WHERE author_id = ${VIEWER} AND work_id = ANY (${workIds}) AND import_id IS DISTINCT FROM ${importId}
  UNION ALL
  SELECT work_id, post_id, rating, consumed_on, body_hash, ${isoTime('posted_at')}, stamp,
    NULL, private, (SELECT service FROM imports WHERE id = import_id)
  FROM post_receipts
  WHERE ${fromOtherImport(importId)} AND work_id = ANY (${workIds})`;

/** What a verdict adds to the post that it already is, such as a review written since. */
function additionTo(versions: Version[], post: PlannedPost, run: Run): PlannedPost | undefined {
  const current = versions.find(({ service }) => !service);
  if (!current) return undefined;
  const filled = (['rating', 'bodyHash', 'consumedOn'] as const).filter(
    (field) => post[field] !== null && versions.every((version) => version[field] === null),
  );
  if (!filled.length) return undefined;

  const untouched = versions.some(({ service, stamp }) => service && +stamp === +current.stamp);
  const wouldExpose =
    post.private || (current.visibility === 'public' && run.visibility !== 'public');
  if (untouched && !wouldExpose) return { ...post, id: current.postId, filled };

  const says = {
    rating: filled.includes('rating') ? post.says.rating : null,
    body: filled.includes('bodyHash') ? post.says.body : null,
  };
  return hasVerdict(says) ? { ...post, says } : undefined;
}

function planForWork(
  { id: workId, verdicts }: Subject,
  versions: Version[],
  run: Run,
): PlannedPost[] {
  const posts = verdicts.map(({ body, ...verdict }) => ({
    id: randomUUID(),
    workId,
    filled: [],
    service: run.service,
    says: { rating: verdict.rating, body },
    bodyHash: body && createHash('sha256').update(body).digest('base64'),
    ...verdict,
  }));
  const pairs = pairWithPosts(posts, versions);
  const versionsOf = groupBy(versions, ({ postId }) => postId);
  return posts.flatMap((post) => {
    const same = versionsOf[pairs.get(post) ?? ''];
    return (same ? additionTo(same, post, run) : post) ?? [];
  });
}

export async function planPosts(run: Run, all: Subject[]): Promise<PlannedPost[]> {
  const subjects = all.filter(({ verdicts }) => verdicts.length);
  const known = await readBySubject<Version>(run.db, subjects, (ids) =>
    selectVersions(ids, run.id),
  );
  const planned: PlannedPost[][] = [];
  for (const subject of subjects) {
    planned.push(planForWork(subject, known[subject.id] ?? [], run));
    // Pairing compares every verdict on a work with every post, so other requests get a turn.
    if (subject.verdicts.length > MANY_VERDICTS) await setImmediate();
  }
  return planned.flat();
}

export async function savePosts(run: Run, posts: PlannedPost[]): Promise<void> {
  if (!posts.length) return;
  const rows = posts.map((post) => ({
    spoiler: false,
    private: false,
    visibility: visibilityOf(post, run),
    createdAt: timeOf(post.postedAt, run),
    changedAt: post.editedAt && timeOf(post.editedAt, run),
    ...post,
  }));
  await run.db.run(sql`
    WITH planned AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS (
        id uuid, "workId" uuid, says json, rating real, "bodyHash" text, "consumedOn" date,
        spoiler boolean, private boolean, visibility text, filled text[],
        "postedAt" timestamptz, "createdAt" timestamptz, "changedAt" timestamptz)),
    made AS (
      INSERT INTO posts AS p (id, author_id, work_id, rating, body, consumed_on, spoiler,
        visibility, import_id, created_at, edited_at)
      SELECT id, ${VIEWER}, "workId", (says->>'rating')::real, says->>'body', "consumedOn", spoiler,
        visibility, ${run.id}, "createdAt", "changedAt"
      FROM planned WHERE filled = '{}'
      RETURNING id, ${lastChange(sql`p`)} AS stamp),
    completed AS (
      UPDATE posts p SET rating = coalesce(p.rating, n.rating), body = coalesce(p.body, says->>'body'),
        consumed_on = coalesce(p.consumed_on, n."consumedOn"), spoiler = p.spoiler OR n.spoiler
      FROM planned n WHERE p.id = n.id AND n.filled <> '{}'
      RETURNING p.id, ${lastChange(sql`p`)})
    INSERT INTO post_receipts
    SELECT ${run.id}, id, "workId", rating, "bodyHash", "consumedOn", "postedAt", filled, private, stamp
    FROM planned JOIN (TABLE made UNION ALL TABLE completed) saved USING (id)
    ON CONFLICT DO NOTHING`);
}
