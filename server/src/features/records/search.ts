import { sql, type Sql } from '../../db/sql';
import { keyStartsWith } from '../search/candidates';
import { parseQuery } from '../search/query';
import { tierQueries } from '../search/terms';
import { isFiller } from '../search/words';
import { targetIsAmong } from './among';

/** Of `search_names`: the name begins with `text`, or each word of `text` begins one of its terms. */
function nameMatches(text: string): Sql {
  const { words, key } = parseQuery(text);
  const wanted = [words.filter((word) => !isFiller(word)).map((start) => ({ start, words: [] }))];
  const terms = [...tierQueries('work', wanted), ...tierQueries('artist', wanted)].join('|');
  return sql`(${keyStartsWith(key)} OR terms @@ ${terms || null}::tsquery)`;
}

/** Of a record `r`. */
export const targetIsNamed = (text: string): Sql =>
  targetIsAmong({ from: sql`search_names`, id: sql`id`, where: nameMatches(text), few: sql`2000` });

function bodyHolds(text: string, authorId: string): Sql {
  // Lowering A to Z alone is many times quicker, and is enough unless the text has other capitals.
  const body = /(?![a-z])\p{Cased}/iu.test(text) ? sql`body` : sql`body COLLATE "C"`;
  return sql`r.id IN (
    SELECT id FROM posts
    WHERE author_id = ${authorId} AND body IS NOT NULL
      AND strpos(lower(${body}), (SELECT lower(${text}))) > 0)`;
}

/** Of a post `r`. */
export const postIsFoundBy = (text: string, authorId: string): Sql =>
  sql`(${bodyHolds(text, authorId)} OR ${targetIsNamed(text)})`;
