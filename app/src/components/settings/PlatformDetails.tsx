import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Settings } from '@/api/settings';
import { Card, Link, Section, ValueRow } from '../common';
import { PlatformCall } from './PlatformCall';
import { PlatformSheet } from './PlatformSheet';

export function PlatformDetails({ platform }: Settings) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  if (!platform) return <PlatformCall />;
  const { location } = platform;
  return (
    <Section
      title={t('settings.platform.title')}
      aside={<Link label={t('common.edit')} onPress={() => setEditing(true)} />}
    >
      <Card look="plain">
        <ValueRow label={t('accounts.fields.legal_name')} value={platform.legal_name} />
        <ValueRow label={t('accounts.fields.gstin')} value={platform.gstin} />
        <ValueRow
          label={t('common.address')}
          value={`${location.line}, ${t('common.place', { ...location })}, ${location.pin}`}
        />
        <ValueRow label={t('accounts.fields.ifsc')} value={platform.bank_ifsc} />
        <ValueRow label={t('accounts.fields.account')} value={platform.bank_account} />
        <ValueRow label={t('settings.platform.grievance')} value={platform.grievance_contact} />
      </Card>
      {editing && <PlatformSheet platform={platform} onClose={() => setEditing(false)} />}
    </Section>
  );
}
