import type { ImportService } from '@taste-archive/contract';
import type { Row, SourceList } from '../history';
import type { Cells } from './cells';

/** Reads the rows under one kind of header. */
export interface CsvReader {
  service: ImportService;
  /** The columns that tell this kind from all others. */
  signature: string[];
  /** Further columns, without which rows would be misread. */
  required?: string[];
  /** Names a skipped row. */
  titleColumn: string;
  /** Gives a row, or the list that the rows below it belong to. It may throw a Skip. */
  read(cells: Cells, file: { path: string; list?: SourceList }): Row | { list: SourceList };
}
