import { randomInt } from 'node:crypto';
import { giveAvatar } from './pictures';

/** The date on a furnished member's archive entry. */
export const SEEN_ON = '1987-06-05';

/** Letters that no other text comes near, even to a search that forgives slips. */
export const rareWord = () =>
  Array.from({ length: 12 }, () => 'bcdfghjklmnpqrvwxz'[randomInt(18)]).join('');

/** A post, a list and a comment, with `word` in every text. */
export async function makeRecords(
  member,
  { work, word = rareWord(), visibility = 'public', under },
) {
  const post = await member.post(work, {
    rating: 5,
    body: word,
    consumedOn: '2020-02-02',
    visibility,
  });
  const list = await member.list([], { title: word, criterion: word, visibility });
  await member.call('POST /lists/:id/items', {
    params: list,
    body: { workId: work.id, note: word },
  });
  return { word, post, list, comment: await member.comment(under ?? post, word) };
}

/**
 * A member who has used every feature in public, and has exchanged a follow, a like and a comment
 * with each of `circle`. Their handle is a rare word, which is also in every text they wrote.
 */
export async function furnishedMember(world, { works, artist, circle = [] }) {
  const word = rareWord();
  const member = await world.member({ handle: word, bio: word });
  const [work, ...otherWorks] = works;
  const [avatarUrl, records] = await Promise.all([
    giveAvatar(member),
    makeRecords(member, { work, word }),
    member.call('PUT /archive/works/:id', {
      params: work,
      body: { kind: 'liked', seenOn: [SEEN_ON] },
    }),
    member.call('PUT /archive/artists/:id', { params: artist, body: {} }),
    ...otherWorks.map((other) => member.post(other, { rating: 5 })),
  ]);
  await Promise.all(
    circle.flatMap((friend) => [
      member.follow(friend),
      member.like(friend.records.post),
      member.comment(friend.records.post, word),
      friend.follow(member),
      friend.like(records.post),
      friend.comment(records.post),
    ]),
  );
  return { ...member, avatarUrl, records };
}
