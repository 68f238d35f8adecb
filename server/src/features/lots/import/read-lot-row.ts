import { latinDigits } from '@agri/core/rules/decimal';
import { type FieldRule, type Problem } from '@agri/core/rules/fields';
import { varietyRule } from '@agri/core/rules/lots';
import type { Paise } from '@agri/core/rules/money';
import { addressLineRule, districtRule, pinRule, type Place } from '@agri/core/rules/places';
import type { Grade } from '@agri/core/rules/quality';
import type { Kilograms } from '@agri/core/rules/weight';
import type { sheets } from '@agri/core/locales/en/server/sheets';
import { excerpt, type Row } from '../../../base/sheets/sheet';
import { type commodityFinder, gradeIn, stateIn } from './known-names';
import type { LotColumn } from './lot-columns';
import type { LotTable } from './lot-table';
import { readPrice, readQuantity } from './read-measures';
import { type Unit, unitIn } from './units';

export interface ImportedLot {
  row: number;
  commodity_id: string;
  grade: Grade;
  variety?: string;
  qty_available: Kilograms;
  ask_price: Paise;
  location?: Place;
}

type Flaw = Problem | { fault: keyof typeof sheets.cells; candidates?: string[] };
export type CellError = { column: LotColumn; value: string } & Flaw;
type CellRule<Value> = (cell: string) => { value: Value } | Flaw;

const PLACE_COLUMNS = ['line', 'district', 'state', 'pin'] as const;
const MOST_CANDIDATES = 4;
/** What is left of letters that were saved in an encoding without them. */
const LOST_LETTERS = /\ufffd|\?\?/;

/** An unquoted 5,800 in a comma-separated file arrives as the two cells 5 and 800. */
function splitAtComma({ cells }: Row, position: number, table: LotTable): boolean {
  const [left = '', right = ''] = cells.slice(position, position + 2).map(latinDigits);
  const wider = cells.length > table.header.cells.length;
  return wider
    ? /^\D*\d{1,3}$/.test(left) && /^\d{2,3}(\.\d+)?$/.test(right)
    : /^\D*\d{1,2}$/.test(left) && /^\d{3}(\.\d+)?$/.test(right);
}

/** One row's lot, or what is wrong with each of its cells. */
export function readLotRow(
  row: Row,
  table: LotTable,
  findCommodity: ReturnType<typeof commodityFinder>,
): ImportedLot | CellError[] {
  const errors: CellError[] = [];
  const cellOf = (column: LotColumn) => row.cells[table.positions[column] ?? -1] ?? '';
  function read<Value>(column: LotColumn, rule: CellRule<Value>): Value | undefined {
    const cell = cellOf(column);
    const result = LOST_LETTERS.test(cell)
      ? ({ fault: 'lost_letters' } as const)
      : cell
        ? rule(cell)
        : ({ problem: 'required' } as const);
    if ('value' in result) return result.value;
    errors.push({ column, value: excerpt(cell), ...result });
    return undefined;
  }
  const oneOf =
    <Value>(find: (cell: string) => Value | undefined, fault: keyof typeof sheets.cells): CellRule<Value> =>
    (cell) => {
      const value = find(cell);
      return value ? { value } : { fault };
    };
  const optional = <Value>(column: LotColumn, rule: CellRule<Value>) =>
    cellOf(column) ? read(column, rule) : undefined;
  const unitsFrom = (column: LotColumn): Unit[] =>
    [optional(column, oneOf(unitIn, 'unknown_unit')) ?? []].flat();
  const oneLine = (rule: FieldRule<string>) => (cell: string) => rule(cell.replace(/\s+/g, ' '));

  const commodity_id = read('commodity', (cell) => {
    const found = findCommodity(cell);
    if ('id' in found) return { value: found.id };
    const candidates = found.candidates.slice(0, MOST_CANDIDATES);
    return { fault: candidates.length > 0 ? 'unsure_commodity' : 'unknown_commodity', candidates };
  });
  const grade = read('grade', oneOf(gradeIn, 'unknown_grade'));
  const quantity = read('quantity', (cell) => {
    const measured = readQuantity(cell, [...table.units.quantity, ...unitsFrom('unit')]);
    return 'value' in measured ? { value: measured } : measured;
  });
  const ask_price = read('price', (cell) =>
    splitAtComma(row, table.positions.price ?? 0, table) &&
    table.positions.quantity !== (table.positions.price ?? 0) + 1
      ? { fault: 'split_number' }
      : readPrice(cell, [...table.units.price, ...unitsFrom('price_unit')], quantity?.unit),
  );
  const variety = optional('variety', oneLine(varietyRule));

  let location: Place | undefined;
  if (PLACE_COLUMNS.some(cellOf)) {
    const blank = PLACE_COLUMNS.find((column) => !cellOf(column));
    if (blank) errors.push({ column: blank, value: '', fault: 'part_address' });
    const line = optional('line', oneLine(addressLineRule));
    const district = optional('district', oneLine(districtRule));
    const state = optional('state', oneOf(stateIn, 'unknown_state'));
    const pin = optional('pin', (cell) => pinRule(cell.replace(/,|\.0+$/g, '')));
    if (line && district && state && pin) location = { line, district, state, pin };
  }

  if (errors.length > 0 || !commodity_id || !grade || !quantity || !ask_price) return errors;
  return {
    row: row.number,
    commodity_id,
    grade,
    variety,
    qty_available: quantity.value,
    ask_price,
    location,
  };
}
