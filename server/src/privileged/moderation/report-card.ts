import { userById } from '../../cards/user';
import { workById } from '../../cards/work';
import { isoTime, sql, type Sql } from '../../db/sql';

const NULL = sql`NULL`;

const content = ({
  makerId = NULL,
  workId = NULL,
  title = NULL,
  text = NULL,
  spoiler = sql`false`,
}): Sql => sql`json_build_object(
  'maker', ${userById(makerId)}, 'work', ${workById(workId)},
  'title', ${title}, 'text', ${text}, 'spoiler', ${spoiler})`;

const post = content({
  makerId: sql`t.author_id`,
  workId: sql`t.work_id`,
  text: sql`t.body`,
  spoiler: sql`t.spoiler`,
});

const comment = content({
  makerId: sql`t.author_id`,
  workId: sql`p.work_id`,
  text: sql`t.body`,
  spoiler: sql`p.spoiler`,
});

const list = content({
  makerId: sql`t.owner_id`,
  title: sql`t.title`,
  text: sql`nullif(concat_ws(chr(10), t.criterion, (
    SELECT string_agg(note, chr(10) ORDER BY position) FROM list_items WHERE list_id = t.id)), '')`,
});

const user = content({
  makerId: sql`t.id`,
  title: sql`t.display_name`,
  text: sql`nullif(t.bio, '')`,
});

const work = content({ makerId: sql`t.created_by`, workId: sql`t.id`, title: sql`t.title` });

/** A Report, from `reports r`, with its target as it stands now. */
export const reportCard = sql`json_build_object(
  'id', r.id, 'targetType', r.target_type, 'targetId', r.target_id, 'reason', r.reason,
  'state', r.state, 'reporter', ${userById(sql`r.reporter_id`)},
  'createdAt', ${isoTime('r.created_at')},
  'content', CASE r.target_type
    WHEN 'post' THEN (SELECT ${post} FROM posts t WHERE t.id = r.target_id)
    WHEN 'comment' THEN (
      SELECT ${comment} FROM comments t JOIN posts p ON p.id = t.post_id WHERE t.id = r.target_id)
    WHEN 'list' THEN (SELECT ${list} FROM lists t WHERE t.id = r.target_id)
    WHEN 'user' THEN (SELECT ${user} FROM users t WHERE t.id = r.target_id)
    WHEN 'work' THEN (SELECT ${work} FROM works t WHERE t.id = r.target_id AND t.merged_into IS NULL)
  END)`;
