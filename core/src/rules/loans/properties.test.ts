import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { sum } from '../decimal';
import { replay } from './replay';
import { termsOf } from './terms';

const RUNS = { seed: 20_270_106, numRuns: 400 };
const START = '2027-01-31';

const anyTerms = fc
  .record({
    principal: fc.integer({ min: 10_000_00, max: 50_00_000_00 }),
    annual_rate_pct: fc.integer({ min: 0, max: 36_00 }),
    late_rate_pct: fc.integer({ min: 0, max: 24_00 }),
    shape: fc.oneof(
      fc.record({ kind: fc.constant('draw'), tenor: fc.constantFrom(30, 60, 90) }),
      fc.record({ kind: fc.constant('instant'), tenor: fc.integer({ min: 1, max: 12 }) }),
    ),
  })
  .map(({ shape, ...agreed }) => termsOf({ ...agreed, ...shape, disbursed_on: START }));

const anyLife = anyTerms.chain((terms) => {
  const event = fc.record({
    kind: fc.constantFrom('payment', 'payment', 'payment', 'waiver'),
    value_on: fc.oneof(
      fc.constantFrom(...terms.due_dates),
      fc.integer({ min: 0, max: 400 }).map((days) => addDays(START, days)),
    ),
    amount: fc.oneof(fc.constant(terms.instalment), fc.integer({ min: 1, max: terms.principal })),
    lowers_instalment: fc.boolean(),
  });
  return fc.record({
    terms: fc.constant(terms),
    events: fc.array(event, { maxLength: 10 }),
    today: fc.integer({ min: 0, max: 450 }).map((days) => addDays(START, days)),
  });
});

const until = (today, events) => events.filter((event) => event.value_on <= today);
const paidIn = (events) => sum(events.filter(({ kind }) => kind === 'payment').map(({ amount }) => amount));

test('paying the pay-off closes any loan, and the principal repaid is the principal lent', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const { payoff } = replay(terms, events, today);
      const closed = replay(terms, [...events, { kind: 'payment', value_on: today, amount: payoff }], today);
      expect(closed).toMatchObject({ payoff: 0, daysOverdue: 0, closedOn: expect.any(String) });
      expect(sum(closed.applied.map(({ split }) => split.principal))).toBe(terms.principal);
    }),
    RUNS,
  );
});

test('a schedule always accounts for the whole principal, and its next sum is never negative', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const { schedule } = replay(terms, events, today);
      expect(sum(schedule.map((row) => row.principal))).toBe(terms.principal);
      expect(schedule.every((row) => row.unpaid >= 0 && row.unpaid <= row.amount)).toBe(true);
      expect(schedule.every((row) => (row.unpaid === 0) === (row.settled_on !== null))).toBe(true);
    }),
    RUNS,
  );
});

test('no paisa appears or vanishes', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const { earned, payoff, owedBack } = replay(terms, events, today);
      const charged = terms.principal + earned.interest + earned.charges;
      expect(charged - paidIn(until(today, events))).toBe(payoff - owedBack);
    }),
    RUNS,
  );
});

test('the order in which dated events were entered changes nothing', () => {
  const shuffled = anyLife.chain((life) =>
    fc.tuple(fc.constant(life), fc.shuffledSubarray(life.events, { minLength: life.events.length })),
  );
  fc.assert(
    fc.property(shuffled, ([{ terms, events, today }, reordered]) => {
      const outcome = (entered) => ({ ...replay(terms, entered, today), applied: undefined });
      expect(outcome(reordered)).toEqual(outcome(events));
    }),
    RUNS,
  );
});

test('paying what the schedule asks, when it asks, closes the loan on time', () => {
  fc.assert(
    fc.property(anyLife, ({ terms, events, today }) => {
      const { schedule, owedBack } = replay(terms, events, today);
      const asked = schedule
        .filter((row) => row.unpaid)
        .map((row) => ({
          kind: 'payment',
          value_on: row.due_date < today ? today : row.due_date,
          amount: row.unpaid,
        }));
      expect(replay(terms, [...until(today, events), ...asked], '2030-01-01')).toMatchObject({
        payoff: 0,
        owedBack,
      });
    }),
    RUNS,
  );
});
