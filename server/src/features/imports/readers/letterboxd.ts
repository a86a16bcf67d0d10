import { basename } from 'node:path/posix';
import { sameNameKey } from '../../../text/normalise';
import type { Row, Title, Verdict } from '../history';
import type { Cells } from './cells';
import type { CsvReader } from './reader';
import { Skip, unreadable } from './refusals';

const URI = 'Letterboxd URI';

function film(cells: Cells, { uri, trace }: { uri?: string; trace?: string }): Title {
  const [title, year] = [cells.text('Name'), cells.year('Year')];
  return {
    type: 'film',
    title,
    year,
    creators: [],
    keys: [`${title} (${year})`, ...(uri ? [uri] : [])],
    traces: trace ? [trace] : [],
  };
}

const markedFilm = (cells: Cells): Title =>
  film(cells, {
    uri: cells.text(URI),
    trace: `${cells.day('Date')} ${sameNameKey(cells.text('Name'))}`,
  });

const viewing = (cells: Cells): Verdict => ({
  rating: cells.stars('Rating', 5),
  body: cells.prose('Review'),
  consumedOn: cells.day('Watched Date'),
  postedAt: cells.time('Date'),
});

function readEntry(cells: Cells): Row {
  const verdict = viewing(cells);
  const days = `${verdict.postedAt} ${verdict.consumedOn}`;
  return {
    title: film(cells, { trace: verdict.consumedOn ? days : undefined }),
    verdicts: [{ entry: cells.text(URI) || days, ...verdict }],
  };
}

/** Three files share this header, so only the path tells them apart. */
function readMarked(cells: Cells, { path }: { path: string }): Row {
  const title = markedFilm(cells);
  const name = basename(path).toLowerCase();
  const mark = { seenOn: [], addedAt: cells.time('Date') };
  if (name.includes('watchlist')) return { title, marks: [{ kind: 'later', ...mark }] };
  if (name.includes('watched')) return { title, verdicts: [viewing(cells)] };
  if (/^films\b|like/.test(name)) return { title, marks: [{ kind: 'liked', ...mark }] };
  throw unreadable(
    `Letterboxd’s watched.csv, watchlist.csv and films.csv (your likes) look alike inside. Give ${path} its own name back, or choose the whole ZIP file`,
  );
}

const reader = (signature: string[], required: string[], read: CsvReader['read']): CsvReader => ({
  service: 'letterboxd',
  signature,
  required,
  titleColumn: 'Name',
  read(cells, file) {
    if (/(^|\/)deleted\//.test(file.path)) throw new Skip('You deleted it on Letterboxd');
    return read(cells, file);
  },
});

const skipping = (signature: string[], reason: string): CsvReader =>
  reader(signature, [], () => {
    throw new Skip(reason);
  });

export const letterboxdReaders: CsvReader[] = [
  reader([URI, 'Watched Date'], ['Name', 'Year'], readEntry),

  reader([URI, 'Review'], ['Name', 'Year'], readEntry),

  reader([URI, 'Rating'], ['Name', 'Year'], (cells) => ({
    title: markedFilm(cells),
    verdicts: [viewing(cells)],
  })),

  reader([URI], ['Name', 'Year'], readMarked),

  reader(['Position', 'Name', 'Year', 'URL'], [], (cells, { path, list }) => ({
    title: film(cells, { uri: cells.text('URL') }),
    items: [
      {
        list: list ?? { keys: [path], title: basename(path, '.csv') },
        note: cells.prose('Description'),
      },
    ],
  })),

  reader(['Date', 'Name', 'URL', 'Description'], [], (cells, { path }) => {
    const [title, url] = [cells.text('Name'), cells.text('URL')];
    return {
      list: {
        keys: [url || path, `${cells.day('Date')} ${title}`],
        title,
        criterion: cells.prose('Description'),
        createdAt: cells.time('Date'),
      },
    };
  }),

  skipping(['Date Joined', 'Username'], 'Your profile is not imported'),
  skipping(['Date', 'Content', 'Comment'], 'Comments are not imported'),
  skipping(['Date', 'Content'], 'Likes of other people’s reviews and lists are not imported'),
];
