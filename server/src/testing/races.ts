import { fork } from 'node:child_process';
import { once } from 'node:events';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';
import { type Client, clientOf, type Transport } from '../demo/client';
import type { TestStage } from './stage';

/** A second server process on the stage's PostgreSQL. */
export async function startTwin({ services: { config, clock, provider } }: TestStage) {
  const details = [config.data, String(config.databaseUrl), clock.now().toISOString(), provider.name];
  const twin = fork(new URL('second-server.ts', import.meta.url), details, { execArgv: ['--import', 'tsx'] });
  onTestFinished(async () => {
    twin.kill();
    await once(twin, 'exit');
  });
  const [origin] = (await once(twin, 'message')) as [string];
  const transport: Transport = async ({ url, ...sending }) => {
    const reply = await fetch(origin + url, sending);
    return {
      status: reply.status,
      type: String(reply.headers.get('content-type')),
      bytes: Buffer.from(await reply.arrayBuffer()),
    };
  };
  return {
    /** The same user, calling the other server. */
    as: (user: Client) => clientOf(transport, user.token),
    async runJobs() {
      twin.send('run');
      await once(twin, 'message');
    },
  };
}

/**
 * Forces a race on PostgreSQL: holds the rows that `lock` selects for update, starts every racer, waits until
 * `waiting` of them are stuck behind the lock, and lets them all go at once.
 */
export async function race<Result>(
  { db }: TestStage,
  lock: SQLWrapper,
  racers: (() => Promise<Result>)[],
  waiting = racers.length,
) {
  const { running } = await db.transaction(async (tx) => {
    await tx.execute(lock.getSQL());
    const running = Promise.all(racers.map((start) => start()));
    await vi.waitUntil(
      async () => {
        await tx.execute(sql`select pg_stat_clear_snapshot()`);
        const stuck = await tx.execute(
          sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        );
        return stuck.rows.length >= waiting;
      },
      { timeout: 60_000 },
    );
    return { running };
  });
  return running;
}
