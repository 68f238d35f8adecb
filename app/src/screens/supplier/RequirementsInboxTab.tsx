import { useTranslation } from 'react-i18next';
import { useRequirements } from '@/api/requirements';
import { Link, PagedList, Row, Text } from '@/components/common';
import { RequirementRow } from '@/components/requirements/RequirementRow';
import { useAppNavigation } from '@/navigation/routes';

export default function RequirementsInboxTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useRequirements('supplier')}
      header={
        <Row spread wrap>
          <Text bold size="lead">
            {t('requirements.inbox')}
          </Text>
          <Link
            label={t('requirements.myQuotes')}
            icon="chevron-forward"
            onPress={() => navigation.navigate('MyQuotes')}
          />
        </Row>
      }
      renderItem={(requirement) => <RequirementRow requirement={requirement} />}
      empty={{
        icon: 'megaphone-outline',
        title: t('requirements.noMatches'),
        hint: t('requirements.noMatchesHint'),
      }}
    />
  );
}
