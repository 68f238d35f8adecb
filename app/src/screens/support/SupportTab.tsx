import { reference } from '@agri/core/rules/references';
import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useAskBot, useChat } from '@/api/support';
import { EmptyState, Hint, Link, Row, SubmitButton } from '@/components/common';
import { frame } from '@/components/common/frame';
import { Composer } from '@/components/support/Composer';
import { Thread } from '@/components/support/Thread';
import { TicketSheet } from '@/components/support/TicketSheet';
import type { TabParams } from '@/navigation/routes';

const CHIPS = ['payments', 'hsn', 'einvoice'] as const;

export default function SupportTab() {
  const { t } = useTranslation();
  const orderId = useRoute<RouteProp<TabParams, 'Support'>>().params?.orderId;
  const chat = useChat();
  const ask = useAskBot();
  const [raising, setRaising] = useState(false);
  const raise = () => setRaising(true);
  const ticket = chat.firstPage?.open_ticket;
  const [answer, question] = chat.data ?? [];
  const offered = answer?.offers_ticket && !ticket;

  const shortcuts = (
    <>
      <Row wrap>
        {CHIPS.map((chip) => t(`support.chips.${chip}`)).map((text) => (
          <SubmitButton
            key={text}
            small
            look="outline"
            label={text}
            disabled={ask.busy}
            onPress={() => ask.fire({ body: { text } })}
          />
        ))}
      </Row>
      <Row spread>
        <Hint grow>
          {ticket
            ? t('support.ticketOpen', { ticket: reference('ticket', ticket.number) })
            : t('support.needPerson')}
        </Hint>
        {!ticket && <Link label={t('support.raise')} icon="chevron-forward" onPress={raise} />}
      </Row>
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={frame.fill}>
      <Thread
        messages={chat}
        opening={<EmptyState icon="chatbubbles-outline" title={t('support.welcome')} />}
        closing={offered && <SubmitButton label={t('support.raise')} onPress={raise} />}
      />
      <Composer above={shortcuts} onSend={(text) => ask.send({ body: { text } })} />
      {raising && (
        <TicketSheet
          subject={offered ? (question?.text ?? '') : ''}
          orderId={orderId}
          onClose={() => setRaising(false)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
