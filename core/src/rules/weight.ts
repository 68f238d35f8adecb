/** Whole kilograms, which are also hundredths of a quintal. */
export type Kilograms = number;

export const QUINTAL: Kilograms = 100;
export const MIN_ORDER: Kilograms = 10 * QUINTAL;
export const MAX_QUANTITY: Kilograms = 100_000 * QUINTAL;
