import { type Day, isDay } from '@agri/core/rules/dates';
import { latinDigits, parseDecimal } from '@agri/core/rules/decimal';
import { MAX_AMOUNT, type Paise } from '@agri/core/rules/money';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const TIME = String.raw`(?:(?:,?\s+|T)\d{1,2}[:.]\d\d.{0,16})?$`;
const DATE_FORMS = [
  String.raw`(?<day>\d\d?)[-/. ](?<month>\d\d?)[-/. ](?<year>\d{4}|\d\d)`,
  String.raw`(?<day>\d\d?)(?:st|nd|rd|th)?[-/. ]{0,2}(?<month>[a-z]{3,9})[-/.,' ]{0,2}(?<year>\d{4}|\d\d)`,
  String.raw`(?<month>[a-z]{3,9})[-. ]{1,2}(?<day>\d\d?)[-, ]{1,2}(?<year>\d{4})`,
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
].map((form) => new RegExp(`^'?${form}${TIME}`, 'i'));

/** Indian banks put the day first. A time of day is dropped. */
export function dayIn(cell: string): Day | undefined {
  const text = latinDigits(cell).replace(/\s+/g, ' ');
  const parts = DATE_FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
  if (!parts) return undefined;
  const { day = '', month = '', year = '' } = parts;
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const date = `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(date) ? date : undefined;
}

/** 1 for money in or a balance in hand, -1 for money out or an overdrawn balance. */
export type Side = 1 | -1;

export function sideIn(cell: string): Side | undefined {
  if (/^\(?(cr?|credit|deposit|जमा)\.?\)?$/i.test(cell)) return 1;
  return /^\(?(d[rb]?|debit|withdrawal|od|नामे)\.?\)?$/i.test(cell) ? -1 : undefined;
}

export interface Money {
  /** Negative when written with a minus or in brackets. */
  paise: Paise;
  /** From a Dr or Cr in the same cell. */
  side?: Side;
}

const BLANK = /^([-–—\s]*|n\.?\/?a\.?|nil)$/i;
const MARK = /\(?(?:cr|dr|od)\.?\)?/i;
const SIGNED = /^(?:([-−+]?)([\d,.]+)|([\d,.]+)-|\(([\d,.]+)\))$/;

/** Null for an empty cell, and undefined for one that holds something other than rupees. */
export function moneyIn(cell: string): Money | null | undefined {
  if (BLANK.test(cell)) return null;
  const text = latinDigits(cell).replace(/₹|\brs\.?|\binr|^'/gi, '');
  const mark = MARK.exec(text)?.[0] ?? '';
  const match = SIGNED.exec(
    text
      .replace(mark, '')
      .trim()
      .replace(/^([-−+(])\s+/, '$1'),
  );
  const [, sign, plain, ...negative] = match ?? [];
  const size = parseDecimal(plain ?? negative.find(Boolean) ?? '');
  if (size === null || size > MAX_AMOUNT) return undefined;
  return { paise: plain && (!sign || sign === '+') ? size : 0 - size, side: sideIn(mark) };
}
