import type { Read } from '@agri/core/contract/index';
import { rupees } from '@agri/core/rules/money';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import { logEvent } from '../../../base/audit-log';
import type { Context } from '../../../base/context';
import { keyset } from '../../../base/paging';
import { found, refuse, refuseField } from '../../../base/refusal';
import { businesses } from '../../../base/tables/accounts';
import { creditLines } from '../../../base/tables/credit';
import { lockBusiness } from '../../accounts/business/rows';
import { notify } from '../../notifications/notify';
import { grantLimit } from '../lines';
import { borrower, borrowerMatching } from './borrowers';

export function deskLines(ctx: Context, where: SQL | undefined) {
  return ctx.db
    .select({ ...getTableColumns(creditLines), borrower })
    .from(creditLines)
    .innerJoin(businesses, eq(businesses.id, creditLines.buyer_id))
    .where(and(eq(creditLines.status, 'approved'), where));
}

export async function listLines(ctx: Context, query: Read<'GET /ops/credit-lines', 'query'>) {
  const paging = keyset(query, 'desc', creditLines.number);
  const rows = await deskLines(ctx, and(borrowerMatching(query.search), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  return paging.pageOf(rows, (line) => [line.number]);
}

async function readDeskLine(ctx: Context, id: string) {
  return found(await deskLines(ctx, eq(creditLines.id, id)));
}

async function lockLine(ctx: Context, id: string) {
  await lockBusiness(ctx, (await readDeskLine(ctx, id)).buyer_id);
  return readDeskLine(ctx, id);
}

export async function setFrozen(ctx: Context, actor: Actor, id: string, frozen: boolean, reason: string) {
  const line = await lockLine(ctx, id);
  if (frozen === (line.frozen_at !== null)) refuse('already_decided');
  const changes = frozen
    ? { frozen_at: ctx.now, freeze_reason: reason }
    : { frozen_at: null, freeze_reason: null };
  await ctx.db.update(creditLines).set(changes).where(eq(creditLines.id, id));

  const kind = frozen ? 'line_frozen' : 'line_unfrozen';
  await logEvent(ctx, actor, { event: kind, subject_id: id, reason });
  await notify(ctx, line.buyer_id, { kind, opens: 'finance', role: 'buyer', urgent: frozen });
  return { ...line, ...changes };
}

/** A limit rises only on the borrower's application. */
export async function cutLimit(
  ctx: Context,
  actor: Actor,
  id: string,
  { limit, reason }: Read<'POST /ops/credit-lines/:id/cut', 'body'>,
) {
  const line = await lockLine(ctx, id);
  if (line.used >= line.limit) refuse('nothing_to_cut');
  if (limit >= line.limit) refuseField('limit', 'too_big', { max: rupees(line.limit - 1) });
  if (limit < line.used) refuseField('limit', 'too_small', { min: rupees(line.used) });
  await grantLimit(ctx, line.buyer_id, limit, line.annual_turnover);

  await logEvent(ctx, actor, { event: 'line_cut', subject_id: id, reason, details: { limit } });
  await notify(ctx, line.buyer_id, {
    kind: 'line_cut',
    params: { limit },
    opens: 'finance',
    role: 'buyer',
    urgent: true,
  });
  return { ...line, limit };
}
