import PDFDocument from 'pdfkit';
import { afterEach, expect, test, vi } from 'vitest';
import { renderPdf } from '.';
import { scriptRuns, wrap } from './text';

afterEach(() => vi.restoreAllMocks());

/** Renders a paper, and returns the runs of text that were written on each page. */
async function pagesOf(paper) {
  const pages = new Map();
  const write = PDFDocument.prototype.text;
  vi.spyOn(PDFDocument.prototype, 'text').mockImplementation(function (text, x, y, options) {
    expect(y).toBeLessThan(this.page.height);
    pages.set(this.page, [...(pages.get(this.page) ?? []), text]);
    return write.call(this, text, x, y, options);
  });
  const file = await renderPdf({ title: 'Statement', ...paper });
  expect(file.subarray(0, 5).toString()).toBe('%PDF-');
  return [...pages.values()];
}

test('a word that mixes scripts is written as one run for each', async () => {
  expect(scriptRuns('GST-क्विंटल/₹2,700')).toEqual(['GST-', 'क्विंटल', '/₹2,700']);
  const [page] = await pagesOf({ blocks: [{ kind: 'paragraph', text: 'FPOकिसान' }] });
  expect(page).toEqual(expect.arrayContaining(['FPO', 'किसान']));
});

test('text wraps between words, and never between a letter and its vowel sign', () => {
  expect(wrap('one two three\nfour', (line) => line.length <= 7)).toEqual(['one two', 'three', 'four']);
  expect(wrap('किसानों', (line) => line.length <= 3)).toEqual(['कि', 'सा', 'नों']);
});

test('a long table keeps every row, with its header, stamp and number on every page', async () => {
  const rows = Array.from({ length: 500 }, (_, index) => [`AM-${index}`, '₹2,700']);
  const columns = [{ title: 'Order' }, { title: 'Amount', figures: true }];
  const pages = await pagesOf({ stamp: 'Sample', blocks: [{ kind: 'table', columns, rows }] });

  expect(pages.length).toBeGreaterThan(10);
  expect(pages.flat().filter((text) => text.startsWith('AM-'))).toEqual(rows.map(([order]) => order));
  pages.forEach((page, index) =>
    expect(page).toEqual(expect.arrayContaining(['Order', 'Sample', `${index + 1} / ${pages.length}`])),
  );
});

test('a cell taller than a page runs on and loses nothing', async () => {
  const lines = Array.from({ length: 150 }, (_, index) => `line ${index}`);
  const pages = await pagesOf({ blocks: [{ kind: 'rows', rows: [['Note', lines.join('\n')]] }] });
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.flat().filter((text) => text.startsWith('line'))).toEqual(lines);
});

test.each(['constructor', '__proto__', 'ि्ँ', 'क्\u200dष', '🌾 நெல்', '(a) \\ Tj', ''])(
  '%j is only text',
  async (text) => {
    const [page] = await pagesOf({ blocks: [{ kind: 'paragraph', text }] });
    expect(page.join('')).toContain(text);
  },
);
