import { readPage, oldestFirst, type PageSource } from '../../db/paging';
import type { Queries } from '../../db/queries';
import { isoTime, sql, type Sql } from '../../db/sql';
import { selectExternalIds } from '../catalog/keys';

const PAGE_SIZE = 500;

export type Section = Pick<PageSource, 'item' | 'from' | 'where' | 'order'>;

const work = (id: Sql): Sql => sql`(
  SELECT json_build_object(
    'id', w.id, 'type', w.type, 'title', w.title, 'year', w.release_year,
    'creators', ARRAY(
      SELECT (SELECT name FROM artists WHERE id = artist_id) FROM credits
      WHERE work_id = w.id AND role <> 'cast' GROUP BY artist_id ORDER BY min(position)),
    'externalIds', ${selectExternalIds('work', sql`w.id`)})
  FROM works w WHERE w.id = ${id})`;

/** A member's rows of one table, oldest first. Each has these fields and its time. */
const byTime = (table: Sql, where: Sql, idColumn: string, fields: Sql): Section => ({
  item: sql`json_build_object(${fields}, 'createdAt', ${isoTime('r.created_at')})`,
  from: sql`${table} r`,
  where,
  order: oldestFirst('r.created_at', `r.${idColumn}`),
});

/** The records that an import reads back: see format.ts. */
export const recordSections = (
  userId: string,
): Record<'posts' | 'archive' | 'lists' | 'listItems', Section> => ({
  posts: byTime(
    sql`posts`,
    sql`author_id = ${userId}`,
    'id',
    sql`
    'id', id, 'work', ${work(sql`r.work_id`)}, 'rating', rating, 'body', body,
    'consumedOn', consumed_on, 'spoiler', spoiler, 'visibility', visibility, 'hidden', hidden,
    'editedAt', ${isoTime('edited_at')}`,
  ),
  archive: {
    item: sql`json_build_object(
      'work', ${work(sql`r.work_id`)},
      'artist', (
        SELECT json_build_object('id', id, 'name', name, 'birthYear', birth_year)
        FROM artists WHERE id = r.artist_id),
      'kind', kind, 'seenOn', seen_on, 'visibility', visibility, 'createdAt', ${isoTime('created_at')})`,
    from: sql`archive_entries r`,
    where: sql`user_id = ${userId}`,
    order: { direction: 'ASC', keys: [['target_id', 'uuid']] },
  },
  lists: byTime(
    sql`lists`,
    sql`owner_id = ${userId}`,
    'id',
    sql`
    'id', id, 'title', title, 'criterion', criterion, 'visibility', visibility, 'hidden', hidden,
    'updatedAt', ${isoTime('updated_at')}`,
  ),
  listItems: {
    item: sql`json_build_object('listId', list_id, 'work', ${work(sql`r.work_id`)}, 'note', note)`,
    from: sql`list_items r`,
    where: sql`list_id = ANY (ARRAY(SELECT id FROM lists WHERE owner_id = ${userId}))`,
    order: {
      direction: 'ASC',
      keys: [
        ['r.list_id', 'uuid'],
        ['r.position', 'integer'],
      ],
    },
  },
});

const handleOf = (id: Sql): Sql => sql`'handle', (SELECT handle FROM known_users WHERE id = ${id})`;

export const peopleSections = (userId: string): Record<string, Section> => ({
  following: byTime(
    sql`follows`,
    sql`follower_id = ${userId}`,
    'followee_id',
    handleOf(sql`followee_id`),
  ),
  blocked: byTime(
    sql`blocks`,
    sql`blocker_id = ${userId}`,
    'blocked_id',
    handleOf(sql`blocked_id`),
  ),
});

/** These name what they are about by its id alone, since the member may no longer see it. */
export const contributionSections = (userId: string): Record<string, Section> => ({
  comments: byTime(
    sql`comments`,
    sql`author_id = ${userId}`,
    'id',
    sql`'postId', post_id, 'body', body`,
  ),
  likes: byTime(sql`likes`, sql`user_id = ${userId}`, 'post_id', sql`'postId', post_id`),
  reports: byTime(
    sql`reports`,
    sql`reporter_id = ${userId}`,
    'id',
    sql`'targetType', target_type, 'targetId', target_id, 'reason', reason`,
  ),
  notForMe: {
    item: work(sql`r.work_id`),
    from: sql`dismissals r`,
    where: sql`user_id = ${userId}`,
    order: { direction: 'ASC', keys: [['r.work_id', 'uuid']] },
  },
  addedWorks: {
    item: work(sql`r.id`),
    from: sql`works r`,
    where: sql`created_by = ${userId} AND NOT imported`,
    order: { direction: 'ASC', keys: [['r.id', 'uuid']] },
  },
});

/** A page at a time, so that a slow download holds no connection. */
export async function* readSection<Item>(db: Queries, section: Section): AsyncGenerator<Item[]> {
  let cursor: string | undefined;
  do {
    const page = await readPage<Item>(db, { ...section, cursor, size: PAGE_SIZE });
    if (page.items.length) yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
