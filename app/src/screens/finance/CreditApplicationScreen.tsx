import { useTranslation } from 'react-i18next';
import { useApplications } from '@/api/underwriting';
import { Body, Loaded, Notice, Page, Section, ShowMore } from '@/components/common';
import { ApplicationStatus } from '@/components/underwriting/ApplicationCard';
import { ApplicationForm } from '@/components/underwriting/ApplicationForm';

export default function CreditApplicationScreen() {
  const { t } = useTranslation();
  const query = useApplications();
  const blocked = query.firstPage?.actions.apply?.blocked;
  const past = !!query.data?.length && (
    <Section title={t('underwriting.apply.past')}>
      {query.data.map((application) => (
        <ApplicationStatus key={application.id} application={application} />
      ))}
      <ShowMore query={query} />
    </Section>
  );
  return (
    <Page title={t('underwriting.apply.screen')}>
      <Loaded query={query}>
        {() =>
          blocked ? (
            <Body>
              <Notice text={blocked} />
              {past}
            </Body>
          ) : (
            <ApplicationForm currentLimit={query.firstPage?.current_limit ?? '0.00'}>{past}</ApplicationForm>
          )
        }
      </Loaded>
    </Page>
  );
}
