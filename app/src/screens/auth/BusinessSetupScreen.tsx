import { useTranslation } from 'react-i18next';
import { useBusinessProfile } from '@/api/accounts';
import { signOut } from '@/api/sign-in';
import { SetupForm } from '@/components/accounts/setup/SetupForm';
import { IconButton, Loaded, Page, Row } from '@/components/common';
import { useSession } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';

function BusinessDetails() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Page title={t('accounts.setup.editTitle')}>
      <Loaded query={useBusinessProfile()}>
        {(business) => (
          // The form reads its values once, so it starts again if the cached ones were out of date.
          <SetupForm
            key={JSON.stringify({ ...business, documents: null })}
            business={business}
            onSaved={navigation.goBack}
          />
        )}
      </Loaded>
    </Page>
  );
}

export default function BusinessSetupScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useSession().business) return <BusinessDetails />;
  return (
    <Page
      title={t('accounts.setup.title')}
      onBack={null}
      aside={
        <Row gap="none">
          <IconButton
            icon="trash-outline"
            label={t('privacy.title')}
            onPress={() => navigation.navigate('DeleteData')}
          />
          <IconButton icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />
        </Row>
      }
    >
      <SetupForm />
    </Page>
  );
}
