import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addMonths, dayOf, endOf } from './dates';
import { hundredths, lakhGrouped, parseDecimal, toDecimal } from './decimal';
import { rupees, worth } from './money';
import { buyerPriceFor, marginOf, supplierPriceFor } from './pricing';

test.each([
  ['5800', 580_000],
  [' 1,00,000.5 ', 10_000_050],
  ['100,000', 10_000_000],
  ['१२.३५', 1235],
  ['.5', 50],
  ['12.500', 1250],
  ...['', '.', '58,5', '1,2345', '12.345', '-1', '1e3', '1 000'].map((typed) => [typed, null]),
])('%j reads as %j hundredths', (typed, value) => expect(parseDecimal(typed)).toBe(value));

test('rupees group in lakhs, and a half paisa goes up', () => {
  expect([3_00_00_000_00, 99_671_23, -50, 0].map(rupees)).toEqual([
    '₹3,00,00,000',
    '₹99,671.23',
    '−₹0.50',
    '₹0',
  ]);
  expect(worth(1235, 2275_50)).toBe(28_102_43);
});

test('a figure survives being sent and being shown', () => {
  const survives = (value) =>
    hundredths(toDecimal(value)) === value && parseDecimal(lakhGrouped(value)) === value;
  fc.assert(fc.property(fc.integer({ min: 0, max: 10 ** 14 }), survives), { seed: 1 });
});

test('rounding a price never takes the margin below the standing one', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 10 ** 8 }),
      fc.integer({ min: 0, max: 5000 }),
      (price, margin) => {
        expect(marginOf(buyerPriceFor(price, margin), price)).toBeGreaterThanOrEqual(margin);
        expect(marginOf(price, supplierPriceFor(price, margin))).toBeGreaterThanOrEqual(margin);
      },
    ),
    { seed: 1 },
  );
});

test('days are India’s, and months hold to their end', () => {
  expect(['2027-01-31T18:29:59Z', '2027-01-31T18:30:00Z'].map(dayOf)).toEqual(['2027-01-31', '2027-02-01']);
  expect(endOf('2027-01-31').toISOString()).toBe('2027-01-31T18:30:00.000Z');
  expect([1, 2, 13].map((months) => addMonths('2027-01-31', months))).toEqual([
    '2027-02-28',
    '2027-03-31',
    '2028-02-29',
  ]);
});
