import { type ColumnOf, findHeader, HEADER_SEARCH_ROWS } from './find-header';
import { filledRows, MAX_SHEET_CELLS, MAX_SHEET_ROWS, type Reading } from './sheet';

const DELIMITERS = [',', '\t', ';', '|'];
const OPENING_CHARACTERS = 64 * 1024;
const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

function occursMoreThan(text: string, character: string, limit: number): boolean {
  let count = 0;
  for (let at = text.indexOf(character); at >= 0 && count <= limit; at = text.indexOf(character, at + 1))
    count++;
  return count > limit;
}

/**
 * Counting separators goes wrong on lakh commas and long preambles, so the delimiter is the one that reveals
 * the most known headings.
 */
export async function readDelimited(text: string, columnOf: ColumnOf<string>): Promise<Reading> {
  const { parse, CsvError } = await import('csv-parse/sync');
  const headingsWith = (delimiter: string) => {
    const opening = parse(text.slice(0, OPENING_CHARACTERS), {
      ...LENIENT,
      delimiter,
      skip_records_with_error: true,
      to: 10 * HEADER_SEARCH_ROWS,
    });
    return findHeader(filledRows(opening), columnOf)?.known ?? 0;
  };
  const headings = DELIMITERS.map(headingsWith);
  const delimiter = DELIMITERS[headings.indexOf(Math.max(...headings))] ?? ',';
  if (occursMoreThan(text, delimiter, MAX_SHEET_CELLS)) return { unreadable: 'sheet_too_big' };

  try {
    const records = parse(text, { ...LENIENT, delimiter, to: MAX_SHEET_ROWS + 1 });
    return records.length > MAX_SHEET_ROWS ? { unreadable: 'sheet_too_big' } : { rows: filledRows(records) };
  } catch (error) {
    if (error instanceof CsvError) return { unreadable: 'sheet_open_quote' };
    throw error;
  }
}
