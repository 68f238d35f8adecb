import { describe, expect, test } from 'vitest';
import { addDays } from '../dates';
import { parseDecimal, toDecimal } from '../decimal';
import { aprOf, costOf } from './cost';
import cases from './reference-cases.json';
import { replay } from './replay';
import { emiOf, termsOf } from './terms';

// A case with a `source` takes its figures from there, in paise. The others follow our own rules.

const agreementOf = (input) => ({
  kind: 'instant',
  principal: input.principal,
  annual_rate_pct: parseDecimal(input.rate),
  late_rate_pct: 0,
  disbursed_on: input.disbursed,
  tenor: input.n ?? input.due_dates.length,
  fee: input.fees ?? 0,
});

function termsFrom(input) {
  const terms = termsOf(agreementOf(input));
  return {
    ...terms,
    due_dates: input.due_dates ?? terms.due_dates,
    instalment: input.instalment ?? terms.instalment,
  };
}

const payments = (pairs) => pairs.map(([value_on, amount]) => ({ kind: 'payment', value_on, amount }));
const rowsOf = (rows) =>
  rows.map(({ due, principal, interest, instalment, closing }) => ({
    due_date: due,
    principal,
    interest,
    amount: instalment,
    balance: closing,
  }));

describe('the instalment', () => {
  test.each(cases.emi)('$title', ({ input, expected }) => {
    expect(emiOf(input.principal, parseDecimal(input.rate), input.n)).toBe(
      expected.emi ?? expected.emi_rupee,
    );
  });

  test('agrees with the Reserve Bank before it is rounded up', () => {
    const [{ input, expected }] = cases.emi;
    const unrounded = emiOf(input.principal * 1e6, parseDecimal(input.rate), input.n) / 1e6;
    expect(Math.round(unrounded)).toBe(expected.emi_paise_rounded);
    expect(Math.round((unrounded * input.n - input.principal) / 100) * 100).toBe(
      expected.total_interest_rupee_rounded,
    );
  });
});

describe('the cost', () => {
  test.each(cases.apr)('$title', ({ input, expected }) => {
    expect(toDecimal(aprOf(input.net_disbursed, input.payments, input.periods_per_year))).toBe(expected.apr);
  });

  test.each(cases.costs)('$title', ({ input, expected }) => {
    expect(costOf(agreementOf(input))).toMatchObject({
      emi: expected.emi,
      total_interest: expected.total_interest,
      apr_pct: parseDecimal(expected.apr),
      schedule: rowsOf(expected.rows),
    });
  });
});

describe('the schedule', () => {
  test.each(cases.schedules)('$title', ({ input, expected }) => {
    expect(replay(termsFrom(input), [], input.disbursed).schedule).toMatchObject(rowsOf(expected.rows));
  });

  test.each(cases.latePayment)('$title', ({ input, expected }) => {
    const { schedule } = replay(termsFrom(input), payments(input.payments), '2022-12-20');
    expect(schedule).toMatchObject(rowsOf(expected.rows));
  });

  test.each(cases.prepayment)('$title', ({ input, expected }) => {
    const [first, ...rest] = rowsOf(expected.rows);
    const prepaid = payments(input.payments).map((payment) => ({ ...payment, lowers_instalment: true }));
    const position = replay(termsFrom(input), prepaid, first.due_date);
    expect(position.schedule[0]).toMatchObject(first);
    expect(position.schedule.map((row) => row.due_date)).toEqual(expected.rows.map((row) => row.due));

    // The source rounds its new instalment to the nearest rupee, where we round up.
    expect(position.emi).toBe(input.new_instalment + 100);
    const left = { ...input, principal: first.balance, disbursed: first.due_date, n: rest.length };
    const terms = termsFrom({ ...left, instalment: input.new_instalment });
    expect(replay(terms, [], first.due_date).schedule).toMatchObject(rest);
  });
});

describe('accrual', () => {
  test.each(cases.accruals)('$title', ({ input: { rate, segments }, expected }) => {
    const [first, second] = segments;
    const terms = termsOf({ ...agreementOf({ ...first, rate, disbursed: first.from, n: 90 }), kind: 'draw' });
    const interestTo = (day) => replay(terms, [], day).owed.interest;
    const paid = second ? [[second.from, interestTo(second.from) + first.principal - second.principal]] : [];
    expect(replay(terms, payments(paid), segments.at(-1).to).earned.interest).toBe(expected.interest);
  });
});

describe('overdue', () => {
  const interestFree = (dues) => ({
    principal: dues.length * dues[0][1],
    annual_rate_pct: 0,
    late_rate_pct: 0,
    disbursed_on: addDays(dues[0][0], -30),
    due_dates: dues.map(([day]) => day),
    instalment: dues[0][1],
  });
  const atEndOf = (day, terms, paid) =>
    replay(terms, payments(paid.filter(([paidOn]) => paidOn <= day)), addDays(day, 1));

  test.each(cases.classes)('$title', ({ input, expected }) => {
    const terms = interestFree([[input.due, 100]]);
    const classAt = (day) => atEndOf(day, terms, []).assetClass;
    for (const [name, day] of Object.entries(expected)) {
      expect(classAt(day)).toBe(name.toLowerCase().replace('-', '_'));
      expect(classAt(addDays(day, -1))).not.toBe(classAt(day));
    }
  });

  test.each(cases.daysOverdue)('$title', ({ input, expected }) => {
    for (const [day, count] of Object.entries(expected)) {
      expect(atEndOf(day, interestFree(input.dues), input.payments).daysOverdue, day).toBe(count);
    }
  });
});
