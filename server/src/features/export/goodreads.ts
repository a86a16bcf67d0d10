import type { Visibility } from '@taste-archive/contract';
import { compact } from 'es-toolkit';
import { asHtml, csvLine, type Cell, type WorkRecords } from './csv';
import type { ExportFile } from './zip';

const COLUMNS = [
  'Title',
  'Author',
  'ISBN',
  'Original Publication Year',
  'My Rating',
  'Date Read',
  'Date Added',
  'Shelves',
  'Bookshelves',
  'My Review',
  'Spoiler',
  'Private Notes',
];

/** Goodreads has one row for a book, and whole stars. What is "Only me" becomes a private note. */
function bookCells({ work, posts, entry }: WorkRecords): Cell[] {
  const words = (visibility: Visibility): string =>
    asHtml(compact(posts.map((post) => post.visibility === visibility && post.body)).join('\n\n'));
  const rating = posts.findLast((post) => post.rating)?.rating;
  const days = compact([...posts.map(({ consumedOn }) => consumedOn), ...(entry?.seenOn ?? [])]);
  return [
    work.title,
    work.creators[0],
    work.externalIds.isbn?.[0],
    work.year,
    Math.ceil(rating ?? 0),
    days.sort().at(-1),
    (entry ?? posts[0])?.createdAt.slice(0, 10),
    entry?.kind === 'later' ? 'to-read' : 'read',
    entry?.kind === 'liked' ? 'favorites' : '',
    words('public'),
    posts.some(({ spoiler }) => spoiler) ? 'true' : '',
    words('private'),
  ];
}

function* lines(books: WorkRecords[]): Generator<string> {
  yield csvLine(COLUMNS);
  for (const book of books) yield csvLine(bookCells(book));
}

export const goodreadsFiles = (books: WorkRecords[]): ExportFile[] =>
  books.length ? [{ path: 'goodreads/books.csv', content: lines(books) }] : [];
