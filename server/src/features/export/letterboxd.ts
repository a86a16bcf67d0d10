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

/** Each part takes its lines as it is read, so it must be read before the next is asked for. */
function* inParts(name: string, columns: string[], rows: Iterator<Cell[]>): Generator<ExportFile> {
  const header = csvLine(columns);
  let row = rows.next();

  function* lines(): Generator<string> {
    yield header;
    for (let bytes = 0; !row.done; row = rows.next()) {
      const line = csvLine(row.value);
      const size = Buffer.byteLength(line);
      if (bytes && header.length + bytes + size > MAX_BYTES) return;
      bytes += size;
      yield line;
    }
  }
  for (let part = 1; !row.done; part++)
    yield { path: `letterboxd/${name}${part > 1 ? `-${part}` : ''}.csv`, content: lines() };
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

function* diaryRows(films: WorkRecords[], wanted: Viewing['visibility']): Generator<Cell[]> {
  for (const film of films) {
    for (const [index, viewing] of viewingsOf(film).entries()) {
      const { visibility, rating, consumedOn, body = null } = viewing;
      const rewatch = consumedOn && index ? 'true' : '';
      if (visibility === wanted)
        yield [...filmCells(film.work), rating, consumedOn, rewatch, asHtml(body)];
    }
  }
}

/** What is "Only me" has a file of its own, since Letterboxd would show it to everyone. */
export function* letterboxdFiles(films: WorkRecords[]): Generator<ExportFile> {
  const later = films.filter(({ entry }) => entry?.kind === 'later');
  yield* inParts('diary', DIARY_COLUMNS, diaryRows(films, 'public'));
  yield* inParts('diary-only-me', DIARY_COLUMNS, diaryRows(films, 'private'));
  yield* inParts('watchlist', FILM_COLUMNS, later.map(({ work }) => filmCells(work)).values());
}
