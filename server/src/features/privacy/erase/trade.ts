import { eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../../../base/context';
import { disputes, shipments, weightSettlements } from '../../../base/tables/delivery';
import { lots, qualityProofs } from '../../../base/tables/lots';
import { orders, quotes, requirements } from '../../../base/tables/trade';
import { removeUploads } from '../../uploads/store-upload';
import { ERASED } from './blanks';

const withoutStreet = (place: PgColumn) => sql`${place} || jsonb_build_object('line', ${ERASED}::text)`;

const ordersWhere = ({ db }: Context, which: SQL | undefined) =>
  db.select({ id: orders.id }).from(orders).where(which);

/** Staff can add a side's slips and photos for it, so they are found from the orders and not by who uploaded them. */
async function removeEvidence(ctx: Context, bought: SQL, sold: SQL): Promise<void> {
  const { db } = ctx;
  const received = inArray(shipments.order_id, ordersWhere(ctx, bought));
  const loaded = inArray(shipments.order_id, ordersWhere(ctx, sold));
  const raised = inArray(disputes.order_id, ordersWhere(ctx, bought));
  const answered = inArray(disputes.order_id, ordersWhere(ctx, sold));

  const files = [
    ...(await db.select({ slip: shipments.weighbridge_slip }).from(shipments).where(received)),
    ...(await db.select({ slip: shipments.loading_slip }).from(shipments).where(loaded)),
    ...(await db
      .select({ photos: disputes.photos, report: disputes.lab_report })
      .from(disputes)
      .where(raised)),
    ...(await db.select({ files: disputes.reply_files }).from(disputes).where(answered)),
  ].flatMap((row) => Object.values<string | string[] | null>(row).flat());
  await removeUploads(
    ctx,
    files.filter((path) => path !== null),
  );

  await db.update(shipments).set({ weighbridge_slip: null, driver_phone: null }).where(received);
  await db.update(shipments).set({ loading_slip: null, driver_phone: null }).where(loaded);
  await db.update(disputes).set({ photos: [], lab_report: null }).where(raised);
  await db.update(disputes).set({ reply_files: [] }).where(answered);
}

/** Whoever typed them, the words on an order may name either side. */
async function eraseWords(ctx: Context, theirs: SQL | undefined): Promise<void> {
  const { db } = ctx;
  await db.update(orders).set({ cancel_reason: null }).where(theirs);
  await db
    .update(disputes)
    .set({ reason: ERASED, reply: null, resolution_note: null })
    .where(inArray(disputes.order_id, ordersWhere(ctx, theirs)));
  await db
    .update(weightSettlements)
    .set({ review_note: null })
    .where(inArray(weightSettlements.order_id, ordersWhere(ctx, theirs)));
}

/** Goods, weights, prices and districts stay, so the other side keeps its history. */
export async function anonymiseTrade(ctx: Context, id: string): Promise<void> {
  const { db } = ctx;
  const bought = eq(orders.buyer_id, id);
  const sold = eq(orders.supplier_id, id);
  await removeEvidence(ctx, bought, sold);
  await eraseWords(ctx, or(bought, sold));

  for (const table of [requirements, quotes, orders])
    await db
      .update(table)
      .set({ location: withoutStreet(table.location) })
      .where(eq(table.buyer_id, id));
  await db
    .update(orders)
    .set({ pickup: withoutStreet(orders.pickup) })
    .where(sold);
  await db
    .update(quotes)
    .set({ pickup: withoutStreet(quotes.pickup), proofs: [] })
    .where(eq(quotes.supplier_id, id));

  await db.delete(qualityProofs).where(eq(qualityProofs.supplier_id, id));
  await db
    .update(lots)
    .set({
      location: withoutStreet(lots.location),
      proof_count: 0,
      photo_path: null,
      lab_tested_on: null,
      moisture_pct: null,
    })
    .where(eq(lots.supplier_id, id));
}
