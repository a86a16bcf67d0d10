import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { unreadable } from './refusals';
import type { SourceFile } from './upload';

export const MAX_RECORD_SIZE = 2 ** 21;
const MAX_COLUMNS = 100;
/** The first line with three of one separator is the header, or is padded to its width. */
const SEPARATOR = /^[^,;\t\r\n]*([,;\t])(?:[^,;\t\r\n]*\1){2}/m;

/** Calls `take` with each record and its line, as a spreadsheet numbers it. */
export async function readCsv(
  file: SourceFile,
  start: string,
  take: (values: string[], line: number) => void,
): Promise<void> {
  let line = 0;
  const parser = parse({
    delimiter: SEPARATOR.exec(start)?.[1] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    ignore_last_delimiters: MAX_COLUMNS,
    max_record_size: MAX_RECORD_SIZE,
    on_record: (values) => void take(values, ++line),
  });
  await pipeline(file.read(), parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Line ${line + 1} of ${file.path} is cut off, or has a quotation mark that is never closed`,
    );
  });
}
