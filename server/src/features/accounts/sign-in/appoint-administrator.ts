import { SCOPES } from '@agri/core/contract/endpoint';
import { isNull } from 'drizzle-orm';
import type { Context } from '../../../base/context';
import { OperatorError } from '../../../base/operator-error';
import { users } from '../../../base/tables/accounts';

/** Gives this phone every scope. The operator's setting is the way back in, so it applies at every start. */
export async function appointAdministrator(ctx: Context, phone: string): Promise<void> {
  const appointment = { staff: true, scopes: [...SCOPES] };
  const appointed = await ctx.db
    .insert(users)
    .values({ phone, language: 'en', created_at: ctx.now, ...appointment })
    .onConflictDoUpdate({ target: users.phone, set: appointment, setWhere: isNull(users.business_id) })
    .returning({ id: users.id });
  if (!appointed.length)
    throw new OperatorError(
      'ADMIN_PHONE belongs to a business, and staff cannot have one. Use another number.',
    );
}
