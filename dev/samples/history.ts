import { randomUUID } from 'node:crypto';
import type { ArchiveKind } from '@taste-archive/contract';
import { DAY } from '../../server/src/clock';
import type { Community, KnownWork, Member } from './community';
import { LISTS, POSTS } from './data';
import { appeal, chance, highest, liking, ratingOf } from './taste';
import type { Timeline } from './timeline';

// What each member did in the two years before the written posts, chosen from their genres.

const WEEK = 7 * DAY;
const WEEKS = { latest: 6, span: 104 };
/** Everyone has rated most of the best-known works, so that any two tastes can be compared. */
const COMMON = { works: 17, rated: 14 };
const OWN = { seen: 2, later: 3, liked: 6, artists: 2, follows: 7 };

/** In whole weeks, so that many requests share a moment. */
const someAge = (...words: string[]): number =>
  (WEEKS.latest + Math.floor(chance('week', ...words) * WEEKS.span)) * WEEK;

function occasion({ handle }: Member, { name, year }: KnownWork): { age: number; day: string } {
  const weeksSinceRelease = Math.floor((Date.now() - Date.UTC(year + 1)) / WEEK);
  const age = Math.min(someAge(handle, name), Math.max(weeksSinceRelease, WEEKS.latest) * WEEK);
  const day = new Date(Date.now() - age - chance('day', handle, name) * WEEK);
  return { age, day: day.toISOString().slice(0, 10) };
}

function planRating({ at }: Timeline, member: Member, work: KnownWork): void {
  const { age, day } = occasion(member, work);
  const post = { id: randomUUID(), workId: work.id, rating: ratingOf(member, work) };
  at(age, () => member.call('POST /posts', { body: { ...post, consumedOn: day } }));
}

function planArchiving({ at }: Timeline, member: Member, work: KnownWork, kind: ArchiveKind): void {
  const { age, day } = occasion(member, work);
  const body = { kind, seenOn: kind === 'seen' ? [day] : [] };
  at(age, () => member.call('PUT /archive/works/:id', { params: { id: work.id }, body }));
}

function planArchivingMaker({ at }: Timeline, member: Member, work: KnownWork): void {
  at(occasion(member, work).age, async () => {
    const { credits } = await member.call('GET /works/:id', { params: { id: work.id } });
    const id = credits[0]?.artist.id;
    if (id) await member.call('PUT /archive/artists/:id', { params: { id }, body: {} });
  });
}

function planRecords(
  timeline: Timeline,
  member: Member,
  common: KnownWork[],
  others: KnownWork[],
): void {
  const { handle } = member;
  // A rule must not contradict what the member has said in words.
  const spokenOf = [
    ...POSTS.filter(({ by }) => by === handle),
    ...LISTS.filter(({ by }) => by === handle).flatMap(({ items }) => items),
  ].map(({ work }) => work);
  const pick = (count: number, works: KnownWork[]): KnownWork[] =>
    highest(
      count,
      works.filter(({ name }) => !spokenOf.includes(name)),
      (work) => appeal(member, work),
    );

  const ofOwnGenres = others.filter(({ genres }) => liking(member, genres) > 0);
  const own = pick(member.ratings + OWN.seen + OWN.later, ofOwnGenres);
  const rated = [...own.slice(0, member.ratings), ...pick(COMMON.rated, common)];
  const liked = highest(OWN.liked, rated, (work) => ratingOf(member, work));
  for (const work of rated) planRating(timeline, member, work);
  for (const work of liked) planArchiving(timeline, member, work, 'liked');
  for (const work of liked.slice(0, OWN.artists)) planArchivingMaker(timeline, member, work);
  for (const work of own.slice(member.ratings, -OWN.later))
    planArchiving(timeline, member, work, 'seen');
  for (const work of own.slice(-OWN.later)) planArchiving(timeline, member, work, 'later');
}

/** Members follow those whose posts they comment on, then those who write about their genres. */
function planFollows({ at }: Timeline, { members, work }: Community, member: Member): void {
  function interest({ handle }: Member): number {
    const posts = POSTS.filter(({ by }) => by === handle);
    const talks = posts.some(({ comments }) => comments.some(({ by }) => by === member.handle));
    const genres = posts.flatMap((post) => work(post.work).genres);
    return (talks ? 20 : 0) + liking(member, genres) + 4 * chance('follow', member.handle, handle);
  }
  const others = members.filter((other) => other !== member);
  for (const { id, handle } of highest(OWN.follows, others, interest)) {
    at(someAge(member.handle, handle), () =>
      member.call('PUT /follows/:userId', { params: { userId: id } }),
    );
  }
}

export function planHistory(timeline: Timeline, community: Community): void {
  const { works, members } = community;
  const common = highest(COMMON.works, works, (work) => work.popularity + chance(work.name));
  const others = works.filter((work) => !common.includes(work));
  for (const member of members) {
    planRecords(timeline, member, common, others);
    planFollows(timeline, community, member);
  }
}
