import { z } from 'zod';
import * as rules from '../rules/fields';
import { addressLineRule, districtRule, pinRule, STATE_CODES } from '../rules/places';

// The fields of requests. Each reads what a client sends with the rule that the app's forms also use.

export function field<Value>(rule: rules.FieldRule<Value>) {
  return z.string().transform((typed, context) => {
    const read = rule(typed);
    if ('value' in read) return read.value;
    context.addIssue({ code: 'custom', params: read });
    // eslint-disable-next-line @typescript-eslint/no-unsafe-never -- zod's way of saying that there is no value
    return z.NEVER;
  });
}

/** Reports a problem that involves several fields, from `superRefine`, against the one to correct. */
export function report(context: z.RefinementCtx, path: string, problem: rules.Problem): void {
  context.addIssue({ code: 'custom', path: path.split('.'), params: problem });
}

export const id = z.guid();
export const commodityId = z.string().regex(/^[a-z-]{1,40}$/);
export const bulkQuantity = field(rules.bulkQuantityRule).describe('Quintals, at least 10');
export const weight = field(rules.weightRule).describe('Quintals');
export const price = field(rules.priceRule).describe('Rupees per quintal');
export const amount = field(rules.amountRule).describe('Rupees');
export const percent = field(rules.percentRule).describe('Percent');
export const reason = field(rules.reasonRule);
export const day = field(rules.dayRule).describe('YYYY-MM-DD, in India');
export const moment = z.iso
  .datetime({ offset: true })
  .startsWith('20')
  .transform((text) => new Date(text));
export const text = (maxLength: number) => field(rules.textRule(maxLength));
export const state = z.enum(STATE_CODES);
export const filePath = z
  .string()
  .regex(/^[\w.-]{1,80}$/)
  .describe('From POST /uploads');

/** `true` or `false` in a query string. */
export const yesOrNo = z.stringbool();

export const place = z.object({
  line: field(addressLineRule),
  district: field(districtRule),
  state,
  pin: field(pinRule),
});

export const page = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(20),
});
