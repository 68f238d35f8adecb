import { stringify } from 'csv-stringify/sync';

/** Give figures as numbers: text that starts with a minus is escaped like any other would-be formula. */
export type CsvCell = string | number | null | undefined;

/** Excel reads a CSV file as UTF-8, and so shows Hindi, only when it starts with a byte order mark. */
export function toCsv(rows: CsvCell[][]): Buffer {
  return Buffer.from(
    stringify(rows, {
      bom: true,
      escape_formulas: true,
      record_delimiter: 'windows',
      quoted_match: /[\r\n;\t]/,
    }),
  );
}
