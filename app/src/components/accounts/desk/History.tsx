import { useTranslation } from 'react-i18next';
import { useHistory } from '@/api/accounts';
import { useFormats } from '@/hooks/useFormats';
import { Card, Hint, Loaded, Section, ShowMore, Stack, Text } from '../../common';

/** Who did what to a record, when and why. */
export function History({ subject }: { subject: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const history = useHistory(subject);
  return (
    <Section title={t('accounts.history.title')}>
      <Loaded query={history}>
        {(events) => (
          <Card look="plain">
            {!events.length && <Text ink="secondary">{t('accounts.history.none')}</Text>}
            {events.map(({ id, text, reason, business_name, staff_phone: phone, created_at }) => (
              <Stack key={id} gap="none">
                <Text bold>{text}</Text>
                {!!reason && <Text>{reason}</Text>}
                <Hint>
                  {business_name ??
                    (phone ? t('accounts.history.staff', { phone }) : t('accounts.history.system'))}
                  {' · '}
                  {`${formats.fullDay(created_at)}, ${formats.time(created_at)}`}
                </Hint>
              </Stack>
            ))}
            <ShowMore query={history} />
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
