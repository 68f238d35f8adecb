import type { Read } from '@agri/core/contract/index';
import { after, MINUTE } from '@agri/core/rules/dates';
import type { Kilograms } from '@agri/core/rules/weight';
import { and, eq } from 'drizzle-orm';
import { type Member, requireRole } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import { lots } from '../../../base/tables/lots';
import { quotes, type Requirement } from '../../../base/tables/trade';
import { readBusiness } from '../../accounts/business/rows';
import { readCommodity } from '../../catalogue/queries';
import { ownAddress } from '../../lots/listing-terms';
import { approvedProofs } from '../../lots/proof-copies';
import { readSettings } from '../../settings/store';
import { requireFitToTrade, requireSide } from '../parties';
import { lockRequirement, remainderOf, requireOpen } from '../requirements/filling';
import { matchingSupplier } from '../requirements/matching';
import { lockOpenQuote } from './find-quote';
import { endQuotes, submitQuote, termsOfSale } from './quote-rows';

type Terms = Omit<Read<'POST /quotes', 'body'>, 'requirement_id'>;

async function namedLot(
  ctx: Context,
  actor: Member,
  { commodity_id }: Requirement,
  id: string,
  qty: Kilograms,
) {
  const usable = and(
    eq(lots.id, id),
    eq(lots.supplier_id, actor.business.id),
    eq(lots.commodity_id, commodity_id),
    eq(lots.status, 'live'),
  );
  const [lot = refuseField('lot_id', 'not_a_choice')] = await ctx.db
    .select()
    .from(lots)
    .where(usable)
    .for('share');
  if (qty > lot.qty_available) refuseField('qty', 'above_available', { available: lot.qty_available });
  return lot;
}

async function quoteOn(
  ctx: Context,
  actor: Member,
  requirement: Requirement,
  { lot_id, qty, supplier_price }: Terms,
): Promise<string> {
  const { business: supplier } = actor;
  requireOpen(ctx, requirement);
  const buyer = await readBusiness(ctx, requirement.buyer_id);
  requireFitToTrade(buyer, supplier);
  if (qty > remainderOf(requirement))
    refuseField('qty', 'above_needed', { needed: remainderOf(requirement) });
  const lot = lot_id ? await namedLot(ctx, actor, requirement, lot_id, qty) : undefined;
  const commodity = await readCommodity(ctx, requirement.commodity_id);

  const { id } = await submitQuote(ctx, {
    ...(await termsOfSale(
      ctx,
      buyer,
      commodity,
      lot?.location ?? ownAddress(supplier),
      requirement.location,
    )),
    requirement_id: requirement.id,
    lot_id,
    buyer_id: buyer.id,
    supplier_id: supplier.id,
    commodity_id: commodity.id,
    grade: (lot ?? requirement).grade,
    variety: lot?.variety,
    proofs: lot ? await approvedProofs(ctx, lot.id) : [],
    qty,
    supplier_price,
    proposed_by: 'supplier',
    status: 'submitted',
    price_due_at: after(ctx.now, (await readSettings(ctx)).auto_pricing_minutes * MINUTE),
  });
  return id;
}

export async function quoteOnRequirement(
  ctx: Context,
  actor: Member,
  input: Read<'POST /quotes', 'body'>,
): Promise<string> {
  requireRole(actor, 'supplier');
  return quoteOn(
    ctx,
    actor,
    await lockRequirement(ctx, input.requirement_id, matchingSupplier(ctx, actor.business)),
    input,
  );
}

/** A revision is a new quote, with its own 48 hours, so a buyer can never accept terms that it has not seen. */
export async function reviseQuote(
  ctx: Context,
  actor: Member,
  id: string,
  changes: Read<'PATCH /quotes/:id', 'body'>,
): Promise<string> {
  const { quote, requirement = refuse('quote_belongs_to_order'), side } = await lockOpenQuote(ctx, actor, id);
  requireSide(side, 'supplier');
  await endQuotes(ctx, eq(quotes.id, id), 'replaced');
  return quoteOn(ctx, actor, requirement, { ...quote, lot_id: quote.lot_id ?? undefined, ...changes });
}
