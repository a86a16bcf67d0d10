import { compact } from 'es-toolkit';
import { hidesSpoiler, readIsbns, shelve } from './books';
import type { CsvReader } from './reader';

/** As in "Mort (Discworld, #4; Death, #1)". */
const SERIES = / \((?=[^()]*#\d)[^()]*\)$/;

export const goodreadsReader: CsvReader = {
  service: 'goodreads',
  signature: ['Book Id', 'Exclusive Shelf'],
  required: ['Title', 'Author', 'My Rating'],
  titleColumn: 'Title',
  read(cells) {
    const [id, fullTitle] = [cells.numericId('Book Id'), cells.text('Title')];
    const addedAt = cells.time('Date Added');
    const shelved = shelve({
      status: cells.keyword('Exclusive Shelf'),
      shelves: cells.commaSeparated('Bookshelves'),
      daysRead: [cells.day('Date Read')],
      addedAt,
      rating: cells.stars('My Rating', 5),
      body: cells.prose('My Review'),
      spoiler: cells.keyword('Spoiler') === 'true' || hidesSpoiler(cells.raw('My Review')),
    });
    const note = cells.prose('Private Notes');
    if (note) {
      shelved.verdicts.push({
        body: note,
        private: true,
        rating: null,
        consumedOn: null,
        postedAt: addedAt,
      });
    }
    return {
      title: {
        type: 'book',
        title: fullTitle.replace(SERIES, ''),
        otherTitles: [fullTitle],
        year: cells.year('Original Publication Year') ?? cells.year('Year Published'),
        creators: compact([cells.text('Author'), ...cells.commaSeparated('Additional Authors')]),
        externalIds: { goodreads: [id], isbn: readIsbns(cells.text('ISBN13'), cells.text('ISBN')) },
        keys: [id || `${fullTitle} by ${cells.text('Author')}`],
      },
      ...shelved,
    };
  },
};
