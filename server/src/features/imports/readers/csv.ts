import { pipeline } from 'node:stream/promises';
import { LIMITS } from '@taste-archive/contract';
import { CsvError, parse } from 'csv-parse';
import { tooLarge, unreadable } from './refusals';
import { readStart, type SourceFile } from './upload';

export const MAX_RECORD_SIZE = 2 ** 21;
const MAX_COLUMNS = 100;
/** The first line with three of one separator is the header, or is padded to its width. */
const SEPARATOR = /^[^,;\t\r\n]*([,;\t])(?:[^,;\t\r\n]*\1){2}/m;

/** Calls `take` with each record and its line, as a spreadsheet numbers it. */
export async function readCsv(
  file: SourceFile,
  take: (values: string[], line: number) => void,
): Promise<void> {
  let line = 0;
  const parser = parse({
    delimiter: SEPARATOR.exec(await readStart(file))?.[1] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    ignore_last_delimiters: MAX_COLUMNS,
    max_record_size: MAX_RECORD_SIZE,
  });
  async function takeEach(records: AsyncIterable<string[]>): Promise<void> {
    for await (const values of records) take(values, ++line);
  }
  await pipeline(file.read(), parser, takeEach).catch((error: unknown) => {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(
      `Line ${parser.info.records + 1} of ${file.path} is cut off, or has a quotation mark that is never closed`,
    );
  });
}

/** Counts the line ends outside quotes, which refuses too long a history far sooner than reading it. */
export async function refuseTooManyRows(files: SourceFile[]): Promise<void> {
  let rows = 0;
  for (const file of files) {
    let quoted = false;
    for await (const piece of file.read()) {
      for (const mark of piece.match(/["\n]/g) ?? []) {
        if (mark === '"') quoted = !quoted;
        else if (!quoted && ++rows > LIMITS.importRows) throw tooLarge(LIMITS.importRows, 'rows');
      }
    }
  }
}
