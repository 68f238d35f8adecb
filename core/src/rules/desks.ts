/** The staff's queues, and the scope that works each. */
export const QUEUES = {
  verification: 'ops',
  proofs: 'ops',
  pricing: 'ops',
  logistics: 'ops',
  disputes: 'ops',
  credit: 'credit',
  loan_reviews: 'credit',
  overdue: 'credit',
  payments: 'finance',
  payouts: 'finance',
  bank_changes: 'finance',
  papers: 'finance',
  insurance: 'ops',
  tickets: 'ops',
} as const;
export type Queue = keyof typeof QUEUES;

/** The staff's other pages, and the scope that uses each. */
export const TOOLS = {
  search: 'ops',
  loan_book: 'credit',
  reports: 'finance',
  archive: 'finance',
  settings: 'admin',
  staff: 'admin',
} as const;

export type Desk = Queue | keyof typeof TOOLS;
