import { type Kilograms, MIN_ORDER } from '@agri/core/rules/weight';
import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { found, refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { quotes, type Requirement, requirements } from '../../../base/tables/trade';
import { endQuotes } from '../quotes/quote-rows';

export const stillWanted = (ctx: Context) =>
  and(eq(requirements.status, 'open'), gte(requirements.window_end, ctx.today));

/** A window that has passed closes it on every read, whether or not its job has run. */
export function statusAsOfNow(ctx: Context, { status, window_end }: Requirement): Requirement['status'] {
  return status === 'open' && window_end < ctx.today ? 'closed' : status;
}

export const remainderOf = ({ qty, qty_filled }: Requirement): Kilograms => qty - qty_filled;

/** A requirement's lock covers its quotes too. */
export async function lockRequirement(ctx: Context, id: string, visible?: SQL): Promise<Requirement> {
  return found(
    await ctx.db
      .select()
      .from(requirements)
      .where(and(eq(requirements.id, id), visible))
      .for('no key update'),
  );
}

export function requireOpen(ctx: Context, requirement: Requirement): void {
  const status = statusAsOfNow(ctx, requirement);
  if (status !== 'open') refuse('requirement_not_open', { context: status });
}

/** Saves a change, after which a requirement that is not closed is filled if less than a bulk order remains. */
export async function amendRequirement(
  ctx: Context,
  requirement: Requirement,
  changes: Partial<Requirement>,
): Promise<Requirement> {
  const changed = { ...requirement, ...changes };
  const status =
    changed.status === 'closed' ? 'closed' : remainderOf(changed) < MIN_ORDER ? 'filled' : 'open';
  if (status !== 'open')
    await endQuotes(ctx, eq(quotes.requirement_id, requirement.id), `requirement_${status}`);
  return only(
    await ctx.db
      .update(requirements)
      .set({ ...changes, status })
      .where(eq(requirements.id, requirement.id))
      .returning(),
  );
}

export async function giveBackPart(ctx: Context, id: string, qty: Kilograms): Promise<void> {
  const requirement = await lockRequirement(ctx, id);
  await amendRequirement(ctx, requirement, { qty_filled: requirement.qty_filled - qty });
}
