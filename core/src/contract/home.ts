import { z } from 'zod';
import { ROLES } from '../rules/businesses';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

/** What can be waiting for a business, most urgent first, and the role that it belongs to. */
export const OPEN_ACTIONS = {
  overdue_credit: 'any',
  payments_due: 'buyer',
  orders_to_confirm: 'buyer',
  quotes_to_answer: 'buyer',
  lorries_to_receive: 'buyer',
  quality_to_check: 'buyer',
  repayments_due: 'any',
  offers_to_answer: 'supplier',
  lorries_to_dispatch: 'supplier',
  requirements_to_quote: 'supplier',
  proofs_to_replace: 'supplier',
  stock_to_confirm: 'supplier',
  debt_to_repay: 'supplier',
} as const;
export type OpenAction = keyof typeof OPEN_ACTIONS;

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

export const homeEndpoints = {
  'GET /home': {
    summary: 'What is waiting for this business',
    access: 'business',
    response: z.object({
      open_actions: z.array(
        z.object({
          kind: z.enum(Object.keys(OPEN_ACTIONS) as OpenAction[]),
          role: z.enum([...ROLES, 'any']),
          count: z.int(),
        }),
      ),
      unread_notifications: z.int(),
      now: tell.moment,
    }),
  },
  'GET /ops/queues': {
    summary: 'How much waits in each queue that this member of staff works',
    access: 'staff',
    response: z.partialRecord(z.enum(Object.keys(QUEUES) as Queue[]), z.int()),
  },
} satisfies Endpoints;
