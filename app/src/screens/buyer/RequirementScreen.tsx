import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { useRequirement } from '@/api/requirements';
import { Body, Loaded, Page } from '@/components/common';
import { Filling } from '@/components/requirements/Filling';
import { Quoting } from '@/components/requirements/Quoting';
import { ReceivedQuotes } from '@/components/requirements/ReceivedQuotes';
import { RequirementHeading } from '@/components/requirements/RequirementHeading';
import { RequirementMenu } from '@/components/requirements/RequirementMenu';
import { useParams } from '@/navigation/routes';

export default function RequirementScreen() {
  const { t } = useTranslation();
  const { id } = useParams<'Requirement'>();
  const query = useRequirement(id);
  const { number, actions } = query.data ?? {};
  return (
    <Page
      title={t('requirements.requirement', { requirement: number ? reference('requirement', number) : '' })}
      aside={actions?.edit && <RequirementMenu id={id} />}
    >
      <Loaded query={query}>
        {(requirement) => (
          <Body>
            <RequirementHeading requirement={requirement} />
            <Filling requirement={requirement} />
            {requirement.view === 'buyer' ? (
              <ReceivedQuotes requirement={requirement} />
            ) : (
              <Quoting requirement={requirement} />
            )}
          </Body>
        )}
      </Loaded>
    </Page>
  );
}
