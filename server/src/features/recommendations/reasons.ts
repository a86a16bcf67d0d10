import { genreLabel, type WorkType } from '@taste-archive/contract';
import { isBroad } from './genres';
import type { Traits } from './likeness';
import type { LikedWork } from './signals';

const NOUNS: Record<WorkType, string> = {
  film: 'film',
  series: 'series',
  music: 'album',
  book: 'book',
};

export const POPULAR_THIS_WEEK = 'Popular this week';
export const LIKED_BY_MEMBERS = 'Liked by other members';

export const fromCatalog = ({ type, popularity }: Pick<Traits, 'type' | 'popularity'>): string =>
  popularity ? `A popular ${NOUNS[type]}` : 'Something new to try';

/** The ways to say one thing, best first. */
export type Wordings = [string, ...string[]];

export function becauseOfWork(liked: LikedWork, work: Traits): Wordings {
  const name = liked.title === work.title ? `the ${NOUNS[liked.type]} ${liked.title}` : liked.title;
  const shared = liked.genres.filter((genre) => work.genres.includes(genre) && !isBroad(genre));
  return [
    `Because you liked ${name}`,
    ...shared.slice(0, 2).map((genre) => `${genreLabel(genre)}, like ${name}`),
    `For fans of ${name}`,
  ];
}

export const becauseOfArtist = (name: string): Wordings => [
  `Because you like ${name}`,
  `More from ${name}`,
];

export const becauseOfCredit = (name: string, role: string): Wordings => [
  `Also ${role === 'cast' ? 'with' : 'by'} ${name}`,
];

export function becauseOfGenres(genres: string[]): Wordings {
  const names = genres.slice(0, 2).join(' and ');
  return [
    `${genreLabel(names)} ${genres.length > 1 ? 'are two' : 'is one'} of your genres`,
    `Because you picked ${names}`,
  ];
}
