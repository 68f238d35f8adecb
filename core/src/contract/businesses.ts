import { z } from 'zod';
import { BANK_RULES } from '../rules/business-details';
import { BANK_CHANGE_STATUSES } from '../rules/businesses';
import { signInCodeRule } from '../rules/identifiers';
import * as ask from './ask';
import { businessDetails, papers } from './business-details';
import type { Endpoints } from './endpoint';
import { ownBusiness } from './session';
import * as tell from './tell';

export const bankChange = z.object({
  id: tell.id,
  status: z.enum(BANK_CHANGE_STATUSES),
  bank_ifsc: z.string(),
  bank_account_last4: z.string(),
  rejection_reason: z.string().nullable(),
  created_at: tell.moment,
});

const businessProfile = ownBusiness.extend({
  country_name: z.string(),
  documents: z.array(tell.file),
  payouts_held_at: tell.moment.nullable(),
  /** The latest, whatever became of it. */
  bank_change: bankChange.nullable(),
});

export const businessEndpoints = {
  'GET /countries': {
    summary: 'The countries that an overseas buyer can be in, named in the reader’s language',
    access: 'public',
    response: tell.page(z.object({ code: z.string(), name: z.string() })),
  },
  'POST /businesses': {
    summary: 'Set up the user’s business and submit it for verification',
    access: 'user',
    body: businessDetails,
    response: businessProfile,
  },
  'GET /business': {
    summary: 'The user’s business, with its papers',
    access: 'business',
    response: businessProfile,
  },
  'PUT /business': {
    summary: 'Change the details, or resubmit after a rejection. A new name, PAN or GSTIN is verified again',
    access: 'business',
    body: businessDetails,
    response: businessProfile,
  },
  'POST /business/bank-change/code': {
    summary: 'Send the SMS code that a change of bank account needs',
    access: 'business',
    response: z.object({ resend_in_seconds: z.int() }),
  },
  'POST /business/bank-change': {
    summary: 'Ask to change the bank account. Payouts are held until staff decide',
    access: 'business',
    body: z.object({
      bank_ifsc: ask.field(BANK_RULES.bank_ifsc),
      bank_account: ask.field(BANK_RULES.bank_account),
      code: ask.field(signInCodeRule),
      documents: papers.default([]),
    }),
    response: bankChange,
  },
  'DELETE /business/bank-change': {
    summary: 'Withdraw the change of bank account that is waiting',
    access: 'business',
    response: bankChange,
  },
} satisfies Endpoints;
