import { eq } from 'drizzle-orm';
import { route } from '../../base/http/route';
import { found } from '../../base/refusal';
import { tickets } from '../../base/tables/support';
import { answerQuestion } from './answer-question';
import { answerTicket, resolveTicket, STAGES } from './desk';
import { openTicketOf, readThread } from './thread';
import { listTickets, raiseTicket, ticketRows, ticketsOf } from './tickets';

export const supportRoutes = [
  route('GET /chat', async (ctx, { actor: { user }, query }) => ({
    ...(await readThread(ctx, user.id, query)),
    open_ticket: await openTicketOf(ctx, user.id),
  })),
  route('POST /chat', (ctx, { actor, body }) => answerQuestion(ctx, actor, body.text)),
  route('POST /tickets', (ctx, { actor, body }) => raiseTicket(ctx, actor, body)),
  route('GET /tickets', (ctx, { actor, query }) => listTickets(ctx, ticketsOf(actor), query, 'desc')),

  route('GET /ops/tickets', (ctx, { query }) =>
    listTickets(ctx, STAGES[query.stage], query, query.stage === 'resolved' ? 'desc' : 'asc'),
  ),
  route('GET /ops/tickets/:id', async (ctx, { params, query }) => {
    const ticket = found(await ticketRows(ctx, eq(tickets.id, params.id)));
    return { ...(await readThread(ctx, ticket.user_id, query)), ticket };
  }),
  route('POST /ops/tickets/:id/replies', (ctx, { actor, params, body }) =>
    answerTicket(ctx, actor, params.id, body.text),
  ),
  route('POST /ops/tickets/:id/resolve', (ctx, { actor, params }) => resolveTicket(ctx, actor, params.id)),
];
