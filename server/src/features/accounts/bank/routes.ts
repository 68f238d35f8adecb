import { and, eq, getTableColumns } from 'drizzle-orm';
import { preparedRoute, route } from '../../../base/http/route';
import { keyset } from '../../../base/paging';
import { ensureClear, found } from '../../../base/refusal';
import { bankChanges, businesses } from '../../../base/tables/accounts';
import { linkTo } from '../../uploads/links';
import { RESEND_SECONDS, sendCode } from '../sign-in/codes';
import { findRelated, readBusinessFile } from '../verification/business-file';
import { awaitsApproval, decideBankChange, withdrawBankChange } from './close-bank-change';
import { requestBankChange, vetBankChange, whyNotChangeBank } from './request-bank-change';

export const bankRoutes = [
  preparedRoute(
    'POST /business/bank-change/code',
    (ctx, { actor, language, address }) => {
      ensureClear(whyNotChangeBank(actor.business));
      return sendCode(ctx.services, 'bank_change', { phone: actor.user.phone, language, address });
    },
    () => ({ resend_in_seconds: RESEND_SECONDS }),
  ),

  preparedRoute(
    'POST /business/bank-change',
    (ctx, { actor, body }) => vetBankChange(ctx, actor, body),
    (ctx, { actor, body }) => requestBankChange(ctx, actor, body),
  ),

  route('DELETE /business/bank-change', (ctx, { actor }) => withdrawBankChange(ctx, actor)),

  route('GET /ops/bank-changes', async (ctx, { query }) => {
    const paging = keyset(query, 'asc', bankChanges.number);
    const rows = await ctx.db
      .select({ ...getTableColumns(bankChanges), legal_name: businesses.legal_name })
      .from(bankChanges)
      .innerJoin(businesses, eq(businesses.id, bankChanges.business_id))
      .where(and(awaitsApproval, paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    return paging.pageOf(rows, (row) => [row.number]);
  }),

  route('GET /ops/bank-changes/:id', async (ctx, { params, language }) => {
    const change = found(await ctx.db.select().from(bankChanges).where(eq(bankChanges.id, params.id)));
    return {
      ...change,
      business: await readBusinessFile(ctx, language, change.business_id),
      documents: change.paper_paths.map((path) => linkTo(ctx, path)),
      related: await findRelated(ctx, { ...change, id: change.business_id, pan: null }),
    };
  }),

  route('POST /ops/bank-changes/:id/approve', (ctx, { actor, params, body }) =>
    decideBankChange(ctx, actor, params.id, { status: 'approved', ...body }),
  ),

  route('POST /ops/bank-changes/:id/reject', (ctx, { actor, params, body }) =>
    decideBankChange(ctx, actor, params.id, { status: 'rejected', ...body }),
  ),
];
