import { BUSINESS_TYPES, INDIA, ROLES } from '@agri/core/rules/businesses';
import { useTranslation } from 'react-i18next';
import { useCountries } from '@/api/accounts';
import { Notice, Row, Section } from '../../common';
import { type Binding, Checkbox, ChoiceField, CommoditiesField, StateField, TextField } from '../../forms';
import { TickList } from '../TickList';
import type { Setup } from './useSetupForm';

function CountryField(binding: Binding<string>) {
  const { t } = useTranslation();
  const abroad = useCountries().map(({ code, name }) => ({ value: code, label: name }));
  const options = [{ value: INDIA, label: t('accounts.fields.india') }, ...abroad];
  return <ChoiceField label={t('accounts.fields.country')} options={options} {...binding} />;
}

export function AboutSection({ form, asksCountry, inIndia }: Setup) {
  const { t } = useTranslation();
  return (
    <Section title={t('accounts.setup.business')}>
      {asksCountry && <CountryField {...form.field('country')} />}
      {!inIndia && <Notice tone="neutral" icon="boat-outline" text={t('accounts.setup.overseas')} />}
      <TextField
        label={t('accounts.fields.legal_name')}
        hint={t('accounts.setup.nameHint')}
        {...form.field('legal_name')}
      />
      <ChoiceField
        label={t('accounts.fields.type')}
        options={BUSINESS_TYPES.map((value) => ({ value, label: t(`common.businessTypes.${value}`) }))}
        {...form.field('type')}
      />
      <TickList
        label={t('accounts.fields.roles')}
        options={ROLES.filter((role) => inIndia || role === 'buyer').map((value) => ({
          value,
          label: t(`common.roles.${value}`),
          hint: t(`accounts.setup.roleHints.${value}`),
        }))}
        {...form.field('roles')}
      />
      <CommoditiesField label={t('accounts.fields.commodities')} {...form.field('commodity_ids')} />
    </Section>
  );
}

export function TaxSection({ form, inIndia }: Setup) {
  const { t } = useTranslation();
  return (
    <Section title={t('accounts.setup.tax')}>
      {inIndia ? (
        <>
          <TextField code label={t('accounts.fields.pan')} {...form.field('pan')} />
          {!form.values.no_gstin && (
            <TextField code label={t('accounts.fields.gstin')} {...form.field('gstin')} />
          )}
          <Checkbox
            label={t('accounts.setup.noGstin')}
            hint={t('accounts.setup.noGstinHint')}
            {...form.field('no_gstin')}
          />
        </>
      ) : (
        <TextField code label={t('accounts.fields.tax_id')} {...form.field('tax_id')} />
      )}
    </Section>
  );
}

export function AddressSection({ form, inIndia }: Setup) {
  const { t } = useTranslation();
  return (
    <Section title={t('accounts.setup.where')}>
      <TextField label={t('common.address')} autoComplete="street-address" {...form.field('address_line')} />
      <Row align="flex-start">
        <TextField
          grow
          label={t(inIndia ? 'common.district' : 'accounts.fields.city')}
          {...form.field('district')}
        />
        {inIndia && (
          <TextField
            grow
            label={t('common.pin')}
            inputMode="numeric"
            autoComplete="postal-code"
            {...form.field('pin')}
          />
        )}
      </Row>
      {inIndia && <StateField {...form.field('state')} />}
    </Section>
  );
}
