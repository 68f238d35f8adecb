import type { Paise } from '@agri/core/rules/money';
import { eq, ne } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { only } from '../../base/rows';
import { creditLimits, type CreditLine, creditLines } from '../../base/tables/credit';

export async function lineOf(ctx: Context, buyerId: string): Promise<CreditLine | undefined> {
  const [line] = await ctx.db.select().from(creditLines).where(eq(creditLines.buyer_id, buyerId));
  return line;
}

export function availableOn(line: CreditLine | undefined): Paise {
  return line ? Math.max(0, line.limit - line.used) : 0;
}

/** Follows an application. Asking for more, or being refused more, leaves an approved line alone. */
export async function markLine(
  ctx: Context,
  buyer_id: string,
  status: 'applied' | 'declined',
  annual_turnover: Paise,
): Promise<void> {
  await ctx.db
    .insert(creditLines)
    .values({ buyer_id, status, annual_turnover, created_at: ctx.now })
    .onConflictDoUpdate({
      target: creditLines.buyer_id,
      set: { status, annual_turnover },
      setWhere: ne(creditLines.status, 'approved'),
    });
}

/** Sets the limit from today, and keeps the earlier ones for the line's usage over time. */
export async function grantLimit(
  ctx: Context,
  buyer_id: string,
  limit: Paise,
  annual_turnover: Paise,
): Promise<CreditLine> {
  const granted = { status: 'approved', limit, annual_turnover } as const;
  const line = only(
    await ctx.db
      .insert(creditLines)
      .values({ ...granted, buyer_id, created_at: ctx.now })
      .onConflictDoUpdate({ target: creditLines.buyer_id, set: granted })
      .returning(),
  );
  await ctx.db
    .insert(creditLimits)
    .values({ line_id: line.id, from_on: ctx.today, limit })
    .onConflictDoUpdate({ target: [creditLimits.line_id, creditLimits.from_on], set: { limit } });
  return line;
}
