import { eq, inArray, or, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../../../base/context';
import { businesses } from '../../../base/tables/accounts';
import { creditLines, loans } from '../../../base/tables/credit';
import { lots, qualityProofs } from '../../../base/tables/lots';
import { receivables } from '../../../base/tables/receivables';
import { auditLog, auditReasons } from '../../../base/tables/system';
import { orders } from '../../../base/tables/trade';
import { transfers } from '../../../base/tables/transfers';
import { creditApplications, loanReviews } from '../../../base/tables/underwriting';

/** Each kind of record that the audit log can be about, and the columns that say whose it is. */
const SUBJECTS: [PgTable & { id: PgColumn }, ...PgColumn[]][] = [
  [businesses, businesses.id],
  [orders, orders.buyer_id, orders.supplier_id],
  [lots, lots.supplier_id],
  [qualityProofs, qualityProofs.supplier_id],
  [receivables, receivables.supplier_id],
  [transfers, transfers.business_id],
  [creditLines, creditLines.buyer_id],
  [loans, loans.business_id],
  [creditApplications, creditApplications.business_id],
  [loanReviews, loanReviews.business_id],
];

/** The log keeps what was done and when, and loses the words that were typed about it. */
export async function eraseReasons({ db }: Context, businessId: string): Promise<void> {
  for (const [table, ...owners] of SUBJECTS) {
    const subjects = db
      .select({ id: sql`${table.id}::text` })
      .from(table)
      .where(or(...owners.map((owner) => eq(owner, businessId))));
    const entries = db
      .select({ id: auditLog.id })
      .from(auditLog)
      .where(inArray(auditLog.subject_id, subjects));
    await db.delete(auditReasons).where(inArray(auditReasons.audit_id, entries));
  }
}
