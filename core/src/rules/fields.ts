import type { ProblemCode } from '../locales/en/problems';
import { isDay } from './dates';
import { type Hundredths, latinDigits, parseDecimal, shortDecimal } from './decimal';
import { HUNDRED_PERCENT, MAX_AMOUNT, MAX_PRICE, RUPEE, rupees } from './money';
import { MAX_QUANTITY, MIN_ORDER } from './weight';

export interface Problem {
  problem: ProblemCode;
  params?: Record<string, string | number | undefined>;
}

/** Reads what was typed into a field. The app's forms and the server's contract use the same rules. */
export type FieldRule<Value> = (typed: string) => { value: Value } | Problem;

/** A rule for a field that may not be blank. */
export function filled<Value>(rule: FieldRule<Value>): FieldRule<Value> {
  return (typed) => (typed.trim() ? rule(typed.trim()) : { problem: 'required' });
}

export function decimalRule(min: Hundredths, max: Hundredths, show = shortDecimal): FieldRule<Hundredths> {
  return filled<Hundredths>((typed) => {
    const value = parseDecimal(typed);
    if (value === null) return { problem: 'not_a_number' };
    if (value < min) return { problem: 'too_small', params: { min: show(min) } };
    if (value > max) return { problem: 'too_big', params: { max: show(max) } };
    return { value };
  });
}

export function rupeesRule(min: Hundredths, max: Hundredths): FieldRule<Hundredths> {
  const rule = decimalRule(min, max, rupees);
  return (typed) => rule(typed.replace(/^\s*(₹|rs\.?|inr)/i, ''));
}

export function wholeNumberRule(min: number, max: number): FieldRule<number> {
  const rule = decimalRule(min * 100, max * 100);
  return (typed) => {
    const read = rule(typed);
    if ('problem' in read) return read;
    return read.value % 100 ? { problem: 'not_whole' } : { value: read.value / 100 };
  };
}

export function textRule(maxLength: number, minLength = 1): FieldRule<string> {
  return (typed) => {
    // PostgreSQL cannot store a NUL or half a surrogate pair, and no other control character belongs here.
    const value = typed
      .replace(/\r\n?/g, '\n')
      .replace(/[^\P{Cc}\n]|\p{Cs}/gu, ' ')
      .trim()
      .normalize('NFC');
    if (!value) return { problem: 'required' };
    if (value.length < minLength) return { problem: 'too_short', params: { min: minLength } };
    if (value.length > maxLength) return { problem: 'too_long', params: { max: maxLength } };
    return { value };
  };
}

/** A code of letters and digits: case, spaces, hyphens and the script of its digits do not matter. */
export function codeRule(pattern: RegExp, problem: ProblemCode): FieldRule<string> {
  return filled<string>((typed) => {
    const value = latinDigits(typed).replace(/[\s-]/g, '').toUpperCase();
    return pattern.test(value) ? { value } : { problem };
  });
}

/** Any weight that a lorry or a lot can have. */
export const weightRule = decimalRule(0, MAX_QUANTITY);

/** A quantity that can be listed, quoted or ordered. */
export const bulkQuantityRule: FieldRule<Hundredths> = (typed) => {
  const read = weightRule(typed);
  return 'value' in read && read.value < MIN_ORDER
    ? { problem: 'below_bulk', params: { min: MIN_ORDER } }
    : read;
};

export const priceRule = rupeesRule(RUPEE, MAX_PRICE);
export const amountRule = rupeesRule(1, MAX_AMOUNT);
export const percentRule = decimalRule(0, HUNDRED_PERCENT);
export const reasonRule = textRule(500, 3);
export const dayRule = filled<string>((typed) =>
  isDay(typed) ? { value: typed } : { problem: 'not_a_date' },
);
