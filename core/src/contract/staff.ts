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
export const businessFile = ownBusiness.extend({
  phone: z.string().nullable(),
  country_name: z.string(),
  documents: z.array(tell.file),
  related: z.array(namesake),
  submitted_at: tell.moment,
  payouts_held_at: tell.moment.nullable(),
  bank_change_requested_at: tell.moment.nullable(),
  borrowing_paused_until: tell.moment.nullable(),
});

export const bankChangeFile = bankChange.extend({
  business: businessRow.extend(ownBusiness.pick({ bank_ifsc: true, bank_account_last4: true }).shape),
  documents: z.array(tell.file),
});

export const staffMember = z.object({ id: tell.id, phone: z.string(), scopes: z.array(z.enum(SCOPES)) });

const because = z.object({ reason: ask.reason });
const scopes = z.array(z.enum(SCOPES)).min(1).max(SCOPES.length);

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
} satisfies Endpoints;
