import { after, DAY } from '@agri/core/rules/dates';
import { and, eq, lt } from 'drizzle-orm';
import type { Context } from '../context';
import { chore } from '../jobs';
import { refuse } from '../refusal';
import { firstAnswers } from '../tables/system';

/** One write, as named by its Idempotency-Key. A repeat of it gets the first answer and changes nothing. */
export interface Attempt {
  user_id: string;
  key: string;
  request_digest: string;
}

const rowOf = ({ user_id, key }: Attempt) =>
  and(eq(firstAnswers.user_id, user_id), eq(firstAnswers.key, key));

export async function earlierAnswer(ctx: Context, attempt: Attempt): Promise<string | undefined> {
  const [earlier] = await ctx.db.select().from(firstAnswers).where(rowOf(attempt));
  if (earlier && earlier.request_digest !== attempt.request_digest) refuse('key_reused');
  return earlier?.answer;
}

/** Takes the key for this transaction. A twin that is under way waits here, and then gets the first answer. */
export async function claimKey(ctx: Context, attempt: Attempt): Promise<string | undefined> {
  const claimed = await ctx.db
    .insert(firstAnswers)
    .values({ ...attempt, answer: '', created_at: ctx.now })
    .onConflictDoNothing()
    .returning({ key: firstAnswers.key });
  return claimed.length ? undefined : earlierAnswer(ctx, attempt);
}

export async function keepAnswer(ctx: Context, attempt: Attempt, answer: string): Promise<void> {
  await ctx.db.update(firstAnswers).set({ answer }).where(rowOf(attempt));
}

export const forgetOldAnswers = chore('forget old answers', (ctx) =>
  ctx.db.delete(firstAnswers).where(lt(firstAnswers.created_at, after(ctx.now, -DAY))),
);
