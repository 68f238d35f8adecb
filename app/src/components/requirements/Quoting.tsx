import { hundredths } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { MIN_ORDER } from '@agri/core/rules/weight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ItemOf } from '@/api/reads';
import { type Requirement, useLotsToQuote, useQuotesOn, useSendQuote } from '@/api/requirements';
import { Card, Hint, Row, Section, ShowMore, Stack, SubmitButton, Text } from '../common';
import { stillNeeded } from './Filling';
import { OwnQuote } from './OwnQuote';
import { QuoteSheet } from './QuoteSheet';

type OwnLot = ItemOf<'GET /my-lots'>;

/** The supplier's side of a requirement. From a lot, a quote is one tap to fill in and one to send. */
export function Quoting({ requirement }: { requirement: Requirement }) {
  const { t } = useTranslation();
  const { id, commodity_id, target_price, actions } = requirement;
  const quotes = useQuotesOn(id).data?.filter((quote) => quote.view === 'supplier') ?? [];
  const lotQuery = useLotsToQuote(commodity_id);
  const lots = lotQuery.data?.filter(({ qty_available }) => hundredths(qty_available) >= MIN_ORDER) ?? [];
  const send = useSendQuote();
  const [from, setFrom] = useState<{ lot?: OwnLot }>();
  const needed = stillNeeded(requirement);
  return (
    <>
      {quotes.length > 0 && (
        <Section title={t('requirements.myQuotes')}>
          {quotes.map((quote) => (
            <OwnQuote key={quote.id} quote={quote} />
          ))}
        </Section>
      )}
      {actions.quote && (
        <Section title={t(quotes.length ? 'requirements.quoteAgain' : 'requirements.sendQuote')}>
          {lots.map((lot) => (
            <Card key={lot.id} look="plain" label={reference('lot', lot.number)}>
              <Row>
                <Stack gap="none" grow>
                  <Text bold>
                    {t('requirements.terms', { qty: lot.qty_available, price: lot.ask_price })}
                  </Text>
                  <Hint>
                    {[
                      reference('lot', lot.number),
                      t('common.grade', { grade: lot.grade }),
                      t('market.proofs', { count: lot.proof_count }),
                    ].join(' · ')}
                  </Hint>
                </Stack>
                <SubmitButton small label={t('requirements.fromLot')} onPress={() => setFrom({ lot })} />
              </Row>
            </Card>
          ))}
          <ShowMore query={lotQuery} />
          <SubmitButton
            look={lots.length ? 'outline' : 'filled'}
            label={t('requirements.withoutLot')}
            onPress={() => setFrom({})}
          />
        </Section>
      )}
      {from && (
        <QuoteSheet
          title={t('requirements.quoteOn', { requirement: reference('requirement', requirement.number) })}
          commodityId={commodity_id}
          qty={Math.min(needed, hundredths(from.lot?.qty_available ?? needed))}
          price={from.lot?.ask_price ?? target_price}
          onSend={(terms) => send.send({ body: { ...terms, requirement_id: id, lot_id: from.lot?.id } })}
          onClose={() => setFrom(undefined)}
        />
      )}
    </>
  );
}
