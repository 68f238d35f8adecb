import { plainWords } from '../spelling';
import type { Row } from './sheet';

/** The header row is looked for among this many filled rows from the top. */
export const HEADER_SEARCH_ROWS = 100;
const MOST_COLUMNS = 100;
const LONGEST_NAME = 120;

/** Says which column a heading names, if any. */
export type ColumnOf<Column extends string> = (heading: string) => Column | undefined;

export interface Header<Column extends string> {
  row: Row;
  /** What each of the row's cells names. */
  columns: (Column | undefined)[];
  /** How many different columns it names. */
  known: number;
}

/** The words of a heading or a name, which a program may have run together as in `ClosingBalance`. */
export function wordsOf(text: string): string[] {
  return plainWords(text.slice(0, LONGEST_NAME).replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function headerOf<Column extends string>(row: Row, columnOf: ColumnOf<Column>): Header<Column> {
  const columns = row.cells.slice(0, MOST_COLUMNS).map((cell) => (cell ? columnOf(cell) : undefined));
  return { row, columns, known: new Set(columns.filter(Boolean)).size };
}

/** The first of the rows that name the most columns. Titles and account details above it name fewer. */
export function findHeader<Column extends string>(
  rows: Row[],
  columnOf: ColumnOf<Column>,
): Header<Column> | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row) => headerOf(row, columnOf))
    .filter((header) => header.known > 0)
    .sort((a, b) => b.known - a.known)[0];
}
