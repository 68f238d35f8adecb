import { names as english } from '@agri/core/locales/en/names';
import { names as hindi } from '@agri/core/locales/hi/names';
import { lakhGrouped, toDecimal } from '@agri/core/rules/decimal';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readSheet } from '../../../base/sheets/read-sheet';
import { workbook } from '../../../testing/workbook';
import { lotColumnOf } from './lot-columns';
import { readLotRows } from './read-lot-rows';

const ALIASES = { wheat: ['gehun'], tur: ['arhar'] };
const COMMODITIES = Object.keys(english.commodities).map((id) => ({
  id,
  names: [english.commodities[id], hindi.commodities[id], ...(ALIASES[id] ?? [])],
}));
const HEADINGS = 'Commodity,Grade,Quantity,Price';
const WHEAT = { commodity_id: 'wheat', grade: 'A', qty_available: 200_00, ask_price: 2800_00 };

const readFile = async (bytes) => readLotRows((await readSheet(bytes, lotColumnOf)).rows, COMMODITIES);
const read = (...lines) => readFile(Buffer.from(lines.join('\n')));

describe('gives the same lot as a clean file', () => {
  test.each([
    ['Hindi throughout', 'भाव (₹ प्रति क्विंटल);मात्रा (क्विंटल);ग्रेड;फ़सल', '₹ २,८००;२००;ए;गेहूं'],
    ['the API’s field names', 'commodity_id,grade,qty_available,ask_price', 'wheat,a,200.00,2800'],
    [
      'both languages at once',
      'Crop / फसल,GRADE (A/B/C),Qty.,Rate/Qtl',
      'Wheat (गेहूँ),Grade A,200 qtl,Rs. 2800/-',
    ],
    [
      'a title, a total and a remark',
      'Harvest list,,,',
      '',
      `No.,${HEADINGS},Total price`,
      '1,gehun,A,200,2800,560000',
      ',Total,,200,,560000',
      'Checked at the godown',
    ],
    ['kilograms in the headings', 'Crop,Grade,Quantity (kg),Price per kg', 'Wheat,A,20000,28'],
    ['tonnes in the cells', HEADINGS, 'Wheat,A,20.000 MT,28000 per tonne'],
    ['a column of units', 'Crop,Grade,Qty,Unit,Rate (Rs/quintal)', 'Wheat,A,20,tonnes,2800'],
    ['a row of units', HEADINGS, ',,kg,Rs/kg', 'Wheat,A,20000,28'],
    ['bags beside the weight', 'Crop,Grade,Qty (bags),Qty (quintals),Price', 'Wheat,A,400,200,2800'],
  ])('%s', async (_, ...lines) => {
    expect(await read(...lines)).toMatchObject({ items: [WHEAT], errors: [] });
  });

  test('a workbook with an address', async () => {
    const rows = [
      [...HEADINGS.split(','), 'Variety', 'Address', 'District', 'State', 'PIN'],
      ['Wheat', 'A', 200, 2800, 306, 'Mandi Road', 'Dewas', 'M.P.', '4,55,001.0'],
    ];
    expect((await readFile(workbook(rows))).items).toEqual([
      {
        ...WHEAT,
        row: 2,
        variety: '306',
        location: { line: 'Mandi Road', district: 'Dewas', state: '23', pin: '455001' },
      },
    ]);
  });

  test('whatever the order of columns, delimiter, language and way of writing numbers', async () => {
    const lot = fc.record({
      commodity_id: fc.constantFrom(...COMMODITIES.map(({ id }) => id)),
      grade: fc.constantFrom('A', 'B', 'C'),
      qty_available: fc.integer({ min: 1000, max: 1e7 }),
      ask_price: fc.integer({ min: 100_00, max: 1e8 }),
    });
    const devanagari = (value) => toDecimal(value).replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
    const style = fc.record({
      order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      between: fc.constantFrom(',', ';', '\t'),
      names: fc.constantFrom(english, hindi),
      headings: fc.constantFrom(HEADINGS.toUpperCase().split(','), ['फसल', 'ग्रेड', 'मात्रा', 'भाव']),
      figure: fc.constantFrom(toDecimal, lakhGrouped, devanagari),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(lot, { minLength: 1 }),
        style,
        async (lots, { order, between, names, headings, figure }) => {
          const rows = lots.map((each) => [
            names.commodities[each.commodity_id],
            each.grade,
            figure(each.qty_available),
            `₹ ${figure(each.ask_price)}`,
          ]);
          const lines = [headings, ...rows].map((cells) => order.map((at) => `"${cells[at]}"`).join(between));
          expect(await read('\ufeffOur lots', ...lines)).toMatchObject({ items: lots, errors: [] });
        },
      ),
      { seed: 4, numRuns: 200 },
    );
  });
});

