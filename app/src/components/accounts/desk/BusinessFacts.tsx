import { useTranslation } from 'react-i18next';
import type { BusinessFile } from '@/api/accounts';
import { useFormats } from '@/hooks/useFormats';
import { Card, Notice, Section, ValueRow } from '../../common';
import { useBusinessWords } from '../useBusinessWords';

export function BusinessFacts({ business }: { business: BusinessFile }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const words = useBusinessWords();
  const { pan, state } = business;
  const address = [
    business.address_line,
    business.district,
    ...(state ? [formats.state(state), business.pin] : [business.country_name]),
  ];
  const facts: [string, string | null][] = [
    [t('accounts.fields.legal_name'), business.legal_name],
    [t('accounts.fields.pan'), pan],
    [t('accounts.fields.gstin'), pan && (business.gstin ?? t('accounts.unregistered'))],
    [t('accounts.fields.tax_id'), business.tax_id],
    [t('accounts.fields.bank'), business.bank_ifsc && words.account(business)],
    [t('accounts.fields.phone'), business.phone],
    [t('common.address'), address.join(', ')],
    [t('accounts.fields.roles'), business.roles.map((role) => t(`common.roles.${role}`)).join(', ')],
    [t('accounts.fields.dealsIn'), business.commodity_ids.map((id) => formats.commodity(id)).join(', ')],
  ];
  return (
    <Section title={t('accounts.review.details')}>
      <Card look="plain">
        {facts.map(([label, value]) => value && <ValueRow key={label} label={label} value={value} />)}
      </Card>
    </Section>
  );
}

export function RelatedBusinesses({ related }: Pick<BusinessFile, 'related'>) {
  const { t } = useTranslation();
  return related.map(({ id, legal_name: name, status, shares_pan, shares_account }) => {
    const shared = shares_pan && shares_account ? 'both' : shares_pan ? 'pan' : 'account';
    return (
      <Notice
        key={id}
        icon="warning-outline"
        title={t(`accounts.review.shares.${shared}`, { name })}
        text={t('accounts.review.sharesHint', { status: t(`common.businessStatuses.${status}`) })}
      />
    );
  });
}
