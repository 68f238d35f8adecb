import { paint, type Row, split } from './layout';

/** A taller row runs over the page's end, where a shorter one moves whole to the next page. */
const KEPT_WHOLE = 160;

export type Flow = ReturnType<typeof startFlow>;

/** Places things one under another between `top` and `bottom`, adding pages as they fill. */
export function startFlow(pdf: PDFKit.PDFDocument, top: number, bottom: number) {
  let y = top;

  function put(row: Row) {
    paint(pdf, row, y);
    y += row.height;
  }

  function turnPage(header?: Row) {
    pdf.addPage();
    y = top;
    if (header) put(header);
  }

  /** Turns the page unless `height` fits, and says where the next thing will start. */
  function makeRoom(height: number, header?: Row) {
    if (y + Math.min(height, KEPT_WHOLE) > bottom) turnPage(header);
    return y;
  }

  /** `header` is repeated on any page that the row opens. */
  function add(row: Row, header?: Row) {
    makeRoom(row.height, header);
    let rest = row;
    while (y + rest.height > bottom) {
      const [head, tail] = split(rest, bottom - y);
      put(head);
      turnPage(header);
      rest = tail;
    }
    put(rest);
  }

  function skip(height: number) {
    y += height;
  }

  return { pdf, add, makeRoom, skip };
}
