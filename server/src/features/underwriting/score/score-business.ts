import { bandOf } from '@agri/core/rules/score/bands';
import type { ScoreInputs } from '@agri/core/rules/score/inputs';
import { RULE_VERSION, scoreOf } from '@agri/core/rules/score/score';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import type { Business } from '../../../base/tables/accounts';
import { creditScores } from '../../../base/tables/underwriting';
import { notify } from '../../notifications/notify';
import { flagsOf, readSettings } from '../../settings/store';
import { gatherInputs } from './gather-inputs';

async function tellOfNewBand(
  ctx: Context,
  business_id: string,
  was: number | null,
  score: number | null,
): Promise<void> {
  if (score === null || (was !== null && bandOf(was) === bandOf(score))) return;
  if (!flagsOf(await readSettings(ctx)).credit_score) return;
  const kind = was === null ? 'score_ready' : score > was ? 'score_rose' : 'score_fell';
  await notify(ctx, business_id, { kind, params: { score, band: bandOf(score) }, opens: 'score' });
}

/** Works out today's score, and keeps it if it has moved. Every score that anyone sees or lends on comes from here. */
export async function scoreBusiness(ctx: Context, business: Business): Promise<ScoreInputs> {
  const inputs = await gatherInputs(ctx, business);
  const score = scoreOf(inputs)?.score ?? null;
  const own = eq(creditScores.business_id, business.id);
  const [last] = await ctx.db
    .select()
    .from(creditScores)
    .where(own)
    .orderBy(desc(creditScores.scored_on))
    .limit(1);

  if (last?.score === score && last.rule_version === RULE_VERSION) {
    if (last.checked_on < ctx.today) {
      await ctx.db
        .update(creditScores)
        .set({ checked_on: ctx.today })
        .where(and(own, eq(creditScores.scored_on, last.scored_on)));
    }
    return inputs;
  }

  const set = { score, inputs, rule_version: RULE_VERSION };
  const stored = await ctx.db
    .insert(creditScores)
    .values({ ...set, business_id: business.id, scored_on: ctx.today, checked_on: ctx.today })
    .onConflictDoUpdate({
      target: [creditScores.business_id, creditScores.scored_on],
      set,
      setWhere: sql`(${creditScores.score}, ${creditScores.rule_version}) is distinct from (excluded.score, excluded.rule_version)`,
    })
    .returning({ score: creditScores.score });
  // Of two requests that find the same change, only the one that stored it tells the business.
  if (stored.length > 0) await tellOfNewBand(ctx, business.id, last?.score ?? null, score);
  return inputs;
}
