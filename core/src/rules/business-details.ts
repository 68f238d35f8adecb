import { INDIA, type Role } from './businesses';
import { codeRule, type FieldRule, type Problem, textRule } from './fields';
import { accountNumberRule, gstinRule, gstinShapeRule, ifscRule, panInGstin, panRule } from './identifiers';
import { addressLineRule, districtRule, pinRule } from './places';

export const MAX_PAPERS = 6;

export const legalNameRule = textRule(100, 3);
const taxIdRule = codeRule(/^[A-Z0-9./]{4,30}$/, 'bad_tax_id');

/** The answers that decide which other details a business must give. */
export interface Declared {
  country: string;
  roles: readonly Role[];
  no_gstin: boolean;
  pan?: string;
}

function gstinContaining(typedPan = ''): FieldRule<string> {
  const pan = panRule(typedPan);
  return (typed) => {
    const shaped = gstinShapeRule(typed);
    // A wrong PAN says more than a wrong check character, so it is reported first.
    const mismatched = 'value' in shaped && 'value' in pan && panInGstin(shaped.value) !== pan.value;
    return mismatched ? { problem: 'gstin_pan_mismatch' } : gstinRule(typed);
  };
}

export type TypedDetail = 'legal_name' | 'address_line' | 'district' | 'pin' | 'pan' | 'gstin' | 'tax_id';

/** The typed details that this kind of business gives, each with its rule. The others do not apply to it. */
export function detailRules({
  country,
  no_gstin,
  pan,
}: Declared): Partial<Record<TypedDetail, FieldRule<string>>> {
  const everyones = { legal_name: legalNameRule, address_line: addressLineRule, district: districtRule };
  if (country !== INDIA) return { ...everyones, tax_id: taxIdRule };
  return { ...everyones, pin: pinRule, pan: panRule, ...(!no_gstin && { gstin: gstinContaining(pan) }) };
}

export const BANK_RULES = { bank_ifsc: ifscRule, bank_account: accountNumberRule };

export function rolesProblem({ country, roles, no_gstin }: Declared): Problem | undefined {
  if (!roles.length) return { problem: 'choose_some' };
  if (country !== INDIA) return roles.includes('supplier') ? { problem: 'overseas_buys_only' } : undefined;
  return no_gstin && roles.includes('buyer') ? { problem: 'buyer_needs_gstin' } : undefined;
}

/**
 * The details that staff check against the papers, so that changing one needs a fresh verification.
 * The address is among them because credit pays only for goods that are sent there.
 */
export const VERIFIED_DETAILS = [
  'legal_name',
  'pan',
  'gstin',
  'tax_id',
  'country',
  'address_line',
  'district',
  'state',
  'pin',
] as const;
