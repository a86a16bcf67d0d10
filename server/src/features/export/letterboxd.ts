import { sortBy } from 'es-toolkit';
import { asHtml, csvLine, type Cell, type WorkRecords } from './csv';
import type { ExportedPost, ExportedWork } from './format';
import type { ExportFile } from './zip';

/** Letterboxd's importer takes no larger file. */
const MAX_BYTES = 1_000_000;

const FILM_COLUMNS = ['imdbID', 'Title', 'Year', 'Directors'];
const DIARY_COLUMNS = [...FILM_COLUMNS, 'Rating', 'WatchedDate', 'Rewatch', 'Review'];

const filmCells = ({ externalIds, title, year, creators }: ExportedWork): Cell[] => [
  externalIds.imdb?.[0],
  title,
  year,
  creators.join(', '),
];

function* inParts(name: string, columns: string[], rows: Cell[][]): Generator<ExportFile> {
  let lines = rows.map(csvLine);
  for (let part = 1; lines.length; part++) {
    const header = csvLine(columns);
    let bytes = header.length;
    const over = lines.findIndex(
      (line, at) => (bytes += Buffer.byteLength(line)) > MAX_BYTES && at,
    );
    const count = over === -1 ? lines.length : over;
    yield {
      path: `letterboxd/${name}${part > 1 ? `-${part}` : ''}.csv`,
      content: [header + lines.slice(0, count).join('')],
    };
    lines = lines.slice(count);
  }
}

type Viewing = Partial<ExportedPost> & Pick<ExportedPost, 'visibility'>;

function viewingsOf({ posts, entry }: WorkRecords): Viewing[] {
  const viewings: Viewing[] = [...posts];
  if (entry) {
    const { visibility, seenOn, kind } = entry;
    const otherDays = seenOn.filter((day) => posts.every(({ consumedOn }) => consumedOn !== day));
    viewings.push(...otherDays.map((consumedOn) => ({ consumedOn, visibility })));
    if (!viewings.length && kind !== 'later') viewings.push({ visibility });
  }
  return sortBy(viewings, [({ consumedOn }) => consumedOn ?? 'undated']);
}

/** What is "Only me" has a file of its own, since Letterboxd would show it to everyone. */
export function* letterboxdFiles(films: WorkRecords[]): Generator<ExportFile> {
  const diary: Record<Viewing['visibility'], Cell[][]> = { public: [], private: [] };
  for (const film of films) {
    for (const [index, { visibility, rating, consumedOn, body = null }] of viewingsOf(
      film,
    ).entries()) {
      const rewatch = consumedOn && index ? 'true' : '';
      diary[visibility].push([...filmCells(film.work), rating, consumedOn, rewatch, asHtml(body)]);
    }
  }
  const later = films.filter(({ entry }) => entry?.kind === 'later');
  yield* inParts('diary', DIARY_COLUMNS, diary.public);
  yield* inParts('diary-only-me', DIARY_COLUMNS, diary.private);
  yield* inParts(
    'watchlist',
    FILM_COLUMNS,
    later.map(({ work }) => filmCells(work)),
  );
}
