import { after, DAY } from '@agri/core/rules/dates';
import type { Place } from '@agri/core/rules/places';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { refuseField } from '../../base/refusal';
import type { Business } from '../../base/tables/accounts';
import { commodities } from '../../base/tables/catalogue';
import { readSettings } from '../settings/store';

/**
 * Holds these commodities' standing margins until the transaction ends, so that no lot is priced at one that
 * staff are changing. Comes before any lock on a lot. Gives a function from an id to its commodity.
 */
export async function holdCommodities(ctx: Context, ids: string[]) {
  const held = await ctx.db
    .select()
    .from(commodities)
    .where(inArray(commodities.id, [...new Set(ids)]))
    .for('share');
  return (id: string) =>
    held.find((commodity) => commodity.id === id) ?? refuseField('commodity_id', 'not_a_choice');
}

export function ownAddress({ address_line: line, district, state, pin }: Business): Place {
  return state && pin ? { line, district, state, pin } : refuseField('location', 'required');
}

export async function nextStockCheck(ctx: Context): Promise<Date> {
  return after(ctx.now, (await readSettings(ctx)).stock_check_days * DAY);
}

/** The columns of a lot whose supplier has just vouched for its stock. */
export async function stockConfirmed(ctx: Context) {
  return { stock_confirmed_at: ctx.now, stock_check_at: await nextStockCheck(ctx), stock_to_confirm: false };
}
