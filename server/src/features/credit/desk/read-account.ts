import { desc, eq } from 'drizzle-orm';
import type { Actor } from '../../../base/actor';
import type { Context } from '../../../base/context';
import { offer } from '../../../base/refusal';
import { only } from '../../../base/rows';
import { businesses, users } from '../../../base/tables/accounts';
import { creditLines, loans } from '../../../base/tables/credit';
import { auditLog, auditReasons } from '../../../base/tables/system';
import { type Params, say } from '../../../base/words';
import { loanInFull } from '../present-loan';
import { borrower } from './borrowers';
import { deskLines } from './manage-line';
import { whyNotApproveWriteOff, whyNotProposeWriteOff } from './write-off';

const MOST_NOTES = 200;

/** Notes and the reasons for decisions, which the audit log already keeps. */
async function notesOn(ctx: Context, { language }: Actor, loanId: string) {
  const { id, event, details, created_at } = auditLog;
  const entries = await ctx.db
    .select({ id, event, details, created_at, text: auditReasons.reason, phone: users.phone })
    .from(auditLog)
    .innerJoin(auditReasons, eq(auditReasons.audit_id, id))
    .innerJoin(users, eq(users.id, auditLog.user_id))
    .where(eq(auditLog.subject_id, loanId))
    .orderBy(desc(id))
    .limit(MOST_NOTES);
  return entries.map((entry) => ({
    ...entry,
    title: say(language, `events.${entry.event}`, entry.details as Params),
    author: say(language, 'credit.staffMember', { digits: entry.phone.slice(-4) }),
  }));
}

export async function readAccount(ctx: Context, actor: Actor, id: string) {
  const loan = await loanInFull(ctx, actor.language, eq(loans.id, id));
  const contact = await ctx.db
    .select({ ...borrower, phone: users.phone })
    .from(businesses)
    .leftJoin(users, eq(users.business_id, businesses.id))
    .where(eq(businesses.id, loan.business_id));
  const [line = null] = await deskLines(ctx, eq(creditLines.buyer_id, loan.business_id));
  const isProposed = loan.write_off_asked_by !== null;
  return {
    ...loan,
    borrower: only(contact),
    line,
    reversible: loan.transactions
      .filter(({ kind, reversed }) => kind === 'repayment' && !reversed)
      .map((entry) => entry.id),
    notes: await notesOn(ctx, actor, id),
    actions: offer(actor.language, {
      waive: loan.charges_outstanding > 0 && null,
      ask_write_off: !whyNotProposeWriteOff(ctx, loan) && null,
      approve_write_off: isProposed && whyNotApproveWriteOff(actor, loan),
      refuse_write_off: isProposed && null,
    }),
  };
}
