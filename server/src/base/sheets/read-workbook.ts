import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorksheets from 'read-excel-file/universal';
import { type ColumnOf, findHeader } from './find-header';
import { filledRows, MAX_SHEET_CELLS, MAX_SHEET_ROWS, MAX_UNPACKED_MB, type Reading } from './sheet';

const STEP_BYTES = 8 * 1024;
const LAST_EXCEL_ROW = 1_048_576;
/** A worksheet with fewer known headings than this is a cover page or a list of choices. */
const TABLE_HEADINGS = 3;

/** The workbook's XML parts, or null past the limit. It counts what comes out: declared sizes can be false. */
function unpack(bytes: Uint8Array): Map<string, Buffer> | null {
  const parts = new Map<string, Uint8Array[]>();
  let room = MAX_UNPACKED_MB * 1024 * 1024;
  const archive = new Unzip((part) => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(part.name, chunks);
    part.ondata = (error, chunk) => {
      if (error) throw error;
      room -= chunk.length;
      chunks.push(chunk);
    };
    part.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (room < 0) return null;
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** The size of the grid that reading a part fills in, which one stray cell in a far corner makes huge. */
function gridSize(xml: string): number {
  let [rows, columns, lastRow] = [0, 0, 0];
  for (const [, letters = '', row, tagEnd = ''] of xml.matchAll(
    /\sr\s*=\s*["']([A-Z]*)(\d+)["']([^<>]{0,200})/g,
  )) {
    lastRow = Math.max(lastRow, Number(row));
    if (!letters || tagEnd.endsWith('/')) continue;
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      Array.from(letters).reduce((column, letter) => column * 26 + letter.charCodeAt(0) - 64, 0),
    );
  }
  return rows > MAX_SHEET_ROWS || lastRow > LAST_EXCEL_ROW ? Infinity : Math.max(rows * columns, lastRow / 4);
}

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A formula leaves binary noise in the last places: 0.1 + 0.2 is stored as 0.30000000000000004.
  if (typeof value === 'number') return String(Number(value.toFixed(6)));
  return typeof value === 'string' || typeof value === 'boolean' ? String(value) : '';
}

async function readTables(bytes: Uint8Array): Promise<string[][][] | null> {
  const parts = unpack(bytes);
  if (!parts) return null;
  const cells = [...parts.values()].reduce((total, part) => total + gridSize(part.toString('latin1')), 0);
  if (cells > MAX_SHEET_CELLS) return null;
  // The library is handed exactly the parts that were measured.
  const worksheets = await readWorksheets(zipSync(Object.fromEntries(parts), { level: 0 }));
  return worksheets.map(({ data }) => data.slice(0, MAX_SHEET_ROWS).map((row) => row.map(cellText)));
}

/** The rows of the one worksheet that holds the table. Two tables are refused, so that neither is lost unseen. */
export async function readWorkbook(bytes: Uint8Array, columnOf: ColumnOf<string>): Promise<Reading> {
  const worksheets = await readTables(bytes).catch(() => undefined);
  if (!worksheets) return { unreadable: worksheets === null ? 'sheet_too_big' : 'sheet_damaged' };

  const [best, next] = worksheets
    .map(filledRows)
    .filter((rows) => rows.length > 0)
    .map((rows) => ({ rows, known: findHeader(rows, columnOf)?.known ?? 0 }))
    .sort((a, b) => Number(b.rows.length > 1) - Number(a.rows.length > 1) || b.known - a.known);
  if (next && next.known >= TABLE_HEADINGS && next.rows.length > 1)
    return { unreadable: 'sheet_several_tables' };
  return { rows: best?.rows ?? [] };
}
