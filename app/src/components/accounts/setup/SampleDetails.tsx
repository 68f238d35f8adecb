import { useTranslation } from 'react-i18next';
import { useWrite } from '@/api/writes';
import { SubmitButton } from '../../common';
import type { Setup } from './useSetupForm';

/** For the demo only: valid identifiers are hard to make up. */
export function SampleDetails({ form }: Setup) {
  const { t } = useTranslation();
  const sample = useWrite('GET /demo/sample-business', { refresh: false });
  const fill = () =>
    sample.fire({}, ({ location: { line, ...area }, ...details }) =>
      form.setAll({
        ...details,
        ...area,
        address_line: line,
        bank_account_again: details.bank_account,
        type: form.values.type || 'processor',
        roles: form.values.roles.length ? form.values.roles : ['buyer', 'supplier'],
        commodity_ids: form.values.commodity_ids.length
          ? form.values.commodity_ids
          : ['chana', 'wheat', 'soybean'],
      }),
    );
  return (
    <SubmitButton
      small
      look="outline"
      icon="sparkles-outline"
      label={t('accounts.setup.sample')}
      busy={sample.busy}
      onPress={fill}
    />
  );
}
