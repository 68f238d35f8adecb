import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApplicationFile, useConfirmApplication, useDeclineApplication } from '@/api/underwriting';
import { Card, Row, Section, SubmitButton, Text } from '@/components/common';
import { ConfirmSheet } from '@/components/forms';
import { useDesk } from '@/components/ops';
import { announce } from '@/context/announcements';

export function SecondApproval({
  file: { id, business, approved_limit, reason, actions },
}: {
  file: ApplicationFile;
}) {
  const { t } = useTranslation();
  const { close } = useDesk();
  const confirm = useConfirmApplication();
  const decline = useDeclineApplication();
  const [asking, setAsking] = useState<'confirm' | 'decline'>();
  const words = { business: business.legal_name, amount: approved_limit, reason };
  const declining = asking === 'decline';

  async function decide(why: string) {
    await (declining
      ? decline.send({ params: { id }, body: { reason: why } })
      : confirm.send({ params: { id } }));
    announce(t('underwriting.desk.decided', words));
    close();
  }

  return (
    <Card>
      <Section title={t('underwriting.desk.secondApproval')}>
        <Text>{t('underwriting.desk.firstApproved', words)}</Text>
        <Row wrap gap="md" align="flex-end">
          <SubmitButton look="danger" label={t('common.decline')} onPress={() => setAsking('decline')} />
          <SubmitButton
            grow
            label={t('underwriting.desk.approve', words)}
            blocked={actions.confirm?.blocked}
            onPress={() => setAsking('confirm')}
          />
        </Row>
      </Section>
      {asking && (
        <ConfirmSheet
          title={t(
            declining ? 'underwriting.desk.declineQuestion' : 'underwriting.desk.approveQuestion',
            words,
          )}
          text={declining ? undefined : t('underwriting.desk.theyWillRead', words)}
          reasonLabel={declining ? t('underwriting.desk.reason') : undefined}
          confirmLabel={declining ? t('common.decline') : t('underwriting.desk.approve', words)}
          danger={declining}
          onConfirm={decide}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Card>
  );
}
