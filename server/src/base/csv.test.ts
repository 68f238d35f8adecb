import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { toCsv } from './csv';

test('starts with a byte order mark and keeps Hindi, commas, quotes and line breaks', () => {
  const rows = [['गेहूँ', 'Latur, Maharashtra', 'the "A" grade', 'two\nlines']];
  const file = toCsv(rows);
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(parse(file, { bom: true })).toEqual(rows);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1', '＝1'])('%j stays text', (text) => {
  expect(parse(toCsv([[text]]), { bom: true })).toEqual([[`'${text}`]]);
});

test('negative figures stay numbers, and missing values are blank', () => {
  expect(toCsv([[-328.77, 0, null, undefined]]).toString()).toBe('\uFEFF-328.77,0,,\r\n');
});

test('a semicolon or a bare line break cannot start a new cell', () => {
  expect(toCsv([['a;=1', 'b\n=1']]).toString()).toBe('\uFEFF"a;=1","b\n=1"\r\n');
});
