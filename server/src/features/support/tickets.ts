import type { Read } from '@agri/core/contract/index';
import { reference } from '@agri/core/rules/references';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Actor, Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { refuse } from '../../base/refusal';
import { businesses } from '../../base/tables/accounts';
import { tickets } from '../../base/tables/support';
import { say } from '../../base/words';
import { findOrder } from '../trade/orders/find-order';
import { addMessage } from './thread';

export function ticketRows(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({ ...getTableColumns(tickets), business_name: businesses.legal_name })
    .from(tickets)
    .innerJoin(businesses, eq(businesses.id, tickets.business_id))
    .where(where);
}

export async function listTickets(
  ctx: Context,
  where: SQL | undefined,
  query: { cursor?: string; limit: number },
  direction: 'asc' | 'desc',
) {
  const page = keyset(query, direction, tickets.number);
  const rows = await ticketRows(ctx, and(where, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows, (row) => [row.number]);
}

export const ticketsOf = (actor: Actor) => eq(tickets.user_id, actor.user.id);

export async function raiseTicket(ctx: Context, actor: Member, input: Read<'POST /tickets', 'body'>) {
  if (input.order_id) await findOrder(ctx, actor, input.order_id);
  const user_id = actor.user.id;
  const [ticket = refuse('ticket_already_open')] = await ctx.db
    .insert(tickets)
    .values({
      ...input,
      user_id,
      business_id: actor.business.id,
      status: 'open',
      waiting_since: ctx.now,
      created_at: ctx.now,
    })
    .onConflictDoNothing()
    .returning();
  await addMessage(ctx, { user_id, sender: 'user', text: input.subject });
  await addMessage(ctx, {
    user_id,
    sender: 'bot',
    text: say(actor.language, 'support.answers.raised', { ticket: reference('ticket', ticket.number) }),
  });
  return ticket;
}
