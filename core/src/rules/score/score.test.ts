import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LAKH } from '../money';
import { TUNABLES } from '../settings';
import { bandOf } from './bands';
import { monthsBetween, paymentRecordOf } from './inputs';
import { offerFor } from './offer';
import { reasonsFor } from './reasons';
import { missingForScore, scoreOf } from './score';

const TODAY = '2027-01-06';
const dues = (count, days_late, more = {}) =>
  Array(count).fill({ amount: 3 * LAKH, due_on: '2026-12-01', days_late, slight: false, ...more });
const OLD = dues(10, 0, { due_on: '2026-03-01' });
const paid = (...lists) => paymentRecordOf(lists.flat(), TODAY);

const MILL = {
  ...paid(dues(10, 0), OLD),
  worst_delay: 0,
  usage: 45_00,
  counted_trade: 60 * LAKH,
  counted_orders: 20,
  active_months: 10,
  orders: 20,
  at_fault: 0,
  partners: 6,
  days_verified: 548,
  months_verified: 18,
  days_overdue: 0,
  asset_class: 'standard',
  written_off: false,
};
const SLIPPING = { ...MILL, ...paid(dues(7, 0), dues(3, 20), OLD), worst_delay: 20, usage: 80_00 };
const OVERDUE = {
  ...MILL,
  ...paid(dues(10, 0), OLD, dues(1, 35)),
  worst_delay: 35,
  days_overdue: 35,
  asset_class: 'sma_1',
};
const SUPPLIER = {
  ...MILL,
  ...paid(),
  worst_delay: null,
  usage: null,
  counted_trade: 25 * LAKH,
  active_months: 5,
  orders: 10,
  partners: 4,
};
const SMALL_ORDERS = {
  ...SUPPLIER,
  ...paid(dues(30, 0, { amount: 25_000_00, slight: true })),
  counted_trade: 7.5 * LAKH,
  active_months: 4,
  orders: 30,
  partners: 2,
  months_verified: 4,
};

describe('the score', () => {
  test.each([
    ['a steady mill', MILL, [204, 90, 60, 50, 60, 57, 30, 22], 873, 'A'],
    [
      'three dues 20 days late, and 80% of the line used',
      SLIPPING,
      [185, 50, 25, 50, 60, 57, 30, 22],
      779,
      'B',
    ],
    ['35 days overdue now', OVERDUE, [194, 20, 60, 50, 60, 57, 30, 22], 549, 'E'],
    ['a supplier that never borrowed', SUPPLIER, [126, 54, 36, 40, 50, 55, 24, 22], 707, 'C'],
    ['30 small cash orders with two partners', SMALL_ORDERS, [158, 54, 36, 25, 40, 58, 12, 5], 688, 'C'],
  ])('of %s', (_, inputs, points, score, band) => {
    expect(Object.values(scoreOf(inputs).points)).toEqual(points);
    expect(scoreOf(inputs)).toMatchObject({ score, band });
  });

  test.each([
    [{ asset_class: 'sma_0' }, 649],
    [{ asset_class: 'sma_2' }, 449],
    [{ asset_class: 'npa' }, 399],
    [{ written_off: true }, 399],
  ])('is capped by %j', (arrears, cap) => {
    expect(scoreOf({ ...MILL, ...arrears }).score).toBe(cap);
  });

  test('bands change at their thresholds', () => {
    expect([780, 779, 720, 719, 660, 659, 600, 599].map(bandOf).join('')).toBe('ABBCCDDE');
  });

  test('waits for 3 orders and 90 days, and says what is missing', () => {
    const newcomer = { ...MILL, counted_orders: 2, days_verified: 80 };
    expect(scoreOf(newcomer)).toBeNull();
    expect(missingForScore(newcomer).map(({ code, figures }) => [code, figures.count])).toEqual([
      ['few_orders', 1],
      ['few_days', 10],
    ]);
    expect(scoreOf({ ...MILL, counted_orders: 3, days_verified: 90 })).not.toBeNull();
  });

  test('gives the four largest losses as reasons, with a cap first', () => {
    expect(reasonsFor(SLIPPING, scoreOf(SLIPPING))).toEqual([
      { code: 'long_delay', points_missed: 40, figures: { count: 20 } },
      { code: 'high_usage', points_missed: 35, figures: { usage: 80_00, target: 75_00, gain: 20 } },
      { code: 'late_payments', points_missed: 25, figures: { count: 3, payments: 20 } },
      { code: 'low_volume', points_missed: 10, figures: { trade: 60 * LAKH, target: 100 * LAKH, gain: 10 } },
    ]);
    expect(reasonsFor(OVERDUE, scoreOf(OVERDUE))[0]).toMatchObject({ code: 'overdue', points_missed: 244 });
  });

  test('never rises when a payment is made later, or missed', () => {
    const due = fc.record({
      amount: fc.integer({ min: 1, max: 1e10 }),
      due_on: fc.constantFrom('2026-03-01', '2026-12-01'),
      days_late: fc.nat(100),
      slight: fc.boolean(),
    });
    const scoreWith = (list) => scoreOf({ ...MILL, ...paid(list) }).score;
    fc.assert(
      fc.property(due, fc.array(due), fc.option(fc.nat(100)), (one, others, extra) => {
        const later = { ...one, days_late: extra === null ? null : one.days_late + extra };
        expect(scoreWith([later, ...others])).toBeLessThanOrEqual(scoreWith([one, ...others]));
      }),
      { seed: 8 },
    );
  });

  test('counts completed months', () => {
    expect(['2027-02-27', '2027-02-28', '2028-01-30'].map((to) => monthsBetween('2027-01-31', to))).toEqual([
      0, 1, 11,
    ]);
  });
});

describe('the offer', () => {
  const SETTINGS = Object.fromEntries(Object.entries(TUNABLES).map(([name, { initial }]) => [name, initial]));
  const offer = (inputs, more = {}) =>
    offerFor(
      { inputs, largest_repaid: 0, account_changing: false, account_settles_on: null, ...more },
      SETTINGS,
    );

  test.each([
    [
      MILL,
      0,
      {
        max_amount: 2 * LAKH,
        limited_by: 'ladder',
        annual_rate_pct: 14_00,
        max_months: 12,
        needs_review: false,
      },
    ],
    [MILL, 2 * LAKH, { max_amount: 4 * LAKH, limited_by: 'ladder' }],
    [MILL, 4 * LAKH, { max_amount: 6 * LAKH, limited_by: 'trade' }],
    [SLIPPING, 4 * LAKH, { max_amount: 5 * LAKH, limited_by: 'band', annual_rate_pct: 17_00 }],
    [SUPPLIER, 0, { max_amount: 2 * LAKH, annual_rate_pct: 20_00, max_months: 6 }],
    [{ ...SUPPLIER, worst_delay: 61 }, 0, { max_amount: LAKH, annual_rate_pct: 22_00, needs_review: true }],
  ])('is the lowest of band, trade and ladder (%#)', (inputs, largest_repaid, expected) => {
    expect(offer(inputs, { largest_repaid })).toMatchObject(expected);
  });

  test('lists everything that is missing', () => {
    const codes = (...args) => offer(...args).map(({ code }) => code);
    expect(codes(SMALL_ORDERS)).toEqual(['few_months', 'few_partners']);
    expect(codes(OVERDUE, { account_changing: true, account_settles_on: TODAY })).toEqual([
      'low_score',
      'account_changing',
      'new_account',
    ]);
    expect(codes({ ...MILL, counted_orders: 2, counted_trade: LAKH - 1 })).toEqual([
      'few_orders',
      'low_trade',
    ]);
  });
});
