import { expect, test } from 'vitest';
import { ids, openWorld } from '../world';

const world = await openWorld();

test('related works share a maker or genres, are of any type, and leave out the work itself', async () => {
  const [film, book, sameDirector] = await world.worksFrom([
    { genres: ['noir', 'crime'] },
    { type: 'book', genres: ['noir'] },
    { genres: ['musical'] },
    { genres: ['documentary'], popularity: 100 },
  ]);
  await world.artist({}, [film, sameDirector]);

  const member = await world.member();
  const { items } = await member.call('GET /works/:id/related', { params: { id: film.id } });
  expect(ids(items).sort()).toEqual(ids([book, sameDirector]).sort());
});
