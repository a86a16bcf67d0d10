import { createHash } from 'node:crypto';
import type { KnownWork } from './community';
import { POSTS, type SampleMember } from './data';

/** From 0 up to 1, and the same for the same words, so that every run makes the same community. */
export const chance = (...words: string[]): number =>
  createHash('sha256').update(words.join()).digest().readUInt32BE() / 2 ** 32;

export const highest = <Item>(
  count: number,
  items: Item[],
  score: (item: Item) => number,
): Item[] =>
  items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ item }) => item);

/** One up for each of these genres that the member loves, and one down for each they dislike. */
export const liking = ({ favouriteGenres, dislikes }: SampleMember, genres: string[]): number =>
  genres.filter((genre) => favouriteGenres.includes(genre)).length -
  genres.filter((genre) => dislikes.includes(genre)).length;

const TALKED_ABOUT = new Set(POSTS.map(({ work }) => work));

/** How likely a member is to pick a work up. */
export const appeal = (member: SampleMember, work: KnownWork): number =>
  Math.min(liking(member, work.genres), 1.5) +
  (work.type === member.mostly ? 0.6 : 0) +
  (TALKED_ABOUT.has(work.name) ? 0.7 : 0) +
  work.popularity / 25 +
  1.5 * chance('appeal', member.handle, work.name);

export function ratingOf(member: SampleMember, work: KnownWork): number {
  const merit = 3.4 + 0.5 * chance('merit', work.name);
  const mood = 1.4 * (chance('mood', member.handle, work.name) - 0.5);
  const leaning = Math.tanh(liking(member, work.genres));
  // Most of the scale lies below a good work's merit, so a dislike weighs more.
  const stars = merit + mood + leaning * (leaning < 0 ? 2 : 0.8);
  return Math.min(5, Math.round(stars * 2) / 2);
}
