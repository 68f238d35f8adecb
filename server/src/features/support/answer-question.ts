import { reference } from '@agri/core/rules/references';
import { eq } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { tickets } from '../../base/tables/support';
import { sayWithin } from '../../base/words';
import { listCommodities } from '../catalogue/queries';
import { addMessage, openTicketOf, readThread } from './thread';
import { INTENTS, understand } from './understand';

export async function answerQuestion(ctx: Context, { user, language }: Actor, text: string) {
  const user_id = user.id;
  const [previous] = (await readThread(ctx, user_id, { limit: 1 })).items;
  const { intent, commodity } = understand(text, await listCommodities(ctx), previous?.topic === 'hsn');
  const topic = intent ? INTENTS[intent] : 'other';
  await addMessage(ctx, { user_id, sender: 'user', text, topic });

  const ticket = await openTicketOf(ctx, user_id);
  if (ticket && !ticket.waiting_since)
    await ctx.db.update(tickets).set({ waiting_since: ctx.now }).where(eq(tickets.id, ticket.id));

  const words = sayWithin(language, 'support.answers');
  const reply = (answer: string, extra = {}) =>
    addMessage(ctx, { user_id, sender: 'bot', text: answer, topic, ...extra });
  if (commodity) {
    const { id, hsn_code, gst_pct } = commodity;
    return reply(words(gst_pct ? 'taxedCode' : 'exemptCode', { id, hsn_code, gst_pct }));
  }
  // Being asked again which crop is meant is a miss too.
  const missed = !intent || (intent === 'hsn' && previous?.topic === 'hsn' && previous.text === words('hsn'));
  if (intent && !missed) return reply(words(intent));
  if (ticket) return reply(words('passedOn', { ticket: reference('ticket', ticket.number) }));
  const offers_ticket = !!intent || !!previous?.missed;
  return reply(words(offers_ticket ? 'offerTicket' : 'missed'), { missed, offers_ticket });
}
