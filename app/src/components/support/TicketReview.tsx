import { reference } from '@agri/core/rules/references';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerTicket, useResolveTicket, useTicketThread } from '@/api/support';
import { useAppNavigation } from '@/navigation/routes';
import { Link, Row, SubmitButton } from '../common';
import { ConfirmSheet } from '../forms';
import { useDesk } from '../ops';
import { Composer } from './Composer';
import { Thread } from './Thread';

export function TicketReview({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const desk = useDesk();
  const thread = useTicketThread(id);
  const answer = useAnswerTicket();
  const resolve = useResolveTicket();
  const [resolving, setResolving] = useState(false);
  const ticket = thread.firstPage?.ticket;
  const orderId = ticket?.order_id;
  return (
    <>
      <Thread messages={thread} asker={ticket?.business_name} />
      {ticket?.status === 'open' && (
        <Composer
          onSend={(text) => answer.send({ params: { id }, body: { text } })}
          above={
            <Row spread wrap>
              <Link
                label={t('support.desk.openBusiness')}
                onPress={() => desk.open(ticket.business_id, 'search')}
              />
              {!!orderId && (
                <Link
                  label={t('support.desk.openOrder')}
                  onPress={() => navigation.navigate('Order', { id: orderId })}
                />
              )}
              <SubmitButton
                small
                look="outline"
                label={t('support.desk.resolve')}
                onPress={() => setResolving(true)}
              />
            </Row>
          }
        />
      )}
      {resolving && ticket && (
        <ConfirmSheet
          title={reference('ticket', ticket.number)}
          text={t('support.desk.resolveHint')}
          confirmLabel={t('support.desk.resolve')}
          onConfirm={() => resolve.send({ params: { id } }).then(desk.close)}
          onClose={() => setResolving(false)}
        />
      )}
    </>
  );
}
