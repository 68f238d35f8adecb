import { type Queue, QUEUES } from '@agri/core/rules/desks';
import { OPEN_ACTIONS, type OpenAction } from '@agri/core/rules/open-actions';
import { and, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { holds } from '../../base/actor';
import type { Context, OpenActions, Queues } from '../../base/context';
import type { Feature } from '../../base/feature';
import { route } from '../../base/http/route';
import { only } from '../../base/rows';
import { notifications } from '../../base/tables/notifications';

/** Counts the rows of several queries in one round trip. */
async function countEach<Name extends string>(ctx: Context, queries: [Name, SQLWrapper | undefined][]) {
  const counts = queries.flatMap(([name, query]) =>
    query ? [sql`(select count(*) from (${query.getSQL()}) waiting) as ${sql.identifier(name)}`] : [],
  );
  const { rows } = await ctx.db.execute(sql`select ${sql.join(counts, sql`, `)}`);
  return only(rows) as Partial<Record<Name, number>>;
}

/** Counts what the other features say is waiting, for a business and for staff. */
export function home(openActions: OpenActions, queues: Queues): Feature {
  return {
    routes: [
      route('GET /home', async (ctx, { actor: { business } }) => {
        const actions = (Object.keys(OPEN_ACTIONS) as OpenAction[])
          .map((kind) => ({ kind, role: OPEN_ACTIONS[kind] }))
          .filter(({ role }) => role === 'any' || business.roles.includes(role));
        const unread = ctx.db
          .select({ id: notifications.id })
          .from(notifications)
          .where(and(eq(notifications.business_id, business.id), isNull(notifications.read_at)));
        const counts = await countEach<OpenAction | 'unread'>(ctx, [
          ['unread', unread],
          ...actions.map(({ kind }): [OpenAction, SQLWrapper | undefined] => [
            kind,
            openActions[kind]?.(ctx, business),
          ]),
        ]);
        return {
          open_actions: actions
            .map((action) => ({ ...action, count: counts[action.kind] ?? 0 }))
            .filter(({ count }) => count > 0),
          unread_notifications: counts.unread ?? 0,
          now: ctx.now,
        };
      }),

      route('GET /ops/queues', (ctx, { actor }) => {
        const worked = (Object.keys(QUEUES) as Queue[]).filter((queue) => holds(actor, QUEUES[queue]));
        return countEach(
          ctx,
          worked.map((queue) => [queue, queues[queue]?.(ctx)]),
        );
      }),
    ],
  };
}
