import type { Queue } from '@agri/core/rules/desks';
import type { OpenAction } from '@agri/core/rules/open-actions';
import { type Day, dayOf } from '@agri/core/rules/dates';
import type { SQLWrapper } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Config } from './config';
import type { Db } from './database/database';
import type { FileStore } from './file-store';
import type { PaymentProvider } from './providers/payments';
import type { SmsSender } from './providers/sms';
import type { Business } from './tables/accounts';
import type { Transfer } from './tables/transfers';
import type { Vault } from './vault';

/** Told that a transfer was captured or has failed, in the transaction that records it. */
export type Settlements = Partial<
  Record<Transfer['purpose'], (ctx: Context, transfer: Transfer) => Promise<void>>
>;

/** Each gives a query with one row for each thing that waits, or nothing if none can. Home counts them all at once. */
export type OpenActions = Partial<
  Record<OpenAction, (ctx: Context, business: Business) => SQLWrapper | undefined>
>;
export type Queues = Partial<Record<Queue, (ctx: Context) => SQLWrapper>>;

/** What the composition root supplies. */
export interface Services {
  config: Config;
  db: Db;
  clock: Clock;
  log: Logger;
  vault: Vault;
  files: FileStore;
  sms: SmsSender;
  provider: PaymentProvider;
  settlements: Settlements;
}

/** What a use case works with: one transaction, at one time. */
export interface Context {
  db: Db;
  now: Date;
  today: Day;
  services: Services;
  /** For what must not happen inside a transaction, or if it rolls back: calling a provider, removing a file. */
  afterCommit(task: () => Promise<void>): void;
}

/** For reads, outside any transaction. */
export function reading(services: Services): Context {
  const now = services.clock.now();
  return {
    db: services.db,
    now,
    today: dayOf(now),
    services,
    afterCommit() {
      throw new Error('There is no transaction to wait for');
    },
  };
}

/** The same transaction, for a deadline that is carried out late but counts from when it fell. */
export function asAt(ctx: Context, moment: Date): Context {
  return { ...ctx, now: moment, today: dayOf(moment) };
}

const DEADLOCK = '40P01';
const ATTEMPTS = 3;

export async function transact<Result>(
  services: Services,
  work: (ctx: Context) => Promise<Result>,
  attempt = 1,
): Promise<Result> {
  const tasks: (() => Promise<void>)[] = [];
  let result: Result;
  try {
    result = await services.db.transaction((db) =>
      work({ ...reading(services), db, afterCommit: (task) => tasks.push(task) }),
    );
  } catch (error) {
    const deadlocked = (error as { cause?: { code?: string } }).cause?.code === DEADLOCK;
    if (deadlocked && attempt < ATTEMPTS) return transact(services, work, attempt + 1);
    throw error;
  }
  for (const task of tasks) {
    // What was committed stands, and a sweep finishes whatever fails here.
    await task().catch((err: unknown) => {
      services.log.error({ err }, 'Work after a commit failed');
    });
  }
  return result;
}
