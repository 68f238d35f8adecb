import { LANGUAGE_CODES } from '@agri/core/locales/languages';
import { eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { refuseField } from '../../base/refusal';
import { commodities, type Commodity } from '../../base/tables/catalogue';
import { formatsIn } from '../../base/words';

export function listCommodities(ctx: Context): Promise<Commodity[]> {
  return ctx.db.select().from(commodities).orderBy(commodities.position);
}

export async function readCommodity(ctx: Context, id: string): Promise<Commodity> {
  const [commodity] = await ctx.db.select().from(commodities).where(eq(commodities.id, id));
  return commodity ?? refuseField('commodity_id', 'not_a_choice');
}

const FORMATS = LANGUAGE_CODES.map(formatsIn);

/** Every name that people know it by: one in each language, and its aliases. */
export function namesOf(commodity: Pick<Commodity, 'id' | 'aliases'>): string[] {
  return [...FORMATS.map((formats) => formats.commodity(commodity.id)), ...commodity.aliases];
}
