import type { Read } from '@agri/core/contract/index';
import type { Language } from '@agri/core/locales/languages';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { businesses, users } from '../../base/tables/accounts';
import { auditLog, auditReasons } from '../../base/tables/system';
import { type Params, say } from '../../base/words';

function authorOf(language: Language, row: { phone: string | null; business_name: string | null }) {
  if (row.business_name !== null || row.phone === null) return { staff_phone: null };
  // An account that was deleted has a mark in place of its phone.
  if (row.phone.startsWith('+')) return { staff_phone: row.phone };
  return { staff_phone: null, business_name: say(language, 'privacy.formerUser') };
}

export async function readHistory(
  ctx: Context,
  language: Language,
  subject: string,
  query: Read<'GET /ops/history/:subject', 'query'>,
) {
  const paging = keyset(query, 'desc', auditLog.id);
  const rows = await ctx.db
    .select({
      ...getTableColumns(auditLog),
      reason: auditReasons.reason,
      phone: users.phone,
      business_name: businesses.legal_name,
    })
    .from(auditLog)
    .leftJoin(auditReasons, eq(auditReasons.audit_id, auditLog.id))
    .leftJoin(users, eq(users.id, auditLog.user_id))
    .leftJoin(businesses, eq(businesses.id, users.business_id))
    .where(and(eq(auditLog.subject_id, subject), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit);
  const worded = rows.map((row) => ({
    ...row,
    text: say(language, `events.${row.event}`, row.details as Params),
    ...authorOf(language, row),
  }));
  return paging.pageOf(worded, (row) => [row.id]);
}
