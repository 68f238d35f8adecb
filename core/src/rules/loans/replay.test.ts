import { describe, expect, test } from 'vitest';
import { dayOf } from '../dates';
import { costOf } from './cost';
import { daysLate, monthlyHistory } from './history';
import { isReminderHour, nextReminderOn } from './overdue';
import { replay } from './replay';
import { termsOf } from './terms';

const LAKH_AT_12 = {
  kind: 'instant',
  principal: 1_00_000_00,
  annual_rate_pct: 12_00,
  late_rate_pct: 12_00,
  disbursed_on: '2027-01-06',
  tenor: 12,
  fee: 0,
};
const loan = (changes = {}) => termsOf({ ...LAKH_AT_12, ...changes });
const paid = (value_on, amount, more = {}) => ({ kind: 'payment', value_on, amount, ...more });
const twoLakh = loan({ principal: 2_00_000_00, annual_rate_pct: 17_00, tenor: 6 });
const draw = loan({ kind: 'draw', principal: 5_00_000_00, annual_rate_pct: 18_00, tenor: 30 });

describe('a schedule', () => {
  test('shows its odd last instalment', () => {
    const { emi, schedule } = costOf({ ...LAKH_AT_12, annual_rate_pct: 9_99, tenor: 36 });
    expect([emi, schedule.at(-1).amount]).toEqual([3_227_00, 3_188_46]);
  });

  test('returns to the end of the month after February', () => {
    expect(loan({ disbursed_on: '2020-12-31', tenor: 4 }).due_dates).toEqual([
      '2021-01-31',
      '2021-02-28',
      '2021-03-31',
      '2021-04-30',
    ]);
  });

  test('of a draw is one sum, whose APR is its rate', () => {
    expect(costOf({ ...LAKH_AT_12, kind: 'draw', annual_rate_pct: 15_00, tenor: 60 })).toMatchObject({
      apr_pct: 15_00,
      schedule: [{ due_date: '2027-03-07', amount: 1_02_465_75 }],
    });
  });
});

describe('interest', () => {
  test.each([
    ['2027-01-06', 0],
    ['2027-01-07', 32_88],
    ['2027-01-08', 65_75],
    ['2027-01-16', 328_77],
  ])('is rounded once for the stretch to %s', (day, interest) => {
    expect(replay(loan(), [], day).owed.interest).toBe(interest);
  });

  test('is all that a cooling-off exit costs', () => {
    expect(replay(twoLakh, [], '2027-01-08')).toMatchObject({
      owed: { interest: 186_30 },
      payoff: 2_00_186_30,
    });
  });

  test('is all that a pay-off adds to the principal', () => {
    expect(replay(twoLakh, [paid('2027-02-06', 35_006_00)], '2027-02-20')).toMatchObject({
      owed: { principal: 1_67_881_67, interest: 1_094_68 },
      payoff: 1_68_976_35,
    });
  });
});

describe('a payment', () => {
  test('clears interest before principal', () => {
    const { applied, owed } = replay(loan(), [paid('2027-02-05', 50_000_00)], '2027-02-05');
    expect([applied[0].split.interest, owed.principal]).toEqual([986_30, 50_986_30]);
  });

  test('of the pay-off closes the loan for good', () => {
    const events = [paid('2027-02-05', 1_00_986_30)];
    const closed = replay(loan(), events, '2027-02-05');
    expect(closed).toMatchObject({
      closedOn: '2027-02-05',
      payoff: 0,
      schedule: [{ settled_on: '2027-02-05' }],
    });
    expect(replay(loan(), events, '2027-03-31')).toEqual(closed);
  });

  test('beyond the pay-off is owed back until it is handed back', () => {
    const events = [paid('2027-02-05', 1_01_000_00)];
    const handedBack = { kind: 'handed_back', value_on: '2027-02-06', amount: 13_70 };
    expect(replay(loan(), events, '2027-02-06')).toMatchObject({ closedOn: '2027-02-05', owedBack: 13_70 });
    expect(replay(loan(), [...events, handedBack], '2027-02-06')).toMatchObject({ owedBack: 0, payoff: 0 });
    expect(replay(loan(), [handedBack], '2027-02-06')).toMatchObject({ payoff: 1_01_019_18 + 13_70 });
  });

  test('a day early is never late', () => {
    for (const day of ['2027-02-06', '2027-02-07']) {
      const position = replay(loan(), [paid('2027-02-05', 8_885_00)], day);
      expect(position).toMatchObject({ overdue: 0, daysOverdue: 0, nextDue: { due_date: '2027-03-06' } });
      expect(position.schedule[0].settled_on).toBe('2027-02-05');
    }
  });

  test('a day early is not late even when old charges take a part of it', () => {
    const events = [paid('2027-02-16', 8_885_00), paid('2027-03-05', 8_885_00)];
    expect(replay(loan(), events, '2027-03-07')).toMatchObject({ daysOverdue: 0, owed: { charges: 0 } });
  });

  test.each([
    ['2027-01-05T18:29:59Z', 0],
    ['2027-01-05T19:00:00Z', 1],
  ])('at %s is dated in India', (moment, late) => {
    expect(daysLate({ due_on: '2027-01-05', paid_on: dayOf(moment) }, '2027-02-01')).toBe(late);
  });

  test('in advance shortens the loan, or lowers the instalment if asked', () => {
    const after = (more) => replay(loan(), [paid('2027-01-20', 50_000_00, more)], '2027-01-20');
    expect(after({})).toMatchObject({ emi: 8_885_00, schedule: { length: 7 } });
    const lowered = after({ lowers_instalment: true });
    expect(lowered.schedule).toHaveLength(12);
    expect(lowered.emi).toBe(4_895_00);
    expect(Math.abs(lowered.schedule.at(-1).amount - lowered.emi)).toBeLessThan(50_00);
  });
});

