import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { workbook } from '../../testing/workbook';
import { isSheet, readSheet } from './read-sheet';

const known = (heading) => (['crop', 'qty', 'price'].includes(heading) ? heading : undefined);
const read = (content) => readSheet(Buffer.from(content), known);
const HEADINGS = ['crop', 'qty', 'price'];
const OLD_XLS = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);

describe('text', () => {
  test.each([',', ';', '\t', '|'])('finds the delimiter %j under a title full of commas', async (between) => {
    const text = [
      '"Plot 4", Mandi Road, Dewas, MP, India',
      '',
      HEADINGS.join(between),
      ['गेहूँ', '', '"1,25,000"'].join(between),
    ];
    expect((await read(text.join('\r\n'))).rows.slice(1)).toEqual([
      { number: 3, cells: HEADINGS },
      { number: 4, cells: ['गेहूँ', '', '1,25,000'] },
    ]);
  });

  test.each(['utf8', 'utf16le'])('reads %s with a byte-order mark', async (encoding) => {
    const { rows } = await read(Buffer.from('\ufeffcrop\tqty\nचना\t="007"', encoding));
    expect(rows.map(({ cells }) => cells)).toEqual([
      ['crop', 'qty'],
      ['चना', '007'],
    ]);
  });

  test('a line break inside quotes stays in its row', async () => {
    expect((await read('crop,qty\n"a\nb",1\nc,2')).rows.at(-1).number).toBe(3);
  });
});

describe('workbooks', () => {
  test('gives numbers without binary noise and dates as days, from the sheet with the table', async () => {
    const file = workbook(
      [['Read me'], ['first']],
      [[], HEADINGS, [new Date('2027-01-06T18:45Z'), 0.1 + 0.2, null]],
    );
    expect((await read(file)).rows).toEqual([
      { number: 2, cells: HEADINGS },
      { number: 3, cells: ['2027-01-06', '0.3', ''] },
    ]);
  });

  test('an empty formatted row at the foot of the grid is no obstacle', async () => {
    const rows = '<row r="1"><c r="A1"><v>7</v></c><c r="XFD1" s="1"/></row><row r="1048576"/>';
    expect((await read(workbook(rows))).rows).toEqual([{ number: 1, cells: ['7'] }]);
  });
});

const table = [HEADINGS, ['wheat', 1, 2]];
test.each([
  ['nothing', ' \n,,\n', 'sheet_empty', true],
  ['a binary XLS', OLD_XLS, 'sheet_old_xls', true],
  ['a PDF', '%PDF-1.7\n1 0 obj', 'sheet_pdf', false],
  ['a web page', '<html><table><tr><td>crop', 'sheet_web_page', true],
  ['binary data', Buffer.from([1, 2, 0, 4]), 'sheet_not_text', false],
  ['an open quote', 'crop,qty\n"wheat,1\nrice,2', 'sheet_open_quote', true],
  ['a workbook cut short', workbook(table).subarray(0, 900), 'sheet_damaged', true],
  ['two tables', workbook(table, table), 'sheet_several_tables', true],
  ['too many rows', 'a,b\n'.repeat(50_001), 'sheet_too_big', true],
  ['too many cells', ','.repeat(2_000_001), 'sheet_too_big', true],
  [
    'a cell in the far corner',
    workbook('<row r="9000"><c r="XFD9000"><v>1</v></c></row>'),
    'sheet_too_big',
    true,
  ],
  ['too much once unpacked', workbook(' '.repeat(41 * 1024 * 1024)), 'sheet_too_big', true],
])('names the cause for %s', async (_, content, unreadable, storable) => {
  expect(await read(content)).toEqual({ unreadable });
  expect(await isSheet(Buffer.from(content))).toBe(storable);
});

test('names the cause for a photo', async () => {
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  expect(await read(photo)).toEqual({ unreadable: 'sheet_photo' });
});

test('any bytes, and any damage to a workbook, give rows or a reason', async () => {
  const whole = workbook(table);
  const damaged = fc
    .tuple(fc.nat(whole.length - 1), fc.nat(255))
    .map(([at, byte]) => Buffer.from(whole).fill(byte, at, at + 1));
  const text = fc.string({ unit: fc.constantFrom(...'a1",;\t\n\r ') });
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), damaged, text), async (content) => {
      expect(Object.keys(await read(content)).join()).toMatch(/^(rows|unreadable)$/);
    }),
    { seed: 1, numRuns: 600 },
  );
});
