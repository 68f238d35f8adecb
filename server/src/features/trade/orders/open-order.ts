import { randomUUID } from 'node:crypto';
import type { BasisPoints, Paise } from '@agri/core/rules/money';
import { billFor, marginOf } from '@agri/core/rules/pricing';
import type { Kilograms } from '@agri/core/rules/weight';
import type { Context } from '../../../base/context';
import { refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import type { Business } from '../../../base/tables/accounts';
import { type Order, orders, type Quote } from '../../../base/tables/trade';
import { readSettings, requirePlatform } from '../../settings/store';

/** The columns of an order that follow from its present quote. */
export function pricedBy(quote: Quote, qty: Kilograms) {
  const buyer_price: Paise = quote.buyer_price ?? refuse('quote_being_priced');
  const { id: quote_id, supplier_price, expires_at } = quote;
  return {
    quote_id,
    expires_at,
    buyer_price,
    supplier_price,
    margin_pct: marginOf(buyer_price, supplier_price),
    ...billFor(qty, { ...quote, buyer_price }),
  };
}

interface Purchase {
  qty: Kilograms;
  supplier: Business;
  /** The commodity's rate, which a registered supplier charges even on goods for export. */
  gst_pct: BasisPoints;
}

/** Makes a `quoted` order, which reserves nothing. */
export async function openOrder(
  ctx: Context,
  quote: Quote,
  { qty, supplier, gst_pct }: Purchase,
): Promise<Order> {
  const platform = requirePlatform(await readSettings(ctx));
  return only(
    await ctx.db
      .insert(orders)
      .values({
        ...quote,
        ...pricedBy(quote, qty),
        id: quote.order_id ?? randomUUID(),
        number: undefined,
        qty,
        supplier_gst_pct: supplier.gstin ? gst_pct : 0,
        purchase_within_state: supplier.state === platform.location.state,
        status: 'quoted',
        created_at: ctx.now,
      })
      .returning(),
  );
}
