import { eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { preparedRoute, route } from '../../../base/http/route';
import { refuse } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { sessions, users } from '../../../base/tables/accounts';
import { flagsOf, readSettings } from '../../settings/store';
import { RESEND_SECONDS, sendCode, spendCode } from './codes';
import { openSession } from './open-session';

async function describeSession(ctx: Context, { user, business }: Pick<Actor, 'user' | 'business'>) {
  return { user, business, now: ctx.now, flags: flagsOf(await readSettings(ctx)) };
}

export const signInRoutes = [
  preparedRoute(
    'POST /auth/request-code',
    (ctx, { body, language, address }) =>
      sendCode(ctx.services, 'sign_in', { phone: body.phone, language, address }),
    (_ctx, { body }) => ({ phone: body.phone, resend_in_seconds: RESEND_SECONDS }),
  ),

  preparedRoute(
    'POST /auth/verify',
    (ctx, { body }) => spendCode(ctx.services, 'sign_in', body.phone, body.code),
    (ctx, { body, language }, code) =>
      code === 'right' ? openSession(ctx, body.phone, language) : refuse('wrong_code', { context: code }),
  ),

  route('POST /auth/sign-out', async (ctx, { actor }) => {
    await ctx.db.delete(sessions).where(eq(sessions.token_digest, actor.token_digest));
    return {};
  }),

  route('GET /me', (ctx, { actor }) => describeSession(ctx, actor)),

  route('PATCH /me', async (ctx, { actor, body }) => {
    const user = only(await ctx.db.update(users).set(body).where(eq(users.id, actor.user.id)).returning());
    return describeSession(ctx, { ...actor, user });
  }),
];
