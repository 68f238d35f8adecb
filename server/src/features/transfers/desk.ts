import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { and, eq, getTableColumns, isNotNull, isNull, ne, not, type SQL, sql } from 'drizzle-orm';
import type { Context, Queues } from '../../base/context';
import { keyset } from '../../base/paging';
import { found, type Obstacle, obstacle, offer } from '../../base/refusal';
import { businesses } from '../../base/tables/accounts';
import { receivables } from '../../base/tables/receivables';
import { orders } from '../../base/tables/trade';
import { transfers } from '../../base/tables/transfers';
import { onHold } from './start-transfer';

type Query = Read<'GET /ops/transfers', 'query'>;

const awaitingStaff = and(eq(transfers.status, 'created'), eq(transfers.provider, 'bank_transfer'));
const incoming = eq(transfers.direction, 'in');
const outgoing = eq(transfers.direction, 'out');
const unsent = isNull(transfers.sent_at);
const settled = and(ne(transfers.status, 'created'), isNull(transfers.voided_at));

export const STAGES: Record<Query['stage'], SQL | undefined> = {
  reported: and(awaitingStaff, incoming, isNotNull(transfers.utr)),
  unreported: and(awaitingStaff, incoming, isNull(transfers.utr)),
  received: and(incoming, settled),
  to_export: and(awaitingStaff, outgoing, unsent, not(onHold)),
  exported: and(awaitingStaff, outgoing, not(unsent)),
  held: and(eq(transfers.status, 'created'), unsent, onHold),
  paid_out: and(outgoing, settled),
};

const waitingIn = (ctx: Context, where: SQL | undefined) =>
  ctx.db.select({ id: transfers.id }).from(transfers).where(where);

export const transferQueues: Queues = {
  payments: (ctx) => waitingIn(ctx, STAGES.reported),
  payouts: (ctx) => waitingIn(ctx, sql`${STAGES.to_export} or ${STAGES.exported}`),
};

export function deskRows(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({
      ...getTableColumns(transfers),
      business_name: businesses.legal_name,
      bank_ifsc: businesses.bank_ifsc,
      bank_account_last4: businesses.bank_account_last4,
      order: { id: orders.id, number: orders.number },
      held: onHold,
    })
    .from(transfers)
    .innerJoin(businesses, eq(businesses.id, transfers.business_id))
    .leftJoin(receivables, eq(receivables.id, transfers.subject_id))
    .leftJoin(orders, eq(orders.id, sql`coalesce(${receivables.order_id}, ${transfers.subject_id})`))
    .where(where);
}

type DeskRow = Awaited<ReturnType<typeof deskRows>>[number];

export function whyNotSettle(row: DeskRow): Obstacle | null {
  if (row.status !== 'created' || row.provider !== 'bank_transfer') return obstacle('already_decided');
  if (row.direction === 'in' || row.sent_at) return null;
  if (row.held) return obstacle('transfer_held');
  // An overseas buyer has no Indian account for a bank file to name, and is refunded by hand.
  return row.bank_ifsc ? obstacle('transfer_not_exported') : null;
}

function present(language: Language, row: DeskRow) {
  const why = whyNotSettle(row);
  const action = why?.code !== 'already_decided' && why;
  return { ...row, actions: offer(language, { confirm: action, reject: action }) };
}

export async function showAtDesk(ctx: Context, language: Language, id: string) {
  return present(language, found(await deskRows(ctx, eq(transfers.id, id))));
}

export async function listAtDesk(ctx: Context, language: Language, query: Query) {
  const page = keyset(
    query,
    query.stage === 'received' || query.stage === 'paid_out' ? 'desc' : 'asc',
    transfers.number,
  );
  const rows = await deskRows(ctx, and(STAGES[query.stage], page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(
    rows.map((row) => present(language, row)),
    (row) => [row.number],
  );
}
