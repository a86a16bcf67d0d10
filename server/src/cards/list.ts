import { isoTime, sql, type Sql } from '../db/sql';
import { userById } from './user';
import { workById } from './work';

export const listSize = (id: Sql): Sql => sql`coalesce(
  (SELECT position + 1 FROM list_items WHERE list_id = ${id} ORDER BY position DESC LIMIT 1), 0)`;

/** The fields of a List, from `lists l`. */
export const listFields = sql`
  'id', l.id, 'owner', ${userById(sql`l.owner_id`)}, 'title', l.title, 'criterion', l.criterion,
  'visibility', l.visibility, 'hidden', l.hidden, 'updatedAt', ${isoTime('l.updated_at')},
  'itemCount', ${listSize(sql`l.id`)},
  'firstWorks', ARRAY(
    SELECT ${workById(sql`i.work_id`)} FROM list_items i
    WHERE i.list_id = l.id AND i.position < 3 ORDER BY i.position)`;

export const listCard = sql`json_build_object(${listFields})`;
