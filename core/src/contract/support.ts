import { z } from 'zod';
import { CHAT_TOPICS, messageRule, subjectRule } from '../rules/support';
import * as ask from './ask';
import type { Endpoints } from './endpoint';
import * as tell from './tell';

const message = z.object({
  id: tell.id,
  sender: z.enum(['user', 'bot', 'agent']),
  text: z.string(),
  topic: z.enum(CHAT_TOPICS),
  offers_ticket: z.boolean(),
  created_at: tell.moment,
});

const ticket = z.object({
  id: tell.id,
  number: z.int(),
  subject: z.string(),
  status: z.enum(['open', 'resolved']),
  order_id: tell.id.nullable(),
  created_at: tell.moment,
});

const deskTicket = ticket.extend({
  business_id: tell.id,
  business_name: z.string(),
  /** Null once staff have had the last word. */
  waiting_since: tell.moment.nullable(),
});

const typed = z.object({ text: ask.field(messageRule) });

export const supportEndpoints = {
  'GET /chat': {
    summary: 'The support thread, newest first',
    access: 'user',
    query: ask.page,
    response: tell.page(message).extend({ open_ticket: ticket.nullable() }),
  },
  'POST /chat': {
    summary: 'Ask the bot, which answers at once',
    access: 'user',
    body: typed,
    response: message,
  },
  'POST /tickets': {
    summary: 'Ask for a person',
    access: 'business',
    body: z.object({ subject: ask.field(subjectRule), order_id: ask.id.optional() }),
    response: ticket,
  },
  'GET /tickets': {
    summary: 'This user’s tickets',
    access: 'user',
    query: ask.page,
    response: tell.page(ticket),
  },

  'GET /ops/tickets': {
    summary: 'Tickets, by who is to speak next',
    access: 'ops',
    query: ask.page.extend({ stage: z.enum(['waiting', 'answered', 'resolved']).default('waiting') }),
    response: tell.page(deskTicket),
  },
  'GET /ops/tickets/:id': {
    summary: 'A ticket with its user’s thread, newest first',
    access: 'ops',
    query: ask.page,
    response: tell.page(message).extend({ ticket: deskTicket }),
  },
  'POST /ops/tickets/:id/replies': {
    summary: 'Answer in the user’s thread',
    access: 'ops',
    body: typed,
    response: message,
  },
  'POST /ops/tickets/:id/resolve': { summary: 'Close a ticket', access: 'ops', response: ticket },
} satisfies Endpoints;
