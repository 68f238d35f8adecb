import { hundredths } from '@agri/core/rules/decimal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type QuoteFor, type Requirement, useDeclineQuote, useQuotesOn } from '@/api/requirements';
import { useFormats } from '@/hooks/useFormats';
import {
  Card,
  Chip,
  EmptyState,
  Hint,
  Link,
  Loaded,
  Row,
  Section,
  Sheet,
  ShowMore,
  Stack,
  SubmitButton,
  Text,
  VerifiedMark,
} from '../common';
import { ConfirmSheet } from '../forms';
import { ProofList } from '../lots/ProofList';
import { SupplierRecord } from '../lots/SupplierRecord';
import { AcceptQuoteSheet } from './AcceptQuoteSheet';
import { stillNeeded } from './Filling';
import { isOpen, QuoteChip, QuoteOutlook } from './QuoteParts';

type Received = QuoteFor<'buyer'>;

interface Props {
  quote: Received;
  requirement: Requirement;
  lowest: boolean;
}

function Verdict({ quote, requirement: { target_price }, lowest }: Props) {
  const { t } = useTranslation();
  if (quote.status !== 'priced') return <QuoteChip quote={quote} />;
  if (lowest) return <Chip tone="success" icon="trending-down" label={t('requirements.lowest')} />;
  const over =
    target_price && quote.buyer_price ? hundredths(quote.buyer_price) - hundredths(target_price) : 0;
  return over > 0 && <Chip tone="waiting" label={t('requirements.overTarget', { over })} />;
}

function ReceivedQuote(props: Props) {
  const { t } = useTranslation();
  const { rupees } = useFormats();
  const decline = useDeclineQuote();
  const [open, setOpen] = useState<'accept' | 'decline' | 'proofs'>();
  const close = () => setOpen(undefined);
  const { quote, requirement, lowest } = props;
  const { supplier, qty, grade, buyer_price, landed_price, freight_rate, gst_pct, proofs, actions } = quote;
  const name = supplier.legal_name;
  return (
    <Card look={lowest ? 'green' : 'amber'} label={name}>
      <Stack gap="none">
        <Row spread wrap gap="xs">
          <Row gap="xs">
            <Text bold>{name}</Text>
            <VerifiedMark />
          </Row>
          <Verdict {...props} />
        </Row>
        <Hint>{t('requirements.quoteFrom', { district: quote.pickup.district, qty, grade })}</Hint>
        <SupplierRecord compact record={quote.supplier_record} />
      </Stack>
      {!!landed_price && (
        <Row spread wrap gap="xs">
          <Text bold size="title" ink={lowest ? 'action' : 'text'}>
            {rupees(landed_price)} <Hint>{t('requirements.landed')}</Hint>
          </Text>
          <Hint>
            {t(hundredths(gst_pct) ? 'requirements.partsWithGst' : 'requirements.parts', {
              buyer_price,
              freight_rate,
            })}
          </Hint>
        </Row>
      )}
      <Row spread wrap gap="xs">
        <QuoteOutlook quote={quote} />
        {proofs.length ? (
          <Link
            icon="chevron-forward"
            label={t('market.proofs', { count: proofs.length })}
            onPress={() => setOpen('proofs')}
          />
        ) : (
          <Hint>{t('requirements.noProofs')}</Hint>
        )}
      </Row>
      {actions.accept && (
        <Row align="flex-start">
          {actions.decline && (
            <SubmitButton small look="quiet" label={t('common.decline')} onPress={() => setOpen('decline')} />
          )}
          <SubmitButton
            small
            grow
            look={lowest ? 'filled' : 'outline'}
            label={t('requirements.accept')}
            blocked={actions.accept.blocked}
            onPress={() => setOpen('accept')}
          />
        </Row>
      )}
      {open === 'accept' && (
        <AcceptQuoteSheet quote={quote} needed={stillNeeded(requirement)} onClose={close} />
      )}
      {open === 'decline' && (
        <ConfirmSheet
          danger
          title={t('requirements.declineQuote')}
          text={t('requirements.declineHint', { name })}
          confirmLabel={t('common.decline')}
          onConfirm={() => decline.send({ params: { id: quote.id } })}
          onClose={close}
        />
      )}
      {open === 'proofs' && (
        <Sheet title={name} onClose={close}>
          <ProofList proofs={proofs} commodityId={quote.commodity_id} />
        </Sheet>
      )}
    </Card>
  );
}

const rank = (quote: Received) =>
  quote.status === 'priced' ? 0 : isOpen(quote) ? 1 : quote.status === 'accepted' ? 2 : 3;

/** Those that can be accepted come first, cheapest at the gate on top. */
const byLandedPrice = (one: Received, other: Received) =>
  rank(one) - rank(other) || hundredths(one.landed_price ?? 0) - hundredths(other.landed_price ?? 0);

export function ReceivedQuotes({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const query = useQuotesOn(requirement.id);
  return (
    <Loaded query={query}>
      {(all) => {
        const quotes = all.filter((quote) => quote.view === 'buyer').sort(byLandedPrice);
        if (!quotes.length)
          return (
            <EmptyState
              icon="chatbox-ellipses-outline"
              title={t('requirements.noQuotes')}
              hint={t('requirements.noQuotesHint')}
            />
          );
        return (
          <Section title={t('requirements.quotes', { count: quotes.length })} aside={t('market.landedPrice')}>
            {quotes.map((quote, place) => (
              <ReceivedQuote
                key={quote.id}
                quote={quote}
                requirement={requirement}
                lowest={place === 0 && quote.status === 'priced'}
              />
            ))}
            <ShowMore query={query} />
          </Section>
        );
      }}
    </Loaded>
  );
}
