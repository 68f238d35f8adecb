import type { SheetFault } from '@agri/core/rules/sheets';

export const MAX_SHEET_ROWS = 50_000;
export const MAX_SHEET_CELLS = 2_000_000;
export const MAX_UNPACKED_MB = 40;

export interface Row {
  /** As a spreadsheet program shows it, from 1. */
  number: number;
  /** Trimmed text. A workbook's numbers are plain decimals, and its dates `YYYY-MM-DD`. */
  cells: string[];
}

export type Reading = { rows: Row[] } | { unreadable: SheetFault };

/** Invisible marks that come along when text is copied from a page or a chat. */
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

function cleaned(cell: string): string {
  // Banks write ="000123" so that a spreadsheet keeps the zeros. Quotes also survive padding after them.
  return cell
    .replace(INVISIBLE, '')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .trim();
}

/** Numbers the rows, then leaves out the empty ones. */
export function filledRows(records: string[][]): Row[] {
  return records
    .map((cells, index) => ({ number: index + 1, cells: cells.map(cleaned) }))
    .filter((row) => row.cells.some(Boolean));
}

/** A cell as it is quoted in a message. */
export function excerpt(cell: string): string {
  const characters = Array.from(cell.slice(0, 100).replace(/[\p{Cc}\s]+/gu, ' '));
  return characters.length > 40 ? `${characters.slice(0, 40).join('')}…` : characters.join('');
}
