import { randomBytes } from 'node:crypto';
import type { Language } from '@agri/core/locales/languages';
import type { Context } from '../../../base/context';
import { digestOfToken } from '../../../base/http/admit';
import { only } from '../../../base/rows';
import { sessions, users } from '../../../base/tables/accounts';

/** For a phone whose code was right. A user is new until they have a business; staff never need one. */
export async function openSession(ctx: Context, phone: string, language: Language) {
  const user = only(
    await ctx.db
      .insert(users)
      .values({ phone, language, created_at: ctx.now })
      .onConflictDoUpdate({ target: users.phone, set: { phone } })
      .returning(),
  );
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insert(sessions)
    .values({ token_digest: digestOfToken(token), user_id: user.id, created_at: ctx.now });
  return { token, user, isNew: !user.staff && !user.business_id };
}
