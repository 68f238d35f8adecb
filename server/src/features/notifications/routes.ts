import { and, eq, isNull } from 'drizzle-orm';
import { route } from '../../base/http/route';
import { keyset } from '../../base/paging';
import { users } from '../../base/tables/accounts';
import { notifications } from '../../base/tables/notifications';
import { say } from '../../base/words';

export const notificationRoutes = [
  route('GET /notifications', async (ctx, { actor, query, language }) => {
    const paging = keyset(query, 'desc', notifications.number);
    const rows = await ctx.db
      .select()
      .from(notifications)
      .where(and(eq(notifications.business_id, actor.business.id), paging.where))
      .orderBy(...paging.orderBy)
      .limit(paging.limit);
    const worded = rows.map((row) => ({ ...row, text: say(language, `notices.${row.kind}`, row.params) }));
    return paging.pageOf(worded, (row) => [row.number]);
  }),

  route('POST /notifications/read', async (ctx, { actor, body }) => {
    await ctx.db
      .update(notifications)
      .set({ read_at: ctx.now })
      .where(
        and(
          eq(notifications.business_id, actor.business.id),
          isNull(notifications.read_at),
          body.id ? eq(notifications.id, body.id) : undefined,
        ),
      );
    return {};
  }),

  route('GET /notifications/choices', (_ctx, { actor }) => actor.user),

  route('PUT /notifications/choices', async (ctx, { actor, body }) => {
    await ctx.db.update(users).set(body).where(eq(users.id, actor.user.id));
    return body;
  }),
];
