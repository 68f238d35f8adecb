import { after, MINUTE } from '@agri/core/rules/dates';
import { and, type Column, eq, isNull, lt, lte, not, or, sql } from 'drizzle-orm';
import { type Context, transact } from '../../base/context';
import { deadline } from '../../base/jobs';
import { only } from '../../base/rows';
import { businesses } from '../../base/tables/accounts';
import { type Transfer, transfers } from '../../base/tables/transfers';
import { PURPOSES } from './purposes';
import { settleTransfer } from './settle-transfer';

const STUCK_AFTER = MINUTE;

/** Nothing goes out to a business that was suspended, or whose new bank account awaits approval. */
export const payoutsHeld = (businessId: Column) => sql`exists (
  select from ${businesses} payee where payee.id = ${businessId}
  and (payee.payouts_held_at is not null or payee.bank_change_requested_at is not null))`;

export const onHold = sql<boolean>`(${transfers.direction} = 'out' and ${payoutsHeld(transfers.business_id)})`;

/** The second step: asks the provider once the intent has committed. Asking again is safe, since its id is the key. */
export function askProvider(ctx: Context, { id, purpose, subject_id, amount }: Transfer): void {
  const { services } = ctx;
  ctx.afterCommit(async () => {
    const { status, reference } = await services.provider[PURPOSES[purpose].move](subject_id, amount, id);
    if (status !== 'created')
      await transact(services, (next) => settleTransfer(next, id, { status, provider_reference: reference }));
  });
}

/** Bank transfers leave through the finance desk instead. */
const automatic = and(eq(transfers.status, 'created'), eq(transfers.provider, 'local'));

async function send(ctx: Context, transfer: Transfer): Promise<Transfer> {
  const [sent] = await ctx.db
    .update(transfers)
    .set({ sent_at: ctx.now })
    .where(and(eq(transfers.id, transfer.id), automatic, or(not(isNull(transfers.sent_at)), not(onHold))))
    .returning();
  if (sent) askProvider(ctx, sent);
  return sent ?? transfer;
}

/** The first step of moving money: records the intent in the caller's transaction. */
export async function startTransfer(
  ctx: Context,
  intent: Pick<Transfer, 'purpose' | 'subject_id' | 'business_id' | 'amount'>,
): Promise<Transfer> {
  const transfer = only(
    await ctx.db
      .insert(transfers)
      .values({
        ...intent,
        direction: PURPOSES[intent.purpose].direction,
        status: 'created',
        provider: ctx.services.provider.name,
        created_at: ctx.now,
      })
      .returning(),
  );
  return send(ctx, transfer);
}

/** Sends what a hold kept back, and finishes what a crash or a silent provider left half done. */
export const sweepTransfers = deadline(
  'sweep transfers',
  transfers,
  (ctx) =>
    and(
      automatic,
      or(and(isNull(transfers.sent_at), not(onHold)), lt(transfers.sent_at, after(ctx.now, -STUCK_AFTER))),
    ),
  send,
);

export const retryRefunds = deadline(
  'retry refunds',
  transfers,
  (ctx) => lte(transfers.retry_at, ctx.now),
  async (ctx, { id, purpose, subject_id, business_id, amount }) => {
    await ctx.db.update(transfers).set({ retry_at: null }).where(eq(transfers.id, id));
    await startTransfer(ctx, { purpose, subject_id, business_id, amount });
  },
);
