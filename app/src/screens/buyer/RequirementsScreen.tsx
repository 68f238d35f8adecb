import { useTranslation } from 'react-i18next';
import { useRequirements } from '@/api/requirements';
import { Page, PagedList, PlusCard } from '@/components/common';
import { RequirementRow } from '@/components/requirements/RequirementRow';
import { useIfVerified } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';

export default function RequirementsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ifVerified = useIfVerified();
  return (
    <Page title={t('market.myRequirements')}>
      <PagedList
        query={useRequirements('buyer')}
        header={
          <PlusCard
            title={t('market.post')}
            hint={t('market.postHint')}
            onPress={ifVerified(() => navigation.navigate('RequirementForm'))}
          />
        }
        renderItem={(requirement) => <RequirementRow requirement={requirement} />}
        empty={{ icon: 'megaphone-outline', title: t('requirements.none'), hint: t('requirements.noneHint') }}
      />
    </Page>
  );
}
