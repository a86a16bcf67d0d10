import { randomUUID } from 'node:crypto';
import { sql } from '../../server/src/db/sql';
import { parseEntry } from '../../server/src/privileged/catalog/line';
import { loadCatalog } from '../../server/src/privileged/catalog/load';

// Ids that disagree keep two works of one title, or two artists of one name, apart.
function distinct(fields) {
  const id = randomUUID();
  return { id, ...fields, externalIds: { test: id, ...fields.externalIds } };
}

/** Makes works and artists as an operator does. Each takes any field of a catalog line. */
export function catalogOf(db) {
  const linesByWorkId = new Map();

  const load = (lines, origin = 'operator') =>
    loadCatalog(db, {
      read: () => lines.map((line, index) => parseEntry(`line ${index + 1}`, line)),
      origin,
    });

  /** One load, however many works. */
  async function worksFrom(fieldsOfEach) {
    const lines = fieldsOfEach.map(
      ({ type = 'film', title = `Work ${randomUUID()}`, year = 2000, ...fields }) =>
        distinct({ type, title, year, ...fields }),
    );
    await load(lines);
    const rows = await db.all(sql`
      SELECT work_id AS id FROM unnest(${lines.map(({ id }) => id)}::text[]) WITH ORDINALITY line_id
      JOIN work_line_ids USING (line_id) ORDER BY ordinality`);
    return rows.map(({ id }, index) => {
      linesByWorkId.set(id, lines[index]);
      return { id, title: lines[index].title };
    });
  }

  const works = (count, fields = {}) => worksFrom(Array(count).fill(fields));
  const work = async (fields = {}) => (await worksFrom([fields]))[0];

  async function artist(
    { name = `Artist ${randomUUID()}`, birthYear = 1970, ...fields } = {},
    directed = [],
  ) {
    const line = distinct({ type: 'artist', name, birthYear, ...fields });
    const workLines = directed.map(({ id }) => linesByWorkId.get(id));
    for (const workLine of workLines)
      workLine.credits = [
        ...(workLine.credits ?? []),
        { role: 'director', artist: name, artistId: line.id },
      ];
    await load([line, ...workLines]);
    const { id } = await db.one(
      sql`SELECT artist_id AS id FROM artist_line_ids WHERE line_id = ${line.id}`,
    );
    return { id, name };
  }

  return { load, work, works, worksFrom, artist };
}
