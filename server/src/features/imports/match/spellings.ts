import type { Title } from '../history';

const ARTICLE = /^(the|an?) /i;
const SUBTITLE = /(: | [([]| [-–—] |, or\b).*/;

const withOtherArticle = (name: string): string =>
  ARTICLE.test(name) ? name.replace(ARTICLE, '') : `The ${name}`;

export const withoutSubtitle = (title: string): string => title.replace(SUBTITLE, '');

export const spellings = ({ title, otherTitles = [] }: Title): string[] => [title, ...otherTitles];

export const nearSpellings = (title: Title): string[] =>
  spellings(title)
    .flatMap((name) => [withoutSubtitle(name), withOtherArticle(name)])
    .filter((name) => !spellings(title).includes(name));

/** "The Pink Floyd" is Pink Floyd. */
export const creatorSpellings = (creators: string[]): string[] =>
  creators.flatMap((name) => [name, withOtherArticle(name)]);
