/**
 * Rupees, quintals and percentages all have two decimal places, so each is held as a whole number of
 * hundredths: paise, kilograms and basis points.
 */
export type Hundredths = number;

/** A figure as the server holds it (hundredths) or as the API sends it ("99671.23"). */
export type Figure = Hundredths | string;

// Commas must group in lakhs or thousands, so that "58,5" is refused rather than read as 585.
const DECIMAL = /^(\d{1,13}|\d{1,2}(?:,\d{2}){0,4},\d{3}|\d{1,3}(?:,\d{3}){1,3})?(?:\.(\d{0,2})0*)?$/;

export function latinDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - 0x966));
}

/** Reads an unsigned number as people type it. Null if it is not one, or has more than two places. */
export function parseDecimal(text: string): Hundredths | null {
  const match = DECIMAL.exec(latinDigits(text).trim());
  if (!match || !(match[1] || match[2])) return null;
  return Number((match[1] ?? '').replaceAll(',', '') + (match[2] ?? '').padEnd(2, '0'));
}

export function toDecimal(value: Hundredths): string {
  const digits = String(Math.abs(value)).padStart(3, '0');
  return `${value < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

export function hundredths(figure: Figure): Hundredths {
  return typeof figure === 'number' ? figure : Number(figure.replace('.', ''));
}

/** Groups in lakhs and leaves out a fraction of ".00". Phones differ in their locale data, so no Intl. */
export function lakhGrouped(figure: Figure): string {
  return toDecimal(hundredths(figure))
    .replace(/\B(?=(\d{2})*\d{3}\.)/g, ',')
    .replace(/\.00$/, '');
}

/** As `lakhGrouped`, without a trailing zero: 11.2 rather than 11.20. */
export function shortDecimal(figure: Figure): string {
  return lakhGrouped(figure).replace(/(\.\d)0$/, '$1');
}

export type Rounding = 'half_up' | 'up' | 'down';

/** The product of `factors` over `divisor`, exactly, rounded once. Signs round away from zero alike. */
export function ratio(factors: number[], divisor: number, rounding: Rounding = 'half_up'): number {
  const product = factors.reduce((total, factor) => total * BigInt(factor), 1n);
  const by = BigInt(divisor);
  const nudge = rounding === 'half_up' ? by / 2n : rounding === 'up' ? by - 1n : 0n;
  return Number((product < 0n ? product - nudge : product + nudge) / by);
}

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
