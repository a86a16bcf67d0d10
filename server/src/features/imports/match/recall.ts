import { sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import type { Title } from '../history';
import type { Run } from '../run';

type Named = Pick<Title, 'keys' | 'traces'>;
type Earlier = Named & { workId: string };

/** Pairs the titles of two files by the traces that belong to one title in each. */
function pairByTrace(earlier: Earlier[], titles: Title[]): [Title, string][] {
  function byTrace<Traced extends Named>(all: Traced[]): Map<string, Traced | undefined> {
    const found = new Map<string, Traced | undefined>();
    for (const title of all)
      for (const trace of title.traces ?? [])
        found.set(trace, found.has(trace) ? undefined : title);
    return found;
  }
  const earlierByTrace = byTrace(earlier);
  return [...byTrace(titles)].flatMap(([trace, title]) => {
    const workId = earlierByTrace.get(trace)?.workId;
    return title && workId ? [[title, workId]] : [];
  });
}

function recallFrom(earlier: Earlier[], titles: Title[]): [Title, string][] {
  const byKey = new Map(earlier.flatMap(({ keys, workId }) => keys.map((key) => [key, workId])));
  const recalled = new Map<Title, string>();
  for (const title of titles) {
    const workId = title.keys.map((key) => byKey.get(key)).findLast(Boolean);
    if (workId) recalled.set(title, workId);
  }

  // Where nearly all traces agree, the files are one history, and what is left over was renamed.
  const pairs = pairByTrace(earlier, titles);
  const agreeing = pairs.filter(([title, workId]) => recalled.get(title) === workId);
  if (!pairs.length || agreeing.length < 0.8 * pairs.length) return [...recalled];
  const taken = new Set(recalled.values());
  const renamed = pairByTrace(
    earlier.filter(({ workId }) => !taken.has(workId)),
    titles.filter((title) => !recalled.has(title)),
  );
  return [...recalled, ...renamed];
}

/** The works that these titles became in the member's own earlier imports, picks included. */
export async function recall({ db, service }: Run, titles: Title[]): Promise<Map<Title, string>> {
  const imports = await db.all<{ id: string }>(sql`
    SELECT id FROM imports WHERE user_id = ${VIEWER} AND service = ${service} AND added IS NOT NULL
    ORDER BY created_at DESC`);
  const recalled = new Map<Title, string>();
  for (const { id } of imports) {
    const earlier = await db.all<Earlier>(sql`
      SELECT title->'keys' AS keys, title->'traces' AS traces, work_id AS "workId"
      FROM import_titles WHERE import_id = ${id} AND facts IS NULL`);
    for (const [title, workId] of recallFrom(earlier, titles))
      if (!recalled.has(title)) recalled.set(title, workId);
    if (recalled.size === titles.length) break;
  }
  return recalled;
}
