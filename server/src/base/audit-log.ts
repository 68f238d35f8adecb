import type { Actor } from './actor';
import type { Context } from './context';
import { only } from './rows';
import { auditLog, auditReasons } from './tables/system';
import type { CodeOf } from './words';

interface AuditEntry {
  event: CodeOf<'events'>;
  subject_id: string;
  reason?: string | null;
  /** Ids, codes and figures, which also fill in the event's words. Never personal data. */
  details?: typeof auditLog.$inferInsert.details;
}

/** Records who did what, when and why. With no actor, the system did it. */
export async function logEvent(
  ctx: Context,
  actor: Actor | null,
  { reason, details = {}, ...entry }: AuditEntry,
): Promise<void> {
  const logged = only(
    await ctx.db
      .insert(auditLog)
      .values({ ...entry, details, user_id: actor?.user.id, created_at: ctx.now })
      .returning({ audit_id: auditLog.id }),
  );
  if (reason) await ctx.db.insert(auditReasons).values({ ...logged, reason });
}
