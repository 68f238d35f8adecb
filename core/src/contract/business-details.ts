import { z } from 'zod';
import {
  BANK_RULES,
  detailRules,
  MAX_PAPERS,
  rolesProblem,
  type TypedDetail,
} from '../rules/business-details';
import { BUSINESS_TYPES, INDIA, ROLES } from '../rules/businesses';
import { OVERSEAS_COUNTRIES } from '../rules/countries';
import * as ask from './ask';

const typed = z.string().max(500).optional();
const distinct = <Item>(items: Item[]) => [...new Set(items)];

export const papers = z.array(ask.filePath).max(MAX_PAPERS).transform(distinct);

/** Business Setup. Which details are needed depends on the country and on `no_gstin`; the rest are dropped. */
export const businessDetails = z
  .object({
    legal_name: z.string(),
    type: z.enum(BUSINESS_TYPES),
    roles: z.array(z.enum(ROLES)).max(10).transform(distinct),
    commodity_ids: z.array(ask.commodityId).min(1).max(200).transform(distinct),
    country: z.enum([INDIA, ...OVERSEAS_COUNTRIES]).default(INDIA),
    gstin: typed,
    no_gstin: z.boolean().default(false).describe('A supplier declares that it is not registered for GST'),
    pan: typed,
    tax_id: typed.describe('Outside India, in place of the PAN and GSTIN'),
    address_line: z.string(),
    district: z.string(),
    state: ask.state.optional(),
    pin: typed,
    bank_ifsc: ask.field(BANK_RULES.bank_ifsc).optional(),
    bank_account: ask.field(BANK_RULES.bank_account).optional(),
    documents: papers.optional(),
  })
  .transform((sent, context) => {
    const rules = detailRules(sent);
    const read = (name: TypedDetail) => {
      const reading = rules[name]?.(sent[name] ?? '');
      if (reading && 'value' in reading) return reading.value;
      if (reading) ask.report(context, name, reading);
      return null;
    };

    const inIndia = sent.country === INDIA;
    const withRoles = rolesProblem(sent);
    if (withRoles) ask.report(context, 'roles', withRoles);
    if (inIndia && !sent.state) ask.report(context, 'state', { problem: 'required' });
    const { bank_ifsc, bank_account } = sent;
    if (!bank_ifsc !== !bank_account)
      ask.report(context, bank_ifsc ? 'bank_account' : 'bank_ifsc', { problem: 'required' });

    return {
      details: {
        legal_name: read('legal_name') ?? '',
        type: sent.type,
        roles: sent.roles,
        commodity_ids: sent.commodity_ids,
        country: sent.country,
        gstin: read('gstin'),
        pan: read('pan'),
        tax_id: read('tax_id'),
        address_line: read('address_line') ?? '',
        district: read('district') ?? '',
        state: (inIndia && sent.state) || null,
        pin: read('pin'),
      },
      account: inIndia && bank_ifsc && bank_account ? { bank_ifsc, bank_account } : undefined,
      documents: sent.documents,
    };
  });
