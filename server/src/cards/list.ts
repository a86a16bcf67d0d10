import { isoTime, sql } from '../db/sql';
import { userById } from './user';
import { workById } from './work';

/** The fields of a List, from `lists l`. */
export const listFields = sql`
  'id', l.id, 'owner', ${userById(sql`l.owner_id`)}, 'title', l.title, 'criterion', l.criterion,
  'visibility', l.visibility, 'hidden', l.hidden, 'updatedAt', ${isoTime('l.updated_at')},
  'itemCount', coalesce(
    (SELECT position + 1 FROM list_items WHERE list_id = l.id ORDER BY position DESC LIMIT 1), 0),
  'firstWorks', ARRAY(
    SELECT ${workById(sql`i.work_id`)} FROM list_items i
    WHERE i.list_id = l.id AND i.position < 3 ORDER BY i.position)`;

export const listCard = sql`json_build_object(${listFields})`;
