import { expect, test } from 'vitest';
import { dayOf, financialYearOf } from './dates';
import { parseDecimal, toDecimal } from './decimal';
import { worth } from './money';
import { gstOn } from './tax';

// The case, quintals, price, rate, whether within one state; then the taxable value, CGST, SGST, IGST and total.
test.each([
  ['turmeric, same state', '100', '14250', '5', true, '1425000.00 35625.00 35625.00 0.00 1496250.00'],
  ['turmeric, other state', '100', '14250', '5', false, '1425000.00 0.00 0.00 71250.00 1496250.00'],
  ['soybean, odd paise, same state', '12.35', '5708.50', '5', true, '70499.98 1762.50 1762.50 0.00 74024.98'],
  ['soybean, odd paise, other state', '12.35', '5708.50', '5', false, '70499.98 0.00 0.00 3525.00 74024.98'],
  ['tax ends in exactly half a paisa', '10', '5000.02', '5', true, '50000.20 1250.01 1250.01 0.00 52500.22'],
  ['total ends in exactly 50 paise', '10', '5001', '5', false, '50010.00 0.00 0.00 2500.50 52510.50'],
  ['wheat, nil', '200', '2650', '0', false, '530000.00 0.00 0.00 0.00 530000.00'],
])('%s', (_, qty, price, rate, withinState, expected) => {
  const taxable = worth(parseDecimal(qty), parseDecimal(price));
  const { cgst, sgst, igst, total } = gstOn(taxable, parseDecimal(rate), withinState);
  expect([taxable, cgst, sgst, igst, taxable + total].map(toDecimal).join(' ')).toBe(expected);
});

test('the two halves are equal even when the whole tax is an odd number of paise', () => {
  expect(gstOn(7_047_143, 500, true)).toMatchObject({ cgst: 176_179, sgst: 176_179 });
});

test.each([
  ['2027-03-31T18:29:59Z', '2026-27'],
  ['2027-03-31T18:30:00Z', '2027-28'],
  ['2027-01-01T00:00:00Z', '2026-27'],
])('%s is in the financial year %s', (moment, year) => {
  expect(financialYearOf(dayOf(moment))).toBe(year);
});
