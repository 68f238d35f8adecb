import type { Row } from '../../../base/sheets/sheet';
import { commodityFinder, type NamedCommodity } from './known-names';
import { type FileFault, findLotTable, isHeader, unitOnlyInRemarks } from './lot-table';
import { type CellError, type ImportedLot, readLotRow } from './read-lot-row';

const MAX_IMPORT_ROWS = 2000;

export interface RowError {
  row: number;
  /** Empty when the row has cells beyond the last heading, so that none of them can be trusted. */
  cells: CellError[];
}

/** The lots in a sheet, with an error for each row that is not one. No row with figures is left out unreported. */
export function readLotRows(
  sheet: Row[],
  commodities: NamedCommodity[],
): { items: ImportedLot[]; errors: RowError[] } | FileFault {
  const table = findLotTable(sheet);
  if ('refusal' in table) return table;
  const findCommodity = commodityFinder(commodities);

  const isRemark = ({ cells }: Row) => {
    const [text = '', ...others] = cells.filter(Boolean);
    return others.length === 0 && !('id' in findCommodity(text.split(/[,;\t]/, 1)[0] ?? ''));
  };
  const rows = table.rows.filter((row) => !isRemark(row));
  if (rows.length === 0) return { refusal: 'import_no_lots' };
  if (rows.length > MAX_IMPORT_ROWS) return { refusal: 'import_too_many', params: { max: MAX_IMPORT_ROWS } };

  const otherHeader = rows.find(isHeader);
  if (otherHeader) return { refusal: 'import_two_tables', params: { row: otherHeader.number } };
  const titles = sheet.filter(({ number }) => number < table.header.number);
  const unclearUnits = unitOnlyInRemarks(table, [...titles, ...table.rows.filter(isRemark)]);
  if (unclearUnits) return unclearUnits;

  const items: ImportedLot[] = [];
  const errors: RowError[] = [];
  for (const row of rows) {
    const overflows = row.cells.slice(table.header.cells.length).some(Boolean);
    const read = overflows ? [] : readLotRow(row, table, findCommodity);
    if (Array.isArray(read)) errors.push({ row: row.number, cells: read });
    else items.push(read);
  }
  return { items, errors };
}
