/** One vocabulary for all four types, so that a taste in books can lead to a film. */
export const GENRE_GROUPS: readonly { title: string; genres: readonly string[] }[] = [
  {
    title: 'Life and love',
    genres: [
      'drama',
      'comedy',
      'romance',
      'coming of age',
      'slice of life',
      'family',
      'satire',
      'historical',
      'sports',
    ],
  },
  {
    title: 'Suspense and action',
    genres: [
      'thriller',
      'crime',
      'mystery',
      'noir',
      'horror',
      'action',
      'spy',
      'war',
      'western',
      'martial arts',
    ],
  },
  {
    title: 'Other worlds',
    genres: ['science fiction', 'fantasy', 'adventure', 'dystopia', 'superhero'],
  },
  {
    title: 'Forms',
    genres: [
      'animation',
      'documentary',
      'musical',
      'experimental',
      'literary fiction',
      'classics',
      'young adult',
      'children',
      'short stories',
      'poetry',
      'comics',
    ],
  },
  {
    title: 'Lives and ideas',
    genres: [
      'biography',
      'memoir',
      'history',
      'science',
      'nature',
      'philosophy',
      'psychology',
      'political',
      'essays',
      'travel',
      'self help',
    ],
  },
  {
    title: 'Songs and guitars',
    genres: [
      'pop',
      'k-pop',
      'j-pop',
      'rock',
      'indie',
      'alternative',
      'punk',
      'metal',
      'psychedelic',
      'folk',
      'country',
      'blues',
    ],
  },
  {
    title: 'Rhythm and sound',
    genres: [
      'hip hop',
      'r&b',
      'soul',
      'funk',
      'jazz',
      'reggae',
      'latin',
      'afrobeat',
      'electronic',
      'dance',
      'ambient',
      'classical',
      'soundtrack',
    ],
  },
];

export const GENRES: readonly string[] = GENRE_GROUPS.flatMap((group) => group.genres);

export const genreLabel = (genre: string): string =>
  genre.replace(/^.|&./gu, (start) => start.toUpperCase());
