import type { Day } from '@agri/core/rules/dates';
import type { Paise } from '@agri/core/rules/money';
import type { Unread } from '@agri/core/rules/statements';
import { findHeader, type Header } from '../../../base/sheets/find-header';
import { excerpt, type Row } from '../../../base/sheets/sheet';
import { dayIn, moneyIn, sideIn } from './read-cells';
import { type StatementColumn, statementColumnOf } from './statement-columns';

export interface Entry {
  row: number;
  day: Day;
  narration: string;
  /** Positive for money in. */
  amount: Paise;
  balance: Paise | null;
  /** Reading it took an assumption, which only the running balance can confirm. */
  assumed: boolean;
}

type Layout = Partial<Record<StatementColumn, number>> & { date: number; width: number; sides: number[] };
type Figures = Pick<Entry, 'amount' | 'balance' | 'assumed'>;

const MOST_STRAY_COMMAS = 4;
const CARRIED = /^((opening|closing) bal(ance)?\b.*|(bal(ance)? )?([bc]\/?f|(brought|carried) forward))\W*$/i;
const SUMMARY =
  /^\W*((statement|account|transactions?|page|grand|sub) )?(summary|totals?)( (debits?|credits?|amount|withdrawals?|deposits?))?\W*$|^कुल/i;

const filledWidth = (cells: string[]) => cells.findLastIndex(Boolean) + 1;

function layoutOf({ row, columns }: Header<StatementColumn>): Layout | undefined {
  const first = (column: StatementColumn) => (columns.includes(column) ? columns.indexOf(column) : undefined);
  const repeated = (column: StatementColumn) => columns.indexOf(column) !== columns.lastIndexOf(column);
  const [date, debit, credit] = [first('date') ?? first('value_date'), first('debit'), first('credit')];
  const sides = columns.flatMap((column, position) => (column === 'side' ? [position] : []));
  const shared = {
    narration: first('narration'),
    balance: first('balance'),
    width: filledWidth(row.cells),
    sides,
  };
  if (date === undefined || repeated('debit') || repeated('credit')) return undefined;
  if (debit !== undefined && credit !== undefined) return { ...shared, date, debit, credit };
  // One column headed "Withdrawal (Dr) / Deposit (Cr)" holds the amounts themselves.
  const amount = first('amount') ?? sides.at(-1);
  return amount === undefined || repeated('amount') ? undefined : { ...shared, date, amount };
}

/** The row's figures, or the text of the cell that is in the way. */
function figuresOf(cells: string[], layout: Layout): Figures | string {
  const text = (position = -1) => cells[position] ?? '';
  const positions = [layout.debit, layout.credit, layout.amount, layout.balance];
  const money = positions.map((position) => moneyIn(text(position)));
  if (money.includes(undefined)) return text(positions[money.indexOf(undefined)]);
  const [debit, credit, single, held] = money;

  const marks = layout.sides.filter((position) => sideIn(text(position)));
  const afterBalance = (layout.balance ?? -2) + 1;
  const amountMark =
    marks.find((position) => position !== afterBalance) ?? (single?.side ? undefined : marks[0]);
  const balanceSide =
    held?.side ?? (single && amountMark === afterBalance ? undefined : sideIn(text(afterBalance)));
  const balance = held ? (balanceSide === -1 ? 0 - Math.abs(held.paise) : held.paise) : null;

  if (single) {
    const side = single.side ?? sideIn(text(amountMark));
    return {
      amount: (side ?? 1) * single.paise,
      balance,
      assumed: side ? single.paise < 0 : single.paise > 0,
    };
  }
  if (!debit && !credit) return '';
  if (debit?.paise && credit?.paise) return text(layout.credit);
  const amount = (credit?.paise ?? 0) - (debit?.paise ?? 0);
  return { amount, balance, assumed: (debit?.paise ?? 0) < 0 };
}

/** Banks do not quote a narration's commas, so its pieces are joined again until the row makes sense. */
function entryOf({ number, cells }: Row, layout: Layout): Entry | Unread {
  const start = layout.narration ?? cells.length;
  const overflow = Math.max(0, filledWidth(cells) - layout.width);
  const joins = new Set([overflow, ...Array.from({ length: MOST_STRAY_COMMAS + 1 }, (_, count) => count)]);
  let unread: Unread | undefined;
  for (const count of joins) {
    const [last = '', next = ''] = cells.slice(start + count);
    // These would be an empty amount column, or the two halves of an unquoted 12,500.
    if (count > 0 && (!last || (/^\d+$/.test(last) && /^\d{2,3}(\.\d+)?$/.test(next)))) continue;
    const narration = cells.slice(start, start + count + 1).join(', ');
    const joined = cells.toSpliced(start, count + 1, narration);
    const day = dayIn(joined[layout.date] ?? '');
    const figures = figuresOf(joined, layout);
    if (!day)
      unread ??= { unreadable: 'statement_bad_date', row: number, value: excerpt(joined[layout.date] ?? '') };
    else if (typeof figures === 'string')
      unread ??= {
        unreadable: figures ? 'statement_bad_amount' : 'statement_no_amount',
        row: number,
        value: excerpt(figures),
      };
    else if (!unread || figures.balance !== null)
      return { row: number, day, narration, ...figures, assumed: figures.assumed || count + overflow > 0 };
  }
  return unread ?? { unreadable: 'statement_unclear_row', row: number };
}

/** Every transaction in the file's own order. A row with figures is either understood or stops the reading. */
export function readEntries(sheet: Row[]): { entries: Entry[] } | Unread {
  const header = findHeader(sheet, statementColumnOf);
  const layout = header && layoutOf(header);
  if (!layout) return { unreadable: 'statement_no_header' };

  const rows = sheet.filter(({ number }) => number > header.row.number);
  const lastDated =
    rows.findLast(({ cells }) => dayIn(cells[layout.date] ?? '') && cells.filter(Boolean).length > 2)
      ?.number ?? 0;
  const firstFigure = Math.min(
    layout.debit ?? Infinity,
    layout.credit ?? Infinity,
    layout.amount ?? Infinity,
  );
  const entries: Entry[] = [];
  let inSummary = false;
  for (const row of rows) {
    const { cells } = row;
    const date = cells[layout.date] ?? '';
    const narration = cells[layout.narration ?? -1] ?? '';
    const labelled = cells.some((cell) => CARRIED.test(cell) || (!dayIn(date) && SUMMARY.test(cell)));
    inSummary ||= labelled && row.number >= lastDated;
    if (labelled || (inSummary && !/\p{L}/u.test(narration))) continue;

    const hasFigures = cells.slice(firstFigure).some((cell) => moneyIn(cell));
    const startsLikeEntry =
      /^\d{1,4}[-/. ]\w{1,9}[-/. ]\d\d/.test(date) &&
      (row.number <= lastDated || Boolean(narration) || !dayIn(date));
    if (hasFigures || startsLikeEntry) {
      const entry = entryOf(row, layout);
      if ('unreadable' in entry) return entry;
      entries.push(entry);
    } else if (row.number < lastDated && !date) {
      const wrapped = entries.at(-1);
      if (wrapped) wrapped.narration += ` ${narration}`;
    }
  }
  return entries.length > 0 ? { entries } : { unreadable: 'statement_no_entries' };
}