test.each([
  [
    'Cotton,A,200,2800',
    'commodity',
    { fault: 'unsure_commodity', candidates: expect.arrayContaining(['kapas']) },
  ],
  ['Wheat / arhar,A,200,2800', 'commodity', { fault: 'unsure_commodity', candidates: ['wheat', 'tur'] }],
  ['Saffron,A,200,2800', 'commodity', { fault: 'unknown_commodity' }],
  ['?????,A,200,2800', 'commodity', { fault: 'lost_letters' }],
  ['Wheat,A+,200,2800', 'grade', { fault: 'unknown_grade' }],
  ['Wheat,A,9,2800', 'quantity', { problem: 'below_bulk' }],
  ['Wheat,A,-200,2800', 'quantity', { problem: 'not_a_number' }],
  ['Wheat,A,400 bags,2800', 'quantity', { fault: 'in_bags' }],
  ['Wheat,A,20 MT,2800', 'price', { fault: 'price_unit_missing' }],
  ['Wheat,A,200,', 'price', { problem: 'required' }],
  ['Wheat,A,200,2800-2900', 'price', { problem: 'not_a_number' }],
  ['Wheat,A,200,$2800', 'price', { problem: 'not_a_number' }],
  ['Wheat,A,200,2.8k', 'price', { problem: 'not_a_number' }],
  ['Wheat,A,200,2.800', 'price', { fault: 'unclear_point' }],
  ['Wheat,A,200,"2800,50"', 'price', { problem: 'not_a_number' }],
  ['Wheat,A,200,2,800', 'price', { fault: 'split_number' }],
  ['Wheat,A,200,2800,,Dewas', 'line', { fault: 'part_address' }],
])('reports %s and keeps the other rows', async (line, column, flaw) => {
  const { items, errors } = await read(`${HEADINGS},Variety,District`, '', line, 'Wheat,A,200,2800');
  expect(errors).toMatchObject([{ row: 3, cells: [{ column, ...flaw }] }]);
  expect(items).toMatchObject([WHEAT]);
});

test('a row with more cells than headings is reported, not cut', async () => {
  expect(await read(HEADINGS, 'Wheat,A,200,12,800')).toEqual({ items: [], errors: [{ row: 2, cells: [] }] });
});

test.each([
  ['import_no_header', 'Wheat,A,200,2800'],
  ['import_missing_column', 'Commodity,Grade,Quantity,Price (USD)', 'Wheat,A,200,33'],
  ['import_two_columns', `${HEADINGS},Rate`, 'Wheat,A,200,2800,2900'],
  ['import_two_tables', HEADINGS, 'Wheat,A,200,2800', 'Commodity,Grade,Price,Quantity', 'Wheat,A,2800,200'],
  ['import_unit_in_title', 'All quantities in kg', HEADINGS, 'Wheat,A,20000,2800'],
  ['import_no_lots', HEADINGS],
])('refuses the whole file with %s', async (refusal, ...lines) => {
  expect(await read(...lines)).toMatchObject({ refusal });
});

test('takes 2,000 rows and no more', async () => {
  const rows = (count) => Array(count).fill('Wheat,A,200,2800');
  expect((await read(HEADINGS, ...rows(2000))).items).toHaveLength(2000);
  expect(await read(HEADINGS, ...rows(2001))).toMatchObject({ refusal: 'import_too_many' });
});
