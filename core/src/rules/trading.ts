export const QUOTE_HOURS = 48;

/** How many times a buyer may name a price on one order. */
export const OFFER_ROUNDS = 3;

/** This many cancellations or missed payments within that many days pause a buyer's ordering. */
export const STRIKES_TO_PAUSE = 3;
export const STRIKE_DAYS = 30;

/** How far ahead a requirement's delivery window may end. */
export const LONGEST_WINDOW_DAYS = 365;

export const REQUIREMENT_STATUSES = ['open', 'filled', 'closed'] as const;

export const QUOTE_STATUSES = ['submitted', 'priced', 'accepted', 'rejected', 'expired'] as const;

/** Why a quote is `rejected`. */
export const QUOTE_ENDINGS = [
  'withdrawn',
  'declined',
  'replaced',
  'order_cancelled',
  'requirement_filled',
  'requirement_closed',
] as const;
export type QuoteEnding = (typeof QUOTE_ENDINGS)[number];

export const CANCEL_CAUSES = [
  'buyer',
  'supplier',
  'staff',
  'offer_declined',
  'quote_expired',
  'lot_withdrawn',
  'missed_payment',
  'suspension',
  'deletion',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const PAYMENT_METHODS = ['gateway', 'working_capital'] as const;
export const PAYMENT_STATUSES = ['created', 'captured', 'failed', 'refunded'] as const;
