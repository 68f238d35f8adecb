import { findHeader, headerOf } from '../../../base/sheets/find-header';
import { excerpt, type Row } from '../../../base/sheets/sheet';
import { type LotColumn, lotColumnOf, REQUIRED_COLUMNS } from './lot-columns';
import { splitUnit, type Unit, unitIn } from './units';

export interface LotTable {
  header: Row;
  positions: Partial<Record<LotColumn, number>>;
  /** The units that the headings name. */
  units: Record<'quantity' | 'price', Unit[]>;
  rows: Row[];
}

/** A fault of the whole file, as a refusal's code and parameters. */
export interface FileFault {
  refusal:
    | 'import_no_header'
    | 'import_missing_column'
    | 'import_two_columns'
    | 'import_two_tables'
    | 'import_unit_in_title'
    | 'import_no_lots'
    | 'import_too_many';
  params?: Record<string, string | number>;
}

const TOTAL = /^((grand|sub)[ -]?)?totals?\W*$|^(कुल|योग|कुल योग|टोटल)\W*$/i;

/** A count of bags is often written beside the weight, and gives way to it. */
function positionsOf(header: Row, columns: (LotColumn | undefined)[], column: LotColumn): number[] {
  const all = columns.flatMap((named, position) => (named === column ? [position] : []));
  const weighed = all.filter((position) => !splitUnit(header.cells[position] ?? '').units.includes('bag'));
  return weighed.length > 0 ? weighed : all;
}

/** Finds the headings and the rows under them, leaving out repeated headings and totals. */
export function findLotTable(sheet: Row[]): LotTable | FileFault {
  const header = findHeader(sheet, lotColumnOf);
  if (!header || header.known < 2) return { refusal: 'import_no_header' };
  const row = header.row.number;
  const missing = REQUIRED_COLUMNS.find((column) => !header.columns.includes(column));
  if (missing) return { refusal: 'import_missing_column', params: { row, column: missing } };

  const positions: LotTable['positions'] = {};
  for (const column of new Set(header.columns.flatMap((named) => named ?? []))) {
    const [first, second] = positionsOf(header.row, header.columns, column);
    const heading = (position = 0) => excerpt(header.row.cells[position] ?? '');
    if (second)
      return {
        refusal: 'import_two_columns',
        params: { row, first: heading(first), second: heading(second) },
      };
    positions[column] = first;
  }

  const cell = (of: Row | undefined, column: LotColumn) => of?.cells[positions[column] ?? -1] ?? '';
  const below = sheet.filter(({ number }) => number > row);
  const unitsRow =
    (unitIn(cell(below[0], 'quantity')) ?? unitIn(cell(below[0], 'price'))) ? below.shift() : undefined;
  const unitsOf = (column: LotColumn) =>
    splitUnit(`${cell(header.row, column)} ${cell(unitsRow, column)}`).units;
  const isRepeatedHeader = (candidate: Row) =>
    candidate.cells.every((text, position) => text === (header.row.cells[position] ?? ''));

  return {
    header: header.row,
    positions,
    units: { quantity: unitsOf('quantity'), price: unitsOf('price') },
    rows: below.filter(
      (candidate) => !isRepeatedHeader(candidate) && !TOTAL.test(candidate.cells.find(Boolean) ?? ''),
    ),
  };
}

export function isHeader(row: Row): boolean {
  return headerOf(row, lotColumnOf).known >= REQUIRED_COLUMNS.length;
}

/** A title or a remark such as "All rates per kg" would change every figure, so the headings must settle the units. */
export function unitOnlyInRemarks({ units, positions }: LotTable, remarks: Row[]): FileFault | undefined {
  if (units.price.length > 0 && (units.quantity.length > 0 || positions.unit !== undefined)) return undefined;
  const namesAnotherUnit = (text: string) =>
    splitUnit(text.replace(/\bt\b/gi, '')).units.some((unit) => unit === 'kg' || unit === 'tonne');
  const remark = remarks.find((row) => row.cells.some(namesAnotherUnit));
  return remark && { refusal: 'import_unit_in_title', params: { row: remark.number } };
}
