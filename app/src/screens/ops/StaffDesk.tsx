import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '@/api/accounts';
import { AddStaffSheet, StaffRecord } from '@/components/accounts/desk/StaffForms';
import { Chip, PlusCard } from '@/components/common';
import { QueueCard, QueueDesk } from '@/components/ops';
import { useSession } from '@/context/session';

export default function StaffDesk() {
  const { t } = useTranslation();
  const { user } = useSession();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <QueueDesk
        query={useStaff()}
        header={
          <PlusCard
            title={t('accounts.staff.add')}
            hint={t('accounts.staff.addHint')}
            onPress={() => setAdding(true)}
          />
        }
        renderItem={({ id, phone, scopes }) => (
          <QueueCard
            id={id}
            title={phone}
            subtitle={scopes.map((scope) => t(`accounts.staff.names.${scope}`)).join(', ')}
            chip={id === user.id && <Chip tone="success" label={t('accounts.staff.you')} />}
          />
        )}
        renderRow={(member) => <StaffRecord key={member.scopes.join()} member={member} />}
      />
      {adding && <AddStaffSheet onClose={() => setAdding(false)} />}
    </>
  );
}
