import { and, eq } from 'drizzle-orm';
import type { Context } from '../../base/context';
import { keyset } from '../../base/paging';
import { only } from '../../base/rows';
import { chatMessages, tickets } from '../../base/tables/support';

export async function addMessage(
  ctx: Context,
  message: Omit<typeof chatMessages.$inferInsert, 'created_at'>,
) {
  return only(
    await ctx.db
      .insert(chatMessages)
      .values({ ...message, created_at: ctx.now })
      .returning(),
  );
}

export async function readThread(ctx: Context, userId: string, query: { cursor?: string; limit: number }) {
  const page = keyset(query, 'desc', chatMessages.number);
  const rows = await ctx.db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.user_id, userId), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.pageOf(rows, (row) => [row.number]);
}

export async function openTicketOf(ctx: Context, userId: string) {
  const [ticket] = await ctx.db
    .select()
    .from(tickets)
    .where(and(eq(tickets.user_id, userId), eq(tickets.status, 'open')));
  return ticket ?? null;
}
