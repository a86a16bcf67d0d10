import { LIMITS, type Visibility } from '@taste-archive/contract';
import { countBy, identity, sortBy, uniqBy } from 'es-toolkit';
import { listSize } from '../../../cards/list';
import { sql } from '../../../db/sql';
import { VIEWER } from '../../../db/visibility';
import { fromOtherImport, visibilityOf, type Run } from '../run';

/** One of the member's lists that a list in the file has already become. */
interface Part {
  id: string;
  part: number;
  /** Null once the member has deleted it. */
  visibility: Visibility | null;
  size: number;
  /** Publishing its import would make it public. */
  publishable: boolean;
}

export interface WaitingList {
  number: number;
  private: boolean;
  parts: Part[];
}

/** The lists of the file that are not placed yet, by number. */
export async function readWaitingLists({ db, id }: Run): Promise<Map<number, WaitingList>> {
  const lists = await db.all<Omit<WaitingList, 'parts'> & { keys: string[] }>(sql`
    SELECT number, keys, list->'private' AS private FROM import_lists
    WHERE import_id = ${id} ORDER BY number`);
  if (!lists.length) return new Map();
  const allKeys = lists.flatMap(({ keys }) => keys);
  const uses = countBy(allKeys, identity);
  // A key that two lists share identifies neither. Our own export names a list by its id.
  const earlier = await db.all<{ key: string; parts: Part[] }>(sql`
    SELECT key, json_agg(json_build_object(
      'id', id, 'part', part, 'publishable', publishable,
      'visibility', (SELECT visibility FROM lists WHERE id = known.id),
      'size', ${listSize(sql`known.id`)}
    )) AS parts
    FROM (
      SELECT unnest(keys) AS key, list_id AS id, part, NOT private AS publishable FROM list_receipts
      WHERE ${fromOtherImport(id)}
      UNION ALL SELECT id::text, id, 1, false FROM lists WHERE owner_id = ${VIEWER}
    ) known
    WHERE key = ANY (${allKeys.filter((key) => uses[key] === 1)}) GROUP BY key`);
  const partsByKey = new Map(earlier.map(({ key, parts }) => [key, parts]));
  return new Map(
    lists.map(({ keys, ...list }) => {
      const parts = keys.flatMap((key) => partsByKey.get(key) ?? []);
      return [list.number, { ...list, parts: uniqBy(sortBy(parts, ['part']), (part) => part.id) }];
    }),
  );
}

export const wasDeleted = ({ parts }: WaitingList): boolean =>
  parts.length > 0 && parts.every(({ visibility }) => !visibility);

/** A run of new items that goes into one list. Without an `id`, that list is new. */
export interface Placement {
  id?: string;
  part: number;
  position: number;
  count: number;
}

const wouldExpose = (list: WaitingList, part: Part, run: Run): boolean =>
  part.visibility === 'public'
    ? visibilityOf(list, run) === 'private'
    : list.private && part.publishable;

/** New items fill up the last part, unless that would show them to others, and then start more. */
export function layOut(list: WaitingList, itemCount: number, run: Run): Placement[] {
  const placements: Placement[] = [];
  const last = list.parts.at(-1);
  if (!last && !itemCount) return [{ part: 1, position: 0, count: 0 }];

  let left = itemCount;
  if (last?.visibility && !wouldExpose(list, last, run)) {
    const count = Math.min(left, LIMITS.listItems - last.size);
    if (count) placements.push({ id: last.id, part: last.part, position: last.size, count });
    left -= count;
  }
  for (let part = (last?.part ?? 0) + 1; left > 0; part++, left -= LIMITS.listItems)
    placements.push({ part, position: 0, count: Math.min(left, LIMITS.listItems) });
  return placements;
}
