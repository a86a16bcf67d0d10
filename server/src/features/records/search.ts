import { sql, type Sql } from '../../db/sql';
import { parseQuery } from '../search/query';
import { tierQueries } from '../search/terms';
import { isFiller } from '../search/words';

const FEW_RECORDS = sql`300`;
const FEW_NAMES = sql`2000`;
const LAST_CHARACTER = '\u{10FFFF}';

/** Of `search_names`: the name begins with `text`, or each word of `text` begins one of its terms. */
function nameMatches(text: string): Sql {
  const { words, key } = parseQuery(text);
  const wanted = [words.filter((word) => !isFiller(word)).map((start) => ({ start, words: [] }))];
  const terms = [...tierQueries('work', wanted), ...tierQueries('artist', wanted)].join('|');
  return sql`(key BETWEEN ${key} AND ${key + LAST_CHARACTER} OR terms @@ ${terms || null}::tsquery)`;
}

/**
 * The first records are looked up one by one. Deep in a long history it is less work to ask for all
 * the names that match, unless they are many, and then the page soon fills anyway.
 */
function targetIsNamed(text: string): Sql {
  const matches = nameMatches(text);
  const names = sql`(
    WITH named AS MATERIALIZED (SELECT id FROM search_names WHERE ${matches}) TABLE named LIMIT ${FEW_NAMES})`;
  return sql`CASE WHEN r.place > ${FEW_RECORDS} AND (SELECT count(*) FROM ${names} n) < ${FEW_NAMES}
    THEN r.target_id IN ${names}
    ELSE (SELECT bool_or(${matches}) FROM search_names WHERE id = r.target_id) END`;
}

function bodyHolds(text: string): Sql {
  // Lowering A to Z alone is many times quicker, and is enough unless the text has other capitals.
  const body = /(?![a-z])\p{Cased}/iu.test(text) ? sql`r.body` : sql`r.body COLLATE "C"`;
  return sql`strpos(lower(${body}), lower(${text})) > 0`;
}

/** Of a record `r`, which has its `place` in the list. */
export const isFoundBy = (text: string): Sql => sql`(${bodyHolds(text)} OR ${targetIsNamed(text)})`;
