import type { SourceList } from '../history';
import { Cells, columnKey } from './cells';
import type { Collector } from './collector';
import { readCsv } from './csv';
import { goodreadsReader } from './goodreads';
import { imdbReader } from './imdb';
import { letterboxdReaders } from './letterboxd';
import type { CsvReader } from './reader';
import { Skip, unreadable } from './refusals';
import { rymReader } from './rym';
import { storygraphReader } from './storygraph';
import type { SourceFile } from './upload';

/** The first whose signature fits a header reads the rows under it. */
const READERS = [goodreadsReader, storygraphReader, imdbReader, rymReader, ...letterboxdReaders];

interface Table {
  reader: CsvReader;
  columns: Map<string, number>;
  width: number;
}

const filledWidth = (values: string[]): number => values.findLastIndex((v) => v.trim()) + 1;

function recognise(header: string[], path: string): Table | undefined {
  const columns = new Map(header.map((name, index) => [columnKey(name), index]));
  const has = (column: string): boolean => columns.has(columnKey(column));
  const reader = READERS.find(({ signature }) => signature.every(has));
  const missing = reader?.required?.find((column) => !has(column));
  if (missing) throw unreadable(`${path} lacks the column “${missing}”`);
  return reader && { reader, columns, width: filledWidth(header) };
}

/** Reads a CSV file by its header. What stands above the header is not a row. */
export async function readTables(file: SourceFile, history: Collector): Promise<void> {
  const { path } = file;
  const strayLines: number[] = [];
  let table: Table | undefined;
  let list: SourceList | undefined;

  function readRow({ reader, columns, width }: Table, values: string[], line: number): void {
    const place = { file: path, line };
    const cells = new Cells(columns, values, place);
    const title = (): string => cells.text(reader.titleColumn);
    history.attempt(place, title, () => {
      if (values.length < width || filledWidth(values) > width)
        throw new Skip(`It has ${values.length} cells, where the header has ${width}`);
      const read = reader.read(cells, { path, list });
      if ('list' in read) list = history.addHeading(read.list);
      else history.addRow(read);
    });
  }

  let rowsUnderHeader = 0;
  await readCsv(file, (values, line) => {
    history.countLine();
    if (!filledWidth(values)) return;
    // A Letterboxd list has a second table, under a first one of a single row.
    const next = rowsUnderHeader <= 1 ? recognise(values, path) : undefined;
    if (next && (!table || next.reader.service === table.reader.service)) {
      history.setService(next.reader.service);
      table = next;
    } else if (table) {
      rowsUnderHeader++;
      readRow(table, values, line);
    } else strayLines.push(line);
  });

  for (const line of table ? [] : strayLines)
    history.skip({ file: path, line, title: '', reason: 'This file is of no known kind' });
}
