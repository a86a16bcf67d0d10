import { hidesSpoiler, readIsbns, shelve } from './books';
import type { CsvReader } from './reader';

/** The first day of a range, as in "2025/09/28-2025/10/25". */
const RANGE_START = /^\d{4}\/[\d/]+\s*-\s*|^\d{4}-(?=\d{4}|$)/;
/** A reading can be dated to its year or month alone, which is no day to record. */
const PARTIAL_DATE = /^\d{4}(\/\d\d?)?$/;

export const storygraphReader: CsvReader = {
  service: 'storygraph',
  signature: ['ISBN/UID', 'Read Status'],
  required: ['Title', 'Authors', 'Star Rating'],
  titleColumn: 'Title',
  read(cells) {
    const [title, creators] = [cells.text('Title'), cells.commaSeparated('Authors')];
    return {
      title: {
        type: 'book',
        title,
        year: null,
        creators,
        externalIds: { isbn: readIsbns(cells.text('ISBN/UID')) },
        keys: [`${title} by ${creators.toSorted().join()}`],
      },
      ...shelve({
        status: cells.keyword('Read Status'),
        shelves: cells.commaSeparated('Tags'),
        daysRead: ['Dates Read', 'Last Date Read'].flatMap((column) =>
          cells
            .commaSeparated(column)
            .map((reading) => reading.replace(RANGE_START, '').replace(PARTIAL_DATE, ''))
            .map((lastDay) => cells.day(column, lastDay)),
        ),
        addedAt: cells.time('Date Added'),
        rating: cells.stars('Star Rating', 5),
        body: cells.prose('Review'),
        spoiler: hidesSpoiler(cells.raw('Review')),
      }),
    };
  },
};
