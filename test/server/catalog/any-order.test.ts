import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { openWorld } from '../world';

const world = await openWorld();

// So few values that lines collide in every way.
const title = fc.constantFrom('Tide', 'TIDE', 'The Tide', 'Tide: A Life', '썰물');
const name = fc.constantFrom('Ana Reis', 'ana reis', 'Ana M. Reis', 'Rui Sá', '아나');
const year = fc.integer({ min: 1999, max: 2002 });
const id = fc.constantFrom(...'abcdef');
const externalIds = fc.dictionary(fc.constantFrom('imdb', 'isbn'), id);
const few = (item) => fc.array(item, { maxLength: 2 });

const credit = fc.record({
  role: fc.constantFrom('author', 'cast'),
  artist: name,
  artistId: fc.constantFrom(null, null, 'a'),
});
const work = fc.record(
  {
    type: fc.constantFrom('book', 'film'),
    id,
    title,
    originalTitle: title,
    altTitles: few(title),
    year,
    credits: few(credit),
    externalIds,
  },
  { requiredKeys: ['type', 'title'] },
);
const artist = fc.record(
  { type: fc.constant('artist'), id, name, altNames: few(name), birthYear: year, externalIds },
  { requiredKeys: ['type', 'name'] },
);
const file = fc.uniqueArray(fc.oneof(work, work, artist), {
  minLength: 3,
  comparator: (one, other) => one.id !== undefined && one.id === other.id,
});
const fileInTwoOrders = file.chain((lines) =>
  fc.tuple(fc.constant(lines), fc.shuffledSubarray(lines, { minLength: lines.length })),
);

/** Everything but the generated ids. */
const snapshot = () =>
  world.db.all(sql`
    WITH people AS (
      SELECT id, to_jsonb(a) - 'id' || jsonb_build_object(
        'lines', ARRAY(SELECT line_id FROM artist_line_ids WHERE artist_id = a.id ORDER BY 1)) AS record
      FROM artists a)
    SELECT record FROM people
    UNION ALL
    SELECT to_jsonb(w) - 'id' || jsonb_build_object(
      'lines', ARRAY(SELECT line_id FROM work_line_ids WHERE work_id = w.id ORDER BY 1),
      'ids', ARRAY(SELECT scheme || value FROM work_external_ids WHERE work_id = w.id ORDER BY 1),
      'credits', ARRAY(
        SELECT jsonb_build_array(role, record) FROM credits JOIN people ON id = artist_id
        WHERE work_id = w.id ORDER BY position))
    FROM works w ORDER BY 1`);

async function catalogAfter(bundled, lines) {
  await world.db.run(sql`DELETE FROM works`);
  await world.db.run(sql`DELETE FROM artists`);
  await world.load(bundled, 'bundled');
  await world.load(lines);
  return snapshot();
}

test('loading a file twice, or in any line order, gives the same catalog', async () => {
  await fc.assert(
    fc.asyncProperty(file, fileInTwoOrders, async (bundled, [lines, shuffled]) => {
      const catalog = await catalogAfter(bundled, lines);
      await world.load(shuffled);
      expect(await snapshot()).toEqual(catalog);
      expect(await catalogAfter(bundled, shuffled)).toEqual(catalog);
    }),
    { seed: 4, numRuns: 8, endOnFailure: true },
  );
});
