import { hasVerdict } from '@taste-archive/contract';
import { decodeHTMLStrict } from 'entities';
import { compact } from 'es-toolkit';
import { oneLine, storable } from './cells';
import type { CsvReader } from './reader';

export const rymReader: CsvReader = {
  service: 'rym',
  signature: ['RYM Album'],
  required: ['Title', 'Last Name', 'Rating'],
  titleColumn: 'Title',
  read(cells) {
    const joined = (...columns: string[]): string =>
      oneLine(storable(decodeHTMLStrict(columns.map((column) => cells.text(column)).join(' '))));
    const [id, year] = [cells.numericId('RYM Album'), cells.year('Release_Date')];
    const title = joined('Title');
    const artist = joined('First Name', 'Last Name');
    const verdict = {
      rating: cells.stars('Rating', 10),
      body: compact([cells.prose('Review Title'), cells.prose('Review')]).join('\n\n') || null,
      consumedOn: null,
      postedAt: null,
    };
    const wished = cells.keyword('Ownership') === 'w';
    return {
      title: {
        type: 'music',
        title,
        year,
        creators: compact([artist, joined('First Name localized', 'Last Name localized')]),
        externalIds: { rym: [id] },
        keys: [id || `${title} (${year}) by ${artist}`],
      },
      verdicts: hasVerdict(verdict) ? [verdict] : [],
      marks: wished ? [{ kind: 'later', seenOn: [], addedAt: null }] : [],
    };
  },
};
