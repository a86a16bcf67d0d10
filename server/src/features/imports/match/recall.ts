import { sql, type Sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import type { Title } from '../history';
import type { Run } from '../run';

type Named = Pick<Title, 'keys' | 'traces'> & { number: number };
type Earlier = Named & { workId: string };

/** Pairs the titles of two files by the traces that belong to one title in each. */
function pairByTrace(earlier: Earlier[], titles: Named[]): [Named, string][] {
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

function recallFrom(earlier: Earlier[], titles: Named[]): [Named, string][] {
  const byKey = new Map(earlier.flatMap(({ keys, workId }) => keys.map((key) => [key, workId])));
  const recalled = new Map<Named, string>();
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

/** By number, the works that titles became in the member's own earlier imports, picks included. */
export async function recall({ db, id, service }: Run): Promise<Map<number, string>> {
  const imports = await db.all<{ id: string }>(sql`
    SELECT id FROM imports WHERE user_id = ${VIEWER} AND service = ${service} AND added IS NOT NULL
    ORDER BY created_at DESC`);
  const read = (where: Sql): Promise<Earlier[]> =>
    db.all(sql`
      SELECT number, title->'keys' AS keys, title->'traces' AS traces, work_id AS "workId"
      FROM import_titles WHERE ${where}`);

  const recalled = new Map<number, string>();
  let titles: Named[] | undefined;
  for (const other of imports) {
    titles ??= await read(sql`import_id = ${id}`);
    const earlier = await read(sql`import_id = ${other.id} AND facts IS NULL`);
    for (const [{ number }, workId] of recallFrom(earlier, titles))
      if (!recalled.has(number)) recalled.set(number, workId);
    if (recalled.size === titles.length) break;
  }
  return recalled;
}
