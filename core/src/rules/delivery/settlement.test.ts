import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billFor } from '../pricing';
import { totalOf, weightCredits } from './credits';
import { remedyFor } from './disputes';
import { plateOf } from './lorries';
import { lossExceeds, settleWeights } from './weights';

const LIMITS = { transit_loss_tolerance: 50, transit_loss_review: 200 };
const TERMS = {
  buyer_price: 500_000,
  supplier_price: 485_000,
  freight_rate: 6000,
  gst_pct: 500,
  sale_within_state: true,
};
const saleOf = (qty, terms = TERMS) => ({ ...terms, qty, ...billFor(qty, terms) });
const lorry = (qty, loaded_qty, received_qty) => ({ qty, loaded_qty, received_qty });

test.each([
  ['exact', [lorry(10_000, 10_000, 10_000)], 10_000, 10_000, []],
  ['a loss of exactly 0.5%', [lorry(10_000, 10_000, 9950)], 10_000, 10_000, []],
  ['a kilogram more', [lorry(10_000, 10_000, 9949)], 10_000, 9949, [['transit_loss', 51]]],
  ['short loading', [lorry(10_000, 9800, 9790)], 9800, 9800, [['short_loading', 200]]],
  [
    'both',
    [lorry(10_000, 9800, 9700)],
    9800,
    9700,
    [
      ['short_loading', 200],
      ['transit_loss', 100],
    ],
  ],
  ['overloading, which absorbs the loss', [lorry(10_000, 10_300, 10_010)], 10_000, 10_000, []],
  ['a heavy lorry and a light one', [lorry(5000, 5200, 5200), lorry(5000, 4800, 4800)], 10_000, 10_000, []],
  ['a gain on the way', [lorry(10_000, 9900, 9990)], 9900, 9900, [['short_loading', 100]]],
  [
    'closed short',
    [lorry(6000, 5900, 5900)],
    5900,
    5900,
    [
      ['undelivered', 4000],
      ['short_loading', 100],
    ],
  ],
  ['closed short, but heavy', [lorry(6000, 6100, 6100)], 6100, 6100, [['undelivered', 3900]]],
])('100 quintals: %s', (_, lorries, paidFor, billed, credited) => {
  const weights = settleWeights(10_000, lorries, LIMITS);
  expect(weights).toMatchObject({ loaded_qty: paidFor, billed_qty: billed });
  expect(weightCredits(saleOf(10_000), weights).map(({ cause, qty }) => [cause, qty])).toEqual(credited);
});

test('a loss is held only above 2%', () => {
  expect(lossExceeds({ loaded_qty: 10_000, received_qty: 9800 }, 200)).toBe(false);
  expect(lossExceeds({ loaded_qty: 100_000, received_qty: 97_999 }, 200)).toBe(true);
});

test('weight credits never pass the total, and a full rejection returns exactly the rest', () => {
  const kilograms = fc.integer({ min: 0, max: 4000 });
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 999_999 }),
      fc.integer({ min: 1, max: 2000 }),
      kilograms,
      kilograms,
      fc.boolean(),
      (buyer_price, booked, loaded, received, sale_within_state) => {
        const sale = saleOf(2000, { ...TERMS, buyer_price, supplier_price: buyer_price, sale_within_state });
        const weights = settleWeights(2000, [lorry(booked, loaded, received)], LIMITS);
        const earlier = weightCredits(sale, weights);
        const { credits } = remedyFor(
          { outcome: 'fully_rejected', borne_by: 'platform' },
          { kind: 'quality', sale, weights, earlier },
        );
        expect(
          [...earlier, ...credits].every((credit) => credit.taxable_amount >= 0 && credit.tax_amount >= 0),
        ).toBe(true);
        expect(totalOf([...earlier, ...credits])).toBe(sale.total_amount);
      },
    ),
  );
});

test('an allowance never takes more from the supplier than its goods are worth', () => {
  const weights = { loaded_qty: 1000, billed_qty: 1000 };
  const ruling = { outcome: 'allowance', allowance: 499_900, borne_by: 'supplier' } as const;
  expect(remedyFor(ruling, { kind: 'quality', sale: saleOf(1000), weights, earlier: [] }).deduction).toBe(
    4_850_000,
  );
});

test('a plate is spaced as it is painted', () => {
  expect(['MH24AU4172', '22BH1234AA'].map(plateOf)).toEqual(['MH 24 AU 4172', '22 BH 1234 AA']);
});
