import { colours, lineHeight, type TextStyle } from './styles';
import { widthOf, wrap, writeLine } from './text';

export const MARGIN = 42;
export const CONTENT_WIDTH = 595.28 - 2 * MARGIN;

export interface Cell {
  texts: [text: string, style: TextStyle][];
  share?: number;
  right?: boolean;
}

interface RowLook {
  /** Space at each side of a cell; half as much goes above and below. */
  padding?: number;
  fill?: string;
  ruled?: boolean;
}

/** A row whose text has been wrapped, with each line placed relative to the row's top. */
export interface Row extends RowLook {
  height: number;
  lines: { text: string; style: TextStyle; x: number; y: number }[];
}

export function layOut(pdf: PDFKit.PDFDocument, cells: Cell[], look: RowLook = {}): Row {
  const { padding = 0 } = look;
  const shares = cells.reduce((sum, cell) => sum + (cell.share ?? 1), 0);
  const row: Row = { ...look, height: 0, lines: [] };
  let left = MARGIN;
  for (const { texts, share = 1, right } of cells) {
    const room = (CONTENT_WIDTH * share) / shares - 2 * padding;
    let y = padding / 2;
    for (const [paragraph, style] of texts) {
      for (const text of wrap(paragraph, (line) => widthOf(pdf, line, style) <= room)) {
        row.lines.push({
          text,
          style,
          x: left + padding + (right ? room - widthOf(pdf, text, style) : 0),
          y,
        });
        y += lineHeight(style);
      }
    }
    row.height = Math.max(row.height, y + padding / 2);
    left += room + 2 * padding;
  }
  return row;
}

export function paint(pdf: PDFKit.PDFDocument, row: Row, top: number) {
  if (row.fill) pdf.rect(MARGIN, top, CONTENT_WIDTH, row.height).fill(row.fill);
  for (const { text, style, x, y } of row.lines) writeLine(pdf, text, style, x, top + y);
  if (row.ruled) pdf.rect(MARGIN, top + row.height, CONTENT_WIDTH, 0.5).fill(colours.rule);
}

/** The lines of a row that fit in `room`, and the rest of them. */
export function split(row: Row, room: number): [Row, Row] {
  const fits = (line: Row['lines'][number]) => line.y + lineHeight(line.style) <= room;
  const rest = row.lines.filter((line) => !fits(line));
  const cut = Math.min(room, ...rest.map((line) => line.y));
  return [
    { ...row, height: room, lines: row.lines.filter(fits), ruled: false },
    { ...row, height: row.height - cut, lines: rest.map((line) => ({ ...line, y: line.y - cut })) },
  ];
}
