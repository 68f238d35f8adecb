import { useTranslation } from 'react-i18next';
import { useBusiness, useSession } from '@/context/session';
import { BusinessStatusChip } from '../accounts/BusinessStatusChip';
import { useBusinessWords } from '../accounts/useBusinessWords';
import { Card, Divider, Hint, IconDisc, Row, Stack, Text, ValueRow } from '../common';

export function IdentityCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const business = useBusiness();
  const words = useBusinessWords();
  const identifier = (['gstin', 'pan', 'tax_id'] as const).find((name) => business[name]);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconDisc
          name={
            business.type === 'processor'
              ? 'business-outline'
              : business.type === 'trader'
                ? 'storefront-outline'
                : 'leaf-outline'
          }
          size={56}
        />
        <Stack gap="xs" grow>
          <Text role="heading" aria-level={2} bold size="lead">
            {business.legal_name}
          </Text>
          <Hint>{words.summary(business)}</Hint>
          <Row wrap>
            <BusinessStatusChip status={business.status} />
            {business.status === 'verified' && (
              <Hint>{t('profile.since', { at: business.verified_at })}</Hint>
            )}
          </Row>
        </Stack>
      </Row>
      <Divider />
      <ValueRow label={t('accounts.fields.phone')} value={user.phone} />
      {identifier && <ValueRow label={t(`accounts.fields.${identifier}`)} value={business[identifier]} />}
    </Card>
  );
}
