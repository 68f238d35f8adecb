import { dayOf, daysBetween } from '@agri/core/rules/dates';
import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type Application, useApplications } from '@/api/underwriting';
import { Card, Chip, Hint, PlusCard, Row, Stack, Text, ValueRow } from '@/components/common';
import type { Tone } from '@/constants/theme';
import { useFormats } from '@/hooks/useFormats';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/routes';

const TONES: Record<Application['status'], Tone> = {
  waiting: 'waiting',
  second_approval: 'waiting',
  approved: 'success',
  declined: 'error',
};
const NEWS_FOR_DAYS = 7;

export function DecisionChip({ status }: Pick<Application, 'status'>) {
  const { t } = useTranslation();
  return <Chip dot tone={TONES[status]} label={t(`underwriting.statuses.${status}`)} />;
}

export function ApplicationStatus({ application }: { application: Application }) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const { status, approved_limit, reason, decided_at } = application;
  const title = t('underwriting.apply.numbered', { reference: reference('application', application.number) });
  return (
    <Card label={title}>
      <Row spread wrap>
        <Stack gap="none">
          <Text bold>{title}</Text>
          <Hint>{t('underwriting.apply.sentOn', { on: application.created_at })}</Hint>
        </Stack>
        <DecisionChip status={status} />
      </Row>
      <ValueRow label={t('underwriting.apply.requested')} value={rupees(application.requested_limit)} />
      {approved_limit && (
        <ValueRow bold ink="action" label={t('underwriting.apply.approved')} value={rupees(approved_limit)} />
      )}
      <Hint>{decided_at ? t('underwriting.deskSays', { reason }) : t('underwriting.apply.weWillTell')}</Hint>
    </Card>
  );
}

/** For the Finance tab: an application that waits or was just decided, and a way to apply when there is no limit. */
export function ApplicationCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const { firstPage } = useApplications();
  if (!firstPage) return null;

  const [latest] = firstPage.items;
  const waits = latest?.decided_at === null;
  const isNews =
    latest && daysBetween(latest.decided_at ? dayOf(latest.decided_at) : today, today) < NEWS_FOR_DAYS;
  return (
    <>
      {isNews && <ApplicationStatus application={latest} />}
      {!waits && hundredths(firstPage.current_limit) === 0 && (
        <PlusCard
          title={t('underwriting.apply.title')}
          hint={t('underwriting.apply.about')}
          onPress={() => navigation.navigate('CreditApplication')}
        />
      )}
    </>
  );
}
