import { isDeepStrictEqual } from 'node:util';
import type { Read } from '@agri/core/contract/index';
import { addDays } from '@agri/core/rules/dates';
import { shortDecimal } from '@agri/core/rules/decimal';
import { reference } from '@agri/core/rules/references';
import { LONGEST_WINDOW_DAYS } from '@agri/core/rules/trading';
import { eq } from 'drizzle-orm';
import { type Member, requireRole } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { refuse, refuseField } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { quotes, type Requirement, requirements } from '../../../base/tables/trade';
import { readCommodity } from '../../catalogue/queries';
import { notify } from '../../notifications/notify';
import { readSettings, requirePlatform } from '../../settings/store';
import { requireOrderingOpen } from '../orders/ordering-pause';
import { deliveryPlace } from '../parties';
import { amendRequirement, lockRequirement, requireOpen } from './filling';
import { suppliersMatching } from './matching';

function checkWindow(
  ctx: Context,
  { window_start, window_end }: Pick<Requirement, 'window_start' | 'window_end'>,
): void {
  const earliest = window_start > ctx.today ? window_start : ctx.today;
  const latest = addDays(ctx.today, LONGEST_WINDOW_DAYS);
  if (window_end < earliest) refuseField('window_end', 'too_early', { earliest });
  if (window_end > latest) refuseField('window_end', 'too_late', { latest });
}

async function tellSuppliers(ctx: Context, requirement: Requirement): Promise<void> {
  const { id, number, commodity_id, qty } = requirement;
  await notify(ctx, await suppliersMatching(ctx, requirement), {
    kind: 'requirement_posted',
    params: { requirement: reference('requirement', number), commodity_id, qty },
    opens: 'requirement',
    subject_id: id,
    role: 'supplier',
  });
}

export async function postRequirement(
  ctx: Context,
  actor: Member,
  input: Read<'POST /requirements', 'body'>,
): Promise<string> {
  requireRole(actor, 'buyer');
  const { business } = actor;
  if (business.deletion_requested_at) refuse('party_not_trading');
  requirePlatform(await readSettings(ctx));
  await requireOrderingOpen(ctx, business.id);
  await readCommodity(ctx, input.commodity_id);
  checkWindow(ctx, input);
  const location = await deliveryPlace(ctx, business, input.location);
  const requirement = only(
    await ctx.db
      .insert(requirements)
      .values({ ...input, location, buyer_id: business.id, status: 'open', created_at: ctx.now })
      .returning(),
  );
  await tellSuppliers(ctx, requirement);
  return requirement.id;
}

const lockOwn = (ctx: Context, actor: Member, id: string) =>
  lockRequirement(ctx, id, eq(requirements.buyer_id, actor.business.id));
const isQuoted = async (ctx: Context, id: string) =>
  (await ctx.db.$count(quotes, eq(quotes.requirement_id, id))) > 0;

export async function editRequirement(
  ctx: Context,
  actor: Member,
  id: string,
  input: Read<'PATCH /requirements/:id', 'body'>,
): Promise<void> {
  const before = await lockOwn(ctx, actor, id);
  requireOpen(ctx, before);
  const changes = input.location
    ? { ...input, location: await deliveryPlace(ctx, actor.business, input.location) }
    : input;
  const after = { ...before, ...changes };
  // Suppliers priced these three, so they stand once there is a quote.
  const moved = (['commodity_id', 'grade', 'location'] as const).some(
    (detail) => !isDeepStrictEqual(before[detail], after[detail]),
  );
  if (moved && (await isQuoted(ctx, id))) refuse('requirement_quoted');
  if (after.qty < before.qty_filled)
    refuseField('qty', 'too_small', { min: shortDecimal(before.qty_filled) });
  await readCommodity(ctx, after.commodity_id);
  checkWindow(ctx, after);
  await amendRequirement(ctx, before, changes);
  if (after.commodity_id !== before.commodity_id) await tellSuppliers(ctx, after);
}

export async function closeRequirement(ctx: Context, actor: Member, id: string): Promise<void> {
  const requirement = await lockOwn(ctx, actor, id);
  requireOpen(ctx, requirement);
  await amendRequirement(ctx, requirement, { status: 'closed' });
}

export async function removeIfNeverQuoted(ctx: Context, id: string): Promise<void> {
  if (!(await isQuoted(ctx, id))) await ctx.db.delete(requirements).where(eq(requirements.id, id));
}
