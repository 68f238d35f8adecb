import { rupeesRule } from './fields';
import { LAKH, MAX_AMOUNT, RUPEE } from './money';

/** `second_approval` is a large limit that one member of staff has approved and another must confirm. */
export const APPLICATION_STATUSES = ['waiting', 'second_approval', 'approved', 'declined'] as const;

export const REVIEW_STATUSES = ['waiting', 'approved', 'declined'] as const;

/** For this long, staff's decision on an instant loan stands. */
export const REVIEW_VALID_DAYS = 7;

export const SMALLEST_LIMIT = 10_000 * RUPEE;

export const turnoverRule = rupeesRule(SMALLEST_LIMIT, MAX_AMOUNT);
export const requestedLimitRule = rupeesRule(SMALLEST_LIMIT, 10_000 * LAKH);
