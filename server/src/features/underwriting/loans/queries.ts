import { bandOf } from '@agri/core/rules/score/bands';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Actor, Member } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { found, offer } from '../../../base/refusal';
import { businesses } from '../../../base/tables/accounts';
import { loanReviews } from '../../../base/tables/underwriting';
import { borrowingBars } from '../../credit/borrowing-bars';
import { barredForStaff, dossierOf, queueOf, type QueueQuery } from '../desk';
import { assessBorrower } from './assess-borrower';

export async function readOffer(ctx: Context, { business, language }: Member) {
  const assessment = await assessBorrower(ctx, business, language);
  const payout = { band: bandOf(assessment.score ?? 0), bank_account_last4: business.bank_account_last4 };
  return { ...assessment, offer: assessment.offer && { ...assessment.offer, ...payout } };
}

export async function listReviewQueue(ctx: Context, query: QueueQuery) {
  const queue = queueOf(loanReviews, query);
  const rows = await ctx.db
    .select({
      ...getTableColumns(loanReviews),
      legal_name: businesses.legal_name,
      district: businesses.district,
    })
    .from(loanReviews)
    .innerJoin(businesses, eq(businesses.id, loanReviews.business_id))
    .where(queue.where)
    .orderBy(...queue.orderBy)
    .limit(queue.limit);
  return queue.pageOf(rows, ({ number }) => [number]);
}

export async function readReview(ctx: Context, actor: Actor, id: string) {
  const { review, business } = found(
    await ctx.db
      .select({ review: loanReviews, business: businesses })
      .from(loanReviews)
      .innerJoin(businesses, eq(businesses.id, loanReviews.business_id))
      .where(eq(loanReviews.id, id)),
  );
  const waits = !review.decided_at;
  return {
    ...review,
    ...(await dossierOf(ctx, actor, business)),
    actions: offer(actor.language, {
      approve: waits && barredForStaff(actor, await borrowingBars(ctx, business, 'instant')),
      decline: waits && null,
    }),
  };
}
