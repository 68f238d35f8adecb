import type { Context } from '../../base/context';
import { notifications } from '../../base/tables/notifications';
import type { CodeOf } from '../../base/words';

type Row = typeof notifications.$inferInsert;

export interface Notice extends Pick<Row, 'opens' | 'subject_id' | 'role'> {
  kind: CodeOf<'notices'>;
  /** Numbers, codes and dates that the reader may see. Never a name or anything typed. */
  params?: Row['params'];
  /** Also sends it by SMS. */
  urgent?: boolean;
}

const ROWS_PER_INSERT = 1000;

/** Puts a notice in each business's inbox. It is worded when it is read, in the reader's language. */
export async function notify(
  ctx: Context,
  to: string | string[],
  { urgent, params = {}, ...notice }: Notice,
): Promise<void> {
  const rows = [to].flat().map((business_id) => ({
    ...notice,
    business_id,
    params,
    sms_due_at: urgent ? ctx.now : null,
    created_at: ctx.now,
  }));
  for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
    await ctx.db.insert(notifications).values(rows.slice(first, first + ROWS_PER_INSERT));
  }
}
