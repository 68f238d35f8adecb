import { and, isNotNull } from 'drizzle-orm';
import { route } from '../../base/http/route';
import { keyset } from '../../base/paging';
import { businesses } from '../../base/tables/accounts';
import { readBusinessFile } from '../accounts/verification/business-file';
import { reinstate, releasePayouts, suspend } from './suspend';

const decision = (name: 'suspend' | 'reinstate' | 'release-payouts', decide: typeof suspend) =>
  route(`POST /ops/businesses/:id/${name}`, async (ctx, { actor, params, body, language }) => {
    await decide(ctx, actor, params.id, body.reason);
    return readBusinessFile(ctx, language, params.id);
  });

export const suspensionRoutes = [
  decision('suspend', suspend),
  decision('reinstate', reinstate),
  decision('release-payouts', releasePayouts),

  route('GET /ops/payout-holds', async (ctx, { query }) => {
    const paging = keyset(query, 'asc', businesses.payouts_held_at, businesses.number);
    const rows = await ctx.db
      .select()
      .from(businesses)
      .where(and(isNotNull(businesses.payouts_held_at), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.pageOf(rows, (row) => [row.payouts_held_at ?? ctx.now, row.number]);
  }),
];