describe('paying late', () => {
  test('costs the contract rate on principal, and the late charge on all that is overdue', () => {
    expect(replay(draw, [], '2027-02-05').nextDue.unpaid).toBe(5_07_397_26);
    expect(replay(draw, [], '2027-02-15')).toMatchObject({
      owed: { interest: 7_397_26 + 2_465_75, charges: 1_668_16 },
      payoff: 5_11_531_17,
      overdue: 5_11_531_17,
      daysOverdue: 10,
    });
  });

  test.each([
    ['2027-02-05', 0],
    ['2027-02-08', 9_86],
  ])('is charged only until the money arrived, on %s', (day, charges) => {
    const terms = loan({ kind: 'draw', principal: 10_000_00, annual_rate_pct: 0, tenor: 30 });
    expect(replay(terms, [paid(day, 10_000_00)], '2027-02-11').earned.charges).toBe(charges);
  });

  test('leaves charges that join the last instalment and earn nothing', () => {
    const { schedule, daysOverdue } = replay(loan(), [paid('2027-02-16', 8_885_00)], '2027-02-20');
    expect([daysOverdue, schedule[1].amount, schedule.at(-1).charges]).toEqual([0, 8_885_00, 29_21]);

    const events = [paid('2027-02-15', 5_07_397_26)];
    expect(replay(draw, events, '2027-03-15')).toMatchObject({
      payoff: 2_465_75 + 1_668_16,
      daysOverdue: 38,
    });
  });

  test('can be forgiven its charges, and no more', () => {
    const waiver = { kind: 'waiver', value_on: '2027-02-15', amount: 9_999_00 };
    expect(replay(draw, [waiver], '2027-02-15').payoff).toBe(5_11_531_17 - 1_668_16);
    expect(replay(draw, [waiver], '2027-02-25').owed.interest).toBe(
      replay(draw, [], '2027-02-25').owed.interest,
    );
  });

  test('keeps an account NPA until all its arrears are paid', () => {
    const part = paid('2027-05-20', 3 * 8_885_00);
    expect(replay(loan(), [part], '2027-05-21')).toMatchObject({ daysOverdue: 15, assetClass: 'npa' });
    expect(replay(loan(), [part, paid('2027-05-21', 8_885_00)], '2027-05-21').assetClass).toBe('standard');
  });
});

describe('reminders', () => {
  test.each([
    ['2027-01-06', '2027-02-02'],
    ['2027-02-02', '2027-02-05'],
    ['2027-02-05', '2027-02-12'],
    ['2027-02-20', '2027-02-26'],
  ])('after %s comes %s', (day, next) => expect(nextReminderOn('2027-02-05', day)).toBe(next));

  test('keep to the daytime', () => {
    expect(['07:59', '08:00', '18:59', '19:00'].map(isReminderHour)).toEqual([false, true, true, false]);
  });
});

test('the history counts each decided obligation in its month, and leaves a gap where nothing was due', () => {
  const owed = (due_on, paid_on) => ({ kind: 'draw', amount: 100, due_on, paid_on });
  const months = monthlyHistory(
    [
      owed('2026-01-31', '2026-03-01'),
      owed('2026-11-05', '2026-11-05'),
      owed('2026-11-20', '2026-12-01'),
      owed('2026-11-25', '2026-10-30'),
      owed('2027-01-05', null),
      owed('2027-01-06', null),
    ],
    '2027-01-06',
  );
  expect(months.map(({ month }) => month).at(0)).toBe('2026-02');
  expect(months.slice(-4).map(({ due, on_time_pct }) => [due, on_time_pct])).toEqual([
    [0, null],
    [3, 66_67],
    [0, null],
    [1, 0],
  ]);
});
