import { MAX_PAPERS } from '@agri/core/rules/business-details';
import { useTranslation } from 'react-i18next';
import type { BusinessProfile } from '@/api/accounts';
import { useIsDemo } from '@/api/home';
import { announce } from '@/context/announcements';
import {
  Body,
  LanguageSwitch,
  Notice,
  Row,
  Section,
  Stack,
  StickyBar,
  SubmitButton,
  Text,
} from '../../common';
import { AttachmentsField, FormMessage } from '../../forms';
import { AccountFields } from '../AccountFields';
import { SampleDetails } from './SampleDetails';
import { AboutSection, AddressSection, TaxSection } from './SetupSections';
import { useSetupForm } from './useSetupForm';

export function SetupForm({ business, onSaved }: { business?: BusinessProfile; onSaved?: () => void }) {
  const { t } = useTranslation();
  const demo = useIsDemo();
  const setup = useSetupForm(business, ({ status }) => {
    announce(t(status === 'verified' ? 'common.saved' : 'accounts.setup.submitted'));
    onSaved?.();
  });
  const { form, inIndia } = setup;
  const last4 = business?.bank_account_last4;
  return (
    <>
      <Body>
        {!business && (
          <Row gap="md">
            <Text grow ink="secondary">
              {t('accounts.setup.intro')}
            </Text>
            <LanguageSwitch />
          </Row>
        )}
        {!business && demo && inIndia && <SampleDetails {...setup} />}
        {!!business?.rejection_reason && (
          <Notice
            tone="error"
            title={t('shell.verification.rejected.title')}
            text={business.rejection_reason}
          />
        )}
        <Stack gap="xl">
          <AboutSection {...setup} />
          <TaxSection {...setup} />
          <AddressSection {...setup} />
          {setup.asksAccount && (
            <Section title={t('accounts.fields.bank')}>
              <AccountFields
                field={form.field}
                hint={last4 ? t('accounts.setup.keepAccount', { last4 }) : t('accounts.setup.bankHint')}
              />
            </Section>
          )}
          {setup.verifiedAgain && <Notice text={t('accounts.setup.verifiedAgain')} />}
          {setup.goesToStaff && (
            <AttachmentsField
              label={t('accounts.fields.papers')}
              hint={t(inIndia ? 'accounts.setup.papersHint' : 'accounts.setup.papersHintOverseas')}
              max={MAX_PAPERS}
              {...form.field('documents')}
            />
          )}
        </Stack>
      </Body>
      <StickyBar above={<FormMessage form={form} />}>
        <SubmitButton
          grow
          label={t(setup.goesToStaff ? 'accounts.setup.submit' : 'common.save')}
          blocked={business?.status === 'suspended' ? t('shell.verification.suspended.banner') : null}
          busy={form.busy}
          onPress={form.submit}
        />
      </StickyBar>
    </>
  );
}
