import type { SheetFault } from '@agri/core/rules/sheets';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { fileTypeFromBuffer } from 'file-type';
import type { ColumnOf } from './find-header';
import { readDelimited } from './read-delimited';
import type { Reading } from './sheet';

type Content = { workbook: true } | { text: string } | { unreadable: SheetFault };

/** Any control character but a tab, a line or page break, or the end-of-file mark of old programs. */
const BINARY = /[^\P{Cc}\t-\r\cZ\x80-\x9f]/u;

/** Judged by content, because banks name tab-separated text and web pages `.xls`. */
async function contentOf(bytes: Uint8Array): Promise<Content> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type?.ext === 'xlsx' || type?.ext === 'xlsm') return { workbook: true };
  if (type?.ext === 'cfb') return { unreadable: 'sheet_old_xls' };
  if (type?.ext === 'pdf') return { unreadable: 'sheet_pdf' };

  const text = legacyHookDecode(bytes, 'utf-8');
  if (BINARY.test(text))
    return { unreadable: type?.mime.startsWith('image/') ? 'sheet_photo' : 'sheet_not_text' };
  return /^\s*<[!?a-z]/i.test(text) ? { unreadable: 'sheet_web_page' } : { text };
}

/** Whether a file is text or an Excel workbook, new or old. Staff can open those that we cannot read. */
export async function isSheet(bytes: Uint8Array): Promise<boolean> {
  const content = await contentOf(bytes);
  return !('unreadable' in content) || ['sheet_old_xls', 'sheet_web_page'].includes(content.unreadable);
}

/** The filled rows of a CSV or XLSX file. The known headings decide the delimiter and the worksheet. */
export async function readSheet(bytes: Uint8Array, columnOf: ColumnOf<string>): Promise<Reading> {
  const content = await contentOf(bytes);
  if ('unreadable' in content) return content;
  const reading =
    'text' in content
      ? await readDelimited(content.text, columnOf)
      : await (await import('./read-workbook')).readWorkbook(bytes, columnOf);
  return 'rows' in reading && reading.rows.length === 0 ? { unreadable: 'sheet_empty' } : reading;
}
