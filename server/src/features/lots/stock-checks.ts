import { reference } from '@agri/core/rules/references';
import { and, eq, inArray, lte } from 'drizzle-orm';
import type { Member } from '../../base/actor';
import type { Context } from '../../base/context';
import { deadline } from '../../base/jobs';
import { lots } from '../../base/tables/lots';
import { notify } from '../notifications/notify';
import { nextStockCheck, stockConfirmed } from './listing-terms';
import { lockOwnLots } from './own-lots';

export async function confirmStock(ctx: Context, actor: Member, ids: string[]) {
  const own = await lockOwnLots(ctx, actor, ids);
  await ctx.db
    .update(lots)
    .set(await stockConfirmed(ctx))
    .where(inArray(lots.id, ids));
  return { changed: own.length };
}

const due = (ctx: Context) => and(eq(lots.status, 'live'), lte(lots.stock_check_at, ctx.now));

/** A harvest's lots fall due together, so their supplier is asked about all of them in one notice. */
export const askAboutStock = deadline(
  'ask about stock',
  lots,
  due,
  async (ctx, { id, number, supplier_id }) => {
    const asked = await ctx.db
      .update(lots)
      .set({ stock_to_confirm: true, stock_check_at: await nextStockCheck(ctx) })
      .where(and(eq(lots.supplier_id, supplier_id), due(ctx)))
      .returning({ id: lots.id });
    const params = { lot: reference('lot', number), lots: asked.length };
    await notify(ctx, supplier_id, {
      kind: asked.length > 1 ? 'stock_checks' : 'stock_check',
      params,
      opens: 'lot',
      subject_id: id,
      role: 'supplier',
    });
  },
);
