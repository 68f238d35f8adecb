import { BANK_RULES, legalNameRule } from '@agri/core/rules/business-details';
import { gstinRule } from '@agri/core/rules/identifiers';
import { grievanceContactRule } from '@agri/core/rules/settings';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { useWrite } from '@/api/writes';
import { AccountFields, checkAccount, NO_ACCOUNT } from '../accounts/AccountFields';
import { FormSheet, NO_PLACE, PlaceField, placeRules, TextField, toPlace, useForm } from '../forms';
import { useSaved } from './useSaved';

const BLANK = { legal_name: '', gstin: '', location: NO_PLACE, grievance_contact: '', ...NO_ACCOUNT };

export function PlatformSheet({ platform, onClose }: Pick<Settings, 'platform'> & { onClose: () => void }) {
  const { t } = useTranslation();
  const save = useWrite('PUT /ops/settings/platform');
  const saved = useSaved(onClose);
  const form = useForm<typeof BLANK>({
    initial: platform ? { ...platform, bank_account_again: platform.bank_account } : BLANK,
    rules: {
      legal_name: legalNameRule,
      gstin: gstinRule,
      grievance_contact: grievanceContactRule,
      ...BANK_RULES,
      ...placeRules('location'),
    },
    check: checkAccount,
    onSubmit: (values) => {
      const location = toPlace(values.location);
      return location && save.send({ body: { ...values, location } }).then(saved);
    },
  });
  return (
    <FormSheet
      title={t('settings.platform.title')}
      submitLabel={t('common.save')}
      form={form}
      onClose={onClose}
    >
      <TextField label={t('accounts.fields.legal_name')} {...form.field('legal_name')} />
      <TextField code label={t('accounts.fields.gstin')} {...form.field('gstin')} />
      <PlaceField {...form.field('location')} />
      <AccountFields field={form.field} hint={t('settings.platform.accountHint')} />
      <TextField
        label={t('settings.platform.grievance')}
        hint={t('settings.platform.grievanceHint')}
        {...form.field('grievance_contact')}
      />
    </FormSheet>
  );
}
