import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { type Context, reading, type Services, transact } from './context';

/** A function of the database and the time, which is safe to run twice, late or on two servers. */
export interface Job {
  name: string;
  run(services: Services): Promise<void>;
}

const BATCH = 500;

/**
 * Carries out each row of `table` that is `due`, locked and in a transaction of its own, so that one that fails
 * holds up no other. `carryOut` must leave the row no longer due, and `due` should match a partial index.
 */
export function deadline<Table extends PgTable & { id: PgColumn }>(
  name: string,
  table: Table,
  due: (ctx: Context) => SQL | undefined,
  carryOut: (ctx: Context, row: Table['$inferSelect']) => Promise<unknown>,
): Job {
  const source: PgTable = table;

  async function claim(ctx: Context, id: unknown): Promise<void> {
    const [row] = await ctx.db
      .select()
      .from(source)
      .where(and(eq(table.id, id), due(ctx)))
      .for('no key update', { skipLocked: true });
    if (row) await carryOut(ctx, row);
  }

  return {
    name,
    async run(services) {
      let batch: { id: unknown }[] = [];
      do {
        const last = batch.at(-1);
        batch = await services.db
          .select({ id: table.id })
          .from(source)
          .where(and(due(reading(services)), last && gt(table.id, last.id)))
          .orderBy(table.id)
          .limit(BATCH);
        for (const { id } of batch) {
          await transact(services, (ctx) => claim(ctx, id)).catch((err: unknown) => {
            services.log.error({ err, job: name, id }, 'A deadline could not be carried out');
          });
          // The embedded database answers without ever yielding to the event loop.
          await letRequestsIn();
        }
      } while (batch.length === BATCH);
    },
  };
}

/** A job that is one transaction, such as clearing out old rows. */
export function chore(name: string, work: (ctx: Context) => Promise<unknown>): Job {
  return {
    name,
    run: async (services) => {
      await transact(services, work);
    },
  };
}

/** Gives a function that runs every job once, in order, after any round that is still going. */
export function inRounds(services: Services, jobs: Job[]): () => Promise<void> {
  let lastRound = Promise.resolve();
  const round = async () => {
    for (const job of jobs) {
      await job.run(services).catch((err: unknown) => {
        services.log.error({ err, job: job.name }, 'A job failed');
      });
    }
  };
  return () => (lastRound = lastRound.then(round));
}
