import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/api/sign-in';
import { useBusinessWords } from '@/components/accounts/useBusinessWords';
import { Body, Button, Card, Divider, IconRow, LanguageSwitch, Sheet, Text } from '@/components/common';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { SmsChoicesSheet } from '@/components/profile/SmsChoicesSheet';
import { useBusiness } from '@/context/session';
import { useAppNavigation } from '@/navigation/routes';

export default function ProfileTab() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const business = useBusiness();
  const words = useBusinessWords();
  const [sheet, setSheet] = useState<'sms' | 'signOut' | null>(null);
  const close = () => setSheet(null);
  return (
    <Body>
      <IdentityCard />
      <Card look="plain">
        <IconRow icon="language-outline" title={t('common.language')} aside={<LanguageSwitch />} />
        <Divider />
        <IconRow
          icon="briefcase-outline"
          title={t('accounts.setup.editTitle')}
          hint={t('profile.businessHint')}
          onPress={() => navigation.navigate('BusinessSetup')}
        />
        <Divider />
        {!!business.bank_ifsc && (
          <>
            <IconRow
              icon="card-outline"
              title={t('profile.bank.title')}
              hint={words.account(business)}
              onPress={() => navigation.navigate('BankDetails')}
            />
            <Divider />
          </>
        )}
        <IconRow
          icon="document-text-outline"
          title={t('documents.title')}
          hint={t('documents.hint')}
          onPress={() => navigation.navigate('Documents')}
        />
        <Divider />
        <IconRow
          icon="notifications-outline"
          title={t('profile.sms.title')}
          hint={t('profile.sms.hint')}
          onPress={() => setSheet('sms')}
        />
      </Card>
      <Card look="plain">
        <IconRow
          icon="log-out-outline"
          tone="neutral"
          title={t('common.signOut')}
          onPress={() => setSheet('signOut')}
        />
        <Divider />
        <IconRow
          icon="trash-outline"
          tone="error"
          title={t('privacy.title')}
          hint={t('privacy.hint')}
          onPress={() => navigation.navigate('DeleteData')}
        />
      </Card>
      {sheet === 'sms' && <SmsChoicesSheet onClose={close} />}
      {sheet === 'signOut' && (
        <Sheet
          title={t('common.signOut')}
          onClose={close}
          footer={<Button label={t('common.signOut')} onPress={signOut} />}
        >
          <Text ink="secondary">{t('profile.signOutText')}</Text>
        </Sheet>
      )}
    </Body>
  );
}
