import { buffer } from 'node:stream/consumers';
import { stringify } from 'csv-stringify/sync';
import yauzl from 'yauzl';
import yazl from 'yazl';

// Small files in the formats of other services. A row is an object, by column name.

export const csv =
  (header: string, defaults = {}) =>
  (...rows) =>
    stringify(
      rows.map((row) => ({ ...defaults, ...row })),
      { header: true, columns: header.split(',') },
    );

const FILM = 'Date,Name,Year,Letterboxd URI';
const logged = { Date: '2024-03-05', Year: 2000 };

export const letterboxd = {
  films: csv(FILM, logged),
  ratings: csv(`${FILM},Rating`, logged),
  diary: csv(`${FILM},Rating,Rewatch,Tags,Watched Date`, logged),
  reviews: csv(`${FILM},Rating,Rewatch,Review,Tags,Watched Date`, logged),
  list: (list, films) =>
    [
      `Letterboxd list export v7\n${csv('Date,Name,Tags,URL,Description', logged)(list)}`,
      csv(
        'Position,Name,Year,URL,Description',
        logged,
      )(...films.map((film, index) => ({ Position: index + 1, ...film }))),
    ].join('\n'),
};

export const goodreads = csv(
  'Book Id,Title,Author,Additional Authors,ISBN,ISBN13,My Rating,Year Published,Original Publication Year,Date Read,Date Added,Bookshelves,Exclusive Shelf,My Review,Spoiler,Private Notes',
  { Author: 'Ana Reis', 'My Rating': 0, 'Date Added': '2020/01/02', 'Exclusive Shelf': 'read' },
);

export const storygraph = csv(
  'Title,Authors,ISBN/UID,Read Status,Date Added,Last Date Read,Dates Read,Star Rating,Review,Tags',
  { Authors: 'Ana Reis', 'Read Status': 'read', 'Date Added': '2020/01/02' },
);

const IMDB = 'Const,Your Rating,Date Rated,Title,Original Title,Title Type,Year,Directors';
const movie = { 'Title Type': 'Movie', Year: 2000 };

export const imdb = {
  ratings: csv(IMDB, { ...movie, 'Your Rating': 7, 'Date Rated': '2021-05-06' }),
  watchlist: csv(`Position,Created,Description,${IMDB}`, { ...movie, Created: '2021-01-02' }),
};

export const rym = csv(
  'RYM Album,First Name,Last Name,First Name localized,Last Name localized,Title,Release_Date,Rating,Ownership,Review',
  { Rating: 8, Ownership: 'n' },
);

export function zip(files: Record<string, string | Buffer>): Promise<Buffer> {
  const archive = new yazl.ZipFile();
  for (const [path, content] of Object.entries(files))
    archive.addBuffer(Buffer.from(content), path, { compressionLevel: 1 });
  archive.end();
  return buffer(archive.outputStream);
}

export async function unzip(bytes: Buffer): Promise<Record<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const files = {};
  for await (const entry of archive.eachEntry())
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  return files;
}
