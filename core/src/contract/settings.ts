import { z } from 'zod';
import { BANK_RULES, legalNameRule } from '../rules/business-details';
import { gstinRule } from '../rules/identifiers';
import {
  FLAGS,
  freightRateRule,
  grievanceContactRule,
  MAX_PORTS,
  TUNABLE_NAMES,
  type TunableName,
  TUNABLES,
} from '../rules/settings';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const settings = z.object({
  /** Null until an administrator has entered them, and until then nobody can trade. */
  platform: z
    .object({
      legal_name: z.string(),
      gstin: z.string(),
      location: tell.place,
      bank_ifsc: z.string(),
      bank_account: z.string(),
      grievance_contact: z.string(),
    })
    .nullable(),
  numbers: z.record(z.enum(TUNABLE_NAMES), z.string()),
  freight_rates: z.array(z.object({ from: tell.state, to: tell.state, rate: tell.decimal })),
  ports: z.array(tell.place),
  flags: z.record(z.enum(FLAGS), z.boolean()),
  lender_name: z.string().nullable(),
});

const numbers = Object.fromEntries(
  TUNABLE_NAMES.map((name) => [name, ask.field(TUNABLES[name].rule)]),
) as Record<TunableName, ReturnType<typeof ask.field<number>>>;

export const settingEndpoints = {
  'GET /ops/settings': { summary: 'Every setting', access: 'admin', response: settings },
  'PUT /ops/settings/platform': {
    summary: 'Enter the platform’s own details',
    access: 'admin',
    body: z.object({
      legal_name: ask.field(legalNameRule),
      gstin: ask.field(gstinRule),
      location: ask.place,
      bank_ifsc: ask.field(BANK_RULES.bank_ifsc),
      bank_account: ask.field(BANK_RULES.bank_account),
      grievance_contact: ask.field(grievanceContactRule),
    }),
    response: settings,
  },
  'PATCH /ops/settings/numbers': {
    summary: 'Change rates, limits and periods. No existing quote, order or loan is touched',
    access: 'admin',
    body: z.object(numbers).partial(),
    response: settings,
  },
  'PUT /ops/settings/freight-rates': {
    summary: 'Set the freight per quintal from one state to another. A null `rate` restores the standard one',
    access: 'admin',
    body: z.object({ from: ask.state, to: ask.state, rate: ask.field(freightRateRule).nullable() }),
    response: settings,
  },
  'PUT /ops/settings/ports': {
    summary: 'List the ports where overseas buyers take delivery. `line` is the port’s name',
    access: 'admin',
    body: z.object({ ports: z.array(ask.place).max(MAX_PORTS) }),
    response: settings,
  },
  'PATCH /ops/settings/features': {
    summary: 'Switch features on or off, and name the lender',
    access: 'admin',
    body: z.object({
      flags: z.partialRecord(z.enum(FLAGS), z.boolean()).optional(),
      lender_name: ask.field(legalNameRule).nullable().optional(),
    }),
    response: settings,
  },
} satisfies Endpoints;
