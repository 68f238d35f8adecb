import { and, eq, isNull } from 'drizzle-orm';
import { route } from '../../../base/http/route';
import { keyset } from '../../../base/paging';
import { businesses } from '../../../base/tables/accounts';
import { readBusinessFile } from './business-file';
import { changePhone } from './change-phone';
import { rejectBusiness, verifyBusiness } from './decide-verification';

export const awaitsVerification = and(
  eq(businesses.status, 'pending_verification'),
  isNull(businesses.deleted_at),
);

export const verificationRoutes = [
  route('GET /ops/verifications', async (ctx, { query }) => {
    const paging = keyset(query, 'asc', businesses.submitted_at, businesses.number);
    const rows = await ctx.db
      .select()
      .from(businesses)
      .where(and(awaitsVerification, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.pageOf(rows, (row) => [row.submitted_at, row.number]);
  }),

  route('GET /ops/businesses/:id', (ctx, { params, language }) => readBusinessFile(ctx, language, params.id)),

  route('POST /ops/businesses/:id/verify', async (ctx, { actor, params, body, language }) => {
    await verifyBusiness(ctx, actor, params.id, body);
    return readBusinessFile(ctx, language, params.id);
  }),

  route('POST /ops/businesses/:id/reject', async (ctx, { actor, params, body, language }) => {
    await rejectBusiness(ctx, actor, params.id, body.reason);
    return readBusinessFile(ctx, language, params.id);
  }),

  route('POST /ops/businesses/:id/phone', async (ctx, { actor, params, body, language }) => {
    await changePhone(ctx, actor, params.id, body);
    return readBusinessFile(ctx, language, params.id);
  }),
];
