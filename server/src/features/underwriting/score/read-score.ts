import { addMonths, monthOf } from '@agri/core/rules/dates';
import { SCORED_MONTHS } from '@agri/core/rules/score/inputs';
import { and, eq, gte } from 'drizzle-orm';
import type { Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { creditScores } from '../../../base/tables/underwriting';
import { requireFlag } from '../../settings/store';
import { presentScore } from './present-score';
import { scoreBusiness } from './score-business';

async function historyOf(ctx: Context, business_id: string) {
  const from = addMonths(`${monthOf(ctx.today)}-01`, 1 - SCORED_MONTHS);
  const changes = await ctx.db
    .select({ scored_on: creditScores.scored_on, score: creditScores.score })
    .from(creditScores)
    .where(and(eq(creditScores.business_id, business_id), gte(creditScores.checked_on, from)))
    .orderBy(creditScores.scored_on);
  return Array.from({ length: SCORED_MONTHS }, (_, index) => {
    const month = monthOf(addMonths(from, index));
    return { month, score: changes.findLast(({ scored_on }) => monthOf(scored_on) <= month)?.score ?? null };
  });
}

export async function readScore(ctx: Context, { business, language }: Member) {
  await requireFlag(ctx, 'credit_score');
  const inputs = await scoreBusiness(ctx, business);
  return { ...presentScore(language, inputs, ctx.today), history: await historyOf(ctx, business.id) };
}
