import { stringify } from 'csv-stringify/sync';
import { escapeUTF8 } from 'entities';
import type { ExportedEntry, ExportedPost, ExportedWork } from './format';

export type Cell = string | number | null | undefined;

/** A member's records of one work. The posts are oldest first. */
export interface WorkRecords {
  work: ExportedWork;
  posts: ExportedPost[];
  entry?: ExportedEntry;
}

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export const csvLine = (cells: Cell[]): string =>
  stringify([cells], { escape_formulas: true, quoted_match: /[;\t\r]/ });

/** Both services read a review as HTML. Letterboxd also takes a backslash for an escape. */
export const asHtml = (text: string | null): string =>
  escapeUTF8(text ?? '')
    .replaceAll('&apos;', "'")
    .replaceAll('\\', '&#92;');
