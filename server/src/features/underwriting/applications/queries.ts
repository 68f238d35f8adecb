import type { Read } from '@agri/core/contract/index';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { found, offer } from '../../../base/refusal';
import { businesses } from '../../../base/tables/accounts';
import { creditApplications } from '../../../base/tables/underwriting';
import { lineOf } from '../../credit/lines';
import { readSettings } from '../../settings/store';
import { linkTo } from '../../uploads/links';
import { dossierOf, queueOf, type QueueQuery } from '../desk';
import { presentStatement } from '../statements/present-statement';
import { whyNotApply } from './apply-for-credit';
import { whyNotApprove } from './decide-application';

export async function listOwnApplications(
  ctx: Context,
  { business, language }: Member,
  query: Read<'GET /credit-applications', 'query'>,
) {
  const paging = keyset(query, 'desc', creditApplications.number);
  const rows = await ctx.db
    .select()
    .from(creditApplications)
    .where(and(eq(creditApplications.business_id, business.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  // A first approval promises nothing, so the applicant sees neither its figure nor its reason.
  const shown = rows.map((row) => (row.decided_at ? row : { ...row, approved_limit: null, reason: null }));
  return {
    ...paging.pageOf(shown, ({ number }) => [number]),
    current_limit: (await lineOf(ctx, business.id))?.limit ?? 0,
    actions: offer(language, { apply: await whyNotApply(ctx, business) }),
  };
}

export async function listApplicationQueue(ctx: Context, query: QueueQuery) {
  const queue = queueOf(creditApplications, query);
  const rows = await ctx.db
    .select({
      ...getTableColumns(creditApplications),
      legal_name: businesses.legal_name,
      district: businesses.district,
    })
    .from(creditApplications)
    .innerJoin(businesses, eq(businesses.id, creditApplications.business_id))
    .where(queue.where)
    .orderBy(...queue.orderBy)
    .limit(queue.limit);
  return queue.pageOf(rows, ({ number }) => [number]);
}

export async function readApplication(ctx: Context, actor: Actor, id: string) {
  const { application, business } = found(
    await ctx.db
      .select({ application: creditApplications, business: businesses })
      .from(creditApplications)
      .innerJoin(businesses, eq(businesses.id, creditApplications.business_id))
      .where(eq(creditApplications.id, id)),
  );
  const { status, statement_path, decided_at } = application;
  const inTheWay = !decided_at && (await whyNotApprove(ctx, actor, application, business));
  return {
    ...application,
    ...(await dossierOf(ctx, actor, business)),
    statement: presentStatement(actor.language, application.statement),
    statement_file: statement_path ? linkTo(ctx, statement_path) : null,
    second_approval_above: (await readSettings(ctx)).second_approval_above,
    actions: offer(actor.language, {
      approve: status === 'waiting' && inTheWay,
      confirm: status === 'second_approval' && inTheWay,
      decline: !decided_at && null,
    }),
  };
}
