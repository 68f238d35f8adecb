import { after, clockTimeOf, DAY, MINUTE } from '@agri/core/rules/dates';
import { TOPIC_OF } from '@agri/core/rules/notifications';
import { and, eq, gt, inArray, lte, ne, or } from 'drizzle-orm';
import { type Context, reading } from '../../base/context';
import type { Job } from '../../base/jobs';
import { type User, users } from '../../base/tables/accounts';
import { notifications } from '../../base/tables/notifications';
import { say } from '../../base/words';

const RETRY_AFTER = 5 * MINUTE;
const STALE_AFTER = DAY;
const AT_ONCE = 25;
// A long backlog waits for the next round, so that it holds up no deadline.
const BATCHES_A_ROUND = 20;

function due({ now }: Context) {
  const time = clockTimeOf(now);
  // Borrowers may be reminded only by day, so a message that was held up does not arrive at night.
  const atNight = time < '08:00' || time >= '19:00';
  return and(
    lte(notifications.sms_due_at, now),
    atNight
      ? or(ne(notifications.opens, 'loan'), gt(notifications.created_at, after(now, -RETRY_AFTER)))
      : undefined,
  );
}

/** Takes a batch by putting its next try off, so that no other server sends it, and a crash loses nothing. */
async function claim(ctx: Context) {
  const batch = ctx.db
    .select({ id: notifications.id })
    .from(notifications)
    .where(due(ctx))
    .orderBy(notifications.sms_due_at)
    .limit(AT_ONCE)
    .for('no key update', { skipLocked: true });
  const claimed = ctx.db.$with('claimed').as(
    ctx.db
      .update(notifications)
      .set({ sms_due_at: after(ctx.now, RETRY_AFTER) })
      .where(inArray(notifications.id, batch))
      .returning(),
  );
  return ctx.db
    .with(claimed)
    .select()
    .from(claimed)
    .leftJoin(users, eq(users.business_id, claimed.business_id))
    .orderBy(claimed.number);
}

/** Whether the notice is finished with: sent, unwanted or too old to help. */
async function deliver(ctx: Context, notice: typeof notifications.$inferSelect, reader: User | null) {
  const topic = TOPIC_OF[notice.opens];
  const stale = after(notice.created_at, STALE_AFTER) < ctx.now;
  if (!reader || stale || (topic && reader.muted_topics.includes(topic))) return true;
  const { phone, language } = reader;
  const text = say(language, 'accounts.sms', {
    text: say(language, `notices.${notice.kind}`, notice.params),
  });
  try {
    await ctx.services.sms.send({ id: notice.id, phone, text });
    return true;
  } catch (err) {
    ctx.services.log.warn({ err, notice: notice.id }, 'An SMS could not be sent, and will be tried again');
    return false;
  }
}

export const sendUrgentNotices: Job = {
  name: 'send urgent notices',
  async run(services) {
    for (let batch = 0; batch < BATCHES_A_ROUND; batch++) {
      const ctx = reading(services);
      const rows = await claim(ctx);
      const outcomes = await Promise.all(rows.map((row) => deliver(ctx, row.claimed, row.users)));
      const finished = rows.filter((_, place) => outcomes[place]).map((row) => row.claimed.id);
      if (!finished.length) return;
      await ctx.db.update(notifications).set({ sms_due_at: null }).where(inArray(notifications.id, finished));
      if (rows.length < AT_ONCE) return;
    }
  },
};
