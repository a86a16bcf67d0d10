import { randomUUID } from 'node:crypto';
import { sql } from '../../server/src/db/sql';

export function catalogOf(db) {
  const work = ({
    type = 'film',
    title = `Work ${randomUUID()}`,
    year = 2000,
    genres = [],
    popularity = 0,
  } = {}) =>
    db.one(sql`
      INSERT INTO works (type, title, release_year, genres, popularity, source)
      VALUES (${type}, ${title}, ${year}, ${genres}, ${popularity}, 'bundled') RETURNING id, title`);

  const works = (count, fields = {}) =>
    Promise.all(Array.from({ length: count }, () => work(fields)));

  async function artist({ name = `Artist ${randomUUID()}`, birthYear = 1970 } = {}, directed = []) {
    const made = await db.one(sql`
      INSERT INTO artists (name, birth_year, source) VALUES (${name}, ${birthYear}, 'bundled')
      RETURNING id, name`);
    for (const { id } of directed) {
      await db.run(sql`
        INSERT INTO credits SELECT ${id}, count(*), ${made.id}, 'director' FROM credits WHERE work_id = ${id}`);
    }
    return made;
  }

  return { work, works, artist };
}
