import { reference } from '@agri/core/rules/references';
import { useTranslation } from 'react-i18next';
import { type BusinessFile, useBusinessFile, useBusinessTrade } from '@/api/accounts';
import { useSession } from '@/context/session';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/routes';
import { Card, Hint, Loaded, Notice, Row, Section, Stack, SubmitButton, Text } from '../../common';
import { DeskDetail, useDesk } from '../../ops';
import { StatusChip } from '../../orders/StatusChip';
import { BusinessStatusChip } from '../BusinessStatusChip';
import { useBusinessWords } from '../useBusinessWords';
import { BusinessFacts, RelatedBusinesses } from './BusinessFacts';
import { ChangePhone } from './ChangePhone';
import { Columns } from './Columns';
import { DecisionButton } from './DecisionButton';
import { History } from './History';
import { Papers } from './Papers';

function Restrictions({ business }: { business: BusinessFile }) {
  const { t } = useTranslation();
  const finance = useSession().user.scopes.includes('finance');
  const now = useNow();
  const orderingPaused = useBusinessTrade(business.id).data?.ordering_paused_at;
  const { payouts_held_at: held, borrowing_paused_until: paused } = business;
  return (
    <>
      {!!held && (
        <Notice text={t('accounts.search.payoutsHeld', { at: held })}>
          {finance && (
            <Row>
              <DecisionButton business={business} decision="release-payouts" />
            </Row>
          )}
        </Notice>
      )}
      {!!orderingPaused && (
        <Notice text={t('accounts.search.orderingPaused', { at: orderingPaused })}>
          <Row>
            <DecisionButton business={business} decision="resume-ordering" />
          </Row>
        </Notice>
      )}
      {!!business.bank_change_requested_at && <Notice text={t('accounts.search.bankChangeWaits')} />}
      {!!paused && new Date(paused) > now && (
        <Notice text={t('accounts.search.borrowingPaused', { at: paused })} />
      )}
    </>
  );
}

function LatestOrders({ id }: { id: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  return (
    <Section title={t('accounts.search.orders')}>
      <Loaded query={useBusinessTrade(id)}>
        {({ orders }) => (
          <Stack gap="sm">
            {!orders.length && <Text ink="secondary">{t('accounts.search.noOrders')}</Text>}
            {orders.map((order) => (
              <Card
                key={order.id}
                look="plain"
                onPress={() => navigation.navigate('Order', { id: order.id })}
              >
                <Row spread wrap>
                  <Text
                    bold
                  >{`${reference('order', order.number)} · ${formats.rupees(order.total_amount)}`}</Text>
                  <StatusChip status={order.status} />
                </Row>
                <Hint>
                  {t('accounts.search.goods', order)}
                  {' · '}
                  {order.buyer_id === id
                    ? t('accounts.search.boughtFrom', { name: order.supplier_name })
                    : t('accounts.search.soldTo', { name: order.buyer_name })}
                </Hint>
              </Card>
            ))}
          </Stack>
        )}
      </Loaded>
    </Section>
  );
}

function Standing({ business }: { business: BusinessFile }) {
  const { t } = useTranslation();
  const { open } = useDesk();
  if (business.status === 'suspended')
    return <DecisionButton key="reinstate" business={business} decision="reinstate" />;
  if (business.verified_at) return <DecisionButton business={business} decision="suspend" />;
  return (
    <SubmitButton
      grow
      label={t('accounts.search.review')}
      onPress={() => open(business.id, 'verification')}
    />
  );
}

/** Everything that staff know of a business, and what they can do about it. */
export function BusinessRecord({ id }: { id: string }) {
  const words = useBusinessWords();
  return (
    <Loaded query={useBusinessFile(id)}>
      {(business) => (
        <DeskDetail
          title={business.legal_name}
          subtitle={words.summary(business)}
          chip={<BusinessStatusChip status={business.status} />}
          footer={
            <>
              <ChangePhone id={id} />
              <Standing business={business} />
            </>
          }
        >
          <Restrictions business={business} />
          <RelatedBusinesses related={business.related} />
          <Columns
            left={
              <>
                <BusinessFacts business={business} />
                <Papers files={business.documents} />
                <History subject={id} />
              </>
            }
            right={<LatestOrders id={id} />}
          />
        </DeskDetail>
      )}
    </Loaded>
  );
}
