import { z } from 'zod';
import { BUSINESS_STATUSES } from '../rules/businesses';
import { phoneRule } from '../rules/identifiers';
import * as ask from './ask';
import { bankChange } from './businesses';
import { type Endpoints, SCOPES } from './endpoint';
import { ownBusiness } from './session';
import * as tell from './tell';

/** Another business with the same PAN or bank account. The two can never trade with each other. */
const namesake = z.object({
  id: tell.id,
  legal_name: z.string(),
  status: z.enum(BUSINESS_STATUSES),
  shares_pan: z.boolean(),
  shares_account: z.boolean(),
});

export const businessRow = ownBusiness
  .pick({
    id: true,
    legal_name: true,
    type: true,
    roles: true,
    district: true,
    state: true,
    country: true,
    status: true,
    gstin: true,
    verified_at: true,
  })
  .extend({ submitted_at: tell.moment });

/** A business as staff see it. */
const businessFile = ownBusiness.extend({
  phone: z.string().nullable(),
  country_name: z.string(),
  documents: z.array(tell.file),
  related: z.array(namesake),
  submitted_at: tell.moment,
  payouts_held_at: tell.moment.nullable(),
  bank_change_requested_at: tell.moment.nullable(),
  borrowing_paused_until: tell.moment.nullable(),
});

const staffMember = z.object({ id: tell.id, phone: z.string(), scopes: z.array(z.enum(SCOPES)) });

const because = z.object({ reason: ask.reason });
const scopes = z
  .array(z.enum(SCOPES))
  .min(1)
  .max(10)
  .transform((given) => SCOPES.filter((scope) => given.includes(scope)));

export const staffEndpoints = {
  'GET /ops/verifications': {
    summary: 'Businesses that await verification, oldest first',
    access: 'ops',
    query: ask.page,
    response: tell.page(businessRow),
  },
  'GET /ops/businesses/:id': {
    summary: 'A business with its papers, and any other that shares its PAN or bank account',
    access: 'staff',
    response: businessFile,
  },
  'POST /ops/businesses/:id/verify': {
    summary: 'Verify a business. With `submitted_at`, only if it has changed nothing since',
    access: 'ops',
    body: z.object({ submitted_at: ask.moment.optional(), reason: ask.reason.optional() }),
    response: businessFile,
  },
  'POST /ops/businesses/:id/reject': {
    summary: 'Turn a business down, with a reason that it will read',
    access: 'ops',
    body: because,
    response: businessFile,
  },
  'POST /ops/businesses/:id/phone': {
    summary: 'Replace a lost phone number. It ends every sign-in, and pauses borrowing for 7 days',
    access: 'ops',
    body: because.extend({ phone: ask.field(phoneRule) }),
    response: businessFile,
  },
  'POST /ops/businesses/:id/suspend': {
    summary: 'Suspend a business: hide its lots, cancel its unpaid orders and hold its payouts',
    access: 'ops',
    body: because,
    response: businessFile,
  },
  'POST /ops/businesses/:id/reinstate': {
    summary: 'End a suspension. Payouts stay held until finance staff release them',
    access: 'ops',
    body: because,
    response: businessFile,
  },
  'GET /ops/payout-holds': {
    summary: 'Businesses whose payouts a suspension has held, oldest first',
    access: 'finance',
    query: ask.page,
    response: tell.page(businessRow.extend({ payouts_held_at: tell.moment.nullable() })),
  },
  'POST /ops/businesses/:id/release-payouts': {
    summary: 'Release the payouts that a suspension held',
    access: 'finance',
    body: because,
    response: businessFile,
  },
  'GET /ops/bank-changes': {
    summary: 'Changes of bank account that await approval, oldest first',
    access: 'finance',
    query: ask.page,
    response: tell.page(bankChange.extend({ legal_name: z.string() })),
  },
  'GET /ops/bank-changes/:id': {
    summary: 'A change of bank account with its papers, and any other business that has the new account',
    access: 'finance',
    response: bankChange.extend({
      business: businessFile,
      documents: z.array(tell.file),
      related: z.array(namesake),
    }),
  },
  'POST /ops/bank-changes/:id/approve': {
    summary: 'Approve a change of bank account',
    access: 'finance',
    body: z.object({ reason: ask.reason.optional() }),
    response: bankChange,
  },
  'POST /ops/bank-changes/:id/reject': {
    summary: 'Refuse a change of bank account, with a reason that the business will read',
    access: 'finance',
    body: because,
    response: bankChange,
  },
  'GET /ops/staff': { summary: 'Every member of staff', access: 'admin', response: tell.page(staffMember) },
  'POST /ops/staff': {
    summary: 'Add a member of staff, by a phone number that has no business',
    access: 'admin',
    body: z.object({ phone: ask.field(phoneRule), scopes }),
    response: staffMember,
  },
  'PATCH /ops/staff/:id': {
    summary: 'Change the scopes of a member of staff',
    access: 'admin',
    body: z.object({ scopes }),
    response: staffMember,
  },
  'DELETE /ops/staff/:id': {
    summary: 'Remove a member of staff, and end their sign-ins',
    access: 'admin',
    response: tell.done,
  },
} satisfies Endpoints;
