import { z } from 'zod';
import { LANGUAGE_CODES } from '../locales/languages';
import { BUSINESS_STATUSES, BUSINESS_TYPES, ROLES } from '../rules/businesses';
import { phoneRule, signInCodeRule } from '../rules/identifiers';
import { FLAGS } from '../rules/settings';
import * as ask from './ask';
import { type Endpoints, SCOPES } from './endpoint';
import * as tell from './tell';

const user = z.object({
  id: tell.id,
  phone: z.string(),
  language: z.enum(LANGUAGE_CODES),
  business_id: tell.id.nullable(),
  staff: z.boolean(),
  scopes: z.array(z.enum(SCOPES)),
  created_at: tell.moment,
});

/** A business as its own user sees it. */
export const ownBusiness = z.object({
  id: tell.id,
  legal_name: z.string(),
  type: z.enum(BUSINESS_TYPES),
  gstin: z.string().nullable(),
  pan: z.string().nullable(),
  roles: z.array(z.enum(ROLES)),
  commodity_ids: z.array(z.string()),
  address_line: z.string(),
  district: z.string(),
  state: tell.state.nullable(),
  pin: z.string().nullable(),
  country: z.string(),
  tax_id: z.string().nullable(),
  status: z.enum(BUSINESS_STATUSES),
  rejection_reason: z.string().nullable(),
  bank_ifsc: z.string().nullable(),
  bank_account_last4: z.string().nullable(),
  verified_at: tell.moment.nullable(),
  deletion_requested_at: tell.moment.nullable(),
});

const me = z.object({
  user,
  business: ownBusiness.nullable(),
  now: tell.moment,
  flags: z.record(z.enum(FLAGS), z.boolean()),
});

export const sessionEndpoints = {
  'GET /health': {
    summary: 'Whether the server and its database are ready',
    access: 'public',
    response: z.object({ demo: z.boolean(), now: tell.moment }),
  },
  'POST /auth/request-code': {
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: ask.field(phoneRule) }),
    response: z.object({ phone: z.string(), resend_in_seconds: z.int() }),
  },
  'POST /auth/verify': {
    summary: 'Exchange a code for a bearer token',
    access: 'public',
    body: z.object({ phone: ask.field(phoneRule), code: ask.field(signInCodeRule) }),
    response: z.object({ token: z.string(), user, isNew: z.boolean() }),
  },
  'POST /auth/sign-out': { summary: 'Revoke this token', access: 'user', response: tell.done },
  'GET /me': { summary: 'The signed-in user, their business and the time', access: 'user', response: me },
  'PATCH /me': {
    summary: 'Choose the language of SMS and papers',
    access: 'user',
    body: z.object({ language: z.enum(LANGUAGE_CODES) }),
    response: me,
  },
} satisfies Endpoints;
