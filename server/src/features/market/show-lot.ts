import type { StateCode } from '@agri/core/rules/places';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../../base/actor';
import type { Context } from '../../base/context';
import { found, type Obstacle, obstacle, offer, refuse } from '../../base/refusal';
import { prepared } from '../../base/rows';
import { businesses } from '../../base/tables/accounts';
import { commodities } from '../../base/tables/catalogue';
import { lots, supplierTallies } from '../../base/tables/lots';
import { readOwnLot } from '../lots/own-lots';
import { approvedProofs, showProofs, thumbnailOfLot } from '../lots/proof-copies';
import { recordFrom } from '../lots/supplier-records';
import { readSettings } from '../settings/store';
import { areRelated } from '../trade/parties';
import { deliveredTerms } from './delivered-terms';
import { marketColumns } from './list-market';

const { id, legal_name, type, status, verified_at, pan, bank_account_digest } = businesses;

const lotWithSupplier = prepared((db) =>
  db
    .select({
      ...marketColumns,
      on_market: lots.on_market,
      stock_confirmed_at: lots.stock_confirmed_at,
      supplier: { id, legal_name, type, status, verified_at, pan, bank_account_digest },
      tally: supplierTallies,
    })
    .from(lots)
    .innerJoin(businesses, eq(businesses.id, lots.supplier_id))
    .innerJoin(commodities, eq(commodities.id, lots.commodity_id))
    .leftJoin(supplierTallies, eq(supplierTallies.supplier_id, lots.supplier_id))
    .where(eq(lots.id, sql.placeholder('id'))),
);

export async function showLot(ctx: Context, actor: Actor, lotId: string, to: StateCode | undefined) {
  const lot = found(await lotWithSupplier(ctx.db, { id: lotId }));
  const { business } = actor;
  if (business?.id === lot.supplier.id) return readOwnLot(ctx, { ...actor, business }, lotId);
  if (lot.status === 'draft' || lot.supplier.status !== 'verified') refuse('not_found');

  // An unverified business is not stopped here: its request opens the verification prompt.
  function whyNotRequest(): Obstacle | null {
    if (!lot.on_market) return obstacle('lot_off_market');
    if (business && areRelated(business, lot.supplier)) return obstacle('lot_is_own');
    return !business || business.roles.includes('buyer')
      ? null
      : obstacle('wrong_role', { context: 'buyer' });
  }

  return {
    ...lot,
    ...deliveredTerms(actor, await readSettings(ctx), lot, to),
    view: 'market' as const,
    location: lot,
    thumbnail_url: thumbnailOfLot(ctx, lot),
    proofs: lot.proof_count ? await showProofs(ctx, await approvedProofs(ctx, lotId)) : [],
    supplier_record: recordFrom(lot.tally),
    actions: offer(actor.language, { request: !actor.user.staff && whyNotRequest() }),
  };
}
