import { reference } from '@agri/core/rules/references';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import { logEvent } from '../../base/audit-log';
import type { Context } from '../../base/context';
import { found, refuse } from '../../base/refusal';
import { type Ticket, tickets } from '../../base/tables/support';
import { notify } from '../notifications/notify';
import { addMessage } from './thread';

const open = eq(tickets.status, 'open');

export const STAGES = {
  waiting: and(open, isNotNull(tickets.waiting_since)),
  answered: and(open, isNull(tickets.waiting_since)),
  resolved: eq(tickets.status, 'resolved'),
};

async function takeTurn(
  ctx: Context,
  actor: Actor,
  id: string,
  event: 'ticket_answered' | 'ticket_resolved',
  status: Ticket['status'],
) {
  const before = found(await ctx.db.select().from(tickets).where(eq(tickets.id, id)).for('no key update'));
  if (before.status === 'resolved') refuse('already_decided');
  const changes = { status, waiting_since: null };
  await ctx.db.update(tickets).set(changes).where(eq(tickets.id, id));
  const params = { ticket: reference('ticket', before.number) };
  await notify(ctx, before.business_id, { kind: event, params, opens: 'support' });
  await logEvent(ctx, actor, { event, subject_id: before.business_id, details: params });
  return { ...before, ...changes };
}

export async function answerTicket(ctx: Context, actor: Actor, id: string, text: string) {
  const { user_id } = await takeTurn(ctx, actor, id, 'ticket_answered', 'open');
  return addMessage(ctx, { user_id, sender: 'agent', text });
}

export function resolveTicket(ctx: Context, actor: Actor, id: string) {
  return takeTurn(ctx, actor, id, 'ticket_resolved', 'resolved');
}
