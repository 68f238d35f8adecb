import { randomInt } from 'node:crypto';
import type { Language } from '@agri/core/locales/languages';
import { after, HOUR, MINUTE } from '@agri/core/rules/dates';
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import { type Context, type Services, transact } from '../../../base/context';
import { chore } from '../../../base/jobs';
import { refuse } from '../../../base/refusal';
import { smsCodes } from '../../../base/tables/accounts';
import { say } from '../../../base/words';

export const RESEND_SECONDS = 30;
const CODE_LIFE = 5 * MINUTE;
const TRIES_A_CODE = 5;
const UNUSED_CODES_AN_HOUR = {
  phone: 5,
  // A mobile network shares one address among many people.
  address: 300,
};

/** A code sent to sign in cannot change a bank account, and its SMS says which it is for. */
type Purpose = 'sign_in' | 'bank_change';

interface Recipient {
  phone: string;
  language: Language;
  /** The network address that asked. */
  address: string;
}

/** Makes requests about one phone take turns, so that neither limit can be passed by asking many times at once. */
async function lockPhone(ctx: Context, phone: string): Promise<string> {
  const phone_digest = ctx.services.vault.digest('phone', phone);
  await ctx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${phone_digest}))`);
  return phone_digest;
}

/** Call it outside any transaction: it waits for the gateway. */
export async function sendCode(
  services: Services,
  purpose: Purpose,
  { phone, language, address }: Recipient,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await transact(services, async (ctx) => {
    const phone_digest = await lockPhone(ctx, phone);
    const address_digest = services.vault.digest('address', address);
    const recent = gt(smsCodes.created_at, after(ctx.now, -HOUR));
    if (
      (await ctx.db.$count(smsCodes, and(recent, eq(smsCodes.phone_digest, phone_digest)))) >=
        UNUSED_CODES_AN_HOUR.phone ||
      (await ctx.db.$count(smsCodes, and(recent, eq(smsCodes.address_digest, address_digest)))) >=
        UNUSED_CODES_AN_HOUR.address
    ) {
      refuse('too_many_codes');
    }
    const code_digest = services.vault.digest(purpose, phone + code);
    await ctx.db.insert(smsCodes).values({ phone_digest, address_digest, code_digest, created_at: ctx.now });
  });
  await services.sms
    .send({ phone, code, text: say(language, `base.sms.${purpose}`, { code }) })
    .catch((err: unknown) => {
      services.log.error({ err }, 'A code could not be sent');
      refuse('sms_failed');
    });
}

/** Uses up the phone's newest code, or one of its tries. Call it outside any transaction, so that a wrong try counts. */
export async function spendCode(
  services: Services,
  purpose: Purpose,
  phone: string,
  code: string,
): Promise<'right' | 'wrong' | 'spent'> {
  return transact(services, async (ctx) => {
    const ofPhone = eq(smsCodes.phone_digest, await lockPhone(ctx, phone));
    const [newest] = await ctx.db
      .select()
      .from(smsCodes)
      .where(ofPhone)
      .orderBy(desc(smsCodes.number))
      .limit(1);
    if (!newest || newest.tries >= TRIES_A_CODE || after(newest.created_at, CODE_LIFE) <= ctx.now)
      return 'spent';
    if (services.vault.matches(newest.code_digest, purpose, phone + code)) {
      await ctx.db.delete(smsCodes).where(ofPhone);
      return 'right';
    }
    await ctx.db
      .update(smsCodes)
      .set({ tries: newest.tries + 1 })
      .where(eq(smsCodes.number, newest.number));
    return 'wrong';
  });
}

export const forgetOldCodes = chore('forget old codes', (ctx) =>
  ctx.db.delete(smsCodes).where(lt(smsCodes.created_at, after(ctx.now, -HOUR))),
);
