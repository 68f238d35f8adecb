import { BANK_RULES, detailRules, rolesProblem, VERIFIED_DETAILS } from '@agri/core/rules/business-details';
import { INDIA } from '@agri/core/rules/businesses';
import type { BusinessProfile } from '@/api/accounts';
import { useWrite } from '@/api/writes';
import { useSession } from '@/context/session';
import { chosen, readWith, useForm } from '../../forms';
import { checkAccount, NO_ACCOUNT } from '../AccountFields';

function valuesOf(business: BusinessProfile | undefined, usualCountry: string) {
  return {
    ...NO_ACCOUNT,
    legal_name: business?.legal_name ?? '',
    type: business?.type ?? ('' as const),
    roles: business?.roles ?? [],
    commodity_ids: business?.commodity_ids ?? [],
    country: business?.country ?? usualCountry,
    pan: business?.pan ?? '',
    gstin: business?.gstin ?? '',
    no_gstin: !!business?.pan && !business.gstin,
    tax_id: business?.tax_id ?? '',
    address_line: business?.address_line ?? '',
    district: business?.district ?? '',
    state: business?.state ?? ('' as const),
    pin: business?.pin ?? '',
    bank_ifsc: business?.bank_ifsc ?? '',
    documents: business?.documents ?? [],
  };
}
type Values = ReturnType<typeof valuesOf>;

function changesVerifiedDetail(values: Values, business: BusinessProfile): boolean {
  const rules = detailRules(values);
  return VERIFIED_DETAILS.some((name) => {
    if (name === 'country' || name === 'state') return values[name] !== (business[name] ?? '');
    const rule = rules[name];
    return (rule ? (readWith(rule, values[name]) ?? values[name]) : null) !== business[name];
  });
}

/** One form sets a business up, resubmits it after a rejection and edits it later. */
export function useSetupForm(
  business: BusinessProfile | undefined,
  onSaved: (saved: BusinessProfile) => void,
) {
  const indianPhone = useSession().user.phone.startsWith('+91');
  const setUp = useWrite('POST /businesses');
  const edit = useWrite('PUT /business');

  const everVerified = !!business?.verified_at;
  const asksAccount = ({ country }: Values) => country === INDIA && !everVerified;
  const givesAccount = (values: Values) =>
    asksAccount(values) && (!!values.bank_account || values.bank_ifsc !== business?.bank_ifsc);

  const form = useForm({
    initial: valuesOf(business, indianPhone ? INDIA : ''),
    draft: business ? undefined : 'business-setup',
    rules: (values) => ({
      type: chosen,
      country: chosen,
      ...detailRules(values),
      ...(values.country === INDIA && { state: chosen }),
      ...(givesAccount(values) && BANK_RULES),
    }),
    check: (values) => ({
      roles: rolesProblem(values),
      commodity_ids: !values.commodity_ids.length && { problem: 'choose_some' },
      ...(givesAccount(values) && checkAccount(values)),
    }),
    onSubmit: async (values) => {
      const { type, state, bank_ifsc, bank_account, bank_account_again: _, documents, ...details } = values;
      if (!type) return;
      const body = {
        ...details,
        type,
        state: state || undefined,
        ...(givesAccount(values) && { bank_ifsc, bank_account }),
        documents: documents.map((file) => file.file_path),
      };
      onSaved(await (business ? edit : setUp).send({ body }));
    },
  });

  const verifiedAgain = business?.status === 'verified' && changesVerifiedDetail(form.values, business);
  return {
    form,
    inIndia: form.values.country === INDIA,
    asksCountry: !indianPhone && !everVerified,
    asksAccount: asksAccount(form.values),
    verifiedAgain,
    goesToStaff: business?.status !== 'verified' || verifiedAgain,
  };
}

export type Setup = ReturnType<typeof useSetupForm>;
